import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Files that no record points to. Each is noted before it is stored, so no crash can hide one. */
export const looseFiles = pgTable(
  'loose_files',
  { storageKey: text().primaryKey(), deleteAt: instant().notNull() },
  (table) => [index().on(table.deleteAt)],
);
