import { readFile } from 'node:fs/promises';
import { addDays } from '@insurance/domain/dates';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { renderPdf } from '../apps/api/src/adapters/pdf';
import { readPdf } from '../apps/api/src/adapters/pdf/testing';
import { documents } from '../apps/api/src/db/schema/documents';
import { policies, terms, vehicles } from '../apps/api/src/db/schema/policies';
import { expect, look, lookAtDialog, test } from './support';
import { button, fillSignIn, goOffline, goOnline, signIn, title } from './support/app';
import { SMALL_PHONE } from './support/look';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const SAVED_COPY = /^Saved copy, last updated \w+ \d+, \d{4}$/;

/** Runs in the page: the files kept so far become an older build's, and the app installs afresh. */
async function installAsNewBuild() {
  const has = (path: string) => caches.match(path, { ignoreVary: true });
  const needed = ['/vendor/pdf.worker.min.mjs', '/vendor/pdfjs/wasm/jbig2.wasm'];
  for (const path of needed) while (!(await has(path))) await new Promise(requestAnimationFrame);

  const current = (await caches.keys()).filter((name) => name.startsWith('app-files-'));
  await (await caches.open('app-files-older')).addAll(needed);
  await Promise.all(current.map((name) => caches.delete(name)));
  const takesOver = new Promise(
    (resolve) => (navigator.serviceWorker.oncontrollerchange = resolve),
  );
  await navigator.serviceWorker.register('/service-worker.js?again');
  await takesOver;
}

// West of UTC, where a date that passes through midnight shows as the day before.
test.use({ timezoneId: 'America/Los_Angeles' });

test('1. Fresh install shows guest home', async ({ page }) => {
  await page.goto('/');
  const tiles = [
    'Express Pay',
    'Roadside',
    'Accident Help',
    'Report Claim',
    'Repair Finder',
    'Glass Repair',
    'Rental Locator',
    'Agent Finder',
    /^Sign In/,
  ];
  for (const tile of tiles) await expect(button(page, tile)).toBeInViewport();
  await expect(page.getByRole('main')).not.toContainText(/\$|DEMO-|saved ID card/);
  await look(page, 'home');

  await button(page, 'Español').click();
  await expect(button(page, 'Pago exprés')).toBeVisible();
  await look(page, 'home-spanish');
});

test('4. ID card ineligible state', async ({ page, server }) => {
  const { email } = await server.addCustomer({ idCardEligible: false });
  await signIn(page, email);
  await button(page, 'ID Card').click();

  await expect(
    shown(page, 'Digital ID card is not available in your state; a paper card has been mailed.'),
  ).toBeVisible();
  await expect(shown(page, 'VIN')).toHaveCount(0);
  await look(page, 'id-card-paper');
});

