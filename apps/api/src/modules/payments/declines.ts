/** Keeps Express Pay from being a place to try stolen cards. Every payment counts until it is authorised. */
import type { Transaction } from '../../db/engine';
import { giveBack, spend, type Limit } from '../../http/limits';
import type { PaymentRow } from './payments';

const declines = (name: string, tries: number): Limit => ({
  name: `declines-${name}`,
  tries,
  minutes: 60,
  problem: 'too_many_declines',
});

const byDevice = declines('device', 5);
/** Guests only, so that a stranger cannot keep the holder from paying. */
const byBill = declines('bill', 10);
const byAddress = declines('address', 30);
const byAccount = declines('account', 10);

function limitsOn({ source, customerId, device, policyId, address }: PaymentRow) {
  if (source === 'autopay') return [];
  if (customerId) return [[byAccount, customerId]] as const;
  return [
    [byDevice, device ?? ''],
    [byBill, policyId],
    [byAddress, address ?? ''],
  ] as const;
}

/** In the payment's transaction, so that a repeat or a broken rule costs no try. */
export async function countTry(transaction: Transaction, payment: PaymentRow) {
  for (const [limit, subject] of limitsOn(payment)) await spend(transaction, limit, subject);
}

export async function forgiveTry(transaction: Transaction, payment: PaymentRow) {
  for (const [limit, subject] of limitsOn(payment)) await giveBack(transaction, limit, subject);
}
