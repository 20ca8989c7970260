import { addDays, dateIn, formatDate } from '@insurance/domain/dates';
import { desk, expect, look, lookAtDialog, test } from './support';
import { button, goOffline, goOnline, nextPoll } from './support/app';
import {
  addPhotos,
  answerAsGuest,
  answerWhat,
  answerWhere,
  makePhoto,
  next,
  REFERENCE,
  sendMessage,
  shown,
} from './support/claims';
import { moveClaim, openClaim, replyToClaim, signInToConsole } from './support/console';

test('a claim goes from an offline guest to closed, with messages both ways', async ({
  page,
  server,
  newDevice,
}) => {
  const policy = await server.addPolicy();
  const messages = page.getByRole('log');

  await page.clock.install();
  await page.goto('/report-claim');
  await answerAsGuest(page, policy.number);
  await goOffline(page);
  await next(page);
  await answerWhere(page);
  await next(page);
  await answerWhat(page);
  // Submit takes the place of Next, and must not get the second tap.
  await button(page, 'Next').dblclick({ delay: 80 });
  await addPhotos(page, [await makePhoto(1)]);
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await button(page, 'Submit report').click();
  await expect(shown(page, /^We do not have your report yet/)).toBeVisible();
  await goOnline(page);
  const reference = await shown(page, REFERENCE).innerText();

  const handler = await newDevice(desk);
  const expectedOn = addDays(dateIn(), 3);
  await handler.clock.install();
  await signInToConsole(handler);
  await openClaim(handler, reference);
  await moveClaim(handler, 'Take claim', {
    Note: 'I have read your report.',
    'What happens next': 'I will call you to book an inspection.',
    'Expected by': expectedOn,
  });
  await nextPoll(page);
  await expect(shown(page, 'I will call you to book an inspection.')).toBeVisible();
  await expect(shown(page, `Expected by ${formatDate(expectedOn, 'en')}`)).toBeVisible();
  await expect(button(page, 'Call handler')).toBeVisible();

  await test.step('a reply shows as unread until the claim is opened', async () => {
    await button(page, 'Back').click();
    await replyToClaim(handler, 'Can the car still be driven?');
    await page.reload();
    const row = button(page, /^Collision.*1 new message/);
    await row.scrollIntoViewIfNeeded();
    await look(page, 'home-guest-claims');
    await row.click();
    await expect(messages).toContainText(/New\s*Can the car still be driven\?/);
    await look(page, 'claim-assigned');
  });

  await test.step('an answer waits offline, across a restart', async () => {
    await goOffline(page);
    await sendMessage(page, 'Yes, but the trunk is tied shut.');
    await expect(messages).toContainText('Pending');
    await look(page, 'claim-messages');
    await page.reload();
    await expect(messages).toContainText(/still be driven.*Pending\s*Yes, but the trunk/s);
    await goOnline(page);
    await expect(messages).not.toContainText('Pending');
    await nextPoll(handler);
    await expect(
      handler.getByRole('log').getByText('Yes, but the trunk is tied shut.'),
    ).toHaveCount(1);
  });

  await moveClaim(handler, 'Start inspection');
  await moveClaim(handler, 'Settle', { 'Amount paid': '1,840.50' });
  await moveClaim(handler, 'Close claim');
  await nextPoll(page);
  await expect(shown(page, '$1,840.50')).toBeVisible();
  await expect(shown(page, 'What happens next')).toHaveCount(0);
  await look(page, 'claim-closed');
  await lookAtDialog(button(page, 'Remove from this device'), 'claim-remove');

  await page.goto('/claims');
  await expect(shown(page, 'No open claims')).toBeVisible();
  await expect(button(page, /^Collision.*Closed$/)).toBeVisible();
  await look(page, 'claims-closed');

  await test.step('once staff move it to the account, the guest is told where it is', async () => {
    const id = handler.url().split('/').at(-1);
    await server.call('POST', `/staff/claims/${id}/join`, { verifiedBy: 'The number on file' });
    await button(page, /^Collision/).click();
    await expect(shown(page, 'Sign in to follow it there.')).toBeVisible();
    await look(page, 'claim-moved');
  });
});
