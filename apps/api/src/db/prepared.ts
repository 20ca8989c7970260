import { eq, sql, type Column } from 'drizzle-orm';
import type { Database } from './engine';

export type Values = Record<string, string | number | readonly string[]>;

interface Statement<Row> {
  execute(values: Values): Promise<Row[]>;
}

export type Writer<Row> = (db: Database) => { prepare(name: string): Statement<Row> };

/**
 * For the reads that most requests make. Drizzle takes longer to write such a query than PostgreSQL
 * takes to answer it, so it is written and planned once. `name` must be unique.
 */
export function prepared<Row>(name: string, write: Writer<Row>) {
  const statements = new WeakMap<Database, Statement<Row>>();
  return (db: Database, values: Values) => {
    const statement = statements.get(db) ?? write(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}

/** The condition that a column holds the value of this name. */
export const isGiven = (column: Column, name: string) => eq(column, sql.placeholder(name));

/**
 * The same for a list of texts. The subquery hides the list's length from PostgreSQL, which would
 * otherwise plan the statement anew for each short list.
 */
export const isAmongGiven = (column: Column, name: string) =>
  sql`${column} = any((select ${sql.placeholder(name)}::text[])::text[])`;
