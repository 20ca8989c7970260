import { optionalText } from '@insurance/domain/fields';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { auditEntries } from '../../db/schema/audit';
import type { Api } from '../../http/api';
import { newestFirst, pageOf, pageQuery } from '../../http/paging';
import { recordId } from '../../http/wire';

const auditEntrySchema = z
  .object({
    id: z.string(),
    actorId: z.string().nullable().describe("Null for the insurer's systems"),
    actorName: z.string(),
    action: z.string(),
    subjectId: z.string(),
    detail: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });

export function auditRoutes(api: Api, { db }: Context) {
  api.get(
    '/staff/audit',
    {
      config: { access: ['admin'] },
      schema: {
        summary: "What staff and the insurer's systems did, newest first",
        querystring: pageQuery.extend({
          actorId: recordId.optional(),
          subjectId: optionalText(200).optional().describe('The id of a claim or other record'),
        }),
        response: { 200: pageOf(auditEntrySchema) },
      },
    },
    async ({ query }) => {
      const page = newestFirst(auditEntries, query);
      const byActor = query.actorId ? eq(auditEntries.actorId, query.actorId) : undefined;
      const bySubject = query.subjectId ? eq(auditEntries.subjectId, query.subjectId) : undefined;
      const rows = await db
        .select()
        .from(auditEntries)
        .where(and(byActor, bySubject, page.where))
        .orderBy(...page.orderBy)
        .limit(page.limit);
      return page.toPage(rows);
    },
  );
}
