import { addDays, dateIn, daysBetween } from '@insurance/domain/dates';
import { ratings } from '@insurance/domain/feedback';
import { and, count, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { feedback } from '../../db/schema/feedback';

const A_MONDAY = '2001-01-01';

/** How many of each rating came in each week, Monday to Sunday in the insurer's time zone. */
export async function ratingsByWeek(
  { db, insurer: { timeZone } }: Context,
  { weeks, topic }: { weeks: number; topic?: string },
) {
  const today = dateIn(timeZone);
  const first = addDays(today, -(daysBetween(A_MONDAY, today) % 7) - 7 * (weeks - 1));
  const localTime = sql`${feedback.createdAt} at time zone ${timeZone}`;

  const tallies = await db
    .select({
      week: sql<string>`to_char(date_trunc('week', ${localTime}), 'YYYY-MM-DD')`.as('week'),
      rating: feedback.rating,
      answers: count(),
    })
    .from(feedback)
    .where(
      and(
        sql`${feedback.createdAt} >= ${first}::timestamp at time zone ${timeZone}`,
        topic ? eq(feedback.topic, topic) : undefined,
      ),
    )
    .groupBy(sql`week`, feedback.rating);

  return Array.from({ length: weeks }, (_, index) => {
    const weekOf = addDays(first, 7 * index);
    const ofWeek = tallies.filter(({ week }) => week === weekOf);
    const counts = ratings.map(
      (stars) => ofWeek.find(({ rating }) => rating === stars)?.answers ?? 0,
    );
    return { weekOf, counts };
  });
}
