import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { demoNotices } from '../../db/schema/notices';
import type { Api } from '../../http/api';
import { newestFirst, pageOf, pageQuery } from '../../http/paging';
import { Problem } from '../../http/problem';

const channel = z.enum(demoNotices.channel.enumValues);

const sentNoticeSchema = z
  .object({
    id: z.string(),
    channel,
    recipient: z.string(),
    title: z.string(),
    body: z.string(),
    attachmentNames: z.array(z.string()),
    data: z.record(z.string(), z.string()).nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'SentNotice' });

export function sentRoutes(api: Api, context: Context) {
  api.get(
    '/staff/sent',
    {
      config: { access: ['handler'] },
      schema: {
        summary: 'In the demo only: the mail and push that would have been sent',
        querystring: pageQuery.extend({ channel: channel.optional() }),
        response: { 200: pageOf(sentNoticeSchema) },
      },
    },
    async ({ query }) => {
      if (context.settings.mode !== 'demo') throw new Problem('not_found');
      const page = newestFirst(demoNotices, query);
      const rows = await context.db
        .select()
        .from(demoNotices)
        .where(and(query.channel && eq(demoNotices.channel, query.channel), page.where))
        .orderBy(...page.orderBy)
        .limit(page.limit);
      return page.toPage(rows);
    },
  );
}
