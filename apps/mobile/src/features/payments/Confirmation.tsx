import { authorisationText } from '@insurance/domain/authorisation';
import { describeInstrument } from '@insurance/domain/instrument';
import { cents, formatMoney, fromDecimal } from '@insurance/domain/money';
import Lock from 'lucide-react-native/icons/lock';
import { useInsurer } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import { Button, Divider, KeyValue, Sheet, Text } from '../../ui';
import type { Draft } from './draft';
import type { Bill } from './queries';
import { useT } from './strings';
import { BelowMinimum, NotInForce } from './Warnings';

interface Props {
  bill: Bill;
  draft: Draft;
  onPay(draft: Draft): void;
  onClose(): void;
}

export function Confirmation({ bill, draft, onPay, onClose }: Props) {
  const t = useT();
  const language = useLanguage();
  const insurer = useInsurer();
  const { amount, means, save: willSave, receiptEmail } = draft;
  const left = cents(Math.max(fromDecimal(bill.amountDue) - amount, 0));
  const label = t(`confirm.${means.method}`, { amount: formatMoney(amount) });

  return (
    <Sheet
      visible
      title={t('confirm.title')}
      onClose={onClose}
      footer={<Button icon={Lock} label={label} onPress={() => onPay(draft)} />}
    >
      <KeyValue strong label={t('amount')} value={formatMoney(amount)} />
      <KeyValue label={t('method')} value={describeInstrument(means, language)} />
      <KeyValue label={t('policy')} value={bill.policyNumber} />
      {receiptEmail ? <KeyValue label={t('confirm.receiptTo')} value={receiptEmail} /> : null}
      <Divider dashed />
      <KeyValue label={t('confirm.left')} value={formatMoney(left)} />
      <BelowMinimum bill={bill} amount={amount} />
      <NotInForce bill={bill} />
      {means.method === 'bank' && (
        <Text variant="caption">
          {authorisationText({ kind: 'bankPayment', amount, willSave }, insurer, language)}
        </Text>
      )}
    </Sheet>
  );
}
