import { billState } from '@insurance/domain/bill';
import { fromDecimal } from '@insurance/domain/money';
import { useFormat } from '../../services/i18n';
import { Heading, List, Row } from '../../ui';
import { policyIcons, PolicyStatusBadge, usePolicyName } from '../policy';
import type { Bill } from './queries';
import { useT } from './strings';

type Listed = Pick<Bill, 'policyId' | 'policyNumber' | 'type' | 'status' | 'amountDue'>;

export const isPayable = ({ amountDue }: Pick<Bill, 'amountDue'>) =>
  billState(fromDecimal(amountDue)) === 'payable';

export function BillPicker({ bills, onPick }: { bills: Listed[]; onPick(policyId: string): void }) {
  const t = useT();
  const format = useFormat();
  const nameOf = usePolicyName();

  return (
    <>
      <Heading variant="title">{t('whichPolicy')}</Heading>
      <List>
        {bills.map((bill) => (
          <Row
            key={bill.policyId}
            icon={policyIcons[bill.type]}
            title={nameOf(bill)}
            detail={bill.policyNumber}
            value={isPayable(bill) ? format.money(bill.amountDue) : t('nothingToPay')}
            onPress={() => onPick(bill.policyId)}
          >
            {bill.status !== 'active' && <PolicyStatusBadge status={bill.status} />}
          </Row>
        ))}
      </List>
    </>
  );
}
