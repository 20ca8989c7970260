import type { Translated } from '@insurance/domain/language';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../db/connection';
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

export const pushJob: Job<Notice> = {
  name: 'send-push',
  async run({ db, pusher }, { to, title, data }) {
    // Looked up only now, so that a device which has signed out since gets nothing.
    const devices = await devicesOf(db, to);
    await pusher.send(
      devices.map(({ token, language }) => ({ token, title: title[language], data })),
    );
  },
};

/** Sends a push notification once the transaction commits. */
export function sendPush({ jobs }: Context, transaction: Transaction, notice: Notice) {
  return jobs.enqueue(transaction, pushJob, notice);
}
