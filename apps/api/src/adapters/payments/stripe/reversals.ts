import { cents } from '@insurance/domain/money';
import type Stripe from 'stripe';
import type { Charge } from '../processor';
import { isBankDebit, refusalFor } from './translate';

/** A bank may return a debit for 60 days after it clears, which takes up to a week. */
const RETURN_PERIOD_MS = 70 * 86_400_000;

/** A card dispute may yet be won. A bank's return is final at once, though its inquiry is only a warning. */
async function findReturn(stripe: Stripe, intent: Stripe.PaymentIntent) {
  const final = isBankDebit(intent) ? ['lost', 'needs_response', 'under_review'] : ['lost'];
  const { data } = await stripe.disputes.list({ payment_intent: intent.id });
  return data.find(({ status }) => final.includes(status));
}

/** A refund can fail days later, and its money then comes back. */
async function sumRefunds(stripe: Stripe, intent: Stripe.PaymentIntent) {
  const { data } = await stripe.refunds.list({ payment_intent: intent.id, limit: 100 });
  return data
    .filter(({ status }) => status !== 'failed' && status !== 'canceled')
    .reduce((sum, { amount }) => sum + amount, 0);
}

/** An intent stays `succeeded` whatever becomes of its money, so that is looked up apart. */
export async function judgeSucceeded(
  stripe: Stripe,
  intent: Stripe.PaymentIntent,
  charge: Stripe.Charge,
): Promise<Charge> {
  const dispute = charge.disputed ? await findReturn(stripe, intent) : undefined;
  const refunded = charge.amount_refunded > 0 ? await sumRefunds(stripe, intent) : 0;
  const givenBack = refunded + (dispute?.amount ?? 0);
  const needsReview = dispute !== undefined && givenBack !== intent.amount;

  if (dispute && givenBack >= intent.amount) {
    return { state: 'returned', refusal: refusalFor(dispute.reason) ?? 'disputed', needsReview };
  }
  if (refunded >= intent.amount) return { state: 'refunded' };

  const lastReturn = new Date(intent.created * 1000 + RETURN_PERIOD_MS);
  const recheckAt = isBankDebit(intent) && lastReturn > new Date() ? lastReturn : undefined;
  return {
    state: 'accepted',
    hasCleared: true,
    partRefunded: cents(refunded),
    recheckAt,
    needsReview,
  };
}
