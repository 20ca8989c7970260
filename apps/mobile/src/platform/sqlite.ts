import { open, type DB } from '@op-engineering/op-sqlite';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY_NAME = 'database-key';
const KEY_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function readKey(): string | null {
  try {
    return SecureStore.getItem(KEY_NAME, KEY_OPTIONS);
  } catch {
    // Android throws once its keystore has lost the key. If the store is only unavailable for now,
    // writing a new key throws as well, before anything has been deleted.
    return null;
  }
}

function makeKey(): string {
  const hex = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
  // In this form SQLCipher takes the key as it is, and skips a stretching that would slow each start.
  const key = `x'${hex}'`;
  SecureStore.setItem(KEY_NAME, key, KEY_OPTIONS);
  return key;
}

function openEncrypted(): DB {
  const options = { name: 'device.sqlite', encryptionKey: readKey() ?? makeKey() };
  const database = open(options);
  try {
    database.executeSync('SELECT count(*) FROM sqlite_master');
    return database;
  } catch (error) {
    if (!String(error).includes('not a database')) throw error;
    // A backup restored to another phone brings the file but not its key, so nobody can read it.
    database.delete();
    return open(options);
  }
}

let connection: DB | undefined;

/** Synchronous, so that a saved card can be on the first frame. */
export function sqliteNow(): DB {
  connection ??= openEncrypted();
  return connection;
}

/** Null where something else holds the database, which never happens on a phone. */
export const openSqlite = async (): Promise<DB | null> => sqliteNow();
