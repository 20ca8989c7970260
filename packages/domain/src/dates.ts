import { localeOf, type Language } from './language';

/** `YYYY-MM-DD`: a day that is the same in every time zone, and sorts as text. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;

// Days are counted on the UTC line alone, so the device's own zone can never shift one.
const toDayStart = (date: CalendarDate) => Date.parse(`${date}T00:00:00Z`);
const fromDayStart = (ms: number): CalendarDate => new Date(ms).toISOString().slice(0, 10);

export function isCalendarDate(text: string): boolean {
  if (!/^[12]\d{3}-\d{2}-\d{2}$/.test(text)) return false;
  const start = toDayStart(text);
  return !Number.isNaN(start) && fromDayStart(start) === text;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return fromDayStart(toDayStart(date) + days * DAY_MS);
}

const isWeekend = (date: CalendarDate) => [0, 6].includes(new Date(toDayStart(date)).getUTCDay());

/** Counts Monday to Friday, holidays included. */
export function addWeekdays(date: CalendarDate, weekdays: number): CalendarDate {
  if (weekdays === 0) return date;
  const next = addDays(date, 1);
  return addWeekdays(next, isWeekend(next) ? weekdays : weekdays - 1);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (toDayStart(to) - toDayStart(from)) / DAY_MS;
}

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(locale: string, options: Intl.DateTimeFormatOptions) {
  const key = locale + JSON.stringify(options);
  const known = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, known);
  return known;
}

/** The day that it is in a time zone at an instant. With no zone, the device's own. */
export function dateIn(timeZone?: string, instant = new Date()): CalendarDate {
  if (!timeZone) return fromDayStart(instant.getTime() - instant.getTimezoneOffset() * 60_000);
  const [month, day, year] = formatter('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  })
    .format(instant)
    .split('/');
  return `${year}-${month}-${day}`;
}

const INSTANT_PARTS = {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
} as const;

const MONTHS = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  es: 'ene feb mar abr may jun jul ago sept oct nov dic'.split(' '),
};

/** `Mar 1, 2027`. Not by `Intl`, whose first use would cost the saved card a tenth of its second. */
export function formatDate(date: CalendarDate, language: Language): string {
  const [year, month = 1, day] = date.split('-').map(Number);
  const name = MONTHS[language][month - 1];
  return language === 'es' ? `${day} ${name} ${year}` : `${name} ${day}, ${year}`;
}

/** `Mar 1, 2027, 4:05 PM`. With no zone, in the device's own. */
export function formatInstant(instant: string | Date, language: Language, timeZone?: string) {
  return formatter(localeOf[language], { ...INSTANT_PARTS, timeZone }).format(new Date(instant));
}

/** `Mar 1, 2027, 4:05 PM EST`, for a paper that is read anywhere. */
export function formatZonedInstant(instant: Date, language: Language, timeZone: string) {
  return formatter(localeOf[language], {
    ...INSTANT_PARTS,
    timeZone,
    timeZoneName: 'short',
  }).format(instant);
}

/** `4:05 PM`, in the device's own zone. */
export function formatTime(instant: string | Date, language: Language) {
  return formatter(localeOf[language], { hour: 'numeric', minute: '2-digit' }).format(
    new Date(instant),
  );
}
