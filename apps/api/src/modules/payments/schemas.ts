import { paymentOutcomes, paymentSources, paymentStatuses } from '@insurance/domain/payment';
import { policyStatuses, policyTypes } from '@insurance/domain/policy';
import { refusalCodes } from '@insurance/domain/refusals';
import { z } from 'zod';
import { dateOut, moneyOut } from '../../http/wire';
import { instrumentFields } from '../saved-methods';

export const paymentFields = z.object({
  id: z.string(),
  policyId: z.string(),
  policyNumber: z.string().describe('Masked for a guest'),
  amount: moneyOut,
  partRefunded: moneyOut.describe('What went back while the rest of it stood'),
  ...instrumentFields,
  source: z.enum(paymentSources),
  reference: z.string(),
  status: z.enum(paymentStatuses),
  outcome: z.enum(paymentOutcomes).nullable().describe('A refunded payment stays `authorised`'),
  refusalCode: z.enum(refusalCodes).nullable(),
  refusalReason: z.string().nullable().describe('Why it was refused or returned'),
  pdfUrl: z.string().nullable().describe('The receipt'),
  createdAt: z.date(),
  reversedAt: z.date().nullable().describe('When it was returned or refunded'),
});

export const paymentSchema = paymentFields
  .extend({
    clientSecret: z.string().optional().describe('While it waits for 3-D Secure on the device'),
    token: z.string().optional().describe('For a guest who has just paid: opens this payment'),
  })
  .meta({ id: 'Payment' });

export const billSchema = z
  .object({
    policyId: z.string(),
    policyNumber: z.string().describe('Masked for a guest'),
    type: z.enum(policyTypes),
    status: z.enum(policyStatuses),
    amountDue: moneyOut.describe('Negative for a credit'),
    minimumDue: moneyOut,
    dueDate: dateOut.nullable(),
    hasPendingPayment: z.boolean(),
    pendingPaymentId: z.string().nullable().describe('Null if the caller may not see it'),
  })
  .meta({ id: 'Bill' });

export const billingEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(['premium', 'change', 'payment', 'return', 'refund']),
    date: dateOut,
    amount: moneyOut.describe('What it adds to the amount due, so negative for a payment'),
    payment: paymentSchema.nullable().describe('A pending or refused one has changed nothing'),
  })
  .meta({ id: 'BillingEntry' });
