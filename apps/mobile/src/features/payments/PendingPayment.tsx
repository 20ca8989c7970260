import { useMutation } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef } from 'react';
import { Button, ErrorNotice, Loading, Outcome, Screen } from '../../ui';
import { useAuthentication } from '../payment-methods';
import { gateway, type Payment, type PaymentReference } from './gateway';
import { Slip } from './Slip';
import { useT } from './strings';

interface Props {
  payment: Payment;
  reference: PaymentReference;
  followed: { isPolling: boolean; error: unknown; refetch(): Promise<unknown> };
  /** Opens the bank's check without a further tap, straight after paying. */
  authenticatesAtOnce?: boolean;
  onLeave(): void;
}

export function PendingPayment(props: Props) {
  const { payment, reference, followed, authenticatesAtOnce } = props;
  const t = useT();
  const authenticate = useAuthentication();
  const onSettled = () => followed.refetch();
  const challenge = useMutation({
    mutationFn: (clientSecret: string) => authenticate(clientSecret, 'payment'),
    onSettled,
  });
  const cancel = useMutation({ mutationFn: () => gateway.cancel(reference), onSettled });

  const { clientSecret } = payment;
  const { mutate: openChallenge } = challenge;
  const hasOpened = useRef(false);
  useEffect(() => {
    if (!authenticatesAtOnce || !clientSecret || hasOpened.current) return;
    hasOpened.current = true;
    openChallenge(clientSecret);
  }, [authenticatesAtOnce, clientSecret, openChallenge]);

  if (clientSecret) {
    return (
      <Screen
        footer={
          <>
            <ErrorNotice error={cancel.error ?? challenge.error ?? followed.error} />
            <Button
              label={t('challenge.open')}
              busy={challenge.isPending}
              onPress={() => openChallenge(clientSecret)}
            />
            <Button
              kind="secondary"
              label={t('challenge.cancel')}
              busy={cancel.isPending}
              onPress={() => cancel.mutate()}
            />
          </>
        }
      >
        <Outcome
          icon={ShieldCheck}
          tone="warning"
          title={t('challenge.title')}
          message={t('challenge.message')}
        />
        <Slip payment={payment} />
      </Screen>
    );
  }

  const whenGivenUp = (
    <>
      <Button label={t('pending.check')} onPress={() => void followed.refetch()} />
      <Button kind="secondary" label={t('pending.leave')} onPress={props.onLeave} />
    </>
  );
  return (
    <Screen footer={!followed.isPolling && whenGivenUp}>
      {followed.isPolling ? (
        <Loading label={t('pending.waiting')} />
      ) : (
        <Outcome
          icon={Hourglass}
          tone="warning"
          title={t('pending.title')}
          message={t('pending.message')}
        />
      )}
      <ErrorNotice error={followed.error} />
      <Slip payment={payment} />
    </Screen>
  );
}
