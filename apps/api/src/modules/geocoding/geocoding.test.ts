import { milesBetween } from '@insurance/domain/geo';
import { stateCodes, stateNames } from '@insurance/domain/states';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { geocode, localityNear } from './geocode';
import { townTable } from './towns';

async function labelsFor(typed: string) {
  const matches = await geocode(typed);
  return typeof matches === 'string' ? matches : matches.map((match) => match.label).join('; ');
}

test.each([
  ['06106', 'Hartford, CT 06106'],
  [' 06106-1234 ', 'Hartford, CT 06106'],
  ['061061234', 'Hartford, CT 06106'],
  ['165 Capitol Ave, Hartford, CT 06106, USA', 'Hartford, CT 06106'],
  ['Hartford, CT', 'Hartford, CT'],
  ['hartford connecticut', 'Hartford, CT'],
  ['12345 Main St West, Hartford, CT', 'Hartford, CT'],
  ['1 main st west hartford ct', 'West Hartford, CT'],
  ['Charleston West Virginia', 'Charleston, WV'],
  ['Washington, D.C.', 'Washington, DC'],
  ['1 Broadway, New York', 'New York, NY'],
  ['Nueva York', 'New York, NY'],
  ['Santa Fe, Nuevo México, Estados Unidos', 'Santa Fe, NM'],
  ['NYC', 'New York, NY'],
  ['st. louis mo', 'Saint Louis, MO'],
  ['Coeur d’Alene', "Coeur d'Alene, ID"],
  ['Mayagüez, Puerto Rico', 'Mayaguez, PR'],
  ['96950', 'Saipan, MP 96950'],
  ['02205', 'Boston, MA 02205'],
  ['09012', 'zip_military'],
  ['FPO AP 96349', 'zip_military'],
  ['00000', 'zip_unknown'],
  ['0610', 'zip_unknown'],
  ['PO Box 12345', 'town_unknown'],
  ['Nowhere, Washington', 'town_unknown'],
  ['Hartford, ZZ', 'town_unknown'],
  ['?!', 'town_unknown'],
])('%j gives %s', async (typed, expected) => {
  expect(await labelsFor(typed)).toBe(expected);
});

test('a name that several towns share gives them all', async () => {
  expect(await labelsFor('portland')).toMatch(/^Portland, OR; Portland, ME; /);
});

test('any town is found by its name with its state, and any ZIP code by its digits', async () => {
  const { towns } = await townTable();
  expect(new Set(towns.map((town) => town.state))).toEqual(new Set(stateCodes));

  const anyTown = fc.nat(towns.length - 1).map((index) => towns[index]);
  await fc.assert(
    fc.asyncProperty(anyTown, async ({ name, state, zips }) => {
      const zip = String(zips[0][0]).padStart(5, '0');
      expect(await labelsFor(`${name}, ${stateNames[state]}`)).toBe(`${name}, ${state}`);
      expect(await labelsFor(zip)).toBe(`${name}, ${state} ${zip}`);
    }),
    { numRuns: 1000 },
  );
});

test('a position is named by the nearest ZIP code, unless it is far from all of them', async () => {
  const spaceNeedle = { lat: 47.6205, lng: -122.3493 };
  const near = await localityNear(spaceNeedle);
  expect(near).toMatchObject({ city: 'Seattle', state: 'WA' });
  expect(milesBetween(near, spaceNeedle)).toBeLessThan(1);
  expect(await localityNear({ lat: 48.85, lng: 2.35 })).toBeUndefined();
});
