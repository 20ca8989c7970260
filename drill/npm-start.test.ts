import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchFolder, serve } from './support/production';

test('stopping npm stops the server that it started, and frees its folder', async () => {
  const DATA_DIR = scratchFolder();
  const server = await serve({ DATA_DIR }, ['npm', 'start']);
  const isLocked = () => existsSync(join(DATA_DIR, 'lock'));
  expect(isLocked()).toBe(true);

  await server.stop('SIGTERM');
  await expect.poll(isLocked, { timeout: 60_000 }).toBe(false);
});
