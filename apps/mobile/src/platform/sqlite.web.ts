import { openAsync, type DB } from '@op-engineering/op-sqlite';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_FOR_LOCK_MS = 3000;

let hasWaited = false;

/**
 * Only one tab can have the files open, and SQLite tries to delete them when it fails to open them.
 * So a tab first takes a lock, which it holds until it closes.
 */
function takeLock(): Promise<boolean> {
  // Work takes turns, so in a second tab a wait for each piece would add up.
  const patience = hasWaited
    ? { ifAvailable: true }
    : { signal: AbortSignal.timeout(WAIT_FOR_LOCK_MS) };
  hasWaited = true;

  return new Promise((resolve) => {
    navigator.locks
      .request('device-database', patience, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

let connection: Promise<DB> | undefined;

export async function openSqlite(): Promise<DB | null> {
  if (!connection && (await takeLock())) connection = openAsync({ name: 'device.sqlite' });
  return connection ?? null;
}
