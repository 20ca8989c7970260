import { and, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { feedEvents } from '../../db/schema/feed';
import type { Api } from '../../http/api';
import { Problem } from '../../http/problem';
import { cutOffNow } from './cut-off';

const feedPageSchema = z
  .object({
    items: z.array(
      z.object({
        id: z.string().describe('The same whenever the event is read'),
        type: z.string(),
        at: z.date(),
        data: z.record(z.string(), z.unknown()),
      }),
    ),
    nextCursor: z
      .string()
      .describe('Store it with the effects of this page, and send it next time'),
    asOf: z
      .date()
      .nullable()
      .describe(
        'The `as_of` of an import that includes all up to here. Null while more pages wait.',
      ),
  })
  .meta({ id: 'FeedPage' });

export function feedRoutes(api: Api, { db }: Context) {
  api.get(
    '/feed',
    {
      config: { access: ['integration'] },
      schema: {
        summary: 'Everything that the policy system must learn, in order',
        querystring: z.object({
          cursor: z
            .string()
            .regex(/^\d{1,15}$/)
            .default('0'),
          limit: z.coerce.number().int().min(1).max(1000).default(500),
        }),
        response: { 200: feedPageSchema },
      },
    },
    async ({ query }) => {
      const after = Number(query.cursor);
      const cutOff = await cutOffNow(db);
      // After a restore from backup, such a cursor would skip new events without a word.
      if (after > cutOff.position) throw new Problem('feed_cursor_ahead', { field: 'cursor' });

      const upTo = Math.min(after + query.limit, cutOff.position);
      const events = await db
        .select()
        .from(feedEvents)
        .where(and(gt(feedEvents.position, after), lte(feedEvents.position, upTo)))
        .orderBy(feedEvents.position);
      return {
        items: events.map((event) => ({ ...event, id: event.eventId })),
        nextCursor: String(upTo),
        asOf: upTo === cutOff.position ? cutOff.asOf : null,
      };
    },
  );
}
