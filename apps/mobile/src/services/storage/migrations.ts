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
  ],
];
