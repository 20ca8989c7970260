import { authorisationText } from '@insurance/domain/authorisation';
import { demoPolicies } from '@insurance/domain/demo';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { readPdf } from '../../adapters/pdf/testing';
import { feedEvents } from '../../db/schema/feed';
import { terms } from '../../db/schema/policies';
import { users } from '../../db/schema/users';
import { startApi, travel } from '../../testing';
import { resolverJob } from './resolver';
import { amountDue, guestFor, pay, paymentsOn, subjectsTo, times } from './testing';

const api = await startApi({ demo: true });
const { db, insurer } = api.context;

async function eventsOf(id: string) {
  const events = await db
    .select()
    .from(feedEvents)
    .where(sql`data->>'id' = ${id}`)
    .orderBy(feedEvents.id);
  return events.map(({ type }) => type);
}

describe('the rules', () => {
  test('a payment lowers the amount due and the minimum, and has a receipt', async () => {
    const customer = await api.customer({ holderName: '王 Lǐ Míng' });
    const { status, body } = await pay(customer, { amount: '25.5' });
    expect([status, body.status, body.amount, body.last4]).toEqual([
      201,
      'authorised',
      '25.50',
      '4242',
    ]);
    expect((await customer.get(`/policies/${customer.policy.id}/bill`)).body).toMatchObject({
      amountDue: '94.50',
      minimumDue: '14.50',
      hasPendingPayment: false,
    });

    const receipt = await customer.get(body.pdfUrl, { headers: { 'accept-language': 'es' } });
    const [page] = await readPdf(receipt.bytes);
    for (const part of ['Recibo de pago', '$25.50', body.reference, '王']) {
      expect(page).toContain(part);
    }
    expect(await api.mailTo(customer.policy.holderEmail)).toMatchObject([
      { attachmentNames: [`${body.reference}.pdf`] },
    ]);
    expect(await eventsOf(body.id)).toEqual(['payment.pending', 'payment.authorised']);
  });

  test.each([
    [{ amount: '120.01' }, {}, 'amount_over_due'],
    [{ amount: '999999999999' }, {}, 'amount_over_due'],
    [{ amount: '0.99' }, {}, 'amount_too_small'],
    [{ amount: '-999999999999' }, {}, 'amount_too_small'],
    [{ amount: '86,40' }, {}, 'invalid_request'],
    [{ amount: 50 }, {}, 'invalid_request'],
    [{ amount: '1.00' }, { billedDue: -4210 }, 'nothing_due'],
    [{ amount: '0.40' }, { billedDue: 40 }, 'nothing_due'],
    [{ paymentToken: '4242424242424242' }, {}, 'invalid_request'],
    [{ method: 'bank', authorisationVersion: '0' }, {}, 'authorisation_outdated'],
  ])('%j on %j is refused as %s, and leaves nothing behind', async (changes, bill, code) => {
    const customer = await api.customer(bill);
    const { status, body } = await pay(customer, changes);
    expect([status, body.code]).toEqual([422, code]);
    expect(await paymentsOn(api, customer.policy)).toEqual([]);
  });

  test("someone else's policy, payment and receipt do not exist", async () => {
    const [owner, other] = [await api.customer(), await api.customer()];
    const { body } = await pay(owner);
    const replies = [
      await pay(other, { policyId: owner.policy.id }),
      await other.get(`/payments/${body.id}`),
      await other.get(body.pdfUrl),
      await other.post(`/payments/${body.id}/cancel`),
      await other.get(`/policies/${owner.policy.id}/billing-history`),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });

  test('the 60-second rule follows an authorised payment, and not a refusal', async () => {
    const customer = await api.customer();
    const refused = await pay(customer, { paymentToken: 'test_no_funds' });
    expect(refused.body).toMatchObject({
      status: 'refused',
      refusalCode: 'insufficient_funds',
      pdfUrl: null,
    });
    expect(await amountDue(customer)).toBe('120.00');

    expect((await pay(customer)).body.status).toBe('authorised');
    expect((await pay(customer)).body.code).toBe('payment_duplicate');
    expect((await pay(customer, { amount: '10.00' })).body.status).toBe('authorised');
    travel({ seconds: 61 });
    expect((await pay(customer)).body.status).toBe('authorised');
    expect(await amountDue(customer)).toBe('10.00');
  });

  test('a key is required, and belongs to one body', async () => {
    const customer = await api.customer();
    expect((await pay(customer, {}, '')).body.code).toBe('idempotency_key_required');
    await pay(customer, {}, 'key');
    expect((await pay(customer, { amount: '51.00' }, 'key')).body.code).toBe(
      'idempotency_key_reused',
    );
  });

  test('the receipt for a lapsed policy says that it does not restore coverage', async () => {
    const customer = await api.customer({ status: 'lapsed' });
    await pay(customer);
    const [mail] = await api.mailTo(customer.policy.holderEmail);
    expect(mail.body).toContain('Paying does not restore coverage');
  });
});

describe('3-D Secure', () => {
  const challenged = { paymentToken: 'test_challenge' };
  const answer = ({ clientSecret }, passed) =>
    api.visitor().post('/test-gateway/challenges', { clientSecret, passed });

  test.each([
    [true, 'authorised', '70.00'],
    [false, 'refused', '120.00'],
  ])('a challenge with passed=%s ends %s', async (passed, status, due) => {
    const customer = await api.customer();
    const { body } = await pay(customer, challenged);
    await answer(body, passed);
    const after = await customer.get(`/payments/${body.id}`);
    expect([after.body.status, after.body.clientSecret]).toEqual([status, undefined]);
    expect(await amountDue(customer)).toBe(due);
  });

  test('what has waited 15 minutes for its payer is canceled, for good', async () => {
    const customer = await api.customer();
    const { body } = await pay(customer, challenged);
    travel({ minutes: 14 });
    await api.runPeriodic(resolverJob);
    expect(await paymentsOn(api, customer.policy)).toMatchObject([{ stage: 'pending' }]);
    travel({ minutes: 2 });
    await api.runPeriodic(resolverJob);
    await answer(body, true);
    expect(await paymentsOn(api, customer.policy)).toMatchObject([{ stage: 'expired' }]);
    expect(await subjectsTo(api, customer.policy.holderEmail)).toEqual([
      'Your payment did not go through',
    ]);
  });

  test("the holder can clear a guest's waiting payment, but gets no secret of it", async () => {
    const customer = await api.customer();
    await pay(await guestFor(api, customer.policy), challenged);
    const { pendingPaymentId } = (await customer.get(`/policies/${customer.policy.id}/bill`)).body;
    expect((await customer.get(`/payments/${pendingPaymentId}`)).body.clientSecret).toBeUndefined();
    expect((await customer.post(`/payments/${pendingPaymentId}/cancel`)).body.outcome).toBe(
      'cancelled',
    );
    const { body } = await pay(customer);
    expect((await customer.post(`/payments/${body.id}/cancel`)).body.status).toBe('authorised');
  });
});

describe('bank payments', () => {
  test('the authorization is recorded, and a return restores the balance and tells the customer', async () => {
    const customer = await api.customer();
    const { policy } = customer;
    await db.update(terms).set({ premium: 72000 }).where(eq(terms.policyId, policy.id));
    const { body } = await pay(customer, { method: 'bank', paymentToken: 'test_bank_returned' });
    expect(body.status).toBe('authorised');
    const { authorisation } = (await api.integration.get(`/staff/payments/${body.id}`)).body;
    expect(authorisation).toMatchObject({
      text: authorisationText({ kind: 'bankPayment', amount: 5000 }, insurer, 'en'),
      address: customer.address,
    });
    await api.runJobs();

    travel({ minutes: 1 });
    await times(2, () => api.runPeriodic(resolverJob));
    expect((await customer.get(`/payments/${body.id}`)).body).toMatchObject({
      status: 'failed',
      outcome: 'returned',
    });
    expect((await customer.get(`/policies/${policy.id}`)).body).toMatchObject({
      amountDue: '120.00',
      minimumDue: '40.00',
    });
    expect(await subjectsTo(api, policy.holderEmail)).toEqual([
      'We received your payment',
      'Your payment was returned',
    ]);
    expect((await readPdf((await customer.get(body.pdfUrl)).bytes))[0]).toContain(
      'returned by the bank',
    );

    const history = `/policies/${policy.id}/billing-history?limit=2`;
    const first = (await customer.get(history)).body;
    const second = (await customer.get(`${history}&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items]).toMatchObject([
      { kind: 'return', amount: '50.00', payment: { id: body.id } },
      { kind: 'payment', amount: '-50.00', payment: { id: body.id } },
      { kind: 'premium', amount: '720.00', date: policy.term.effective, payment: null },
    ]);
  });

  test.each([
    ['test_bank_unverified', 'account_unverified'],
    ['test_unheard_of', 'unusable'],
  ])('%s is refused as %s', async (paymentToken, refusalCode) => {
    const { body } = await pay(await api.customer(), { method: 'bank', paymentToken });
    expect(body).toMatchObject({ status: 'refused', refusalCode });
  });
});

test('the demo has a saved card and an earlier payment, and $120.00 due', async () => {
  const [user] = await db.select().from(users).where(eq(users.email, 'driver@example.com'));
  const driver = await api.signIn(user);
  const policy = (await driver.get('/policies')).body.find(
    ({ number }) => number === demoPolicies.auto.number,
  );
  const [card] = (await driver.get('/payment-methods')).body;
  const { items } = (await driver.get(`/policies/${policy.id}/billing-history`)).body;
  expect(policy.amountDue).toBe('120.00');
  expect(items).toContainEqual(expect.objectContaining({ kind: 'payment', amount: '-120.00' }));
  const paid = await pay({ ...driver, policy }, { amount: '120.00', savedMethodId: card.id });
  expect(paid.body.status).toBe('authorised');
});
