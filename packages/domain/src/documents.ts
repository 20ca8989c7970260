import { z } from 'zod';
import { email, optionalText, text } from './fields';

export const LARGEST_PDF_MEGABYTES = 20;
export const LARGEST_PDF_BYTES = LARGEST_PDF_MEGABYTES * 1024 * 1024;

export const documentKinds = ['policy', 'id_card', 'confirmation', 'letter'] as const;
export type DocumentKind = (typeof documentKinds)[number];

export const letterFields = z.object({
  recipient: text(120).describe('The lender or dealer that asked for it'),
  reference: optionalText(60).optional().describe('Their loan or deal number'),
  vehicleId: z.guid().optional().describe('Leaves the other vehicles out'),
});

export const deliveryFields = z.object({ deliveryEmail: email });
