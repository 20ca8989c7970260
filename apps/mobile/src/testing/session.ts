import { openSession, type Account } from '../services/session';

export const testAccount: Account = {
  id: 'account-1',
  email: 'dana@example.com',
  name: 'Dana Whitfield',
  role: 'customer',
  language: 'en',
  biometricEnabled: false,
};

/** Opens a session without calling the API. Its tokens are `access-<id>` and `refresh-<id>`. */
export function signInAs(account: Account = testAccount): Promise<void> {
  return openSession(
    { account, sessionId: `session-${account.id}`, biometrics: false },
    { accessToken: `access-${account.id}`, refreshToken: `refresh-${account.id}` },
  );
}
