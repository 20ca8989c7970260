import { maskName } from '@insurance/domain/bill';
import { expressPayLookup } from '@insurance/domain/payment-forms';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { policies } from '../../db/schema/policies';
import type { Api } from '../../http/api';
import { deviceOf } from '../../http/caller';
import { addressOf } from '../../http/limits';
import { Problem } from '../../http/problem';
import { billSchema, describeBill } from '../payments';
import { issueBillsToken } from '../sessions';
import { lookUpPolicies } from './lookup';

const TOKEN_MS = 60 * 60_000;

const lookupSchema = z
  .object({
    maskedName: z.string(),
    token: z.string().describe('Pays these bills, for an hour'),
    bills: z.array(billSchema),
  })
  .meta({ id: 'ExpressPayLookup' });

export function expressPayRoutes(api: Api, { db }: Context) {
  api.post(
    '/express-pay/lookup',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Find the bills of a policy or account number',
        description:
          'Five failures lock a device out for 15 minutes, as do 20 for a number or 50 from an address.',
        body: expressPayLookup,
        response: { 200: lookupSchema },
      },
    },
    async (request) => {
      const from = { device: deviceOf(request), address: addressOf(request) };
      const matched = await lookUpPolicies(db, request.body, from);
      const ids = matched.map(({ id }) => id);
      return {
        maskedName: maskName(matched[0].holderName),
        token: await issueBillsToken(db, ids, new Date(Date.now() + TOKEN_MS)),
        bills: await Promise.all(matched.map((policy) => describeBill(db, request, policy))),
      };
    },
  );

  api.get(
    '/express-pay/bills',
    {
      config: { access: ['guest'] },
      schema: {
        summary: "A lookup's bills as they now stand",
        response: { 200: z.array(billSchema) },
      },
    },
    async (request) => {
      const { caller } = request;
      if (caller.kind !== 'guest' || caller.scope !== 'bills') throw new Problem('forbidden');
      const opened = await db
        .select()
        .from(policies)
        .where(inArray(policies.id, caller.recordIds))
        .orderBy(policies.status, policies.type, policies.number);
      return Promise.all(opened.map((policy) => describeBill(db, request, policy)));
    },
  );
}
