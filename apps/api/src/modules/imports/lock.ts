import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { only, type Database, type Transaction } from '../../db/engine';

const LOCK = sql`hashtext('imports')`;
const POLL_MS = 500;

/** One file is written at a time, since two would lock the same policies in different orders. */
export async function lockImports(transaction: Transaction) {
  await transaction.execute(sql`select pg_advisory_xact_lock(${LOCK})`);
}

async function isImporting(db: Database) {
  const { rows } = await db.execute<{ isFree: boolean }>(
    sql`select pg_try_advisory_xact_lock_shared(${LOCK}) as "isFree"`,
  );
  return !only(rows).isFree;
}

/** Resolves once no process is writing a file. It holds no connection while it waits. */
export async function afterImports(db: Database) {
  while (await isImporting(db)) await sleep(POLL_MS);
}
