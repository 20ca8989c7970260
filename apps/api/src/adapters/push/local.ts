import type { Database } from '../../db/engine';
import { demoNotices } from '../../db/schema/notices';
import type { Pusher } from './pusher';

/** Sends nothing, and keeps each push for the console to show. */
export function localPusher(db: Database): Pusher {
  return {
    async send(pushes) {
      for (const { token, title, data } of pushes) {
        await db
          .insert(demoNotices)
          .values({ channel: 'push', recipient: token, title, body: '', data });
      }
      return pushes.map(() => ({ fate: 'delivered' }));
    },
    readReceipts: async (receiptIds) => receiptIds.map(() => ({ fate: 'delivered' })),
  };
}
