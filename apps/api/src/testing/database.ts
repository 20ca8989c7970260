import { randomUUID } from 'node:crypto';
import { cp, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { inject } from 'vitest';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Races show only on a real server: PGlite has one connection. */
export const isOnServer = Boolean(serverUrl);

async function onServer(statement: string, url = serverUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a new, empty database, and the way to be rid of it. */
export async function emptyDatabase() {
  const DATA_DIR = await mkdtemp(join(inject('scratch'), 'data-'));
  if (!serverUrl) {
    await cp(join(inject('scratch'), 'empty'), join(DATA_DIR, 'database'), { recursive: true });
    return { environment: { DATA_DIR }, drop: async () => {} };
  }

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  return {
    environment: { DATA_DIR, DEMO: '1', DATABASE_URL: new URL(`/${name}`, serverUrl).href },
    drop: () => onServer(`drop database ${name} with (force)`),
  };
}

export async function restore({ DATABASE_URL, DATA_DIR }, dump: string) {
  if (DATABASE_URL) return onServer(dump, DATABASE_URL);
  const pglite = await PGlite.create(join(DATA_DIR, 'database'));
  await pglite.exec(dump).finally(() => pglite.close());
}
