import { numberKey } from './policy';

const CHECK_WEIGHTS = [3, 7, 1];
/** The government and the twelve Federal Reserve districts: banks, thrifts, electronic, and traveler's checks. */
const ROUTING_NUMBER = /^(0\d|1[0-2]|2[1-9]|3[0-2]|6[1-9]|7[0-2]|80)\d{7}$/;

/** The nine digits of an ABA routing number whose check digit is right. */
export function parseRoutingNumber(typed: string): string | null {
  const digits = numberKey(typed);
  if (!ROUTING_NUMBER.test(digits)) return null;
  const sum = [...digits].reduce(
    (total, digit, place) => total + Number(digit) * (CHECK_WEIGHTS[place % 3] ?? 0),
    0,
  );
  return sum > 0 && sum % 10 === 0 ? digits : null;
}

export function parseBankAccountNumber(typed: string): string | null {
  const digits = numberKey(typed);
  return /^\d{4,17}$/.test(digits) ? digits : null;
}

/** What a bank statement shows of a verification: one deposit with a code, or two small amounts. */
export type DepositProof = { code: string } | { amounts: [number, number] };

export function parseDepositProof(typed: string): DepositProof | null {
  const code = numberKey(typed);
  if (/^SM[A-Z\d]{4}$/.test(code)) return { code };
  const amounts = /^\$?(?:0?[.,])?(\d\d)[\s,;]+\$?(?:0?[.,])?(\d\d)$/.exec(typed.trim());
  return amounts && { amounts: [Number(amounts[1]), Number(amounts[2])] };
}
