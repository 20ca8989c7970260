import { randomUUID } from 'node:crypto';
import { numberKey } from '@insurance/domain/policy';
import { TOTP } from 'otpauth';
import { hashOf } from '../../../http/caller';
import { issueCode } from '../../../modules/accounts/codes';
import { inviteAdmin } from '../../../modules/staff';
import { testPassword } from '../../../testing';
import { admins, anyone, customers, customersAndGuests, owner, staff } from '../answers';
import { on, type Row } from '../request';
import type { Scene } from '../scene';

export const newPassword = 'otter lantern gravel nine';
const currentPassword = testPassword;

/** A code works only on the device that asked for it, so the request names that device. */
async function withCode({ api, user }: Scene, purpose, subject: string, fields: object) {
  const deviceId = randomUUID();
  const order = { purpose, subject, device: hashOf(deviceId) };
  const code = await api.db.transaction((tx) => issueCode(api.context, tx, order, user.email));
  return { body: { ...fields, code, password: newPassword }, headers: { 'x-device-id': deviceId } };
}

async function invitationToken({ api }: Scene) {
  return (await inviteAdmin(api.context, `${randomUUID()}@example.com`)).split('#')[1];
}

async function enrollment(scene: Scene) {
  const token = await invitationToken(scene);
  const { secret } = await scene.made(scene.customer.post('/staff/invitation/open', { token }));
  return { body: { token, password: newPassword, code: new TOTP({ secret }).generate() } };
}

// prettier-ignore
export const accountRows: Row[] = [
  ['POST /auth/sign-in', anyone, ({ user }) => ({ body: { email: user.email, password: testPassword } })],
  ['POST /auth/refresh', anyone, ({ customer }) => ({ body: { refreshToken: customer.refreshToken } })],
  ['POST /auth/sign-out', anyone, ({ customer }) => ({ body: { refreshToken: customer.refreshToken } })],
  ['POST /auth/activation/code', anyone, ({ policyNumber }) => ({ body: { policyNumber } })],
  ['POST /auth/activation', anyone, (scene) =>
    withCode(scene, 'activation', numberKey(scene.policyNumber), { policyNumber: scene.policyNumber })],
  ['POST /auth/password-reset/code', anyone, ({ user }) => ({ body: { email: user.email } })],
  ['POST /auth/password-reset', anyone, (scene) =>
    withCode(scene, 'reset', scene.user.email, { email: scene.user.email })],

  ['GET /me', customers],
  ['PATCH /me', customers, () => ({ body: { language: 'es' } })],
  ['PUT /me/password', customers, () => ({ body: { currentPassword, password: newPassword } })],
  ['POST /me/deletion', customers, () => ({ body: { currentPassword } })],
  ['PUT /me/biometrics', { ...customers, otherCustomer: 403 }, ({ customer }) =>
    ({ body: { enabled: true, refreshToken: customer.refreshToken } })],
  ['GET /me/devices', customers],
  ['DELETE /me/devices/{id}', owner, async ({ customer }) =>
    ({ params: [(await customer.get('/me/devices')).body[0].id] })],
  ['PUT /push-token', customersAndGuests, () => ({ body: { token: `ExpoPushToken[${randomUUID()}]` } })],
  ['DELETE /push-token', anyone],

  ['GET /staff/me', staff],
  ['GET /staff/sent', staff],
  ['GET /staff/members', staff],
  ['POST /staff/members', admins, () =>
    ({ body: { name: 'New Hire', role: 'admin', email: `${randomUUID()}@example.com` } })],
  ['PATCH /staff/members/{id}', admins, on('invitedMember', { role: 'admin' })],
  ['POST /staff/members/{id}/invitation', admins, on('invitedMember')],
  ['POST /staff/invitation/open', anyone, async (scene) => ({ body: { token: await invitationToken(scene) } })],
  ['POST /staff/invitation/accept', anyone, enrollment],
  ['GET /staff/audit', admins],
];
