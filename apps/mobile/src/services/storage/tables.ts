import { inTurn, type Database, type Scalar } from '../../platform/database';
import { migrations } from './migrations';

export type Query = <Row = never>(sql: string, params?: Scalar[]) => Promise<Row[]>;

function queryOn(database: Database): Query {
  return async <Row>(sql: string, params?: Scalar[]) => {
    const { rows } = await database.execute(sql, params);
    return rows as Row[];
  };
}

async function atomically<Result>(query: Query, work: (query: Query) => Promise<Result>) {
  await query('BEGIN');
  try {
    const result = await work(query);
    await query('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and then refuses to do it again.
    await query('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrate(query: Query) {
  const [row] = await query<{ user_version: number }>('SELECT * FROM pragma_user_version');
  const pending = migrations.slice(row?.user_version).flat();
  // Deleted rows are overwritten, so that signing out leaves nothing to be read from the file.
  await query('PRAGMA secure_delete = ON');
  if (pending.length === 0) return;
  await atomically(query, async () => {
    for (const statement of pending) await query(statement);
    await query(`PRAGMA user_version = ${migrations.length}`);
  });
}

let migrated = false;

function withTables<Result>(work: (query: Query) => Promise<Result>) {
  return inTurn(async (database) => {
    const query = queryOn(database);
    if (!migrated) await migrate(query);
    migrated = true;
    return work(query);
  });
}

export const query: Query = (sql, params) => withTables((run) => run(sql, params));

/** All or nothing. `work` must use the query that it is given: any other waits for it to end. */
export function transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
  return withTables((run) => atomically(run, work));
}
