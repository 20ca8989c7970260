import type { Database } from '../../db/connection';
import type { Settings } from '../../settings';
import { localPusher } from './local';
import type { Push, Pusher } from './pusher';

export type { Push, Pusher };

export async function openPusher(_settings: Settings, db: Database): Promise<Pusher> {
  return localPusher(db);
}
