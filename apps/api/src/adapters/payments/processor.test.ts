import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { startApi, travel } from '../../testing';
import { openProcessor } from '.';
import { signEvent, startFakeStripe } from './stripe/testing';
import { testGateway } from './test-gateway';

const fake = await startFakeStripe();
afterAll(() => fake.close());
afterEach(() => void (fake.faultFor = () => undefined));

const { db, context } = await startApi();
const local = testGateway(db);
const stripe = await openProcessor({ ...context.settings, ...fake.environment }, db);
const mandate = { address: '127.0.0.1', userAgent: 'Test', createdAt: new Date() };

const subjects = [
  {
    name: 'the test gateway',
    processor: local,
    answerChallenge: local.answerTestChallenge,
    clearDebits: () => travel({ days: 4 }),
    tokens: {
      good: 'test_approved',
      noFunds: 'test_no_funds',
      challenged: 'test_challenge',
      bank: 'test_bank',
      bouncing: 'test_bank_returned',
      unverified: 'test_bank_unverified',
    },
  },
  {
    name: 'Stripe',
    processor: stripe,
    answerChallenge: fake.answerChallenge,
    clearDebits: fake.clearDebits,
    tokens: {
      good: 'pm_card_visa',
      noFunds: 'pm_card_chargeDeclinedInsufficientFunds',
      challenged: 'pm_card_threeDSecure2Required',
      bank: 'pm_usBankAccount_success',
      bouncing: 'pm_usBankAccount_insufficientFunds',
      unverified: 'pm_usBankAccount_unverified',
    },
  },
];

let count = 0;
/** A token works for one customer only, so each use gets its own. */
const fresh = (token: string) => `${token}__${1000 + count++}`;
const methodOf = (token: string) => (/bank/i.test(token) ? 'bank' : 'card');

async function open(processor, token: string, changes = {}) {
  const order = {
    reference: `PAY-${count}`,
    amount: 5000,
    method: methodOf(token),
    token: fresh(token),
  };
  return (await processor.openCharge({ ...order, ...changes })).id;
}

