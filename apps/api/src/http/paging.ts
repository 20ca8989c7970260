import { instant } from '@insurance/domain/fields';
import { desc, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../db/engine';
import { prepared, type Values, type Writer } from '../db/prepared';
import { Problem } from './problem';

export const pageQuery = z.object({
  cursor: z.string().max(300).optional().describe('The `nextCursor` of the page before'),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Cuts `limit + 1` rows down to a page. `keyOf` gives the values that the rows are sorted by. */
export function toPage<Row>(rows: Row[], { limit }: PageQuery, keyOf: (row: Row) => unknown[]) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null;
  return { items, nextCursor };
}

/** The sort values in a cursor. A cursor comes from outside, so they must fit `key`. */
export function readCursor<Key>({ cursor }: PageQuery, key: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Problem('invalid', { field: 'cursor' });
  }
}

const timeAndId = z.tuple([instant, z.guid()]);

type Dated = { createdAt: PgColumn; id: PgColumn };

const keyOfDated = (row: { createdAt: Date; id: string }) => [row.createdAt, row.id];
const isBefore = (table: Dated, time: unknown, id: unknown) =>
  sql`(${table.createdAt}, ${table.id}) < (${time}, ${id})`;

/** The clauses for the usual list, which needs an index on the two columns. */
export function newestFirst(table: Dated, query: PageQuery) {
  const after = readCursor(query, timeAndId);
  return {
    where: after && isBefore(table, ...after),
    orderBy: [desc(table.createdAt), desc(table.id)],
    limit: query.limit + 1,
    toPage: <Row extends { createdAt: Date; id: string }>(rows: Row[]) =>
      toPage(rows, query, keyOfDated),
  };
}

/** The same clauses with placeholders, which `preparedPages` fills. */
export function newestFirstGiven(table: Dated) {
  return {
    where: isBefore(table, sql.placeholder('afterTime'), sql.placeholder('afterId')),
    orderBy: [desc(table.createdAt), desc(table.id)],
    limit: sql.placeholder('limit'),
  };
}

/** A cursor that every row is before, so that one statement serves the first page too. */
const START = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

/** For the lists that most visits read. The statement takes its clauses from `newestFirstGiven`. */
export function preparedPages<Row extends { createdAt: Date; id: string }>(
  name: string,
  write: Writer<Row>,
) {
  const read = prepared(name, write);
  return async (db: Database, values: Values, query: PageQuery) => {
    const [afterTime, afterId] = readCursor(query, timeAndId) ?? START;
    const rows = await read(db, { ...values, afterTime, afterId, limit: query.limit + 1 });
    return toPage(rows, query, keyOfDated);
  };
}
