/**
 * The policy system posts what it reads in the feed, and its next import says up to when (`as_of`).
 * For that to be exact, no transaction may straddle a cut-off: writers share a lock from the moment
 * that they take their time until they commit, and a cut-off is made while nobody holds it.
 */
import { sql } from 'drizzle-orm';
import { only, type Database, type Transaction } from '../../db/engine';
import { feedCutOff, feedEvents } from '../../db/schema/feed';
import type { Job } from '../../module';

const LOCK = sql`hashtext('feed')`;

async function lastCutOff(db: Database) {
  const [cutOff] = await db.select().from(feedCutOff);
  return cutOff ?? { position: 0, asOf: new Date(0) };
}

/** Processes' clocks differ a little, so a time is never taken at its word against a stored one. */
const latest = (...times: number[]) => new Date(Math.max(Date.now(), ...times));

const bookTimes = new WeakMap<Transaction, Date>();

/** The one instant at which all of a transaction counts as having happened, for `as_of`. */
export async function bookTime(transaction: Transaction): Promise<Date> {
  const known = bookTimes.get(transaction);
  if (known) return known;

  await transaction.execute(sql`select pg_advisory_xact_lock_shared(${LOCK})`);
  const time = latest((await lastCutOff(transaction)).asOf.getTime());
  bookTimes.set(transaction, time);
  return time;
}

/** Gives every committed event its place in the feed, and moves the cut-off past them. */
export function cutOffNow(db: Database) {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(${LOCK})`);
    const last = await lastCutOff(transaction);

    const placed = await transaction.execute<{ count: number; latestMs: number | null }>(sql`
      with placed as (
        update ${feedEvents} event set position = ${last.position} + next.place
        from (select id, row_number() over (order by id) as place
              from ${feedEvents} where position is null) next
        where event.id = next.id
        returning event.at
      )
      select count(*)::int, (extract(epoch from max(at)) * 1000)::float8 as "latestMs" from placed`);
    const { count, latestMs } = only(placed.rows);

    const cutOff = {
      position: last.position + count,
      asOf: latest(last.asOf.getTime(), (latestMs ?? 0) + 1),
    };
    await transaction.delete(feedCutOff);
    await transaction.insert(feedCutOff).values(cutOff);
    return cutOff;
  });
}

/** Writers wait while a cut-off is made, so events never pile up for one, even with no reader. */
export const cutOffJob: Job = {
  name: 'cut-off-feed',
  everySeconds: 60,
  async run({ db }) {
    await cutOffNow(db);
  },
};
