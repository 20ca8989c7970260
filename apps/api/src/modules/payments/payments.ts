import { maskPolicyNumber } from '@insurance/domain/bill';
import type { Language } from '@insurance/domain/language';
import { cents, toDecimal } from '@insurance/domain/money';
import { outcomeAt, statusAt, wasAuthorised } from '@insurance/domain/payment';
import { refusals } from '@insurance/domain/refusals';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../db/engine';
import { isGiven, prepared } from '../../db/prepared';
import { payments } from '../../db/schema/payments';
import { policies } from '../../db/schema/policies';
import { API_PREFIX } from '../../http/api';
import { deviceIfAny, guestHolds } from '../../http/caller';
import { found } from '../../http/problem';
import type { PolicyRow } from '../policies';

export type PaymentRow = typeof payments.$inferSelect;

export interface PaymentOnPolicy {
  payment: PaymentRow;
  policy: PolicyRow;
}

export function selectPayments(db: Database) {
  return db
    .select({ payment: payments, policy: policies })
    .from(payments)
    .innerJoin(policies, eq(policies.id, payments.policyId));
}

export async function loadPayment(db: Database, id: string): Promise<PaymentOnPolicy> {
  const [row] = await selectPayments(db).where(eq(payments.id, id));
  return found(row);
}

const pendingOfPolicy = prepared('pending_payment_of_policy', (db) =>
  db
    .select()
    .from(payments)
    .where(and(isGiven(payments.policyId, 'policyId'), eq(payments.stage, 'pending'))),
);

export async function pendingPaymentOn(db: Database, policyId: string) {
  const [pending] = await pendingOfPolicy(db, { policyId });
  return pending;
}

/** Whether the caller is the one who made the payment. */
export function isPayer(request: FastifyRequest, payment: PaymentRow): boolean {
  const { caller } = request;
  if (caller.kind === 'customer') return payment.customerId === caller.customerId;
  const isOnItsDevice = payment.device === deviceIfAny(request);
  return (
    guestHolds(caller, 'bills', payment.id) ||
    (guestHolds(caller, 'bills', payment.policyId) && isOnItsDevice)
  );
}

/** A payment that the caller made or whose policy they hold, or a 404. */
export async function visiblePayment(db: Database, request: FastifyRequest, id: string) {
  const row = await loadPayment(db, id);
  const { caller } = request;
  const isHolder = caller.kind === 'customer' && caller.customerId === row.policy.customerId;
  return found(isHolder || isPayer(request, row.payment) ? row : undefined);
}

/** What a refund or a return would still take back. */
export const standingAmount = ({ amount, partRefunded }: PaymentRow) =>
  cents(amount - partRefunded);

export function describePayment(
  { payment, policy }: PaymentOnPolicy,
  { language = 'en', isMasked = false }: { language?: Language; isMasked?: boolean } = {},
) {
  const { id, policyId, reference, method, brand, last4, source, stage, refusal } = payment;
  return {
    id,
    policyId,
    policyNumber: isMasked ? maskPolicyNumber(policy.number) : policy.number,
    amount: toDecimal(payment.amount),
    partRefunded: toDecimal(payment.partRefunded),
    method,
    brand,
    last4,
    source,
    reference,
    status: statusAt[stage],
    outcome: outcomeAt(stage),
    refusalCode: refusal,
    refusalReason: refusal && refusals[refusal][language],
    pdfUrl: wasAuthorised(stage) ? `${API_PREFIX}/payments/${id}/receipt` : null,
    createdAt: payment.createdAt,
    reversedAt: payment.reversedAt,
  };
}
