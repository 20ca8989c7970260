import { IDLE_LIMIT_MS, REMEMBERED_MS } from '@insurance/domain/session';
import { and, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import { only, type Database } from '../../db/engine';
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

const present = (user: User, session: Session) => ({
  sessionId: session.id,
  user: { ...user, biometricEnabled: session.rememberedUntil !== null },
});

/** Whether a session can still be refreshed. */
function isAlive(): SQL {
  const now = new Date();
  const idleSince = new Date(now.getTime() - IDLE_LIMIT_MS);
  return sql`(${gt(sessions.lastActiveAt, idleSince)} or coalesce(${gt(sessions.rememberedUntil, now)}, false))`;
}

async function takeOverDevice(db: Database, user: User, device: string) {
  // Whoever used this device before must get no more pushes on it.
  await db
    .delete(pushTokens)
    .where(and(eq(pushTokens.device, device), ne(pushTokens.userId, user.id)));
  // A device keeps one refresh token, so an earlier one has no more need of its long life.
  await db
    .update(sessions)
    .set({ rememberedUntil: null })
    .where(and(eq(sessions.userId, user.id), eq(sessions.device, device)));
}

export async function startSession(
  db: Database,
  user: User,
  { biometrics, ...from }: { device?: string; deviceName?: string; biometrics?: boolean },
) {
  const { tokens, hashes } = newTokenPair();
  if (from.device) await takeOverDevice(db, user, from.device);
  const rememberedUntil = biometrics ? new Date(Date.now() + REMEMBERED_MS) : null;
  const values = { userId: user.id, ...from, ...hashes, rememberedUntil };
  const session = only(await db.insert(sessions).values(values).returning());
  return { ...tokens, ...present(user, session) };
}

export function hasRefreshToken(refreshToken: string) {
  const hash = hashOf(refreshToken);
  return sql`(${eq(sessions.refreshHash, hash)} or ${eq(sessions.previousRefreshHash, hash)})`;
}

/** Swaps both tokens. The refresh token just used is good once more, in case this reply is lost. */
export async function refreshSession(db: Database, refreshToken: string) {
  const { tokens, hashes } = newTokenPair();
  const [renewed] = await db
    .update(sessions)
    .set({
      ...hashes,
      previousRefreshHash: sql`nullif(${hashOf(refreshToken)}, ${sessions.previousRefreshHash})`,
      lastActiveAt: new Date(),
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
  return { ...tokens, ...present(renewed.users, renewed) };
}

/**
 * Gives a session's refresh token its long life. The 90 days run from the password, so that they
 * cannot be renewed without it. An access token travels with every call and is the likelier to be
 * stolen, so it is not proof enough.
 */
export async function rememberSession(db: Database, sessionId: string, refreshToken: string) {
  const until = sql`${sessions.createdAt} + make_interval(secs => ${REMEMBERED_MS / 1000})`;
  const remembered = await db
    .update(sessions)
    .set({ rememberedUntil: until })
    .where(and(eq(sessions.id, sessionId), hasRefreshToken(refreshToken)))
    .returning({ id: sessions.id });
  if (remembered.length === 0) throw new Problem('forbidden');
}

/** From now on the session's refresh token dies with its access token. */
export async function stopRemembering(db: Database, sessionId: string) {
  await db.update(sessions).set({ rememberedUntil: null }).where(eq(sessions.id, sessionId));
}
