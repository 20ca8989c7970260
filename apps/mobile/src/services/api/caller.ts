import { currentAccount } from '../session';

/** Whose call it is: an account's, or a guest's with or without a token for one record. */
export type Caller = { accountId: string } | { token: string | null };

export const NOBODY: Caller = { token: null };

/** The account if there is one, and otherwise the guest. */
export function callerOf(accountId: string | null, token: string | null = null): Caller {
  return accountId ? { accountId } : { token };
}

export const callerNow = () => callerOf(currentAccount()?.id ?? null);
