import { maskPolicyNumber } from '@insurance/domain/bill';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../db/engine';
import { deviceIfAny } from '../../http/caller';
import { describePolicy, type PolicyRow } from '../policies';
import { pendingPaymentOn } from './payments';

/** For the policy's holder, or for a guest who has looked it up. */
export async function describeBill(db: Database, request: FastifyRequest, policy: PolicyRow) {
  // In this order, a payment that is settling shows as pending or as paid, and never as neither.
  const pending = await pendingPaymentOn(db, policy.id);
  const { type, status, amountDue, minimumDue, dueDate } = await describePolicy(db, policy);
  const isHolder = request.caller.kind === 'customer';
  const maySeePending = pending && (isHolder || pending.device === deviceIfAny(request));
  return {
    policyId: policy.id,
    policyNumber: isHolder ? policy.number : maskPolicyNumber(policy.number),
    type,
    status,
    amountDue,
    minimumDue,
    dueDate,
    hasPendingPayment: pending !== undefined,
    pendingPaymentId: maySeePending ? pending.id : null,
  };
}
