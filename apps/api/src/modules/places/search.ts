import type { CalendarDate } from '@insurance/domain/dates';
import { boxAround, EARTH_RADIUS_MI, type Position } from '@insurance/domain/geo';
import { MOST_PLACES, type PlaceKind } from '@insurance/domain/place';
import { and, count, getTableColumns, gt, isNull, lte, max, or, sql } from 'drizzle-orm';
import { only, type Database } from '../../db/engine';
import { isOfKind, places } from '../../db/schema/places';

/** Lets in a place that lies exactly on the radius, whichever way its distance is rounded. */
const HAIR_MI = 1e-6;

const given = (name: string) => sql`${sql.placeholder(name)}::float8`;

const spot = sql`point(${places.lng}, ${places.lat})`;
const northward = sql`sin(radians(${places.lat} - ${given('lat')}) / 2) ^ 2`;
const eastward = sql`sin(radians(${places.lng} - ${given('lng')}) / 2) ^ 2`;
const narrowing = sql`cos(radians(${given('lat')})) * cos(radians(${places.lat}))`;
const chord = sql`least(1, sqrt(${northward} + ${narrowing} * ${eastward}))`;
const miles = sql<number>`${2 * EARTH_RADIUS_MI}::float8 * asin(${chord})`;

const isBetween = (west: string, east: string) =>
  sql`${spot} <@ box(point(${given(west)}, ${given('south')}), point(${given(east)}, ${given('north')}))`;

/** To a tenth of a millimeter. PostgreSQL fails on the square of a number that is nearly zero. */
const rounded = (degrees: number) => Number(degrees.toFixed(9));

/**
 * The index ranks places by degrees, which is nearly but not quite by miles. The farthest of its
 * first hundred bounds the true hundred, so even in a dense city only a small box is read.
 */
export function placeSearch(db: Database, kind: PlaceKind) {
  const isOffered = and(
    isOfKind(kind),
    or(isNull(places.removedOn), gt(places.removedOn, sql.placeholder('today'))),
  );
  const first = db
    .select({ miles: miles.as('miles') })
    .from(places)
    .where(isOffered)
    .orderBy(sql`${spot} <-> point(${given('lng')}, ${given('lat')})`)
    .limit(MOST_PLACES)
    .as('first');
  const bound = db
    .select({ found: count(), farthest: max(first.miles).mapWith(Number) })
    .from(first)
    .prepare(`${kind}_bound`);

  const isInBox = or(isBetween('west', 'east'), isBetween('farWest', 'farEast'));
  const nearest = db
    .select({ ...getTableColumns(places), distanceMi: miles })
    .from(places)
    .where(and(isOffered, isInBox, lte(miles, given('reach'))))
    .orderBy(miles, places.id)
    .limit(MOST_PLACES)
    .prepare(`${kind}_nearest`);

  return async (from: Position, radiusMi: number, today: CalendarDate) => {
    const center = { lat: rounded(from.lat), lng: rounded(from.lng) };
    const { found, farthest } = only(await bound.execute({ ...center, today }));
    const reach = (found < MOST_PLACES ? radiusMi : Math.min(radiusMi, farthest)) + HAIR_MI;

    const box = boxAround(center, reach);
    // What reaches past the 180th meridian lies at the other end of the map.
    const overflow = { farWest: box.west - 360, farEast: box.east - 360 };
    return nearest.execute({ ...center, ...box, ...overflow, reach, today });
  };
}
