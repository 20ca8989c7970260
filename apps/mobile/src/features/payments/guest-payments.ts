import type { Schemas } from '@insurance/api-client';
import { GUEST_RECEIPT_MS } from '@insurance/domain/payment';
import type { Caller } from '../../services/api';
import { storedFor } from '../../services/storage';

const MOST_KEPT = 5;

type Payment = Schemas['Payment'];

/** The latest Express Pay payments of this device, each with the token that opens its receipt. */
export const guestPayments = storedFor<(Payment & { token: string })[]>(null, 'payments', []);

/** None once it has expired, when only the policyholder's account can open the payment. */
function tokenOf(paymentId: string): string | undefined {
  const kept = guestPayments.get().find(({ id }) => id === paymentId);
  const isAlive = kept && Date.now() - Date.parse(kept.createdAt) < GUEST_RECEIPT_MS;
  return isAlive ? kept.token : undefined;
}

/** Only the reply to paying carries the token. An account's payment has none, and is not kept. */
export async function keepGuestPayment({ clientSecret, ...payment }: Payment): Promise<void> {
  const token = payment.token ?? tokenOf(payment.id);
  if (!token) return;
  const others = guestPayments.get().filter(({ id }) => id !== payment.id);
  const all = [{ ...payment, token }, ...others];
  all.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  await guestPayments.set(all.slice(0, MOST_KEPT));
}

/** Who may read a payment: the guest who made it here, or else the account. */
export function readerOf(paymentId: string, accountId: string | null): Caller {
  const token = tokenOf(paymentId) ?? null;
  return token || !accountId ? { token } : { accountId };
}
