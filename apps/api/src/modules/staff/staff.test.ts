import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { expect, onTestFinished, test } from 'vitest';
import { staffProfiles } from '../../db/schema/staff';
import { startApi, testPassword, travel } from '../../testing';
import { inviteAdmin } from '.';

const api = await startApi();
const password = 'violet tractor juggles maps';

const tokenIn = (text: string) => /invitation#(\S+)/.exec(text)[1];
const open = (token) => api.visitor().post('/staff/invitation/open', { token });
const accept = (body) => api.visitor().post('/staff/invitation/accept', { password, ...body });
const signIn = (body) => api.visitor().post('/auth/sign-in', { password, ...body });
const lastTokenTo = async (email) => tokenIn((await api.mailTo(email)).at(-1).body);

async function enroll(token: string) {
  const { secret } = (await open(token)).body;
  const code = (seconds = 0) =>
    new TOTP({ secret }).generate({ timestamp: Date.now() + seconds * 1000 });
  const usedCode = code();
  const { body: session } = await accept({ token, code: usedCode });
  return { ...api.visitor().withToken(session.accessToken), ...session, secret, code, usedCode };
}

async function invited(admin) {
  const email = `${randomUUID()}@example.com`;
  const member = { email, name: 'New Handler', role: 'handler', phone: '860-555-0150' };
  const { body } = await admin.post('/staff/members', member);
  return { ...body, path: `/staff/members/${body.id}`, token: await lastTokenTo(email) };
}

test('an invitation works once, for three days, with a sound password and a working code', async () => {
  const admin = await api.admin();
  const [{ email, token, status }, late] = [await invited(admin), await invited(admin)];
  expect(status).toBe('invited');
  const again = await admin.post('/staff/members', {
    email: email.toUpperCase(),
    name: 'Twin',
    role: 'admin',
  });
  expect(again.body.code).toBe('staff_email_taken');

  const { secret } = (await open(token)).body;
  const code = new TOTP({ secret }).generate();
  expect((await accept({ token, code, password: 'passwordpassword' })).body.code).toBe(
    'password_guessable',
  );
  const stale = new TOTP({ secret }).generate({ timestamp: Date.now() - 600_000 });
  expect((await accept({ token, code: stale })).body.code).toBe('authenticator_code_wrong');

  const member = await enroll(token);
  expect((await member.get('/staff/me')).body).toMatchObject({
    status: 'active',
    phone: '860-555-0150',
  });
  expect((await open(token)).body.code).toBe('invitation_dead');
  const kept = JSON.stringify([await api.db.select().from(staffProfiles), api.logLines]);
  for (const hidden of [secret, late.token]) expect(kept).not.toContain(hidden);

  travel({ days: 3, minutes: 1 });
  expect((await open(late.token)).body.code).toBe('invitation_dead');
});

test('signing in takes a code that works once, and guesses are limited', async () => {
  const { email, token } = await invited(await api.admin());
  const { code, usedCode } = await enroll(token);
  const answerTo = async (body) => (await signIn({ email, ...body })).body.code;

  expect(await answerTo({})).toBe('authenticator_code_required');
  expect(await answerTo({ password: 'not the password', code: code(30) })).toBe(
    'wrong_credentials',
  );
  expect(await answerTo({ code: usedCode })).toBe('authenticator_code_wrong');

  const next = { email, code: code(30).replace(/^.../, '$& '), biometrics: true };
  const replies = await Promise.all([signIn(next), signIn(next)]);
  expect(replies.map((reply) => reply.status).toSorted()).toEqual([200, 422]);
  expect(replies.find((reply) => reply.status === 200).body.user.biometricEnabled).toBe(false);

  for (let guess = 1; guess <= 3; guess++) await answerTo({ code: code(guess * 3000) });
  travel({ minutes: 2 });
  expect(await answerTo({ code: code() })).toBe('rate_limited');
  travel({ minutes: 15 });
  expect((await signIn({ email, code: code() })).status).toBe(200);
});

test('production lets no member of staff in without an authenticator', async () => {
  const credentials = { email: (await api.handler()).user.email, password: testPassword };
  expect((await signIn(credentials)).status).toBe(200);

  api.context.settings.mode = 'production';
  onTestFinished(() => void (api.context.settings.mode = 'demo'));
  expect((await signIn(credentials)).body.code).toBe('authenticator_missing');
  expect((await (await api.handler()).get('/staff/sent')).status).toBe(404);
});

test('an admin disables, enables and reinvites others, and the trail says so', async () => {
  const admin = await api.admin();
  const { id, email, path, token } = await invited(admin);
  const member = await enroll(token);

  await admin.patch(path, { disabled: true });
  expect((await member.get('/staff/me')).status).toBe(401);
  expect((await signIn({ email, code: member.code(30) })).body.code).toBe('wrong_credentials');
  await admin.patch(path, { disabled: false, role: 'admin' });
  expect((await member.get('/staff/me')).status).toBe(401);
  expect((await signIn({ email, code: member.code(30) })).body.user.role).toBe('admin');

  await admin.post(`${path}/invitation`);
  expect((await signIn({ email })).body.code).toBe('wrong_credentials');
  expect((await enroll(await lastTokenTo(email))).secret).not.toBe(member.secret);

  const { body: trail } = await admin.get(`/staff/audit?subjectId=${id}&actorId=${admin.user.id}`);
  const actions = ['staff.changed', 'staff.changed', 'staff.invited', 'staff.reinvited'];
  expect(trail.items.map((entry) => entry.action).toSorted()).toEqual(actions);

  const own = `/staff/members/${admin.user.id}`;
  for (const change of [{ disabled: true }, { role: 'handler' }]) {
    expect((await admin.patch(own, change)).body.code).toBe('staff_own_account');
  }
  const { user: customer } = await api.customer();
  expect((await admin.patch(`/staff/members/${customer.id}`, { role: 'admin' })).status).toBe(404);
});

test('the command line makes the first admin and lets one back in, but takes no customer', async () => {
  const first = await enroll(tokenIn(await inviteAdmin(api.context, 'first@example.com', 'First')));
  expect(first.user).toMatchObject({ role: 'admin', name: 'First' });

  await (await api.admin()).patch(`/staff/members/${first.user.id}`, { disabled: true });
  const back = await enroll(tokenIn(await inviteAdmin(api.context, 'first@example.com')));
  expect(back.user).toEqual(first.user);

  const { user } = await api.customer();
  await expect(inviteAdmin(api.context, user.email)).rejects.toThrow('already has an account');
});
