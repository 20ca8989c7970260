import type { Page } from '@playwright/test';
import { desk, expect, look, lookAtDialog, test } from './support';
import { button, field, goOffline, goOnline, nextPoll, signIn, title } from './support/app';
import { signInToConsole } from './support/console';

const heading = (page: Page, name: string) => page.getByRole('heading', { name });
const referenceOn = (page: Page) => page.getByText(/^[RG]-\d+$/).innerText();

async function fillGuest(page: Page, address: string) {
  await field(page, 'Address or ZIP code').fill(address);
  await field(page, 'Vehicle').fill('Red sedan');
  await field(page, 'Your name').fill('Pat Guest');
  await field(page, 'Callback number').fill('860-555-0123');
}

test('a customer gets a tow in four taps, and the desk takes it through to done', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const staff = await newDevice(desk);
  await Promise.all([page.clock.install(), staff.clock.install()]);
  await signInToConsole(staff, '/dispatch');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 41.7702, longitude: -72.6589, accuracy: 10 });
  const { email, policy } = await server.addCustomer();
  await signIn(page, email);

  await button(page, 'Roadside').click();
  await look(page, 'roadside-safety');
  // The second tap lands on a service, and must not choose it.
  await button(page, 'Yes, everyone is safe').dblclick({ delay: 80 });
  await look(page, 'roadside-service');
  await button(page, /^Tow/).click();
  await expect(page.getByText(/^Near .*Hartford, CT/)).toBeVisible();
  await look(page, 'roadside-details');
  await button(page, 'Request help').click();
  await expect(heading(page, 'We have your request')).toBeVisible();
  const reference = await referenceOn(page);

  await nextPoll(staff);
  const row = staff.getByRole('row').filter({ hasText: reference });
  await expect(row).toContainText(`${policy.number}, active`);
  await look(staff, 'dispatch-queue');
  await row.getByRole('link').click();
  await button(staff, 'Dispatch').click();
  const dialog = staff.getByRole('dialog');
  await field(staff, 'Provider').fill('Test Towing');
  await field(staff, "Provider's phone (optional)").fill('555-0111');
  await dialog.getByRole('button', { name: 'Dispatch' }).click();
  await expect(dialog).toContainText('Enter when the provider will arrive.');
  await look(staff, 'dispatch-dialog');
  await field(staff, 'Arrives in (minutes)').fill('25');
  await staff.keyboard.press('Enter');

  await expect(dialog).toBeHidden();
  await nextPoll(page);
  await expect(heading(page, 'Help is on the way')).toBeVisible();
  await expect(page.getByText(/^Expected around\d+:\d\d\s[AP]M$/)).toBeVisible();
  await expect(button(page, 'Call Test Towing')).toBeVisible();
  await look(page, 'request-dispatched');
  await look(staff, 'dispatch-request');
  await lookAtDialog(button(staff, 'Cancel request'), 'dispatch-cancel');
  await button(staff, 'Complete').click();
  await expect(button(staff, 'Complete')).toBeHidden();
  await expect(title(staff)).toBeFocused();
  await nextPoll(page);
  await expect(heading(page, 'All done')).toBeVisible();
});

test('a guest with no location and no signal is offered the call, then asks, comes back and cancels', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await goOffline(page);
  await page.goto('/roadside');
  await expect(button(page, 'Call roadside assistance')).toBeVisible();
  await button(page, 'No, someone is hurt or in danger').click();
  await expect(button(page, 'Call 911')).toBeVisible();
  await look(page, 'roadside-danger-offline');
  await button(page, 'Continue to roadside help').click();
  await button(page, /^Flat tire/).click();

  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await button(page, 'Request help').click();
  await expect(page.getByText('Tell us where')).toBeVisible();
  await look(page, 'roadside-guest');
  await fillGuest(page, 'Route 44, 06103');
  await field(page, 'Landmark (optional)').fill('By the diner');
  await button(page, 'Request help').click();
  await expect(page.getByText('Nothing is sent while you are offline')).toBeVisible();

  await goOnline(page);
  await button(page, 'Request help').click();
  const reference = await referenceOn(page);
  const { items } = await server.call('GET', `/staff/service-requests?reference=${reference}`);
  expect(items).toMatchObject([
    { locationText: 'Route 44, 06103', landmark: 'By the diner', lat: null, everyoneSafe: false },
  ]);

  await page.goto('/');
  await look(page, 'home-open-request');
  await button(page, new RegExp(reference)).click();
  await button(page, 'Cancel the request').click();
  await look(page, 'request-cancel-confirm');
  await button(page, 'Yes, cancel it').click();
  await expect(heading(page, 'This request was canceled')).toBeVisible();
  await look(page, 'request-cancelled');
  await page.goBack();
  await expect(button(page, 'Roadside')).toBeVisible();
  await expect(button(page, new RegExp(reference))).toHaveCount(0);
});

test('a guest asks for glass repair, and what was typed offline survives a reload', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/glass');
  await page.getByRole('radio', { name: /^Crack/ }).click();
  await look(page, 'glass');
  await button(page, 'Use my current position').click();
  await expect(page.getByText('Location is off for this app')).toBeVisible();
  await fillGuest(page, '87501');
  await field(page, 'Policy number').fill('NO-SUCH-1');
  await goOffline(page);
  await button(page, 'Request glass repair').click();
  await expect(page.getByText('You are offline')).toBeVisible();

  await goOnline(page);
  await page.reload();
  await button(page, 'Request glass repair').click();
  await expect(page.getByText('call 860-555-0123 to agree on a time')).toBeVisible();
  await look(page, 'glass-sent');
});
