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

/** From any page of the console, finds a claim by its reference and opens it. */
export async function openClaim(page: Page, number: string) {
  await page.getByRole('link', { name: 'Claims', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search claims' }).fill(number);
  await expect(page).toHaveURL(/q=/);
  await page.getByRole('link', { name: number }).click();
  await expect(page.getByRole('heading', { name: `Claim ${number}` })).toBeVisible();
}

type Move =
  'Take claim' | 'Start inspection' | 'Settle' | 'Close claim' | 'Close early' | 'Post update';

/** `fields` are by label: Note, Reason, What happens next, Expected by, Amount paid. */
export async function moveClaim(page: Page, move: Move, fields: Record<string, string> = {}) {
  await page.getByRole('button', { name: move }).click();
  const dialog = page.getByRole('dialog', { name: move });
  for (const [label, value] of Object.entries(fields)) await dialog.getByLabel(label).fill(value);
  await dialog.getByRole('button', { name: move }).click();
  await expect(dialog).toBeHidden();
}

export async function replyToClaim(page: Page, body: string) {
  await page.getByLabel('Reply to the reporter').fill(body);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await expect(page.getByRole('log').getByText(body)).toBeVisible();
}
