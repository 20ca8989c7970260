import { feedbackFields } from '@insurance/domain/feedback';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { only } from '../../db/engine';
import { feedback } from '../../db/schema/feedback';
import { users } from '../../db/schema/users';
import type { Api } from '../../http/api';
import { customerOf } from '../../http/caller';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { spend, type Limit } from '../../http/limits';
import { newestFirst, pageOf, pageQuery } from '../../http/paging';
import { dateOut } from '../../http/wire';
import { addFeedback, ratingsByWeek } from './ratings';

const sending: Limit = { name: 'feedback', tries: 30, minutes: 60 };

const feedbackSchema = z
  .object({
    id: z.string(),
    rating: z.int(),
    topic: z.string(),
    comment: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'Feedback' });

const staffFeedbackSchema = feedbackSchema
  .extend({ customerId: z.string().nullable(), customerName: z.string().nullable() })
  .meta({ id: 'StaffFeedback' });

const weekSchema = z
  .object({
    weekOf: dateOut.describe('Its Monday'),
    counts: z.array(z.int()).describe('How many ratings of 1, 2, 3, 4 and 5'),
  })
  .meta({ id: 'RatingsWeek' });

const byTopic = { topic: feedbackFields.shape.topic.optional() };

export function feedbackRoutes(api: Api, context: Context) {
  const { db } = context;

  api.post(
    '/feedback',
    {
      config: { access: ['customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Send a rating and a comment',
        body: feedbackFields,
        response: { 201: feedbackSchema },
      },
    },
    async (request, reply) => {
      const { userId } = customerOf(request);
      const attempt = attemptOf(request);
      if (!(await madeEarlier(db, attempt))) await spend(db, sending, userId);

      const { id } = await createOnce(db, attempt, (transaction, id) =>
        addFeedback(context, transaction, [{ ...request.body, id, userId }]),
      );
      reply.status(201);
      return only(await db.select().from(feedback).where(eq(feedback.id, id)));
    },
  );

  api.get(
    '/staff/feedback',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Feedback, newest first',
        querystring: pageQuery.extend({
          ...byTopic,
          rating: z.coerce.number().int().min(1).max(5).optional(),
        }),
        response: { 200: pageOf(staffFeedbackSchema) },
      },
    },
    async ({ query }) => {
      const page = newestFirst(feedback, query);
      const author = { customerId: users.customerId, customerName: users.name };
      const rows = await db
        .select({ ...getTableColumns(feedback), ...author })
        .from(feedback)
        .leftJoin(users, eq(users.id, feedback.userId))
        .where(
          and(
            page.where,
            query.topic ? eq(feedback.topic, query.topic) : undefined,
            query.rating ? eq(feedback.rating, query.rating) : undefined,
          ),
        )
        .orderBy(...page.orderBy)
        .limit(page.limit);
      return page.toPage(rows);
    },
  );

  api.get(
    '/staff/feedback/ratings',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Ratings by week, earliest first',
        querystring: z.object({
          ...byTopic,
          weeks: z.coerce.number().int().min(1).max(104).default(26),
        }),
        response: { 200: z.array(weekSchema) },
      },
    },
    ({ query }) => ratingsByWeek(context, query),
  );
}
