import type { ChangeKind } from '@insurance/domain/change';
import { addressFields, driverFields, vehicleFields } from '@insurance/domain/change-fields';
import { changeOutcomes, changeStatuses } from '@insurance/domain/change-flow';
import { calendarDate, text } from '@insurance/domain/fields';
import { fault } from '@insurance/domain/problems';
import { z } from 'zod';
import { dateOut, moneyOut, recordId } from '../../http/wire';
import { policySchema } from '../policies';

const vehicleOnPolicy = z
  .object({ id: recordId.optional(), vin: text(40).optional() })
  .refine(({ id, vin }) => id ?? vin, fault('required'))
  .describe('A vehicle on the policy, by its id or its VIN');

const driverOnPolicy = z
  .object({ id: recordId.optional(), name: text(200).optional(), dob: calendarDate.optional() })
  .refine(({ id, name }) => id ?? name, fault('required'))
  .describe('A driver on the policy, by id, or by name and if need be date of birth');

const asking = <Kind extends ChangeKind, Payload extends z.ZodType>(kind: Kind, payload: Payload) =>
  z.object({
    policyId: recordId,
    kind: z.literal(kind),
    payload,
    effectiveDate: calendarDate.optional().describe("By default, today in the policy's state"),
  });

export const askedChangeSchema = z.discriminatedUnion('kind', [
  asking('addVehicle', vehicleFields),
  asking('replaceVehicle', vehicleFields.extend({ replaces: vehicleOnPolicy })),
  asking('removeVehicle', vehicleOnPolicy),
  asking('addDriver', driverFields),
  asking('removeDriver', driverOnPolicy),
  asking('address', addressFields),
]);
export type AskedChange = z.output<typeof askedChangeSchema>;

const quoteSchema = z
  .object({
    id: z.string(),
    premiumDelta: moneyOut,
    dueNow: moneyOut.describe('What acceptance adds to the amount due. Negative for a credit'),
    periodStart: dateOut,
    periodEnd: dateOut,
    goodThrough: dateOut.describe('The last day on which it can be accepted'),
    note: z.string().nullable(),
    quotedAt: z.date(),
  })
  .meta({ id: 'Quote' });

const common = z.object({
  id: z.string(),
  policyId: z.string(),
  policyNumber: z.string(),
  holderName: z.string(),
  effectiveDate: dateOut.describe('While the request is open, never before today'),
  status: z.enum(changeStatuses),
  outcome: z.enum(changeOutcomes).nullable().describe('How a rejected request ended'),
  isStale: z.boolean().describe('The policy has changed since the quote, and a new one is needed'),
  reason: z.string().nullable().describe('Why the insurer rejected it'),
  premiumDelta: moneyOut.nullable(),
  quote: quoteSchema.nullable(),
  confirmationId: z.string().nullable().describe('The document that acceptance added'),
  createdAt: z.date(),
  endedAt: z.date().nullable(),
});

const { state } = policySchema.shape;
const id = z.string();
const vehicle = z.object({ vin: z.string(), year: z.int(), make: z.string(), model: z.string() });
const driver = z.object({
  name: z.string(),
  dob: dateOut,
  licenceNumber: z.string().describe('Masked'),
  licenceState: state,
});
const address = z.object({ street: z.string(), city: z.string(), state, zip: z.string() });

const request = <Kind extends ChangeKind, Payload extends z.ZodType>(
  kind: Kind,
  payload: Payload,
) => common.extend({ kind: z.literal(kind), payload });

export const changeRequestSchema = z
  .discriminatedUnion('kind', [
    request('addVehicle', vehicle),
    request('replaceVehicle', vehicle.extend({ replaces: vehicle.extend({ id }) })),
    request('removeVehicle', vehicle.extend({ id })),
    request('addDriver', driver),
    request('removeDriver', driver.extend({ id })),
    request('address', address),
  ])
  .meta({ id: 'ChangeRequest' });
export type ChangeRequest = z.infer<typeof changeRequestSchema>;
