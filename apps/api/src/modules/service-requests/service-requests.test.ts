import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { auditEntries } from '../../db/schema/audit';
import { feedEvents } from '../../db/schema/feed';
import { pushTokens } from '../../db/schema/notices';
import { serviceRequests } from '../../db/schema/service-requests';
import { hashOf } from '../../http/caller';
import { startApi, travel } from '../../testing';

const api = await startApi();
const desk = '/staff/service-requests';

const tow = {
  kind: 'roadside',
  subtype: 'tow',
  vehicle: 'Red sedan',
  lat: 41.7702,
  lng: -72.6589,
  reporterName: 'Pat Guest',
  reporterPhone: '860-555-0123',
};
const chip = { ...tow, kind: 'glass', subtype: 'chip', policyNumber: 'NO-SUCH-1' };

const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
const order = () => ({
  provider: 'Test Towing',
  providerPhone: '555-0111',
  arrivalAt: inMinutes(30),
});

async function ask(body = {}) {
  const visitor = api.visitor();
  const { body: request } = await visitor.post('/service-requests', { ...tow, ...body });
  const path = `/service-requests/${request.id}`;
  return { request, path, staffPath: `/staff${path}`, guest: visitor.withToken(request.token) };
}

async function eventsOf(id: string) {
  const events = await api.db
    .select()
    .from(feedEvents)
    .where(sql`data->>'id' = ${id}`);
  return events.map((event) => event.type).sort();
}

test('a guest follows a request that a partner dispatches and staff complete', async () => {
  const handler = await api.handler();
  const { request, path, staffPath, guest } = await ask();
  await api.db
    .insert(pushTokens)
    .values({ token: 'push-1', device: hashOf(guest.deviceId), language: 'en' });
  expect(request).toMatchObject({ status: 'sent', reference: expect.stringMatching(/^R-\d{6}$/) });
  expect((await handler.post(`${staffPath}/complete`)).body.code).toBe('service_not_dispatched');

  const late = await handler.post(`${staffPath}/dispatch`, {
    ...order(),
    arrivalAt: inMinutes(-60),
  });
  expect(late.body.code).toBe('arrival_implausible');
  const sent = order();
  await api.integration.post(`${staffPath}/dispatch`, sent);
  expect((await guest.get(path)).body).toMatchObject({ status: 'dispatched', ...sent });
  expect(await api.pushesTo('push-1')).toHaveLength(1);

  await handler.post(`${staffPath}/complete`);
  expect((await handler.post(`${staffPath}/complete`)).status).toBe(200);
  expect((await guest.get(path)).body).toMatchObject({ status: 'done', outcome: 'completed' });
  expect((await guest.post(`${path}/cancel`)).body.code).toBe('service_ended');

  expect(await eventsOf(request.id)).toEqual(
    ['completed', 'dispatched', 'sent'].map((step) => `service_request.${step}`),
  );
  const audited = await api.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.subjectId, request.id));
  expect(audited.map((entry) => entry.actorName).sort()).toEqual(['Test Handler', 'integration']);
});

test('a request that is canceled while it is being dispatched stays canceled', async () => {
  const { path, staffPath, guest } = await ask();
  await Promise.all([
    guest.post(`${path}/cancel`),
    api.integration.post(`${staffPath}/dispatch`, order()),
  ]);
  expect((await guest.get(path)).body).toMatchObject({ status: 'done', outcome: 'cancelled' });
  expect((await api.integration.post(`${staffPath}/dispatch`, order())).status).toBe(409);
});

test('staff cancel with a reason that the customer reads', async () => {
  const { path, staffPath, guest } = await ask();
  await api.integration.post(`${staffPath}/cancel`, { reason: 'Asked for twice' });
  expect((await guest.get(path)).body.cancelReason).toBe('Asked for twice');
});

test('a guest cannot tell whether a policy number exists, and staff can', async () => {
  const holder = await api.customer();
  const matched = await ask({ ...chip, policyNumber: holder.policy.number.toLowerCase() });
  const unmatched = await ask(chip);
  const differing = Object.keys(matched.request).filter(
    (field) => field !== 'createdAt' && matched.request[field] !== unmatched.request[field],
  );
  expect(differing).toEqual(['id', 'reference', 'policyNumber', 'token']);

  expect((await api.integration.get(matched.staffPath)).body.policy.holderName).toBe('Test Holder');
  expect((await api.integration.get(unmatched.staffPath)).body.policy).toBeNull();

  expect((await holder.get(matched.path)).status).toBe(404);
  expect((await holder.get('/service-requests')).body.items).toEqual([]);
  expect((await unmatched.guest.get(matched.path)).status).toBe(404);
  expect((await unmatched.guest.post(`${matched.path}/cancel`)).status).toBe(404);
  expect((await matched.guest.get(matched.staffPath)).status).toBe(403);
});

