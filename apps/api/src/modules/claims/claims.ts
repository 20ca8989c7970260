import { and, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { only, type Database, type Transaction } from '../../db/engine';
import { isGiven, prepared } from '../../db/prepared';
import { claims } from '../../db/schema/claims';
import { policies } from '../../db/schema/policies';
import { guestHolds, type Caller } from '../../http/caller';
import { newestFirstGiven, preparedPages } from '../../http/paging';
import { found } from '../../http/problem';

export type ClaimRow = typeof claims.$inferSelect;

function maySee(caller: Caller, claim: ClaimRow): boolean {
  switch (caller.kind) {
    case 'customer':
      return claim.customerId === caller.customerId;
    case 'guest':
    case 'visitor':
      return claim.customerId === null && guestHolds(caller, 'claim', claim.id);
    case 'handler':
    case 'admin':
    case 'integration':
      return true;
    case 'roadside':
      return false;
  }
}

const claimById = prepared('claim_by_id', (db) =>
  db.select().from(claims).where(isGiven(claims.id, 'id')),
);

export async function getClaim(db: Database, id: string): Promise<ClaimRow> {
  const [claim] = await claimById(db, { id });
  return found(claim);
}

export const claimsOf = preparedPages('claims_of_customer', (db) => {
  const page = newestFirstGiven(claims);
  return db
    .select()
    .from(claims)
    .where(and(isGiven(claims.customerId, 'customerId'), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
});

/** A claim that this caller may see, or a 404. */
export async function claimFor(db: Database, caller: Caller, id: string): Promise<ClaimRow> {
  const claim = await getClaim(db, id);
  return found(maySee(caller, claim) ? claim : null);
}

/** Whatever changes a claim or adds to it takes this lock first, and reads afterwards. */
export async function lockClaim(transaction: Transaction, id: string): Promise<ClaimRow> {
  const [claim] = await transaction
    .select()
    .from(claims)
    .where(eq(claims.id, id))
    .for('no key update');
  return found(claim);
}

/** For a change that the customer can see, which their next poll must fetch. */
export async function reviseClaim(
  transaction: Transaction,
  id: string,
  changes: PgUpdateSetSource<typeof claims> = {},
): Promise<ClaimRow> {
  const revised = { updatedAt: new Date(), ...changes, revision: sql`${claims.revision} + 1` };
  return only(await transaction.update(claims).set(revised).where(eq(claims.id, id)).returning());
}

export async function matchedPolicy(db: Database, { policyId }: ClaimRow) {
  if (!policyId) return;
  return only(await db.select().from(policies).where(eq(policies.id, policyId)));
}
