import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { customerOf, languageOf } from '../../http/caller';
import { pageOf, pageQuery } from '../../http/paging';
import { idParams } from '../../http/wire';
import { ownPolicy } from '../policies';
import { describeBill } from './bills';
import { billingHistory } from './history';
import { billingEntrySchema, billSchema } from './schemas';

export function billRoutes(api: Api, context: Context) {
  const { db } = context;

  api.get(
    '/policies/:id/bill',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'What is due on a policy, and whether a payment is pending',
        params: idParams,
        response: { 200: billSchema },
      },
    },
    async (request) =>
      describeBill(db, request, await ownPolicy(db, customerOf(request), request.params.id)),
  );

  api.get(
    '/policies/:id/billing-history',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "A policy's charges, payments, returns and refunds, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(billingEntrySchema) },
      },
    },
    async (request) => {
      const policy = await ownPolicy(db, customerOf(request), request.params.id);
      return billingHistory(context, policy, request.query, languageOf(request));
    },
  );
}
