import { claimOutcomes, claimStatuses, lossTypes, reporterRoles } from '@insurance/domain/claim';
import { sceneFields } from '@insurance/domain/claim-fields';
import { z } from 'zod';
import { dateOut, moneyOut } from '../../http/wire';

const idempotencyKey = z
  .string()
  .nullable()
  .describe('The key that it was sent under, by which an outbox knows that it has arrived');

export const claimSchema = z
  .object({
    id: z.string(),
    number: z.string().describe('The reference to quote'),
    policyNumber: z.string(),
    reporterName: z.string(),
    reporterPhone: z.string().nullable(),
    reporterRole: z.enum(reporterRoles),
    lossAt: z.date(),
    lossType: z.enum(lossTypes),
    locationText: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    description: z.string(),
    injuries: z.boolean(),
    vehicleText: z.string().nullable(),
    scene: sceneFields,
    status: z.enum(claimStatuses),
    nextStep: z.string().nullable().describe("In the handler's words"),
    expectedOn: dateOut.nullable(),
    outcome: z.enum(claimOutcomes).nullable(),
    amountPaid: moneyOut.nullable(),
    handlerName: z.string().nullable(),
    handlerPhone: z.string().nullable(),
    unreadCount: z.int().describe("The handler's messages that the customer has not read"),
    idempotencyKey,
    createdAt: z.date(),
    updatedAt: z.date(),
  })
  .meta({ id: 'Claim' });

const claimEventSchema = z
  .object({
    id: z.string(),
    claimId: z.string(),
    status: z.enum(claimStatuses),
    at: z.date(),
    note: z.string().describe('May be empty'),
    nextStep: z.string().nullable(),
    expectedOn: dateOut.nullable(),
  })
  .meta({ id: 'ClaimEvent' });

export const claimMessageSchema = z
  .object({
    id: z.string(),
    claimId: z.string(),
    fromHandler: z.boolean(),
    authorName: z.string(),
    body: z.string(),
    sentAt: z.date(),
    pending: z.boolean().describe('Always false here: only a message on the device is pending'),
    unread: z.boolean().describe('By the customer'),
    idempotencyKey,
  })
  .meta({ id: 'ClaimMessage' });

export const claimPhotoSchema = z
  .object({
    id: z.string(),
    claimId: z.string(),
    storageKey: z.string(),
    uploaded: z.boolean(),
    url: z.string(),
    thumbnailUrl: z.string(),
    width: z.int(),
    height: z.int(),
    idempotencyKey,
    createdAt: z.date(),
  })
  .meta({ id: 'ClaimPhoto' });

export const claimDetailSchema = claimSchema
  .extend({
    events: z.array(claimEventSchema).describe('Oldest first, like messages and photos'),
    messages: z.array(claimMessageSchema),
    photos: z.array(claimPhotoSchema),
  })
  .meta({ id: 'ClaimDetail' });
