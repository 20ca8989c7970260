import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { auditEntries } from '../../db/schema/audit';
import { payments } from '../../db/schema/payments';
import { startApi, travel } from '../../testing';
import { resolverJob } from '../payments/resolver';
import { amountDue, failOnce, pay, paymentsOn, saveMethod, subjectsTo } from '../payments/testing';

const api = await startApi();
const { db, processor } = api.context;

const find = async (query: string) =>
  (await api.integration.get(`/staff/payments?${query}`)).body.items;
const refund = (caller, { id }) =>
  caller.post(`/staff/payments/${id}/refund`, { reason: 'Paid by mistake' });

test('a payment is found by its reference, policy, account or processor id, by staff only', async () => {
  const customer = await api.customer({ accountNumber: '004411' });
  await pay(await api.customer());
  await pay(customer, { paymentToken: 'test_declined' });
  const { id, reference } = (await pay(customer)).body;
  const { processorId } = (await (await api.handler()).get(`/staff/payments/${id}`)).body;
  for (const q of [
    reference.toLowerCase(),
    reference.slice(4),
    customer.policy.number,
    '4411',
    processorId,
  ]) {
    expect(await find(`q=${q}&status=authorised`), q).toMatchObject([{ id }]);
  }
  expect(await find('q=4411')).toHaveLength(2);
  expect((await customer.get('/staff/payments')).status).toBe(403);
});

test('what is stuck is listed with its reason, until it ends', async () => {
  const waiting = (await pay(await api.customer(), { paymentToken: 'test_challenge' })).body;
  failOnce(processor, 'openCharge', 'before');
  const lost = (await pay(await api.customer())).body;
  expect(await find('stuck=true')).toEqual([]);
  travel({ minutes: 3 });
  expect(await find('stuck=true')).toMatchObject([
    { id: lost.id, stuckReason: 'processor' },
    { id: waiting.id, stuckReason: 'payer' },
  ]);
  expect((await api.integration.post(`/staff/payments/${lost.id}/check`)).body.status).toBe(
    'authorised',
  );
  travel({ minutes: 13 });
  await api.runPeriodic(resolverJob);
  expect(await find('stuck=true')).toEqual([]);
});

test('an admin refunds once, even if the answer is lost, and the amount is due again', async () => {
  const [customer, admin] = [await api.customer(), await api.admin()];
  const payment = (await pay(customer)).body;
  expect((await refund(await api.handler(), payment)).status).toBe(403);

  failOnce(processor, 'refundCharge', 'after');
  expect((await refund(admin, payment)).body).toMatchObject({
    outcome: null,
    stuckReason: 'refunding',
  });
  travel({ seconds: 5 });
  await api.runPeriodic(resolverJob);
  expect((await refund(admin, payment)).body).toMatchObject({
    status: 'authorised',
    outcome: 'refunded',
    stuckReason: null,
  });
  expect(await amountDue(customer)).toBe('120.00');
  expect(
    await db.select().from(auditEntries).where(eq(auditEntries.subjectId, payment.id)),
  ).toMatchObject([
    { action: 'payment.refunded', detail: { amount: '50.00', reason: 'Paid by mistake' } },
  ]);
  expect((await api.mailTo(customer.policy.holderEmail)).at(-1).title).toBe(
    'Your payment was refunded',
  );
});

test('what was refused or has not cleared cannot be refunded', async () => {
  const [customer, admin] = [await api.customer(), await api.admin()];
  const refused = await pay(customer, { paymentToken: 'test_declined' });
  const uncleared = await pay(customer, { method: 'bank', paymentToken: 'test_bank_returned' });
  expect((await refund(admin, refused.body)).body.code).toBe('not_refundable');
  expect((await refund(admin, uncleared.body)).body.code).toBe('refund_too_early');
});

test('a refund that the processor will not make changes no balance, and waits for an admin', async () => {
  const [customer, admin] = [await api.customer(), await api.admin()];
  const payment = (await pay(customer)).body;
  const refusing = vi.spyOn(processor, 'refundCharge').mockImplementation(processor.readCharge);
  expect((await refund(admin, payment)).body).toMatchObject({
    outcome: null,
    stuckReason: 'differs',
  });
  refusing.mockRestore();
  expect(await amountDue(customer)).toBe('70.00');
  const reviewed = await admin.post(`/staff/payments/${payment.id}/review`, {
    reason: 'Sent a check',
  });
  expect(reviewed.body.stuckReason).toBeNull();
});

