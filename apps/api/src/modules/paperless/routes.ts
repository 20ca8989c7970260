import { policyNumber } from '@insurance/domain/fields';
import { languages } from '@insurance/domain/language';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { paperlessConsents } from '../../db/schema/documents';
import type { Api } from '../../http/api';
import { customerOf, languageOf } from '../../http/caller';
import { spend, type Limit } from '../../http/limits';
import { newestFirst, pageOf, pageQuery } from '../../http/paging';
import { found } from '../../http/problem';
import { idParams } from '../../http/wire';
import { describePolicy, findPolicyByNumber, ownPolicy, policySchema } from '../policies';
import { preferenceFields, setPreferences } from './preferences';

const choosing: Limit = { name: 'preferences', tries: 30, minutes: 60 };

const consentSchema = z
  .object({
    id: z.string(),
    agreed: z.boolean().describe('False for a withdrawal'),
    version: z.string().nullable(),
    language: z.enum(languages),
    userId: z.string(),
    userName: z.string(),
    deliveryEmail: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'PaperlessConsent' });

export function paperlessRoutes(api: Api, context: Context) {
  const { db } = context;

  api.patch(
    '/policies/:id/preferences',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'Turn paperless on or off, or change the delivery email',
        params: idParams,
        body: preferenceFields,
        response: { 200: policySchema },
      },
    },
    async (request) => {
      const customer = customerOf(request);
      const { id, paperless } = await ownPolicy(db, customer, request.params.id);
      // Anything else can send mail to an address of the caller's choosing. Withdrawing is a right.
      const withdraws = paperless && request.body.paperless === false;
      if (!withdraws) await spend(db, choosing, customer.userId);
      const policy = await setPreferences(context, customer, id, request.body, languageOf(request));
      return describePolicy(db, policy);
    },
  );

  api.get(
    '/staff/paperless-consents',
    {
      config: { access: ['handler', 'integration'] },
      schema: {
        summary: 'Who agreed to paperless delivery of a policy, or withdrew, newest first',
        querystring: pageQuery.extend({ policyNumber }),
        response: { 200: pageOf(consentSchema) },
      },
    },
    async ({ query }) => {
      const policy = found(await findPolicyByNumber(db, query.policyNumber));
      const page = newestFirst(paperlessConsents, query);
      const rows = await db
        .select()
        .from(paperlessConsents)
        .where(and(eq(paperlessConsents.policyId, policy.id), page.where))
        .orderBy(...page.orderBy)
        .limit(page.limit);
      return page.toPage(rows);
    },
  );
}
