import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { addDays, formatDate } from '@insurance/domain/dates';
import { and, eq } from 'drizzle-orm';
import { beforeEach, expect, test, vi } from 'vitest';
import { pushTokens } from '../../db/schema/notices';
import { autopays, payments } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import { users } from '../../db/schema/users';
import { isOnServer, startApi, travel } from '../../testing';
import { lockImports } from '../imports/lock';
import { resolverJob } from '../payments/resolver';
import { failOnce, guestFor, importBills, pay, saveMethod } from '../payments/testing';
import { reminderJob } from './reminders';
import { autopayJob } from './run';

const api = await startApi();
const { db } = api;

const today = '2031-03-03';
const dueDate = addDays(today, 20);
const NOTICE = 'Your automatic payment is coming up';

beforeEach(async () => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: new Date(`${today}T19:00:00Z`),
    shouldAdvanceTime: true,
  });
  await db.delete(autopays);
});

const pathOf = ({ policy }) => `/policies/${policy.id}/autopay`;
const turnOn = (customer, plan = 'full') =>
  customer.put(pathOf(customer), {
    plan,
    savedMethodId: customer.method.id,
    authorisationVersion: AUTHORISATION_VERSION,
  });

async function enrolled({ plan = 'full', token = 'test_approved', method = 'card', ...bill } = {}) {
  const signedIn = await api.customer({ dueDate, ...bill });
  const customer = { ...signedIn, method: await saveMethod(signedIn, token, method) };
  return { ...customer, reply: await turnOn(customer, plan) };
}

/** Three processes run the job at once, some days later. */
async function runAfter(days: number) {
  travel({ days });
  await Promise.all([1, 2, 3].map(() => api.runPeriodic(autopayJob)));
}

async function taken({ policy }) {
  const isAutopay = and(eq(payments.policyId, policy.id), eq(payments.source, 'autopay'));
  const rows = await db.select().from(payments).where(isAutopay).orderBy(payments.createdAt);
  return rows.map(({ amount, stage }) => `${amount} ${stage}`);
}

const again = async (customer) => ({ ...customer, ...(await api.signIn(customer.user)) });
const mailsTo = ({ policy }) => api.mailTo(policy.holderEmail);
const subjectsTo = async (customer) => (await mailsTo(customer)).map(({ title }) => title);

test('it is authorized, announced, taken once on the due date, and its result is told', async () => {
  const customer = await enrolled({ plan: 'minimum' });
  expect(customer.reply.body.autopay).toMatchObject({
    authorisation: { text: expect.stringContaining('Visa ending in 4242 for the minimum due') },
    next: { date: dueDate, amount: '40.00' },
  });
  expect((await customer.delete(`/payment-methods/${customer.method.id}`)).body.code).toBe(
    'method_in_use',
  );

  const phone = { device: 'd', userId: customer.user.id, token: 'phone', language: 'en' };
  await db.insert(pushTokens).values(phone);
  await runAfter(7);
  expect(await subjectsTo(customer)).toEqual(['Autopay is on']);
  await runAfter(1);
  await runAfter(11);
  expect(await subjectsTo(customer)).toEqual(['Autopay is on', NOTICE]);
  expect(await taken(customer)).toEqual([]);
  await runAfter(1);
  expect((await mailsTo(customer))[2].body).toContain('The automatic payment of $40.00');
  const data = { type: 'billing', policyId: customer.policy.id };
  expect(await api.pushesTo('phone')).toMatchObject([
    { title: 'Autopay is on', data },
    { title: NOTICE, data },
    { title: 'We received your payment', data },
  ]);

  const later = await again(customer);
  await later.delete(pathOf(later));
  expect((await turnOn(later)).body.autopay.next).toBeNull();
  await runAfter(0);
  await runAfter(1);
  expect(await taken(customer)).toEqual(['4000 authorised']);
});

test('it takes only what is still due, and nothing of a policy that is paid, lapsed or called off', async () => {
  const all = [
    await enrolled(),
    await enrolled(),
    await enrolled(),
    await enrolled(),
    await enrolled(),
  ];
  const [byHand, imported, raised, lapsed, calledOff] = all;
  await runAfter(15);
  await pay(await guestFor(api, byHand.policy), { amount: '100.00' });
  await importBills(api, [
    { policy: imported.policy, due: '0.50', minimum: '0', asOf: new Date() },
    { policy: raised.policy, due: '300.00', asOf: new Date() },
    { policy: lapsed.policy, due: '120.00', status: 'lapsed', asOf: new Date() },
  ]);
  await (await again(calledOff)).delete(pathOf(calledOff));
  await runAfter(5);
  expect(await Promise.all(all.map(taken))).toEqual([
    ['2000 authorised'],
    [],
    ['12000 authorised'],
    [],
    [],
  ]);
  expect((await turnOn(await again(lapsed))).body.code).toBe('autopay_needs_active_policy');
});

test('a changed amount waits for ten days of notice, and the notice says that this is late', async () => {
  const customer = await enrolled();
  travel({ days: 16 });
  await importBills(api, [{ policy: customer.policy, due: '150.00', asOf: new Date() }]);
  await runAfter(0);
  const { body } = (await mailsTo(customer)).find(({ title }) => title === NOTICE);
  expect(body).toContain(`On ${formatDate(addDays(today, 26), 'en')} we will charge $150.00`);
  expect(body).toContain('after the due date');
  await runAfter(9);
  expect(await taken(customer)).toEqual([]);
  await runAfter(1);
  expect(await taken(customer)).toEqual(['15000 authorised']);
});

