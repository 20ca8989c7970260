import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { emailedCodes } from '../../db/schema/accounts';
import { policies } from '../../db/schema/policies';
import { startApi, testPassword, travel, type TestClient } from '../../testing';

const api = await startApi();
const password = 'otter lantern gravel nine';

const signIn = (email: string, password: string) =>
  api.visitor().post('/auth/sign-in', { email, password });
const lastMail = async (email: string) => (await api.mailTo(email)).at(-1);

/** Asks for a code on a device, and returns a way to send it, or a guess in its place. */
async function askForCode(
  path: string,
  subject: object,
  email: string,
  device: TestClient = api.visitor(),
) {
  await device.post(`${path}/code`, subject);
  const code = /\d{8}/.exec((await lastMail(email))?.body ?? '')?.[0];
  const wrong = code === '00000000' ? '00000001' : '00000000';
  const send = (more = {}) => device.post(path, { ...subject, code, password, ...more });
  return { code, send, guess: () => send({ code: wrong }) };
}
const activation = (policy) =>
  askForCode('/auth/activation', { policyNumber: policy.number }, policy.holderEmail);
const reset = (email: string) => askForCode('/auth/password-reset', { email }, email);

describe('activation', () => {
  test("makes an account that sees its customer's policies, once for each code", async () => {
    const policy = await api.addPolicy();
    const home = await api.addPolicy({ customerId: policy.customerId, type: 'home' });
    const typed = { policyNumber: ` ${policy.number.toLowerCase().replace('-', ' ')} ` };
    const { code, send } = await askForCode('/auth/activation', typed, policy.holderEmail);
    expect(JSON.stringify([await api.db.select().from(emailedCodes), api.logLines])).not.toContain(
      code,
    );

    const replies = await Promise.all(
      [1, 2, 3].map(() => send({ code: `${code.slice(0, 4)} ${code.slice(4)}` })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
    const { accessToken } = (await signIn(policy.holderEmail, password)).body;
    const seen = (await api.visitor().withToken(accessToken).get('/policies')).body;
    expect(seen.map(({ id }) => id).sort()).toEqual([policy.id, home.id].sort());
  });

  test('writes in the language of the app, and remembers it', async () => {
    const policy = await api.addPolicy();
    const spanish = { headers: { 'accept-language': 'es' } };
    const device = api.visitor();
    await device.post('/auth/activation/code', { policyNumber: policy.number }, spanish);
    const { title, body } = await lastMail(policy.holderEmail);
    const typed = { policyNumber: policy.number, code: /\d{8}/.exec(body)[0], password };

    expect(title).toBe('Active su cuenta');
    expect((await device.post('/auth/activation', typed, spanish)).body.user.language).toBe('es');
  });

  test('moves an account to the email that the insurer now has on file', async () => {
    const { user, policy, ...before } = await api.customer();
    const holderEmail = `new-${user.email}`;
    await api.db.update(policies).set({ holderEmail }).where(eq(policies.id, policy.id));
    const { body } = await (await activation({ ...policy, holderEmail })).send();

    expect(body.user).toMatchObject({ id: user.id, email: holderEmail });
    expect((await before.get('/me')).status).toBe(401);
    expect((await lastMail(user.email)).title).toBe('Your password was changed');
  });

  test("never takes over another customer's account or a staff member's", async () => {
    for (const { user } of [await api.customer(), await api.admin()]) {
      const { code } = await activation(await api.addPolicy({ holderEmail: user.email }));
      expect(code).toBeUndefined();
      expect((await lastMail(user.email)).title).toBe('We could not activate your account');
    }
  });
});

describe('codes', () => {
  test('no answer tells whether a policy or an email exists', async () => {
    const { user, policy } = await api.customer();
    const silent = await api.addPolicy({ holderEmail: null });
    async function answers(path: string, subject: object) {
      const stranger = api.visitor();
      const replies = [];
      for (let count = 0; count < 4; count++) {
        replies.push(await stranger.post(`${path}/code`, subject));
      }
      await api.runJobs();
      replies.push(
        await stranger.post(path, { ...subject, code: '00000000', password: 'x'.repeat(20) }),
      );
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const known = await answers('/auth/activation', { policyNumber: policy.number });

    expect(known.map(({ status }) => status)).toEqual([204, 204, 204, 429, 422]);
    expect(await answers('/auth/activation', { policyNumber: silent.number })).toEqual(known);
    expect(await answers('/auth/activation', { policyNumber: 'NO-SUCH' })).toEqual(known);
    expect(await answers('/auth/password-reset', { email: user.email })).toEqual(known);
    expect(await answers('/auth/password-reset', { email: 'nobody@example.com' })).toEqual(known);
  });

  test('a code dies after five wrong tries, even simultaneous ones, or after 15 minutes', async () => {
    const guessed = await activation(await api.addPolicy());
    await Promise.all(Array.from({ length: 5 }, guessed.guess));
    expect((await guessed.send()).body.code).toBe('code_wrong');

    const late = await activation(await api.addPolicy());
    travel({ minutes: 15, seconds: 1 });
    expect((await late.send()).body.code).toBe('code_wrong');
  });

  test("a stranger can neither use, replace nor wear out the owner's code", async () => {
    const { email } = (await api.customer()).user;
    const owner = await reset(email);
    const stranger = await reset(email);
    for (let count = 0; count < 6; count++) await stranger.guess();
    const stolen = { email, code: owner.code, password };

    expect((await api.visitor().post('/auth/password-reset', stolen)).status).toBe(422);
    expect((await owner.send()).status).toBe(200);
  });

  test('staff get no code', async () => {
    expect((await reset((await api.handler()).user.email)).code).toBeUndefined();
  });
});

describe('passwords', () => {
  test('length and the blocklist are the only rules, and a refusal keeps the code', async () => {
    const { user } = await api.customer({ holderName: 'Xiomara Quattlebaum' });
    const { send } = await reset(user.email);
    const refusalOf = async (password: string) => (await send({ password })).body.errors[0].code;

    expect(await refusalOf('Sh0rt&Complex!')).toBe('password_short');
    expect(await refusalOf('🔑'.repeat(8))).toBe('password_short');
    const guessable = [
      'passwordpassword',
      '1234567890123456',
      'a'.repeat(999),
      'qwertyuiopasdfgh',
      'XiomaraQuattlebaum',
      user.email,
    ];
    for (const password of guessable) {
      expect(await refusalOf(password), password).toBe('password_guessable');
    }

    const phrase = 'él camina junto al río frío ';
    expect((await send({ password: phrase })).status).toBe(200);
    expect((await signIn(user.email, phrase.normalize('NFD'))).status).toBe(200);
  });

  test('a reset ends every other session, remembered ones too', async () => {
    const before = await api.customer();
    const { refreshToken } = before;
    await before.put('/me/biometrics', { enabled: true, refreshToken });
    const { accessToken } = (await (await reset(before.user.email)).send()).body;

    expect((await before.get('/me')).status).toBe(401);
    expect((await api.visitor().post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await signIn(before.user.email, testPassword)).status).toBe(401);
    expect((await before.withToken(accessToken).get('/me')).status).toBe(200);
  });

  test('a change needs the current password, and keeps only this session', async () => {
    const here = await api.customer();
    const elsewhere = await api.signIn(here.user);
    const change = (currentPassword: string) =>
      here.put('/me/password', { currentPassword, password });

    expect((await change('wrong')).body.errors).toMatchObject([{ field: 'currentPassword' }]);
    expect((await change(testPassword)).status).toBe(204);
    expect([(await here.get('/me')).status, (await elsewhere.get('/me')).status]).toEqual([
      200, 401,
    ]);
    expect((await signIn(here.user.email, password)).status).toBe(200);
    expect((await lastMail(here.user.email)).title).toBe('Your password was changed');

    for (let count = 0; count < 4; count++) await change('wrong');
    expect((await change(password)).status).toBe(429);
  });
});

describe('settings', () => {
  test('preferences change one at a time, and nothing else can be set', async () => {
    const customer = await api.customer();
    await customer.patch('/me', { role: 'admin' });
    await customer.patch('/me', { language: 'es' });
    await customer.patch('/me', { remindersEnabled: false, customerId: 'C-1' });
    await customer.put('/push-token', { token: 'ExpoPushToken[mine]' });
    const { id, email, name } = customer.user;

    expect((await customer.get('/me')).body).toEqual({
      id,
      email,
      name,
      language: 'es',
      notificationsEnabled: true,
      remindersEnabled: false,
      biometricEnabled: false,
      pushToken: 'ExpoPushToken[mine]',
    });
    expect((await customer.get('/policies')).body).toHaveLength(1);
  });

  test('each device is listed once, and only its owner can sign it out', async () => {
    const here = await api.customer();
    const tablet = api.visitor();
    const typed = { email: here.user.email, password: testPassword, deviceName: 'Tablet' };
    const tabs = [
      await tablet.post('/auth/sign-in', typed),
      await tablet.post('/auth/sign-in', typed),
    ];
    const listed = (await here.get('/me/devices')).body;
    expect(listed).toMatchObject([{ name: 'Tablet', current: false }, { current: true }]);

    const path = `/me/devices/${listed[0].id}`;
    expect((await (await api.customer()).delete(path)).status).toBe(404);
    expect((await here.delete(path)).status).toBe(204);
    for (const { body } of tabs) {
      expect((await tablet.withToken(body.accessToken).get('/me')).status).toBe(401);
    }
    expect((await here.get('/me/devices')).body).toMatchObject([{ current: true }]);
  });

  test('deleting an account keeps the policy, which can be activated again', async () => {
    const customer = await api.customer();
    const remove = (currentPassword: string) => customer.post('/me/deletion', { currentPassword });
    expect((await remove('wrong')).status).toBe(422);
    expect((await remove(testPassword)).status).toBe(204);

    expect((await customer.get('/me')).status).toBe(401);
    expect((await signIn(customer.user.email, testPassword)).status).toBe(401);
    expect((await lastMail(customer.user.email)).title).toBe('Your online account was deleted');
    const { accessToken } = (await (await activation(customer.policy)).send()).body;
    expect((await customer.withToken(accessToken).get('/policies')).body).toHaveLength(1);
  });
});
