import { expect, test } from 'vitest';
import { decodeVin } from './decode';

test.each([
  ['1HGCV1F30KA000001', 2019, 'Honda', 'Accord'],
  ['5YJ3E1EA0PF000001', 2023, 'Tesla', 'Model 3'],
  ['1FTFW1E50NF000001', 2022, 'Ford', 'F-150'],
  ['4T1BG22K0XU000001', 1999, 'Toyota', 'Camry'],
  // One manufacturer's code, two makes.
  ['1C4RJFAG0JC000001', 2018, 'Jeep', 'Grand Cherokee'],
  ['1C4RDJAG0JC000001', 2018, 'Dodge', 'Durango'],
])('%s is a %i %s %s, whatever its check digit', async (vin, year, make, model) => {
  expect(await decodeVin(vin)).toMatchObject({ year, make, model });
});

test('an unknown model still has its likeliest make, and the rest is left for the customer', async () => {
  expect(await decodeVin('4T1ZZZZZ0XU000001')).toMatchObject({ make: 'Toyota', model: null });
  expect(await decodeVin('00000000000000001')).toMatchObject({
    year: null,
    make: null,
    model: null,
  });
  expect(await decodeVin('WVWZZZ1KZ6W000001')).toMatchObject({
    checkDigitHolds: false,
    year: null,
    make: 'Volkswagen',
    model: null,
  });
});
