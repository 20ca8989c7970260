/** Runs a command with `TEST_DATABASE_URL` set to a PostgreSQL server that lasts as long as it does. */
import { startPostgres } from './postgres';
import { run } from './run';

const postgres = await startPostgres('fsync=off');
try {
  await run(process.argv.slice(2).join(' '), { TEST_DATABASE_URL: postgres.url });
} finally {
  await postgres.remove();
}
