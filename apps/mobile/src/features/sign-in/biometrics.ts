import { unwrap } from '@insurance/api-client';
import { create } from 'zustand';
import { enrollBiometrics, unlockWithBiometrics, type Refusal } from '../../platform/biometrics';
import { randomId } from '../../platform/random';
import { emptyVault, keepBehindBiometrics } from '../../platform/token-vault';
import { apiAs } from '../../services/api';
import {
  knownAccount,
  lock,
  onSignIn,
  openSession,
  useSession,
  type Account,
} from '../../services/session';
import { stored } from '../../services/storage';
import { translate } from './strings';

export const MOST_FAILURES = 3;

/** Since the last sign-in. The system reports whole prompts, so that is what is counted. */
export const useUnlockTries = create(() => ({ prompted: false, failures: 0 }));

onSignIn(() => useUnlockTries.setState(useUnlockTries.getInitialState()));

// Unlocking renews the session's one refresh token. Two browser tabs would take it from each other
// until neither had it, so the tab that was open before locks instead.
const unlockedTab = stored('unlocked-tab', '');
const thisTab = randomId();
unlockedTab.subscribe(() => {
  if (![thisTab, ''].includes(unlockedTab.get())) lock();
});

const promptFor = ({ email }: Account) => ({
  message: translate('biometrics.prompt'),
  cancel: translate('biometrics.cancel'),
  usePassword: translate('biometrics.usePassword'),
  email,
});

/** Needs no network: the session opens on what is cached, and its first call renews the token. */
export async function unlock(): Promise<void> {
  const known = knownAccount.get();
  if (!known) return;
  useUnlockTries.setState({ prompted: true });
  const outcome = await unlockWithBiometrics(promptFor(known.account));

  if (outcome === 'failed') useUnlockTries.setState(({ failures }) => ({ failures: failures + 1 }));
  if (outcome === 'unavailable') useUnlockTries.setState({ failures: MOST_FAILURES });
  if (typeof outcome === 'string' || knownAccount.get()?.sessionId !== known.sessionId) return;
  await unlockedTab.set(thisTab);
  await openSession(known, { refreshToken: outcome.token });
}

async function remember(account: Account, biometrics: boolean) {
  const known = knownAccount.get();
  if (known?.account.id === account.id) await knownAccount.set({ ...known, biometrics });
}

function tellApi(account: Account, body: { enabled: boolean; refreshToken?: string }) {
  return unwrap(apiAs({ accountId: account.id }).PUT('/me/biometrics', { body }));
}

/** Any call may swap it, so it is read afresh for each use. */
const currentRefreshToken = () => useSession.getState().tokens?.refreshToken;

export async function turnOnBiometrics(account: Account): Promise<Refusal | null> {
  // The API wants the refresh token as proof, and a page that was reloaded has none.
  if (!currentRefreshToken()) {
    lock('enrolling');
    return null;
  }
  const refusal = await enrollBiometrics(promptFor(account));
  if (refusal) return refusal;
  await tellApi(account, { enabled: true, refreshToken: currentRefreshToken() });

  const refreshToken = currentRefreshToken();
  if (!refreshToken) return 'failed';
  await keepBehindBiometrics(refreshToken);
  await remember(account, true);
  return null;
}

/** Works offline too: with the token gone from the device, nobody can use its long life. */
export async function turnOffBiometrics(account: Account): Promise<null> {
  await remember(account, false);
  await emptyVault();
  tellApi(account, { enabled: false }).catch(() => {});
  return null;
}
