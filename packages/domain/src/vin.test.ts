import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkDigitHolds, latestModelYear, modelYearsOf, parseVin } from './vin';

const characters = (count: { minLength: number; maxLength: number }) =>
  fc.string({ unit: fc.constantFrom(...'ABCDEFGHJKLMNPRSTUVWXYZ0123456789'), ...count });
const anyVin = characters({ minLength: 17, maxLength: 17 });
const place = fc.nat(16);
const withAt = (vin: string, at: number, character: string) =>
  vin.slice(0, at) + character + vin.slice(at + 1);

test('case, spaces and dashes are forgiven', () => {
  const filler = fc.array(fc.constantFrom('', ' ', '-', '–', '\u00a0', '\n'), { minLength: 17 });
  fc.assert(
    fc.property(anyVin, filler, (vin, between) => {
      const typed = [...vin.toLowerCase()].map((letter, at) => letter + between[at]).join('');
      expect(parseVin(typed)).toBe(vin);
    }),
  );
});

test('any other length is refused, and so is an I, an O or a Q anywhere', () => {
  const wrongLength = characters({ minLength: 0, maxLength: 25 }).filter(
    (vin) => vin.length !== 17,
  );
  fc.assert(fc.property(wrongLength, (vin) => parseVin(vin) === null));
  fc.assert(
    fc.property(anyVin, place, fc.constantFrom(...'IOQioq*é'), (vin, at, wrong) => {
      expect(parseVin(withAt(vin, at, wrong))).toBeNull();
    }),
  );
});

test('exactly one check digit fits, and a mistyped digit breaks it', () => {
  fc.assert(
    fc.property(
      anyVin,
      place,
      fc.nat(9),
      fc.integer({ min: 1, max: 9 }),
      (start, at, digit, slip) => {
        const unchecked = withAt(start, at, String(digit));
        const fitting = [...'0123456789X']
          .map((check) => withAt(unchecked, 8, check))
          .filter(checkDigitHolds);
        expect(fitting).toHaveLength(1);
        if (at !== 8) {
          expect(checkDigitHolds(withAt(fitting[0], at, String((digit + slip) % 10)))).toBe(false);
        }
      },
    ),
  );
  expect(checkDigitHolds('1M8GDM9AXKP042788')).toBe(true);
});

test('the seventh place picks the round of model years, and none is far in the future', () => {
  expect(modelYearsOf('1HGCV1F30KA000001')).toEqual([2019, 1989]);
  expect(modelYearsOf('1HGCA5630KA000001')).toEqual([1989, 2019]);
  expect(modelYearsOf('1HGCA56300A000001')).toEqual([]);
  fc.assert(
    fc.property(anyVin, (vin) => modelYearsOf(vin).every((year) => year <= latestModelYear())),
  );
});
