import { policyStatuses, policyTypes } from '@insurance/domain/policy';
import { stateCodes } from '@insurance/domain/states';
import { z } from 'zod';
import { dateOut, moneyOut } from '../../http/wire';

const stateCode = z.enum(stateCodes).meta({ id: 'StateCode' });

export const policySchema = z
  .object({
    id: z.string(),
    number: z.string(),
    type: z.enum(policyTypes),
    status: z.enum(policyStatuses),
    state: stateCode,
    idCardEligible: z.boolean(),
    amountDue: moneyOut.describe('Negative for a credit'),
    minimumDue: moneyOut,
    dueDate: dateOut.nullable(),
    paperless: z.boolean(),
    deliveryEmail: z.string().nullable(),
  })
  .meta({ id: 'Policy' });

const stay = {
  addedOn: dateOut.nullable().describe('In the future for one that is yet to join the policy'),
  removedOn: dateOut.nullable().describe('The first day off the policy'),
};

const vehicleSchema = z
  .object({
    id: z.string(),
    policyId: z.string(),
    vin: z.string(),
    year: z.int(),
    make: z.string(),
    model: z.string(),
    ...stay,
  })
  .meta({ id: 'Vehicle' });

const driverSchema = z
  .object({
    id: z.string(),
    policyId: z.string(),
    name: z.string(),
    dob: dateOut,
    licenceNumber: z.string().describe('Masked'),
    licenceState: stateCode,
    ...stay,
  })
  .meta({ id: 'Driver' });

const coverageSchema = z
  .object({
    name: z.string(),
    limit: z.string(),
    deductible: moneyOut.nullable(),
    vin: z.string().nullable().describe("Null where the coverage is the whole policy's"),
  })
  .meta({ id: 'Coverage' });

const termSchema = z
  .object({ effective: dateOut, expires: dateOut, premium: moneyOut.nullable() })
  .meta({ id: 'Term' });

export const policyDetailSchema = policySchema
  .extend({
    accountNumber: z.string().nullable(),
    holderName: z.string(),
    holderPhone: z.string().nullable(),
    street: z.string(),
    city: z.string(),
    zip: z.string(),
    terms: z.array(termSchema).describe('Earliest first'),
    vehicles: z.array(vehicleSchema),
    drivers: z.array(driverSchema),
    coverages: z.array(coverageSchema),
  })
  .meta({ id: 'PolicyDetail' });
