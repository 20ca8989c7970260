import { cents } from '@insurance/domain/money';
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
    /** A part refund's running total, which tells it from the payment's other refunds. */
    partRefunded: money().notNull().default(cents(0)),
    at: createdAt(),
  },
  (table) => [
    index().on(table.policyId, table.at),
    unique('ledger_entries_once').on(table.sourceId, table.kind, table.partRefunded),
  ],
);
