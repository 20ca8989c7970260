import { pgTable, text } from 'drizzle-orm/pg-core';

/** What this database knows about itself: its mode, and which setup it has had. */
export const installation = pgTable('installation', {
  name: text().primaryKey(),
  value: text().notNull(),
});
