/** Part of a payment that staff gave back at the processor's own dashboard. */
import { cents, toDecimal, type Cents } from '@insurance/domain/money';
import type { Charge } from '../../adapters/payments';
import type { Context } from '../../context';
import type { Transaction } from '../../db/engine';
import { publish } from '../feed';
import { appendEntry } from '../ledger';
import { tellOfPartRefund } from './notices';
import { describePayment, type PaymentOnPolicy, type PaymentRow } from './payments';

/**
 * What the processor has refunded and the ledger lacks. Totals are compared, not events, so news
 * that comes twice or late adds nothing. Negative for a stale answer, or once a refund has failed.
 */
export function unpostedRefund(payment: PaymentRow, charge: Charge): Cents {
  if (payment.stage !== 'authorised' || charge.state !== 'accepted') return cents(0);
  return cents((charge.partRefunded ?? 0) - payment.partRefunded);
}

/** The payment must be locked, and its `partRefunded` already include `amount`. */
export async function postPartRefund(
  context: Context,
  transaction: Transaction,
  row: PaymentOnPolicy,
  amount: Cents,
) {
  const { id: sourceId, policyId, partRefunded } = row.payment;
  const entry = { policyId, sourceId, partRefunded, amount, minimum: amount };
  await appendEntry(transaction, { ...entry, kind: 'refund' });
  await tellOfPartRefund(context, transaction, row, amount);
  await publish(transaction, 'payment.part_refunded', {
    ...describePayment(row),
    reversedAmount: toDecimal(amount),
  });
}
