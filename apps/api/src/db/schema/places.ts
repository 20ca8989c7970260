import { placeKinds } from '@insurance/domain/place';
import { date, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

export const places = pgTable('places', {
  /** The insurer's own. */
  id: text().primaryKey(),
  kind: text({ enum: placeKinds }).notNull(),
  name: text().notNull(),
  phone: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  addressText: text().notNull(),
  /** The first day on which it is no longer offered. */
  removedOn: date(),
});
