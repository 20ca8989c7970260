import { claimEventFields, linkFields, verificationFields } from '@insurance/domain/claim-fields';
import { toDecimal } from '@insurance/domain/money';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { attemptOf, createOnce } from '../../http/idempotency';
import { pageOf } from '../../http/paging';
import { idParams, recordId } from '../../http/wire';
import { audit } from '../audit';
import { lockClaim } from './claims';
import { joinAccount, linkPolicy } from './joining';
import { addEvent, assignClaim } from './progress';
import {
  describeForStaff,
  listQueue,
  queuedClaimSchema,
  queueQuery,
  staffClaimSchema,
} from './queue';

export function staffClaimRoutes(api: Api, context: Context) {
  const { db } = context;

  api.get(
    '/staff/claims',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'The queue: injuries, unmatched reports and unanswered messages first',
        querystring: queueQuery,
        response: { 200: pageOf(queuedClaimSchema) },
      },
    },
    ({ caller, query }) => listQueue(db, caller, query),
  );

  api.get(
    '/staff/claims/:id',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'A claim with its policy and internal notes',
        params: idParams,
        response: { 200: staffClaimSchema },
      },
    },
    ({ params }) => describeForStaff(context, params.id),
  );

  api.post(
    '/staff/claims/:id/events',
    {
      config: { access: ['handler', 'integration'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Move a claim one step on, post a progress note, or close it early',
        params: idParams,
        body: claimEventFields,
        response: { 201: staffClaimSchema },
      },
    },
    async (request, reply) => {
      const { caller, params, body: update } = request;
      const actorId = 'userId' in caller ? caller.userId : undefined;
      await createOnce(db, attemptOf(request), async (transaction, id) => {
        await addEvent(context, transaction, { id, claimId: params.id, update, actorId });
        const { status, outcome, amountPaid } = update;
        await audit(transaction, caller, 'claim.updated', params.id, {
          status,
          ...(outcome && { outcome }),
          ...(amountPaid !== undefined && { amountPaid: toDecimal(amountPaid) }),
        });
      });
      return reply.status(201).send(await describeForStaff(context, params.id));
    },
  );

  api.put(
    '/staff/claims/:id/handler',
    {
      config: { access: ['handler'] },
      schema: {
        summary: 'Assign a claim to a member of staff',
        params: idParams,
        body: z.object({ handlerId: recordId }),
        response: { 200: staffClaimSchema },
      },
    },
    async ({ caller, params, body }) => {
      await db.transaction(async (transaction) => {
        const { handlerName } = await assignClaim(context, transaction, params.id, body.handlerId);
        await audit(transaction, caller, 'claim.assigned', params.id, { handlerName });
      });
      return describeForStaff(context, params.id);
    },
  );

  api.put(
    '/staff/claims/:id/policy',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: "Link a guest's report to a policy, which grants nobody access",
        params: idParams,
        body: linkFields,
        response: { 200: staffClaimSchema },
      },
    },
    async ({ caller, params, body }) => {
      await db.transaction(async (transaction) => {
        const policy = await linkPolicy(transaction, params.id, body.policyNumber);
        await audit(transaction, caller, 'claim.linked', params.id, { policy: policy.number });
      });
      return describeForStaff(context, params.id);
    },
  );

  api.post(
    '/staff/claims/:id/join',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: "Move a verified insured's report into their account, ending its guest token",
        params: idParams,
        body: verificationFields,
        response: { 200: staffClaimSchema },
      },
    },
    async ({ caller, params, body }) => {
      await db.transaction(async (transaction) => {
        await joinAccount(transaction, await lockClaim(transaction, params.id));
        await audit(transaction, caller, 'claim.reporter_verified', params.id, body);
      });
      return describeForStaff(context, params.id);
    },
  );
}
