import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id, money } from './columns';
import { policyId } from './policies';

/** Append-only, which a trigger enforces. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: id(),
    policyId: policyId(),
    kind: text({ enum: ['payment', 'return', 'refund', 'change'] }).notNull(),
    /** The payment or change request behind the entry. */
    sourceId: uuid().notNull(),
    /** What it adds to the amount due, so negative for a payment. */
    amount: money().notNull(),
    /** What it adds to the minimum due. */
    minimum: money().notNull(),
    at: createdAt(),
  },
  (table) => [index().on(table.policyId, table.at), unique().on(table.sourceId, table.kind)],
);
