import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { pushTokens } from '../apps/api/src/db/schema/notices';
import { sessions } from '../apps/api/src/db/schema/users';
import { expect, look, test } from './support';
import { button, field, fillSignIn, goOffline, goOnline, signIn, title } from './support/app';

const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
const biometricsSwitch = (page: Page) => page.getByRole('switch', { name: 'Use biometrics' });

/** Gives the browser a fingerprint reader, and returns a way to make it stop recognizing the user. */
async function addAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      ctap2Version: 'ctap2_1',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      hasPrf: true,
    },
  });
  return () =>
    devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified: false });
}

/** Everything that the site keeps in the browser, the bytes of its SQLite files included. */
function storageOf(page: Page) {
  return page.evaluate(async () => {
    // A read fails if SQLite writes to the file meanwhile.
    const read = async (entry, tries = 50) =>
      (await entry.getFile())
        .text()
        .catch((error) => (tries ? read(entry, tries - 1) : Promise.reject(error)));
    const kept = [JSON.stringify(localStorage), JSON.stringify(sessionStorage)];
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.kind === 'file') kept.push(await read(entry));
      else for await (const child of entry.values()) entries.push(child);
    }
    for (const name of await caches.keys()) {
      for (const request of await (await caches.open(name)).keys()) kept.push(request.url);
    }
    return kept.join('\n');
  });
}

const holds = (page: Page, secret: string) => async () => (await storageOf(page)).includes(secret);

test('2. Biometric sign-in replaces password', async ({ page, server }) => {
  const { email, policy } = await server.addCustomer();
  await addAuthenticator(page);
  await page.goto('/sign-in');
  await expect(field(page, 'Password')).toBeVisible();
  await expect(biometricsSwitch(page)).toHaveCount(0);
  await fillSignIn(page, email);
  await biometricsSwitch(page).click();
  await expect(biometricsSwitch(page)).toBeChecked();
  await look(page, 'biometrics-offer');
  expect(await storageOf(page)).not.toMatch(/(access|refresh)_[\w-]{40}/);

  const renewed = page.waitForResponse((reply) => reply.url().endsWith('/policies') && reply.ok());
  await page.goto('/');
  await renewed;
  await expect(title(page)).toHaveText('Dashboard');
  await expect(text(page, policy.number)).toBeVisible();

  await test.step('Sign In has the toggle from then on, even after signing out', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await button(page, /^Sign In/).click();
    await expect(biometricsSwitch(page)).not.toBeChecked();
    await biometricsSwitch(page).click();
    await fillSignIn(page, email);
    await button(page, 'Settings').click();
    await expect(biometricsSwitch(page)).toBeChecked();
  });

  await test.step('offline too', async () => {
    await expect.poll(holds(page, policy.number)).toBe(true);
    await goOffline(page);
    await page.goto('/');
    await expect(text(page, policy.number)).toBeVisible();
  });
});

test('3. Biometric fallback', async ({ page, server }) => {
  const { email } = await server.addCustomer();
  const stopRecognizing = await addAuthenticator(page);
  await signIn(page, email, '/settings/devices');
  await page.goto('/settings');
  await biometricsSwitch(page).click();
  await expect(text(page, 'Enter your password to turn on biometrics.')).toBeVisible();
  await fillSignIn(page, email);
  await expect(title(page)).toHaveText('Settings');
  await expect(biometricsSwitch(page)).toBeChecked();
  await look(page, 'settings');

  await stopRecognizing();
  await page.goto('/');
  await expect(text(page, '2 tries left')).toBeVisible();
  await look(page, 'unlock');
  await button(page, 'Unlock with biometrics').click();
  await expect(text(page, '1 try left')).toBeVisible();
  await expect(button(page, 'Use password')).toBeVisible();
  await expect(field(page, 'Password')).toHaveCount(0);
  await button(page, 'Unlock with biometrics').click();

  await expect(field(page, 'Password')).toBeVisible();
  await expect(biometricsSwitch(page)).toBeChecked();
  await look(page, 'unlock-fallback');
  await fillSignIn(page, email);
  await expect(title(page)).toHaveText('Dashboard');
});

