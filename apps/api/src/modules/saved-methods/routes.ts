import {
  depositProofRequest,
  methodName,
  savedMethodRequest,
} from '@insurance/domain/payment-forms';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { savedMethods } from '../../db/schema/payments';
import type { Api } from '../../http/api';
import { customerOf, languageOf } from '../../http/caller';
import { attemptOf, createOnce } from '../../http/idempotency';
import { spend, type Limit } from '../../http/limits';
import { idParams, noContent } from '../../http/wire';
import { consentOf, recordAuthorisation } from './authorisations';
import {
  methodsOf,
  ownMethod,
  describeMethod,
  refuseIfFull,
  removeMethod,
  type SavedMethod,
} from './methods';
import { savedMethodSchema } from './schemas';
import { advanceSetup, verifyMethod } from './setup';

/** Saving a card tells whether it is good, just as paying with it does. */
const additions: Limit = { name: 'add-method', tries: 15, minutes: 60 };

export function savedMethodRoutes(api: Api, context: Context) {
  const { db, insurer } = context;
  const config = { access: ['customer' as const] };
  const response = { 200: savedMethodSchema };

  const own = (request: FastifyRequest, id: string) =>
    ownMethod(db, customerOf(request).customerId, id);

  async function describe(request: FastifyRequest, method: SavedMethod) {
    return describeMethod(
      context,
      method,
      await methodsOf(db, method.customerId),
      languageOf(request),
    );
  }

  api.get(
    '/payment-methods',
    {
      config,
      schema: {
        summary: "The customer's saved methods, the default first",
        response: { 200: z.array(savedMethodSchema) },
      },
    },
    async (request) => {
      const all = await methodsOf(db, customerOf(request).customerId);
      return all.map((method) => describeMethod(context, method, all, languageOf(request)));
    },
  );

  api.post(
    '/payment-methods',
    {
      config: { ...config, idempotencyKey: 'optional' },
      schema: {
        summary: 'Save a card or bank account',
        description: 'One that the processor refuses is also a 201, with a `refusalReason`.',
        body: savedMethodRequest,
        response: { 201: savedMethodSchema },
      },
    },
    async (request, reply) => {
      const { customerId } = customerOf(request);
      const { method, paymentToken: token, name, authorisationVersion, returnUrl } = request.body;
      const consent = consentOf(request, authorisationVersion);

      const { id } = await createOnce(db, attemptOf(request), async (transaction, id) => {
        await spend(transaction, additions, customerId);
        await refuseIfFull(transaction, customerId);
        const authorisation =
          method === 'bank'
            ? await recordAuthorisation(transaction, insurer, { kind: 'savedBank' }, consent)
            : undefined;
        const saved = { id, customerId, method, token, authorisationId: authorisation?.id };
        await transaction
          .insert(savedMethods)
          .values({ ...saved, name: name || null, status: 'pending' });
      });
      const saved = await advanceSetup(context, await own(request, id), returnUrl);
      return reply.status(201).send(await describe(request, saved));
    },
  );

  api.get(
    '/payment-methods/:id',
    {
      config,
      schema: {
        summary: 'A method as it now stands with the processor',
        params: idParams,
        response,
      },
    },
    async (request) =>
      describe(request, await advanceSetup(context, await own(request, request.params.id))),
  );

  api.post(
    '/payment-methods/:id/verify',
    {
      config,
      schema: {
        summary: 'Verify a bank account by what its statement shows',
        params: idParams,
        body: depositProofRequest,
        response,
      },
    },
    async (request) => {
      const method = await own(request, request.params.id);
      return describe(request, await verifyMethod(context, method, request.body.proof));
    },
  );

  api.patch(
    '/payment-methods/:id',
    {
      config,
      schema: {
        summary: 'Name a method, or make it the default',
        params: idParams,
        body: z.object({ name: methodName.optional(), isDefault: z.literal(true).optional() }),
        response,
      },
    },
    async (request) => {
      const method = await own(request, request.params.id);
      const { name = method.name, isDefault } = request.body;
      await db
        .update(savedMethods)
        .set({ name: name || null, chosenAt: isDefault && new Date() })
        .where(eq(savedMethods.id, method.id));
      return describe(request, await own(request, method.id));
    },
  );

  api.delete(
    '/payment-methods/:id',
    {
      config,
      schema: {
        summary: 'Remove a method that autopay does not use',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const { customerId } = customerOf(request);
      await db.transaction((transaction) =>
        removeMethod(context, transaction, customerId, request.params.id),
      );
      return reply.status(204).send();
    },
  );
}
