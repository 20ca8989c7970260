import { toDecimal } from '@insurance/domain/money';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import type { Caller } from '../../http/caller';
import { Problem } from '../../http/problem';
import { audit } from '../audit';
import { briefly, loadPayment, standingAmount, tryToAdvance } from '../payments';
import { orUnavailable } from '../saved-methods';

/** The wish is stored first, so that a refund is finished even if this process is not. */
export async function refundPayment(context: Context, admin: Caller, id: string, reason: string) {
  const { db, processor } = context;
  const { payment } = await loadPayment(db, id);
  const { stage, chargeId } = payment;
  if (stage === 'refunded') return;
  if (stage !== 'authorised' || !chargeId) throw new Problem('not_refundable');

  const charge = await orUnavailable(context, processor.readCharge(chargeId));
  if (charge.state === 'accepted' && !charge.hasCleared) throw new Problem('refund_too_early');

  await db.transaction(async (transaction) => {
    const now = new Date();
    const first = await transaction
      .update(payments)
      .set({ refundRequestedAt: now, checkAt: now })
      .where(
        and(
          eq(payments.id, id),
          eq(payments.stage, 'authorised'),
          isNull(payments.refundRequestedAt),
        ),
      )
      .returning({ id: payments.id });
    if (first.length === 0) return;
    const amount = toDecimal(standingAmount(payment));
    await audit(transaction, admin, 'payment.refunded', id, { amount, reason });
  });
  await briefly(tryToAdvance(context, id));
}
