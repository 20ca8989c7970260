import { autopayAmount, autopayDate, type AutopayPlan } from '@insurance/domain/autopay';
import { dateIn } from '@insurance/domain/dates';
import { toDecimal } from '@insurance/domain/money';
import { and, eq, not } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/engine';
import {
  authorisations,
  autopayRuns,
  autopays,
  payments,
  savedMethods,
} from '../../db/schema/payments';
import { Problem } from '../../http/problem';
import { publish } from '../feed';
import { balanceOf } from '../ledger';
import { tellHolder } from '../payments';
import { lockPolicy, type PolicyRow } from '../policies';
import { readyMethod, recordAuthorisation, type Consent } from '../saved-methods';
import { billingDay } from './billing-day';
import { startedLetter, stoppedLetter } from './letters';

export async function findAutopay(db: Database, policyId: string) {
  const [row] = await db
    .select({ autopay: autopays, method: savedMethods, authorisation: authorisations })
    .from(autopays)
    .innerJoin(savedMethods, eq(savedMethods.id, autopays.savedMethodId))
    .innerJoin(authorisations, eq(authorisations.id, autopays.authorisationId))
    .where(eq(autopays.policyId, policyId));
  return row;
}

/** What was announced for a due date. A payment that was called off before any charge leaves it open. */
export async function findRun(db: Database, policyId: string, dueDate: string) {
  const [row] = await db
    .select({ run: autopayRuns, stage: payments.stage })
    .from(autopayRuns)
    .leftJoin(payments, eq(payments.id, autopayRuns.paymentId))
    .where(and(eq(autopayRuns.policyId, policyId), eq(autopayRuns.dueDate, dueDate)));
  return row && { ...row.run, isDone: row.run.isDone && row.stage !== 'cancelled' };
}

const forgetAnnouncements = (transaction: Transaction, policyId: string) =>
  transaction
    .delete(autopayRuns)
    .where(and(eq(autopayRuns.policyId, policyId), not(autopayRuns.isDone)));

/** Turns autopay on, or changes it. Asking again for what is already so does nothing. */
export function startAutopay(
  context: Context,
  policyId: string,
  { plan, savedMethodId }: { plan: AutopayPlan; savedMethodId: string },
  consent: Consent,
) {
  const { db, insurer } = context;
  return db.transaction(async (transaction) => {
    const policy = await lockPolicy(transaction, policyId);
    if (policy.status !== 'active') throw new Problem('autopay_needs_active_policy');
    const instrument = await readyMethod(transaction, policy.customerId, savedMethodId);
    const before = (await findAutopay(transaction, policyId))?.autopay;
    if (before?.plan === plan && before.savedMethodId === savedMethodId) return;

    const terms = { kind: 'autopay', plan, policyNumber: policy.number, instrument } as const;
    const authorisation = await recordAuthorisation(transaction, insurer, terms, consent);
    const settings = {
      plan,
      savedMethodId,
      authorisationId: authorisation.id,
      usualAmount: autopayAmount(plan, await balanceOf(transaction, policyId)),
    };
    await transaction
      .insert(autopays)
      .values({ ...settings, policyId, startsOn: dateIn(insurer.timeZone) })
      .onConflictDoUpdate({ target: autopays.policyId, set: settings });
    await forgetAnnouncements(transaction, policyId);
    await tellHolder(
      context,
      transaction,
      policy,
      startedLetter(context, policy, authorisation.text),
    );
    await publish(transaction, 'preferences.autopay', {
      policyId,
      policyNumber: policy.number,
      plan,
    });
  });
}

/** Says whether it was on. The policy must be locked. */
export async function stopAutopay(
  context: Context,
  transaction: Transaction,
  policy: PolicyRow,
  why: 'cancelled' | 'unusable',
) {
  const policyId = policy.id;
  const stopped = await transaction
    .delete(autopays)
    .where(eq(autopays.policyId, policyId))
    .returning();
  if (stopped.length === 0) return false;
  await forgetAnnouncements(transaction, policyId);
  await tellHolder(context, transaction, policy, stoppedLetter(context, policy, why));
  await publish(transaction, 'preferences.autopay', {
    policyId,
    policyNumber: policy.number,
    plan: null,
  });
  return true;
}

/** Stops autopay on every policy that pays with this method. */
export async function stopAutopaysWith(
  context: Context,
  transaction: Transaction,
  methodId: string,
) {
  const paysWithIt = eq(autopays.savedMethodId, methodId);
  const standing = await transaction
    .select()
    .from(autopays)
    .where(paysWithIt)
    .orderBy(autopays.policyId);
  for (const { policyId } of standing) {
    const policy = await lockPolicy(transaction, policyId);
    // It may have been moved to another method while the lock was awaited.
    const isStill = await transaction.$count(
      autopays,
      and(paysWithIt, eq(autopays.policyId, policyId)),
    );
    if (isStill) await stopAutopay(context, transaction, policy, 'cancelled');
  }
}

async function nextPayment(
  { db, insurer }: Context,
  policy: PolicyRow,
  autopay: typeof autopays.$inferSelect,
) {
  const { id, status, dueDate } = policy;
  if (status !== 'active' || !dueDate || dueDate < autopay.startsOn) return null;
  const run = await findRun(db, id, dueDate);
  const amount = autopayAmount(autopay.plan, await balanceOf(db, id), run?.amount);
  if (run?.isDone || amount === 0) return null;
  const date =
    run?.chargeOn ?? autopayDate(dueDate, billingDay(insurer), amount !== autopay.usualAmount);
  return { date, amount: toDecimal(amount) };
}

export async function describeAutopay(context: Context, policy: PolicyRow) {
  const row = await findAutopay(context.db, policy.id);
  if (!row || row.method.customerId !== policy.customerId) return null;
  const { autopay, method, authorisation } = row;
  return {
    plan: autopay.plan,
    savedMethod: method,
    authorisation,
    next: method.status === 'ready' ? await nextPayment(context, policy, autopay) : null,
  };
}
