import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { gunzipSync } from 'node:zlib';
import { addDays, dateIn } from '@insurance/domain/dates';
import { EARTH_RADIUS_MI, toDegrees, toRadians, wrapLongitude } from '@insurance/domain/geo';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { places } from '../../db/schema/places';
import { isFullSize, startApi } from '../../testing';

const api = await startApi();
const visitor = api.visitor();
const search = (query) => visitor.get(`/places?${new URLSearchParams(query)}`);

const placeAt = (position, id, changes = {}) => ({
  id: String(id),
  kind: 'agent',
  name: `Agent ${id}`,
  phone: '555-0100',
  addressText: '1 Test Way',
  ...position,
  ...changes,
});

function travelFrom(start, bearing: number, miles: number) {
  const [lat, heading, angle] = [toRadians(start.lat), toRadians(bearing), miles / EARTH_RADIUS_MI];
  const { sin, cos } = Math;
  const endLat = Math.asin(sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(heading));
  const east = Math.atan2(
    sin(heading) * sin(angle) * cos(lat),
    cos(angle) - sin(lat) * sin(endLat),
  );
  return { lat: toDegrees(endLat), lng: wrapLongitude(start.lng + toDegrees(east)) };
}

/** By the straight line through the globe, which shares no formula with the search. */
function greatCircleMiles(...ends) {
  const [from, to] = ends.map((end) => {
    const [lat, lng] = [toRadians(end.lat), toRadians(end.lng)];
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  });
  const chord = Math.hypot(...from.map((value, axis) => value - to[axis]));
  return 2 * EARTH_RADIUS_MI * Math.asin(chord / 2);
}

const thousandths = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

beforeEach(() => api.db.delete(places));

test('a search finds what measuring the way to every place finds', async () => {
  const center = fc.record({
    lat: fc.oneof(thousandths(-15, 72), thousandths(89, 90)),
    lng: fc.oneof(thousandths(-180, 180), thousandths(179.8, 180), thousandths(-180, -179.8)),
  });
  const shareOfRadius = fc.oneof(thousandths(0, 1.5), fc.constantFrom(1, 0.9999, 1.0001));
  const spot = fc.tuple(
    thousandths(0, 360),
    shareOfRadius,
    fc.constantFrom('agent', 'agent', 'repair'),
  );
  const spots = fc.oneof(
    fc.array(spot, { minLength: 1, maxLength: 60, size: 'max' }),
    fc.array(spot, { minLength: 150, maxLength: 300, size: 'max' }),
  );

  await fc.assert(
    fc.asyncProperty(center, thousandths(5, 50), spots, async (from, radiusMi, around) => {
      const all = around.map(([bearing, share, kind], index) =>
        placeAt(travelFrom(from, bearing, share * radiusMi), index, { kind }),
      );
      await api.db.delete(places);
      await api.db.insert(places).values(all);
      const expected = all
        .filter((place) => place.kind === 'agent')
        .map((place) => greatCircleMiles(from, place))
        .filter((miles) => miles <= radiusMi + 1e-6)
        .sort((a, b) => a - b)
        .slice(0, 100);

      const { body } = await search({ kind: 'agent', ...from, radiusMi });
      // Places at one distance may come in any order, so distances are compared, not ids.
      const close = expected.map((miles) => expect.closeTo(miles, 5));
      expect(body.map((place) => place.distanceMi)).toEqual(close);
      expect(body.map((place) => greatCircleMiles(from, all[place.id]))).toEqual(close);
      expect(body.every((place) => place.kind === 'agent')).toBe(true);
    }),
    { numRuns: isFullSize ? 500 : 40 },
  );
});

test('the radius is 25 miles unless given, and a place is offered until the day it is removed', async () => {
  const here = { lat: 41.76, lng: -72.67 };
  const today = dateIn(api.context.insurer.timeZone);
  await api.db
    .insert(places)
    .values([
      placeAt(travelFrom(here, 90, 24), 'near', { removedOn: addDays(today, 2) }),
      placeAt(travelFrom(here, 90, 26), 'far'),
      placeAt(here, 'closed', { removedOn: today }),
    ]);
  const { body } = await search({ kind: 'agent', ...here });
  expect(body).toEqual([
    { ...placeAt(travelFrom(here, 90, 24), 'near'), distanceMi: expect.closeTo(24) },
  ]);
});

test.each([
  { lat: '' },
  { lat: 91 },
  { lng: 'west' },
  { radiusMi: 4 },
  { radiusMi: 51 },
  { kind: 'cafe' },
])('a search with %j is refused', async (wrong) => {
  const { status, body } = await search({ kind: 'agent', lat: 41, lng: -72, ...wrong });
  expect([status, body.errors[0].field]).toEqual([422, Object.keys(wrong)[0]]);
});

test('a position next to zero does not break the arithmetic', async () => {
  await api.db.insert(places).values(placeAt({ lat: 0, lng: 0 }, 'buoy'));
  expect((await search({ kind: 'agent', lat: 1e-200, lng: 5e-324 })).body).toHaveLength(1);
});

describe('what a finder needs besides places', () => {
  test('geocoding answers with one place, with candidates, or with why not', async () => {
    expect((await visitor.get('/geocode?q=87501')).body).toMatchObject({
      label: 'Santa Fe, NM 87501',
      lat: expect.closeTo(35.7, 0),
      candidates: [],
    });
    expect((await visitor.get('/geocode?q=Springfield')).body.candidates.length).toBeGreaterThan(
      10,
    );
    expect(await visitor.get('/geocode?q=09012')).toMatchObject({
      status: 404,
      body: { code: 'zip_military' },
    });
    expect((await visitor.get('/geocode/reverse?lat=35.69&lng=-105.94')).body.state).toBe('NM');
  });

  test('the built-in map is a valid style whose tiles and letters come from this server', async () => {
    const { body: style } = await visitor.get('/map/style?scheme=dark');
    expect(validateStyleMin(style)).toEqual([]);

    const local = (url: string) => url.replace(/^http:\/\/localhost:80/, '');
    const tile = await visitor.get(
      local(style.sources.map.tiles[0]).replace('{z}/{x}/{y}', '8/76/95'),
    );
    for (const name of ['land', 'states', 'counties', 'towns', 'Hartford']) {
      expect(tile.bytes.includes(name)).toBe(true);
    }
    const glyphs = await visitor.get(
      local(style.glyphs).replace('{fontstack}/{range}', 'Overpass/0-255'),
    );
    expect(gunzipSync(glyphs.bytes).includes('0-255')).toBe(true);

    expect((await visitor.get('/map/tiles/2/0/3')).status).toBe(200);
    expect((await visitor.get('/map/tiles/2/4/0')).status).toBe(404);
  });
});
