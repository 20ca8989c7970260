import { addDays, formatDate } from '@insurance/domain/dates';
import { formatMoney, MAX_CENTS, toDecimal } from '@insurance/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CellFault } from '../faults';
import { kinds } from '../kinds';
import { tidy } from './cell';
import { cutOff, date } from './dates';
import { modelYear, money } from './numbers';
import { policyNumber, zip } from './text';

const circumstances = { timeZone: 'America/New_York', latestCutOff: Date.parse('2025-01-01') };
const asOf = (cell) => cutOff(cell, circumstances);

test('a date is the same day in every spelling', () => {
  fc.assert(
    fc.property(fc.nat(60_000), (offset) => {
      const day = addDays('1900-01-01', offset);
      const [year, month, dayOfMonth] = day.split('-').map(Number);
      const us = `${month}/${dayOfMonth}/${year}`;
      const others = [day.replaceAll('-', ''), `${day}T00:00:00Z`, formatDate(day, 'en')];
      for (const spelling of [day, us, `${us} 0:00`, ...others]) expect(date(spelling)).toBe(day);
    }),
  );
});

test('an amount is the same in every spelling', () => {
  fc.assert(
    fc.property(fc.nat(MAX_CENTS), (amount) => {
      const plain = toDecimal(amount);
      for (const spelling of [plain, `${plain}00`, plain.replace('.', ','), formatMoney(amount)]) {
        expect(money(spelling)).toBe(amount);
      }
      expect(money(`(${formatMoney(amount)})`) + amount).toBe(0);
    }),
  );
});

test('a ZIP gets back its leading zeros', () => {
  fc.assert(
    fc.property(fc.integer({ min: 501, max: 99_950 }), fc.nat(9999), (first, last) => {
      const [five, four] = [String(first).padStart(5, '0'), String(last).padStart(4, '0')];
      expect(zip(String(first))).toBe(five);
      expect(zip(`${first}${four}`)).toBe(`${five}-${four}`);
    }),
  );
});

test.each([
  ['2024-01-15', '2024-01-15T05:00:00.000Z'],
  ['7/15/2024', '2024-07-15T04:00:00.000Z'],
  ['7/15/2024 1:30 PM', '2024-07-15T17:30:00.000Z'],
  ['2024-07-15 23:59:59.999-07:00', '2024-07-16T06:59:59.999Z'],
])('an as_of of %s is %s', (cell, moment) => {
  expect(asOf(cell)).toBe(moment);
});

test.each([
  ['1/15/27', date],
  ['15-Jan-27', date],
  ['15/1/2027', date],
  ['01.02.2027', date],
  ['46402', date],
  ['2027-03-01T03:00:00Z', date],
  ['2024-11-03 01:30', asOf],
  ['1.200', money],
  ['1.43E+03', money],
  ['67', modelYear],
  ['1.2E+11', policyNumber],
])('%s is called ambiguous', (cell, read) => {
  expect(() => read(cell)).toThrow(/^Ambiguous: /);
});

test('any cell is either refused in words or read as one storable line', () => {
  const readers = Object.values(kinds).flatMap((kind) =>
    Object.values({ ...kind.columns, ...kind.optionalColumns }),
  );
  const numeric = fc.string({ unit: fc.constantFrom(...'0123456789-/:.,$()TZ \t\n') });
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), numeric), (cell) => {
      for (const read of readers) {
        let value;
        try {
          value = read(tidy(cell), circumstances);
        } catch (error) {
          expect(error).toBeInstanceOf(CellFault);
        }
        expect(String(value)).not.toMatch(/\p{Cc}|^NaN$/u);
      }
    }),
  );
});
