import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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

/** Counted as answers come in, so that the chart costs the same however many there are. */
export const feedbackTallies = pgTable(
  'feedback_tallies',
  {
    /** A Monday, in the insurer's time zone. */
    weekOf: date().notNull(),
    topic: text().notNull(),
    rating: smallint().notNull(),
    answers: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.weekOf, table.topic, table.rating] })],
);
