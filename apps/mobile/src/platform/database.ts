import type { DB } from '@op-engineering/op-sqlite';
import { openSqlite } from './sqlite';

export type { DB as Database, Scalar } from '@op-engineering/op-sqlite';

export class DatabaseInUseError extends Error {
  override readonly name = 'DatabaseInUseError';
}

let queue: Promise<unknown> = Promise.resolve();

/** There is one connection, so work takes turns: none may land inside another's transaction. */
export function inTurn<Result>(work: (database: DB) => Promise<Result>): Promise<Result> {
  const result = queue.then(async () => {
    const database = await openSqlite();
    if (!database) throw new DatabaseInUseError('Another tab has the database open');
    return work(database);
  });
  queue = result.catch(() => {});
  return result;
}
