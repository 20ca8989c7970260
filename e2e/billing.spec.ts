import { readFile } from 'node:fs/promises';
import { AUTHORISATION_VERSION } from '@insurance/domain/authorisation';
import { dateIn } from '@insurance/domain/dates';
import { formatExpiry } from '@insurance/domain/instrument';
import type { Page } from '@playwright/test';
import { eq, sql } from 'drizzle-orm';
import { pino } from 'pino';
import { payments } from '../apps/api/src/db/schema/payments';
import { desk, expect, look, test } from './support';
import { button, field, signIn, title } from './support/app';
import { signInToConsole } from './support/console';
import { choose, fillBank, fillCard, paymentsOn, reviewAndPay, shown } from './support/paying';
import type { DemoServer } from './support/server';

/** Diverts the server's log, at its most talkative, until `stop`. */
function recordLog({ context: { log } }: DemoServer) {
  const stream = log[pino.symbols.streamSym];
  const { write } = stream;
  const { level } = log;
  const lines: string[] = [];
  stream.write = (line: string) => lines.push(line);
  log.level = 'debug';
  return function stop() {
    Object.assign(stream, { write });
    log.level = level;
    return lines.join('');
  };
}

async function everyRow({ context: { db } }: DemoServer) {
  const { rows: tables } = await db.execute(sql`
    select schemaname, tablename from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'places'`);
  const dump = [];
  for (const { schemaname, tablename } of tables) {
    const table = sql`${sql.identifier(schemaname)}.${sql.identifier(tablename)}`;
    dump.push((await db.execute(sql`select t::text from ${table} t`)).rows);
  }
  return JSON.stringify(dump);
}

/** Web storage, cookies, IndexedDB, the database's files, and caches other than the app's own code. */
async function everythingStored(page: Page) {
  const state = await page.context().storageState({ indexedDB: true });
  const inPage = await page.evaluate(async () => {
    const texts = [JSON.stringify({ ...sessionStorage })];
    async function readFolder(folder) {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await readFolder(entry);
        else texts.push(await (await entry.getFile()).text());
      }
    }
    await readFolder(await navigator.storage.getDirectory());
    for (const name of await caches.keys()) {
      const cache = await caches.open(name);
      for (const request of await cache.keys()) {
        if (!request.url.endsWith('.js')) texts.push(await (await cache.match(request)).text());
      }
    }
    return texts;
  });
  return JSON.stringify([state, inPage]);
}

test('card and bank numbers reach no request, log, database or storage', async ({
  page,
  context,
  server,
}) => {
  const [card, routing, account] = ['5555555555554444', '011000015', '740193826551'];
  const { email, policy } = await server.addCustomer();
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  // A payment is on the device only while it is in flight, so that is searched too.
  const storedInFlight: string[] = [];
  await context.route('**/api/v1/payments', async (route) => {
    storedInFlight.push(JSON.stringify(await context.storageState()));
    await route.continue();
  });
  const stopLog = recordLog(server);

  await signIn(page, email, '/pay');
  await field(page, 'Amount').fill('20');
  await expect(shown(page, 'less than the minimum due of $40.00')).toBeVisible();
  await fillCard(page, card);
  await page.getByRole('checkbox', { name: 'Save this card' }).click();
  await reviewAndPay(page, '$20.00');
  await expect(shown(page, 'Mastercard ending in 4444')).toBeVisible();

  await page.goto('/pay');
  await choose(page, 'New bank account');
  await fillBank(page, '011000016', account, `${account}0`);
  await button(page, 'Review payment').click();
  await expect(shown(page, 'Enter the 9-digit routing number')).toBeVisible();
  await field(page, 'Routing number').fill(routing);
  await button(page, 'Review payment').click();
  await expect(shown(page, 'The two account numbers are not the same.')).toBeVisible();
  await look(page, 'pay-bank');
  await field(page, 'Account number again').fill(account);
  await button(page, 'Review payment').click();
  await expect(page.getByRole('dialog')).toContainText('electronically, once, for $100.00');
  await look(page, 'pay-bank-confirm');
  await button(page, 'Agree and pay $100.00').click();
  await expect(shown(page, 'Payment received')).toBeVisible();
  expect(await paymentsOn(server, policy)).toEqual(['authorised 2000', 'authorised 10000']);

  const places = {
    requests: requests.join(),
    log: stopLog(),
    database: await everyRow(server),
    storage: storedInFlight.join() + (await everythingStored(page)),
  };
  // Each of them knows of the payments, so the search is in the right place.
  expect(places.log).toContain('/payments');
  for (const name of ['requests', 'database', 'storage'])
    expect(places[name].includes('test_mastercard'), name).toBe(true);
  for (const [name, text] of Object.entries(places)) {
    const unspaced = text.replace(/[ -]|%20/g, '');
    const found = [card, routing, account].filter((number) => unspaced.includes(number));
    expect(found, name).toEqual([]);
  }
});

