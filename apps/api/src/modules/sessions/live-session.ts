import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { isGiven } from '../../db/prepared';
import { sessions, users } from '../../db/schema/users';

/** Activity is noted at most this often, so that a screen's burst of reads makes one write. */
const ACTIVITY_STEP_MS = 10_000;

const now = sql`${sql.placeholder('now')}::timestamptz`;
const ago = (ms: number) => sql`${now} - interval '${sql.raw(String(ms))} milliseconds'`;

/** A crash may then lose the last moment's activity, which can only end a session sooner. */
const commitWithoutWaitingForDisk = sql`set_config('synchronous_commit', 'off', true)`;

/** Every signed-in request begins here, so one prepared statement finds the session and notes its use. */
export function liveSessionFinder(db: Database) {
  const isLive = and(
    isGiven(sessions.accessHash, 'hash'),
    gt(sessions.lastActiveAt, ago(IDLE_LIMIT_MS)),
  );
  const isWorthNoting = and(
    sql`${sql.placeholder('isActivity')}`,
    lte(sessions.lastActiveAt, ago(ACTIVITY_STEP_MS)),
  );
  const noteActivity = db
    .update(sessions)
    .set({ lastActiveAt: now })
    .where(and(isLive, isWorthNoting))
    .returning({ setting: commitWithoutWaitingForDisk.as('setting') });

  const { name, role, customerId } = users;
  const query = db
    .with(db.$with('noted').as(noteActivity))
    .select({ sessionId: sessions.id, userId: users.id, name, role, customerId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(isLive, isNull(users.disabledAt)))
    .prepare('live_session');

  return async (hash: string, isActivity: boolean) => {
    const [session] = await query.execute({ hash, isActivity, now: new Date().toISOString() });
    return session;
  };
}
