import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cents, formatMoney, fromDecimal, MAX_CENTS, parseMoney, toDecimal } from './money';

const amounts = fc.integer({ min: -MAX_CENTS, max: MAX_CENTS }).map(cents);

test('an amount survives the wire and every way that we show it', () => {
  fc.assert(
    fc.property(amounts, (amount) => {
      expect(fromDecimal(toDecimal(amount))).toBe(amount);
      expect(parseMoney(toDecimal(amount))).toBe(amount);
      expect(parseMoney(formatMoney(amount))).toBe(amount);
    }),
  );
});

test('an amount reads the same as other countries and accountants write it', () => {
  const spellings = [
    new Intl.NumberFormat('de-DE', { minimumFractionDigits: 2 }),
    new Intl.NumberFormat('fr-FR', { minimumFractionDigits: 2 }),
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency: 'USD',
      currencySign: 'accounting',
    }),
  ];
  fc.assert(
    fc.property(amounts, fc.constantFrom(...spellings), (amount, spelling) => {
      expect(parseMoney(spelling.format(amount / 100))).toBe(amount);
    }),
  );
});

test.each([
  ['86,40', 8640],
  ['86,4', 8640],
  [' $1,659.84 ', 165984],
  ['1,200', 120000],
  ['.5', 50],
  ['120.', 12000],
  ['42.10-', -4210],
  ['-0.00', 0],
])('%j is %i cents', (typed, amount) => {
  expect(parseMoney(typed)).toBe(amount);
});

test.each([
  '',
  '$',
  '.',
  '1.200',
  '0,500',
  '1,20,0',
  '12 34',
  '1e3',
  '--5',
  '1.005',
  '€5',
  '10000000',
])('%j is refused rather than guessed', (typed) => {
  expect(parseMoney(typed)).toBeNull();
});
