/** Since a payment was written down, its bill may have fallen, or its payer called it off. */
import { autopayAmount } from '@insurance/domain/autopay';
import type { Bill } from '@insurance/domain/bill';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/engine';
import { autopays, savedMethods } from '../../db/schema/payments';
import { balanceOf } from '../ledger';
import { lockPolicy } from '../policies';
import type { PaymentRow } from './payments';

async function isMethodRemoved(transaction: Transaction, { savedMethodId }: PaymentRow) {
  if (!savedMethodId) return false;
  const isRemoved = and(eq(savedMethods.id, savedMethodId), eq(savedMethods.status, 'removed'));
  return (await transaction.$count(savedMethods, isRemoved)) > 0;
}

async function wouldAutopayTake(transaction: Transaction, payment: PaymentRow, bill: Bill) {
  const { policyId, authorisationId, amount } = payment;
  const [autopay] = await transaction
    .select()
    .from(autopays)
    .where(eq(autopays.policyId, policyId));
  if (autopay?.authorisationId !== authorisationId) return false;
  return amount <= autopayAmount(autopay.plan, bill);
}

/**
 * Asked last thing before money moves. The lock is for an import that has changed the bill and not
 * yet committed: without it, the old figure would be read for as long as that import runs.
 */
export function isStillWanted(db: Database, payment: PaymentRow): Promise<boolean> {
  return db.transaction(async (transaction) => {
    const policy = await lockPolicy(transaction, payment.policyId);
    const bill = await balanceOf(transaction, policy.id);
    if (payment.amount > bill.amountDue) return false;
    if (await isMethodRemoved(transaction, payment)) return false;
    if (payment.source !== 'autopay') return true;
    return policy.status === 'active' && wouldAutopayTake(transaction, payment, bill);
  });
}
