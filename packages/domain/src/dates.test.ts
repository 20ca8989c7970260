import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addWeekdays, dateIn, daysBetween, formatDate, isCalendarDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

const dates = fc.integer({ min: 0, max: 60_000 }).map((days) => addDays('1920-01-01', days));

test.each(['Pacific/Pago_Pago', 'America/Los_Angeles', 'America/New_York', 'Pacific/Guam'])(
  'a date is the same day on a device in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(formatDate('2027-03-01', 'en')).toBe('Mar 1, 2027');
    expect(formatDate('2027-03-01', 'es')).toBe('1 mar 2027');
    const night = new Date('2027-03-01T04:30:00Z');
    expect(dateIn(undefined, night)).toBe(dateIn(timeZone, night));
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
    expect(addWeekdays('2027-03-11', 2)).toBe('2027-03-15');
    expect(addWeekdays('2027-03-13', 1)).toBe('2027-03-15');
  },
);

test('adding days and counting them agree, and keep the order of the text', () => {
  fc.assert(
    fc.property(dates, fc.integer({ min: 1, max: 2000 }), (date, days) => {
      const later = addDays(date, days);
      expect(isCalendarDate(later)).toBe(true);
      expect(daysBetween(date, later)).toBe(days);
      expect(later > date).toBe(true);
    }),
  );
});

test('the day at an instant depends on the zone', () => {
  const instant = new Date('2027-03-01T04:30:00Z');
  expect(dateIn('America/New_York', instant)).toBe('2027-02-28');
  expect(dateIn('America/Puerto_Rico', instant)).toBe('2027-03-01');
});

test.each(['2027-02-29', '2027-13-01', '0000-01-01', '2027-1-5', '2027-01-05T00:00'])(
  '%s is no date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
