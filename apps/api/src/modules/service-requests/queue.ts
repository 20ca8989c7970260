import { instant } from '@insurance/domain/fields';
import { serviceKinds, serviceStatuses } from '@insurance/domain/service';
import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/engine';
import { serviceRequests } from '../../db/schema/service-requests';
import { newestFirst, pageQuery, readCursor, toPage } from '../../http/paging';
import { describeForStaff, selectForStaff } from './requests';

export const queueQuery = pageQuery.extend({
  status: z.enum(serviceStatuses).default('sent'),
  kind: z.enum(serviceKinds).optional(),
  reference: z.string().max(40).optional().describe('Finds one request, whatever its status'),
});

const { kind, status, number, createdAt, id } = serviceRequests;
const canWait = sql`(${kind} = 'glass')`;
const placeInQueue = z.tuple([z.boolean(), instant, z.guid()]);

/** Open requests with roadside before glass and the oldest first. Ended ones with the newest first. */
export async function listQueue(db: Database, query: z.infer<typeof queueQuery>) {
  if (query.reference) {
    const digits = Number(/^\D*(\d{1,9})\s*$/.exec(query.reference)?.[1] ?? 0);
    const rows = await selectForStaff(db).where(eq(number, digits));
    return { items: rows.map(describeForStaff), nextCursor: null };
  }

  const isWanted = and(eq(status, query.status), query.kind && eq(kind, query.kind));
  if (query.status === 'done') {
    const page = newestFirst(serviceRequests, query);
    const rows = await selectForStaff(db)
      .where(and(isWanted, page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit);
    return page.toPage(rows.map(describeForStaff));
  }

  const after = readCursor(query, placeInQueue);
  const isLater =
    after && sql`(${canWait}, ${createdAt}, ${id}) > (${after[0]}, ${after[1]}, ${after[2]})`;
  const rows = await selectForStaff(db)
    .where(and(isWanted, isLater))
    .orderBy(canWait, createdAt, id)
    .limit(query.limit + 1);
  const requests = rows.map(describeForStaff);
  return toPage(requests, query, (row) => [row.kind === 'glass', row.createdAt, row.id]);
}
