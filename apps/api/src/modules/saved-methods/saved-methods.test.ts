import { addDays, dateIn } from '@insurance/domain/dates';
import { testCardToken } from '@insurance/domain/test-gateway';
import { expect, test } from 'vitest';
import { startApi } from '../../testing';
import { failOnce, pay, saveMethod } from '../payments/testing';
import { expiryWarningJob } from './expiry-warning';

const api = await startApi();

const listOf = async (customer) => (await customer.get('/payment-methods')).body;

test('methods are added, named, made the default, paid with and removed, by their owner alone', async () => {
  const [customer, other] = [await api.customer(), await api.customer()];
  const visa = await saveMethod(customer);
  const mastercard = await saveMethod(customer, 'test_mastercard');
  expect([visa.isDefault, mastercard.isDefault]).toEqual([true, false]);
  expect(JSON.stringify(visa)).not.toContain('test_');

  const path = `/payment-methods/${mastercard.id}`;
  await customer.patch(path, { name: 'Travel' });
  await customer.patch(path, { isDefault: true });
  expect(await listOf(customer)).toMatchObject([
    { name: 'Travel', brand: 'Mastercard', last4: '4444', isDefault: true },
    { id: visa.id, isDefault: false },
  ]);

  const withIt = { savedMethodId: mastercard.id };
  const foreign = [
    await other.get(path),
    await other.patch(path, {}),
    await other.delete(path),
    await pay(other, withIt),
  ];
  expect(foreign.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect((await pay(customer, { ...withIt, method: 'bank' })).status).toBe(422);
  expect((await pay(customer, withIt)).body).toMatchObject({ status: 'authorised', last4: '4444' });

  await customer.delete(path);
  expect(await listOf(customer)).toMatchObject([{ id: visa.id, isDefault: true }]);
  expect((await pay(customer, { ...withIt, amount: '2.00' })).status).toBe(404);
});

test('a card is kept on paying only if it paid, and only once', async () => {
  const customer = await api.customer();
  await pay(customer, { save: true, paymentToken: 'test_declined' });
  await pay(customer, { amount: '1.00', paymentToken: 'test_amex' });
  for (const amount of ['2.00', '3.00']) await pay(customer, { amount, save: true });
  expect(await listOf(customer)).toMatchObject([{ last4: '4242', status: 'ready' }]);
});

test('a card is not saved until its challenge is passed, nor when it is refused', async () => {
  const customer = await api.customer();
  expect(await saveMethod(customer, 'test_expired')).toMatchObject({
    status: 'refused',
    refusalReason: 'The card has expired.',
  });
  const { id, clientSecret } = await saveMethod(customer, 'test_challenge');
  expect(await listOf(customer)).toEqual([]);
  await customer.post('/test-gateway/challenges', { clientSecret, passed: true });
  expect((await customer.get(`/payment-methods/${id}`)).body.status).toBe('ready');
});

test('a retry after a timeout saves one method, and ten is the most', async () => {
  const customer = await api.customer();
  const add = (key: string) =>
    customer.post('/payment-methods', { method: 'card', paymentToken: 'test_approved' }, { key });
  failOnce(api.context.processor, 'saveMethod', 'after');
  expect((await add('0')).body.code).toBe('processor_unavailable');
  for (let n = 0; n < 10; n++) expect((await add(`${n}`)).body.status).toBe('ready');
  expect((await add('10')).body.code).toBe('too_many_methods');
});

test('a bank account pays only once verified, and its authorization is mailed once', async () => {
  const customer = await api.customer();
  const { id, status } = await saveMethod(customer, 'test_bank_unverified', 'bank');
  const order = { savedMethodId: id, method: 'bank' };
  const verify = (proof: string) => customer.post(`/payment-methods/${id}/verify`, { proof });
  expect(status).toBe('verifying');
  expect((await pay(customer, order)).body.code).toBe('method_not_ready');
  expect((await verify('SM99ZZ')).body.code).toBe('deposit_code_wrong');
  expect((await verify('sm11aa')).body.status).toBe('ready');
  expect(await api.mailTo(customer.user.email)).toMatchObject([
    { body: expect.stringContaining('I authorize') },
  ]);
  expect((await pay(customer, order)).body.status).toBe('authorised');
});

test('a card that is about to expire is flagged, and warned of once', async () => {
  const customer = await api.customer();
  const soon = addDays(dateIn(api.context.insurer.timeZone), 20).slice(0, 7);
  await saveMethod(customer, testCardToken('4242424242424242', soon));
  await saveMethod(customer, 'test_amex');
  expect((await listOf(customer)).map(({ expiryState }) => expiryState)).toEqual([
    'expiring',
    'valid',
  ]);
  await Promise.all([api.runPeriodic(expiryWarningJob), api.runPeriodic(expiryWarningJob)]);
  expect(await api.mailTo(customer.user.email)).toMatchObject([
    { title: 'Your saved card is about to expire' },
  ]);
});
