/** The first of a payment's three steps: check the rules and write it down as pending. */
import { randomInt } from 'node:crypto';
import { amountFault } from '@insurance/domain/bill';
import { DUPLICATE_WINDOW_MS } from '@insurance/domain/payment';
import { and, eq, gt } from 'drizzle-orm';
import { only, type Transaction } from '../../db/engine';
import { payments } from '../../db/schema/payments';
import { Problem } from '../../http/problem';
import { publish } from '../feed';
import { balanceOf } from '../ledger';
import type { PolicyRow } from '../policies';
import type { SavedMethod } from '../saved-methods';
import { countTry } from './declines';
import { pendingPaymentOn, describePayment, type PaymentRow } from './payments';

type NewPayment = Omit<typeof payments.$inferInsert, 'reference' | 'policyId'>;

/** Long enough for whoever opened a payment to finish it before anyone else tries. */
const HEAD_START_MS = 5000;
/** Nothing that is misheard or misread for another. */
const REFERENCE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function newReference() {
  const pick = () => REFERENCE_CHARACTERS[randomInt(REFERENCE_CHARACTERS.length)];
  return `PAY-${Array.from({ length: 10 }, pick).join('')}`;
}

export function paidWith({ id, method, token, brand, last4, expiry }: SavedMethod) {
  return { savedMethodId: id, method, token, brand, last4, expiry };
}

async function isDuplicate(
  transaction: Transaction,
  policyId: string,
  { amount, method }: NewPayment,
) {
  const isTwin = and(
    eq(payments.policyId, policyId),
    gt(payments.createdAt, new Date(Date.now() - DUPLICATE_WINDOW_MS)),
    eq(payments.amount, amount),
    eq(payments.method, method),
    eq(payments.stage, 'authorised'),
  );
  return (await transaction.$count(payments, isTwin)) > 0;
}

/** The rule that stands in a payment's way, if any. The policy must be locked. */
export async function obstacleTo(transaction: Transaction, policyId: string, payment: NewPayment) {
  if (await pendingPaymentOn(transaction, policyId)) return new Problem('payment_pending');
  if (await isDuplicate(transaction, policyId, payment)) return new Problem('payment_duplicate');
  const fault = amountFault(payment.amount, await balanceOf(transaction, policyId));
  return fault ? new Problem(fault, { field: 'amount' }) : undefined;
}

/** The policy must be locked. From the commit on, a job finishes the payment if nobody else does. */
export async function openPayment(
  transaction: Transaction,
  policy: PolicyRow,
  wanted: NewPayment,
): Promise<PaymentRow> {
  const obstacle = await obstacleTo(transaction, policy.id, wanted);
  if (obstacle) throw obstacle;

  const checkAt = new Date(Date.now() + HEAD_START_MS);
  const values = { ...wanted, policyId: policy.id, reference: newReference(), checkAt };
  const payment = only(await transaction.insert(payments).values(values).returning());
  await countTry(transaction, payment);
  await publish(transaction, 'payment.pending', describePayment({ payment, policy }));
  return payment;
}
