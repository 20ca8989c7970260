import { policyStatuses } from '@insurance/domain/policy';
import {
  serviceKinds,
  serviceOutcomes,
  serviceStatuses,
  serviceSubtypes,
} from '@insurance/domain/service';
import { z } from 'zod';
import { languageOut } from '../../http/wire';

/** It says nothing of whether the policy number matched, since a guest reads it. */
export const serviceRequestSchema = z
  .object({
    id: z.string(),
    reference: z.string().meta({ examples: ['R-100001'] }),
    kind: z.enum(serviceKinds),
    subtype: z.enum(serviceSubtypes),
    status: z.enum(serviceStatuses),
    outcome: z.enum(serviceOutcomes).nullable().describe('Set once it is `done`'),
    cancelReason: z.string().nullable().describe('Given by staff who cancel'),
    policyNumber: z.string().nullable().describe('As typed'),
    reporterName: z.string(),
    reporterPhone: z.string(),
    vehicle: z.string().nullable(),
    everyoneSafe: z.boolean().nullable(),
    lat: z.number().nullable().describe("The device's own position. Null for a typed address"),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    locationText: z.string().nullable().describe('As typed'),
    landmark: z.string().nullable(),
    area: z.string().nullable().describe('The ZIP code or town around it, where that is known'),
    provider: z.string().nullable(),
    providerPhone: z.string().nullable(),
    arrivalAt: z.date().nullable(),
    createdAt: z.date(),
    dispatchedAt: z.date().nullable(),
    doneAt: z.date().nullable(),
  })
  .meta({ id: 'ServiceRequest' });

export const staffServiceRequestSchema = serviceRequestSchema
  .extend({
    signedIn: z.boolean().describe('Whether a customer asked, and not a guest'),
    language: languageOut,
    policy: z
      .object({ number: z.string(), holderName: z.string(), status: z.enum(policyStatuses) })
      .nullable()
      .describe('The policy that the number matched'),
  })
  .meta({ id: 'StaffServiceRequest' });
