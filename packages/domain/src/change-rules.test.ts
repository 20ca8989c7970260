import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ageOn } from './age';
import { driverFields } from './change-fields';
import { hasEndedBy, isOpen, standingAfter, stepRefusal } from './change-flow';
import { refusalOf } from './change-rules';
import { addDays, dateIn, isCalendarDate } from './dates';
import { todayIn } from './local-day';

const START = '2027-01-01';
const policy = { type: 'auto', status: 'active', vehicles: [], drivers: [] };
const addDriver = (dob: string, day: string) =>
  refusalOf({ kind: 'addDriver', payload: { name: 'Teen', dob } }, policy, day);

describe('age', () => {
  const zoneOf = {
    PR: 'America/Puerto_Rico',
    CT: 'America/New_York',
    TX: 'America/Chicago',
    CO: 'America/Denver',
    AZ: 'America/Phoenix',
    CA: 'America/Los_Angeles',
    AK: 'America/Anchorage',
    HI: 'Pacific/Honolulu',
    AS: 'Pacific/Pago_Pago',
    GU: 'Pacific/Guam',
  };

  test('in every US time zone, at any hour, 15 today is old enough and 15 tomorrow is not', () => {
    const moment = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2060-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(moment, fc.constantFrom(...Object.entries(zoneOf)), (now, [state, zone]) => {
        const local = dateIn(zone, now);
        const dob = `${Number(local.slice(0, 4)) - 15}${local.slice(4)}`;
        fc.pre(isCalendarDate(dob));
        expect(addDriver(dob, todayIn(state, now))).toBeNull();
        expect(addDriver(addDays(dob, 1), todayIn(state, now))).toBe('driver_too_young');
      }),
      { numRuns: 500 },
    );
  });

  test('someone born on February 29 turns 15 on March 1', () => {
    fc.assert(
      fc.property(fc.integer({ min: 500, max: 520 }), (leap) => {
        const dob = `${leap * 4}-02-29`;
        expect(addDriver(dob, `${leap * 4 + 15}-02-28`)).toBe('driver_too_young');
        expect(addDriver(dob, `${leap * 4 + 15}-03-01`)).toBeNull();
        expect(ageOn(`${leap * 4 + 16}-02-29`, dob)).toBe(16);
      }),
    );
  });
});

test('no licence number is refused for its pattern', () => {
  const typed = fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9* -]{0,24}$/);
  fc.assert(
    fc.property(typed, (number) => driverFields.shape.licenceNumber.safeParse(number).success),
  );
});

test('whatever is allowed, in whatever order of dates, no day is left without a vehicle', () => {
  const kind = fc.constantFrom('addVehicle', 'removeVehicle', 'replaceVehicle');
  const step = fc.record({ kind, which: fc.nat(), offset: fc.nat(6) });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      const vehicles = [{ id: 'first', vin: 'first', addedOn: null, removedOn: null }];
      for (const [index, { kind, which, offset }] of steps.entries()) {
        const day = addDays(START, offset);
        const old = vehicles[which % vehicles.length];
        const payload = kind === 'removeVehicle' ? old : { vin: `vin${index}`, replaces: old };
        if (refusalOf({ kind, payload }, { ...policy, vehicles }, day)) continue;
        if (kind !== 'addVehicle') old.removedOn = day;
        if (kind !== 'removeVehicle') {
          vehicles.push({ id: payload.vin, vin: payload.vin, addedOn: day, removedOn: null });
        }
      }
      for (let offset = 0; offset <= 7; offset++) {
        const day = addDays(START, offset);
        const covered = vehicles.filter(
          (car) => (car.addedOn ?? '') <= day && (car.removedOn ?? '9') > day,
        );
        expect(covered).not.toEqual([]);
      }
    }),
    { numRuns: 500 },
  );
});

test('a request only moves forward, ends once, and is accepted only on a fresh quote', () => {
  const rank = { submitted: 0, quoted: 1, accepted: 2, rejected: 2 };
  const event = fc.constantFrom(...Object.keys(standingAfter), 'policy changes');
  fc.assert(
    fc.property(fc.array(event, { maxLength: 10 }), (events) => {
      let standing = { status: 'submitted', outcome: null, isStale: false };
      let ending;
      for (const step of events) {
        const before = standing;
        if (step === 'policy changes') {
          standing = { ...before, isStale: before.status === 'quoted' };
          continue;
        }
        expect(hasEndedBy(before, step)).toBe(step === ending);
        if (stepRefusal(before, step)) continue;

        standing = standingAfter[step];
        expect(ending).toBeUndefined();
        expect(rank[standing.status]).toBeGreaterThanOrEqual(rank[before.status]);
        expect(standing.outcome !== null).toBe(standing.status === 'rejected');
        if (step === 'accept') expect(before).toMatchObject({ status: 'quoted', isStale: false });
        if (!isOpen(standing)) ending = step;
      }
    }),
    { numRuns: 1000 },
  );
});
