import type { CalendarDate } from '@insurance/domain/dates';
import { boxAround, EARTH_RADIUS_MI, type Box, type Position } from '@insurance/domain/geo';
import { MOST_PLACES, type PlaceKind } from '@insurance/domain/place';
import { and, count, eq, getTableColumns, gt, isNull, lte, max, or, sql } from 'drizzle-orm';
import { only, type Database } from '../../db/engine';
import { places } from '../../db/schema/places';

/** Lets in a place that lies exactly on the radius, whichever way its distance is rounded. */
const HAIR_MI = 1e-6;

const spot = sql`point(${places.lng}, ${places.lat})`;

function milesFrom({ lat, lng }: Position) {
  const northward = sql`sin(radians(${places.lat} - ${lat}) / 2) ^ 2`;
  const eastward = sql`sin(radians(${places.lng} - ${lng}) / 2) ^ 2`;
  const narrowing = sql`cos(radians(${lat})) * cos(radians(${places.lat}))`;
  const chord = sql`least(1, sqrt(${northward} + ${narrowing} * ${eastward}))`;
  return sql<number>`${2 * EARTH_RADIUS_MI}::float8 * asin(${chord})`;
}

function isInside({ west, south, east, north }: Box) {
  const between = (from: number, to: number) =>
    sql`${spot} <@ box(point(${from}, ${south}), point(${to}, ${north}))`;
  return west <= east ? between(west, east) : or(between(west, 180), between(-180, east));
}

/** To a tenth of a millimeter. PostgreSQL fails on the square of a number that is nearly zero. */
const rounded = (degrees: number) => Number(degrees.toFixed(9));

/**
 * The index ranks places by degrees, which is nearly but not quite by miles. The farthest of its
 * first hundred bounds the true hundred, so even in a dense city only a small box is read.
 */
export async function nearestPlaces(
  db: Database,
  { kind, lat, lng, radiusMi }: Position & { kind: PlaceKind; radiusMi: number },
  today: CalendarDate,
) {
  const center = { lat: rounded(lat), lng: rounded(lng) };
  const miles = milesFrom(center);
  const isOffered = and(
    eq(places.kind, kind),
    or(isNull(places.removedOn), gt(places.removedOn, today)),
  );

  const first = db
    .select({ miles: miles.as('miles') })
    .from(places)
    .where(isOffered)
    .orderBy(sql`${spot} <-> point(${center.lng}, ${center.lat})`)
    .limit(MOST_PLACES)
    .as('first');
  const { found, farthest } = only(
    await db.select({ found: count(), farthest: max(first.miles).mapWith(Number) }).from(first),
  );
  const reach = (found < MOST_PLACES ? radiusMi : Math.min(radiusMi, farthest)) + HAIR_MI;

  return db
    .select({ ...getTableColumns(places), distanceMi: miles })
    .from(places)
    .where(and(isOffered, isInside(boxAround(center, reach)), lte(miles, reach)))
    .orderBy(miles, places.id)
    .limit(MOST_PLACES);
}
