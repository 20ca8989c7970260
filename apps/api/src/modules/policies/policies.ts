import { todayIn } from '@insurance/domain/local-day';
import { toDecimal } from '@insurance/domain/money';
import { numberKey } from '@insurance/domain/policy';
import { and, desc, eq, gt, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import type { Database, Transaction } from '../../db/engine';
import { isAmongGiven, isGiven, prepared } from '../../db/prepared';
import { coverages, drivers, policies, terms, vehicles } from '../../db/schema/policies';
import type { Customer } from '../../http/caller';
import { found } from '../../http/problem';
import { balanceColumns, balanceOf, toBalance, type Balance } from '../ledger';

export type PolicyRow = typeof policies.$inferSelect;
type Member = typeof vehicles | typeof drivers;

const policyOfCustomer = prepared('policy_of_customer', (db) =>
  db
    .select()
    .from(policies)
    .where(and(isGiven(policies.id, 'id'), isGiven(policies.customerId, 'customerId'))),
);

/** One of the customer's own policies, or a 404. */
export async function ownPolicy(
  db: Database,
  { customerId }: Customer,
  id: string,
): Promise<PolicyRow> {
  const [policy] = await policyOfCustomer(db, { id, customerId });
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

function withBalance<Policy>(policy: Policy, { amountDue, minimumDue }: Balance) {
  return { ...policy, amountDue: toDecimal(amountDue), minimumDue: toDecimal(minimumDue) };
}

const policiesOfCustomers = prepared('policies_of_customers', (db) => {
  const { id, number, type, status, state, idCardEligible, dueDate, paperless, deliveryEmail } =
    policies;
  const { customerId } = policies;
  const standing = { status, idCardEligible, dueDate, ...balanceColumns };
  return db
    .select({ id, customerId, number, type, state, paperless, deliveryEmail, ...standing })
    .from(policies)
    .where(isAmongGiven(customerId, 'customerIds'))
    .orderBy(status, type, number);
});

/** Lists a customer's policies, by the customer's id. */
export function policyLister(db: Database) {
  return batched(async (customerIds: readonly string[]) => {
    const rows = await policiesOfCustomers(db, { customerIds });
    const described = rows.map((row) => withBalance(row, toBalance(row)));
    return customerIds.map((id) => described.filter((policy) => policy.customerId === id));
  });
}

export async function describePolicy(db: Database, policy: PolicyRow) {
  return withBalance(policy, await balanceOf(db, policy.id));
}

const isCurrent = (table: Member) =>
  and(
    isGiven(table.policyId, 'policyId'),
    or(isNull(table.removedOn), gt(table.removedOn, sql.placeholder('today'))),
  );

export const termsOf = prepared('terms_of_policy', (db) =>
  db.select().from(terms).where(isGiven(terms.policyId, 'policyId')).orderBy(terms.effective),
);
export const currentVehicles = prepared('current_vehicles', (db) =>
  db.select().from(vehicles).where(isCurrent(vehicles)).orderBy(desc(vehicles.year), vehicles.vin),
);
export const currentDrivers = prepared('current_drivers', (db) =>
  db.select().from(drivers).where(isCurrent(drivers)).orderBy(drivers.dob, drivers.name),
);
const coveragesOf = prepared('coverages_of_policy', (db) =>
  db
    .select()
    .from(coverages)
    .where(isGiven(coverages.policyId, 'policyId'))
    .orderBy(coverages.name),
);

/** With the vehicles and drivers that are on the policy today or are due to join it. */
export async function describePolicyInFull({ db }: Context, policy: PolicyRow) {
  const given = { policyId: policy.id, today: todayIn(policy.state) };
  const [summary, termRows, vehicleRows, driverRows, coverageRows] = await Promise.all([
    describePolicy(db, policy),
    termsOf(db, given),
    currentVehicles(db, given),
    currentDrivers(db, given),
    coveragesOf(db, given),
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
