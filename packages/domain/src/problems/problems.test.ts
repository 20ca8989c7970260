import { expect, test } from 'vitest';
import { describeProblem, problems } from '.';

const valuesIn = (wording: string) => (wording.match(/{{\w+}}/g) ?? []).toSorted();

test('every problem is worded in both languages, with the same values', () => {
  for (const [code, { en, es }] of Object.entries(problems)) {
    expect(es, code).not.toBe(en);
    expect(valuesIn(es), code).toEqual(valuesIn(en));
  }
});

test('a value goes into the wording as plain text', () => {
  expect(describeProblem('rate_limited', 'en', { minutes: '$& {{x}}' })).toContain(
    'Wait $& {{x}} min',
  );
});
