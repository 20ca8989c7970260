import { and, arrayContains, eq, gt, isNull, or } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database } from '../../db/engine';
import { guestTokens } from '../../db/schema/users';
import { hashOf, type Guest, type GuestScope } from '../../http/caller';
import { newToken, tokenPrefixes } from './tokens';

/** A Bearer token that opens the bills of these policies for a while, and nothing else. */
export async function issueBillsToken(db: Database, policyIds: string[], expiresAt: Date) {
  const { token, hash } = newToken('guest');
  await db.insert(guestTokens).values({ hash, scope: 'bills', recordIds: policyIds, expiresAt });
  return token;
}

/**
 * The Bearer token of a record that a guest made: for good, unless it `expiresAt`. It is the same
 * at every repeat of the request, since repeats have no rate limit and must not fill the table.
 */
export async function guestTokenOf(
  { db, cipher }: Context,
  scope: GuestScope,
  recordId: string,
  expiresAt: Date | null = null,
) {
  const token = tokenPrefixes.guest + cipher.digest(`guest token ${scope} ${recordId}`);
  await db
    .insert(guestTokens)
    .values({ hash: hashOf(token), scope, recordIds: [recordId], expiresAt })
    .onConflictDoUpdate({ target: guestTokens.hash, set: { expiresAt } });
  return token;
}

export async function revokeGuestTokens(db: Database, recordId: string) {
  await db.delete(guestTokens).where(arrayContains(guestTokens.recordIds, [recordId]));
}

export async function findGuest(db: Database, token: string): Promise<Guest | undefined> {
  const isAlive = or(isNull(guestTokens.expiresAt), gt(guestTokens.expiresAt, new Date()));
  const [grant] = await db
    .select({ scope: guestTokens.scope, recordIds: guestTokens.recordIds })
    .from(guestTokens)
    .where(and(eq(guestTokens.hash, hashOf(token)), isAlive));
  return grant && { kind: 'guest', ...grant };
}
