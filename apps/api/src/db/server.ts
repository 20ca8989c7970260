import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';
import { drizzleOptions, type Connection } from './engine';
import { migrationOptions, refuseNewerDatabase } from './migrations';

const LONGEST_WAIT_FOR_CONNECTION_MS = 10_000;

export async function connectToServer(url: string, size: number, log: Logger): Promise<Connection> {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: LONGEST_WAIT_FOR_CONNECTION_MS,
    keepAlive: true,
  });
  // A connection that drops emits an error, which ends the process unless somebody listens.
  const noteLoss = (err: Error) => log.warn({ err }, 'lost a database connection');
  pool.on('connect', (client) => client.on('error', noteLoss));
  pool.on('error', () => undefined);

  const db = drizzle(pool, drizzleOptions);
  try {
    await alone(pool, async () => {
      await refuseNewerDatabase(db);
      await migrate(db, migrationOptions);
    });
  } catch (error) {
    await pool.end();
    throw error;
  }

  // Drizzle's own version never gives the connection back if BEGIN fails, as it does on a restart.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, drizzleOptions).transaction(work, config);
    } finally {
      client.release();
    }
  };

  return {
    db,
    async executeSql(text, values) {
      const results = [await pool.query<object>(text, values)].flat();
      return { rows: results.flatMap((result) => result.rows) };
    },
    alone: (work) => alone(pool, work),
    waiting: () => pool.waitingCount,
    close: () => pool.end(),
  };
}

async function alone<Result>(pool: pg.Pool, work: () => Promise<Result>): Promise<Result> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('setup'))");
    return await work();
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
