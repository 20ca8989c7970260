import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { demoPassword } from '@insurance/domain/demo';
import type * as Navigation from '../apps/mobile/src/services/navigation/routes';
import { desk, expect, look, test } from './support';
import { button, field, title } from './support/app';
import { signInToConsole } from './support/console';
import { doubleText, lostText, reportDoubleFontScale } from './support/large-text';
import { paymentsOn } from './support/paying';
import type { DemoServer } from './support/server';

// The app is no ES module package, so Node cannot import its names.
const { routeNames, routes }: typeof Navigation = createRequire(import.meta.url)(
  '../apps/mobile/src/services/navigation/routes.ts',
);

const SMALL_PHONE = { width: 320, height: 568 };

test.use({ serviceWorkers: 'block' });

async function tabTo(page: Page, target: Locator) {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < 40; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).not.toHaveCSS('outline-style', 'none');
}

async function typeIn(page: Page, label: string, text: string) {
  await tabTo(page, field(page, label));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(text);
}

async function activate(page: Page, target: Locator) {
  await tabTo(page, target);
  await page.keyboard.press('Enter');
}

/** Collects what the live region is given to say. */
async function listen(page: Page) {
  const heard: string[] = [];
  await page.exposeFunction('hear', (text: string) => heard.push(text));
  await page.addInitScript(`{
    const attach = Element.prototype.attachShadow;
    Element.prototype.attachShadow = function (options) {
      const root = attach.call(this, options);
      const tell = () => hear(root.querySelector('[aria-live=polite]').textContent);
      new MutationObserver(tell).observe(root, { childList: true, subtree: true });
      return root;
    };
  }`);
  return () => heard.join();
}

test('a bill is paid by keyboard alone', async ({ page, server }) => {
  const { email, policy } = await server.addCustomer();
  const heard = await listen(page);
  await page.goto('/');
  await activate(page, button(page, /^Sign In/));
  await typeIn(page, 'Email', email);
  await typeIn(page, 'Password', demoPassword);
  await page.keyboard.press('Enter');
  await expect(title(page)).toHaveText('Dashboard');
  await expect(title(page)).toBeFocused();

  await activate(page, button(page, 'Pay'));
  await expect(title(page)).toHaveText('Pay Bill');
  await expect(title(page)).toBeFocused();
  await typeIn(page, 'Amount', '150');
  await expect(page.getByRole('alert')).toContainText('more than the amount due');
  await typeIn(page, 'Amount', '50');
  await typeIn(page, 'Card number', '4000000000000002');
  await typeIn(page, 'Expiration', '1289');
  await typeIn(page, 'Security code', '737');

  const dialog = page.getByRole('dialog');
  const review = button(page, 'Review payment');
  await test.step('a dialog takes the focus, and gives it back', async () => {
    await activate(page, review);
    await expect(dialog.locator(':focus')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(review).toBeFocused();
  });

  await test.step('a refusal is an alert, and does not lose the focus', async () => {
    await activate(page, review);
    await activate(page, dialog.getByRole('button', { name: 'Pay $50.00' }));
    await expect(page.getByRole('alert')).toContainText('Payment declined');
    await expect(page.locator('#root :focus')).toBeVisible();
    await activate(page, button(page, 'Back to the bill'));
  });

  await activate(page, button(page, 'Approved'));
  await activate(page, review);
  await activate(page, dialog.getByRole('button', { name: 'Pay $50.00' }));
  await expect.poll(heard).toContain('Payment received');
  await expect(title(page)).toBeFocused();
  expect(await paymentsOn(server, policy)).toEqual(['refused 5000', 'authorised 5000']);
});

/** A customer with one record of each kind, under the names that the routes give them. */
async function customerWithEverything(server: DemoServer) {
  const { email, policy } = await server.addCustomer();
  const { id: policyId, number: policyNumber } = policy;
  const token = await server.tokenOf(email);
  const add = async (path: string, body: object) =>
    (await server.call('POST', path, body, token)).id;
  const here = { policyNumber, locationText: 'Elm St, Hartford, CT' };
  const loss = {
    lossAt: new Date().toISOString(),
    description: 'Hit from behind.',
    injuries: false,
  };
  const caller = { reporterName: 'Test Caller', reporterPhone: '860-555-0123' };
  const card = { method: 'card', paymentToken: 'test_approved' };
  const payload = { street: '9 New Road', city: 'Hartford', state: 'CT', zip: '06105' };

  await add('/payment-methods', card);
  const changeId = await add('/change-requests', { policyId, kind: 'address', payload });
  await server.call('POST', `/staff/change-requests/${changeId}/quote`, {
    premiumDelta: '1184.00',
  });
  const params = {
    policyId,
    paymentId: await add('/payments', { policyId, amount: '50.00', ...card }),
    claimId: await add('/claims', { ...here, ...loss }),
    documentId: await add(`/policies/${policyId}/letters`, { recipient: 'Test Lender' }),
    requestId: await add('/service-requests', {
      kind: 'roadside',
      subtype: 'tow',
      ...here,
      ...caller,
    }),
    name: 'crash',
    kind: 'addVehicle',
  };
  const own = { ChangeRequest: { requestId: changeId }, Finder: { kind: 'repair' } };
  const pathOf = (name: Navigation.RouteName) =>
    `/${routes[name].path.replace(/:(\w+)/g, (_, key) => own[name]?.[key] ?? params[key])}`;
  return { email, pathOf, changeId, ...params };
}

async function expectNothingLost(page: Page, name: string) {
  expect.soft(await lostText(page), name).toEqual([]);
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.setViewportSize({ ...SMALL_PHONE, height: 1900 });
  await page.screenshot({ path: join(folder, `reflow-${name}.png`) });
  await page.setViewportSize(SMALL_PHONE);
}

test('every screen keeps its text in Spanish, at 200% and 320 wide', async ({ page, server }) => {
  const { email, pathOf } = await customerWithEverything(server);
  const expectScaleReported = await reportDoubleFontScale(page);

  async function checkOnceShown(shown: Locator, name: string) {
    await expect(shown).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await doubleText(page);
    await expectNothingLost(page, name);
  }

  async function check(name: string) {
    await expect(page.locator('h1:visible:not([data-doubled])')).toHaveCount(1);
    await checkOnceShown(page.getByRole('main'), name);
  }

  async function visit(name: Navigation.RouteName) {
    // As the browser's Back does it, which is much quicker than loading the app again.
    await page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
    }, pathOf(name));
    await check(name);
  }

  await page.goto('/nowhere');
  await look(page, 'not-found');
  expectScaleReported();
  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/');
  await button(page, 'Español').click();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  const forGuests = ['SignIn', 'Activate', 'ResetPassword'] as const;
  await check('Home');
  for (const name of forGuests) await visit(name);

  await page.goto('/dashboard');
  await field(page, 'Correo electrónico').fill(email);
  await field(page, 'Contraseña').fill(demoPassword);
  await button(page, 'Iniciar sesión').click();
  await button(page, 'Guardar en el dispositivo').click();
  await expect(page.getByText('Guardada en este dispositivo')).toBeVisible();
  const visited: string[] = [...forGuests, 'Home', 'FullScreenCard'];
  for (const name of routeNames) if (!visited.includes(name)) await visit(name);

  await visit('ReportClaim');
  await button(page, 'Siguiente').click();
  await checkOnceShown(button(page, /^Atrás, /), 'ReportClaim-when');

  await visit('Finder');
  await field(page, 'Código postal o dirección').fill('06103');
  await button(page, 'Buscar').click();
  await checkOnceShown(page.getByText(/el más cercano primero/), 'Finder-results');

  await visit('PayBill');
  await button(page, 'Revisar el pago').click();
  await checkOnceShown(page.getByRole('dialog'), 'Confirmation');

  await visit('SavedCards');
  await button(page, 'Pantalla completa').click();
  await checkOnceShown(button(page, 'Cerrar pantalla completa'), 'FullScreenCard');
});

