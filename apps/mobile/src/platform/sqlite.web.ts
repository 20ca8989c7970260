import { openAsync, type DB } from '@op-engineering/op-sqlite';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_FOR_LOCK_MS = 1500;

/**
 * Only one tab can have the files open, and SQLite tries to delete them when it fails to open them.
 * So a tab first takes a lock, which it holds until it closes.
 */
function takeLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('device-database', { signal: AbortSignal.timeout(WAIT_FOR_LOCK_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

let connection: Promise<DB> | undefined;

export async function openSqlite(): Promise<DB | null> {
  if (!connection && (await takeLock())) connection = openAsync({ name: 'device.sqlite' });
  return connection ?? null;
}
