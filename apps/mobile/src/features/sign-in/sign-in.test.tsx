import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { http, HttpResponse } from 'msw';
import { AppState, Platform } from 'react-native';
import { hasBiometrics } from '../../platform/biometrics';
import { keepBehindBiometrics, readVault } from '../../platform/token-vault';
import { reportOnline } from '../../services/online';
import { knownAccount, lock, openSession, useSession } from '../../services/session';
import {
  apiUrl,
  json,
  noContent,
  problem,
  renderApp,
  renderScreen,
  server,
  signInAs,
  testAccount,
} from '../../testing';
import { turnOnBiometrics, useUnlockTries } from './biometrics';
import { passwordHasWorked } from './sign-in';
import { reportSignOuts, signOut } from './sign-out';
import { SignInScreen } from './SignInScreen';

const device = jest.mocked(LocalAuthentication);
const session = (name: string) => ({
  user: testAccount,
  sessionId: name,
  accessToken: `access-${name}`,
  refreshToken: `refresh-${name}`,
});

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const sees = (title: string) => screen.findByRole('heading', { name: title });
const answer = (error?: string) =>
  device.authenticateAsync.mockResolvedValue(
    (error ? { success: false, error } : { success: true }) as never,
  );

async function signInWithPassword() {
  fireEvent.changeText(await screen.findByLabelText('Email'), testAccount.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long test password');
  await press('Sign In');
}

/** Far quicker than the whole app, for the tests that go through every error. */
const renderSignIn = () => renderScreen('SignIn', SignInScreen);

/** Drops all that a new process would lack. */
async function relaunch(render = renderSignIn) {
  await cleanupAsync();
  lock('launch');
  useUnlockTries.setState(useUnlockTries.getInitialState());
  device.authenticateAsync.mockClear();
  await render();
}

async function launchWithBiometricsOn(render = renderSignIn) {
  await knownAccount.set({ account: testAccount, sessionId: 'old', biometrics: true });
  await keepBehindBiometrics('refresh-old');
  await relaunch(render);
}

beforeEach(() => {
  device.isEnrolledAsync.mockResolvedValue(true);
  server.use(
    http.post(apiUrl('/auth/sign-in'), () => json(session('password'))),
    http.post(apiUrl('/auth/refresh'), () => json(session('renewed'))),
    http.put(apiUrl('/me/biometrics'), async ({ request }) => {
      const { enabled, refreshToken } = (await request.json()) as Record<string, unknown>;
      return !enabled || refreshToken === 'refresh-password' ? noContent() : problem('forbidden');
    }),
    http.get(apiUrl('/policies'), () => json([])),
  );
});

describe('biometrics', () => {
  test('2. Biometric sign-in replaces password', async () => {
    await renderApp();
    await press('Sign In');
    await screen.findByLabelText('Password');
    expect(screen.queryByRole('switch')).toBeNull();
    await signInWithPassword();
    const toggle = await screen.findByRole('switch', { name: /Use biometrics/ });
    expect(await readVault()).toBeNull();

    answer();
    fireEvent.press(toggle);
    await waitFor(() => expect(toggle).toBeChecked());
    expect(await readVault()).toBe('refresh-password');

    await relaunch(renderApp);
    await sees('Dashboard');
    expect(screen.queryByLabelText('Password')).toBeNull();
    expect(device.authenticateAsync.mock.calls).toMatchObject([
      [{ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }],
    ]);
    await waitFor(async () => expect(await readVault()).toBe('refresh-renewed'));
  });

  test('after a reload, which keeps no refresh token, turning them on takes the password', async () => {
    await passwordHasWorked.set(true);
    const known = { account: testAccount, sessionId: 'old', biometrics: false };
    await openSession(known, { accessToken: 'access-old' });
    await turnOnBiometrics(testAccount);
    await renderSignIn();
    await screen.findByText('Enter your password to turn on biometrics.');
    expect(await screen.findByRole('switch', { name: /Use biometrics/ })).toBeChecked();

    answer();
    await signInWithPassword();
    await waitFor(() => expect(knownAccount.get()?.biometrics).toBe(true));
    expect(await readVault()).toBe('refresh-password');
  });

  test.each(['authentication_failed', 'timeout', 'unable_to_process', 'unknown'])(
    '3. Biometric fallback (%s)',
    async (error) => {
      answer(error);
      await launchWithBiometricsOn();
      for (const left of ['2 tries', '1 try']) {
        await screen.findByText(`Not recognized. ${left} left.`);
        await screen.findByRole('button', { name: 'Use password', busy: false });
        fireEvent.press(await screen.findByRole('button', { name: /Unlock/, busy: false }));
      }
      expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
      expect(device.authenticateAsync).toHaveBeenCalledTimes(3);
    },
  );

  test.each([
    'lockout',
    'not_enrolled',
    'not_available',
    'passcode_not_set',
    'user_fallback',
    'no_space',
    'invalid_context',
    'missing_usage_description',
  ])('%s gives the password at once, and the preference survives', async (error) => {
    answer(error);
    device.isEnrolledAsync.mockResolvedValue(false);
    await launchWithBiometricsOn();
    await signInWithPassword();

    await sees('Dashboard');
    expect(knownAccount.get()?.biometrics).toBe(true);
    expect(device.authenticateAsync).toHaveBeenCalledTimes(1);
  });

  test.each(['user_cancel', 'system_cancel', 'app_cancel'])(
    '%s neither unlocks nor loops',
    async (error) => {
      answer(error);
      await launchWithBiometricsOn();
      await waitFor(() => expect(device.authenticateAsync).toHaveBeenCalled());
      await screen.findByRole('button', { name: /Unlock/, busy: false });
      await press('Use password');

      expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
      expect(useSession.getState().status).toBe('locked');
      expect(device.authenticateAsync).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    ['throws', () => Promise.reject(new Error('Could not decrypt the value'))],
    ['answers null', () => Promise.resolve(null)],
  ])('when the secure store %s, the password works, and biometrics next time', async (_, read) => {
    answer();
    jest.mocked(SecureStore.getItemAsync).mockImplementationOnce(read);
    await launchWithBiometricsOn();
    await signInWithPassword();
    await sees('Dashboard');
    await waitFor(async () => expect(await readVault()).toBe('refresh-password'));

    await relaunch();
    await sees('Dashboard');
  });

  test('they unlock offline, and a token that the API then refuses leads to the password', async () => {
    answer();
    server.use(http.all('*', HttpResponse.error));
    await launchWithBiometricsOn(renderApp);
    await sees('Dashboard');
    await screen.findAllByText('You are offline');

    server.use(http.post(apiUrl('/auth/refresh'), () => problem('unauthorized')));
    await act(async () => reportOnline(true));
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  test('Android offers strong ones only', async () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    const offered = [];
    for (const level of [0, 1, 2, 3]) {
      device.getEnrolledLevelAsync.mockResolvedValue(level);
      offered.push(await hasBiometrics());
    }
    android.restore();
    expect(offered).toEqual([false, false, false, true]);
  });
});

test('a fresh install shows the guest home, and erases a token that the keychain kept', async () => {
  await keepBehindBiometrics('refresh-before-uninstall');
  await relaunch(renderApp);

  await screen.findByRole('button', { name: /Express Pay/ });
  await waitFor(async () => expect(await readVault()).toBeNull());
  expect(device.authenticateAsync).not.toHaveBeenCalled();
});

test('an open account is hidden from the app switcher, and locked after 15 minutes away', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  await signInAs();
  await renderApp();
  await sees('Dashboard');
  await waitFor(() => expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalled());

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * 60_000);
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      listener('active');
    }
  });
  later.mockRestore();

  expect(await screen.findByText(/locked after 15 minutes/)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Dashboard' })).toBeNull();
});

test('a sign-out made offline takes effect at once, and reaches the API later', async () => {
  server.use(http.post(apiUrl('/auth/sign-out'), HttpResponse.error));
  await signInAs();
  await signOut(false);
  await reportSignOuts();
  expect(useSession.getState()).toEqual({ status: 'guest', account: null });

  const told: unknown[] = [];
  server.use(
    http.post(apiUrl('/auth/sign-out'), async ({ request }) => {
      told.push(await request.json());
      return noContent();
    }),
  );
  await reportSignOuts();
  await reportSignOuts();
  expect(told).toEqual([{ sessionId: 'session-account-1' }]);
});
