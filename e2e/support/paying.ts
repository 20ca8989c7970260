import { expect, type Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { payments } from '../../apps/api/src/db/schema/payments';
import { button, field } from './app';
import type { DemoServer } from './server';

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).click();

export async function lookUp(page: Page, number: string, zip = '06103') {
  await field(page, 'Policy or account number').fill(number);
  await field(page, 'ZIP code').fill(zip);
  await button(page, 'Find my bill').click();
}

export async function fillCard(page: Page, number: string, expiry = '12/89') {
  await field(page, 'Card number').fill(number);
  await field(page, 'Expiration').fill(expiry);
  await field(page, 'Security code').fill('737');
}

export async function fillBank(page: Page, routing: string, account: string, again = account) {
  await field(page, 'Name on the account').fill('Test Holder');
  await field(page, 'Routing number').fill(routing);
  await field(page, 'Account number').fill(account);
  await field(page, 'Account number again').fill(again);
}

export async function reviewAndPay(page: Page, amount: string) {
  await button(page, 'Review payment').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `pay ${amount}` })
    .click();
}

export const expectAmountDue = (page: Page, amount: string) =>
  expect(page.getByRole('main')).toContainText(`Amount due${amount}`);

/** Each of a policy's payments as its stage and cents, oldest first. */
export async function paymentsOn(server: DemoServer, policy: { id: string }) {
  const rows = await server.context.db
    .select()
    .from(payments)
    .where(eq(payments.policyId, policy.id))
    .orderBy(payments.createdAt);
  return rows.map(({ stage, amount }) => `${stage} ${amount}`);
}
