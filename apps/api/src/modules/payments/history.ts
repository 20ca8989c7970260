import { dateIn } from '@insurance/domain/dates';
import type { Language } from '@insurance/domain/language';
import { toDecimal, type Cents } from '@insurance/domain/money';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import type { Database } from '../../db/engine';
import { isGiven } from '../../db/prepared';
import { ledgerEntries } from '../../db/schema/ledger';
import { payments } from '../../db/schema/payments';
import { terms } from '../../db/schema/policies';
import { newestFirstGiven, preparedPages, type PageQuery } from '../../http/paging';
import type { PolicyRow } from '../policies';
import { describePayment } from './payments';

type Kind = (typeof ledgerEntries.$inferSelect)['kind'] | 'premium';

/** Every payment that was tried, the ledger's other entries, and the premium of each term. */
function entriesOf(db: Database) {
  const { id, at, kind, amount, sourceId } = ledgerEntries;
  return unionAll(
    db
      .select({
        id,
        createdAt: at,
        kind: sql<Kind>`${kind}`.as('entry_kind'),
        amount: sql<Cents>`${amount}`.as('entry_amount'),
        sourceId,
      })
      .from(ledgerEntries)
      .where(and(isGiven(ledgerEntries.policyId, 'policyId'), ne(kind, 'payment'))),
    db
      .select({
        id: payments.id,
        createdAt: payments.createdAt,
        kind: sql<Kind>`'payment'`.as('entry_kind'),
        amount: sql<Cents>`-${payments.amount}`.as('entry_amount'),
        sourceId: payments.id,
      })
      .from(payments)
      .where(isGiven(payments.policyId, 'policyId')),
    db
      .select({
        // A term has no id, which paging needs, so its date is written over the start of its policy's.
        id: sql<string>`overlay(${terms.policyId}::text placing to_char(${terms.effective}, 'YYYYMMDD') from 1)::uuid`,
        createdAt: sql<Date>`${terms.effective}::timestamp at time zone ${sql.placeholder('timeZone')}`,
        kind: sql<Kind>`'premium'`.as('entry_kind'),
        amount: sql<Cents>`${terms.premium}`.as('entry_amount'),
        sourceId: terms.policyId,
      })
      .from(terms)
      .where(and(isGiven(terms.policyId, 'policyId'), isNotNull(terms.premium))),
  ).as('entries');
}

const historyOf = preparedPages('billing_history_of_policy', (db) => {
  const entries = entriesOf(db);
  const page = newestFirstGiven(entries);
  const { id, createdAt, kind, amount } = entries;
  return db
    .select({ id, createdAt, kind, amount, payment: payments })
    .from(entries)
    .leftJoin(payments, eq(payments.id, entries.sourceId))
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
});

export async function billingHistory(
  { db, insurer: { timeZone } }: Context,
  policy: PolicyRow,
  query: PageQuery,
  language: Language,
) {
  const { items, nextCursor } = await historyOf(db, { policyId: policy.id, timeZone }, query);
  return {
    nextCursor,
    items: items.map(({ payment, ...entry }) => ({
      ...entry,
      date: dateIn(timeZone, entry.createdAt),
      amount: toDecimal(entry.amount),
      payment: payment && describePayment({ payment, policy }, { language }),
    })),
  };
}
