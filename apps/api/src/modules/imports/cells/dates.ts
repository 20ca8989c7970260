import { isCalendarDate, type CalendarDate } from '@insurance/domain/dates';
import { DateTime } from 'luxon';
import { ambiguous, invalid } from '../faults';
import type { Circumstances } from './cell';

const NUMERIC_DATES = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<month>\d\d?)[-/](?<day>\d\d?)[-/](?<year>\d{4})$/,
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)$/,
];
const WORDED_DATES = ['d MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy', 'dMMMyyyy'];
const DAY_AND_TIME =
  /^(?<day>.+?),?[T ](?<time>\d\d?:\d\d(?::\d\d(?:\.\d+)?)?) ?(?<half>[AP]M)? ?(?<offset>Z|UTC|GMT|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?)?$/i;

/** A book repeats the same few thousand dates, and reading one is the dearest part of a row. */
function remembered<Result>(read: (key: string) => Result) {
  const known = new Map<string, Result>();
  return (key: string): Result => {
    if (known.size > 50_000) known.clear();
    let result = known.get(key);
    if (result === undefined) {
      result = read(key);
      known.set(key, result);
    }
    return result;
  };
}

function spellDay(text: string): string {
  for (const pattern of NUMERIC_DATES) {
    const { year, month, day } = pattern.exec(text)?.groups ?? {};
    if (year && month && day) return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  }
  const words = text.replace(/[-,. ]+/g, ' ');
  for (const format of WORDED_DATES) {
    const date = DateTime.fromFormat(words, format, { locale: 'en-US', zone: 'UTC' });
    if (date.isValid) return date.toISODate();
  }
  return '';
}

function whyNotADay(text: string) {
  const fix = 'Write it like 2027-01-15 or 1/15/2027.';
  if (/^\w+[-/. ]\w+,?[-/. ]\d\d$/.test(text) && !/^\d{4}/.test(text)) {
    return ambiguous(`the year has two digits. ${fix}`);
  }
  if (/^\d{5}(?:\.\d+)?$/.test(text)) {
    return ambiguous(`this is a spreadsheet's day number, which counts from 1900 or 1904. ${fix}`);
  }
  if (/^(?:(?:1[3-9]|2\d|3[01])[-/]\d\d?[-/]|\d\d?\.\d\d?\.)\d{4}$/.test(text)) {
    return ambiguous(`the day may come before the month here and in other rows. ${fix}`);
  }
  return invalid(`This is not a real date. ${fix}`);
}

const readDay = remembered((text): CalendarDate => {
  const day = spellDay(text);
  if (!isCalendarDate(day)) throw whyNotADay(text);
  return day;
});

/** The day as it is written. Exports add a time to dates, which says nothing more. */
export function date(cell: string): CalendarDate {
  const parts = cell.includes(':') ? DAY_AND_TIME.exec(cell)?.groups : undefined;
  if (parts?.offset && /[1-9]/.test(parts.time ?? '')) {
    throw ambiguous('the day of this moment depends on the time zone. Write the date alone.');
  }
  return readDay(parts?.day ?? cell);
}

function onTwentyFourHourClock(time: string, half?: string): string {
  const [hours, ...rest] = time.split(':');
  const hour = Number(hours);
  const shifted = half && hour <= 12 ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return [String(shifted).padStart(2, '0'), ...rest].join(':');
}

const readMoment = remembered((key) => {
  const [zone, iso = ''] = key.split(' ');
  const moment = DateTime.fromISO(iso, { zone });
  if (!moment.isValid) throw invalid('This is not a real time of day.');
  if (moment.getPossibleOffsets().length > 1) {
    throw ambiguous('clocks showed this time twice that night. Add its offset, like -05:00.');
  }
  return { ms: moment.toMillis(), iso: moment.toJSDate().toISOString() };
});

/** A bare date is the start of that day, and a time with no offset is the insurer's own. */
export function cutOff(cell: string, { timeZone, latestCutOff }: Circumstances): string {
  const { day = cell, time = '0:00', half, offset = '' } = DAY_AND_TIME.exec(cell)?.groups ?? {};
  const clock = onTwentyFourHourClock(time, half) + offset.replace(/UTC|GMT/i, 'Z');
  const moment = readMoment(`${offset ? 'UTC' : timeZone} ${readDay(day)}T${clock}`);
  if (moment.ms > latestCutOff) {
    throw invalid('This is in the future. Give the cut-off up to which payments are posted.');
  }
  return moment.iso;
}
