import type { Translated } from '@insurance/domain/language';
import { and, eq, inArray } from 'drizzle-orm';
import type { Delivery } from '../../adapters/push';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/engine';
import { pushTokens } from '../../db/schema/notices';
import { users } from '../../db/schema/users';
import type { Job } from '../../module';

interface Notice {
  /** A customer's devices, or the one device (by its hash) on which a guest made a report. */
  to: { customerId: string } | { device: string };
  /** Shows on a locked screen, so it holds nothing personal. */
  title: Translated;
  data: { type: string } & Record<string, string>;
}

function devicesOf(db: Database, to: Notice['to']) {
  const devices = db
    .select({ token: pushTokens.token, language: pushTokens.language })
    .from(pushTokens);
  if ('device' in to) return devices.where(eq(pushTokens.device, to.device));
  return devices
    .innerJoin(users, eq(users.id, pushTokens.userId))
    .where(and(eq(users.customerId, to.customerId), eq(users.notificationsEnabled, true)));
}

/** For sends that fail for one device, and for receipts that are not ready. */
const MOST_ROUNDS = 4;
const RETRY_SECONDS = 60;
/** As long as Expo says to wait. */
const RECEIPT_SECONDS = 15 * 60;

interface Round {
  notice: Notice;
  round: number;
}

/** Acts on what the push service said about each of `tokens`. */
async function followUp(
  { db, jobs, log }: Context,
  { notice, round }: Round,
  tokens: string[],
  deliveries: Delivery[],
) {
  const tokensThatAre = (fate: Delivery['fate']) =>
    tokens.filter((_, place) => deliveries[place]?.fate === fate);
  const receiptIds = deliveries.flatMap((each) => (each.fate === 'accepted' ? each.receiptId : []));
  for (const each of deliveries) {
    if (each.fate === 'refused') log.warn({ reason: each.reason }, 'push refused');
  }

  await db.transaction(async (transaction) => {
    const dead = tokensThatAre('unregistered');
    await transaction.delete(pushTokens).where(inArray(pushTokens.token, dead));
    if (round >= MOST_ROUNDS) return;

    const next = { notice, round: round + 1 };
    const only = tokensThatAre('try_again');
    if (only.length > 0) {
      const afterSeconds = RETRY_SECONDS * 2 ** round;
      await jobs.enqueue(transaction, pushJob, { ...next, only }, { afterSeconds });
    }
    if (receiptIds.length > 0) {
      const payload = { ...next, receiptIds, tokens: tokensThatAre('accepted') };
      await jobs.enqueue(transaction, receiptsJob, payload, { afterSeconds: RECEIPT_SECONDS });
    }
  });
}

export const pushJob: Job<Round & { only?: string[] }> = {
  name: 'send-push',
  async run(context, { only, ...round }) {
    const { to, title, data } = round.notice;
    // Looked up only now, so that a device which has signed out since gets nothing.
    const devices = await devicesOf(context.db, to);
    const pushes = devices
      .filter(({ token }) => only?.includes(token) ?? true)
      .map(({ token, language }) => ({ token, title: title[language], data }));
    if (pushes.length === 0) return;

    const tokens = pushes.map(({ token }) => token);
    await followUp(context, round, tokens, await context.pusher.send(pushes));
  },
};

export const receiptsJob: Job<Round & { tokens: string[]; receiptIds: string[] }> = {
  name: 'read-push-receipts',
  async run(context, { tokens, receiptIds, ...round }) {
    await followUp(context, round, tokens, await context.pusher.readReceipts(receiptIds));
  },
};

/** Sends a push notification once the transaction commits. */
export function sendPush({ jobs }: Context, transaction: Transaction, notice: Notice) {
  return jobs.enqueue(transaction, pushJob, { notice, round: 0 });
}

/** To whoever made a claim or request: their account, or the device on which a guest made it. */
export async function pushToReporter(
  context: Context,
  transaction: Transaction,
  { customerId, device }: { customerId: string | null; device: string | null },
  news: Omit<Notice, 'to'>,
) {
  if (customerId) await sendPush(context, transaction, { ...news, to: { customerId } });
  else if (device) await sendPush(context, transaction, { ...news, to: { device } });
}
