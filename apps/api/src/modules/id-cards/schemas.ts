import { z } from 'zod';
import { dateOut } from '../../http/wire';

export const idCardSchema = z
  .object({
    id: z.string(),
    policyId: z.string(),
    vehicleId: z.string(),
    effective: dateOut,
    expires: dateOut.describe('The last day on which the card is good'),
    pdfUrl: z.string(),
    version: z.string().describe('Changes whenever the card or its PDF does'),
    form: z
      .enum(['standard', 'state'])
      .describe('`state`: the insurer supplied the state’s own form, so show the PDF'),
    stateName: z.string(),
    policyNumber: z.string(),
    insurer: z.object({ legalName: z.string(), naic: z.string(), claimsPhone: z.string() }),
    insured: z.object({ name: z.string(), address: z.string() }),
    vehicle: z.object({ name: z.string().describe('Year, make and model'), vin: z.string() }),
    notice: z.object({ en: z.string(), es: z.string() }),
  })
  .meta({ id: 'IdCard' });

export type IdCard = z.infer<typeof idCardSchema>;
