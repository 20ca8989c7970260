import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { dateIn } from '@insurance/domain/dates';
import { testDepositCode } from '@insurance/domain/test-gateway';
import { signEvent } from '../../../adapters/payments/stripe/testing';
import { guestFor } from '../../../modules/payments/testing';
import {
  admins,
  anyone,
  backOffice,
  billGuests,
  customers,
  owner,
  ownerOrGuest,
  YES,
} from '../answers';
import { listing, on, type Row } from '../request';
import type { Scene } from '../scene';

const card = { method: 'card', paymentToken: 'test_approved' };
const reason = { reason: 'Paid twice by check' };

const payment = ({ policy }: Scene) => ({ policyId: policy().id, amount: '50.00', ...card });
const lookedUp = ({ api, policy }: Scene) => guestFor(api, policy());

async function autopay(scene: Scene) {
  const savedMethodId = (await scene.card()).id;
  const body = { plan: 'full', savedMethodId, authorisationVersion: AUTHORISATION_VERSION };
  return { params: [scene.policy().id], body };
}

async function onAutopay(scene: Scene) {
  const { params, body } = await autopay(scene);
  await scene.made(scene.customer.put(`/policies/${params[0]}/autopay`, body));
  return { params };
}

function webhook() {
  const object = { object: 'payment_intent', id: 'pi_unknown' };
  const { body, headers } = signEvent({ type: 'payment_intent.succeeded', data: { object } });
  return { body: Buffer.from(body), headers };
}

// prettier-ignore
export const billingRows: Row[] = [
  ['GET /policies/{id}/bill', owner, on('policy')],
  ['GET /policies/{id}/billing-history', owner, async (scene) => ({ params: [(await scene.payment()).policyId] })],
  ['POST /express-pay/lookup', anyone, ({ policyNumber, policy }) => ({ body: { policyNumber, zip: policy().zip } })],
  ['GET /express-pay/bills', billGuests, async (scene) => ({ guest: await lookedUp(scene) })],

  ['POST /payments', ownerOrGuest, (scene) => ({ body: payment(scene) })],
  ['POST /payments', ownerOrGuest, async (scene) => ({ body: payment(scene), guest: await lookedUp(scene) })],
  ['POST /payments/{id}/cancel', ownerOrGuest, on('challengedPayment')],
  ...(['payment', 'guestPayment'] as const).flatMap((paid): Row[] => [
    ['GET /payments/{id}', ownerOrGuest, on(paid)],
    ['GET /payments/{id}/receipt', ownerOrGuest, on(paid)],
  ]),

  ['POST /bank-logins', { ...customers, billGuest: YES }],
  ['POST /webhooks/stripe', anyone, webhook],
  ['POST /test-gateway/challenges', anyone, async (scene) =>
    ({ body: { clientSecret: (await scene.challengedPayment()).clientSecret, passed: true } })],

  ['GET /payment-methods', customers, listing('card')],
  ['POST /payment-methods', customers, () => ({ body: card })],
  ['GET /payment-methods/{id}', owner, on('card')],
  ['PATCH /payment-methods/{id}', owner, on('card', { name: 'Everyday' })],
  ['DELETE /payment-methods/{id}', owner, on('card')],
  ['POST /payment-methods/{id}/verify', owner, on('unverifiedBank', { proof: testDepositCode })],
  ['PUT /policies/{id}/autopay', owner, autopay],
  ['GET /policies/{id}/autopay', owner, onAutopay],
  ['DELETE /policies/{id}/autopay', owner, onAutopay],
  ['POST /staff/autopay/cancel', backOffice, async (scene) => {
    await onAutopay(scene);
    return { body: { policyNumber: scene.policyNumber, ...reason } };
  }],

  ['GET /staff/payment-methods', backOffice, async (scene) => {
    await scene.card();
    return { query: { policyNumber: scene.policyNumber } };
  }],
  ['POST /staff/payment-methods/{id}/remove', backOffice, on('card', reason)],
  ['GET /staff/payments', backOffice, listing('payment')],
  ['GET /staff/payments/export', backOffice, listing('payment', { date: dateIn() })],
  ['GET /staff/payments/{id}', backOffice, on('payment')],
  ['POST /staff/payments/{id}/check', backOffice, on('payment')],
  ['POST /staff/payments/{id}/refund', admins, on('payment', reason)],
  ['POST /staff/payments/{id}/review', admins, on('payment', reason)],
];
