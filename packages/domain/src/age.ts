import type { CalendarDate } from './dates';

export const YOUNGEST_DRIVER = 15;

/** Whole years. Someone born on February 29 turns a year older on March 1 when there is none. */
export function ageOn(day: CalendarDate, dob: CalendarDate): number {
  const years = Number(day.slice(0, 4)) - Number(dob.slice(0, 4));
  return day.slice(5) < dob.slice(5) ? years - 1 : years;
}
