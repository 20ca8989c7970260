import { randomUUID } from 'node:crypto';
import { addWeekdays, dateIn } from '@insurance/domain/dates';
import { describe, expect, test } from 'vitest';
import { startApi, travel } from '../../testing';
import { guestClaim, guestReport, report } from './testing/claims';

const api = await startApi();

const faultOf = ({ body }) => [body.errors[0].field, body.errors[0].code];
const ids = (claims) => claims.map((claim) => claim.id);

describe('reporting', () => {
  test('a customer types nothing that is on file, and reports only on their own policies', async () => {
    const [customer, other] = [await api.customer(), await api.customer()];
    const { number, vehicle } = customer.policy;
    const own = report({ policyNumber: ` ${number.toLowerCase()} `, vehicleId: vehicle.id });

    const { body: claim } = await customer.post('/claims', own);
    expect(claim).toMatchObject({
      policyNumber: number,
      reporterName: 'Test Holder',
      reporterPhone: '860-555-0199',
      vehicleText: '2019 Honda Accord',
      events: [{ status: 'reported' }],
      expectedOn: addWeekdays(dateIn('America/New_York', new Date(claim.createdAt)), 2),
    });
    expect(claim.token).toBeUndefined();
    expect(ids((await customer.get('/claims')).body.items)).toEqual([claim.id]);

    expect((await other.get(`/claims/${claim.id}`)).status).toBe(404);
    expect((await other.post('/claims', own)).status).toBe(404);
    const othersCar = { ...own, vehicleId: other.policy.vehicle.id };
    expect(faultOf(await customer.post('/claims', othersCar))).toEqual(['vehicleId', 'invalid']);
  });

  test('a guest gets the same answer whether or not the policy exists', async () => {
    const holder = await api.customer();
    const same = { lossAt: report().lossAt, vehicleId: holder.policy.vehicle.id };
    const typed = holder.policy.number.toLowerCase();
    const hit = await guestClaim(api, { ...same, policyNumber: typed });
    const miss = await guestClaim(api, same);

    const withoutOwn = ({
      id,
      number,
      token,
      policyNumber,
      events,
      createdAt,
      updatedAt,
      ...rest
    }) => rest;
    expect(withoutOwn(hit.claim)).toEqual(withoutOwn(miss.claim));
    expect(hit.claim).toMatchObject({ policyNumber: typed, reporterRole: 'other' });
    expect((await hit.guest.get(miss.path)).status).toBe(404);
    expect((await holder.get(hit.path)).status).toBe(404);
    expect((await holder.get('/claims')).body.items).toEqual([]);
  });

  test('a guest must leave a name and a number', async () => {
    for (const field of ['reporterName', 'reporterPhone']) {
      const reply = await api.visitor().post('/claims', guestReport({ [field]: undefined }));
      expect(faultOf(reply)).toEqual([field, 'required']);
    }
  });

  test('a loss is judged with a fast clock and a wait offline in mind', async () => {
    const send = (changes) => api.visitor().post('/claims', guestReport(changes));
    const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
    const { body } = await send({ lossAt: inMinutes(3) });
    expect(body.lossAt).toBe(body.createdAt);
    expect(faultOf(await send({ lossAt: inMinutes(60) }))).toEqual(['lossAt', 'loss_in_future']);

    const waited = { lossAt: inMinutes(-1094 * 1440), writtenAt: inMinutes(0) };
    travel({ days: 6 });
    expect((await send(waited)).status).toBe(201);
    expect(faultOf(await send({ lossAt: waited.lossAt }))).toEqual(['lossAt', 'loss_too_old']);
  });

  test('a report that is sent many times, even years later, is one claim', async () => {
    const [device, body, key] = [api.visitor(), guestReport(), randomUUID()];
    const send = () => device.post('/claims', body, { key });
    const replies = await Promise.all(Array.from({ length: 6 }, send));
    travel({ days: 1200 });
    replies.push(await send());

    expect(new Set(replies.map((reply) => `${reply.status} ${reply.body.number}`)).size).toBe(1);
    for (const { body: claim } of replies) {
      expect((await device.withToken(claim.token).get(`/claims/${claim.id}`)).status).toBe(200);
    }
    const changed = await device.post('/claims', { ...body, injuries: true }, { key });
    expect(changed.body.code).toBe('idempotency_key_reused');
  });

  test("a guest's reports are limited, though never a repeat", async () => {
    const [device, body] = [api.visitor(), guestReport()];
    const send = async (key) => (await device.post('/claims', body, { key: `${key}` })).status;
    for (let key = 0; key < 10; key++) expect(await send(key)).toBe(201);
    expect(await send(10)).toBe(429);
    expect(await send(0)).toBe(201);
    travel({ minutes: 61 });
    expect(await send(10)).toBe(201);
  });
});

