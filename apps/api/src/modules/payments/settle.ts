/** A payment's last step: writing down what the processor said, once. */
import { isDeepStrictEqual } from 'node:util';
import { cents } from '@insurance/domain/money';
import { ledgerEffectOf, stepsTo, type PaymentStage } from '@insurance/domain/payment';
import { endsMethod } from '@insurance/domain/refusals';
import { eq } from 'drizzle-orm';
import type { Charge } from '../../adapters/payments';
import type { Context } from '../../context';
import { only, type Transaction } from '../../db/engine';
import { payments } from '../../db/schema/payments';
import { publish } from '../feed';
import { appendEntry } from '../ledger';
import { lockPolicy } from '../policies';
import { keepMethod, retireMethod } from '../saved-methods';
import { forgiveTry } from './declines';
import { tellOfEnding } from './notices';
import { describePayment, type PaymentOnPolicy, type PaymentRow } from './payments';
import { receiptJob } from './receipt';

const SHORTEST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** Soon while the payer is watching, then less and less often. */
export function nextCheck({ createdAt }: Pick<PaymentRow, 'createdAt'>): Date {
  const wait = (Date.now() - createdAt.getTime()) / 20;
  return new Date(Date.now() + Math.min(Math.max(wait, SHORTEST_WAIT_MS), LONGEST_WAIT_MS));
}

const stageFor: Record<Charge['state'], PaymentStage> = {
  unconfirmed: 'pending',
  processing: 'pending',
  challenge: 'pending',
  accepted: 'authorised',
  declined: 'refused',
  cancelled: 'cancelled',
  returned: 'returned',
  refunded: 'refunded',
};

async function enterStage(context: Context, transaction: Transaction, row: PaymentOnPolicy) {
  const { payment } = row;
  const { id, policyId, stage, customerId } = payment;

  if (stage === 'authorised') {
    await forgiveTry(transaction, payment);
    if (payment.willSave && customerId) await keepMethod(transaction, customerId, payment);
    await context.jobs.enqueue(transaction, receiptJob, { id });
  } else {
    await tellOfEnding(context, transaction, row);
  }

  const effect = ledgerEffectOf(stage);
  if (effect) {
    const amount = cents(effect.sign * payment.amount);
    await appendEntry(transaction, {
      policyId,
      sourceId: id,
      kind: effect.kind,
      amount,
      minimum: amount,
    });
  }
  await publish(transaction, `payment.${stage}`, describePayment(row));
}

/** When the processor has to be asked again, if ever. */
function checkAfter(payment: PaymentRow, charge: Charge): Date | null {
  if (payment.stage === 'pending' || payment.refundRequestedAt) return nextCheck(payment);
  if (payment.stage !== 'authorised') return null;
  // Anything else here is an old answer that was overtaken on its way.
  return charge.state === 'accepted' ? (charge.recheckAt ?? null) : nextCheck(payment);
}

/** What is left to do about a payment. `seen` is how it stood before the processor was asked. */
function followUp({ cipher }: Context, payment: PaymentRow, seen: PaymentRow, charge: Charge) {
  // A refund that was asked for before this call has now been tried, and is over either way.
  const isRefundOwed = payment.stage === 'authorised' && !seen.refundRequestedAt;
  const refundRequestedAt = isRefundOwed ? payment.refundRequestedAt : null;
  const hasEnded = seen.stage !== 'pending' && seen.stage !== 'authorised';
  const shouldHoldNothing = hasEnded || seen.refundRequestedAt !== null;
  const differs = charge.needsReview === true || (shouldHoldNothing && charge.state === 'accepted');
  const isChallenged = payment.stage === 'pending' && charge.state === 'challenge';

  return {
    challenge: isChallenged ? cipher.seal(charge.clientSecret) : null,
    checkAt: checkAfter({ ...payment, refundRequestedAt }, charge),
    refundRequestedAt,
    needsReview: payment.needsReview || differs,
  };
}

/** Most webhooks tell what is already known, and need no lock to be dismissed. */
function isOldNews(context: Context, seen: PaymentRow, charge: Charge, found: PaymentStage) {
  const after = { ...seen, ...followUp(context, seen, seen, charge) };
  return stepsTo(seen.stage, found).length === 0 && isDeepStrictEqual(after, seen);
}

export async function settle(
  context: Context,
  seen: PaymentRow,
  charge: Charge,
  cancelledAs: 'cancelled' | 'expired' = 'cancelled',
): Promise<void> {
  const found = charge.state === 'cancelled' ? cancelledAs : stageFor[charge.state];
  const refusal = 'refusal' in charge ? charge.refusal : null;
  const isIt = eq(payments.id, seen.id);

  if (isOldNews(context, seen, charge, found)) return;

  await context.db.transaction(async (transaction) => {
    const policy = await lockPolicy(transaction, seen.policyId);
    let payment = only(await transaction.select().from(payments).where(isIt).for('no key update'));
    // Another process has opened a charge meanwhile, and that one decides.
    if (payment.chargeId !== seen.chargeId) return;

    const steps = stepsTo(payment.stage, found);
    if (steps.length > 0 && payment.savedMethodId && refusal && endsMethod(refusal)) {
      await retireMethod(transaction, payment.savedMethodId, refusal);
    }
    for (const stage of steps) {
      const reversedAt = ledgerEffectOf(stage)?.sign === 1 ? new Date() : null;
      payment = { ...payment, stage, reversedAt, refusal: stage === 'authorised' ? null : refusal };
      await enterStage(context, transaction, { payment, policy });
    }
    const { stage, reversedAt } = payment;
    await transaction
      .update(payments)
      .set({
        stage,
        reversedAt,
        refusal: payment.refusal,
        ...followUp(context, payment, seen, charge),
      })
      .where(isIt);
  });
}
