import { currentAccount } from '../session';

/** Whose call it is: an account's, or a guest's with or without a token for one record. */
export type Caller = { accountId: string } | { token: string | null };

export const NOBODY: Caller = { token: null };

export function callerNow(): Caller {
  const account = currentAccount();
  return account ? { accountId: account.id } : NOBODY;
}
