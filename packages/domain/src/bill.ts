/** What may be paid on a bill. */
import { cents, type Cents } from './money';

export const SMALLEST_PAYMENT = cents(100);

export interface Bill {
  /** Negative for a credit. */
  amountDue: Cents;
  minimumDue: Cents;
}

/** Every state but `payable` is explained in words, in place of the form. */
export function billState(amountDue: Cents): 'payable' | 'tooSmall' | 'paid' | 'credit' {
  if (amountDue >= SMALLEST_PAYMENT) return 'payable';
  if (amountDue === 0) return 'paid';
  return amountDue > 0 ? 'tooSmall' : 'credit';
}

export function amountFault(amount: Cents, { amountDue }: Bill) {
  if (billState(amountDue) !== 'payable') return 'nothing_due';
  if (amount < SMALLEST_PAYMENT) return 'amount_too_small';
  return amount > amountDue ? 'amount_over_due' : null;
}

/** Allowed, with a warning. */
export function isBelowMinimum(amount: Cents, minimumDue: Cents): boolean {
  return amount < minimumDue;
}

/** `María de la Cruz` is `M. C.`: enough to recognize a bill, and no more. */
export function maskName(name: string): string {
  const initials = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => /\p{L}/u.exec(word)?.[0] ?? []);
  const shown = initials.filter((_, place) => place === 0 || place === initials.length - 1);
  return shown.map((initial) => `${initial.toUpperCase()}.`).join(' ');
}

/** For a guest, who may have known only the account number. */
export function maskPolicyNumber(number: string): string {
  return `•••${number.slice(-4)}`;
}
