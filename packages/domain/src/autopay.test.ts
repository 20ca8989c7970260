import fc from 'fast-check';
import { expect, test } from 'vitest';
import { autopayPlans, nextAutopayStep } from './autopay';
import { addDays, daysBetween } from './dates';

const dueDate = '2031-03-01';
const money = fc.oneof(fc.constant(12000), fc.integer({ min: -500, max: 20000 }));
const bill = fc.record({ amountDue: money, minimumDue: money });

/** Follows one due date through runs that come at any intervals, while the bill changes between them. */
function follow(plan, start: number, runs) {
  let today = addDays(dueDate, start);
  let announced;
  for (const { daysLater, bill } of runs) {
    today = addDays(today, daysLater);
    const step = nextAutopayStep({ plan, bill, dueDate, today, usualAmount: 12000, announced });
    if (step.action === 'announce') announced = { ...step, on: today };
    if (step.action === 'skip') return;
    if (step.action === 'charge') return { ...step, today, bill, announced };
  }
}

test('autopay takes no more than is due or was announced, never early, and after ten days of notice for a new amount', () => {
  const runs = fc.array(fc.record({ daysLater: fc.nat(5), bill }), {
    minLength: 10,
    maxLength: 20,
  });
  let charges = 0;
  fc.assert(
    fc.property(
      fc.constantFrom(...autopayPlans),
      fc.integer({ min: -20, max: 5 }),
      runs,
      (...situation) => {
        const charge = follow(...situation);
        if (!charge) return;
        charges++;
        const { amount, today, bill, announced } = charge;
        const limit = situation[0] === 'minimum' ? bill.minimumDue : bill.amountDue;
        expect(amount).toBeGreaterThanOrEqual(100);
        expect(amount).toBeLessThanOrEqual(Math.min(limit, bill.amountDue, announced.amount));
        expect(today >= dueDate).toBe(true);
        if (announced.amount !== 12000) {
          expect(daysBetween(announced.on, today)).toBeGreaterThanOrEqual(10);
        }
      },
    ),
    { numRuns: 500 },
  );
  expect(charges).toBeGreaterThan(250);
});

test('with daily runs and a bill that comes in time, it is taken on the due date', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 99999 }), (amountDue) => {
      const runs = Array(30).fill({ daysLater: 1, bill: { amountDue, minimumDue: 100 } });
      expect(follow('full', -20, runs)).toMatchObject({ amount: amountDue, today: dueDate });
    }),
    { numRuns: 20 },
  );
});
