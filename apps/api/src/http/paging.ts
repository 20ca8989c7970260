import { instant } from '@insurance/domain/fields';
import { desc, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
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

/** The clauses for the usual list, which needs an index on the two columns. */
export function newestFirst(table: { createdAt: PgColumn; id: PgColumn }, query: PageQuery) {
  const after = readCursor(query, timeAndId);
  return {
    where: after && sql`(${table.createdAt}, ${table.id}) < (${after[0]}, ${after[1]})`,
    orderBy: [desc(table.createdAt), desc(table.id)],
    limit: query.limit + 1,
    toPage: <Row extends { createdAt: Date; id: string }>(rows: Row[]) =>
      toPage(rows, query, (row) => [row.createdAt, row.id]),
  };
}