test('every desk of the console reflows at 320 wide', async ({ newDevice, server }) => {
  const { claimId, paymentId, requestId, changeId } = await customerWithEverything(server);
  const page = await newDevice({ ...desk, viewport: SMALL_PHONE });

  async function check(name: string) {
    await expect(page.getByRole('main').getByRole('heading', { level: 1 })).toBeFocused();
    await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
    await expectNothingLost(page, `console-${name}`);
    const width = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(width, name).toBeLessThanOrEqual(SMALL_PHONE.width);
  }

  async function openDialog(opener: Locator, name: string) {
    await opener.press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();
    await look(page, name);
    await expectNothingLost(page, name);
    await page.keyboard.press('Escape');
    await expect(opener).toBeFocused();
  }

  await signInToConsole(page, '/nowhere', 'admin');
  await look(page, 'console-not-found');
  await openDialog(button(page, 'Keyboard shortcuts'), 'console-shortcuts');
  for (const link of await page.getByRole('navigation').getByRole('link').all()) {
    await link.press('Enter');
    await check(await link.innerText());
  }

  const records = {
    claims: claimId,
    billing: paymentId,
    dispatch: requestId,
    underwriting: changeId,
  };
  for (const [path, id] of Object.entries(records)) {
    await page.goto(`/console/${path}/${id}`);
    await check(`${path}-record`);
  }

  const dialogs = [
    ['staff', 'Invite'],
    ['staff', 'Disable Sample Handler'],
    [`dispatch/${requestId}`, 'Cancel request'],
  ];
  for (const [path, opener] of dialogs) {
    await page.goto(`/console/${path}`);
    await openDialog(button(page, opener), `console-${opener}`);
  }
});
