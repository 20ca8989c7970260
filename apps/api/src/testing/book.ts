import { randomInt, randomUUID } from 'node:crypto';
import { addDays, dateIn } from '@insurance/domain/dates';
import { accountKey, numberKey } from '@insurance/domain/policy';
import type { Context } from '../context';
import { drivers, policies, terms, vehicles } from '../db/schema/policies';
import { sealLicence } from '../modules/policies';

/** An active auto policy with $120.00 due, a term in force, one car and one driver. */
export async function addPolicy({ db, cipher, insurer }: Context, changes = {}) {
  const today = dateIn(insurer.timeZone);
  const row = {
    number: `T-${randomInt(1e11)}`,
    accountNumber: null,
    customerId: randomUUID(),
    holderName: 'Test Holder',
    holderEmail: `${randomUUID()}@example.com`,
    holderPhone: '860-555-0199',
    type: 'auto',
    status: 'active',
    street: '5 Test Lane',
    city: 'Hartford',
    state: 'CT',
    zip: '06103',
    idCardEligible: true,
    billedDue: 12000,
    billedMinimum: 4000,
    dueDate: addDays(today, 20),
    asOf: new Date(Date.now() - 86_400_000),
    ...changes,
  };
  const keys = {
    numberKey: numberKey(row.number),
    accountKey: row.accountNumber && accountKey(row.accountNumber),
  };
  const [policy] = await db
    .insert(policies)
    .values({ ...row, ...keys })
    .returning();
  const policyId = policy.id;

  const [term] = await db
    .insert(terms)
    .values({ policyId, effective: addDays(today, -100), expires: addDays(today, 265) })
    .returning();
  if (policy.type !== 'auto') return { ...policy, term };

  const [vehicle] = await db
    .insert(vehicles)
    .values({ policyId, vin: '1HGCV1F30KA000001', year: 2019, make: 'Honda', model: 'Accord' })
    .returning();
  const licence = { ...sealLicence(cipher, 'T98765432'), licenceState: 'CT' };
  const [driver] = await db
    .insert(drivers)
    .values({ policyId, name: policy.holderName, dob: '1980-05-05', ...licence })
    .returning();
  return { ...policy, term, vehicle, driver };
}
