import { unwrap, type Schemas } from '@insurance/api-client';
import { deviceName } from '../../platform/device-name';
import { emptyVault, keepBehindBiometrics } from '../../platform/token-vault';
import { anonymous } from '../../services/api';
import { WordedError } from '../../services/errors';
import { knownAccount, openSession } from '../../services/session';
import { stored } from '../../services/storage';
import { turnOnBiometrics } from './biometrics';
import { endOnApi } from './sign-out';
import { translate } from './strings';

/** Biometrics are offered only once a password has worked on this device. */
export const passwordHasWorked = stored('password-has-worked', false);

/** Takes over the session that a password, an activation or a reset has just begun. */
export async function enter(session: Schemas['Session'], biometrics = false): Promise<void> {
  const { user, sessionId, accessToken, refreshToken } = session;
  if (user.role !== 'customer') {
    await endOnApi(sessionId);
    throw new WordedError(translate('staff'));
  }
  const former = knownAccount.get();
  if (former && former.account.id !== user.id) await endOnApi(former.sessionId);

  await openSession({ account: user, sessionId, biometrics }, { accessToken, refreshToken });
  await (biometrics ? keepBehindBiometrics(refreshToken) : emptyVault());
  await passwordHasWorked.set(true);
}

export interface Credentials {
  email: string;
  password: string;
}

export async function signIn(credentials: Credentials, wantsBiometrics: boolean): Promise<void> {
  const known = knownAccount.get();
  const enrolled = Boolean(known?.biometrics) && known?.account.email === credentials.email;
  const biometrics = wantsBiometrics && enrolled;

  const body = { ...credentials, biometrics, deviceName: deviceName() };
  const session = await unwrap(anonymous.POST('/auth/sign-in', { body }));
  await enter(session, biometrics);
  // The user is in by now, and Settings shows whether this worked.
  if (wantsBiometrics && !enrolled) await turnOnBiometrics(session.user).catch(() => {});
}
