import { z } from 'zod';
import { email, phone, text } from './fields';
import { stateCodes } from './states';

const translated = z.strictObject({ en: text(4000), es: text(4000) });
const colour = z.string().regex(/^#[0-9a-f]{6}$/i, 'must look like #0b5cad');

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Legal wording: the text for a state, or else the default. */
const wordingByState = z.strictObject({
  default: translated,
  states: z.partialRecord(z.enum(stateCodes), translated),
});

/** The insurer's configuration file. All of it is public: the API hands it to every app. */
export const insurerSchema = z
  .strictObject({
    name: text(60),
    legalName: text(120),
    naic: z.string().regex(/^\d{5}$/, 'must be five digits'),
    address: text(200),
    supportEmail: email,
    phones: z.strictObject({ service: phone, claims: phone, roadside: phone }),
    timeZone: z.string().refine(isTimeZone, 'must be a time zone such as America/New_York'),
    colors: z.strictObject({ brand: colour, brandDark: colour }),
    claimContactDays: z
      .int()
      .min(1)
      .max(30)
      .optional()
      .describe(
        'The weekdays within which a handler contacts a reporter. Unset, no date is promised.',
      ),
    fraudWarning: wordingByState,
    idCardNotice: wordingByState,
    paperlessConsent: z.strictObject({ version: text(20), text: translated }),
  })
  .meta({ id: 'Insurer' });

export type Insurer = z.infer<typeof insurerSchema>;
