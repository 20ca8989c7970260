/** Sees to it that no payment depends on its payer's request, or on a webhook, to be finished. */
import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import type { Job } from '../../module';
import { balanceColumns } from '../ledger';
import { advancePayment } from './advance';
import { nextCheck } from './follow-up';
import type { PaymentRow } from './payments';

/** Well within the 15 s for which the app waits. */
const LONGEST_HOLD_MS = 8000;
const BATCH_SIZE = 8;
const LONGEST_RUN_MS = 30_000;

/** The payment keeps its `checkAt`, so a failure here only delays it. */
export function tryToAdvance(context: Context, id: string): Promise<void> {
  return advancePayment(context, id).catch((err: unknown) => {
    context.log.warn({ err, paymentId: id }, 'a payment will be checked again');
  });
}

/** Holds a request for the processor, but only so long. The work goes on after the reply. */
export async function briefly(work: Promise<void>): Promise<void> {
  const finished = new AbortController();
  const patience = sleep(LONGEST_HOLD_MS, undefined, { signal: finished.signal });
  await Promise.race([work, patience]).finally(() => finished.abort());
}

/** Of all who find a check to be due, one makes it. */
export async function advanceIfDue(
  context: Context,
  payment: Pick<PaymentRow, 'id' | 'createdAt'>,
) {
  const claimed = await context.db
    .update(payments)
    .set({ checkAt: nextCheck(payment) })
    .where(and(eq(payments.id, payment.id), lte(payments.checkAt, new Date())))
    .returning({ id: payments.id });
  if (claimed.length > 0) await tryToAdvance(context, payment.id);
}

export const resolverJob: Job = {
  name: 'resolve-payments',
  everySeconds: 5,
  timeLimitSeconds: 120,
  async run(context) {
    const started = new Date();
    while (Date.now() - started.getTime() < LONGEST_RUN_MS) {
      const due = await context.db
        .select({ id: payments.id, createdAt: payments.createdAt })
        .from(payments)
        .where(lte(payments.checkAt, started))
        .orderBy(payments.checkAt)
        .limit(BATCH_SIZE);
      if (due.length === 0) return;
      await Promise.all(due.map((payment) => advanceIfDue(context, payment)));
    }
  },
};

/** Queued by an import. A payer at 3-D Secure could otherwise pay a bill that it has just lowered. */
export const challengesJob: Job = {
  name: 'recheck-challenges',
  timeLimitSeconds: 120,
  async run(context) {
    const challenged = await context.db
      .select({ payment: payments, amountDue: balanceColumns.amountDue })
      .from(payments)
      .innerJoin(policies, eq(policies.id, payments.policyId))
      .where(and(eq(payments.stage, 'pending'), isNotNull(payments.challenge)));
    for (const { payment, amountDue } of challenged) {
      if (payment.amount > amountDue) await tryToAdvance(context, payment.id);
    }
  },
};

/** Queued by a webhook. */
export const chargeNewsJob: Job<{ chargeId: string }> = {
  name: 'read-charge-news',
  timeLimitSeconds: 120,
  async run(context, { chargeId }) {
    const [payment] = await context.db
      .select({ id: payments.id })
      .from(payments)
      .where(eq(payments.chargeId, chargeId));
    if (payment) await advancePayment(context, payment.id);
  },
};
