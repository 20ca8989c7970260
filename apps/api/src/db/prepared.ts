import { eq, sql, type Column } from 'drizzle-orm';
import type { Database } from './engine';

type Values = Record<string, string>;

interface Statement<Row> {
  execute(values: Values): Promise<Row[]>;
}

/**
 * For the reads that most requests make. Drizzle takes longer to write such a query than PostgreSQL
 * takes to answer it, so it is written and planned once. `name` must be unique.
 */
export function prepared<Row>(
  name: string,
  write: (db: Database) => { prepare(name: string): Statement<Row> },
) {
  const statements = new WeakMap<Database, Statement<Row>>();
  return (db: Database, values: Values) => {
    const statement = statements.get(db) ?? write(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/** The condition that a column holds the value of this name. */
export const isGiven = (column: Column, name: string) => eq(column, sql.placeholder(name));
