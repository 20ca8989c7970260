import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './dates';
import { cardPeriod, inShowingOrder, standingOf, termsWithCards } from './id-card';

const day = fc.integer({ min: 0, max: 60 }).map((days) => addDays('2027-02-01', days));
const term = fc
  .tuple(day, fc.integer({ min: 1, max: 40 }))
  .map(([effective, days]) => ({ effective, expires: addDays(effective, days) }));
const stay = fc.record({ addedOn: fc.option(day), removedOn: fc.option(day) });

test('a card never proves a day outside its term or its vehicle’s stay', () => {
  fc.assert(
    fc.property(term, stay, day, day, (ofTerm, ofVehicle, today, anyDay) => {
      const period = cardPeriod(ofTerm, ofVehicle, today);
      if (!period || standingOf(period, anyDay) !== 'inForce') return;
      expect(standingOf(ofTerm, anyDay)).toBe('inForce');
      expect(ofVehicle.addedOn === null || ofVehicle.addedOn <= anyDay).toBe(true);
      expect(ofVehicle.removedOn === null || anyDay < ofVehicle.removedOn).toBe(true);
    }),
  );
});

test('whenever a card is in force, the first one shown is', () => {
  fc.assert(
    fc.property(fc.array(term), day, (cards, today) => {
      const standings = inShowingOrder(cards, today).map((card) => standingOf(card, today));
      expect(standings).toHaveLength(cards.length);
      expect(standings.indexOf('inForce')).toBeLessThanOrEqual(0);
    }),
  );
});

const first = { effective: '2026-09-01', expires: '2027-03-01' };
const renewal = { effective: '2027-03-01', expires: '2027-09-01' };

test('a renewal takes the lead on its first day', () => {
  expect(inShowingOrder([renewal, first], '2027-02-28')).toEqual([first, renewal]);
  expect(inShowingOrder([first, renewal], '2027-03-01')).toEqual([renewal, first]);
});

test('an expired card stays until 30 days after its renewal began', () => {
  expect(termsWithCards([first], '2029-01-01')).toEqual([first]);
  expect(termsWithCards([first, renewal], '2027-03-30')).toEqual([first, renewal]);
  expect(termsWithCards([first, renewal], '2027-03-31')).toEqual([renewal]);
});
