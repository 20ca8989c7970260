import { documentKinds } from '@insurance/domain/documents';
import { z } from 'zod';
import { deliveries } from '../../db/schema/documents';
import { dateOut, languageOut } from '../../http/wire';

const copySchema = z.object({ title: z.string(), pdfUrl: z.string() });

export const documentSchema = z
  .object({
    id: z.string(),
    policyId: z.string(),
    kind: z.enum(documentKinds),
    title: z.string(),
    issuedAt: dateOut,
    pdfUrl: z.string(),
    copies: z
      .object({ en: copySchema, es: copySchema })
      .nullable()
      .describe(
        "Null for an insurer's own file. A customer's `title` and `pdfUrl` follow `Accept-Language`",
      ),
  })
  .meta({ id: 'Document' });

export const staffDocumentSchema = documentSchema
  .extend({
    policyNumber: z.string(),
    holderName: z.string(),
    mailingAddress: z.string(),
    language: languageOut,
    delivery: z.enum(deliveries).describe('`none` for a letter that the customer made'),
    createdAt: z.date(),
  })
  .meta({ id: 'StaffDocument' });
