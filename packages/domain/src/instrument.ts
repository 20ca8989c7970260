/** All that is ever known here of a card or bank account. */
import { daysBetween, type CalendarDate } from './dates';
import type { Language } from './language';
import type { PaymentMethod } from './payment';

export interface Instrument {
  method: PaymentMethod;
  /** The card's network or the bank's name, as it is shown. */
  brand: string | null;
  last4: string | null;
  /** A card's last month, as `YYYY-MM`. */
  expiry: string | null;
}

export const EXPIRY_WARNING_DAYS = 30;

const unnamed = {
  card: { en: 'Card', es: 'Tarjeta' },
  bank: { en: 'Bank account', es: 'Cuenta bancaria' },
};
const endingIn = { en: 'ending in', es: 'que termina en' };

/** `Visa ending in 4242` */
export function describeInstrument(
  { method, brand, last4 }: Omit<Instrument, 'expiry'>,
  language: Language,
): string {
  const name = brand ?? unnamed[method][language];
  return last4 ? `${name} ${endingIn[language]} ${last4}` : name;
}

/** A card is good through the last day of its month. The warning covers that month and 30 days before. */
export function expiryState(expiry: string | null, today: CalendarDate) {
  if (expiry === null) return 'valid';
  if (expiry < today.slice(0, 7)) return 'expired';
  return daysBetween(today, `${expiry}-01`) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

/** Reads `4/31`, `0431` or `04 / 2031` as `2031-04`. */
export function parseExpiry(typed: string): string | null {
  const [, month, year] = /^(0?[1-9]|1[0-2])[\s/.-]*(?:20)?(\d\d)$/.exec(typed.trim()) ?? [];
  return month && year ? `20${year}-${month.padStart(2, '0')}` : null;
}

/** `04/31` */
export function formatExpiry(expiry: string): string {
  return `${expiry.slice(5)}/${expiry.slice(2, 4)}`;
}
