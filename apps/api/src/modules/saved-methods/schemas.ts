import { paymentMethods } from '@insurance/domain/payment';
import { z } from 'zod';
import { savedMethods } from '../../db/schema/payments';

export const instrumentFields = {
  method: z.enum(paymentMethods),
  brand: z.string().nullable().describe("The card's network or the bank's name"),
  last4: z.string().nullable(),
};

export const savedMethodSchema = z
  .object({
    id: z.string(),
    ...instrumentFields,
    name: z.string().nullable(),
    expiry: z.string().nullable().describe("A card's last month, as `YYYY-MM`"),
    expiryState: z.enum(['valid', 'expiring', 'expired']),
    status: z
      .enum(savedMethods.status.enumValues)
      .describe('Only a `ready` one pays. A `verifying` one waits for proof of small deposits'),
    isDefault: z.boolean(),
    refusalReason: z.string().nullable(),
    clientSecret: z.string().nullable().describe('While it waits for 3-D Secure on the device'),
  })
  .meta({ id: 'SavedMethod' });
