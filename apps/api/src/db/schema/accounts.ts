import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Codes that were emailed for an activation or a password reset. */
export const emailedCodes = pgTable(
  'emailed_codes',
  {
    /** A keyed hash of what was asked for and of the device that asked. */
    request: text().primaryKey(),
    /** A keyed hash of the code and the address that it went to. */
    digest: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)],
);
