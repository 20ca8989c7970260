import { setTimeout as sleep } from 'node:timers/promises';
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import type { Delivery, Push, Pusher } from './pusher';

/** Expo takes 600 a second from a project. At this pace six processes stay inside that. */
const MS_PER_PUSH = 10;

function toMessage({ token, title, data }: Push): ExpoPushMessage {
  // Android shows a notification only on a channel that the app has made.
  return { to: token, title, data, sound: 'default', priority: 'high', channelId: 'default' };
}

/** Expo's own message is left out, because it quotes the token. */
function toFailure({ details }: ExpoPushErrorReceipt): Delivery {
  const reason = details?.error ?? 'Unknown';
  if (reason === 'DeviceNotRegistered') return { fate: 'unregistered' };
  const isPassing = ['MessageRateExceeded', 'ExpoError', 'ProviderError'].includes(reason);
  return isPassing ? { fate: 'try_again' } : { fate: 'refused', reason };
}

export function expoPusher(accessToken?: string): Pusher {
  let client: Promise<Expo> | undefined;
  const connect = () =>
    (client ??= import('expo-server-sdk').then(({ Expo }) => new Expo({ accessToken })));

  let freeAt = 0;
  async function waitForTurn(count: number) {
    const now = performance.now();
    const startAt = Math.max(freeAt, now);
    freeAt = startAt + count * MS_PER_PUSH;
    await sleep(startAt - now);
  }

  return {
    async send(pushes) {
      const expo = await connect();
      const deliveries: Delivery[] = [];
      for (const chunk of expo.chunkPushNotifications(pushes.map(toMessage))) {
        await waitForTurn(chunk.length);
        for (const ticket of await expo.sendPushNotificationsAsync(chunk)) {
          deliveries.push(
            ticket.status === 'ok' ? { fate: 'accepted', receiptId: ticket.id } : toFailure(ticket),
          );
        }
      }
      return deliveries;
    },

    async readReceipts(receiptIds) {
      const expo = await connect();
      const deliveries: Delivery[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const receipts = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const receiptId of chunk) {
          const receipt = receipts[receiptId];
          if (!receipt) deliveries.push({ fate: 'accepted', receiptId });
          else
            deliveries.push(receipt.status === 'ok' ? { fate: 'delivered' } : toFailure(receipt));
        }
      }
      return deliveries;
    },
  };
}
