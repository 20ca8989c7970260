/** How a guest's report finds its policy, and moves into the policyholder's account. */
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/engine';
import { claims } from '../../db/schema/claims';
import { policies } from '../../db/schema/policies';
import { Problem } from '../../http/problem';
import { findPolicyByNumber } from '../policies';
import { revokeGuestTokens } from '../sessions';
import { publishClaim } from './announce';
import { lockClaim, matchedPolicy, reviseClaim, type ClaimRow } from './claims';
import { searchWords } from './search';

const MOST_OFFERED = 50;

/** The reporter sees no change, not even in the ETag, and the holder gains no access. */
export async function linkPolicy(transaction: Transaction, claimId: string, policyNumber: string) {
  const claim = await lockClaim(transaction, claimId);
  if (claim.customerId) throw new Problem('claim_in_account');
  const policy = await findPolicyByNumber(transaction, policyNumber);
  if (!policy) throw new Problem('policy_number_unknown', { field: 'policyNumber' });

  const words = searchWords({ numbers: [policy.number], names: [policy.holderName] });
  await transaction
    .update(claims)
    .set({ policyId: policy.id, searchWords: sql`${claims.searchWords} || ${words}::tsvector` })
    .where(eq(claims.id, claimId));
  await publishClaim(transaction, 'linked', { ...claim, policyId: policy.id });
  return policy;
}

/** The reports made as the insured, on this device, against this customer's policies. */
export async function joinableClaims(db: Database, customerId: string, device: string) {
  const rows = await db
    .select({ claim: claims })
    .from(claims)
    .innerJoin(policies, eq(policies.id, claims.policyId))
    .where(
      and(
        eq(claims.device, device),
        isNull(claims.customerId),
        eq(claims.reporterRole, 'insured'),
        eq(policies.customerId, customerId),
      ),
    )
    .orderBy(claims.createdAt)
    .limit(MOST_OFFERED);
  return rows.map((row) => row.claim);
}

/** The caller holds the claim's lock, and has made sure that the reporter is the holder. */
export async function joinAccount(transaction: Transaction, claim: ClaimRow) {
  if (claim.customerId) throw new Problem('claim_in_account');
  const policy = await matchedPolicy(transaction, claim);
  if (!policy || claim.reporterRole !== 'insured') throw new Problem('claim_not_joinable');

  const joined = await reviseClaim(transaction, claim.id, {
    customerId: policy.customerId,
    policyNumber: policy.number,
    device: null,
  });
  await revokeGuestTokens(transaction, claim.id);
  await publishClaim(transaction, 'joined', joined);
  return joined;
}
