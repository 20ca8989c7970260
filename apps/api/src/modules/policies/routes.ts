import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { customerOf } from '../../http/caller';
import { idParams } from '../../http/wire';
import { describePolicyInFull, ownPolicy, policyLister } from './policies';
import { policyDetailSchema, policySchema } from './schemas';

export function policyRoutes(api: Api, context: Context) {
  const listPolicies = policyLister(context.db);

  api.get(
    '/policies',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "The customer's policies, with what is due",
        response: { 200: z.array(policySchema) },
      },
    },
    (request) => listPolicies(customerOf(request).customerId),
  );

  api.get(
    '/policies/:id',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'A policy with its terms, vehicles, drivers and coverages',
        params: idParams,
        response: { 200: policyDetailSchema },
      },
    },
    async (request) => {
      const policy = await ownPolicy(context.db, customerOf(request), request.params.id);
      return describePolicyInFull(context, policy);
    },
  );
}
