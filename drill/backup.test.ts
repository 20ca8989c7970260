import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bookFile, policyAt } from '../bench/support/book';
import { freePort, postgresProgram, startPostgres } from '../scripts/postgres';
import { newCaller, photoForm, readFeed, reportOn } from './support/caller';
import { scratchFolder, serve, startSurroundings } from './support/production';

test('a backup, restored as docs/deploy.md says, gives the same answers', async () => {
  const { mail, environment } = await startSurroundings();
  const folder = scratchFolder();
  const inFolder = (name: string) => join(folder, name);
  const METRICS_PORT = String(await freePort());
  let server = await serve({ ...environment, FILES_DIR: inFolder('files'), METRICS_PORT });
  const device = newCaller(() => server.url);
  const integration = device.withToken(environment.INTEGRATION_API_KEY);

  for (const kind of ['policies', 'vehicles', 'drivers', 'coverages']) {
    await integration.post(`/imports/${kind}`, new Blob([...bookFile(kind, 20)]));
  }
  const { policy_number: policyNumber, holder_email } = policyAt(0);
  await device.post('/auth/activation/code', { policyNumber });
  const code = (await mail.firstTo(holder_email)).text.match(/\d{4} ?\d{4}/)[0];
  const session = await device.post('/auth/activation', {
    policyNumber,
    code,
    password: 'lantern orchard pickle drum',
  });
  const customer = device.withToken(session.accessToken);

  const [{ id: policyId }] = await customer.get('/policies');
  const payment = await customer.post('/payments', {
    policyId,
    amount: '20.00',
    method: 'card',
    paymentToken: 'pm_card_visa',
  });
  const claim = await customer.post('/claims', reportOn(policyNumber));
  const photo = await customer.post(`/claims/${claim.id}/photos`, await photoForm());
  const [driver] = (await customer.get(`/policies/${policyId}`)).drivers;

  const paths = [
    '/policies',
    `/policies/${policyId}`,
    `/payments/${payment.id}`,
    `/claims/${claim.id}`,
    photo.url,
  ];
  const answers = async () => ({
    customer: await Promise.all(paths.map(customer.get)),
    licence: await integration.post(`/staff/drivers/${driver.id}/reveal-licence`),
    feed: await readFeed(integration),
  });
  const before = await answers();

  const metrics = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(metrics).toContain('route="/api/v1/payments",status="201"} 1');
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('http_request');

  // The database first, while the server runs: a file is always stored before the row that names it.
  const dump = inFolder('database.dump');
  execFileSync(postgresProgram('pg_dump'), [
    '--format=custom',
    `--file=${dump}`,
    environment.DATABASE_URL,
  ]);
  cpSync(inFolder('files'), inFolder('restored-files'), { recursive: true });
  await server.stop();
  rmSync(inFolder('files'), { recursive: true });

  const empty = await startPostgres();
  onTestFinished(empty.remove);
  execFileSync(postgresProgram('pg_restore'), [
    '--no-owner',
    '--single-transaction',
    `--dbname=${empty.url}`,
    dump,
  ]);

  const restored = {
    ...environment,
    DATABASE_URL: empty.url,
    FILES_DIR: inFolder('restored-files'),
  };
  await expect(
    serve({ ...restored, ENCRYPTION_KEY: 'another key that is just as long as it' }),
  ).rejects.toThrow();
  server = await serve(restored);
  expect(await answers()).toEqual(before);

  await customer.post(`/claims/${claim.id}/messages`, { body: 'Still there?' });
  expect((await readFeed(integration, before.feed.cursor)).events).toMatchObject([
    { type: 'claim.message_added' },
  ]);
});
