import { fromDecimal, MAX_CENTS } from '@insurance/domain/money';
import type { PaymentRequest } from '@insurance/domain/payment-forms';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { deviceOf, guestHolds, languageOf } from '../../http/caller';
import { attemptOf, createOnce } from '../../http/idempotency';
import { addressOf } from '../../http/limits';
import { found, Problem } from '../../http/problem';
import { lockPolicy, ownPolicy } from '../policies';
import { consentOf, readyMethod, recordAuthorisation, refuseIfFull } from '../saved-methods';
import { openPayment, paidWith } from './open';

type Request = FastifyRequest & { body: PaymentRequest };

/** Who pays and with what, once they are known to have a right to both. */
async function payerOf(transaction: Transaction, request: Request) {
  const { caller, body } = request;
  const { policyId, method, paymentToken, savedMethodId, save } = body;

  if (caller.kind === 'customer') {
    await ownPolicy(transaction, caller, policyId);
    const policy = await lockPolicy(transaction, policyId);
    const { customerId } = caller;
    const payer = { source: 'account', customerId, willSave: !savedMethodId && save } as const;
    if (payer.willSave) await refuseIfFull(transaction, customerId);
    const means = savedMethodId
      ? paidWith(await readyMethod(transaction, customerId, savedMethodId))
      : { method, token: found(paymentToken) };
    if (means.method !== method) throw new Problem('invalid', { field: 'method' });
    return { policy, payer: { ...payer, ...means } };
  }

  if (caller.kind === 'visitor') throw new Problem('unauthorized');
  if (!guestHolds(caller, 'bills', policyId) || !paymentToken) throw new Problem('not_found');
  const guest = {
    device: deviceOf(request),
    address: addressOf(request),
    receiptEmail: body.receiptEmail,
  };
  return {
    policy: await lockPolicy(transaction, policyId),
    payer: { source: 'express', willSave: false, method, token: paymentToken, ...guest } as const,
  };
}

/** Writes down the pending payment, unless the same key has made one before. */
export function submitPayment({ db, insurer }: Context, request: Request) {
  return createOnce(db, attemptOf(request), async (transaction, id) => {
    // The app asks this way after a lost reply, when the payer may no longer want to pay.
    if (request.headers['x-repeat-only']) throw new Problem('not_found');

    const { policy, payer } = await payerOf(transaction, request);
    const amount = fromDecimal(request.body.amount);
    // The rules of the bill come later, and query by amount, so it must fit its column first.
    if (amount > MAX_CENTS) throw new Problem('amount_over_due', { field: 'amount' });
    if (amount < 0) throw new Problem('amount_too_small', { field: 'amount' });

    const terms = { kind: 'bankPayment', amount, willSave: payer.willSave } as const;
    const consent = consentOf(request, request.body.authorisationVersion);
    const authorisation =
      payer.method === 'bank'
        ? await recordAuthorisation(transaction, insurer, terms, consent)
        : undefined;
    await openPayment(transaction, policy, {
      ...payer,
      id,
      amount,
      authorisationId: authorisation?.id,
      returnUrl: request.body.returnUrl,
      language: languageOf(request),
    });
  });
}
