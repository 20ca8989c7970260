import { expect, test } from 'vitest';
import { coverageWord } from './coverage';

test('a standard coverage is translated, and an insurer’s own is left as it is', () => {
  expect(coverageWord('Uninsured Motorist', 'es')).toBe('Conductor sin seguro');
  expect(coverageWord('Uninsured Motorist', 'en')).toBe('Uninsured Motorist');
  expect(coverageWord('Pet Passenger Plus', 'es')).toBe('Pet Passenger Plus');
});
