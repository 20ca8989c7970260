import { addDays, type CalendarDate } from '@insurance/domain/dates';
import { calendarDate, optionalText } from '@insurance/domain/fields';
import { paymentStages, paymentStatuses, POLLING_MS, statusAt } from '@insurance/domain/payment';
import { accountKey, numberKey } from '@insurance/domain/policy';
import { and, eq, gte, inArray, lt, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import { newestFirst, pageQuery } from '../../http/paging';
import { describePayment, selectPayments, type PaymentOnPolicy } from '../payments';

export const paymentSearch = pageQuery.extend({
  q: optionalText(100)
    .optional()
    .describe("A reference, a policy or account number, or the processor's id"),
  date: calendarDate.optional().describe("The day it was made, in the insurer's time zone"),
  status: z.enum(paymentStatuses).optional(),
  stuck: z.stringbool().optional().describe('Only those with a `stuckReason`'),
});

/** Each half has an index of its own, which one `or` across the join would not use. */
function matches({ db }: Context, text: string) {
  const reference = `PAY-${numberKey(text).replace(/^PAY/, '')}`;
  const ids = () => db.select({ id: payments.id }).from(payments);
  return inArray(
    payments.id,
    unionAll(
      ids().where(or(eq(payments.reference, reference), eq(payments.chargeId, text))),
      ids()
        .innerJoin(policies, eq(policies.id, payments.policyId))
        .where(
          or(eq(policies.numberKey, numberKey(text)), eq(policies.accountKey, accountKey(text))),
        ),
    ),
  );
}

function madeOn({ insurer }: Context, date: CalendarDate) {
  const startOf = (day: CalendarDate) => sql`${day}::timestamp at time zone ${insurer.timeZone}`;
  return and(
    gte(payments.createdAt, startOf(date)),
    lt(payments.createdAt, startOf(addDays(date, 1))),
  );
}

const stuckSince = () => new Date(Date.now() - POLLING_MS);

function isStuck() {
  const isOverdue = sql`${payments.stage} = 'pending' and ${lt(payments.createdAt, stuckSince())}`;
  return sql`((${isOverdue}) or ${payments.refundRequestedAt} is not null or ${payments.needsReview})`;
}

function stuckReason({ payment }: PaymentOnPolicy) {
  if (payment.needsReview) return 'differs';
  if (payment.refundRequestedAt) return 'refunding';
  if (payment.stage !== 'pending' || payment.createdAt >= stuckSince()) return null;
  return payment.challenge ? 'payer' : 'processor';
}

export function describeForStaff(row: PaymentOnPolicy) {
  return {
    ...describePayment(row),
    holderName: row.policy.holderName,
    processorId: row.payment.chargeId,
    stuckReason: stuckReason(row),
  } as const;
}

export async function findPayments(context: Context, query: z.infer<typeof paymentSearch>) {
  const { q, date, status, stuck } = query;
  const page = newestFirst(payments, query);
  const stages = paymentStages.filter((stage) => statusAt[stage] === status);
  const rows = await selectPayments(context.db)
    .where(
      and(
        page.where,
        q ? matches(context, q) : undefined,
        date ? madeOn(context, date) : undefined,
        status && inArray(payments.stage, stages),
        stuck ? isStuck() : undefined,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows.map(describeForStaff));
}
