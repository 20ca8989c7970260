import { letterFields } from '@insurance/domain/documents';
import { calendarDate, instant } from '@insurance/domain/fields';
import { languages } from '@insurance/domain/language';
import { and, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { documents } from '../../db/schema/documents';
import type { Api } from '../../http/api';
import { customerOf, languageOf, type Caller } from '../../http/caller';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { spend, type Limit } from '../../http/limits';
import { pageOf, pageQuery, readCursor, toPage } from '../../http/paging';
import { Problem } from '../../http/problem';
import { fileOut, idParams, sendFile } from '../../http/wire';
import { audit } from '../audit';
import { ownPolicy } from '../policies';
import { addDocument, describeDocument, findDocument, withStoredCopies } from './documents';
import { writeLetter } from './letter';
import { documentSchema } from './schemas';

const writingLetters: Limit = { name: 'letters', tries: 20, minutes: 60 };
const sortKey = z.tuple([calendarDate, instant, z.guid()]);

export function documentRoutes(api: Api, context: Context) {
  const { db } = context;

  async function documentFor(caller: Caller, id: string) {
    const record = await findDocument(db, id);
    if (caller.kind === 'customer' && caller.customerId !== record.policy.customerId) {
      throw new Problem('not_found');
    }
    return record.document;
  }

  api.get(
    '/policies/:id/documents',
    {
      config: { access: ['customer'] },
      schema: {
        summary: "A policy's documents, latest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(documentSchema) },
      },
    },
    async (request) => {
      const policy = await ownPolicy(db, customerOf(request), request.params.id);
      const { issuedAt, createdAt, id } = documents;
      const last = readCursor(request.query, sortKey);
      const isOlder =
        last && sql`(${issuedAt}, ${createdAt}, ${id}) < (${last[0]}, ${last[1]}, ${last[2]})`;
      const rows = await db
        .select()
        .from(documents)
        .where(and(eq(documents.policyId, policy.id), isOlder))
        .orderBy(desc(issuedAt), desc(createdAt), desc(id))
        .limit(request.query.limit + 1);
      const described = rows.map((document) => describeDocument(document, languageOf(request)));
      return toPage(described, request.query, (row) => [row.issuedAt, row.createdAt, row.id]);
    },
  );

  api.get(
    '/documents/:id',
    {
      config: { access: ['customer'] },
      schema: { summary: 'A document', params: idParams, response: { 200: documentSchema } },
    },
    async (request) =>
      describeDocument(await documentFor(request.caller, request.params.id), languageOf(request)),
  );

  api.get(
    '/documents/:id/pdf',
    {
      config: { access: ['customer', 'handler', 'integration'] },
      schema: {
        summary: "A document's PDF",
        params: idParams,
        querystring: z.object({ language: z.enum(languages).default('en') }),
        response: { 200: fileOut('application/pdf') },
      },
    },
    async ({ caller, params, query: { language } }, reply) => {
      const document = await documentFor(caller, params.id);
      if (caller.kind !== 'customer') await audit(db, caller, 'document.opened', document.id);
      const { title } = describeDocument(document, language);
      const storageKey = (language === 'es' && document.spanishStorageKey) || document.storageKey;
      return sendFile(
        reply,
        await context.files.get(storageKey),
        'application/pdf',
        `${title}.pdf`,
      );
    },
  );

  api.post(
    '/policies/:id/letters',
    {
      config: { access: ['customer'], idempotencyKey: 'optional' },
      schema: {
        summary: 'Make a proof-of-insurance letter for a lender or dealer',
        params: idParams,
        body: letterFields,
        response: { 201: documentSchema },
      },
    },
    async (request, reply) => {
      const customer = customerOf(request);
      const attempt = attemptOf(request);

      async function make() {
        const policy = await ownPolicy(db, customer, request.params.id);
        await spend(db, writingLetters, customer.userId);
        const copies = await writeLetter(context, policy, request.body);
        const made = await withStoredCopies(context, copies, (stored) =>
          createOnce(db, attempt, (transaction, id) =>
            addDocument(context, transaction, policy, { id, kind: 'letter', ...stored }),
          ),
        );
        return made.id;
      }

      const id = (await madeEarlier(db, attempt)) ?? (await make());
      reply.status(201);
      return describeDocument(await documentFor(customer, id), languageOf(request));
    },
  );
}
