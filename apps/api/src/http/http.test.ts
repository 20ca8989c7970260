import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { buildApp } from '../app';
import { startApi, testPassword, travel } from '../testing';
import { guardRoutes } from './access';
import { createOnce } from './idempotency';
import { addressOf, giveBack, spend } from './limits';

const api = await startApi();

test('a route that names no callers stops the server from starting', () => {
  const app = Fastify();
  guardRoutes(app, vi.fn());
  expect(() => app.get('/open', () => 'secret')).toThrow('must declare who may call it');
});

describe('refusals', () => {
  const signIn = (payload, type = 'application/json') =>
    api.visitor().post('/auth/sign-in', payload, { headers: { 'content-type': type } });

  test('name each field at fault, in a problem document', async () => {
    const { status, headers, body } = await signIn({ email: 'nobody' });
    expect(status).toBe(422);
    expect(headers['content-type']).toContain('application/problem+json');
    expect(body.errors).toMatchObject([
      { field: 'email', code: 'email_format' },
      { field: 'password' },
    ]);
  });

  test.each([
    ['broken JSON', '{"email":', 'bad_request'],
    ['deep nesting', `${'['.repeat(40_000)}${']'.repeat(40_000)}`, 'bad_request'],
    ['a huge body', JSON.stringify({ email: 'x'.repeat(200_000) }), 'too_large'],
    ['a NUL', '{"email":"a\\u0000@example.com"}', 'unstorable_text'],
    ['half a surrogate pair', '{"password":"\\ud800"}', 'unstorable_text'],
  ])('%s', async (_name, payload, code) => {
    expect((await signIn(payload)).body.code).toBe(code);
  });

  test('an overloaded server says so at once, and still counts as alive', async () => {
    const waiting = vi.spyOn(api.context.connection, 'waiting').mockReturnValue(10_000);
    onTestFinished(() => waiting.mockRestore());
    expect((await api.visitor().get('/health')).status).toBe(200);
    expect((await api.visitor().get('/health/ready')).status).toBe(503);
    expect(await api.visitor().get('/policies')).toMatchObject({
      status: 503,
      headers: { 'retry-after': '2' },
    });
  });
});

test('pages allow no inline script, no outside host and no framing', async () => {
  for (const url of ['/', '/console/claims', '/api/docs', '/api/v1/openapi.json']) {
    const { headers } = await api.app.inject(url);
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(headers['content-security-policy']).toContain("frame-ancestors 'none'");
    expect(headers['content-security-policy']).not.toContain('http');
    expect(headers['strict-transport-security']).toContain('max-age');
  }
});

test('the server vouches for the phone apps that it is told of, and no others', async () => {
  const apps = { APP_ID: 'com.example.app', APPLE_TEAM_ID: 'TEAM', ANDROID_CERT_SHA256: 'AA:BB' };
  const app = await buildApp({ ...api.context, settings: { ...api.context.settings, ...apps } });
  expect((await app.inject('/.well-known/apple-app-site-association')).body).toContain(
    '"TEAM.com.example.app"',
  );
  expect((await app.inject('/.well-known/assetlinks.json')).body).toContain('["AA:BB"]');
  expect((await api.app.inject('/.well-known/assetlinks.json')).statusCode).toBe(404);
});

test('the log holds no token, password, query or parameter', async () => {
  const customer = await api.customer();
  await customer.post('/auth/sign-in', { email: customer.user.email, password: testPassword });
  await customer.get('/policies?q=12+Secret+Street');
  await customer.get('/no-such-route/Secret');
  const err = await api.db.execute(sql`select ${'Secret'}::text, 1 / 0`).catch((error) => error);
  api.context.log.warn({ err }, 'failed');

  const log = api.logLines.join();
  expect(log).toContain('"route":"/api/v1/policies"');
  expect(log).toContain('division by zero');
  for (const secret of ['Secret', testPassword, customer.token, customer.user.email]) {
    expect(log).not.toContain(secret);
  }
});

test("a caller's address comes from a header only behind the configured proxy", async () => {
  async function addressSeen(TRUST_PROXY, remoteAddress) {
    const app = await buildApp({
      ...api.context,
      settings: { ...api.context.settings, TRUST_PROXY },
    });
    app.get('/address', async (request) => addressOf(request));
    const headers = { 'x-forwarded-for': '127.6.6.6, 127.5.5.5' };
    return (await app.inject({ url: '/address', remoteAddress, headers })).body;
  }
  expect(await addressSeen(undefined, '127.0.0.2')).toBe('127.0.0.2');
  expect(await addressSeen('127.0.0.2', '127.0.0.2')).toBe('127.5.5.5');
  expect(await addressSeen('127.0.0.2', '127.0.0.3')).toBe('127.0.0.3');
  expect(addressOf({ ip: '2001:db8::1:2:3:4' })).toBe(addressOf({ ip: '2001:db8:0:0:9:9:9:9' }));
  const spellings = ['::ffff:127.0.0.2', '2001:0DB8::1', 'fe80::1%eth0', 'unknown'];
  const subjects = spellings.map((ip) => addressOf({ ip }));
  expect(subjects).toEqual(['127.0.0.2', '2001:db8::', 'fe80::', 'unknown']);
});

test('a limit counts simultaneous tries, and locks for its full time from the last', async () => {
  const limit = { name: 'test', tries: 5, minutes: 15 };
  await spend(api.db, limit, 'someone');
  await giveBack(api.db, limit, 'someone');
  travel({ minutes: 10 });
  const tries = await Promise.allSettled(
    Array.from({ length: 20 }, () => spend(api.db, limit, 'someone')),
  );
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);

  travel({ minutes: 13 });
  await expect(spend(api.db, limit, 'someone')).rejects.toMatchObject({ code: 'rate_limited' });
  travel({ minutes: 2, seconds: 1 });
  expect(await spend(api.db, limit, 'someone')).toBe(4);
});

test('an idempotency key makes one record, is its owner’s alone, and outlives no refusal', async () => {
  const attempt = { owner: 'user:1', key: randomUUID(), fingerprint: 'this body' };
  const create = vi.fn().mockRejectedValueOnce(new Error('refused'));
  await expect(createOnce(api.db, attempt, create)).rejects.toThrow('refused');

  const twins = await Promise.all(
    Array.from({ length: 20 }, () => createOnce(api.db, attempt, create)),
  );
  expect(new Set(twins.map(({ id }) => id)).size).toBe(1);
  expect(create).toHaveBeenCalledTimes(2);

  const changed = createOnce(api.db, { ...attempt, fingerprint: 'another body' }, create);
  await expect(changed).rejects.toMatchObject({ code: 'idempotency_key_reused' });
  expect(await createOnce(api.db, { ...attempt, owner: 'user:2' }, create)).toMatchObject({
    isRepeat: false,
  });
});
