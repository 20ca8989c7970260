import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { pushTokens } from '../../db/schema/notices';
import { sessions } from '../../db/schema/users';
import { hashOf } from '../../http/caller';
import { isOnServer, startApi, testPassword, travel, type TestClient } from '../../testing';
import { checkPassword, startPasswordSession } from './sign-in';
import { sweepJob } from './sweep';

const api = await startApi();

const signIn = (device: TestClient, email: string, more = {}) =>
  device.post('/auth/sign-in', { email, password: testPassword, ...more });
const guess = (device: TestClient, email: string) => signIn(device, email, { password: 'wrong' });
const refresh = (refreshToken: string) => api.visitor().post('/auth/refresh', { refreshToken });
const turnOnBiometrics = (caller, refreshToken?: string) =>
  caller.put('/me/biometrics', { enabled: true, refreshToken });
const statusWith = async (token: string) =>
  (await api.visitor().withToken(token).get('/me')).status;

async function registerPush({ deviceId, user }) {
  const device = hashOf(deviceId);
  await api.db
    .insert(pushTokens)
    .values({ device, userId: user.id, token: device, language: 'en' });
  return async () => (await api.db.$count(pushTokens, eq(pushTokens.device, device))) === 1;
}

describe('sign-in', () => {
  test('gives no session for a password that was replaced while it was being checked', async () => {
    const customer = await api.customer();
    const checked = await checkPassword(api.db, customer.user.email, testPassword, customer);
    const change = { currentPassword: testPassword, password: 'otter lantern gravel nine' };
    await customer.put('/me/password', change);

    const late = startPasswordSession(api.db, checked, {});
    await expect(late).rejects.toMatchObject({ code: 'wrong_credentials' });
  });

  test('takes an email as typed, and stores neither token nor password', async () => {
    const { user } = await api.customer();
    const { body } = await signIn(api.visitor(), `  ${user.email.toUpperCase()} `);

    expect(await statusWith(body.accessToken)).toBe(200);
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    const kept = JSON.stringify([await api.db.select().from(sessions), api.logLines]);
    for (const secret of [body.accessToken, body.refreshToken, testPassword]) {
      expect(kept).not.toContain(secret);
    }
  });

  test('answers and throttles an unknown email just as a wrong password', async () => {
    const { user } = await api.customer();
    async function answers(email: string) {
      const stranger = api.visitor();
      const replies = [];
      for (let count = 0; count < 11; count++) replies.push((await guess(stranger, email)).body);
      return replies;
    }
    const forKnown = await answers(user.email);

    expect(forKnown.map(({ status }) => status)).toEqual([...Array(10).fill(401), 429]);
    expect(await answers('nobody@example.com')).toEqual(forKnown);
    expect((await signIn(api.visitor(), user.email)).status).toBe(200);
  });

  test("guesses from many addresses are capped, but not the owner's own device", async () => {
    const owner = await api.customer();
    const { email } = owner.user;
    const guesses = await Promise.all(
      Array.from({ length: 55 }, () => guess(api.visitor(), email)),
    );

    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(50);
    expect((await signIn(owner, email)).status).toBe(200);
    expect((await signIn(api.visitor(), email)).status).toBe(429);
    travel({ minutes: 15, seconds: 1 });
    expect((await signIn(api.visitor(), email)).status).toBe(200);
  });
});

