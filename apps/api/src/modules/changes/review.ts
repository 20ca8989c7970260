/** What happens to requests with nobody's hand on them: a move's day comes, a quote ages. */
import { addDays, dateIn } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import { and, eq, lte, not, or } from 'drizzle-orm';
import type { Transaction } from '../../db/engine';
import { changeRequests, quotes } from '../../db/schema/changes';
import type { Job } from '../../module';
import { lockPolicy } from '../policies';
import { moveHouse } from './apply';
import {
  columnsAfter,
  describeRequest,
  quoteIsStale,
  selectRequests,
  standingOf,
  updateRequest,
  type RequestRecord,
} from './requests';

const isMoving = eq(changeRequests.movePending, true);
const awaitsCustomer = and(eq(changeRequests.status, 'quoted'), not(changeRequests.needsQuote));

const isMovingDay = ({ row, policy }: RequestRecord) =>
  row.movePending && row.effectiveDate <= todayIn(policy.state);

/** Brings the requests of a locked policy up to date. Moves go first, since they make quotes stale. */
export async function reviewPolicy(transaction: Transaction, policyId: string) {
  const ofPolicy = eq(changeRequests.policyId, policyId);

  const moves = await selectRequests(transaction)
    .where(and(ofPolicy, isMoving))
    .orderBy(changeRequests.effectiveDate, changeRequests.endedAt);
  for (const { id, kind, payload } of moves.filter(isMovingDay).map(describeRequest)) {
    if (kind === 'address') await moveHouse(transaction, policyId, payload);
    await updateRequest(transaction, id, 'moved', { movePending: false });
  }

  for (const record of await selectRequests(transaction).where(and(ofPolicy, awaitsCustomer))) {
    const { id } = record.row;
    const { isStale, outcome } = standingOf(record);
    if (isStale) await updateRequest(transaction, id, 'stale', { needsQuote: true });
    if (outcome === 'expired') {
      await updateRequest(transaction, id, 'expired', columnsAfter('expire'));
    }
  }
}

export const reviewJob: Job = {
  name: 'review-change-requests',
  everySeconds: 60,
  timeLimitSeconds: 600,
  async run({ db }) {
    // No state's day is ahead of Guam's. Each policy's own day then decides.
    const latestToday = dateIn('Pacific/Guam');
    const hasRunOut = lte(quotes.goodThrough, addDays(latestToday, -1));
    const candidates = await selectRequests(db).where(
      or(
        and(isMoving, lte(changeRequests.effectiveDate, latestToday)),
        and(awaitsCustomer, or(hasRunOut, quoteIsStale)),
      ),
    );
    const due = candidates.filter(
      (record) => isMovingDay(record) || record.isStale || standingOf(record).outcome === 'expired',
    );

    for (const policyId of new Set(due.map(({ policy }) => policy.id))) {
      await db.transaction(async (transaction) => {
        await lockPolicy(transaction, policyId);
        await reviewPolicy(transaction, policyId);
      });
    }
  },
};
