/** What is left to do about a payment once the processor has answered. */
import type { Charge } from '../../adapters/payments';
import type { Context } from '../../context';
import { unpostedRefund } from './part-refund';
import type { PaymentRow } from './payments';

const SHORTEST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Soon while the payer is watching, then less and less often. */
export function nextCheck({ createdAt }: Pick<PaymentRow, 'createdAt'>): Date {
  const wait = (Date.now() - createdAt.getTime()) / 20;
  return new Date(Date.now() + Math.min(Math.max(wait, SHORTEST_WAIT_MS), LONGEST_WAIT_MS));
}

/** When the processor has to be asked again, if ever. */
function checkAfter(payment: PaymentRow, charge: Charge): Date | null {
  if (payment.stage === 'pending' || payment.refundRequestedAt) return nextCheck(payment);
  if (payment.stage !== 'authorised') return null;
  // Only a stale answer says anything else of an authorised payment, so it is asked for afresh.
  return charge.state === 'accepted' ? (charge.recheckAt ?? null) : nextCheck(payment);
}

/** Whether the processor's record is one that only a person can reconcile with ours. */
function differs(seen: PaymentRow, charge: Charge): boolean {
  const hasEnded = seen.stage !== 'pending' && seen.stage !== 'authorised';
  const shouldHoldNoMoney = hasEnded || seen.refundRequestedAt !== null;
  // The customer has been promised that money, so it is for a person to send it again.
  const hasRefundFailed = unpostedRefund(seen, charge) < 0;
  return (
    charge.needsReview === true ||
    hasRefundFailed ||
    (shouldHoldNoMoney && charge.state === 'accepted')
  );
}

/** `seen` is how the payment stood before the processor was asked, and `payment` how it stands now. */
export function followUp(
  { cipher }: Context,
  payment: PaymentRow,
  seen: PaymentRow,
  charge: Charge,
) {
  // A refund that `seen` knew of has just been tried. Only one that was asked for since still waits.
  const isRefundUntried = payment.stage === 'authorised' && !seen.refundRequestedAt;
  const refundRequestedAt = isRefundUntried ? payment.refundRequestedAt : null;
  const isChallenged = payment.stage === 'pending' && charge.state === 'challenge';

  return {
    challenge: isChallenged ? cipher.seal(charge.clientSecret) : null,
    checkAt: checkAfter({ ...payment, refundRequestedAt }, charge),
    refundRequestedAt,
    needsReview: payment.needsReview || differs(seen, charge),
  };
}