describe.each(subjects)(
  'the contract, with $name',
  ({ processor, tokens, answerChallenge, clearDebits }) => {
    const confirm = (id: string, how = {}) => processor.confirmCharge(id, { mandate, ...how });

    async function save(kind: string) {
      const order = {
        customer: await processor.addCustomer(`C-${count}`),
        method: methodOf(kind),
        token: fresh(kind),
      };
      return { order, setup: await processor.saveMethod({ ...order, mandate }) };
    }

    test('opening a charge describes the card and takes nothing, and confirming may be repeated', async () => {
      const order = { reference: 'PAY-A', amount: 5000, method: 'card' };
      expect(await processor.openCharge({ ...order, token: 'no_such_token' })).toBeUndefined();
      const { id, instrument } = await processor.openCharge({ ...order, token: tokens.good });
      expect(instrument).toEqual({
        method: 'card',
        brand: 'Visa',
        last4: '4242',
        expiry: expect.stringMatching(/^20\d\d-\d\d$/),
      });
      expect(await processor.readCharge(id)).toEqual({ state: 'unconfirmed' });

      const answers = await Promise.all([confirm(id), confirm(id)]);
      travel({ days: 2 });
      answers.push(
        await confirm(id),
        await processor.readCharge(id),
        await processor.cancelCharge(id),
      );
      for (const charge of answers) {
        expect(charge).toMatchObject({ state: 'accepted', hasCleared: true });
      }
    });

    test('a decline has its reason, and is final', async () => {
      const id = await open(processor, tokens.noFunds);
      const answers = [
        await confirm(id),
        await confirm(id),
        await processor.readCharge(id),
        await processor.refundCharge(id),
      ];
      for (const charge of answers) {
        expect(charge).toEqual({ state: 'declined', refusal: 'insufficient_funds' });
      }
    });

    test('a canceled charge can be neither confirmed nor authenticated', async () => {
      const [unconfirmed, waiting] = [
        await open(processor, tokens.good),
        await open(processor, tokens.challenged),
      ];
      const { clientSecret } = await confirm(waiting);
      for (const id of [unconfirmed, waiting]) {
        expect(await processor.cancelCharge(id)).toEqual({ state: 'cancelled' });
      }
      await answerChallenge(clientSecret, true);
      for (const id of [unconfirmed, waiting]) {
        expect(await confirm(id)).toEqual({ state: 'cancelled' });
      }
    });

    test.each([
      [true, { state: 'accepted' }],
      [false, { state: 'declined', refusal: 'authentication_failed' }],
    ])('3-D Secure with passed=%s ends as %j', async (passed, ending) => {
      const id = await open(processor, tokens.challenged);
      await answerChallenge((await confirm(id)).clientSecret, passed);
      expect(await processor.readCharge(id)).toMatchObject(ending);
    });

    test('with nobody there, a card that needs 3-D Secure is declined', async () => {
      const charge = await confirm(await open(processor, tokens.challenged), {
        isUnattended: true,
      });
      expect(charge).toEqual({ state: 'declined', refusal: 'authentication_failed' });
    });

    test('a refund may be repeated', async () => {
      const id = await open(processor, tokens.good);
      await confirm(id);
      const answers = await Promise.all([processor.refundCharge(id), processor.refundCharge(id)]);
      expect([...answers, await processor.readCharge(id)]).toEqual(
        Array(3).fill({ state: 'refunded' }),
      );
    });

    test('a bank debit is accepted at once, cannot be refunded before it clears, and may bounce', async () => {
      const id = await open(processor, tokens.bouncing);
      const accepted = { state: 'accepted', hasCleared: false, recheckAt: expect.any(Date) };
      expect(await confirm(id)).toEqual(accepted);
      expect(await processor.refundCharge(id)).toEqual(accepted);
      clearDebits();
      expect(await processor.readCharge(id)).toMatchObject({
        state: expect.stringMatching(/returned|declined/),
        refusal: 'insufficient_funds',
      });
    });

    test('an account pays only once it has been verified', async () => {
      const refused = await confirm(await open(processor, tokens.unverified));
      expect(refused).toEqual({ state: 'declined', refusal: 'account_unverified' });

      const { order, setup } = await save(tokens.unverified);
      expect(setup).toMatchObject({
        state: 'verifying',
        instrument: { method: 'bank', expiry: null },
      });
      expect((await processor.verifySetup(setup.id, { code: 'SM0000' })).state).toBe('verifying');
      expect((await processor.verifySetup(setup.id, { code: 'SM11AA' })).state).toBe('ready');
      const id = await open(processor, tokens.unverified, order);
      expect((await processor.confirmCharge(id, { isUnattended: true })).state).toBe('accepted');
    });

    test('a card is saved at once, after its challenge, or not at all', async () => {
      const { order, setup } = await save(tokens.good);
      expect(setup.state).toBe('ready');
      await processor.forgetMethod(order.token);
      await processor.forgetMethod(order.token);

      const challenged = (await save(tokens.challenged)).setup;
      await answerChallenge(challenged.clientSecret, true);
      expect((await processor.readSetup(challenged.id)).state).toBe('ready');
      expect((await save(tokens.noFunds)).setup).toMatchObject({
        state: 'declined',
        refusal: 'insufficient_funds',
      });
    });
  },
);

