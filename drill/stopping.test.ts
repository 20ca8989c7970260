import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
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

test('a stopping server answers the request in hand, and does not wait on a silent connection', async () => {
  const server = await serve({ DATA_DIR: scratchFolder() });
  const open = () => connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
  const [silent, busy] = [open(), open()];
  await once(silent, 'connect');
  const headers = [
    'Host: localhost',
    'Content-Type: application/json',
    'Content-Length: 2',
    'Expect: 100-continue',
  ];
  busy.write(`POST /api/v1/auth/sign-out HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
  await once(busy, 'data');

  const stopped = server.stop();
  const isRefusing = () =>
    fetch(`${server.url}/api/v1/health`).then(
      ({ ok }) => !ok,
      () => true,
    );
  await expect.poll(isRefusing, { timeout: 10_000 }).toBe(true);
  busy.write('{}');
  expect(String(await once(busy, 'data'))).toMatch(/^HTTP\/1.1 204/);
  expect(await stopped).toBe(0);
});
