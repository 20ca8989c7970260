import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { policies } from '../../db/schema/policies';
import { testGatewayRecords } from '../../db/schema/test-gateway';
import { isOnServer, startApi, travel } from '../../testing';
import { advancePayment } from './advance';
import { resolverJob } from './resolver';
import {
  amountDue,
  failOnce,
  guestFor,
  importBills,
  pay,
  paymentsOn,
  subjectsTo,
  times,
} from './testing';

const api = await startApi();
const { db, processor } = api.context;

/** Give each test's payments an amount of their own to count by. */
const chargesOf = (amount: number) =>
  db.$count(
    testGatewayRecords,
    and(eq(testGatewayRecords.amount, amount), eq(testGatewayRecords.state, 'accepted')),
  );

test('50 simultaneous payments on one policy never take more than is due', async () => {
  const customer = await api.customer();
  const replies = await times(50, (n) => pay(customer, { amount: `${61 + n}.00` }));
  const paid = replies.filter(({ status }) => status === 201);
  expect(paid.map(({ body }) => body.status)).toEqual(['authorised']);
  expect(replies.filter(({ status }) => status === 409 || status === 422)).toHaveLength(49);
  expect(Number(await amountDue(customer))).toBe(120 - Number(paid[0].body.amount));
});

test('50 with one key make one payment', async () => {
  const guest = await guestFor(api, await api.addPolicy());
  const replies = await times(50, () => pay(guest, { amount: '31.01' }, 'one key'));
  expect(new Set(replies.map(({ status, body }) => `${status} ${body.id}`)).size).toBe(1);
  expect(await paymentsOn(api, guest.policy)).toMatchObject([{ stage: 'authorised' }]);
  expect(await chargesOf(3101)).toBe(1);
});

test('asking what a key made makes nothing, and leaves the key free', async () => {
  const customer = await api.customer();
  const order = { amount: '50.00', method: 'card', paymentToken: 'test_approved' };
  const body = { ...order, policyId: customer.policy.id };
  const key = randomUUID();
  const ask = () => customer.post('/payments', body, { key, headers: { 'X-Repeat-Only': '1' } });

  expect((await ask()).status).toBe(404);
  expect(await paymentsOn(api, customer.policy)).toEqual([]);
  const paid = await customer.post('/payments', body, { key });
  expect((await ask()).body).toMatchObject({ id: paid.body.id, status: 'authorised' });
});

test('a slow charge that is retried at 90 s and after a relaunch is one payment and one receipt', async () => {
  const customer = await api.customer();
  const slow = { amount: '31.02', paymentToken: 'test_slow' };
  failOnce(processor, 'confirmCharge', 'after');
  const { body } = await pay(customer, slow, 'key');
  expect(body.status).toBe('pending');
  expect((await pay(customer, { amount: '5.00' })).body.code).toBe('payment_pending');

  travel({ seconds: 90 });
  expect((await pay(customer, slow, 'key')).body).toMatchObject({
    id: body.id,
    status: 'authorised',
  });
  travel({ days: 3 });
  const relaunched = { ...(await api.signIn(customer.user)), policy: customer.policy };
  expect((await pay(relaunched, slow, 'key')).body.id).toBe(body.id);
  expect(await amountDue(relaunched)).toBe('88.98');
  expect(await chargesOf(3102)).toBe(1);
  expect(await subjectsTo(api, customer.policy.holderEmail)).toEqual(['We received your payment']);
});

test.each([
  ['openCharge', 'before', 3103],
  ['openCharge', 'after', 3104],
  ['confirmCharge', 'before', 3105],
  ['confirmCharge', 'after', 3106],
])('when %s times out %s it takes effect, the resolver charges once', async (call, when, cents) => {
  const customer = await api.customer();
  failOnce(processor, call, when);
  expect((await pay(customer, { amount: (cents / 100).toFixed(2) })).body.status).toBe('pending');
  travel({ seconds: 10 });
  await times(3, () => api.runPeriodic(resolverJob));
  expect(await paymentsOn(api, customer.policy)).toMatchObject([
    { stage: 'authorised', checkAt: null },
  ]);
  expect(await chargesOf(cents)).toBe(1);
});

test('importing the same book again keeps a payment, and a later one includes it', async () => {
  const customer = await api.customer();
  const { policy } = customer;
  await pay(customer, { amount: '1.00' });
  await importBills(api, [{ policy, due: '120.00' }]);
  expect(await amountDue(customer)).toBe('119.00');
  travel({ minutes: 1 });
  await importBills(api, [{ policy, due: '119.00', asOf: new Date() }]);
  expect(await amountDue(customer)).toBe('119.00');
});

test('a payment that waits for 3-D Secure is called off if an import shows the bill paid', async () => {
  const customer = await api.customer();
  const { body } = await pay(customer, { amount: '31.08', paymentToken: 'test_challenge' });
  await importBills(api, [
    { policy: customer.policy, due: '0.00', minimum: '0', asOf: new Date() },
  ]);
  await api.runJobs();
  await processor.answerTestChallenge(body.clientSecret, true);
  expect(await paymentsOn(api, customer.policy)).toMatchObject([{ stage: 'cancelled' }]);
  expect(await chargesOf(3108)).toBe(0);
});

test('a payment that was delayed is called off if an import shows the bill paid', async () => {
  const customer = await api.customer();
  failOnce(processor, 'openCharge', 'before');
  const { body } = await pay(customer, { amount: '31.07' });
  await importBills(api, [
    { policy: customer.policy, due: '0.00', minimum: '0', asOf: new Date() },
  ]);
  travel({ seconds: 10 });
  expect((await customer.get(`/payments/${body.id}`)).body).toMatchObject({
    status: 'failed',
    outcome: 'cancelled',
  });
  expect(await chargesOf(3107)).toBe(0);
});

// The embedded database has one connection, so nothing there can overlap an import.
if (isOnServer) {
  test('a charge waits for an import that is lowering its bill', async () => {
    const customer = await api.customer();
    failOnce(processor, 'openCharge', 'before');
    const { body } = await pay(customer, { amount: '31.09' });
    const waiters = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;

    const { advancing } = await db.transaction(async (importing) => {
      await importing.update(policies).set({ billedDue: 0 }).where(eq(policies.id, body.policyId));
      const advancing = advancePayment(api.context, body.id).catch(() => undefined);
      while ((await db.execute(waiters)).rows.length === 0 && (await chargesOf(3109)) === 0);
      return { advancing };
    });
    await advancing;
    await advancePayment(api.context, body.id);
    expect(await paymentsOn(api, customer.policy)).toMatchObject([{ stage: 'cancelled' }]);
    expect(await chargesOf(3109)).toBe(0);
  });
}
