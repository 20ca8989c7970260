/** The importer's SQL is put together from this module's own names. A file's text arrives by COPY alone. */
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../../db/engine';

/** Past this many new rows, plans that were made for the table as it was are no longer safe. */
const ROWS_WORTH_NEW_STATISTICS = 1000;

export async function run<Row extends Record<string, unknown>>(
  transaction: Transaction,
  statement: string,
): Promise<Row[]> {
  return (await transaction.execute(sql.raw(statement))).rows as Row[];
}

/** `a, b` as `alias."a", alias."b"`. */
export function listOf(columns: string[], alias?: string): string {
  return columns.map((column) => `${alias ? `${alias}.` : ''}"${column}"`).join(', ');
}

export function sameIn(columns: string[], left: string, right: string): string {
  return columns.map((column) => `${left}."${column}" = ${right}."${column}"`).join(' and ');
}

/** A table for this transaction alone, with statistics on the columns by which it is joined. */
export async function materialise(
  transaction: Transaction,
  name: string,
  query: string,
  joinedBy: string,
) {
  await run(transaction, `create temp table ${name} on commit drop as ${query}`);
  await run(transaction, `analyze ${name} (${joinedBy})`);
}

export async function refreshStatistics(
  transaction: Transaction,
  table: string,
  columns: string[],
  newRows: number,
) {
  if (newRows <= ROWS_WORTH_NEW_STATISTICS) return;
  await run(transaction, `analyze ${table} (${listOf(columns)})`);
}
