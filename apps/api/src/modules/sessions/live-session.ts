import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { batched } from '../../db/batched';
import type { Database } from '../../db/engine';
import { isAmongGiven } from '../../db/prepared';
import { sessions, users } from '../../db/schema/users';

/** Activity is noted at most this often, so that a screen's burst of reads makes one write. */
const ACTIVITY_STEP_MS = 10_000;

const now = sql`${sql.placeholder('now')}::timestamptz`;
const ago = (ms: number) => sql`${now} - interval '${sql.raw(String(ms))} milliseconds'`;

/** A crash may then lose the last moment's activity, which can only end a session sooner. */
const commitWithoutWaitingForDisk = sql`set_config('synchronous_commit', 'off', true)`;

const isLive = gt(sessions.lastActiveAt, ago(IDLE_LIMIT_MS));

function noteActivity(db: Database) {
  const isWorthNoting = lte(sessions.lastActiveAt, ago(ACTIVITY_STEP_MS));
  // Waiting for a locked row would hold up the whole batch, and two batches could deadlock. Such a
  // session is being noted or ended already, or else its next request will be noted.
  const unlocked = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isAmongGiven(sessions.accessHash, 'activeHashes'), isLive, isWorthNoting))
    .for('no key update', { skipLocked: true });
  return db
    .update(sessions)
    .set({ lastActiveAt: now })
    .where(sql`${sessions.id} = any(array${unlocked})`)
    .returning({ setting: commitWithoutWaitingForDisk.as('setting') });
}

interface Use {
  hash: string;
  isActivity: boolean;
}

/** Every signed-in request begins here, so one prepared statement finds sessions and notes their use. */
export function liveSessionFinder(db: Database) {
  const { id: sessionId, accessHash } = sessions;
  const { id: userId, name, role, customerId } = users;
  const query = db
    .with(db.$with('noted').as(noteActivity(db)))
    .select({ accessHash, sessionId, userId, name, role, customerId })
    .from(sessions)
    .innerJoin(users, eq(userId, sessions.userId))
    .where(and(isAmongGiven(accessHash, 'hashes'), isLive, isNull(users.disabledAt)))
    .prepare('live_sessions');

  return batched(async (uses: readonly Use[]) => {
    const hashes = uses.map((use) => use.hash);
    const activeHashes = uses.filter((use) => use.isActivity).map((use) => use.hash);
    const rows = await query.execute({ hashes, activeHashes, now: new Date().toISOString() });
    return hashes.map((hash) => rows.find((row) => row.accessHash === hash));
  });
}
