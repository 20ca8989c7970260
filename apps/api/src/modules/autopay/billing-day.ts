import { dateIn, type CalendarDate } from '@insurance/domain/dates';
import type { Insurer } from '@insurance/domain/insurer';

const STARTS_AT_HOUR = 11;

/** Turns late in the insurer's morning: after the night's import, and when no notice wakes anyone. */
export function billingDay({ timeZone }: Insurer): CalendarDate {
  return dateIn(timeZone, new Date(Date.now() - STARTS_AT_HOUR * 3_600_000));
}
