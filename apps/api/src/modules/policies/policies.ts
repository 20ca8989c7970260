import { dateIn, type CalendarDate } from '@insurance/domain/dates';
import { toDecimal } from '@insurance/domain/money';
import { numberKey } from '@insurance/domain/policy';
import { and, desc, eq, gt, isNull, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { coverages, drivers, policies, terms, vehicles } from '../../db/schema/policies';
import type { Customer } from '../../http/caller';
import { found } from '../../http/problem';
import { balanceColumns, balanceOf, toBalance, type Balance } from '../ledger';

export type PolicyRow = typeof policies.$inferSelect;
type Member = typeof vehicles | typeof drivers;

/** One of the customer's own policies, or a 404. */
export async function ownPolicy(
  db: Database,
  { customerId }: Customer,
  id: string,
): Promise<PolicyRow> {
  const [policy] = await db
    .select()
    .from(policies)
    .where(and(eq(policies.id, id), eq(policies.customerId, customerId)));
  return found(policy);
}

/**
 * Whatever changes a policy or its balance takes this lock first, and reads afterwards. A large
 * import can hold it for a minute, and a few waiters would use up the connections that reads need,
 * so a long wait ends in a 503.
 */
export async function lockPolicy(transaction: Transaction, id: string): Promise<PolicyRow> {
  await transaction.execute(sql`set local lock_timeout = '3s'`);
  const [policy] = await transaction
    .select()
    .from(policies)
    .where(eq(policies.id, id))
    .for('no key update');
  return found(policy);
}

export async function findPolicyByNumber(
  db: Database,
  typed: string,
): Promise<PolicyRow | undefined> {
  const [policy] = await db
    .select()
    .from(policies)
    .where(eq(policies.numberKey, numberKey(typed)));
  return policy;
}

const hasNotLeft = (table: Member, day: CalendarDate) =>
  or(isNull(table.removedOn), gt(table.removedOn, day));

/** The condition that a vehicle or driver is on its policy on a day. */
export function isOnPolicy(table: Member, day: CalendarDate) {
  return and(or(isNull(table.addedOn), lte(table.addedOn, day)), hasNotLeft(table, day));
}

function withBalance<Policy>(policy: Policy, { amountDue, minimumDue }: Balance) {
  return { ...policy, amountDue: toDecimal(amountDue), minimumDue: toDecimal(minimumDue) };
}

/** The most called read of all, so it is prepared once. */
export function policyLister(db: Database) {
  const { id, number, type, status, state, idCardEligible, dueDate, paperless, deliveryEmail } =
    policies;
  const columns = {
    id,
    number,
    type,
    status,
    state,
    idCardEligible,
    dueDate,
    paperless,
    deliveryEmail,
  };
  const query = db
    .select({ ...columns, ...balanceColumns })
    .from(policies)
    .where(eq(policies.customerId, sql.placeholder('customerId')))
    .orderBy(status, type, number)
    .prepare('policies_of_customer');

  return async (customerId: string) => {
    const rows = await query.execute({ customerId });
    return rows.map((row) => withBalance(row, toBalance(row)));
  };
}

export async function describePolicy(db: Database, policy: PolicyRow) {
  return withBalance(policy, await balanceOf(db, policy.id));
}

/** With the vehicles and drivers that are on the policy today or are due to join it. */
export async function describePolicyInFull({ db, insurer }: Context, policy: PolicyRow) {
  const today = dateIn(insurer.timeZone);
  const current = (table: Member) => and(eq(table.policyId, policy.id), hasNotLeft(table, today));
  const [summary, termRows, vehicleRows, driverRows, coverageRows] = await Promise.all([
    describePolicy(db, policy),
    db.select().from(terms).where(eq(terms.policyId, policy.id)).orderBy(terms.effective),
    db.select().from(vehicles).where(current(vehicles)).orderBy(desc(vehicles.year), vehicles.vin),
    db.select().from(drivers).where(current(drivers)).orderBy(drivers.dob, drivers.name),
    db.select().from(coverages).where(eq(coverages.policyId, policy.id)).orderBy(coverages.name),
  ]);
  const vins = new Set(['', ...vehicleRows.map((vehicle) => vehicle.vin)]);

  return {
    ...summary,
    terms: termRows.map((term) => ({
      ...term,
      premium: term.premium === null ? null : toDecimal(term.premium),
    })),
    vehicles: vehicleRows,
    drivers: driverRows.map((driver) => ({ ...driver, licenceNumber: driver.licenceMasked })),
    coverages: coverageRows
      .filter(({ vin }) => vins.has(vin))
      .map(({ deductible, vin, ...coverage }) => ({
        ...coverage,
        deductible: deductible === null ? null : toDecimal(deductible),
        vin: vin || null,
      })),
  };
}
