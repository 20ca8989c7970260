import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** Setting up an empty PGlite takes seconds, so it is done once and each test file gets a copy. */
export default async function setup({ provide }) {
  const scratch = await mkdtemp(join(tmpdir(), 'insurance-test-'));
  if (!process.env.TEST_DATABASE_URL) {
    await (await PGlite.create(join(scratch, 'empty'))).close();
  }
  provide('scratch', scratch);
  return () => rm(scratch, { recursive: true, force: true });
}