describe('following', () => {
  test('messages go both ways, once, with unread marks and a poll that sees each change', async () => {
    const { guest, path } = await guestClaim(api);
    const handler = await api.handler();
    let etag;
    async function poll() {
      const reply = await guest.get(path, { headers: { 'if-none-match': etag } });
      etag = reply.headers.etag;
      return reply.status === 304 ? 'unchanged' : reply.body;
    }
    await poll();
    expect(await poll()).toBe('unchanged');

    for (let time = 0; time < 2; time++) {
      await guest.post(`${path}/messages`, { body: 'Hello' }, { key: 'm' });
    }
    const first = await handler.post(`/staff${path}/messages`, { body: 'One' });
    await handler.post(`/staff${path}/messages`, { body: 'Two' });
    expect(await poll()).toMatchObject({
      unreadCount: 2,
      messages: [
        { body: 'Hello', fromHandler: false, idempotencyKey: 'm' },
        { body: 'One', fromHandler: true, authorName: 'Test Handler', unread: true },
        { body: 'Two', unread: true },
      ],
    });

    await guest.post(`${path}/read`, { upTo: first.body.id });
    expect(await poll()).toMatchObject({
      unreadCount: 1,
      messages: [{}, { unread: false }, { unread: true }],
    });

    const { number } = await api.addPolicy();
    await handler.post(`/staff${path}/notes`, { body: 'Looks staged' });
    await handler.put(`/staff${path}/policy`, { policyNumber: number });
    expect(await poll()).toBe('unchanged');
    expect(JSON.stringify((await guest.get(path)).body)).not.toMatch(
      new RegExp(`staged|${number}`),
    );
  });

  test('a push goes to the reporter alone, in their language, and holds nothing personal', async () => {
    const holder = await api.customer();
    const { claim, guest, path } = await guestClaim(api, { policyNumber: holder.policy.number });
    const [guestToken, holderToken] = ['ExpoPushToken[guest]', 'ExpoPushToken[holder]'];
    await guest.put(
      '/push-token',
      { token: guestToken },
      { headers: { 'accept-language': 'es-US' } },
    );
    await holder.put('/push-token', { token: holderToken });
    await api.integration.post(`/staff${path}/messages`, { body: 'Private' });

    expect(await api.pushesTo(guestToken)).toMatchObject([
      {
        title: 'Nuevo mensaje sobre su reclamo',
        body: '',
        data: { claimId: claim.id, type: 'message' },
      },
    ]);
    expect(await api.pushesTo(holderToken)).toEqual([]);

    const own = await holder.post('/claims', report({ policyNumber: holder.policy.number }));
    const update = { status: 'assigned', handlerName: 'Their Own' };
    await api.integration.post(`/staff/claims/${own.body.id}/events`, update);
    expect(await api.pushesTo(holderToken)).toMatchObject([{ data: { type: 'status' } }]);
    await holder.delete('/push-token');
    await api.integration.post(`/staff/claims/${own.body.id}/messages`, { body: 'More' });
    expect(await api.pushesTo(holderToken)).toHaveLength(1);
  });
});

describe('joining an account', () => {
  test("takes the insured's report, the holder and that device, and ends the guest token", async () => {
    const [holder, stranger] = [await api.customer(), await api.customer()];
    const device = holder.withToken();
    const asInsured = guestReport({ policyNumber: holder.policy.number, reporterRole: 'insured' });
    const { body: claim } = await device.post('/claims', asInsured, { key: 'k' });
    const path = `/claims/${claim.id}`;
    const otherDriver = await guestClaim(api, { ...asInsured, reporterRole: 'other' }, device);
    const elsewhere = await guestClaim(api, asInsured);

    expect(ids((await holder.get('/claims/joinable')).body)).toEqual([claim.id]);
    expect((await holder.post(`${otherDriver.path}/join`)).status).toBe(404);
    expect((await holder.post(`${elsewhere.path}/join`)).status).toBe(404);
    expect((await device.withToken(stranger.token).post(`${path}/join`)).status).toBe(404);

    for (let time = 0; time < 2; time++) {
      expect((await holder.post(`${path}/join`)).status).toBe(200);
    }
    expect(ids((await holder.get('/claims')).body.items)).toEqual([claim.id]);
    expect((await device.withToken(claim.token).get(path)).status).toBe(401);

    await holder.post(`${path}/messages`, { body: 'From my account' });
    const { body: repeat } = await device.post('/claims', asInsured, { key: 'k' });
    expect([repeat.number, repeat.token, repeat.messages]).toEqual([claim.number, undefined, []]);
  });

  test("staff may do it for a verified insured, never for the other driver's report", async () => {
    const [holder, handler] = [await api.customer(), await api.handler()];
    const policyNumber = holder.policy.number;
    const join = ({ path }) => handler.post(`/staff${path}/join`, { verifiedBy: 'Called back' });
    const mistyped = await guestClaim(api, { reporterRole: 'insured' });

    expect((await join(await guestClaim(api, { policyNumber }))).body.code).toBe(
      'claim_not_joinable',
    );
    expect((await join(mistyped)).body.code).toBe('claim_not_joinable');
    await handler.put(`/staff${mistyped.path}/policy`, { policyNumber });
    expect((await holder.get(mistyped.path)).status).toBe(404);

    await join(mistyped);
    expect((await holder.get(mistyped.path)).body.policyNumber).toBe(policyNumber);
    expect((await mistyped.guest.get(mistyped.path)).status).toBe(401);
    const relink = await handler.put(`/staff${mistyped.path}/policy`, { policyNumber });
    expect(relink.body.code).toBe('claim_in_account');
  });
});