describe('Stripe alone', () => {
  const takenBy = (id: string) => fake.takings().filter((taking) => taking.id === id);

  async function paid(token: string) {
    const id = await open(stripe, token);
    await stripe.confirmCharge(id, { mandate });
    fake.clearDebits();
    return id;
  }

  test.each(['error before', 'error after', 'drop after'])(
    'a confirmation that fails (%s) has an unknown result, and one made days later takes the money once',
    async (fault) => {
      const id = await open(stripe, 'pm_card_visa');
      fake.faultFor = () => fault;
      await expect(stripe.confirmCharge(id, {})).rejects.toThrow();
      fake.faultFor = () => undefined;
      travel({ days: 2 });
      expect((await stripe.confirmCharge(id, {})).state).toBe('accepted');
      expect(takenBy(id)).toMatchObject([{ kept: 5000 }]);
    },
  );

  test('a stolen card is a plain decline, and its intent is closed to further tries', async () => {
    const id = await open(stripe, 'pm_card_chargeDeclinedStolenCard');
    expect(await stripe.confirmCharge(id, {})).toEqual({ state: 'declined', refusal: 'declined' });
    expect(fake.find(id).status).toBe('canceled');
  });

  test('a debit with no mandate, or a card sent as a bank account, is not taken', async () => {
    const charge = await stripe.confirmCharge(await open(stripe, 'pm_usBankAccount_success'), {});
    expect(charge).toEqual({ state: 'declined', refusal: 'unusable' });
    const order = {
      reference: 'PAY-B',
      amount: 5000,
      method: 'bank',
      token: fresh('pm_card_visa'),
    };
    expect(await stripe.openCharge(order)).toBeUndefined();
  });

  test.each([
    ['pm_card_visa', 'needs_response', 'accepted'],
    ['pm_card_visa', 'won', 'accepted'],
    ['pm_card_visa', 'lost', 'returned'],
    ['pm_usBankAccount_success', 'warning_needs_response', 'accepted'],
    ['pm_usBankAccount_success', 'needs_response', 'returned'],
  ])('a dispute on %s that is %s leaves it %s', async (token, status, state) => {
    const id = await paid(token);
    fake.dispute(id, 'general', status);
    expect(await stripe.readCharge(id)).toMatchObject({ state, needsReview: false });
  });

  test('a part refund, a refund that failed, and money given back twice are told apart', async () => {
    const [partly, failed, twice] = [
      await paid('pm_card_visa'),
      await paid('pm_card_visa'),
      await paid('pm_usBankAccount_success'),
    ];
    fake.refundAtDashboard(partly, 100);
    fake.refundAtDashboard(failed).status = 'failed';
    fake.refundAtDashboard(twice);
    fake.dispute(twice, 'debit_not_authorized');
    expect(await stripe.readCharge(partly)).toMatchObject({
      state: 'accepted',
      partRefunded: 100,
      needsReview: false,
    });
    expect(await stripe.readCharge(failed)).toMatchObject({ state: 'accepted' });
    expect(await stripe.readCharge(twice)).toMatchObject({ state: 'returned', needsReview: true });
  });

  test('two deposits verify an account, and too many wrong tries end its setup', async () => {
    const start = async () => {
      const order = { method: 'bank', token: fresh('pm_usBankAccount_unverified'), mandate };
      return (await stripe.saveMethod({ ...order, customer: await stripe.addCustomer('C') })).id;
    };
    expect((await stripe.verifySetup(await start(), { amounts: [32, 45] })).state).toBe('ready');
    expect(await stripe.verifySetup(await start(), { code: 'SM33CC' })).toMatchObject({
      state: 'declined',
      refusal: 'account_unverified',
    });
    expect(await stripe.startBankLogin()).toMatch(/^seti_.*_secret_/);
  });

  test('a webhook counts only if it is signed with our secret, unchanged and recent', () => {
    const event = {
      object: 'event',
      data: { object: { object: 'dispute', payment_intent: 'pi_1' } },
    };
    const read = ({ body, headers }) =>
      stripe.readWebhook(Buffer.from(body), headers['stripe-signature']);
    const signed = signEvent(event);
    expect(read(signed)).toEqual({ chargeId: 'pi_1' });
    expect(read(signEvent(event, 'whsec_other'))).toBeUndefined();
    expect(read({ ...signed, body: signed.body.replace('pi_1', 'pi_2') })).toBeUndefined();
    expect(read({ body: '', headers: { 'stripe-signature': 'undefined' } })).toBeUndefined();
    travel({ minutes: 6 });
    expect(read(signed)).toBeUndefined();
  });
});
