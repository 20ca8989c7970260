import { dateIn } from '@insurance/domain/dates';
import type { Language } from '@insurance/domain/language';
import { toDecimal, type Cents } from '@insurance/domain/money';
import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../../context';
import { ledgerEntries } from '../../db/schema/ledger';
import { payments } from '../../db/schema/payments';
import { terms } from '../../db/schema/policies';
import { newestFirst, type PageQuery } from '../../http/paging';
import type { PolicyRow } from '../policies';
import { presentPayment } from './payments';

type Kind = (typeof ledgerEntries.$inferSelect)['kind'] | 'premium';

/** Every payment that was tried, the ledger's other entries, and the premium of each term. */
function entriesOf({ db, insurer }: Context, policyId: string) {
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
      .where(and(eq(ledgerEntries.policyId, policyId), ne(kind, 'payment'))),
    db
      .select({
        id: payments.id,
        createdAt: payments.createdAt,
        kind: sql<Kind>`'payment'`.as('entry_kind'),
        amount: sql<Cents>`-${payments.amount}`.as('entry_amount'),
        sourceId: payments.id,
      })
      .from(payments)
      .where(eq(payments.policyId, policyId)),
    db
      .select({
        id: sql<string>`overlay(${terms.policyId}::text placing to_char(${terms.effective}, 'YYYYMMDD') from 1)::uuid`,
        createdAt: sql<Date>`${terms.effective}::timestamp at time zone ${insurer.timeZone}`,
        kind: sql<Kind>`'premium'`.as('entry_kind'),
        amount: sql<Cents>`${terms.premium}`.as('entry_amount'),
        sourceId: terms.policyId,
      })
      .from(terms)
      .where(and(eq(terms.policyId, policyId), isNotNull(terms.premium))),
  ).as('entries');
}

export async function billingHistory(
  context: Context,
  policy: PolicyRow,
  query: PageQuery,
  language: Language,
) {
  const entries = entriesOf(context, policy.id);
  const page = newestFirst(entries, query);
  const { id, createdAt, kind, amount } = entries;
  const rows = await context.db
    .select({ id, createdAt, kind, amount, payment: payments })
    .from(entries)
    .leftJoin(payments, eq(payments.id, entries.sourceId))
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const { items, nextCursor } = page.toPage(rows);
  return {
    nextCursor,
    items: items.map(({ payment, ...entry }) => ({
      ...entry,
      date: dateIn(context.insurer.timeZone, entry.createdAt),
      amount: toDecimal(entry.amount),
      payment: payment && presentPayment({ payment, policy }, { language }),
    })),
  };
}
