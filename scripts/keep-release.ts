/** Dumps this release's demo database, as a fixture that every later release must open. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import manifest from '../package.json' with { type: 'json' };
import { postgresProgram, startPostgres } from './postgres';
import { spawnServer } from './server-process';

const postgres = await startPostgres();
const DATA_DIR = mkdtempSync(join(tmpdir(), 'insurance-release-'));
try {
  const server = await spawnServer({ DEMO: '1', DATABASE_URL: postgres.url, DATA_DIR });
  await server.stop();

  // Thousands of places would make it large, and show no more than a few do.
  const fewPlaces =
    'delete from places where id not in (select id from places order by id limit 5)';
  execFileSync(postgresProgram('psql'), ['--quiet', '--command', fewPlaces, postgres.url]);

  const dump = execFileSync(postgresProgram('pg_dump'), ['--inserts', '--no-owner', postgres.url]);
  // Without the dump's comments, and the commands that only psql knows.
  const statements = String(dump).replace(/^\n*(--.*|\\(un)?restrict .*)\n+/gm, '');
  writeFileSync(`apps/api/src/db/testing/releases/${manifest.version}.sql`, statements);
} finally {
  await postgres.remove();
  rmSync(DATA_DIR, { recursive: true });
}
