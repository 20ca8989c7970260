/** How an accepted change is written into the book of policies. */
import type { Address, DriverFacts, VehicleFacts } from '@insurance/domain/change';
import { isSamePerson } from '@insurance/domain/change-rules';
import type { CalendarDate } from '@insurance/domain/dates';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { coverages, drivers, policies, vehicles } from '../../db/schema/policies';
import { bookTime } from '../feed';
import { sealLicence } from '../policies';
import type { ChangeRequest } from './schemas';

type Dated = Pick<ChangeRequest, 'policyId' | 'effectiveDate'>;

const joining = (day: CalendarDate) => ({
  addedOn: day,
  addedHere: true,
  removedOn: null,
  removedHere: false,
});
const leaving = (day: CalendarDate) => ({ removedOn: day, removedHere: true });

async function addVehicle(transaction: Transaction, change: Dated, facts: VehicleFacts) {
  const { vin, year, make, model } = facts;
  const vehicle = { vin, year, make, model, ...joining(change.effectiveDate) };
  await transaction
    .insert(vehicles)
    .values({ policyId: change.policyId, ...vehicle })
    .onConflictDoUpdate({ target: [vehicles.policyId, vehicles.vin], set: vehicle });
}

async function removeVehicle(transaction: Transaction, change: Dated, id: string) {
  await transaction.update(vehicles).set(leaving(change.effectiveDate)).where(eq(vehicles.id, id));
}

async function passOnCoverages(
  transaction: Transaction,
  policyId: string,
  from: string,
  to: string,
) {
  const of = (vin: string) => and(eq(coverages.policyId, policyId), eq(coverages.vin, vin));
  const rows = await transaction.select().from(coverages).where(of(from));
  await transaction.delete(coverages).where(of(to));
  for (const row of rows) await transaction.insert(coverages).values({ ...row, vin: to });
}

/**
 * Someone who was on the policy before gets their row back, which is how imports know them. A
 * license number tells nobody apart: two learners may both give "permit".
 */
async function addDriver(
  context: Context,
  transaction: Transaction,
  change: Dated,
  facts: DriverFacts,
) {
  const { policyId, effectiveDate } = change;
  const { licenceNumber, ...person } = facts;
  const driver = {
    ...person,
    ...sealLicence(context.cipher, licenceNumber),
    ...joining(effectiveDate),
  };
  const everyone = await transaction.select().from(drivers).where(eq(drivers.policyId, policyId));
  const earlier = everyone.find((other) => isSamePerson(other, driver));

  if (earlier) await transaction.update(drivers).set(driver).where(eq(drivers.id, earlier.id));
  else await transaction.insert(drivers).values({ policyId, ...driver });
}

export async function moveHouse(transaction: Transaction, policyId: string, address: Address) {
  await transaction
    .update(policies)
    .set({ ...address, addressChangedAt: await bookTime(transaction) })
    .where(eq(policies.id, policyId));
}

/**
 * Vehicles and drivers carry their own dates, so they are written at once and take effect on their
 * day. A policy has just the one address, which `moveHouse` writes when its day has come.
 */
export async function applyChange(
  context: Context,
  transaction: Transaction,
  request: ChangeRequest,
  licenceSealed: string | null,
) {
  switch (request.kind) {
    case 'addVehicle':
      return addVehicle(transaction, request, request.payload);
    case 'replaceVehicle': {
      const { replaces, vin } = request.payload;
      await removeVehicle(transaction, request, replaces.id);
      await passOnCoverages(transaction, request.policyId, replaces.vin, vin);
      return addVehicle(transaction, request, request.payload);
    }
    case 'removeVehicle':
      return removeVehicle(transaction, request, request.payload.id);
    case 'addDriver': {
      const licenceNumber = context.cipher.open(licenceSealed ?? '');
      return addDriver(context, transaction, request, { ...request.payload, licenceNumber });
    }
    case 'removeDriver':
      await transaction
        .update(drivers)
        .set(leaving(request.effectiveDate))
        .where(eq(drivers.id, request.payload.id));
  }
}
