import { documentKinds } from '@insurance/domain/documents';
import { z } from 'zod';
import { deliveries } from '../../db/schema/documents';
import { dateOut } from '../../http/wire';

export const documentSchema = z
  .object({
    id: z.string(),
    policyId: z.string(),
    kind: z.enum(documentKinds),
    title: z.string(),
    issuedAt: dateOut,
    pdfUrl: z.string(),
  })
  .meta({ id: 'Document' });

export const staffDocumentSchema = documentSchema
  .extend({
    policyNumber: z.string(),
    holderName: z.string(),
    mailingAddress: z.string(),
    delivery: z.enum(deliveries).describe('`none` for a letter that the customer made'),
    createdAt: z.date(),
  })
  .meta({ id: 'StaffDocument' });
