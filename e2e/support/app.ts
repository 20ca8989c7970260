import { demoPassword } from '@insurance/domain/demo';
import { expect, type Page } from '@playwright/test';

/** Screens under the one in front stay in the page, so only what is visible counts. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const title = (page: Page) => page.getByRole('heading', { level: 1 });

export async function fillSignIn(page: Page, email: string, password = demoPassword) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign In').click();
}

/** Signs in on the way to `path`, and stays signed in across `goto` and `reload` in this tab. */
export async function signIn(page: Page, email: string, path = '/dashboard') {
  await page.goto(path);
  await fillSignIn(page, email);
  await expect(title(page)).not.toHaveText('Sign In');
}

/** Waits until the service worker has the app's files, so that a reload works offline too. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

/** Skips the wait for a screen's next poll. Needs `clock.install()` before the page loads. */
export const nextPoll = (page: Page) => page.clock.fastForward(5000);

export const goOnline = (page: Page) => page.context().setOffline(false);
