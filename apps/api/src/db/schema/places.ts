import { placeKinds, type PlaceKind } from '@insurance/domain/place';
import { sql } from 'drizzle-orm';
import { date, doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

/** Spelled out, since PostgreSQL cannot match a parameter to the index of its kind. */
export const isOfKind = (kind: PlaceKind) => sql.raw(`kind = '${kind}'`);

export const places = pgTable(
  'places',
  {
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
  },
  // One for each kind, so that a rare kind is not looked for among a common one.
  () =>
    placeKinds.map((kind) =>
      index(`places_${kind}_spot`)
        .using('gist', sql`point(lng, lat)`)
        .where(isOfKind(kind)),
    ),
);
