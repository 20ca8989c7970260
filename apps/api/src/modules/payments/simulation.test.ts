import { addDays, dateIn } from '@insurance/domain/dates';
import { count, eq, isNotNull, sum } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { signEvent, startFakeStripe } from '../../adapters/payments/stripe/testing';
import { ledgerEntries } from '../../db/schema/ledger';
import { autopayRuns, payments } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import { isFullSize, isOnServer, startApi, travel } from '../../testing';
import { autopayJob } from '../autopay/run';
import { balanceColumns } from '../ledger';
import { setupNewsJob } from '../saved-methods';
import { resolverJob } from './resolver';
import { pay } from './testing';
import { policySystem } from './testing/policy-system';
import { inParallel, seededDice, simulation } from './testing/simulation';

const stripe = await startFakeStripe();
afterAll(() => stripe.close());
const api = await startApi({ environment: { ...stripe.environment, LOG_LEVEL: 'error' } });
const { db } = api;

const PAYMENTS = isFullSize && isOnServer ? 10_000 : 100;
const PREMIUM = 15_000;

const balances = () => db.select({ id: policies.id, due: balanceColumns.amountDue }).from(policies);
const idOf = async (reference: string) =>
  (await db.select().from(payments).where(eq(payments.reference, reference)))[0].id;

test(`${PAYMENTS} payments through every kind of trouble end with Stripe and the ledger equal to the cent`, async () => {
  const die = seededDice();
  const world = simulation(api, stripe, die);
  const today = dateIn(api.context.insurer.timeZone);
  const customers = [];
  await inParallel(Array(Math.ceil(PAYMENTS / 11)).fill(), async () => {
    const customer = await api.customer({
      billedDue: PREMIUM,
      dueDate: addDays(today, 2 + die(14)),
    });
    if (customers.push(customer) % 3 === 0) await world.enrol(customer);
  });
  const insurer = policySystem(
    api,
    customers.map(({ policy }) => policy),
  );
  await insurer.sendBook(PREMIUM);

  world.setNetwork('bad');
  for (let round = 0; (await db.$count(payments)) < PAYMENTS; round++) {
    travel({ days: 3 });
    await Promise.all([
      world.payRound(customers),
      api.runPeriodic(autopayJob),
      api.runPeriodic(autopayJob),
      api.runPeriodic(resolverJob),
      round % 3 === 2 ? insurer.resendOldBook(die(100)) : insurer.sendBook(PREMIUM),
    ]);
    travel({ minutes: 1 + die(20) });
    await Promise.all([world.deliverWebhooks().then(world.readNews), api.runPeriodic(resolverJob)]);
    await world.reverseSome(Math.ceil(customers.length / 30), idOf);
    expect(
      (await balances()).filter(({ due }) => due < 0),
      'overpaid',
    ).toEqual([]);
  }

  world.setNetwork('good');
  for (const days of [1, 2, 80]) {
    travel({ days });
    await api.runPeriodic(resolverJob);
    stripe.clearDebits();
    await world.deliverWebhooks({ holdSome: false }).then(world.readNews);
  }

  const rows = await db.select().from(payments);
  const takings = stripe.takings();
  const keptFor = new Map(takings.map(({ reference, kept }) => [reference, kept]));
  expect(keptFor.size, 'charged twice').toBe(takings.length);
  expect(
    rows.filter(
      ({ stage, needsReview, refundRequestedAt }) =>
        stage === 'pending' || needsReview || refundRequestedAt,
    ),
  ).toEqual([]);
  expect(
    rows.filter(
      ({ reference, stage, amount, partRefunded }) =>
        (keptFor.get(reference) ?? 0) !== (stage === 'authorised' ? amount - partRefunded : 0),
    ),
  ).toEqual([]);

  const [ledger] = await db
    .select({ total: sum(ledgerEntries.amount).mapWith(Number) })
    .from(ledgerEntries);
  expect(-ledger.total).toBe(takings.reduce((total, { kept }) => total + kept, 0));

  const keptOn = new Map();
  for (const { policyId, reference } of rows) {
    keptOn.set(policyId, (keptOn.get(policyId) ?? 0) + (keptFor.get(reference) ?? 0));
  }
  await insurer.readFeed();
  for (const { id, due } of await balances()) {
    const { billed, paid } = insurer.accounts.get(id);
    const kept = keptOn.get(id) ?? 0;
    expect({ due, paid }).toEqual({ due: billed - kept, paid: kept });
  }

  const automatic = rows.filter(
    ({ source, stage }) => source === 'autopay' && stage !== 'cancelled',
  );
  expect(automatic.length).toBeGreaterThan(0);
  expect(await db.$count(autopayRuns, isNotNull(autopayRuns.paymentId))).toBe(automatic.length);
  const stages = await db
    .select({ stage: payments.stage, count: count() })
    .from(payments)
    .groupBy(payments.stage);
  expect(stages.map(({ stage }) => stage)).toEqual(
    expect.arrayContaining(['authorised', 'refused', 'returned']),
  );
  if (isFullSize) console.table(stages);
});

test('an unsigned webhook is refused, and with Stripe there is no test gateway', async () => {
  const { body, headers } = signEvent({ object: 'event', data: { object: {} } }, 'whsec_other');
  const visitor = api.visitor();
  expect((await visitor.post('/webhooks/stripe', body, { headers })).status).toBe(400);
  expect(
    (await visitor.post('/test-gateway/challenges', { clientSecret: 'x', passed: true })).status,
  ).toBe(404);
});

test("3-D Secure returns to the payer's app, and never to a web page", async () => {
  const customer = await api.customer();
  const returnUrl = 'com.example.insurance://safepay';
  const card = { method: 'card', paymentToken: 'pm_card_threeDSecure2Required__1', returnUrl };
  const replies = [await pay(customer, card), await customer.post('/payment-methods', card)];
  for (const { body } of replies) {
    expect(stripe.find(body.clientSecret.split('_secret_')[0])).toMatchObject({ returnUrl });
  }
  const toPage = await pay(customer, { ...card, returnUrl: 'https://example.com/a.b://safepay' });
  expect(toPage.body).toMatchObject({ errors: [{ field: 'returnUrl' }] });
});

test('a webhook finishes saving a card whose app never came back from 3-D Secure', async () => {
  const customer = await api.customer();
  await customer
    .post('/payment-methods', { method: 'card', paymentToken: 'pm_card_threeDSecure2Required' })
    .then(({ body }) => stripe.answerChallenge(body.clientSecret, true));
  for (const { body, headers } of stripe.takeEvents().map((event) => signEvent(event))) {
    await api.visitor().post('/webhooks/stripe', body, { headers });
  }
  await api.context.jobs.runBatch({
    ...setupNewsJob,
    work: (payload) => setupNewsJob.run(api.context, payload),
  });
  expect((await customer.get('/payment-methods')).body).toMatchObject([
    { status: 'ready', last4: '3220' },
  ]);
});
