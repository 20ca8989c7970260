import { and, arrayContains, eq, gt, isNull, or } from 'drizzle-orm';
import type { Database } from '../../db/engine';
import { guestTokens } from '../../db/schema/users';
import { hashOf, type Guest, type GuestScope } from '../../http/caller';
import { newToken } from './tokens';

/** A Bearer token that opens these records and nothing else: for good, unless it `expiresAt`. */
export async function issueGuestToken(
  db: Database,
  scope: GuestScope,
  recordIds: string[],
  expiresAt?: Date,
) {
  const { token, hash } = newToken('guest');
  await db.insert(guestTokens).values({ hash, scope, recordIds, expiresAt });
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
