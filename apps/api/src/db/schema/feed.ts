import { isNull } from 'drizzle-orm';
import { bigint, bigserial, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const feedEvents = pgTable(
  'feed_events',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    /** The event's place in the feed, given only after its transaction has committed. */
    position: bigint({ mode: 'number' }).unique(),
    /** What readers know it by. Unlike a serial number, it is not reused after a restore. */
    eventId: uuid().notNull().defaultRandom(),
    type: text().notNull(),
    data: jsonb().$type<Record<string, unknown>>().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('feed_events_unplaced').on(table.id).where(isNull(table.position))],
);

/** One row: the events up to `position` are exactly those from before `asOf`. */
export const feedCutOff = pgTable('feed_cut_off', {
  position: bigint({ mode: 'number' }).notNull(),
  asOf: instant().notNull(),
});
