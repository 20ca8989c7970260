import { createContext, use } from 'react';
import { useSession, type Account } from './state';

/** A screen hidden by the lock goes on seeing its account, so that it keeps its place. */
export const ScreenAccountContext = createContext<Account | null>(null);

/** Who is signed in and unlocked, or null. */
export function currentAccount(): Account | null {
  const { status, account } = useSession.getState();
  return status === 'open' ? account : null;
}

export function useAccount(): Account | null {
  const open = useSession((session) => (session.status === 'open' ? session.account : null));
  return use(ScreenAccountContext) ?? open;
}

/** Null stands for the guest, wherever something is stored or queued. */
export const useAccountId = (): string | null => useAccount()?.id ?? null;