test('saved methods, autopay, paying in three taps, and a refund', async ({
  page,
  server,
  newDevice,
}) => {
  const { email, policy } = await server.addCustomer();
  await signIn(page, email);
  await button(page, 'Payment Methods').click();
  await expect(shown(page, 'No saved payment methods')).toBeVisible();
  await look(page, 'methods-empty');

  await test.step('a card that ends this month, and an account that needs verifying', async () => {
    await button(page, 'Add a payment method').click();
    const thisMonth = dateIn(server.context.insurer.timeZone, new Date(Date.now() + 86_400_000));
    await fillCard(page, '4242424242424242', formatExpiry(thisMonth.slice(0, 7)));
    await field(page, 'Nickname (optional)').fill('Groceries');
    await look(page, 'method-add');
    await button(page, 'Save card').click();
    await expect(shown(page, 'Expires soon')).toBeVisible();

    await button(page, 'Add a payment method').click();
    await choose(page, 'Bank account');
    await button(page, 'Needs verifying').click();
    await look(page, 'method-add-bank');
    await button(page, 'Agree and save').click();
    await button(page, 'Done').click();
    await expect(shown(page, 'Not verified yet')).toBeVisible();
    await look(page, 'methods');
    await button(page, /ending in 4321/).click();
    await look(page, 'method-verify');
    await field(page, 'Code, or the two amounts').fill('sm11aa');
    await button(page, 'Verify account').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(shown(page, 'Not verified yet')).toBeHidden();
  });

  await test.step('autopay holds on to its method, and one tap cancels it', async () => {
    await page.goto(`/policies/${policy.id}/autopay`);
    await choose(page, /ending in 4321/);
    await look(page, 'autopay-form');
    await button(page, 'Agree and turn on autopay').click();
    await expect(shown(page, /^Next payment: \$40\.00/)).toBeVisible();
    await expect(button(page, 'Update payment methods')).toBeHidden();
    await button(page, 'Change amount or method').click();
    await choose(page, /ending in 4242/);
    await button(page, /^Agree and/).click();
    await expect(button(page, 'Update payment methods')).toBeVisible();
    await look(page, 'autopay-on');

    await button(page, 'Update payment methods').click();
    await button(page, /ending in 4242/).click();
    await button(page, 'Remove').click();
    await button(page, 'Yes, remove it').click();
    await expect(shown(page, 'Autopay uses this method')).toBeVisible();
    await look(page, 'method-remove');
    await button(page, 'Keep it').click();
    await page.goBack();
    await button(page, 'Cancel autopay').click();
    await expect(shown(page, 'Autopay is off')).toBeVisible();
  });

  await page.goto('/dashboard');
  await expect(shown(page, 'Your Visa ending in 4242 expires')).toBeVisible();
  await button(page, `Pay now for ${policy.number}`).click();
  await expect(page.getByRole('radio', { name: /4242/ })).toBeVisible();
  await look(page, 'pay-saved');
  await button(page, 'Review payment').click();
  await look(page, 'pay-confirm');
  await button(page, 'Pay $120.00').click();
  await expect(title(page)).toHaveText('Receipt');
  const reference = await shown(page, /^PAY-/).innerText();

  await test.step('the billing desk finds, exports, refunds and reviews it', async () => {
    const admin = await newDevice(desk);
    await signInToConsole(admin, '/billing', 'admin');
    await admin.getByRole('searchbox').fill(policy.number);
    await expect(admin.getByRole('link', { name: /^PAY-/ })).toHaveText([reference]);
    await look(admin, 'billing-desk');
    const download = admin.waitForEvent('download');
    await button(admin, /^Export/).click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain(reference);

    const token = await server.tokenOf(email);
    const [{ id: savedMethodId }] = await server.call('GET', '/payment-methods', undefined, token);
    const terms = { plan: 'full', savedMethodId, authorisationVersion: AUTHORISATION_VERSION };
    await server.call('PUT', `/policies/${policy.id}/autopay`, terms, token);
    await button(admin, 'Stop autopay').click();
    await admin.getByLabel('Policy number').fill(policy.number);
    await admin.getByLabel('Reason').fill('Asked by phone');
    await look(admin, 'billing-stop-autopay');
    await button(admin, 'Turn autopay off').click();
    await expect(shown(admin, 'Autopay is off')).toBeVisible();

    await button(admin, 'Remove a saved method').click();
    await admin.getByLabel('Policy number').fill(policy.number);
    await button(admin, 'Find methods').click();
    await expect(admin.getByLabel('Card or account')).toBeFocused();
    await admin.getByLabel('Reason').fill('Revoked by phone');
    await look(admin, 'billing-remove-method');
    await button(admin, 'Remove method').click();
    await expect(shown(admin, 'Method removed')).toBeVisible();
    await expect(button(admin, 'Remove a saved method')).toBeFocused();
    const left = await server.call('GET', '/payment-methods', undefined, token);
    expect(left).not.toContainEqual(expect.objectContaining({ id: savedMethodId }));

    await admin.getByRole('link', { name: reference }).click();
    await button(admin, 'Refund').click();
    await admin.getByLabel('Reason').fill('Paid on the wrong policy');
    await look(admin, 'billing-refund');
    await button(admin, 'Refund $120.00').click();
    await expect(admin.getByRole('dialog')).toBeHidden();
    await expect(shown(admin, 'Refunded')).toBeVisible();

    const { db } = server.context;
    await db.update(payments).set({ needsReview: true }).where(eq(payments.reference, reference));
    await admin.goto('/console/billing?view=stuck');
    await admin.getByRole('link', { name: reference }).click();
    await expect(shown(admin, 'Why it is stuck')).toBeVisible();
    await look(admin, 'billing-stuck');
    await button(admin, 'Mark reviewed').click();
    await admin.getByLabel('Reason').fill('Matches the statement');
    await look(admin, 'billing-review');
    await admin.getByRole('dialog').getByRole('button', { name: 'Mark reviewed' }).click();
    await expect(shown(admin, 'Why it is stuck')).toBeHidden();
  });

  await page.goto(`/policies/${policy.id}/billing`);
  await expect(button(page, `Pay now for ${policy.number}`)).toBeVisible();
  await look(page, 'billing-history');
  await button(page, /^Refund/).click();
  await expect(shown(page, 'Payment refunded')).toBeVisible();
});
