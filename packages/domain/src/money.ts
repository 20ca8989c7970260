/** Whole US cents. The brand keeps dollars and other plain numbers out of sums of money. */
export type Cents = number & { readonly brand: 'Cents' };

/** $9,999,999.99, which fits PostgreSQL's `integer` with room for a sum of two. */
export const MAX_CENTS = 999_999_999;

export function cents(value: number): Cents {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${value} is not a whole number of cents`);
  // Adding zero turns -0 into 0.
  return (value + 0) as Cents;
}

const SIGNED = /^(?:\$?\((?<bracketed>.+)\)|\$?[-−](?<leading>.+)|(?<trailing>.+)-)$/;
const SPELLINGS = [
  /^(?<whole>\d*)(?:[.,](?<fraction>\d{0,2}))?$/,
  /^(?<whole>[1-9]\d{0,2}(?:,\d{3})+)(?:\.(?<fraction>\d{0,2}))?$/,
  /^(?<whole>[1-9]\d{0,2}(?:\.\d{3})+),(?<fraction>\d{1,2})$/,
  /^(?<whole>[1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](?<fraction>\d{1,2}))?$/,
];

/**
 * Reads an amount as people type it or spreadsheets save it: `86,40`, `$1,659.84`, `(42.10)`.
 * Returns null for whatever could be taken two ways, such as `1.200`.
 */
export function parseMoney(text: string): Cents | null {
  const trimmed = text.trim();
  const signed = SIGNED.exec(trimmed)?.groups;
  const magnitude = signed?.bracketed ?? signed?.leading ?? signed?.trailing ?? trimmed;
  const digits = magnitude.replace(/^\s*\$/, '').trim();

  for (const spelling of SPELLINGS) {
    const parts = spelling.exec(digits)?.groups;
    if (!parts || !(parts.whole || parts.fraction)) continue;
    const whole = Number((parts.whole ?? '').replace(/\D/g, ''));
    const value = whole * 100 + Number((parts.fraction ?? '').padEnd(2, '0'));
    return value > MAX_CENTS ? null : cents(signed ? -value : value);
  }
  return null;
}

/** The form that money takes on the wire: `120.00`, `-42.10`. */
export function toDecimal(amount: Cents): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const DECIMAL = /^-?\d{1,12}(\.\d{1,2})?$/;

export function fromDecimal(decimal: string): Cents {
  if (!DECIMAL.test(decimal)) throw new RangeError(`"${decimal}" is not an amount of money`);
  const [whole, fraction = ''] = decimal.split('.');
  return cents(Number(`${whole}${fraction.padEnd(2, '0')}`));
}

/** `$1,659.84`, which is how both English and Spanish write it in the US. */
export function formatMoney(amount: Cents): string {
  const grouped = toDecimal(cents(Math.abs(amount))).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${amount < 0 ? '-' : ''}$${grouped}`;
}
