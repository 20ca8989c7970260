import { expect, test } from 'vitest';
import { coverageWord } from './coverage';

test('a standard coverage is translated, and an insurer’s own is left as it is', () => {
  expect(coverageWord('Uninsured Motorist', 'es')).toBe('Conductor sin seguro');
  expect(coverageWord('Uninsured Motorist', 'en')).toBe('Uninsured Motorist');
  expect(coverageWord('Pet Passenger Plus', 'es')).toBe('Pet Passenger Plus');
});

test.each([
  ['Towing & Labor Coverage', 'Grúa y mano de obra'],
  ['$40 a day, 30 days', '$40 por día, 30 días'],
  ['$50,000 each person / $100,000 per accident', '$50,000 por persona / $100,000 por accidente'],
  ['$100,000 / $300,000', '$100,000 / $300,000'],
  ['$40 a day, 30 days, except abroad', '$40 a day, 30 days, except abroad'],
])('%s reads %s', (imported, spanish) => {
  expect(coverageWord(imported, 'es')).toBe(spanish);
});
