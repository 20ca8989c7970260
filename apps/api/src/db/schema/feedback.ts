import { index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { createdAt, id } from './columns';
import { users } from './users';

export const feedback = pgTable(
  'feedback',
  {
    id: id(),
    /** Null once its author has deleted the account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    rating: smallint().notNull(),
    topic: text().notNull(),
    comment: text().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.rating, table.createdAt, table.id),
    index().on(table.topic, table.createdAt, table.id),
    index().on(table.userId),
  ],
);
