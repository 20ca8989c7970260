import fc from 'fast-check';
import { expect, test } from 'vitest';
import { claimStatuses, lossDateFault, moveFault, type ClaimStatus } from './claim';

const DAY_MS = 86_400_000;
const anyNow = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2090-01-01'),
  noInvalidDate: true,
});
const before = (now: Date, ms: number) => new Date(now.getTime() - ms);

test('whatever is tried, a claim never goes back, skips a step without an outcome, or reopens', () => {
  const anyMove = fc.tuple(fc.constantFrom(...claimStatuses), fc.boolean());
  fc.assert(
    fc.property(fc.array(anyMove, { minLength: 30, maxLength: 60 }), (moves) => {
      let status: ClaimStatus = 'reported';
      for (const [to, isEarly] of moves) {
        if (moveFault(status, to, isEarly)) continue;
        const steps = claimStatuses.indexOf(to) - claimStatuses.indexOf(status);
        expect(status).not.toBe('closed');
        if (isEarly) expect([status === 'settled', to]).toEqual([false, 'closed']);
        else expect([0, 1]).toContain(steps);
        status = to;
      }
    }),
  );
});

test('a loss may be up to three years old, and no more than minutes ahead', () => {
  fc.assert(
    fc.property(
      anyNow,
      fc.integer({ min: -5 * 60_000, max: 1095 * DAY_MS }),
      fc.nat(),
      (now, age, more) => {
        expect(lossDateFault(before(now, age), now)).toBeNull();
        expect(lossDateFault(before(now, 1097 * DAY_MS + more), now)).toBe('loss_too_old');
        expect(lossDateFault(before(now, -6 * 60_000 - more), now)).toBe('loss_in_future');
      },
    ),
  );
});

test('a report is judged as it was when written, for a month of waiting and no longer', () => {
  const nearTheLimit = fc.integer({ min: 1090 * DAY_MS, max: 1100 * DAY_MS });
  fc.assert(
    fc.property(
      anyNow,
      nearTheLimit,
      fc.integer({ min: 0, max: 30 * DAY_MS }),
      (writtenAt, age, wait) => {
        const lossAt = before(writtenAt, age);
        expect(lossDateFault(lossAt, before(writtenAt, -wait), writtenAt)).toBe(
          lossDateFault(lossAt, writtenAt),
        );
        expect(lossDateFault(lossAt, before(writtenAt, -40 * DAY_MS), writtenAt)).toBe(
          'loss_too_old',
        );
      },
    ),
  );
});