test("a customer's request takes the name and number on file, and never another holder's", async () => {
  const [customer, other] = [await api.customer(), await api.customer()];
  const bare = { kind: 'roadside', subtype: 'fuel', lat: 41.7, lng: -72.6 };
  const { body } = await customer.post('/service-requests', {
    ...bare,
    policyNumber: customer.policy.number,
  });
  expect(body).toMatchObject({ reporterName: 'Test Holder', reporterPhone: '860-555-0199' });
  expect(body.token).toBeUndefined();
  expect((await customer.get('/service-requests')).body.items).toEqual([body]);
  expect((await other.get(`/service-requests/${body.id}`)).status).toBe(404);

  const borrowed = await customer.post('/service-requests', {
    ...bare,
    policyNumber: other.policy.number,
  });
  expect(borrowed.body.errors).toMatchObject([{ field: 'reporterPhone', code: 'required' }]);
});

test.each([
  ['Main St, 06106', 'Hartford, CT 06106'],
  ['Springfield', null],
  ['I-84 east, by exit 30', null],
])('a typed location, %j, stays as typed and gets no position', async (locationText, area) => {
  const { staffPath } = await ask({ lat: null, lng: null, locationText });
  const { body } = await api.integration.get(staffPath);
  expect(body).toMatchObject({ locationText, area, lat: null, lng: null });
});

test.each([
  [{ lat: null, lng: null }, 'locationText'],
  [{ lng: null }, 'lat'],
  [{ subtype: 'chip' }, 'subtype'],
  [{ kind: 'glass', subtype: 'crack' }, 'policyNumber'],
  [{ reporterName: undefined }, 'reporterName'],
  [{ reporterPhone: '911' }, 'reporterPhone'],
])('a request with %j is refused at %s', async (wrong, field) => {
  expect((await ask(wrong)).request).toMatchObject({ status: 422, errors: [{ field }] });
});

test('a repeat gives the same request with a working token, even past the rate limit', async () => {
  const visitor = api.visitor();
  const key = randomUUID();
  const send = (body = tow) => visitor.post('/service-requests', body, { key });
  const [first, twin] = await Promise.all([send(), send()]);
  expect(twin.body.id).toBe(first.body.id);

  const statuses = [];
  for (let count = 0; count < 10; count++) {
    statuses.push((await visitor.post('/service-requests', tow)).status);
  }
  expect(statuses.at(-1)).toBe(429);

  const { body } = await send();
  expect(body.token, 'a repeat stores no further token').toBe(first.body.token);
  expect(
    (await visitor.withToken(body.token).get(`/service-requests/${first.body.id}`)).status,
  ).toBe(200);
  expect((await send({ ...tow, subtype: 'fuel' })).body.code).toBe('idempotency_key_reused');
});

test("a customer's own requests come newest first, across pages", async () => {
  const customer = await api.customer();
  await ask();
  const made = [];
  for (const subtype of ['tow', 'fuel', 'lockout']) {
    travel({ minutes: 1 });
    made.unshift((await customer.post('/service-requests', { ...tow, subtype })).body.id);
  }

  const first = (await customer.get('/service-requests?limit=2')).body;
  const second = (await customer.get(`/service-requests?limit=2&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(made);
  expect(second.nextCursor).toBeNull();
});

test('the queue has roadside before glass and the oldest first, across pages', async () => {
  await api.db.delete(serviceRequests);
  const references = [];
  for (const body of [chip, tow, chip, tow, tow]) {
    travel({ minutes: 1 });
    references.push((await ask(body)).request.reference);
  }

  const listed = [];
  for (let query = 'limit=2'; query;) {
    const { items, nextCursor } = (await api.integration.get(`${desk}?${query}`)).body;
    listed.push(...items.map((item) => item.reference));
    query = nextCursor && `limit=2&cursor=${nextCursor}`;
  }
  expect(listed).toEqual([1, 3, 4, 0, 2].map((index) => references[index]));

  const found = await api.integration.get(
    `${desk}?status=done&reference=${references[2].toLowerCase()}`,
  );
  expect(found.body.items).toMatchObject([{ reference: references[2] }]);
});
