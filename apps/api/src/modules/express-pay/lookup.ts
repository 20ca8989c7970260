import { accountKey, numberKey, parseZip } from '@insurance/domain/policy';
import { eq, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/engine';
import { policies } from '../../db/schema/policies';
import { giveBack, spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';

const MOST_BILLS = 50;

const lockout = (name: string, tries: number): Limit => ({
  name: `express-pay-${name}`,
  tries,
  minutes: 15,
  problem: 'express_pay_locked',
});

const byDevice = lockout('device', 5);
const byNumber = lockout('number', 20);
const byAddress = lockout('address', 50);

async function matchPolicies(db: Database, number: string, zip: string) {
  const isPolicyNumber = eq(policies.numberKey, numberKey(number));
  const candidates = await db
    .select()
    .from(policies)
    .where(or(isPolicyNumber, eq(policies.accountKey, accountKey(number))))
    .orderBy(sql`${isPolicyNumber} desc`, policies.status, policies.type, policies.number)
    .limit(MOST_BILLS);

  // The ZIP of any policy on an account opens that customer's other bills on it, and nobody else's.
  const match = candidates.find((policy) => parseZip(policy.zip) === zip);
  return candidates.filter((policy) => policy.customerId === match?.customerId);
}

/** The policies that a number and ZIP open. A wrong number and a wrong ZIP get the same answer. */
export async function lookUpPolicies(
  db: Database,
  { policyNumber, zip }: { policyNumber: string; zip: string },
  { device, address }: { device: string; address: string },
) {
  const limits = [
    [byDevice, device],
    [byAddress, address],
    [byNumber, accountKey(policyNumber)],
  ] as const;
  const left = [];
  for (const [limit, subject] of limits) left.push(await spend(db, limit, subject));

  const [first, ...others] = await matchPolicies(db, policyNumber, zip);
  if (!first) throw new Problem('bill_not_found', { values: { triesLeft: Math.min(...left) } });

  for (const [limit, subject] of limits) await giveBack(db, limit, subject);
  return [first, ...others] as const;
}
