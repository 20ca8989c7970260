import { ApiError, unwrap, type ProblemDocument } from '@insurance/api-client';
import { keepBehindBiometrics } from '../../platform/token-vault';
import { knownAccount, lock, setTokens, useSession, type Tokens } from '../session';
import { anonymous, sendWith } from './transport';

const signInNeeded = () =>
  new ApiError('refused', { status: 401, code: 'unauthorized' } as ProblemDocument);

function tokensOf(accountId: string): Tokens {
  const { account, tokens } = useSession.getState();
  if (!tokens || account.id !== accountId) throw signInNeeded();
  return tokens;
}

/** Locks, unless the tokens that the API refused have been replaced since. */
function expire(refused: Tokens): never {
  if (useSession.getState().tokens === refused) lock('expired');
  throw signInNeeded();
}

async function refresh(old: Tokens): Promise<void> {
  if (!old.refreshToken) expire(old);
  const reply = await anonymous.POST('/auth/refresh', { body: { refreshToken: old.refreshToken } });
  if (reply.response.status === 401) expire(old);
  const { user, accessToken, refreshToken } = await unwrap(reply);

  // After a lock or a sign-out this reply is as good as lost, which the API tolerates.
  if (useSession.getState().tokens !== old) return;
  setTokens(user, { accessToken, refreshToken });
  if (knownAccount.get()?.biometrics) await keepBehindBiometrics(refreshToken);
}

const refreshes = new WeakMap<Tokens, Promise<void>>();

/** However many calls find the same tokens stale, they share one refresh. */
async function renew(accountId: string, stale: Tokens): Promise<Tokens> {
  if (tokensOf(accountId) === stale) {
    const running = refreshes.get(stale) ?? refresh(stale).finally(() => refreshes.delete(stale));
    refreshes.set(stale, running);
    await running;
  }
  return tokensOf(accountId);
}

export async function accessTokenOf(accountId: string): Promise<string | undefined> {
  const tokens = tokensOf(accountId);
  return tokens.accessToken ?? (await renew(accountId, tokens)).accessToken;
}

export async function sendAsAccount(accountId: string, request: Request, timeoutMs?: number) {
  const attempt = ({ accessToken }: Tokens) =>
    accessToken ? sendWith(accessToken, request.clone(), timeoutMs) : null;

  let tokens = tokensOf(accountId);
  let response = await attempt(tokens);
  if (!response || response.status === 401) {
    tokens = await renew(accountId, tokens);
    response = await attempt(tokens);
  }
  if (!response || response.status === 401) expire(tokens);

  // A reply that lands after its account has left the device must show and store nothing.
  if (useSession.getState().account?.id !== accountId) throw signInNeeded();
  return response;
}
