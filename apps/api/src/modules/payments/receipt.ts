import { randomUUID } from 'node:crypto';
import { and, eq, not } from 'drizzle-orm';
import { payments } from '../../db/schema/payments';
import type { Job } from '../../module';
import { storeForNow } from '../files';
import { languageOfCustomer, sendMail } from '../notices';
import { receiptLetter } from './letters';
import { pushSubject } from './notices';
import { loadPayment } from './payments';
import { renderReceipt } from './receipt-pdf';

/** The file is only for its mail, which is tried for days. A download draws the receipt anew. */
const KEPT_MS = 14 * 86_400_000;

/** Mails the receipt to the policyholder, and to a guest who asked for it. */
export const receiptJob: Job<{ id: string }> = {
  name: 'send-receipt',
  async run(context, { id }) {
    const { db, publicUrl } = context;
    const row = await loadPayment(db, id);
    const { payment, policy } = row;
    // "We received your payment" must not follow the news of its return.
    if (payment.receiptSent || payment.stage !== 'authorised') return;

    const guestEmail = payment.receiptEmail === policy.holderEmail ? null : payment.receiptEmail;
    const readers = [
      {
        to: policy.holderEmail,
        language: await languageOfCustomer(db, policy.customerId),
        isMasked: false,
      },
      { to: guestEmail, language: payment.language, isMasked: true },
    ];
    const mails: Parameters<typeof sendMail>[2][] = [];
    for (const { to, language, isMasked } of readers) {
      if (!to) continue;
      const storageKey = `receipts/${randomUUID()}.pdf`;
      const bytes = await renderReceipt(context, row, { language, isMasked });
      await storeForNow(context, [{ storageKey, bytes, type: 'application/pdf' }], KEPT_MS);
      const attachments = [{ filename: `${payment.reference}.pdf`, storageKey }];
      mails.push({
        to,
        language,
        attachments,
        letter: receiptLetter(row, { isMasked, publicUrl }),
      });
    }

    await db.transaction(async (transaction) => {
      const first = await transaction
        .update(payments)
        .set({ receiptSent: true })
        .where(and(eq(payments.id, id), not(payments.receiptSent)))
        .returning({ id: payments.id });
      if (first.length === 0) return;
      for (const mail of mails) await sendMail(context, transaction, mail);
      if (payment.source !== 'autopay') return;
      await pushSubject(
        context,
        transaction,
        policy,
        receiptLetter(row, { isMasked: false, publicUrl }),
      );
    });
  },
};
