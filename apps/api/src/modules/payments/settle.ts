/** A payment's last step: writing down what the processor said, once. */
import { isDeepStrictEqual } from 'node:util';
import { cents, toDecimal } from '@insurance/domain/money';
import { isReversal, ledgerEffectOf, stepsTo, type PaymentStage } from '@insurance/domain/payment';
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
import { followUp } from './follow-up';
import { tellOfEnding } from './notices';
import { postPartRefund, unpostedRefund } from './part-refund';
import { describePayment, standingAmount, type PaymentOnPolicy, type PaymentRow } from './payments';
import { receiptJob } from './receipt';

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
    const amount = cents(effect.sign * standingAmount(payment));
    await appendEntry(transaction, {
      policyId,
      sourceId: id,
      kind: effect.kind,
      amount,
      minimum: amount,
    });
  }
  const reversal = isReversal(stage) && { reversedAmount: toDecimal(standingAmount(payment)) };
  await publish(transaction, `payment.${stage}`, { ...describePayment(row), ...reversal });
}

/** Most webhooks tell what is already known, and need no lock to be dismissed. */
function isOldNews(context: Context, seen: PaymentRow, charge: Charge, found: PaymentStage) {
  const after = { ...seen, ...followUp(context, seen, seen, charge) };
  const movesMoney = stepsTo(seen.stage, found).length > 0 || unpostedRefund(seen, charge) > 0;
  return !movesMoney && isDeepStrictEqual(after, seen);
}

/** `seen` is how the payment stood when the processor was asked, which may be out of date by now. */
export async function settle(
  context: Context,
  seen: PaymentRow,
  charge: Charge,
  cancelledAs: 'cancelled' | 'expired' = 'cancelled',
): Promise<void> {
  const found = charge.state === 'cancelled' ? cancelledAs : stageFor[charge.state];
  const refusal = 'refusal' in charge ? charge.refusal : null;
  const isThisOne = eq(payments.id, seen.id);

  if (isOldNews(context, seen, charge, found)) return;

  await context.db.transaction(async (transaction) => {
    const policy = await lockPolicy(transaction, seen.policyId);
    let payment = only(
      await transaction.select().from(payments).where(isThisOne).for('no key update'),
    );
    // Another process has opened a charge meanwhile, and that one decides.
    if (payment.chargeId !== seen.chargeId) return;

    const steps = stepsTo(payment.stage, found);
    if (steps.length > 0 && payment.savedMethodId && refusal && endsMethod(refusal)) {
      await retireMethod(transaction, payment.savedMethodId, refusal);
    }
    for (const stage of steps) {
      const reversedAt = isReversal(stage) ? new Date() : null;
      payment = { ...payment, stage, reversedAt, refusal: stage === 'authorised' ? null : refusal };
      await enterStage(context, transaction, { payment, policy });
    }
    const refund = unpostedRefund(payment, charge);
    if (refund > 0) {
      payment = { ...payment, partRefunded: cents(payment.partRefunded + refund) };
      await postPartRefund(context, transaction, { payment, policy }, refund);
    }
    const { stage, reversedAt, partRefunded } = payment;
    await transaction
      .update(payments)
      .set({
        stage,
        reversedAt,
        partRefunded,
        refusal: payment.refusal,
        ...followUp(context, payment, seen, charge),
      })
      .where(isThisOne);
  });
}
