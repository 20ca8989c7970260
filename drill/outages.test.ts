import { setTimeout as sleep } from 'node:timers/promises';
import { fromDecimal } from '@insurance/domain/money';
import fc from 'fast-check';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { bookFile, policyAt } from '../bench/support/book';
import { freePort } from '../scripts/postgres';
import { newCaller, photoForm, readFeed, reportOn } from './support/caller';
import { scratchFolder, serve, startSurroundings } from './support/production';
import { startStorage } from './support/storage';

const KILLS = 50;
const PEOPLE_AT_ONCE = 8;
const BOOK_SIZE = 5000;

/** One person pays a bill and reports a loss, and the insurer answers. Returns what was acknowledged. */
async function visit(index: number, pickServer, integration) {
  const { policy_number: policyNumber, zip } = policyAt(index);
  const device = newCaller(pickServer);

  const { token, bills } = await device.post('/express-pay/lookup', { policyNumber, zip });
  const bill = bills.find((candidate) => policyNumber.endsWith(candidate.policyNumber.slice(-4)));
  const receiptEmail = `payer${index}@example.com`;
  const card = { method: 'card', paymentToken: `pm_card_visa__${index}`, receiptEmail };
  const payment = await device
    .withToken(token)
    .post('/payments', { policyId: bill.policyId, amount: '12.34', ...card });

  const claim = await device.post('/claims', reportOn(policyNumber));
  const reporter = device.withToken(claim.token);
  const message = await reporter.post(`/claims/${claim.id}/messages`, {
    body: 'When can you call?',
  });
  const photo = await reporter.post(`/claims/${claim.id}/photos`, await photoForm());
  const reply = await integration.post(`/staff/claims/${claim.id}/messages`, { body: 'Today.' });
  return {
    device,
    policyNumber,
    zip,
    bill,
    receiptEmail,
    payment,
    reporter,
    claim,
    message,
    photo,
    reply,
  };
}

test('nothing acknowledged is lost or doubled while processes, database, storage and mail fail', async () => {
  const { postgres, mail, stripe, environment } = await startSurroundings();
  const storage = await startStorage(scratchFolder());
  onTestFinished(storage.stop);

  const ports = [String(await freePort()), String(await freePort())];
  const start = (PORT) => serve({ ...environment, ...storage.environment, PORT });
  const servers = await Promise.all(ports.map(start));
  let turn = 0;
  const pickServer = () => servers[turn++ % 2].url;
  const integration = newCaller(pickServer, environment.INTEGRATION_API_KEY);
  await integration.post('/imports/policies', new Blob([...bookFile('policies', BOOK_SIZE)]));

  let isCalm = false;
  let nextIndex = 0;
  const visits = [];
  async function keepVisiting() {
    while (!isCalm && nextIndex < BOOK_SIZE) {
      visits.push(await visit(nextIndex++, pickServer, integration));
      await sleep(500);
    }
  }

  const feed = { cursor: '0', events: [] };
  async function catchUp() {
    const { events, cursor } = await readFeed(integration, feed.cursor);
    feed.events.push(...events);
    feed.cursor = cursor;
  }
  async function keepReading() {
    for (; !isCalm; await sleep(500)) await catchUp();
  }

  async function restartDatabase() {
    await postgres.crash();
    await sleep(3000);
    await postgres.start();
    await integration.get('/health/ready');
  }
  const outages = {
    8: () => (mail.isAway = true),
    16: () => (mail.isAway = false),
    20: restartDatabase,
    28: storage.freeze,
    36: storage.thaw,
    42: restartDatabase,
  };
  async function causeTrouble() {
    const kill = fc.tuple(fc.nat(1), fc.nat(1500));
    const kills = fc.sample(kill, {
      numRuns: KILLS,
      seed: Number(process.env.SEED ?? 1),
      unbiased: true,
    });
    for (const [round, [victim, waitMs]] of kills.entries()) {
      await outages[round]?.();
      await sleep(waitMs);
      // Null means that it was still running: no outage may end a process by itself.
      expect(await servers[victim].stop('SIGKILL')).toBeNull();
      servers[victim] = await start(ports[victim]);
    }
  }

  const people = Array.from({ length: PEOPLE_AT_ONCE }, keepVisiting);
  await Promise.all([causeTrouble().finally(() => (isCalm = true)), keepReading(), ...people]);
  expect(visits.length).toBeGreaterThan(KILLS);

  // A job that died with its process is taken up again once its time limit has passed.
  const withoutReceipt = () =>
    visits.filter(({ receiptEmail }) => mail.allTo(receiptEmail).length === 0).length;
  await expect.poll(withoutReceipt, { timeout: 420_000, interval: 1000 }).toBe(0);
  await catchUp();

  let repeatedMails = 0;
  for (const {
    device,
    policyNumber,
    zip,
    bill,
    receiptEmail,
    payment,
    reporter,
    claim,
    message,
    photo,
    reply,
  } of visits) {
    expect(await device.withToken(payment.token).get(`/payments/${payment.id}`)).toMatchObject({
      status: 'authorised',
    });
    const { bills } = await device.post('/express-pay/lookup', { policyNumber, zip });
    const { amountDue } = bills.find(({ policyId }) => policyId === bill.policyId);
    expect(fromDecimal(bill.amountDue) - fromDecimal(amountDue)).toBe(1234);

    expect(await reporter.get(`/claims/${claim.id}`)).toMatchObject({
      messages: [{ id: message.id }, { id: reply.id }],
      photos: [{ id: photo.id }],
    });
    expect((await reporter.get(photo.url)).subarray(0, 2).toString('hex')).toBe('ffd8');
    expect(await storage.keysUnder(`claims/${claim.id}/`)).toContain(
      `claims/${claim.id}/${photo.id}.jpg`,
    );

    // A process that dies just after sending sends again, under the same Message-ID.
    const receipts = mail.allTo(receiptEmail);
    expect(new Set(receipts.map(({ messageId }) => messageId)).size).toBe(1);
    repeatedMails += receipts.length - 1;

    const typesAbout = (id) =>
      feed.events.filter(({ data }) => data.id === id).map(({ type }) => type);
    expect(typesAbout(payment.id)).toEqual(['payment.pending', 'payment.authorised']);
    expect(typesAbout(claim.id)).toEqual([
      'claim.reported',
      'claim.message_added',
      'claim.photo_added',
      'claim.message_added',
    ]);
  }

  const database = new pg.Client(postgres.url);
  await database.connect();
  const count = async (table) =>
    (await database.query(`select count(*)::int from ${table}`)).rows[0].count;
  for (const table of ['payments', 'ledger_entries', 'claims', 'claim_photos']) {
    expect(await count(table), table).toBe(visits.length);
  }
  expect(await count('feed_events')).toBe(feed.events.length);
  await database.end();
  expect(stripe.takings()).toHaveLength(visits.length);

  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  console.log(
    `${visits.length} visits came through ${KILLS} kills. ${repeatedMails} mails were sent twice.`,
  );
});
