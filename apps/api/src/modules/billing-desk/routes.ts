import { calendarDate } from '@insurance/domain/fields';
import { staffReason } from '@insurance/domain/payment-forms';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import type { Api } from '../../http/api';
import { pageOf } from '../../http/paging';
import { fileOut, idParams, sendFile } from '../../http/wire';
import { audit } from '../audit';
import { advancePayment, loadPayment, paymentFields } from '../payments';
import { findAuthorisation, orUnavailable } from '../saved-methods';
import { paymentsCsv } from './export';
import { refundPayment } from './refund';
import { findPayments, paymentSearch, describeForStaff } from './search';

const summaryFields = paymentFields.omit({ pdfUrl: true }).extend({
  holderName: z.string(),
  processorId: z.string().nullable(),
  stuckReason: z
    .enum(['payer', 'processor', 'refunding', 'differs'])
    .nullable()
    .describe(
      "Pending on one of the first two for over two minutes, an unfinished refund, or a processor's record that the ledger cannot follow",
    ),
});
const summarySchema = summaryFields.meta({ id: 'StaffPayment' });

const detailSchema = summaryFields
  .extend({
    authorisation: z
      .object({ text: z.string(), version: z.string(), address: z.string(), createdAt: z.date() })
      .nullable(),
  })
  .meta({ id: 'StaffPaymentDetail' });

export function billingDeskRoutes(api: Api, context: Context) {
  const { db } = context;
  const forStaff = { access: ['handler' as const, 'integration' as const] };
  const forAdmins = { access: ['admin' as const] };
  const onePayment = { params: idParams, response: { 200: detailSchema } };

  async function describe(id: string) {
    const row = await loadPayment(db, id);
    const authorisation = await findAuthorisation(db, row.payment.authorisationId);
    return { ...describeForStaff(row), authorisation: authorisation ?? null };
  }

  api.get(
    '/staff/payments',
    {
      config: forStaff,
      schema: {
        summary: 'Find payments, newest first',
        querystring: paymentSearch,
        response: { 200: pageOf(summarySchema) },
      },
    },
    (request) => findPayments(context, request.query),
  );

  api.get(
    '/staff/payments/export',
    {
      config: forStaff,
      schema: {
        summary: "The payments made on a day in the insurer's time zone, as CSV",
        querystring: z.object({ date: calendarDate }),
        response: { 200: fileOut('text/csv') },
      },
    },
    async ({ caller, query: { date } }, reply) => {
      await audit(db, caller, 'payments.exported', date);
      return sendFile(
        reply,
        paymentsCsv(context, date),
        'text/csv; charset=utf-8',
        `payments-${date}.csv`,
      );
    },
  );

  api.get(
    '/staff/payments/:id',
    { config: forStaff, schema: { summary: 'A payment, with its authorization', ...onePayment } },
    (request) => describe(request.params.id),
  );

  api.post(
    '/staff/payments/:id/check',
    {
      config: forStaff,
      schema: { summary: 'Ask the processor about a payment now', ...onePayment },
    },
    async ({ caller, params: { id } }) => {
      await loadPayment(db, id);
      await audit(db, caller, 'payment.checked', id);
      await orUnavailable(context, advancePayment(context, id));
      return describe(id);
    },
  );

  api.post(
    '/staff/payments/:id/refund',
    {
      config: forAdmins,
      schema: {
        summary: 'Refund all that is left of a payment, which makes that amount due again',
        body: staffReason,
        ...onePayment,
      },
    },
    async ({ caller, body, params: { id } }) => {
      await refundPayment(context, caller, id, body.reason);
      return describe(id);
    },
  );

  api.post(
    '/staff/payments/:id/review',
    {
      config: forAdmins,
      schema: {
        summary: "Note that a difference from the processor's record has been dealt with",
        body: staffReason,
        ...onePayment,
      },
    },
    async ({ caller, body, params: { id } }) => {
      await db.transaction(async (transaction) => {
        await loadPayment(transaction, id);
        await transaction.update(payments).set({ needsReview: false }).where(eq(payments.id, id));
        await audit(transaction, caller, 'payment.reviewed', id, body);
      });
      return describe(id);
    },
  );
}
