import { quoteFields, rejectionFields } from '@insurance/domain/change-fields';
import { policyNumber } from '@insurance/domain/fields';
import { numberKey } from '@insurance/domain/policy';
import { and, eq, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { changeRequests } from '../../db/schema/changes';
import { policies } from '../../db/schema/policies';
import type { Api } from '../../http/api';
import { attemptOf, createOnce } from '../../http/idempotency';
import { pageOf, pageQuery } from '../../http/paging';
import { idParams, languageOut } from '../../http/wire';
import { languageOfCustomer } from '../notices';
import { describePolicyInFull, policyDetailSchema } from '../policies';
import { describeRequest, findRequest, listRequests } from './requests';
import { changeRequestSchema } from './schemas';
import { quoteRequest, rejectRequest } from './underwrite';

const views = {
  waiting: sql`${changeRequests.needsQuote}`,
  quoted: and(eq(changeRequests.status, 'quoted'), not(changeRequests.needsQuote)),
  accepted: eq(changeRequests.status, 'accepted'),
  rejected: eq(changeRequests.status, 'rejected'),
  all: undefined,
};

const listQuery = pageQuery.extend({
  view: z
    .enum(['waiting', 'quoted', 'accepted', 'rejected', 'all'])
    .default('waiting')
    .describe('`waiting` for those with no quote or a stale one'),
  policyNumber: policyNumber.optional(),
});

export function underwritingRoutes(api: Api, context: Context) {
  const { db } = context;

  api.get(
    '/staff/change-requests',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Change requests, newest first',
        querystring: listQuery,
        response: { 200: pageOf(changeRequestSchema) },
      },
    },
    ({ query }) => {
      const key = query.policyNumber && numberKey(query.policyNumber);
      const ofPolicy = key === undefined ? undefined : eq(policies.numberKey, key);
      return listRequests(db, query, views[query.view], ofPolicy);
    },
  );

  api.get(
    '/staff/change-requests/:id',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'A change request, beside its policy',
        params: idParams,
        response: {
          200: z.object({
            request: changeRequestSchema,
            policy: policyDetailSchema,
            language: languageOut,
          }),
        },
      },
    },
    async ({ params }) => {
      const record = await findRequest(db, params.id);
      const policy = await describePolicyInFull(context, record.policy);
      const language = await languageOfCustomer(db, record.policy.customerId);
      return { request: describeRequest(record), policy, language };
    },
  );

  api.post(
    '/staff/change-requests/:id/quote',
    {
      config: { access: ['handler', 'integration'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Quote a request, or replace its quote. The customer is notified',
        params: idParams,
        body: quoteFields,
        response: { 200: changeRequestSchema },
      },
    },
    async (request) => {
      const requestId = request.params.id;
      await createOnce(db, attemptOf(request), (transaction, id) =>
        quoteRequest(context, transaction, request.caller, { ...request.body, requestId, id }),
      );
      return describeRequest(await findRequest(db, requestId));
    },
  );

  api.post(
    '/staff/change-requests/:id/reject',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Reject a request with a reason. The customer is notified',
        params: idParams,
        body: rejectionFields,
        response: { 200: changeRequestSchema },
      },
    },
    ({ caller, params, body }) => rejectRequest(context, caller, params.id, body.reason),
  );
}
