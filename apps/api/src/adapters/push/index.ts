import type { Database } from '../../db/engine';
import type { Settings } from '../../settings';
import { expoPusher } from './expo';
import { localPusher } from './local';
import type { Delivery, Pusher } from './pusher';

export type { Delivery, Pusher };

export async function openPusher(settings: Settings, db: Database): Promise<Pusher> {
  const { mode, EXPO_ACCESS_TOKEN } = settings;
  return mode === 'production' || EXPO_ACCESS_TOKEN
    ? expoPusher(EXPO_ACCESS_TOKEN)
    : localPusher(db);
}