test('5. Offline ID card', async ({ page, server }) => {
  const { email, policy } = await server.addCustomer({
    holderName: 'Nguyễn Thị Phương',
    dueDate: '2027-03-01',
  });
  const policyId = policy.id;
  const older = { vin: '4T1BF1FK5CU000003', year: 2012, make: 'Toyota', model: 'Camry' };
  await server.context.db.insert(vehicles).values({ policyId, ...older });
  await server.addPolicy({ customerId: policy.customerId, type: 'home', billedDue: -4210 });

  await signIn(page, email);
  await expect(shown(page, 'You have a credit of $42.10')).toBeVisible();
  await expect(shown(page, 'Mar 1, 2027')).toBeVisible();
  await look(page, 'dashboard');
  await button(page, 'ID Card').click();
  await expect(shown(page, policy.vehicle.vin)).toBeVisible();
  await expect(shown(page, SAVED_COPY)).toHaveCount(0);
  await expect(button(page, 'Save to device')).toBeInViewport({ ratio: 1 });
  await look(page, 'id-card');
  await button(page, 'Save to device').click();
  await expect(shown(page, 'Saved on this device')).toBeInViewport();
  await look(page, 'id-card-saved');

  await goOffline(page);
  await page.goto('/dashboard');
  await button(page, /^Auto policy/).click();
  await expect(shown(page, 'CT license ••••5432')).toBeVisible();
  await look(page, 'policy-offline');
  await button(page, 'ID Card').click();
  await expect(shown(page, SAVED_COPY)).toBeVisible();
  await expect(shown(page, policy.vehicle.vin)).toBeVisible();

  await test.step('a second tab, with no session, opens it in one tap', async () => {
    const tab = await page.context().newPage();
    await tab.goto('/');
    await look(tab, 'lock-with-saved-card');
    await button(tab, 'Show saved ID card').click();
    await tab.getByRole('radio', { name: '2012 Toyota Camry' }).click();
    await expect(shown(tab, older.vin)).toBeVisible();
    await look(tab, 'saved-card');
    await tab.setViewportSize(SMALL_PHONE);
    await tab.getByRole('combobox').selectOption({ label: '2019 Honda Accord' });
    await expect(shown(tab, 'Expires')).toBeInViewport({ ratio: 1 });
    await tab.getByRole('combobox').selectOption({ label: '2012 Toyota Camry' });
    await lookAtDialog(button(tab, 'Remove from device'), 'saved-card-remove');

    await button(tab, 'Print/Share PDF').click();
    await look(tab, 'share-pdf');
    const download = tab.waitForEvent('download');
    await button(tab, 'Download').click();
    const [pdf] = await readPdf(await readFile(await (await download).path()));
    expect(pdf).toContain(older.vin);
    expect(pdf).toContain('Nguyễn Thị Phương');
    await tab.close();
  });

  await test.step('leaving full screen asks to unlock', async () => {
    await button(page, 'Full-screen view').click();
    await expect(title(page)).toHaveText('Proof of insurance');
    await look(page, 'id-card-full-screen');
    await button(page, 'Close full screen').click();
    await expect(title(page)).toHaveText('Sign In');
  });

  await test.step('a lapse withdraws the saved card at the next sync', async () => {
    const lapse = { status: 'lapsed' as const };
    await server.context.db.update(policies).set(lapse).where(eq(policies.id, policyId));
    await goOnline(page);
    await fillSignIn(page, email);
    await expect(shown(page, 'This policy is not active')).toBeVisible();
    const savedFiles = async () => (await (await caches.open('saved-files')).keys()).length;
    await expect.poll(() => page.evaluate(savedFiles)).toBe(0);
    await page.goto('/saved-cards');
    await expect(shown(page, 'Your saved card was withdrawn')).toBeVisible();
    await look(page, 'saved-card-withdrawn');
  });
});

test('a state’s own form is saved at first sign-in, and shows offline after the app is updated', async ({
  page,
  server,
}) => {
  const { email, policy } = await server.addCustomer({ state: 'NY' });
  const { db, files, insurer } = server.context;
  const expires = addDays(policy.term.effective, 30);
  await db.update(terms).set({ expires }).where(eq(terms.policyId, policy.id));
  const storageKey = `documents/${policy.id}/form.pdf`;
  const form = await renderPdf({ insurer, language: 'en', title: 'The state’s form', blocks: [] });
  await files.put(storageKey, form, 'application/pdf');
  await db.insert(documents).values({
    policyId: policy.id,
    kind: 'id_card',
    title: 'ID card',
    issuedAt: policy.term.effective,
    storageKey,
    vehicleId: policy.vehicle.id,
    termEffective: policy.term.effective,
  });

  await signIn(page, email);
  await button(page, 'Save to device').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.evaluate(installAsNewBuild);

  await goOffline(page);
  await page.goto('/saved-cards');
  await expect(page.getByRole('group', { name: 'Page 1 of 1' })).toContainText('The state’s form');
  await expect(shown(page, 'Expired')).toBeVisible();
  await look(page, 'id-card-state-form');
});
