import type { Schemas } from '@insurance/api-client';
import { IDLE_LIMIT_MS } from '@insurance/domain/session';
import { create } from 'zustand';
import { keepForReload, recallAfterReload } from '../../platform/reload-memory';
import { stored } from '../storage';
import { lastTouch } from './activity';

export type Account = Schemas['User'];

/** Who has signed in on this device and not signed out. It holds no secret. */
export interface KnownAccount {
  account: Account;
  sessionId: string;
  biometrics: boolean;
}

/** Biometrics give only a refresh token, and a page's reload leaves only an access token. */
export interface Tokens {
  accessToken?: string;
  refreshToken?: string;
}

/** `enrolling`: the password is needed before biometrics can be turned on. */
type LockReason = 'launch' | 'idle' | 'expired' | 'asked' | 'enrolling';

type Session =
  | { status: 'guest'; account: null; tokens?: never; reason?: never }
  | { status: 'locked'; account: Account; tokens?: never; reason: LockReason }
  | { status: 'open'; account: Account; tokens: Tokens; reason?: never };

export const knownAccount = stored<KnownAccount | null>('known-account', null);

function closedSession(reason: LockReason): Session {
  const account = knownAccount.get()?.account;
  return account ? { status: 'locked', account, reason } : { status: 'guest', account: null };
}

function sessionAtLaunch(): Session {
  const account = knownAccount.get()?.account;
  const recalled = JSON.parse(recallAfterReload() ?? 'null');
  if (!account || recalled?.accountId !== account.id) return closedSession('launch');
  // A tab that the browser froze and has now restored never ran its timer.
  if (Math.abs(Date.now() - recalled.touchedAt) >= IDLE_LIMIT_MS) return closedSession('idle');
  return { status: 'open', account, tokens: { accessToken: recalled.accessToken } };
}

export const useSession = create<Session>(sessionAtLaunch);

export function setTokens(account: Account, tokens: Tokens): void {
  useSession.setState({ status: 'open', account, tokens }, true);
}

/** Forgets the tokens and hides the account. Its data stays on the device. */
export function lock(reason: LockReason = 'asked'): void {
  useSession.setState(closedSession(reason), true);
}

/** With biometrics on, no token may be readable without them, so a reload asks again. */
export function syncReloadMemory(): void {
  const { account, tokens } = useSession.getState();
  const accessToken = knownAccount.get()?.biometrics ? undefined : tokens?.accessToken;
  const memory = { accountId: account?.id, accessToken, touchedAt: lastTouch() };
  keepForReload(accessToken ? JSON.stringify(memory) : null);
}

useSession.subscribe(syncReloadMemory);

// This also hears of a sign-out, or someone else's sign-in, in another tab.
knownAccount.subscribe(() => {
  if (knownAccount.get()?.account.id !== useSession.getState().account?.id) lock('launch');
  syncReloadMemory();
});
