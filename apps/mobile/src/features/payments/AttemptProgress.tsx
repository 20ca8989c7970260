import { useQueryClient } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '../../services/navigation';
import { Button, Loading, Outcome, Screen } from '../../ui';
import type { Attempt } from './attempt';
import { gateway, type Payment } from './gateway';
import { readerOf } from './guest-payments';
import { NotSent, Unanswered } from './InDoubt';
import { PaymentResult } from './PaymentResult';
import { PendingPayment } from './PendingPayment';
import { refreshAfterPayment } from './queries';
import { Slip } from './Slip';
import { useT } from './strings';
import { useFollowedPayment } from './use-followed-payment';
import { attemptKey, type PaymentFlow } from './use-payment-flow';

/** What has become of an attempt, from its sending to the receipt or the way back to the bill. */
export function AttemptProgress({ flow, attempt }: { flow: PaymentFlow; attempt: Attempt }) {
  const t = useT();
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const queryKey = attemptKey(attempt);
  const referenceTo = ({ id }: Payment) => ({ id, caller: readerOf(id, flow.accountId) });

  const followed = useFollowedPayment({
    queryKey,
    enabled: !flow.isSending,
    queryFn() {
      const known = client.getQueryData<Payment | null>(queryKey);
      return known ? gateway.status(referenceTo(known)) : gateway.find(attempt);
    },
  });
  // Undefined until the API has answered, and null if it has no such payment.
  const payment = followed.data;

  function backToBill() {
    refreshAfterPayment();
    void (payment ? flow.finish(attempt) : flow.abandon(attempt));
  }

  function openReceipt(paid: Payment) {
    refreshAfterPayment();
    navigation.replace('Receipt', { paymentId: paid.id });
    void flow.finish(attempt);
  }

  const justPaid = flow.isOwn && payment?.status === 'authorised' ? payment : null;
  const onJustPaid = useEffectEvent(openReceipt);
  useEffect(() => {
    if (justPaid) onJustPaid(justPaid);
  }, [justPaid]);

  if (flow.isSending || justPaid || (payment === undefined && !followed.error)) {
    return (
      <Screen>
        <Loading label={t(flow.isOwn ? 'sending' : 'checking')} />
      </Screen>
    );
  }
  if (!payment && followed.error) {
    return <Unanswered attempt={attempt} error={followed.error} onCheck={followed.refetch} />;
  }
  if (!payment) {
    return <NotSent attempt={attempt} onSend={() => flow.resend(attempt)} onDrop={backToBill} />;
  }
  if (payment.status === 'pending') {
    return (
      <PendingPayment
        payment={payment}
        reference={referenceTo(payment)}
        followed={followed}
        authenticatesAtOnce={flow.isOwn}
        onLeave={backToBill}
      />
    );
  }
  if (payment.status !== 'authorised') {
    return (
      <Screen footer={<Button label={t('backToBill')} onPress={backToBill} />}>
        <PaymentResult payment={payment} />
      </Screen>
    );
  }

  // Not a receipt at once: it may be weeks old, and must not pass for the bill that is due now.
  return (
    <Screen
      footer={
        <>
          <Button label={t('earlier.receipt')} onPress={() => openReceipt(payment)} />
          <Button kind="secondary" label={t('backToBill')} onPress={backToBill} />
        </>
      }
    >
      <Outcome icon={CircleCheck} tone="success" title={t('earlier.title')} />
      <Slip payment={payment} />
    </Screen>
  );
}