test('a link, a 401 and the lock each lead to Sign In and back', async ({ page, server }) => {
  const { email } = await server.addCustomer();
  await page.clock.install();
  await page.goto('/settings/password');
  await fillSignIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('That email and password do not match.');
  await look(page, 'sign-in');
  await fillSignIn(page, email);
  await expect(title(page)).toHaveText('Change Password');
  await expect(title(page)).toBeFocused();
  await field(page, 'New password').fill('half typed');

  await test.step('the lock warns first, and keeps what was typed', async () => {
    await page.clock.fastForward('13:10');
    await expect(page.getByRole('dialog', { name: 'Are you still there?' })).toBeVisible();
    await look(page, 'lock-warning');
    await button(page, 'Stay signed in').click();
    await page.clock.fastForward('12:00');
    await expect(title(page)).toHaveText('Change Password');
    await page.clock.fastForward('03:10');
    await expect(text(page, 'locked after 15 minutes')).toBeVisible();
    await expect(field(page, 'New password')).toHaveCount(0);
    await fillSignIn(page, email);
    await expect(field(page, 'New password')).toHaveValue('half typed');
  });

  await test.step('a session that was ended elsewhere', async () => {
    const token = await server.tokenOf(email);
    const devices = await server.call('GET', '/me/devices', undefined, token);
    const browser = devices.find((device) => !device.current);
    await server.call('DELETE', `/me/devices/${browser.id}`, undefined, token);
    await page.goto('/settings/devices');
    await expect(text(page, 'Your session has ended')).toBeVisible();
    await fillSignIn(page, email);

    await button(page, 'Sign out Unnamed device').waitFor();
    await look(page, 'devices');
    await button(page, 'Sign out Unnamed device').click();
    await look(page, 'device-sign-out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(text(page, 'Unnamed device is signed out.')).toBeVisible();
  });
});

test('after one user signs out and another signs in, nothing of the first is left', async ({
  page,
  server,
}) => {
  const first = await server.addCustomer({ holderName: 'Philippa Quill' });
  const second = await server.addCustomer();
  const { db } = server.context;
  await signIn(page, first.email);
  const { accessToken } = JSON.parse(await page.evaluate(() => sessionStorage['app/open-session']));
  const { id: userId } = await server.call('GET', '/me', undefined, accessToken);
  const [{ device }] = await db.select().from(sessions).where(eq(sessions.userId, userId));
  await db.insert(pushTokens).values({ device, userId, token: userId, language: 'en' });
  const getsPushes = async () =>
    (await db.select().from(pushTokens)).some((row) => row.device === device);
  await expect.poll(holds(page, first.policy.number)).toBe(true);

  await button(page, 'Save to device').click();
  await expect(text(page, 'Saved on this device')).toBeVisible();

  await button(page, 'Settings').click();
  await goOffline(page);
  await button(page, 'Sign out').click();
  await look(page, 'sign-out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, /Express Pay/)).toBeVisible();
  await expect(button(page, 'Show saved ID card')).toBeVisible();
  expect(await getsPushes()).toBe(true);
  await goOnline(page);
  await expect.poll(getsPushes).toBe(false);

  await button(page, /^Sign In/).click();
  await fillSignIn(page, second.email);
  await expect(text(page, second.policy.number)).toBeVisible();
  await expect.poll(holds(page, second.policy.number)).toBe(true);
  await expect.poll(holds(page, 'id-cards')).toBe(false);
  const left = (await storageOf(page)) + (await page.content());
  const traces = [
    first.email,
    'Philippa',
    first.policy.number,
    first.policy.id,
    userId,
    accessToken,
  ];
  expect(traces.filter((trace) => left.includes(trace))).toEqual([]);
});
