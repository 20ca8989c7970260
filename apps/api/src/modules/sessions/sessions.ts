import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { and, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { pushTokens } from '../../db/schema/notices';
import { sessions, users } from '../../db/schema/users';
import { hashOf } from '../../http/caller';
import { Problem } from '../../http/problem';
import { newToken } from './tokens';

type User = typeof users.$inferSelect;
type Session = typeof sessions.$inferSelect;

function newTokenPair() {
  const access = newToken('access');
  const refresh = newToken('refresh');
  return {
    tokens: { accessToken: access.token, refreshToken: refresh.token },
    hashes: { accessHash: access.hash, refreshHash: refresh.hash },
  };
}

const presentUser = (user: User, session?: Session) => ({
  ...user,
  biometricEnabled: Boolean(session?.rememberedUntil),
});

/** Whether a session can still be refreshed. */
export function isAlive(): SQL {
  const now = new Date();
  const idleSince = new Date(now.getTime() - IDLE_LIMIT_MS);
  return sql`(${gt(sessions.lastActiveAt, idleSince)} or coalesce(${gt(sessions.rememberedUntil, now)}, false))`;
}

export async function startSession(
  db: Database,
  user: User,
  from: { device?: string; deviceName?: string },
) {
  const { tokens, hashes } = newTokenPair();
  await db.insert(sessions).values({ userId: user.id, ...from, ...hashes });
  if (from.device) {
    // Whoever used this device before must get no more pushes on it.
    await db
      .delete(pushTokens)
      .where(and(eq(pushTokens.device, from.device), ne(pushTokens.userId, user.id)));
  }
  return { ...tokens, user: presentUser(user) };
}

export function hasRefreshToken(refreshToken: string) {
  const hash = hashOf(refreshToken);
  return sql`(${eq(sessions.refreshHash, hash)} or ${eq(sessions.previousRefreshHash, hash)})`;
}

/** Swaps both tokens. The refresh token just used is good once more, in case this reply is lost. */
export async function refreshSession(db: Database, refreshToken: string, isActivity: boolean) {
  const { tokens, hashes } = newTokenPair();
  const [renewed] = await db
    .update(sessions)
    .set({
      ...hashes,
      previousRefreshHash: sql`nullif(${hashOf(refreshToken)}, ${sessions.previousRefreshHash})`,
      lastActiveAt: isActivity ? new Date() : undefined,
    })
    .from(users)
    .where(
      and(
        hasRefreshToken(refreshToken),
        isAlive(),
        eq(users.id, sessions.userId),
        isNull(users.disabledAt),
      ),
    )
    .returning();
  if (!renewed) throw new Problem('unauthorized');
  return { ...tokens, user: presentUser(renewed.users, renewed) };
}

/** Ends the sessions that match, and stops pushes to their devices. */
export async function endSessions(db: Database, which: SQL | undefined) {
  if (!which) return;
  await db.transaction(async (transaction) => {
    for (const { device, userId } of await transaction.delete(sessions).where(which).returning()) {
      if (!device) continue;
      await transaction
        .delete(pushTokens)
        .where(and(eq(pushTokens.device, device), eq(pushTokens.userId, userId)));
    }
  });
}
