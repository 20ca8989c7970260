/**
 * The device database's history: one list of statements for each version. Once released, an entry
 * is never changed, because phones with unsent work have already run it.
 */
export const migrations: string[][] = [
  [
    `CREATE TABLE cached_queries (
      account_id TEXT NOT NULL,
      query_key TEXT NOT NULL,
      data TEXT NOT NULL,
      updated_at INTEGER NOT NULL,
      app_version TEXT NOT NULL,
      PRIMARY KEY (account_id, query_key)
    )`,
    `CREATE TABLE outbox (
      position INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      account_id TEXT,
      lane TEXT NOT NULL,
      kind TEXT NOT NULL,
      body TEXT NOT NULL,
      queued_at TEXT NOT NULL,
      failures INTEGER NOT NULL DEFAULT 0,
      parked INTEGER NOT NULL DEFAULT 0,
      refusal TEXT NOT NULL DEFAULT 'null'
    )`,
    `CREATE TABLE filed_reports (
      report_id TEXT PRIMARY KEY,
      account_id TEXT,
      token TEXT,
      claim TEXT NOT NULL
    )`,
  ],
];
