import {
  CHANGED_AMOUNT_NOTICE_DAYS,
  nextAutopayStep,
  NOTICE_LEAD_DAYS,
} from '@insurance/domain/autopay';
import { addDays, type CalendarDate } from '@insurance/domain/dates';
import { cents } from '@insurance/domain/money';
import { and, between, eq, gt, gte, isNull, lte, ne, not, or } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { autopayRuns, autopays, payments, savedMethods } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import type { Job } from '../../module';
import { afterImports } from '../imports';
import { balanceOf } from '../ledger';
import {
  obstacleTo,
  openPayment,
  paidWith,
  pendingPaymentOn,
  tellHolder,
  tryToAdvance,
} from '../payments';
import { lockPolicy } from '../policies';
import { findAutopay, findRun, stopAutopay } from './autopays';
import { billingDay } from './billing-day';
import { forEachPolicy, PAGE_SIZE } from './each-policy';
import { noticeLetter } from './letters';

function saveRun(transaction: Transaction, run: typeof autopayRuns.$inferInsert) {
  const target = [autopayRuns.policyId, autopayRuns.dueDate];
  const values = { isDone: false, paymentId: null, ...run };
  return transaction.insert(autopayRuns).values(values).onConflictDoUpdate({ target, set: values });
}

/** Decides under the policy's lock, so that any number of processes may run at once. Gives the id of a payment to make. */
async function takeStep(
  context: Context,
  transaction: Transaction,
  policyId: string,
  today: CalendarDate,
) {
  const policy = await lockPolicy(transaction, policyId);
  const row = await findAutopay(transaction, policyId);
  if (!row) return;
  const { autopay, method } = row;
  const { dueDate, customerId } = policy;
  if (method.status !== 'ready' || method.customerId !== customerId) {
    await stopAutopay(context, transaction, policy, 'unusable');
    return;
  }
  if (policy.status !== 'active' || !dueDate || dueDate < autopay.startsOn) return;

  const announced = await findRun(transaction, policyId, dueDate);
  // What is due is not known until a pending payment has ended.
  if (announced?.isDone || (await pendingPaymentOn(transaction, policyId))) return;
  const bill = await balanceOf(transaction, policyId);
  const step = nextAutopayStep({ ...autopay, bill, dueDate, today, announced });
  const run = { policyId, dueDate, amount: announced?.amount ?? cents(0), chargeOn: today };

  if (step.action === 'skip') await saveRun(transaction, { ...run, isDone: true });
  if (step.action === 'announce') {
    const notice = { ...run, amount: step.amount, chargeOn: step.chargeOn };
    await saveRun(transaction, notice);
    await tellHolder(context, transaction, policy, noticeLetter(context, policy, method, notice));
  }
  if (step.action !== 'charge') return;

  const { amount } = step;
  const { authorisationId } = autopay;
  const wanted = {
    ...paidWith(method),
    source: 'autopay',
    customerId,
    amount,
    authorisationId,
  } as const;
  if (await obstacleTo(transaction, policyId, wanted)) return;
  await transaction
    .update(autopays)
    .set({ usualAmount: amount })
    .where(eq(autopays.policyId, policyId));
  const { id } = await openPayment(transaction, policy, wanted);
  await saveRun(transaction, { ...run, isDone: true, paymentId: id });
  return id;
}

async function runAutopay(context: Context, policyId: string) {
  // The file that is going in may say that this bill has been paid some other way.
  await afterImports(context.db);
  const today = billingDay(context.insurer);
  const paymentId = await context.db.transaction((transaction) =>
    takeStep(context, transaction, policyId, today),
  );
  if (paymentId) await tryToAdvance(context, paymentId);
}

/** Only narrows the search: `takeStep` decides. */
function mayNeedStep(today: CalendarDate) {
  const { isDone, chargeOn } = autopayRuns;
  const mayAnnounceAgain = gte(policies.dueDate, addDays(today, CHANGED_AMOUNT_NOTICE_DAYS));
  const hasOpenDueDate = and(
    eq(policies.status, 'active'),
    between(policies.dueDate, autopays.startsOn, addDays(today, NOTICE_LEAD_DAYS)),
    or(
      isNull(isDone),
      eq(payments.stage, 'cancelled'),
      and(not(isDone), or(lte(chargeOn, today), mayAnnounceAgain)),
    ),
  );
  return or(
    hasOpenDueDate,
    ne(savedMethods.status, 'ready'),
    ne(savedMethods.customerId, policies.customerId),
  );
}

/** Looks at what is still to do rather than at what day it is, so a missed run catches up. */
export const autopayJob: Job = {
  name: 'run-autopay',
  everySeconds: 3600,
  timeLimitSeconds: 3600,
  run(context) {
    const condition = mayNeedStep(billingDay(context.insurer));
    const isItsRun = and(
      eq(autopayRuns.policyId, policies.id),
      eq(autopayRuns.dueDate, policies.dueDate),
    );
    const pageAfter = (id: string) =>
      context.db
        .select({ id: autopays.policyId })
        .from(autopays)
        .innerJoin(policies, eq(policies.id, autopays.policyId))
        .innerJoin(savedMethods, eq(savedMethods.id, autopays.savedMethodId))
        .leftJoin(autopayRuns, isItsRun)
        .leftJoin(payments, eq(payments.id, autopayRuns.paymentId))
        .where(and(gt(autopays.policyId, id), condition))
        .orderBy(autopays.policyId)
        .limit(PAGE_SIZE);
    return forEachPolicy(context, pageAfter, (id) => runAutopay(context, id));
  },
};
