import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { readPdf } from '../../adapters/pdf/testing';
import { startApi, travel } from '../../testing';
import { createClient } from '../../testing/client';
import { amountDue, guestFor, pay, saveMethod } from '../payments/testing';

const api = await startApi();

const lookUp = (device, policyNumber: string, zip = '06103') =>
  device.post('/express-pay/lookup', { policyNumber, zip });
const newDeviceAt = ({ address }) => createClient(api.app, undefined, randomUUID(), address);
const declined = { paymentToken: 'test_declined' };

describe('the lookup', () => {
  test('takes numbers as typed, and shows initials and no more', async () => {
    await api.addPolicy({ number: 'QX-0077123', holderName: 'Noor van Dijk', zip: '06103-1111' });
    const { body } = await lookUp(api.visitor(), ' qx 0077 123', '06103-2222');
    expect(body).toMatchObject({
      maskedName: 'N. D.',
      bills: [
        {
          policyNumber: '•••7123',
          type: 'auto',
          status: 'active',
          amountDue: '120.00',
          minimumDue: '40.00',
        },
      ],
    });
    expect(JSON.stringify(body)).not.toMatch(/Noor|Dijk|QX-0|Test Lane/);
  });

  test("an account number opens that customer's bills, and a policy number only its own", async () => {
    const shared = { accountNumber: '00558800', customerId: 'C-55' };
    const auto = await api.addPolicy(shared);
    const home = await api.addPolicy({ ...shared, type: 'home', zip: '05401' });
    await api.addPolicy({ accountNumber: '558800', zip: '99501' });
    const idsFor = async (number) =>
      (await lookUp(api.visitor(), number)).body.bills.map(({ policyId }) => policyId);
    expect(await idsFor('55-8800')).toEqual([auto.id, home.id]);
    expect(await idsFor(auto.number)).toEqual([auto.id]);
  });

  test('five failures lock a device out for 15 minutes, and a success in between resets nothing', async () => {
    const { number } = await api.addPolicy();
    const device = api.visitor();
    expect((await lookUp(api.visitor(), 'NO-SUCH')).body).toEqual(
      (await lookUp(device, number, '99999')).body,
    );
    for (let tries = 2; tries <= 5; tries++) {
      expect((await lookUp(device, number)).status).toBe(200);
      expect((await lookUp(device, number, '99999')).body.values).toEqual({ triesLeft: 5 - tries });
    }
    travel({ minutes: 14 });
    expect((await lookUp(device, number)).body).toMatchObject({
      status: 429,
      code: 'express_pay_locked',
    });
    expect((await lookUp(api.visitor(), number)).status).toBe(200);
    travel({ minutes: 1, seconds: 1 });
    expect((await lookUp(device, number)).status).toBe(200);
  });

  test('a new device id does not reset a guesser', async () => {
    const [target, other] = [await api.addPolicy(), await api.addPolicy()];
    for (let n = 0; n < 20; n++) {
      await lookUp(api.visitor(), target.number.toLowerCase(), `${10000 + n}`);
    }
    expect((await lookUp(api.visitor(), target.number)).status).toBe(429);

    const guesser = api.visitor();
    for (let n = 0; n < 50; n++) await lookUp(newDeviceAt(guesser), `GUESS-${n}`);
    expect((await lookUp(newDeviceAt(guesser), other.number)).status).toBe(429);
  });
});

describe('paying as a guest', () => {
  test('6. Express Pay refusal', async () => {
    const guest = await guestFor(api, await api.addPolicy());
    const { status, body } = await pay(guest, declined);
    expect([status, body.status, body.refusalCode]).toEqual([201, 'refused', 'declined']);
    expect((await guest.get('/express-pay/bills')).body).toMatchObject([{ amountDue: '120.00' }]);
  });

  test("the token opens those bills and that device's payments, and nothing else", async () => {
    const holder = await api.customer();
    const card = await saveMethod(holder);
    const holdersPayment = (await pay(holder, { amount: '5.00' })).body;
    const guest = await guestFor(api, holder.policy);
    const own = (await pay(guest, { save: true })).body;
    const stranger = await guestFor(api, holder.policy);

    expect((await guest.get(`/payments/${own.id}`)).status).toBe(200);
    const refused = [
      await stranger.get(`/payments/${own.id}`),
      await guest.get(`/payments/${holdersPayment.id}`),
      await pay(guest, { policyId: (await api.addPolicy()).id }),
      await pay(guest, { amount: '6.00', savedMethodId: card.id }),
      await pay({ ...guest.withToken(own.token), policy: holder.policy }, { amount: '7.00' }),
      await guest.get('/payment-methods'),
      await guest.get(`/policies/${holder.policy.id}/billing-history`),
      await pay({ ...api.visitor(), policy: holder.policy }),
    ];
    expect(refused.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 403, 403, 401]);
    expect((await holder.get('/payment-methods')).body).toHaveLength(1);
    expect(await amountDue(holder)).toBe('65.00');
  });

  test('a payment whose reply was lost is found again long after the lookup has expired', async () => {
    const policy = await api.addPolicy({ holderName: 'Noor van Dijk' });
    const guest = await guestFor(api, policy);
    const order = { paymentToken: 'test_slow', receiptEmail: 'payer@example.com' };
    const { id } = (await pay(guest, order, 'key')).body;
    expect((await guest.get('/express-pay/bills')).body).toMatchObject([{ pendingPaymentId: id }]);

    travel({ days: 200 });
    expect((await pay(guest, order, 'key')).status).toBe(401);
    const { body } = await pay({ ...guest.withToken(), policy }, order, 'key');
    expect(body).toMatchObject({ id, status: 'authorised' });

    const [receipt] = await readPdf((await guest.withToken(body.token).get(body.pdfUrl)).bytes);
    const [mail] = await api.mailTo('payer@example.com');
    for (const text of [receipt, mail.body]) {
      expect(text).toContain(body.reference);
      for (const secret of ['Noor', policy.number, policy.id]) expect(text).not.toContain(secret);
    }
    expect(await api.mailTo(policy.holderEmail)).toHaveLength(1);
  });

  test('declines are limited by device, by bill and by address, and the holder can still pay', async () => {
    const holder = await api.customer();
    const codeOf = async (payer, order = declined) => (await pay(payer, order)).body.code;
    const guest = await guestFor(api, holder.policy);
    for (let n = 1; n <= 6; n++) await pay(guest, { amount: `${n}.00` });
    for (let n = 0; n < 5; n++) expect(await codeOf(guest)).toBeUndefined();
    expect(await codeOf(await guestFor(api, await api.addPolicy(), guest), {})).toBe(
      'too_many_declines',
    );

    for (let n = 0; n < 5; n++) await pay(await guestFor(api, holder.policy), declined);
    expect(await codeOf(await guestFor(api, holder.policy))).toBe('too_many_declines');
    expect((await pay(holder)).body.status).toBe('authorised');

    const codes = [];
    for (let n = 0; n < 26; n++) {
      codes.push(await codeOf(await guestFor(api, await api.addPolicy(), newDeviceAt(guest))));
    }
    expect(codes).toEqual([...Array(25).fill(undefined), 'too_many_declines']);
  });
});
