import { randomInt } from 'node:crypto';
import { addDays, dateIn } from '@insurance/domain/dates';
import { expect, look, test } from './support';
import { button, field, fillSignIn, signIn, title } from './support/app';

const codeIn = (mail: { body: string }) => /\d{8}/.exec(mail.body)?.[0] ?? '';

test('an imported customer activates an account, changes and resets its password, and deletes it', async ({
  page,
  server,
  newDevice,
}) => {
  const number = `IMP-${randomInt(1e9)}`;
  const email = `${number.toLowerCase()}@example.com`;
  const day = (offset: number) => addDays(dateIn(), offset);
  await server.call(
    'POST',
    '/imports/policies',
    `policy_number,customer_id,holder_name,holder_email,type,status,street,city,state,zip,effective_date,expiry_date,id_card_eligible,amount_due,minimum_due,due_date,as_of
${number},${number},Ines Okafor,${email},auto,active,9 Elm St,Hartford,CT,06103,${day(-30)},${day(300)},Y,80.00,20.00,${day(9)},${day(-2)}`,
  );

  await test.step('activate', async () => {
    await page.goto('/sign-in');
    await button(page, /Activate your account/).click();
    await field(page, 'Policy number').fill(number.toLowerCase().replace('-', ' '));
    await look(page, 'activate');
    await button(page, 'Email me a code').click();
    await field(page, 'Code from the email').fill(codeIn(await server.mailTo(email, /Activate/)));
    await field(page, 'New password').fill('passwordpassword');
    await button(page, 'Activate account').click();
    await expect(page.getByText('too easy to guess')).toBeVisible();
    await look(page, 'activate-code');
    await field(page, 'New password').fill('otter lantern gravel nine');
    await button(page, 'Activate account').click();
    await expect(title(page)).toHaveText('Dashboard');
    await expect(page.getByText(number)).toBeVisible();
  });

  await test.step('change the password', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill('otter lantern gravel nine');
    await field(page, 'New password').fill('maple tugboat violin dusk');
    await look(page, 'change-password');
    await field(page, 'New password').press('Enter');
    await expect(page.getByText('Password changed')).toBeVisible();
  });

  const other = await newDevice();
  await test.step('reset it on another device, which ends this session', async () => {
    await other.goto('/reset-password');
    await field(other, 'Email').fill(email);
    await look(other, 'reset-password');
    await button(other, 'Email me a code').click();
    await field(other, 'Code from the email').fill(codeIn(await server.mailTo(email, /Reset/)));
    await field(other, 'New password').fill('copper meadow sandal frost');
    await look(other, 'reset-password-code');
    await button(other, 'Save password').click();
    await expect(title(other)).toHaveText('Dashboard');
    await page.goto('/dashboard');
    await expect(page.getByText('Your session has ended')).toBeVisible();
  });

  await test.step('delete it', async () => {
    await other.goto('/settings/delete-account');
    await field(other, 'Your password').fill('copper meadow sandal frost');
    await look(other, 'delete-account');
    await button(other, 'Delete my account').click();
    await look(other, 'delete-account-confirm');
    await other.getByRole('dialog').getByRole('button', { name: 'Delete my account' }).click();
    await expect(button(other, /Express Pay/)).toBeVisible();
    await fillSignIn(page, email, 'copper meadow sandal frost');
    await expect(page.getByRole('alert')).toHaveText('That email and password do not match.');
  });
});

test('settings are kept, and a sign-out reaches every tab', async ({ page, server, context }) => {
  const { email, policy } = await server.addCustomer();
  const token = await server.tokenOf(email);
  await signIn(page, email);
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Payment reminders' }).click();
  await expect(page.getByRole('switch', { name: 'Use biometrics' })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(title(page)).toHaveText('Configuración');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect
    .poll(() => server.call('GET', '/me', undefined, token))
    .toMatchObject({ language: 'es', remindersEnabled: false, notificationsEnabled: true });
  await look(page, 'settings-spanish');
  await page.getByRole('radio', { name: 'English' }).click();

  // The first tab has the database, and the second must work without it.
  const secondTab = await context.newPage();
  await secondTab.goto('/settings');
  await button(secondTab, 'Sign In').click();
  await fillSignIn(secondTab, email);
  await expect(title(secondTab)).toHaveText('Settings');
  await button(secondTab, 'Back').click();
  await expect(secondTab.getByText(policy.number)).toBeVisible();
  await button(secondTab, 'Settings').click();
  await button(secondTab, 'Sign out').click();
  await secondTab.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(button(page, /Express Pay/)).toBeVisible();
  await expect(page.getByText(email)).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => localStorage['app/departures'])).toBe('[]');
});
