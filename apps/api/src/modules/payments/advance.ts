/**
 * A payment's second step: talking to the processor, outside any transaction. The payer's request,
 * their polls, webhooks and the resolver all come through here, and may do so at the same moment.
 */
import { WAIT_FOR_PAYER_MS } from '@insurance/domain/payment';
import { and, eq, isNull } from 'drizzle-orm';
import type { Charge } from '../../adapters/payments';
import type { Context } from '../../context';
import { payments } from '../../db/schema/payments';
import { findAuthorisation, processorCustomer } from '../saved-methods';
import { loadPayment, type PaymentRow } from './payments';
import { settle } from './settle';
import { isStillWanted } from './still-wanted';

/** Autopay has no payer who might have given up and paid another way, so it waits out an outage. */
const hasExpired = ({ source, createdAt }: PaymentRow) =>
  source !== 'autopay' && Date.now() - createdAt.getTime() >= WAIT_FOR_PAYER_MS;

async function cancel(context: Context, payment: PaymentRow, as: 'cancelled' | 'expired') {
  const charge: Charge = payment.chargeId
    ? await context.processor.cancelCharge(payment.chargeId)
    : { state: 'cancelled' };
  await settle(context, payment, charge, as);
}

async function confirm(context: Context, payment: PaymentRow, chargeId: string) {
  if (!(await isStillWanted(context.db, payment))) return cancel(context, payment, 'cancelled');
  const isUnattended = payment.source === 'autopay';
  // Autopay debits under the mandate that was given when the account was saved.
  const mandate = isUnattended
    ? undefined
    : await findAuthorisation(context.db, payment.authorisationId);
  const confirmation = { mandate, isUnattended, returnUrl: payment.returnUrl ?? undefined };
  await settle(context, payment, await context.processor.confirmCharge(chargeId, confirmation));
}

async function start(context: Context, payment: PaymentRow) {
  const { db, processor } = context;
  const { reference, amount, method, token, customerId, savedMethodId, willSave } = payment;
  const needsCustomer = customerId && (savedMethodId || willSave);
  const customer = needsCustomer ? await processorCustomer(context, customerId) : undefined;

  const opened = await processor.openCharge({
    reference,
    amount,
    method,
    token,
    customer,
    willSave,
  });
  if (!opened) return settle(context, payment, { state: 'declined', refusal: 'unusable' });

  // Of two charges opened at once, one is stored. The other is never confirmed, and takes nothing.
  const [stored] = await db
    .update(payments)
    .set({ chargeId: opened.id, ...opened.instrument })
    .where(
      and(eq(payments.id, payment.id), eq(payments.stage, 'pending'), isNull(payments.chargeId)),
    )
    .returning();
  if (stored) await confirm(context, stored, opened.id);
}

/** Takes a payment as far as it can go now. Throws if the processor does not answer. */
export async function advancePayment(context: Context, id: string): Promise<void> {
  const { processor } = context;
  const { payment } = await loadPayment(context.db, id);
  const { chargeId, stage } = payment;

  if (stage === 'pending' && hasExpired(payment)) return cancel(context, payment, 'expired');
  if (!chargeId) return stage === 'pending' ? start(context, payment) : undefined;
  if (payment.refundRequestedAt) {
    return settle(context, payment, await processor.refundCharge(chargeId));
  }

  const charge = await processor.readCharge(chargeId);
  if (stage === 'pending' && charge.state === 'unconfirmed') {
    return confirm(context, payment, chargeId);
  }
  // The payer could answer for some minutes yet, and by then would pay what is no longer due.
  if (charge.state === 'challenge' && !(await isStillWanted(context.db, payment))) {
    return cancel(context, payment, 'cancelled');
  }
  await settle(context, payment, charge);
}

/** For a payer who gives up. A payment that has gone too far to stop goes on. */
export async function cancelPayment(context: Context, payment: PaymentRow): Promise<void> {
  if (payment.stage === 'pending') await cancel(context, payment, 'cancelled');
}
