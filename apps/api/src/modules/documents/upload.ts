import {
  LARGEST_PDF_BYTES,
  LARGEST_PDF_MEGABYTES,
  uploadFields,
} from '@insurance/domain/documents';
import { todayIn } from '@insurance/domain/local-day';
import { numberKey } from '@insurance/domain/policy';
import type { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { attemptOf, createOnce, madeEarlier } from '../../http/idempotency';
import { Problem } from '../../http/problem';
import { fileOut } from '../../http/wire';
import { audit } from '../audit';
import { describePolicyInFull, findPolicyByNumber, lockPolicy, type PolicyRow } from '../policies';
import { addDocument, describeForStaff, findDocument, withStoredPdf } from './documents';
import { staffDocumentSchema } from './schemas';

type Upload = z.output<typeof uploadFields>;

/** Readers look for both marks within a kilobyte of each end. A cut-off file lacks the second. */
function isPdf(body: unknown): body is Buffer {
  if (!Buffer.isBuffer(body)) return false;
  return body.subarray(0, 1024).includes('%PDF-') && body.subarray(-1024).includes('%%EOF');
}

async function cardOf(context: Context, policy: PolicyRow, { vin = '', termEffective }: Upload) {
  const { vehicles, terms } = await describePolicyInFull(context, policy);
  const vehicle = vehicles.find((candidate) => candidate.vin === numberKey(vin));
  if (!vehicle) throw new Problem('card_vehicle_unknown', { field: 'vin' });

  const today = todayIn(policy.state);
  const term = terms.find(({ effective, expires }) =>
    termEffective ? effective === termEffective : expires > today,
  );
  if (!term) throw new Problem('card_term_unknown', { field: 'termEffective' });
  return { vehicleId: vehicle.id, termEffective: term.effective };
}

export function uploadRoutes(api: Api, context: Context) {
  const { db } = context;

  // A file is judged by its bytes, whatever type it claims.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.post(
    '/staff/documents',
    {
      config: { access: ['handler', 'integration'], idempotencyKey: 'optional' },
      bodyLimit: LARGEST_PDF_BYTES,
      errorHandler(error) {
        if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
        throw new Problem('pdf_too_large', { values: { megabytes: LARGEST_PDF_MEGABYTES } });
      },
      schema: {
        summary: `Add a document to a policy. The body is the PDF, of up to ${LARGEST_PDF_MEGABYTES} MB`,
        querystring: uploadFields,
        consumes: ['application/pdf'],
        body: fileOut('application/pdf').content['application/pdf']?.schema,
        response: { 201: staffDocumentSchema },
      },
    },
    async (request, reply) => {
      const { body: pdf, query, caller } = request;
      if (!isPdf(pdf)) throw new Problem('not_a_pdf');
      const attempt = attemptOf(request, pdf);

      const add = async () => {
        const policy = await findPolicyByNumber(db, query.policyNumber);
        if (!policy) throw new Problem('policy_number_unknown', { field: 'policyNumber' });
        const { kind, title, issuedAt } = query;
        const card = kind === 'id_card' ? await cardOf(context, policy, query) : {};

        const made = await withStoredPdf(context, pdf, (storageKey) =>
          createOnce(db, attempt, async (transaction, id) => {
            const document = { id, kind, title, issuedAt, storageKey, ...card };
            await addDocument(
              context,
              transaction,
              await lockPolicy(transaction, policy.id),
              document,
            );
            await audit(transaction, caller, 'document.added', id, {
              policyNumber: policy.number,
              title,
            });
          }),
        );
        return made.id;
      };

      const id = (await madeEarlier(db, attempt)) ?? (await add());
      reply.status(201);
      return describeForStaff(await findDocument(db, id));
    },
  );
}
