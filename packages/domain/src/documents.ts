import { z } from 'zod';
import { calendarDate, email, optionalText, policyNumber, text } from './fields';

export const LARGEST_PDF_MEGABYTES = 20;
export const LARGEST_PDF_BYTES = LARGEST_PDF_MEGABYTES * 1024 * 1024;

export const documentKinds = ['policy', 'id_card', 'confirmation', 'letter'] as const;
export type DocumentKind = (typeof documentKinds)[number];

/** The insurer's own files, as opposed to the records that are made here. */
export const isUpload = (kind: DocumentKind) => kind === 'policy' || kind === 'id_card';

export const uploadFields = z.object({
  policyNumber,
  title: text(120),
  kind: z.enum(['policy', 'id_card']).default('policy'),
  issuedAt: calendarDate.optional().describe('By default, today'),
  vin: text(40).optional().describe("For a state's own form of ID card: its vehicle"),
  termEffective: calendarDate
    .optional()
    .describe('For an ID card: the first day of its term. By default, that of the current one'),
});

export const letterFields = z.object({
  recipient: text(120).describe('The lender or dealer that asked for it'),
  reference: optionalText(60).optional().describe('Their loan or deal number'),
  vehicleId: z.guid().optional().describe('Leaves the other vehicles out'),
});

export const deliveryFields = z.object({ deliveryEmail: email });
