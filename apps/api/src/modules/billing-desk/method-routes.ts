/** A customer may revoke a saved card or bank account by phone, with no account at hand. */
import { describeInstrument } from '@insurance/domain/instrument';
import { holderLookup, staffReason } from '@insurance/domain/payment-forms';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { savedMethods } from '../../db/schema/payments';
import type { Api } from '../../http/api';
import type { Caller } from '../../http/caller';
import { found, Problem } from '../../http/problem';
import { idParams, noContent } from '../../http/wire';
import { audit } from '../audit';
import { stopAutopaysWith } from '../autopay';
import { findPolicyByNumber } from '../policies';
import {
  instrumentFields,
  mailOwner,
  methodsOf,
  removalLetter,
  removeMethod,
} from '../saved-methods';

const holderMethodsSchema = z
  .object({
    holderName: z.string(),
    methods: z.array(z.object({ id: z.string(), ...instrumentFields })),
  })
  .meta({ id: 'HolderMethods' });

function revokeMethod(context: Context, staff: Caller, id: string, reason: string) {
  return context.db.transaction(async (transaction) => {
    const [row] = await transaction.select().from(savedMethods).where(eq(savedMethods.id, id));
    const method = found(row);
    const { customerId } = method;
    // First, because everywhere else a policy is locked before a method.
    await stopAutopaysWith(context, transaction, id);
    await removeMethod(context, transaction, customerId, id);
    await mailOwner(context, transaction, method, removalLetter(context, method));
    const detail = { customerId, method: describeInstrument(method, 'en'), reason };
    await audit(transaction, staff, 'saved_method.removed', id, detail);
  });
}

export function methodRoutes(api: Api, context: Context) {
  const { db } = context;
  const config = { access: ['handler' as const, 'integration' as const] };

  api.get(
    '/staff/payment-methods',
    {
      config,
      schema: {
        summary: "The cards and bank accounts that a policy's holder has saved",
        querystring: holderLookup,
        response: { 200: holderMethodsSchema },
      },
    },
    async ({ query }) => {
      const policy = await findPolicyByNumber(db, query.policyNumber);
      if (!policy) throw new Problem('policy_number_unknown', { field: 'policyNumber' });
      return { holderName: policy.holderName, methods: await methodsOf(db, policy.customerId) };
    },
  );

  api.post(
    '/staff/payment-methods/:id/remove',
    {
      config,
      schema: {
        summary:
          'Remove a saved method for a customer who calls, and stop any autopay that uses it',
        params: idParams,
        body: staffReason,
        response: { 204: noContent },
      },
    },
    async ({ caller, params, body }, reply) => {
      await revokeMethod(context, caller, params.id, body.reason);
      return reply.status(204).send();
    },
  );
}
