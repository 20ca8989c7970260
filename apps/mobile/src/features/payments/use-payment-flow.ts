import { problemOf, unwrap } from '@insurance/api-client';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { anonymous } from '../../services/api';
import { problemCodeOf, WordedError } from '../../services/errors';
import { isOnline } from '../../services/online';
import { useStored } from '../../services/storage';
import { attemptsOf, type Attempt, type Intent } from './attempt';
import { gateway } from './gateway';
import { refreshAfterPayment } from './queries';
import { translate } from './strings';

export type PaymentFlow = ReturnType<typeof usePaymentFlow>;

export const attemptKey = ({ key, startedAt }: Attempt) => ['payment-attempt', key, startedAt];

/** The API's own "no", which made no payment. After anything else, one may have been made. */
function isRefusal(error: unknown, { caller }: Attempt): boolean {
  const status = problemOf(error)?.status;
  // An account's payment waits behind Sign In. A guest has to look the bill up again.
  if (status === 401) return !('accountId' in caller);
  return status !== undefined && status < 500;
}

/**
 * Takes a payment from the tap to its result. Only a tap ever sends one: after a lost reply or a
 * relaunch, and in other tabs, the attempt is merely asked about.
 */
export function usePaymentFlow(accountId: string | null) {
  const client = useQueryClient();
  const attempts = attemptsOf(accountId);
  const saved = useStored(attempts.current);

  // Held here too, so that the result still shows when another tab has cleared the attempt.
  const [attempt, setAttempt] = useState(saved);
  if (saved && saved !== attempt) setAttempt(saved);

  async function finish(made: Attempt) {
    await attempts.finish(made);
    setAttempt(null);
  }

  async function abandon(unmade: Attempt) {
    await attempts.abandon(unmade);
    setAttempt(null);
  }

  async function send(wanted: Attempt) {
    // Offline is only a hint. It is checked with a call that cannot leave a payment in doubt.
    if (!isOnline()) await unwrap(anonymous.GET('/health'));
    // Another tab may have begun one meanwhile, which this screen then follows instead.
    const other = attempts.current.get();
    if (other && other.startedAt !== wanted.startedAt) return;

    await attempts.current.set(wanted).catch(() => {
      setAttempt(null);
      throw new WordedError(translate('notStored'));
    });
    // What was known before this send, such as that it had not arrived, is no longer true.
    await client.resetQueries({ queryKey: attemptKey(wanted) });
    try {
      client.setQueryData(attemptKey(wanted), await gateway.submit(wanted));
    } catch (error) {
      if (problemCodeOf(error) === 'idempotency_key_reused') {
        await finish(wanted);
        throw new WordedError(translate('arrivedLate'));
      }
      // The attempt stays, and the screen asks what became of it.
      if (!isRefusal(error, wanted)) return;
      await abandon(wanted);
      throw error;
    } finally {
      refreshAfterPayment();
    }
  }

  const mutationKey = ['payment', accountId];
  const sending = useMutation({ mutationKey, mutationFn: send });

  // A second tap can come before the screen has drawn the first, so the client is asked.
  function sendOnce(wanted: Attempt) {
    if (client.isMutating({ mutationKey }) === 0) sending.mutate(wanted);
  }

  return {
    accountId,
    attempt,
    /** It was sent from this screen, and not before a relaunch or from another tab. */
    isOwn: attempt !== null && sending.variables === attempt,
    isSending: sending.isPending,
    /** Each send starts the two minutes of asking afresh. */
    sentAt: sending.submittedAt,
    /** Why the last payment was not made. */
    error: sending.error,
    pay: (intent: Intent) => sendOnce(attempts.begin(intent)),
    resend: sendOnce,
    finish,
    abandon,
    clearError: sending.reset,
  };
}
