import { GUEST_RECEIPT_MS, wasAuthorised } from '@insurance/domain/payment';
import { paymentRequest } from '@insurance/domain/payment-forms';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { languageOf } from '../../http/caller';
import { Problem } from '../../http/problem';
import { fileOut, idParams, sendFile } from '../../http/wire';
import { orUnavailable } from '../saved-methods';
import { guestTokenOf } from '../sessions';
import { cancelPayment } from './advance';
import { isPayer, loadPayment, describePayment, visiblePayment } from './payments';
import { renderReceipt } from './receipt-pdf';
import { advanceIfDue, briefly, tryToAdvance } from './resolver';
import { paymentSchema } from './schemas';
import { submitPayment } from './submit';

const readerOf = (request: FastifyRequest) => ({
  language: languageOf(request),
  isMasked: request.caller.kind !== 'customer',
});

export function paymentRoutes(api: Api, context: Context) {
  const { db, cipher } = context;
  const config = { access: ['customer' as const, 'guest' as const] };

  async function describe(request: FastifyRequest, id: string, showsChallenge: boolean) {
    const row = await loadPayment(db, id);
    const { challenge } = row.payment;
    const clientSecret = challenge && showsChallenge ? cipher.open(challenge) : undefined;
    return { ...describePayment(row, readerOf(request)), clientSecret };
  }

  api.post(
    '/payments',
    {
      config: { access: ['customer', 'guest', 'visitor'], idempotencyKey: 'required' },
      schema: {
        summary: 'Pay a bill',
        description:
          'A payment that the processor refuses is also a 201. Poll one that is `pending`. With no token, a device can only repeat a payment that it made as a guest. With `X-Repeat-Only: 1`, a key that has made no payment is a 404 and makes none.',
        body: paymentRequest,
        response: { 201: paymentSchema },
      },
    },
    async (request, reply) => {
      const { id, isRepeat } = await submitPayment(context, request);
      if (isRepeat) {
        // A repeat counts as a poll, so that no amount of them floods the processor.
        const { payment } = await loadPayment(db, id);
        await briefly(advanceIfDue(context, payment));
      } else {
        await briefly(tryToAdvance(context, id));
      }
      const token =
        request.caller.kind === 'customer'
          ? undefined
          : await guestTokenOf(context, 'bills', id, new Date(Date.now() + GUEST_RECEIPT_MS));
      return reply.status(201).send({ ...(await describe(request, id, true)), token });
    },
  );

  api.get(
    '/payments/:id',
    {
      config,
      schema: {
        summary: 'A payment as it now stands',
        params: idParams,
        response: { 200: paymentSchema },
      },
    },
    async (request) => {
      const { payment } = await visiblePayment(db, request, request.params.id);
      if (payment.checkAt) await briefly(advanceIfDue(context, payment));
      return describe(request, payment.id, isPayer(request, payment));
    },
  );

  api.post(
    '/payments/:id/cancel',
    {
      config,
      schema: {
        summary: 'Give up on a payment that waits for 3-D Secure',
        description: 'One that has gone too far to stop is returned as it stands.',
        params: idParams,
        response: { 200: paymentSchema },
      },
    },
    async (request) => {
      const { payment } = await visiblePayment(db, request, request.params.id);
      // The holder may cancel what a guest left waiting. Autopay is stopped by turning it off.
      if (payment.source !== 'autopay') {
        await orUnavailable(context, cancelPayment(context, payment));
      }
      return describe(request, payment.id, false);
    },
  );

  api.get(
    '/payments/:id/receipt',
    {
      config,
      schema: {
        summary: "A payment's receipt",
        params: idParams,
        response: { 200: fileOut('application/pdf') },
      },
    },
    async (request, reply) => {
      const row = await visiblePayment(db, request, request.params.id);
      if (!wasAuthorised(row.payment.stage)) throw new Problem('no_receipt');
      const pdf = await renderReceipt(context, row, readerOf(request));
      return sendFile(reply, pdf, 'application/pdf', `${row.payment.reference}.pdf`);
    },
  );
}
