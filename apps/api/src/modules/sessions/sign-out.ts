import { and, eq, exists, gt, lte, notExists, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/engine';
import { pushTokens } from '../../db/schema/notices';
import { sessions } from '../../db/schema/users';

const other = alias(sessions, 'other');
const sameUserAndDevice = and(eq(other.userId, sessions.userId), eq(other.device, sessions.device));

/** Ends the sessions that match, and stops pushes to their devices. */
export async function endSessions(db: Database, which: SQL | undefined) {
  if (!which) return;
  await db.transaction(async (transaction) => {
    // A sign-out made offline may arrive after the same person has signed in there again.
    const signedInSince = transaction
      .select({ id: other.id })
      .from(other)
      .where(and(sameUserAndDevice, gt(other.createdAt, sessions.createdAt)));
    const isItsDevice = and(
      eq(sessions.device, pushTokens.device),
      eq(sessions.userId, pushTokens.userId),
    );
    const ending = transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(which, isItsDevice, notExists(signedInSince)));

    await transaction.delete(pushTokens).where(exists(ending));
    await transaction.delete(sessions).where(which);
  });
}

/** Ends a session and those before it on its device, for a caller who holds that device's id. */
export async function endOnDevice(db: Database, sessionId: string, device: string) {
  const isHere = eq(sessions.device, device);
  const [last] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), isHere));
  if (!last) return;
  await endSessions(
    db,
    and(eq(sessions.userId, last.userId), isHere, lte(sessions.createdAt, last.createdAt)),
  );
}