describe('lifetimes', () => {
  test('use keeps a session alive, polling does not, and the refresh token dies with it', async () => {
    const customer = await api.customer();
    const poll = () => customer.get('/me', { headers: { 'x-background': '1' } });
    travel({ minutes: 12 });
    expect((await customer.get('/me')).status).toBe(200);
    travel({ minutes: 12 });
    expect((await poll()).status).toBe(200);
    travel({ minutes: 3, seconds: 1 });

    expect((await poll()).status).toBe(401);
    expect((await refresh(customer.refreshToken)).status).toBe(401);
  });

  test('a poll gains nothing from the use that it is looked up with', async () => {
    const [user, poller] = [await api.customer(), await api.customer()];
    const poll = () => poller.get('/me', { headers: { 'x-background': '1' } });
    travel({ minutes: 12 });
    await Promise.all([user.get('/me'), poll()]);
    travel({ minutes: 12 });

    expect(await Promise.all([user.get('/me'), poll()])).toMatchObject([
      { status: 200 },
      { status: 401 },
    ]);
  });

  // PGlite has one connection, so nothing can run beside a transaction.
  if (isOnServer) {
    test('a locked session holds up no request', async () => {
      const customer = await api.customer();
      travel({ minutes: 1 });
      await api.db.transaction(async (transaction) => {
        await transaction.select().from(sessions).for('update');
        expect((await customer.get('/me')).status).toBe(200);
      });
    });
  }

  test('a refresh rotates both tokens, and tolerates one lost reply', async () => {
    const customer = await api.customer();
    const lost = (await refresh(customer.refreshToken)).body;
    const received = (await refresh(customer.refreshToken)).body;

    expect(await statusWith(customer.token)).toBe(401);
    expect(await statusWith(lost.accessToken)).toBe(401);
    expect(await statusWith(received.accessToken)).toBe(200);
    expect((await refresh(customer.refreshToken)).status).toBe(401);
    expect((await refresh(lost.refreshToken)).status).toBe(401);
    expect((await refresh(received.refreshToken)).status).toBe(200);
  });

  test('with biometrics, the refresh token lasts 90 days from the password', async () => {
    const customer = await api.customer();
    await turnOnBiometrics(customer, customer.refreshToken);
    travel({ days: 89 });
    expect(await statusWith(customer.token)).toBe(401);

    const unlocked = (await refresh(customer.refreshToken)).body;
    expect(unlocked.user.biometricEnabled).toBe(true);
    const again = turnOnBiometrics(customer.withToken(unlocked.accessToken), unlocked.refreshToken);
    expect((await again).status).toBe(204);
    travel({ days: 2 });
    expect((await refresh(unlocked.refreshToken)).status).toBe(401);
  });

  test('an access token alone gets no refresh token, and no longer life', async () => {
    const [customer, other] = [await api.customer(), await api.customer()];
    const elsewhere = await api.signIn(customer.user);
    expect((await turnOnBiometrics(customer)).body.errors[0].field).toBe('refreshToken');
    for (const proof of [customer.token, other.refreshToken, elsewhere.refreshToken]) {
      expect((await turnOnBiometrics(customer, proof)).status).toBe(403);
    }
    travel({ minutes: 16 });
    expect((await refresh(customer.refreshToken)).status).toBe(401);
  });

  test('biometrics turn on with a refresh token that was swapped during the call', async () => {
    const customer = await api.customer();
    const renewed = (await refresh(customer.refreshToken)).body;
    await turnOnBiometrics(customer.withToken(renewed.accessToken), customer.refreshToken);
    travel({ days: 1 });
    expect((await refresh(renewed.refreshToken)).status).toBe(200);
  });

  test('turning biometrics off, or signing in anew on the device, ends the long life', async () => {
    const customer = await api.customer();
    const first = (await signIn(customer, customer.user.email, { biometrics: true })).body;
    const second = (await signIn(customer, customer.user.email, { biometrics: true })).body;
    travel({ days: 1 });
    expect((await refresh(first.refreshToken)).status).toBe(401);

    const { accessToken, refreshToken } = (await refresh(second.refreshToken)).body;
    const off = await customer.withToken(accessToken).put('/me/biometrics', { enabled: false });
    expect(off.status).toBe(204);
    travel({ minutes: 16 });
    expect((await refresh(refreshToken)).status).toBe(401);
  });
});

describe('sign-out', () => {
  test.each(['access token', 'refresh token', 'session id'])(
    'by %s kills both tokens and the push token',
    async (by) => {
      const customer = await api.customer();
      const elsewhere = await api.signIn(customer.user);
      const { body } = await signIn(customer, customer.user.email);
      const getsPushes = await registerPush(customer);
      const reply = await customer
        .withToken(by === 'access token' ? body.accessToken : undefined)
        .post('/auth/sign-out', {
          refreshToken: by === 'refresh token' ? body.refreshToken : undefined,
          sessionId: by === 'session id' ? body.sessionId : undefined,
        });

      expect(reply.status).toBe(204);
      expect(await statusWith(body.accessToken)).toBe(401);
      expect((await refresh(body.refreshToken)).status).toBe(401);
      expect(await getsPushes()).toBe(false);
      expect(await statusWith(elsewhere.token)).toBe(200);
    },
  );

  test('leaves no pushes behind on a device that the sign-in did not name', async () => {
    const { user } = await api.customer();
    const credentials = { email: user.email, password: testPassword };
    const headers = { 'x-device-id': undefined };
    const { accessToken } = (await api.visitor().post('/auth/sign-in', credentials, { headers }))
      .body;
    const [phone, other] = [
      api.visitor().withToken(accessToken),
      api.visitor().withToken(accessToken),
    ];

    expect((await phone.put('/push-token', { token: 'ExpoPushToken[one]' })).status).toBe(204);
    expect((await other.put('/push-token', { token: 'ExpoPushToken[two]' })).status).toBe(403);
    await phone.post('/auth/sign-out');
    expect(await api.db.$count(pushTokens, eq(pushTokens.userId, user.id))).toBe(0);
  });

  test('a session id works only from its device, and spares a later sign-in there', async () => {
    const customer = await api.customer();
    const { sessionId, accessToken } = (await signIn(customer, customer.user.email)).body;
    await api.visitor().post('/auth/sign-out', { sessionId });
    expect(await statusWith(accessToken)).toBe(200);

    travel({ minutes: 1 });
    const later = (await signIn(customer, customer.user.email)).body;
    const getsPushes = await registerPush(customer);
    await customer.withToken().post('/auth/sign-out', { sessionId });

    expect(await statusWith(customer.token)).toBe(401);
    expect(await statusWith(accessToken)).toBe(401);
    expect(await statusWith(later.accessToken)).toBe(200);
    expect(await getsPushes()).toBe(true);
  });

  test("another account's sign-in, or 90 days unused, stops a device's pushes", async () => {
    const [first, second] = [await api.customer(), await api.customer()];
    const [firstGetsPushes, secondGetsPushes] = [
      await registerPush(first),
      await registerPush(second),
    ];
    await signIn(first, second.user.email);
    expect([await firstGetsPushes(), await secondGetsPushes()]).toEqual([false, true]);

    travel({ days: 91 });
    await api.runPeriodic(sweepJob);
    expect(await secondGetsPushes()).toBe(false);
  });
});
