/** What is typed to ask for a change, and to answer one. */
import { z } from 'zod';
import { calendarDate, decimal, optionalText, state, text, typed, zip } from './fields';
import { fault } from './problems';
import { latestModelYear, parseVin } from './vin';

export const vin = typed(parseVin, 'vin_format');

export const vehicleFields = z.object({
  vin,
  year: z.coerce
    .number(fault('model_year_range'))
    .int(fault('model_year_range'))
    .min(1900, fault('model_year_range'))
    .refine((year) => year <= latestModelYear(), fault('model_year_range')),
  make: text(60),
  model: text(80),
});

export const driverFields = z.object({
  name: text(120),
  dob: calendarDate.refine((dob) => dob >= '1900', fault('date_format')),
  // The published patterns for each state contradict one another, so none of them may refuse.
  licenceNumber: text(40).regex(/[a-z0-9]/i, fault('invalid')),
  licenceState: state,
});

export const addressFields = z.object({ street: text(120), city: text(80), state, zip });

export const QUOTE_DAYS = 7;
const LARGEST_DELTA = 100_000;

const delta = decimal.refine((amount) => Math.abs(Number(amount)) <= LARGEST_DELTA, {
  ...fault('quote_too_large'),
  when: ({ issues }) => issues.length === 0,
});

export const quoteFields = z.object({
  premiumDelta: delta.describe('For the whole period. Negative lowers the premium'),
  dueNow: delta.optional().describe('The part that goes on the current bill. By default, all'),
  periodEnd: calendarDate.optional().describe("By default, the end of the policy's term"),
  validDays: z.int().min(1).max(60).default(QUOTE_DAYS),
  note: optionalText(1000).optional().describe('Shown to the customer'),
});
export type QuoteFields = z.output<typeof quoteFields>;

export const rejectionFields = z.object({ reason: text(1000).describe('Shown to the customer') });
