import { createRequire } from 'node:module';
import type { Locator, Page } from '@playwright/test';
import { demoPassword } from '@insurance/domain/demo';
import type * as Navigation from '../apps/mobile/src/services/navigation/routes';
import { expect, look, test } from './support';
import { button, field, title } from './support/app';
import { radio } from './support/claims';
import { expectArrived, lookAtLargeText, SMALL_PHONE } from './support/look';
import { paymentsOn } from './support/paying';
import type { DemoServer } from './support/server';

// The app is no ES module package, so Node cannot import its names.
const { routeNames, routes }: typeof Navigation = createRequire(import.meta.url)(
  '../apps/mobile/src/services/navigation/routes.ts',
);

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

test('what stands in for a screen that cannot show', async ({ page, server }) => {
  await page.goto('/nowhere');
  await look(page, 'not-found');

  await page.route('**/deferred-*.js', (route) => route.abort());
  await page.goto('/claims');
  await expect(button(page, 'Try again')).toBeVisible();
  await look(page, 'not-loaded');
  await page.unrouteAll();

  const headers = { 'X-Insurer-Api': '1' };
  await page.route('**/api/v1/places?*', (route) => route.fulfill({ headers, json: [null] }));
  await page.goto('/find/agent');
  await field(page, 'ZIP code or address').fill('06103');
  await button(page, 'Search').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await look(page, 'crashed');

  const deployment = await server.call('GET', '/deployment');
  const json = { ...deployment, minimumAppVersion: '99.0.0' };
  await page.route('**/api/v1/deployment', (route) => route.fulfill({ headers, json }));
  await page.goto('/claims');
  await expect(page.getByText('Update the app').first()).toBeVisible();
  await look(page, 'update-needed');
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
  return { email, pathOf };
}

test('every screen keeps its text in Spanish, at 200% and 320 wide', async ({ page, server }) => {
  const { email, pathOf } = await customerWithEverything(server);

  async function checkOnceShown(shown: Locator, name: string) {
    await expect(shown).toBeVisible();
    await expectArrived(page);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await lookAtLargeText(page, `spanish-${name}`);
  }

  async function check(name: string) {
    await expect(page.locator('h1:visible:not([data-seen])')).toHaveCount(1);
    await title(page).evaluate((heading) => (heading.dataset.seen = 'yes'));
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

  async function checkStep(opener: string | RegExp, heading: string, name: string) {
    await button(page, opener).click();
    await checkOnceShown(page.getByRole('heading', { name: heading }), name);
  }

  await visit('ReportClaim');
  await checkStep('Siguiente', '¿Cuándo y dónde?', 'ReportClaim-when');
  await field(page, 'Dirección o código postal').fill('Elm St, Hartford, CT');
  await checkStep('Siguiente', '¿Qué pasó?', 'ReportClaim-what');
  await radio(page, /^Choque$/).click();
  await field(page, 'Descripción').fill('Me chocaron por detrás.');
  await radio(page, /^Sí$/).click();
  await checkStep('Siguiente', 'Agregue fotos y revise', 'ReportClaim-review');

  await visit('Roadside');
  await checkStep('Sí, todos están a salvo', '¿Qué necesita?', 'Roadside-service');
  await checkStep(/^Grúa/, 'Grúa', 'Roadside-details');

  await visit('Finder');
  await field(page, 'Código postal o dirección').fill('06103');
  await button(page, 'Buscar').click();
  await checkOnceShown(page.getByText(/el más cercano primero/), 'Finder-results');

  const dialogs = [
    ['PayBill', 'Revisar el pago'],
    ['PaymentMethods', /Visa/],
    ['Claim', 'Enviar mensaje'],
    ['ChangeRequest', 'Aceptar cotización'],
    ['ServiceRequest', 'Cancelar la solicitud'],
    ['Document', 'Imprimir o compartir PDF'],
    ['Settings', 'Cerrar sesión'],
  ] as const;
  for (const [name, opener] of dialogs) {
    await visit(name);
    await button(page, opener).click();
    await checkOnceShown(page.getByRole('dialog'), `${name}-dialog`);
    await page.keyboard.press('Escape');
  }

  await visit('SavedCards');
  await button(page, 'Pantalla completa').click();
  await checkOnceShown(button(page, 'Cerrar pantalla completa'), 'FullScreenCard');
});
