/** Payers, banks and a network that all misbehave by a seeded script, around the real API and Stripe's SDK. */
import { randomUUID } from 'node:crypto';
import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { toDecimal } from '@insurance/domain/money';
import fc from 'fast-check';
import { signEvent, type FakeStripe } from '../../../adapters/payments/stripe/testing';
import { sessions } from '../../../db/schema/users';
import type { TestApi } from '../../../testing';
import { chargeNewsJob } from '../resolver';
import { guestFor, pay, saveMethod } from '.';

const AT_ONCE = 24;

/** Throws a die with `sides` sides, from zero. */
export function seededDice() {
  const throws = fc.sample(fc.noBias(fc.nat()), 100_003);
  let next = 0;
  return (sides: number) => throws[next++ % throws.length] % sides;
}

export async function inParallel(items, work) {
  const queue = items.values();
  const workThrough = async () => {
    for (const item of queue) await work(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, workThrough));
}

const tokens = [
  ...Array(5).fill('pm_card_visa'),
  'pm_card_chargeDeclined',
  'pm_card_threeDSecure2Required',
  'pm_usBankAccount_success',
  'pm_usBankAccount_success',
  'pm_usBankAccount_insufficientFunds',
];
const faults = ['error before', 'error after', 'error after', 'drop before', 'drop after'];

export function simulation(api: TestApi, stripe: FakeStripe, die: (sides: number) => number) {
  const pick = (choices) => choices[die(choices.length)];
  let heldEvents = [];

  function newToken(kind = pick(tokens)) {
    const paymentToken = `${kind}__${randomUUID().replaceAll('-', '')}`;
    return { paymentToken, method: kind.includes('Bank') ? 'bank' : 'card' };
  }

  async function tryToPay(customer) {
    const payer = die(6) === 0 ? await guestFor(api, customer.policy) : customer;
    const order = { ...newToken(), amount: toDecimal(100 + die(die(8) === 0 ? 20_000 : 2000)) };
    const key = randomUUID();
    const tries = [pay(payer, order, key)];
    // A reply that the app lost, and a second device that pays the same bill.
    if (die(8) === 0) tries.push(pay(payer, order, key));
    if (die(12) === 0) tries.push(pay(payer, { ...order, ...newToken() }));

    for (const { status, body } of await Promise.all(tries)) {
      if (status >= 500) throw new Error(`Paying answered ${status}`);
      const choice = body.clientSecret ? die(4) : undefined;
      if (choice < 2) stripe.answerChallenge(body.clientSecret, choice === 0);
      if (choice === 2) await payer.post(`/payments/${body.id}/cancel`);
    }
  }

  const deliver = async (event) => {
    const { body, headers } = signEvent(event);
    const { status } = await api.visitor().post('/webhooks/stripe', body, { headers });
    if (status !== 204) throw new Error(`A webhook was answered ${status}`);
  };

  return {
    async payRound(customers) {
      // Days have passed, and signing everyone in again would only slow the run.
      await api.db.update(sessions).set({ lastActiveAt: new Date() });
      await inParallel(customers, tryToPay);
    },

    setNetwork(state: 'bad' | 'good') {
      stripe.faultFor = () => (state === 'bad' && die(14) === 0 ? pick(faults) : undefined);
    },

    async enrol(customer) {
      const { paymentToken, method } = newToken(
        pick(tokens.filter((kind) => !/Declined|threeD/.test(kind))),
      );
      const { id: savedMethodId } = await saveMethod(customer, paymentToken, method);
      const body = {
        savedMethodId,
        plan: pick(['minimum', 'full']),
        authorisationVersion: AUTHORISATION_VERSION,
      };
      await customer.put(`/policies/${customer.policy.id}/autopay`, body);
    },

    /** Debits clear or bounce, and some earlier payments are disputed or refunded. */
    async reverseSome(count: number, idOf: (reference: string) => Promise<string>) {
      stripe.clearDebits();
      const admin = await api.admin();
      const standing = stripe.takings().filter(({ kept }) => kept > 0);
      await inParallel(
        [...new Set(Array.from({ length: count }, () => pick(standing)))],
        async ({ id, reference, amount, kept }) => {
          if (stripe.find(id).status !== 'succeeded') return;
          if (kept > 1 && die(3) === 0) return stripe.refundAtDashboard(id, 1 + die(kept - 1));
          // A dispute on top of a refund gives back too much, which is for a person to settle.
          if (kept === amount && die(2) === 0) {
            return stripe.dispute(id, pick(['insufficient_funds', 'debit_not_authorized']));
          }
          await admin.post(`/staff/payments/${await idOf(reference)}/refund`, {
            reason: 'Simulated',
          });
        },
      );
    },

    /** Shuffled, some twice, some days late, and many never. Stripe keeps sending news of a dispute or refund. */
    async deliverWebhooks({ holdSome = true } = {}) {
      const isSent = ({ type }) =>
        type.startsWith('charge.') || (type.startsWith('payment_intent.') && die(5) === 0);
      const events = [...heldEvents, ...stripe.takeEvents().filter(isSent)];
      heldEvents = [];
      const shuffled = [];
      for (const event of events) {
        const fate = die(6);
        if (holdSome && fate < 2) heldEvents.push(event);
        if (!holdSome || fate !== 0) shuffled.splice(die(shuffled.length + 1), 0, event);
      }
      await inParallel(shuffled, deliver);
    },

    /** A job that fails because of the network is tried again, as the queue would. */
    async readNews() {
      const work = (payload) => chargeNewsJob.run(api.context, payload).catch(() => work(payload));
      await inParallel(Array(4).fill(), async () => {
        while (await api.context.jobs.runBatch({ ...chargeNewsJob, work }));
      });
    },
  };
}
