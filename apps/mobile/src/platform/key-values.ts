/** Small texts that are read all at once at launch. */
import { inTurn } from './database';
import { sqliteNow } from './sqlite';

export function readValues(): Map<string, string> {
  const database = sqliteNow();
  database.executeSync(
    'CREATE TABLE IF NOT EXISTS key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  );
  const { rows } = database.executeSync('SELECT key, value FROM key_values');
  return new Map(rows.map((row) => [String(row.key), String(row.value)]));
}

export async function writeValue(key: string, value: string | null): Promise<void> {
  await inTurn((database) =>
    value === null
      ? database.execute('DELETE FROM key_values WHERE key = ?', [key])
      : database.execute('INSERT OR REPLACE INTO key_values VALUES (?, ?)', [key, value]),
  );
}

/** Reports what other windows of the app write. A phone has only the one. */
export function watchValues(_listener: (key: string, value: string | null) => void): void {}
