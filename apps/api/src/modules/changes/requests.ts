/** Reading a change request as it stands now, and moving it on. */
import type { Change } from '@insurance/domain/change';
import {
  isOpen,
  standingAfter,
  stepRefusal,
  type ChangeStep,
  type Standing,
} from '@insurance/domain/change-flow';
import { todayIn } from '@insurance/domain/local-day';
import { toDecimal } from '@insurance/domain/money';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/engine';
import { changeRequests, quotes } from '../../db/schema/changes';
import { policies } from '../../db/schema/policies';
import type { Customer } from '../../http/caller';
import { newestFirst, type PageQuery } from '../../http/paging';
import { found, Problem } from '../../http/problem';
import { publish } from '../feed';
import { lockPolicy } from '../policies';
import { basisOfPolicy } from './basis';
import { changeRequestSchema, type ChangeRequest } from './schemas';

export const quoteIsStale = sql<boolean>`case when ${changeRequests.status} = 'quoted'
  then ${changeRequests.needsQuote} or ${quotes.basis} <> ${basisOfPolicy} else false end`;

export const selectRequests = (db: Database) =>
  db
    .select({ row: changeRequests, quote: quotes, policy: policies, isStale: quoteIsStale })
    .from(changeRequests)
    .innerJoin(policies, eq(policies.id, changeRequests.policyId))
    .leftJoin(quotes, eq(quotes.requestId, changeRequests.id));

export type RequestRecord = Awaited<ReturnType<typeof selectRequests>>[number];

/** With a `customer`, someone else's request is not found. */
export async function findRequest(db: Database, id: string, customer?: Customer) {
  const isTheirs = customer && eq(policies.customerId, customer.customerId);
  const [record] = await selectRequests(db).where(and(eq(changeRequests.id, id), isTheirs));
  return found(record);
}

/** Whatever moves a request holds its policy's lock, so no two steps ever overlap. */
export async function lockRequest(transaction: Transaction, id: string, customer?: Customer) {
  const { policy } = await findRequest(transaction, id, customer);
  await lockPolicy(transaction, policy.id);
  return findRequest(transaction, id);
}

/** A quote expires at midnight, whether or not the review job has been round to record it. */
export function standingOf({ row, quote, policy, isStale }: RequestRecord): Standing {
  const hasRunOut = quote && quote.goodThrough < todayIn(policy.state);
  if (row.status === 'quoted' && !isStale && hasRunOut) return standingAfter.expire;
  return { status: row.status, outcome: row.outcome, isStale };
}

export function describeRequest(record: RequestRecord): ChangeRequest {
  const { row, quote, policy } = record;
  const standing = standingOf(record);
  const today = todayIn(policy.state);
  const effectiveDate = isOpen(standing) && row.effectiveDate < today ? today : row.effectiveDate;
  const price = quote && {
    ...quote,
    premiumDelta: toDecimal(quote.premiumDelta),
    dueNow: toDecimal(quote.dueNow),
    periodStart: effectiveDate,
  };
  return {
    ...row,
    // The two columns were written together, from one `Change`.
    ...({ kind: row.kind, payload: row.payload } as Change),
    ...standing,
    policyNumber: policy.number,
    holderName: policy.holderName,
    effectiveDate,
    premiumDelta: price?.premiumDelta ?? null,
    quote: price,
  };
}

export async function listRequests(db: Database, query: PageQuery, ...where: (SQL | undefined)[]) {
  const page = newestFirst(changeRequests, query);
  const records = await selectRequests(db)
    .where(and(page.where, ...where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(records.map(describeRequest));
}

export function requireStep(record: RequestRecord, step: ChangeStep) {
  const refusal = stepRefusal(standingOf(record), step);
  if (refusal) throw new Problem(refusal);
}

type Columns = Partial<typeof changeRequests.$inferInsert>;

/** What a step writes on its request. */
export function columnsAfter(step: ChangeStep): Columns {
  const { status, outcome } = standingAfter[step];
  return { status, outcome, needsQuote: false, endedAt: step === 'quote' ? null : new Date() };
}

/** Tells the insurer's systems how the request now stands, and returns that. */
export async function publishRequest(transaction: Transaction, id: string, event: string) {
  const request = changeRequestSchema.parse(describeRequest(await findRequest(transaction, id)));
  await publish(transaction, `change_request.${event}`, request);
  return request;
}

export async function updateRequest(
  transaction: Transaction,
  id: string,
  event: string,
  columns: Columns,
) {
  await transaction.update(changeRequests).set(columns).where(eq(changeRequests.id, id));
  return publishRequest(transaction, id, event);
}
