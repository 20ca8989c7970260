import { expect, test } from 'vitest';
import { describeProblem } from '.';

test('a value goes into the wording as plain text', () => {
  expect(describeProblem('rate_limited', 'en', { minutes: '$& {{x}}' })).toContain(
    'Wait $& {{x}} min',
  );
});
