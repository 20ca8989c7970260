import { addDays } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import type { Page } from '@playwright/test';
import { oldBookOf } from '../apps/api/src/modules/changes/testing/old-book';
import { vehicles } from '../apps/api/src/db/schema/policies';
import { desk, expect, look, lookAtDialog, test } from './support';
import { button, field, nextPoll, signIn } from './support/app';
import { signInToConsole } from './support/console';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

test('11. Invalid VIN', async ({ page }) => {
  await signIn(page, 'driver@example.com');
  await button(page, 'Policy Changes').click();
  await expect(button(page, /Sample Teen.*Quote ready/)).toBeVisible();
  await look(page, 'changes');

  await button(page, 'Add a vehicle').click();
  await field(page, 'VIN').fill('1HGCV1F30KA00000');
  await button(page, 'Request a quote').click();
  await expect(shown(page, 'A VIN has 17 letters and digits')).toBeVisible();
  await look(page, 'change-invalid-vin');
});

test('a car is replaced: request, quote, accept, new card, new amount due', async ({
  page,
  newDevice,
  server,
}) => {
  const { email, policy } = await server.addCustomer();
  await page.clock.install();
  await signIn(page, email);
  await button(page, 'Save to device').click();
  await expect(shown(page, 'Saved on this device')).toBeVisible();
  await button(page, 'Policy Changes').click();

  await button(page, 'Remove a vehicle').click();
  await expect(button(page, 'Call 800-555-0100').last()).toBeVisible();
  await look(page, 'change-last-vehicle');
  await button(page, 'Replace a vehicle').click();
  await field(page, 'VIN').fill('5yj3e1ea-9pf 000001');
  await expect(field(page, 'Model')).toHaveValue('Model 3');
  await look(page, 'change-replace');
  await button(page, 'Request a quote').click();
  await expect(shown(page, 'We work out the price')).toBeVisible();
  await look(page, 'change-waiting');

  // Its card sorts first, yet acceptance must lead to the new car's.
  const newer = { vin: '4T1BF1FK5RU000003', year: 2024, make: 'Toyota', model: 'Camry' };
  await server.context.db.insert(vehicles).values({ policyId: policy.id, ...newer });

  const staff = await newDevice(desk);
  await signInToConsole(staff, `/underwriting?policy=${policy.number}`);
  const request = staff.getByRole('link', { name: 'Replace a vehicle: 2023 Tesla Model 3' });
  await expect(request).toBeVisible();
  await look(staff, 'underwriting-queue');
  await request.click();
  await button(staff, /^Reveal the license/).click();
  await expect(staff.getByText('CT T98765432')).toBeVisible();
  await button(staff, 'Quote').click();
  await staff.getByLabel('Change in premium').fill('$184');
  await staff.getByLabel('Due now').fill('46');
  await look(staff, 'underwriting-quote');
  await button(staff, 'Send quote').click();
  await expect(button(staff, 'Quote again')).toBeVisible();
  await look(staff, 'underwriting-request');

  await nextPoll(page);
  await expect(shown(page, '+$184.00')).toBeVisible();
  await look(page, 'change-quoted');
  await button(page, 'Accept quote').click();
  await expect(shown(page, '$46.00 is added to your amount due')).toBeVisible();
  await look(page, 'change-accept-confirm');
  await inDialog(page, 'Accept').click();
  await expect(button(page, /Pay bill.*\$166\.00/)).toBeVisible();
  await look(page, 'change-accepted');

  await button(page, 'View confirmation').click();
  await expect(page.getByRole('group', { name: 'Page 1 of 1' })).toContainText('+$184.00');
  await look(page, 'change-confirmation');
  await page.goBack();
  await button(page, 'Show ID card').click();
  await expect(shown(page, '5YJ3E1EA9PF000001').first()).toBeVisible();
  await expect(shown(page, 'Saved on this device')).toBeVisible();

  for (const [kind, csv] of oldBookOf(policy)) await server.call('POST', `/imports/${kind}`, csv);
  await page.goto('/dashboard');
  await expect(shown(page, '$166.00')).toBeVisible();
  await page.goto('/saved-cards');
  await expect(shown(page, '2023 Tesla Model 3').first()).toBeVisible();
  await expect(shown(page, 'Honda')).toHaveCount(0);
});

test('a teenager is added once old enough, and a move is rejected with its reason', async ({
  page,
  newDevice,
  server,
}) => {
  const { email, policy } = await server.addCustomer();
  await signIn(page, email, `/policies/${policy.id}/changes/addDriver`);
  await field(page, 'Full name').fill('Test Teen');
  await field(page, 'Date of birth').fill(addDays(todayIn('CT'), -14 * 365));
  await field(page, 'License number').fill('a123-4567-8901');
  await button(page, 'Request a quote').click();
  await expect(page.getByRole('alert')).toContainText('at least 15 years old');
  await look(page, 'change-too-young');
  await field(page, 'Date of birth').fill('2008-02-29');
  await button(page, 'Request a quote').click();
  await expect(shown(page, 'CT ••••8901')).toBeVisible();
  await lookAtDialog(button(page, 'Withdraw request'), 'change-withdraw');

  await page.goto(`/policies/${policy.id}/changes/address`);
  await field(page, 'Street address').fill('9 New Road');
  await field(page, 'ZIP code').fill('12207');
  await expect(field(page, 'City')).toHaveValue('Albany');
  await look(page, 'change-address');
  await button(page, 'Request a quote').click();
  await expect(shown(page, '9 New Road, Albany, NY 12207')).toBeVisible();

  const staff = await newDevice(desk);
  await signInToConsole(staff, `/underwriting/${page.url().split('/').at(-1)}`);
  await button(staff, 'Reject').click();
  await staff.getByLabel('Reason').fill('We do not write policies in New York.');
  await look(staff, 'underwriting-reject');
  await button(staff, 'Reject request').click();
  await expect(staff.getByRole('dialog')).toBeHidden();
  await page.reload();
  await expect(shown(page, 'We do not write policies in New York.')).toBeVisible();
  await look(page, 'change-rejected');
});
