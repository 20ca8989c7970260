import { autopayPlans } from '@insurance/domain/autopay';
import { autopayCancellation, autopayRequest } from '@insurance/domain/payment-forms';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { customerOf } from '../../http/caller';
import { spend, type Limit } from '../../http/limits';
import { Problem } from '../../http/problem';
import { dateOut, idParams, moneyOut, noContent } from '../../http/wire';
import { audit } from '../audit';
import { findPolicyByNumber, lockPolicy, ownPolicy } from '../policies';
import { consentOf, instrumentFields } from '../saved-methods';
import { describeAutopay, startAutopay, stopAutopay } from './autopays';

/** Each one is recorded for good, and mailed. */
const changes: Limit = { name: 'autopay', tries: 20, minutes: 60 };

const autopaySchema = z
  .object({
    plan: z.enum(autopayPlans),
    savedMethod: z.object({ id: z.string(), name: z.string().nullable(), ...instrumentFields }),
    authorisation: z.object({ text: z.string(), version: z.string(), createdAt: z.date() }),
    next: z
      .object({ date: dateOut, amount: moneyOut })
      .nullable()
      .describe('Null when autopay will take nothing for the current due date'),
  })
  .meta({ id: 'Autopay' });

const response = { 200: z.object({ autopay: autopaySchema.nullable() }) };

export function autopayRoutes(api: Api, context: Context) {
  const { db } = context;
  const config = { access: ['customer' as const] };

  api.get(
    '/policies/:id/autopay',
    { config, schema: { summary: "A policy's autopay, or null", params: idParams, response } },
    async (request) => {
      const policy = await ownPolicy(db, customerOf(request), request.params.id);
      return { autopay: await describeAutopay(context, policy) };
    },
  );

  api.put(
    '/policies/:id/autopay',
    {
      config,
      schema: {
        summary: 'Turn autopay on, or change it',
        params: idParams,
        body: autopayRequest,
        response,
      },
    },
    async (request) => {
      const policy = await ownPolicy(db, customerOf(request), request.params.id);
      await spend(db, changes, policy.id);
      await startAutopay(
        context,
        policy.id,
        request.body,
        consentOf(request, request.body.authorisationVersion),
      );
      return { autopay: await describeAutopay(context, policy) };
    },
  );

  api.delete(
    '/policies/:id/autopay',
    {
      config,
      schema: { summary: 'Cancel autopay', params: idParams, response: { 204: noContent } },
    },
    async (request, reply) => {
      const { id } = await ownPolicy(db, customerOf(request), request.params.id);
      await db.transaction(async (transaction) => {
        await stopAutopay(context, transaction, await lockPolicy(transaction, id), 'cancelled');
      });
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/autopay/cancel',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Cancel autopay for a customer who calls',
        description: 'The authorization promises this way out, which needs no account.',
        body: autopayCancellation,
        response: { 204: noContent },
      },
    },
    async ({ caller, body: { policyNumber, reason } }, reply) => {
      await db.transaction(async (transaction) => {
        const named = await findPolicyByNumber(transaction, policyNumber);
        const policy = named && (await lockPolicy(transaction, named.id));
        if (!policy || !(await stopAutopay(context, transaction, policy, 'cancelled'))) {
          throw new Problem('autopay_not_on', { field: 'policyNumber' });
        }
        await audit(transaction, caller, 'autopay.cancelled', policy.id, { reason });
      });
      return reply.status(204).send();
    },
  );
}
