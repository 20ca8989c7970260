import { addDays, dateIn, daysBetween } from '@insurance/domain/dates';
import { ratings } from '@insurance/domain/feedback';
import { and, count, eq, gte, inArray, sql, sum } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { feedback, feedbackTallies as tallies } from '../../db/schema/feedback';

const A_MONDAY = '2001-01-01';

/** Stores answers, and counts each in its week. */
export async function addFeedback(
  { insurer }: Context,
  transaction: Transaction,
  answers: (typeof feedback.$inferInsert)[],
) {
  const added = await transaction.insert(feedback).values(answers).returning({ id: feedback.id });
  const ids = added.map(({ id }) => id);
  const { createdAt, topic, rating } = feedback;
  const weekOf = sql`date_trunc('week', ${createdAt} at time zone ${insurer.timeZone})::date`;
  const counted = transaction
    .select({ weekOf: weekOf.as('week'), topic, rating, answers: count().as('answers') })
    .from(feedback)
    .where(inArray(feedback.id, ids))
    .groupBy(sql`week`, topic, rating);
  await transaction
    .insert(tallies)
    .select(counted)
    .onConflictDoUpdate({
      target: [tallies.weekOf, tallies.topic, tallies.rating],
      set: { answers: sql`${tallies.answers} + excluded.answers` },
    });
}

/** How many of each rating came in each week, Monday to Sunday in the insurer's time zone. */
export async function ratingsByWeek(
  { db, insurer }: Context,
  { weeks, topic }: { weeks: number; topic?: string },
) {
  const today = dateIn(insurer.timeZone);
  const first = addDays(today, -(daysBetween(A_MONDAY, today) % 7) - 7 * (weeks - 1));
  const totals = await db
    .select({
      week: tallies.weekOf,
      rating: tallies.rating,
      answers: sum(tallies.answers).mapWith(Number),
    })
    .from(tallies)
    .where(and(gte(tallies.weekOf, first), topic ? eq(tallies.topic, topic) : undefined))
    .groupBy(tallies.weekOf, tallies.rating);

  return Array.from({ length: weeks }, (_, index) => {
    const weekOf = addDays(first, 7 * index);
    const ofWeek = totals.filter(({ week }) => week === weekOf);
    const counts = ratings.map(
      (stars) => ofWeek.find(({ rating }) => rating === stars)?.answers ?? 0,
    );
    return { weekOf, counts };
  });
}
