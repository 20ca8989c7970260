import { isNull } from 'drizzle-orm';
import { bigint, bigserial, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createdAt } from './columns';

export const feedEvents = pgTable(
  'feed_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    /** The event's place in the feed, given only after its transaction has committed. */
    position: bigint({ mode: 'number' }).unique(),
    type: text().notNull(),
    data: jsonb().$type<Record<string, unknown>>().notNull(),
    at: createdAt(),
  },
  (table) => [index('feed_events_unplaced').on(table.id).where(isNull(table.position))],
);
