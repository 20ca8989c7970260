import { addDays, dateIn } from '@insurance/domain/dates';
import { eq } from 'drizzle-orm';
import { sessions } from '../apps/api/src/db/schema/users';
import { desk, expect, look, lookAtDialog, test } from './support';
import { moveClaim, openClaim, replyToClaim, signInToConsole } from './support/console';
import { SMALL_PHONE } from './support/look';

test.use(desk);

const guestReport = (changes) => ({
  lossAt: new Date().toISOString(),
  locationText: 'Elm St, Hartford',
  description: 'A branch fell on the <b>roof</b>.',
  injuries: false,
  reporterName: 'Test Reporter',
  reporterPhone: '860-555-0123',
  ...changes,
});

test('a handler works an unmatched report to the end', async ({ page, server }) => {
  const policy = await server.addPolicy();
  const report = guestReport({ policyNumber: 'NO-SUCH', reporterRole: 'insured' });
  const { id, number, token } = await server.call('POST', '/claims', report, null);
  await server.call('POST', `/claims/${id}/messages`, { body: 'Who will call me?' }, token);

  await signInToConsole(page);
  await expect(page.getByRole('row', { name: number })).toContainText('UnmatchedUnanswered');
  await look(page, 'console-queue');
  await openClaim(page, number);
  await expect(page.getByText('A branch fell on the <b>roof</b>.')).toBeVisible();

  await page.getByRole('button', { name: 'Link to a policy' }).click();
  await page.getByRole('button', { name: 'Link', exact: true }).click();
  await expect(page.getByLabel('Policy number')).toHaveAccessibleDescription(/No policy has that/);
  await look(page, 'console-link');
  await page.getByLabel('Policy number').fill(policy.number.toLowerCase());
  await page.keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'Policy' })).toContainText('Test Holder');
  await expect(page.getByRole('button', { name: 'Change link' })).toBeFocused();

  await page.keyboard.press('n');
  await page.keyboard.type('Check the earlier roof repair.');
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(page.getByRole('log')).toContainText('Check the earlier roof repair.');
  await page.getByText('Reply', { exact: true }).click();
  await replyToClaim(page, 'I will, this afternoon.');

  await lookAtDialog(page.getByRole('button', { name: 'Take claim' }), 'console-take');
  await page.getByRole('combobox', { name: 'Handler' }).click();
  await page.getByRole('option', { name: 'Sample Handler' }).click();
  const expectedOn = addDays(dateIn(), 5);
  await moveClaim(page, 'Start inspection', {
    'What happens next': 'A visit',
    'Expected by': expectedOn,
  });
  const seen = await server.call('GET', `/claims/${id}`, undefined, token);
  expect(seen).toMatchObject({ status: 'inspecting', handlerName: 'Sample Handler', expectedOn });
  expect(JSON.stringify(seen)).not.toContain('earlier roof repair');
  await look(page, 'console-guest-claim');

  await page.getByRole('button', { name: 'Verify reporter' }).click();
  await page.getByLabel('How you verified them').fill('Called the number on file');
  await look(page, 'console-verify');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('region', { name: 'Reporter' })).toContainText('Policyholder');

  await page.getByRole('button', { name: 'Settle' }).click();
  await page.getByLabel('Amount paid').fill('1.200');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Amount paid')).toHaveAccessibleDescription(/dollars and cents/);
  await look(page, 'console-settle');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await moveClaim(page, 'Settle', { 'Amount paid': '$1,659.84' });
  await moveClaim(page, 'Close claim');
  await expect(page.getByText('Closed, paid')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Handling' })).toContainText('$1,659.84');
});

test('the desk works by keyboard, and keeps typed work through an ended session', async ({
  page,
  server,
}) => {
  await page.goto('/console/claims');
  await look(page, 'console-sign-in');
  await signInToConsole(page, '/nowhere');
  await look(page, 'console-not-found');
  await lookAtDialog(page.getByRole('button', { name: 'Keyboard shortcuts' }), 'console-shortcuts');
  await page.setViewportSize(SMALL_PHONE);
  await page.getByRole('button', { name: 'Menu' }).click();
  await look(page, 'console-menu');
  await page.getByRole('link', { name: 'Claims' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Claims' })).toBeFocused();
  await expect(page.getByRole('navigation')).toBeHidden();
  await page.setViewportSize(desk.viewport);
  await page.goto('/console/claims?view=mine');
  await expect(page.getByRole('radio', { name: 'Mine' })).toBeChecked();

  await page.keyboard.press('/');
  await page.keyboard.type('asylum trumbull');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/q=asylum/);
  await expect(page.getByRole('row')).toHaveCount(2);
  await page.keyboard.press('j');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('img', { name: 'Photo 2' })).toHaveJSProperty('naturalWidth', 400);
  await look(page, 'console-claim');

  await page.getByRole('button', { name: 'Photo 1' }).click();
  await page.getByRole('button', { name: 'Download' }).press('ArrowRight');
  await expect(page.getByAltText('Photo 2, full size')).toHaveJSProperty('naturalWidth', 1000);
  await look(page, 'console-photo');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeFocused();

  await page.getByRole('button', { name: 'Close early' }).click();
  await page.getByLabel('Reason').fill('Half a sentence');
  await look(page, 'console-close-early');
  const { db } = server.context;
  await db
    .update(sessions)
    .set({ lastActiveAt: new Date(0) })
    .where(eq(sessions.deviceName, 'Console'));
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('Reason')).toBeHidden();
  await page.getByRole('button', { name: 'Continue as handler' }).click();
  await expect(page.getByLabel('Reason')).toHaveValue('Half a sentence');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByLabel('Email').fill('driver@example.com');
  await page.getByLabel('Password').fill('demo-password-123');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('This console is for staff');
});