test('a missed run catches up, but a bill that was already past due is not taken', async () => {
  const [missed, pastDue] = [await enrolled(), await enrolled({ dueDate: addDays(today, -1) })];
  await runAfter(10);
  await runAfter(14);
  expect([await taken(missed), await taken(pastDue)]).toEqual([['12000 authorised'], []]);
});

test('it waits for a pending payment, and starts afresh if the bill falls during an outage', async () => {
  const customer = await enrolled();
  await runAfter(10);
  travel({ days: 10 });
  await pay(await guestFor(api, customer.policy), {
    amount: '20.00',
    paymentToken: 'test_challenge',
  });
  await runAfter(0);
  expect(await taken(customer)).toEqual([]);

  travel({ minutes: 16 });
  await api.runPeriodic(resolverJob);
  failOnce(api.context.processor, 'openCharge', 'before');
  await runAfter(0);
  travel({ minutes: 60 });
  await importBills(api, [{ policy: customer.policy, due: '70.00', asOf: new Date() }]);
  await api.runPeriodic(resolverJob);
  await runAfter(0);
  expect(await taken(customer)).toEqual(['12000 cancelled', '7000 authorised']);
});

test('a minimum that was paid some other way during an outage is not taken again', async () => {
  const customer = await enrolled({ plan: 'minimum' });
  await runAfter(10);
  failOnce(api.context.processor, 'confirmCharge', 'before');
  await runAfter(10);
  travel({ minutes: 1 });
  const paid = { due: '80.00', minimum: '0.00', asOf: new Date() };
  await importBills(api, [{ policy: customer.policy, ...paid }]);
  await api.runPeriodic(resolverJob);
  await runAfter(0);
  expect(await taken(customer)).toEqual(['4000 cancelled']);
});

// The embedded database has one connection, so nothing there can overlap an import.
if (isOnServer) {
  test('it lets an import that is under way finish first', async () => {
    const customer = await enrolled();
    await runAfter(10);
    const queries = vi.spyOn(db, 'execute');
    const { running } = await db.transaction(async (importing) => {
      await lockImports(importing);
      const running = runAfter(10);
      // Each of the three runs has asked, and one of them again.
      await vi.waitUntil(() => queries.mock.calls.length > 3, { timeout: 30_000 });
      const isIt = eq(policies.id, customer.policy.id);
      await importing.update(policies).set({ billedDue: 0 }).where(isIt);
      return { running };
    });
    await running;
    queries.mockRestore();
    expect(await taken(customer)).toEqual([]);
  });
}

test('canceling during an outage stops a payment that has not been charged yet', async () => {
  const customer = await enrolled();
  await runAfter(10);
  failOnce(api.context.processor, 'confirmCharge', 'before');
  await runAfter(10);
  await (await again(customer)).delete(pathOf(customer));
  travel({ minutes: 1 });
  await api.runPeriodic(resolverJob);
  expect(await taken(customer)).toEqual(['12000 cancelled']);
});

test('a refusal is told and not tried again, and a closed account ends autopay', async () => {
  const declined = await enrolled({ token: 'test_declined_later' });
  const closed = await enrolled({ token: 'test_bank', method: 'bank' });
  await runAfter(10);
  const { processor } = api.context;
  const openCharge = processor.openCharge;
  const spy = vi.spyOn(processor, 'openCharge');
  spy.mockImplementation((order) =>
    openCharge(order.method === 'bank' ? { ...order, token: 'test_bank_closed' } : order),
  );
  await runAfter(10);
  spy.mockRestore();
  await runAfter(1);

  expect([await taken(declined), await taken(closed)]).toEqual([
    ['12000 refused'],
    ['12000 refused'],
  ]);
  expect(await subjectsTo(declined)).toContain('Your payment did not go through');
  expect(await subjectsTo(closed)).toContain('Autopay is off');
  expect((await (await again(closed)).get(pathOf(closed))).body).toEqual({ autopay: null });
});

test('staff cancel it for a customer who calls, and are told when there is none', async () => {
  const customer = await enrolled();
  await runAfter(10);
  const handler = await api.handler();
  const cancel = (policyNumber: string) =>
    handler.post('/staff/autopay/cancel', { policyNumber, reason: 'Asked by phone' });

  expect((await cancel(customer.policy.number.toLowerCase())).status).toBe(204);
  for (const number of [customer.policy.number, 'PA-NONE']) {
    expect((await cancel(number)).body.code).toBe('autopay_not_on');
  }
  await runAfter(10);
  expect(await taken(customer)).toEqual([]);
  expect(await subjectsTo(customer)).toContain('Autopay is off');
});

test("someone else's policy or method cannot be used", async () => {
  const [one, two] = [await enrolled(), await enrolled()];
  const replies = [
    await turnOn({ ...one, method: two.method }),
    await turnOn({ ...one, policy: two.policy }),
    await one.delete(pathOf(two)),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('a reminder comes once before a due date, unless it is paid, on autopay or turned off', async () => {
  const bill = { dueDate };
  const all = [
    await api.customer(bill),
    await api.customer({ ...bill, billedDue: 0 }),
    await api.customer(bill),
    await enrolled(),
  ];
  await db.update(users).set({ remindersEnabled: false }).where(eq(users.id, all[2].user.id));
  const reminded = async (days: number) => {
    travel({ days });
    await Promise.all([api.runPeriodic(reminderJob), api.runPeriodic(reminderJob)]);
    const counts = [];
    for (const customer of all) {
      counts.push(
        (await subjectsTo(customer)).filter((title) => title.includes('due soon')).length,
      );
    }
    return counts;
  };
  expect(await reminded(14)).toEqual([0, 0, 0, 0]);
  expect(await reminded(1)).toEqual([1, 0, 0, 0]);
  expect(await reminded(1)).toEqual([1, 0, 0, 0]);
});
