import { newServiceRequest } from '@insurance/domain/service-request';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { only } from '../../db/engine';
import { serviceRequests } from '../../db/schema/service-requests';
import type { Api } from '../../http/api';
import { customerOf, deviceIfAny, languageOf } from '../../http/caller';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { addressOf, spend, type Limit } from '../../http/limits';
import { pageOf, pageQuery } from '../../http/paging';
import { idParams } from '../../http/wire';
import { guestTokenOf } from '../sessions';
import { areaOf, createRequest } from './create';
import { cancel } from './progress';
import { describeRequest, ownRequest, requestsOf } from './requests';
import { serviceRequestSchema } from './schemas';

const perRequester: Limit = { name: 'service-requests', tries: 10, minutes: 60 };
/** A mobile carrier puts many phones behind one address, and a storm strands them together. */
const perAddress: Limit = { name: 'service-requests-address', tries: 200, minutes: 60 };

export function serviceRequestRoutes(api: Api, context: Context) {
  const { db } = context;

  api.post(
    '/service-requests',
    {
      config: { access: ['visitor', 'customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Ask for roadside help or glass repair',
        description: 'The answer is the same whether or not the policy number exists.',
        body: newServiceRequest,
        response: {
          201: serviceRequestSchema.extend({
            token: z.string().optional().describe('For a guest: opens this request alone'),
          }),
        },
      },
    },
    async (request, reply) => {
      const customer = request.caller.kind === 'customer' ? request.caller : undefined;
      const device = deviceIfAny(request);
      const attempt = attemptOf(request);
      if (!(await madeEarlier(db, attempt))) {
        const requester = customer?.userId ?? device;
        if (requester) await spend(db, perRequester, requester);
        if (!customer) await spend(db, perAddress, addressOf(request));
      }

      const guest = { device, guestLanguage: languageOf(request) };
      const asked = { ...request.body, area: await areaOf(request.body) };
      const { id } = await createOnce(db, attempt, (transaction, id) =>
        createRequest(transaction, customer ? { customer } : guest, { ...asked, id }),
      );
      const row = only(await db.select().from(serviceRequests).where(eq(serviceRequests.id, id)));
      const token = customer ? undefined : await guestTokenOf(context, 'service-request', id);
      return reply.status(201).send({ ...describeRequest(row), token });
    },
  );

  api.get(
    '/service-requests',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "The customer's roadside and glass requests, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(serviceRequestSchema) },
      },
    },
    async (request) => {
      const { customerId } = customerOf(request);
      const page = await requestsOf(db, { customerId }, request.query);
      return { ...page, items: page.items.map(describeRequest) };
    },
  );

  api.get(
    '/service-requests/:id',
    {
      config: { access: ['guest', 'customer'] },
      schema: {
        summary: 'A request, with its provider and arrival time',
        params: idParams,
        response: { 200: serviceRequestSchema },
      },
    },
    ({ caller, params }) => ownRequest(db, caller, params.id),
  );

  api.post(
    '/service-requests/:id/cancel',
    {
      config: { access: ['guest', 'customer'] },
      schema: {
        summary: 'Cancel a request that is not done',
        params: idParams,
        response: { 200: serviceRequestSchema },
      },
    },
    async ({ caller, params }) => {
      const { id } = await ownRequest(db, caller, params.id);
      await cancel(context, caller, id);
      return ownRequest(db, caller, id);
    },
  );
}
