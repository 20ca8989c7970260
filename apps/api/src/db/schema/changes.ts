import { changeKinds, type Change } from '@insurance/domain/change';
import { changeOutcomes, changeStatuses } from '@insurance/domain/change-flow';
import { sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id, instant, money } from './columns';
import { documents } from './documents';
import { policyId } from './policies';

export const changeRequests = pgTable(
  'change_requests',
  {
    id: id(),
    policyId: policyId(),
    kind: text({ enum: changeKinds }).notNull(),
    /** A licence number in it is masked. */
    payload: jsonb().$type<Change['payload']>().notNull(),
    licenceSealed: text(),
    /** As asked for. Acceptance moves it up to its own day, since cover is never backdated. */
    effectiveDate: date().notNull(),
    status: text({ enum: changeStatuses }).notNull().default('submitted'),
    outcome: text({ enum: changeOutcomes }),
    reason: text(),
    /** In underwriting's queue: it has no quote yet, or a stale one. */
    needsQuote: boolean().notNull().default(true),
    /** An accepted change of address whose day has not come. */
    movePending: boolean().notNull().default(false),
    confirmationId: uuid().references(() => documents.id, { onDelete: 'set null' }),
    createdAt: createdAt(),
    endedAt: instant(),
  },
  (table) => [
    index().on(table.policyId, table.createdAt, table.id),
    index().on(table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.confirmationId),
    index('change_requests_queue')
      .on(table.createdAt, table.id)
      .where(sql`${table.needsQuote}`),
    index('change_requests_moves')
      .on(table.effectiveDate)
      .where(sql`${table.movePending}`),
  ],
);

/** A request's latest quote. The audit trail has those that it replaced. */
export const quotes = pgTable('quotes', {
  requestId: uuid()
    .primaryKey()
    .references(() => changeRequests.id),
  id: uuid().notNull(),
  premiumDelta: money().notNull(),
  dueNow: money().notNull(),
  periodEnd: date().notNull(),
  /** The last day on which it can be accepted. */
  goodThrough: date().notNull(),
  note: text(),
  /** A hash of the policy as it was priced. */
  basis: text().notNull(),
  quotedAt: instant().notNull(),
});