test('money that the processor holds for a declined payment waits for an admin too', async () => {
  const { id } = (await pay(await api.customer(), { paymentToken: 'test_declined' })).body;
  vi.spyOn(processor, 'readCharge').mockResolvedValueOnce({ state: 'accepted', hasCleared: true });
  expect((await api.integration.post(`/staff/payments/${id}/check`)).body).toMatchObject({
    status: 'refused',
    stuckReason: 'differs',
  });
});

test("a day's export is that day in the insurer's zone, whole, and safe in Excel", async () => {
  const policy = await api.addPolicy({ holderName: '=HYPERLINK("x"),José' });
  const made = (createdAt: string, n: number) => ({
    policyId: policy.id,
    reference: `PAY-${n}`,
    amount: 1234,
    method: 'card',
    token: 'test_approved',
    source: 'express',
    stage: 'authorised',
    createdAt: new Date(createdAt),
  });
  // The clocks go forward that night, so the day has 23 hours.
  const edges = [
    '2021-03-13T23:59:59-05:00',
    '2021-03-14T00:00:00-05:00',
    '2021-03-15T00:00:00-04:00',
  ];
  await db
    .insert(payments)
    .values([...edges, ...Array(600).fill('2021-03-14T23:59:59-04:00')].map(made));

  const { body } = await api.integration.get('/staff/payments/export?date=2021-03-14');
  const rows = parse(body, { bom: true, columns: true });
  expect(body.startsWith('\uFEFFreference,')).toBe(true);
  expect([rows.length, new Set(rows.map(({ reference }) => reference)).size]).toEqual([601, 601]);
  expect(rows.at(-1)).toMatchObject({
    reference: 'PAY-1',
    amount: '12.34',
    holder_name: `'=HYPERLINK("x"),José`,
  });
  expect((await api.integration.get('/staff/payments/export?date=2020-01-01')).body).toContain(
    'reference,created_at',
  );
});

test('staff remove a bank account that its holder revokes, and nothing more is drawn from it', async () => {
  const [customer, handler] = [await api.customer(), await api.handler()];
  const { policy } = customer;
  const [card, bank] = [
    await saveMethod(customer),
    await saveMethod(customer, 'test_bank', 'bank'),
  ];
  const autopay = `/policies/${policy.id}/autopay`;
  const means = { savedMethodId: bank.id, authorisationVersion: AUTHORISATION_VERSION };
  expect((await customer.put(autopay, { plan: 'full', ...means })).status).toBe(200);
  failOnce(processor, 'confirmCharge', 'before');
  await pay(customer, { method: 'bank', ...means });
  const forgetting = vi.spyOn(processor, 'forgetMethod');

  const list = async (number: string) =>
    (await handler.get(`/staff/payment-methods?policyNumber=${number}`)).body;
  expect((await list('PA-NONE')).code).toBe('policy_number_unknown');
  expect((await list(policy.number.toLowerCase())).methods).toEqual(
    [card, bank].map(({ id, method, brand, last4 }) => ({ id, method, brand, last4 })),
  );
  const remove = () =>
    handler.post(`/staff/payment-methods/${bank.id}/remove`, { reason: 'Revoked by phone' });
  expect([(await remove()).status, (await remove()).status]).toEqual([204, 404]);

  expect((await customer.get('/payment-methods')).body).toMatchObject([{ id: card.id }]);
  expect((await customer.get(autopay)).body).toEqual({ autopay: null });
  travel({ minutes: 1 });
  await api.runPeriodic(resolverJob);
  expect(await paymentsOn(api, policy)).toMatchObject([{ stage: 'cancelled' }]);
  expect(await subjectsTo(api, policy.holderEmail)).toEqual(
    expect.arrayContaining(['Autopay is off', 'We removed a payment method']),
  );
  expect(forgetting).toHaveBeenCalledWith('test_bank');
  expect(
    await db.select().from(auditEntries).where(eq(auditEntries.subjectId, bank.id)),
  ).toMatchObject([{ action: 'saved_method.removed', detail: { reason: 'Revoked by phone' } }]);
});
