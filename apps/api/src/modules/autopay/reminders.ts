import { REMINDER_LEAD_DAYS } from '@insurance/domain/autopay';
import { SMALLEST_PAYMENT } from '@insurance/domain/bill';
import { addDays } from '@insurance/domain/dates';
import { and, between, eq, exists, gt, gte, isNull } from 'drizzle-orm';
import type { Context } from '../../context';
import { autopays, dueReminders } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import { users } from '../../db/schema/users';
import type { Job } from '../../module';
import { balanceColumns, balanceOf } from '../ledger';
import { tellHolder } from '../payments';
import { lockPolicy } from '../policies';
import { billingDay } from './billing-day';
import { forEachPolicy, PAGE_SIZE } from './each-policy';
import { reminderLetter } from './letters';

function remind(context: Context, policyId: string) {
  return context.db.transaction(async (transaction) => {
    const policy = await lockPolicy(transaction, policyId);
    const { dueDate } = policy;
    const bill = await balanceOf(transaction, policyId);
    if (!dueDate || bill.amountDue < SMALLEST_PAYMENT) return;
    const first = await transaction
      .insert(dueReminders)
      .values({ policyId, dueDate })
      .onConflictDoNothing()
      .returning();
    if (first.length === 0) return;
    await tellHolder(context, transaction, policy, reminderLetter(context, policy, bill, dueDate));
  });
}

/** Once for each due date, to customers who have an account in which to turn it off. Autopay has its own notice. */
export const reminderJob: Job = {
  name: 'remind-of-due-dates',
  everySeconds: 3600,
  timeLimitSeconds: 3600,
  run(context) {
    const { db, insurer } = context;
    const today = billingDay(insurer);
    const wantsReminders = db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.customerId, policies.customerId), eq(users.remindersEnabled, true)));
    const needsReminder = and(
      between(policies.dueDate, today, addDays(today, REMINDER_LEAD_DAYS)),
      eq(policies.status, 'active'),
      isNull(dueReminders.policyId),
      isNull(autopays.policyId),
      exists(wantsReminders),
      gte(balanceColumns.amountDue, SMALLEST_PAYMENT),
    );
    const pageAfter = (id: string) =>
      db
        .select({ id: policies.id })
        .from(policies)
        .leftJoin(
          dueReminders,
          and(eq(dueReminders.policyId, policies.id), eq(dueReminders.dueDate, policies.dueDate)),
        )
        .leftJoin(autopays, eq(autopays.policyId, policies.id))
        .where(and(gt(policies.id, id), needsReminder))
        .orderBy(policies.id)
        .limit(PAGE_SIZE);
    return forEachPolicy(context, pageAfter, (id) => remind(context, id));
  },
};
