import { billState } from '@insurance/domain/bill';
import { cents, formatMoney, fromDecimal } from '@insurance/domain/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useAppNavigation } from '../../services/navigation';
import { Button, ErrorNotice, Outcome, Screen, Text } from '../../ui';
import { usePolicyName } from '../policy';
import { PaymentForm, type PaymentFormProps } from './PaymentForm';
import { useT } from './strings';

/** A bill's payment form, or in words why there is none. */
export function BillView(props: PaymentFormProps) {
  const { bill, holder, links } = props;
  const t = useT();
  const nameOf = usePolicyName();
  const { navigate } = useAppNavigation();
  const due = fromDecimal(bill.amountDue);
  const state = billState(due);
  const paymentId = bill.pendingPaymentId;

  // Under this screen's own payment the form stays, so that a decline loses nothing that was typed.
  const isBlocked = bill.hasPendingPayment && !props.flow.attempt;
  if (state === 'payable' && !isBlocked) return <PaymentForm key={bill.policyId} {...props} />;

  return (
    <Screen>
      <ErrorNotice error={props.flow.error} />
      {state === 'payable' ? (
        <Outcome
          icon={Hourglass}
          tone="warning"
          title={t('blocked.title')}
          message={t('blocked.message')}
        >
          {paymentId ? (
            <Button label={t('seePayment')} onPress={() => navigate('Receipt', { paymentId })} />
          ) : null}
        </Outcome>
      ) : (
        <Outcome
          icon={CircleCheck}
          tone="success"
          title={t('nothingToPay')}
          message={t(`balance.${state}`, { amount: formatMoney(cents(Math.abs(due))) })}
        />
      )}
      <Text variant="label" color="inkMuted" center>
        {[`${nameOf(bill)} ${bill.policyNumber}`, holder].filter(Boolean).join(' · ')}
      </Text>
      {links}
    </Screen>
  );
}
