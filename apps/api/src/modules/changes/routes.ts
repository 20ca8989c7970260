import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { policies } from '../../db/schema/policies';
import type { Api } from '../../http/api';
import { customerOf } from '../../http/caller';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { spend, type Limit } from '../../http/limits';
import { pageOf, pageQuery } from '../../http/paging';
import { idParams, recordId } from '../../http/wire';
import { ownPolicy } from '../policies';
import { acceptQuote, turnDown } from './answer';
import { describeRequest, findRequest, listRequests } from './requests';
import { askedChangeSchema, changeRequestSchema } from './schemas';
import { submitChange } from './submit';

const asking: Limit = { name: 'change-requests', tries: 200, minutes: 1440 };

export function changeRoutes(api: Api, context: Context) {
  const { db, cipher } = context;

  api.post(
    '/change-requests',
    {
      config: { access: ['customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Ask for a change to a policy. Nothing changes until its quote is accepted',
        body: askedChangeSchema,
        response: { 201: changeRequestSchema },
      },
    },
    async (request, reply) => {
      const customer = customerOf(request);
      await ownPolicy(db, customer, request.body.policyId);
      // A licence number is short enough to be guessed from a plain hash of the request.
      const plain = attemptOf(request);
      const attempt = plain && { ...plain, fingerprint: cipher.digest(plain.fingerprint) };
      if (!(await madeEarlier(db, attempt))) await spend(db, asking, customer.userId);

      const { id } = await createOnce(db, attempt, (transaction, id) =>
        submitChange(context, transaction, id, request.body),
      );
      reply.status(201);
      return describeRequest(await findRequest(db, id));
    },
  );

  api.get(
    '/change-requests',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "The customer's change requests, newest first",
        querystring: pageQuery.extend({ policyId: recordId.optional() }),
        response: { 200: pageOf(changeRequestSchema) },
      },
    },
    (request) => {
      const { policyId } = request.query;
      const areTheirs = eq(policies.customerId, customerOf(request).customerId);
      return listRequests(
        db,
        request.query,
        areTheirs,
        policyId ? eq(policies.id, policyId) : undefined,
      );
    },
  );

  api.get(
    '/change-requests/:id',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'A change request',
        params: idParams,
        response: { 200: changeRequestSchema },
      },
    },
    async (request) =>
      describeRequest(await findRequest(db, request.params.id, customerOf(request))),
  );

  api.post(
    '/change-requests/:id/accept',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'Accept the quote, which changes the policy and the amount due',
        params: idParams,
        querystring: z.object({
          quoteId: recordId.optional().describe('The quote that was shown. Refused if replaced'),
        }),
        response: { 200: changeRequestSchema },
      },
    },
    (request) => {
      const offer = { ...request.params, ...request.query };
      return acceptQuote(context, customerOf(request), offer);
    },
  );

  const summaries = { decline: 'Decline the quote', withdraw: 'Withdraw an open request' };
  for (const step of ['decline', 'withdraw'] as const) {
    api.post(
      `/change-requests/:id/${step}`,
      {
        config: { access: ['customer'] },
        schema: {
          summary: summaries[step],
          params: idParams,
          response: { 200: changeRequestSchema },
        },
      },
      (request) => turnDown(context, customerOf(request), request.params.id, step),
    );
  }
}
