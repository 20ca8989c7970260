import { randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { desk, expect, look, test } from './support';
import { signInToConsole } from './support/console';

test.use(desk);

test('an admin invites a colleague, who enrolls, signs in with a code and is disabled', async ({
  page,
  newDevice,
  server,
}) => {
  const [name, email] = [`Colleague ${randomUUID().slice(0, 4)}`, `${randomUUID()}@example.com`];
  const password = 'violet tractor juggles maps';
  await signInToConsole(page, '/staff', 'admin');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Email').fill(email);
  await look(page, 'console-invite');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByRole('row', { name })).toContainText('Invited');
  await look(page, 'console-staff');

  await server.mailTo(email);
  await page.getByRole('navigation').getByRole('link', { name: 'Sent' }).click();
  const link = await page.getByRole('row', { name: email }).getByRole('link').innerText();
  await look(page, 'console-sent');

  const colleague = await newDevice(desk);
  await colleague.goto(link);
  const secret = (await colleague.getByRole('code').innerText()).replaceAll(' ', '');
  const code = (seconds = 0) =>
    new TOTP({ secret }).generate({ timestamp: Date.now() + seconds * 1000 });
  await look(colleague, 'console-invitation');
  await colleague.getByLabel('New password').fill(password);
  await colleague.getByLabel('Authenticator code').fill(code());
  await colleague.keyboard.press('Enter');
  await expect(colleague.getByRole('heading', { name: 'Claims' })).toBeVisible();
  await expect(colleague.getByRole('link', { name: 'Staff' })).toBeHidden();

  await colleague.getByRole('button', { name: 'Sign out' }).click();
  await colleague.getByLabel('Email').fill(email);
  await colleague.getByLabel('Password').fill(password);
  await colleague.keyboard.press('Enter');
  await colleague.getByLabel('Authenticator code').fill(code(30));
  await look(colleague, 'console-sign-in-code');
  await colleague.keyboard.press('Enter');
  await expect(colleague.getByRole('heading', { name: 'Claims' })).toBeVisible();

  await page.getByRole('link', { name: 'Staff', exact: true }).click();
  await page.getByRole('button', { name: `Disable ${name}` }).click();
  await look(page, 'console-disable');
  await page.getByRole('dialog').getByRole('button', { name: 'Disable' }).click();
  await expect(page.getByRole('row', { name })).toContainText('Disabled');
  await colleague.reload();
  await expect(colleague.getByText('Your session has ended')).toBeVisible();

  await page.getByRole('link', { name: 'Audit trail' }).click();
  await expect(page.getByRole('row', { name: email }).first()).toContainText('Disabled: true');
  await look(page, 'console-audit');
  await page.getByLabel('Who').selectOption({ label: name });
  await expect(page.getByRole('row')).toHaveText([/Action/, /Staff signed in/, /Staff enrolled/]);
});

test('an import shows its errors by line, and a dry run writes nothing', async ({ page }) => {
  const id = randomUUID();
  const pick = (lat: string) =>
    page.getByLabel('CSV file').setInputFiles({
      name: 'places.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(
        `id,kind,name,phone,lat,lng,address\n${id},repair,Test Shop,555-0100,${lat},-150,Far away`,
      ),
    });
  await signInToConsole(page, '/imports?kind=places', 'admin');

  await pick('north');
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByRole('alert')).toContainText('none of it was imported');
  await expect(page.getByRole('row').last()).toContainText('2lat');
  await look(page, 'console-import-errors');

  await pick('65');
  await page.getByRole('button', { name: 'Check only' }).click();
  await expect(page.getByRole('region', { name: 'ready to import' })).toContainText('New1');
  await look(page, 'console-import-checked');
  await page.getByRole('button', { name: 'Import' }).click();
  await expect(page.getByRole('region', { name: 'was imported' })).toContainText('New1');

  await test.step('a desk whose script a new release has replaced loads on a retry', async () => {
    await page.route('**/console/assets/*.js', (route) => route.abort());
    await page.getByRole('link', { name: 'Audit trail' }).click();
    await expect(page.getByRole('heading', { name: 'This page cannot be shown' })).toBeFocused();
    await look(page, 'console-crashed');
    await page.unrouteAll();
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(page.getByRole('heading', { name: 'Audit trail' })).toBeVisible();
  });
});
