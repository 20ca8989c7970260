/** Fields that several forms and endpoints share. A refusal carries a problem code as its message. */
import { z } from 'zod';
import { isCalendarDate } from './dates';
import { DECIMAL } from './money';
import { parseZip } from './policy';
import { fault, type ProblemCode } from './problems';
import { parseState } from './states';

/** A field that `read` turns from what was typed into its one spelling, or refuses with null. */
export function typed<Value>(read: (text: string) => Value | null, code: ProblemCode) {
  return z
    .string(fault('required'))
    .max(200, fault('too_long'))
    .transform((text, context) => {
      const value = read(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: text.trim() ? code : 'required' });
      return z.NEVER;
    });
}

export const optionalText = (longest: number) =>
  z.string(fault('required')).trim().max(longest, fault('too_long'));

export const text = (longest: number) => optionalText(longest).min(1, fault('required'));

export const policyNumber = text(40);

export const zip = typed(parseZip, 'zip_format');

export const state = typed(parseState, 'state_unknown');

export const email = text(254).toLowerCase().regex(z.regexes.email, fault('email_format'));

/** Kept as typed. Any seven to fifteen digits will do, since a person dials it. */
export const phone = text(40).regex(/^[\s(+]*(?:\d[\s().-]*){7,15}$/, fault('phone_format'));

export const calendarDate = z
  .string(fault('required'))
  .refine(isCalendarDate, fault('date_format'))
  .meta({ format: 'date' });

export const instant = z.iso
  .datetime({ offset: true, ...fault('instant_format') })
  // ISO 8601 allows a year 0 and offsets of a whole day, which PostgreSQL does not.
  .regex(/^[12].*(Z|[+-](0\d|1[0-4]):\d\d)$/, fault('instant_format'));

export const decimal = z.string(fault('amount_format')).regex(DECIMAL, fault('amount_format'));
