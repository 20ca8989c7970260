import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { pushTokens } from '../../db/schema/notices';
import { sendPush } from '../../modules/notices';
import { startApi } from '../../testing';

/** A stand-in for Expo, built from its SDK's types. Each token names the errors that it will meet. */
const expo = { requests: [], ticketErrors: new Map(), receiptErrors: new Map(), outages: 0 };
const failure = (error) => ({ status: 'error', message: 'It failed', details: { error } });

function ticketFor({ to }) {
  const error = expo.ticketErrors.get(to)?.shift();
  return error ? failure(error) : { status: 'ok', id: `receipt of ${to}` };
}

function receiptFor(id) {
  const error = expo.receiptErrors.get(id.replace('receipt of ', ''))?.shift();
  if (error === 'not ready') return [];
  return [[id, error ? failure(error) : { status: 'ok' }]];
}

const server = createServer(async (request, response) => {
  const isZipped = request.headers['content-encoding'] === 'gzip';
  const body = await json(isZipped ? request.pipe(createGunzip()) : request);
  if (expo.outages-- > 0) return response.writeHead(503).end('Away');
  if (request.url.endsWith('/getReceipts')) {
    return response.end(JSON.stringify({ data: Object.fromEntries(body.ids.flatMap(receiptFor)) }));
  }
  expo.requests.push({ authorization: request.headers.authorization, messages: body });
  response.end(JSON.stringify({ data: body.map(ticketFor) }));
});
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => {
  server.close();
  vi.unstubAllEnvs();
});

// The SDK reads its address once, as it loads. Nothing is sent unless that is the stand-in's.
const address = `http://127.0.0.1:${server.address().port}`;
vi.stubEnv('EXPO_BASE_URL', address);
const { sendApiUrl } =
  await import('../../../../../node_modules/expo-server-sdk/build/ExpoClientValues.js');
if (!sendApiUrl.startsWith(address)) throw new Error("Expo's SDK was loaded before this test");

const api = await startApi({ environment: { EXPO_ACCESS_TOKEN: 'secret' } });
beforeEach(() => void (expo.requests = []));

const tokenOf = (name) => `ExpoPushToken[${name}]`;
const sentTo = () => expo.requests.flatMap(({ messages }) => messages.map(({ to }) => to));

async function notifyCustomerWith(names: string[]) {
  const { user } = await api.customer();
  const devices = names.map((name) => ({
    device: name,
    token: tokenOf(name),
    userId: user.id,
    language: 'en',
  }));
  await api.db.insert(pushTokens).values(devices);
  const notice = {
    to: { customerId: user.customerId },
    title: { en: 'News' },
    data: { claimId: '1', type: 'status' },
  };
  await api.db.transaction((transaction) => sendPush(api.context, transaction, notice));
  await api.runJobs();
  return async () => {
    const left = await api.db.select().from(pushTokens).where(eq(pushTokens.userId, user.id));
    return left.map(({ device }) => device).toSorted();
  };
}

async function runLaterJobs() {
  for (let round = 0; round < 6; round++) await api.runJobs({ early: true });
}

test('pushes go a hundred to a request, with a title and a channel, and outlast an outage', async () => {
  expo.outages = 1;
  await notifyCustomerWith(Array.from({ length: 101 }, (_, place) => `many-${place}`));
  await runLaterJobs();

  expect(expo.requests.map(({ messages }) => messages.length)).toEqual([100, 1]);
  expect(expo.requests[1]).toMatchObject({
    authorization: 'Bearer secret',
    messages: [{ title: 'News', channelId: 'default', data: { claimId: '1', type: 'status' } }],
  });
});

test('an error for one device forgets it, or tries it again, and bothers no other', async () => {
  expo.ticketErrors.set(tokenOf('gone'), ['DeviceNotRegistered']);
  expo.ticketErrors.set(tokenOf('busy'), ['MessageRateExceeded']);
  expo.ticketErrors.set(tokenOf('jammed'), Array(20).fill('MessageRateExceeded'));
  expo.receiptErrors.set(tokenOf('gone-later'), ['not ready', 'DeviceNotRegistered']);
  expo.receiptErrors.set(tokenOf('misset'), ['InvalidCredentials']);
  const names = ['busy', 'fine', 'gone', 'gone-later', 'jammed', 'misset'];

  const devices = await notifyCustomerWith(names);
  expect(await devices()).toEqual(['busy', 'fine', 'gone-later', 'jammed', 'misset']);
  await runLaterJobs();
  expect(await devices()).toEqual(['busy', 'fine', 'jammed', 'misset']);

  const tries = names.map((name) => sentTo().filter((to) => to === tokenOf(name)).length);
  expect(tries).toEqual([2, 1, 1, 1, 5, 1]);
  expect(api.logLines.join()).toContain('InvalidCredentials');
  expect(api.logLines.join()).not.toContain('ExpoPushToken');
});
