import { randomInt } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { signEvent, startFakeStripe } from '../../adapters/payments/stripe/testing';
import { readPdf } from '../../adapters/pdf/testing';
import { startApi } from '../../testing';
import { loadPayment } from './payments';
import { settle } from './settle';
import { amountDue, pay, subjectsTo } from './testing';

const stripe = await startFakeStripe();
afterAll(() => stripe.close());
const api = await startApi({ environment: stripe.environment });
const { db } = api;

async function paid() {
  const customer = await api.customer();
  const { id } = (await pay(customer, { paymentToken: `pm_card_visa__${randomInt(1e9)}` })).body;
  const { payment } = await loadPayment(db, id);
  stripe.takeEvents();
  const refund = (amount?: number) => stripe.refundAtDashboard(payment.chargeId, amount);
  return { customer, payment, refund, path: `/staff/payments/${id}` };
}

async function deliver(events = stripe.takeEvents()) {
  for (const { body, headers } of events.map((event) => signEvent(event))) {
    await api.visitor().post('/webhooks/stripe', body, { headers });
  }
  await api.runJobs();
}

test('a part refund is due again once, however its news comes, and a full refund adds only the rest', async () => {
  const { customer, payment, refund, path } = await paid();
  refund(1000);
  const first = stripe.takeEvents();
  const staleAnswer = await api.context.processor.readCharge(payment.chargeId);
  await deliver([...first, ...first, ...first]);
  expect(await amountDue(customer)).toBe('80.00');

  refund(550);
  await deliver([...stripe.takeEvents(), ...first]);
  await settle(api.context, payment, staleAnswer);
  expect(await amountDue(customer)).toBe('85.50');
  expect((await api.integration.get(path)).body).toMatchObject({
    partRefunded: '15.50',
    outcome: null,
    stuckReason: null,
  });
  const [receipt] = await readPdf((await customer.get(`/payments/${payment.id}/receipt`)).bytes);
  expect(receipt).toMatch(/Refunded in part\s*\$15\.50/);

  await (await api.admin()).post(`${path}/refund`, { reason: 'Paid by mistake' });
  await deliver([...first, ...stripe.takeEvents()]);
  expect(await amountDue(customer)).toBe('120.00');
  const { items } = (await customer.get(`/policies/${payment.policyId}/billing-history`)).body;
  const refunds = items.filter(({ kind }) => kind === 'refund').map(({ amount }) => amount);
  expect(refunds.toSorted()).toEqual(['10.00', '34.50', '5.50']);
  const subjects = await subjectsTo(api, customer.policy.holderEmail);
  expect(subjects.filter((subject) => subject.startsWith('Part of'))).toHaveLength(2);
});

test('one that fails waits for an admin, and sending it again is not a second refund', async () => {
  const { customer, refund, path } = await paid();
  const failing = refund(1000);
  await deliver();
  failing.status = 'failed';
  expect((await api.integration.post(`${path}/check`)).body.stuckReason).toBe('differs');
  refund(1000);
  await deliver();
  expect(await amountDue(customer)).toBe('80.00');
});
