import { policyNumber } from '@insurance/domain/fields';
import { numberKey } from '@insurance/domain/policy';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import { policies } from '../../db/schema/policies';
import type { Api } from '../../http/api';
import { newestFirst, pageOf, pageQuery } from '../../http/paging';
import { idParams, noContent } from '../../http/wire';
import { audit } from '../audit';
import { describeForStaff, findDocument, selectDocuments } from './documents';
import { staffDocumentSchema } from './schemas';
import { withdrawDocument } from './withdraw';

const waitsForMail = eq(documents.delivery, 'to_mail');

export function staffDocumentRoutes(api: Api, context: Context) {
  const { db } = context;

  api.get(
    '/staff/documents',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Documents, newest first',
        querystring: pageQuery.extend({
          policyNumber: policyNumber.optional(),
          delivery: z.literal('to_mail').optional().describe('Only those that wait to be mailed'),
        }),
        response: { 200: pageOf(staffDocumentSchema) },
      },
    },
    async ({ query }) => {
      const page = newestFirst(documents, query);
      const ofPolicy = query.policyNumber
        ? eq(policies.numberKey, numberKey(query.policyNumber))
        : undefined;
      const rows = await selectDocuments(db)
        .where(and(page.where, ofPolicy, query.delivery && waitsForMail))
        .orderBy(...page.orderBy)
        .limit(page.limit);
      return page.toPage(rows.map(describeForStaff));
    },
  );

  api.post(
    '/staff/documents/:id/mailed',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Take a document off the list to mail',
        params: idParams,
        response: { 200: staffDocumentSchema },
      },
    },
    ({ caller, params: { id } }) =>
      db.transaction(async (transaction) => {
        const changed = await transaction
          .update(documents)
          .set({ delivery: 'mailed' })
          .where(and(eq(documents.id, id), waitsForMail))
          .returning({ id: documents.id });
        if (changed.length > 0) await audit(transaction, caller, 'document.mailed', id);
        return describeForStaff(await findDocument(transaction, id));
      }),
  );

  api.delete(
    '/staff/documents/:id',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Remove a document that was uploaded by mistake',
        params: idParams,
        response: { 204: noContent },
      },
    },
    async ({ caller, params }, reply) => {
      await withdrawDocument(context, caller, params.id);
      return reply.status(204).send();
    },
  );
}
