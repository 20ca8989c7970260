import type { QueryClient } from '@tanstack/react-query';
import { appVersion } from '../../platform/installation';
import { query, transaction } from '../storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** Only a query that asks to `persist` is ever written to the device. */
    queryMeta: { persist?: boolean };
  }
}

const MOST_QUERIES_KEPT = 200;

interface Row {
  query_key: string;
  data: string;
  updated_at: number;
}

async function restore(client: QueryClient, accountId: string) {
  const rows = await transaction(async (run) => {
    // Another version of the app may have expected other fields.
    await run('DELETE FROM cached_queries WHERE account_id <> ? OR app_version <> ?', [
      accountId,
      appVersion,
    ]);
    await run(
      `DELETE FROM cached_queries WHERE rowid NOT IN
        (SELECT rowid FROM cached_queries ORDER BY updated_at DESC LIMIT ${MOST_QUERIES_KEPT})`,
    );
    return run<Row>('SELECT query_key, data, updated_at FROM cached_queries');
  });
  for (const row of rows) {
    const key = JSON.parse(row.query_key);
    if (client.getQueryData(key) !== undefined) continue;
    client.setQueryData(key, JSON.parse(row.data), { updatedAt: row.updated_at });
  }
}

/** The cache is a convenience: where the database is full or in another tab, the app does without. */
const doWithout = () => {};

export function persistQueries(client: QueryClient, accountId: string) {
  const stop = client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { meta, queryHash, state } = event.query;
    if (!meta?.persist) return;
    query('INSERT OR REPLACE INTO cached_queries VALUES (?, ?, ?, ?, ?)', [
      accountId,
      queryHash,
      JSON.stringify(state.data),
      state.dataUpdatedAt,
      appVersion,
    ]).catch(doWithout);
  });
  return { stop, restored: restore(client, accountId).catch(doWithout) };
}

export const forgetQueries = (accountId: string) =>
  query('DELETE FROM cached_queries WHERE account_id = ?', [accountId]);
