import { expect, type Page } from '@playwright/test';

/** Opens a page of the console as one of the demo's staff. */
export async function signInToConsole(
  page: Page,
  path = '',
  role: 'handler' | 'admin' = 'handler',
) {
  await page.goto(`/console${path}`);
  await page.getByRole('button', { name: `Continue as ${role}` }).click();
  await expect(page.getByRole('navigation', { name: 'Desks' })).toBeVisible();
}
