import type { Instrument } from '@insurance/domain/instrument';
import type { PaymentMethod } from '@insurance/domain/payment';
import type { Refusal } from '@insurance/domain/refusals';
import { testBankAccounts, testCards, type TestToken } from '@insurance/domain/test-gateway';

interface Behaviour {
  refusal?: Refusal;
  /** Can be saved in spite of its refusal. */
  saves?: true;
  challenges?: true;
  needsDeposits?: true;
  approvesAfterSeconds?: number;
  returnsAfterSeconds?: number;
}

/** Every other known token is approved at once. */
const behaviours: Partial<Record<TestToken, Behaviour>> = {
  test_declined: { refusal: 'declined' },
  test_declined_later: { refusal: 'declined', saves: true },
  test_no_funds: { refusal: 'insufficient_funds' },
  test_expired: { refusal: 'expired_card' },
  test_slow: { approvesAfterSeconds: 6 },
  test_challenge: { challenges: true },
  test_bank_returned: { returnsAfterSeconds: 30 },
  test_bank_closed: { refusal: 'account_closed' },
  test_bank_unverified: { needsDeposits: true },
};

const TOKEN = /^(?<name>\w+?)(?:__(?:(?<year>20\d\d)(?<month>0[1-9]|1[0-2])|(?<last4>\d{4})))?$/;
const known = new Map(Object.entries({ ...testCards, ...testBankAccounts }));

export function behaviourOf(token: string): Behaviour {
  return behaviours[TOKEN.exec(token)?.groups?.name as TestToken] ?? {};
}

/** Any token serves either method, so that `test_approved` also pays by bank. */
export function instrumentOf(token: string, method: PaymentMethod): Instrument | undefined {
  const { name = '', year, month, last4 } = TOKEN.exec(token)?.groups ?? {};
  const entry = known.get(name);
  if (!entry) return;
  const ending = last4 ?? entry.number.slice(-4);
  if (method === 'bank') {
    return { method, brand: testBankAccounts.test_bank.brand, last4: ending, expiry: null };
  }
  const expiry = year ? `${year}-${month}` : `${new Date().getUTCFullYear() + 3}-12`;
  return { method, brand: entry.brand, last4: ending, expiry };
}
