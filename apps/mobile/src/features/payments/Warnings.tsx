import { isBelowMinimum } from '@insurance/domain/bill';
import { formatMoney, fromDecimal, type Cents } from '@insurance/domain/money';
import { useInsurer } from '../../services/deployment';
import { CallButton, Notice } from '../../ui';
import type { Bill } from './queries';
import { useT } from './strings';

export function BelowMinimum({ bill, amount }: { bill: Bill; amount: Cents }) {
  const t = useT();
  const minimumDue = fromDecimal(bill.minimumDue);
  if (!isBelowMinimum(amount, minimumDue)) return null;
  return (
    <Notice tone="warning" message={t('belowMinimum', { minimum: formatMoney(minimumDue) })} />
  );
}

export function NotInForce({ bill: { status } }: { bill: Bill }) {
  const t = useT();
  const { phones } = useInsurer();
  if (status === 'active') return null;
  return (
    <Notice
      quiet
      tone="warning"
      title={t(`notInForce.${status}`)}
      message={t('notInForce.message')}
    >
      <CallButton phone={phones.service} />
    </Notice>
  );
}
