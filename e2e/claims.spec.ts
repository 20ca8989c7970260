import sharp from 'sharp';
import { expect, look, lookAtDialog, test } from './support';
import { button, field, fillSignIn, goOffline, goOnline, signIn } from './support/app';
import {
  addPhotos,
  answerAsGuest,
  answerWhat,
  answerWhere,
  makePhoto,
  next,
  radio,
  REFERENCE,
  shown,
} from './support/claims';

test('8. Offline claim queued', async ({ page, server }) => {
  const { email, policy } = await server.addCustomer();
  await page.goto('/');
  await button(page, /^Accident Help/).click();
  await goOffline(page);

  await test.step('Accident Help works with no signal', async () => {
    await page.getByRole('checkbox', { name: /^Get to safety/ }).click();
    await look(page, 'accident-help');
    await button(page, /^After a crash/).click();
    await expect(shown(page, 'Stop, and get out of traffic')).toBeVisible();
    await look(page, 'guide');
    await button(page, 'Back').click();
    await button(page, 'Write down their details').click();
    await field(page, 'Other driver’s name').fill('Lee Okafor');
    await field(page, 'License plate').fill('AB 12345');
    await look(page, 'exchange-details');
    await button(page, 'Done').click();
    await page.reload();
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
    await lookAtDialog(button(page, 'Start over'), 'checklist-start-over');
  });

  await test.step('the draft survives the app being killed', async () => {
    await button(page, 'Report Claim').click();
    await next(page);
    await expect(field(page, 'Policy number')).toHaveAttribute('aria-invalid', 'true');
    await answerAsGuest(page, policy.number.toLowerCase());
    await look(page, 'report-1-guest');
    await next(page);
    await field(page, 'Date and time').fill('2999-01-01T10:00');
    await answerWhere(page);
    await next(page);
    await expect(shown(page, 'The date and time cannot be in the future.')).toBeVisible();
    await look(page, 'report-2');
    await field(page, 'Date and time').fill(
      new Date(Date.now() - 2 * 86_400_000).toISOString().slice(0, 16),
    );
    await next(page);
    await answerWhat(page);
    await expect(field(page, 'License plate')).toHaveValue('AB 12345');
    await field(page, 'Their insurer').fill('Other Mutual');
    await look(page, 'report-3-guest');
    await next(page);
    await addPhotos(page, [await makePhoto(1), await makePhoto(2)]);
    await expect(button(page, 'Photo 2 of 2')).toBeVisible();
    await page.goto('/accident-help');
    await button(page, 'See the details you wrote down').click();
    await field(page, 'Their policy number').fill('OM-77');
    await page.goto('/report-claim');
    await expect(shown(page, 'We kept the report that you started.')).toBeVisible();
    await expect(shown(page, /^Lee Okafor, AB 12345/)).toBeVisible();
    await expect(shown(page, /is a crime/)).toBeVisible();
    await expect(field(page, 'State where it happened')).toHaveValue('CT');
    await field(page, 'State where it happened').selectOption('NY');
    await expect(shown(page, /^Sample wording for New York/)).toBeVisible();
    await look(page, 'report-4');
    await lookAtDialog(button(page, 'Start over'), 'report-start-over');
  });

  await button(page, 'Submit report').click();
  await expect(shown(page, /^We do not have your report yet/)).toBeVisible();
  await look(page, 'claim-pending');
  await page.goto('/');
  await button(page, /^Collision.*Pending/).click();

  await goOnline(page);
  const reference = await shown(page, REFERENCE).innerText();
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await expect(shown(page, 'Pending')).toHaveCount(0);
  await look(page, 'claim-reported');

  await test.step('it joins the account once the holder confirms it', async () => {
    await page.goto('/dashboard');
    await fillSignIn(page, email);
    await button(page, 'Add to my account').scrollIntoViewIfNeeded();
    await look(page, 'claim-join');
    await button(page, 'Add to my account').click();
    await expect(shown(page, 'Reported as a guest')).toHaveCount(0);
    const { items } = await server.call('GET', '/claims', undefined, await server.tokenOf(email));
    expect(items).toMatchObject([
      {
        number: reference,
        scene: {
          otherParties: [{ plate: 'AB 12345', insurer: 'Other Mutual', policyNumber: 'OM-77' }],
        },
      },
    ]);
    await button(page, new RegExp(reference)).click();
    await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  });
});

test('9. Eleventh photo rejected', async ({ page, server }) => {
  const { email } = await server.addCustomer({ type: 'home', state: 'NY' });
  await signIn(page, email);
  await button(page, 'Claims').click();
  await expect(shown(page, 'No open claims')).toBeVisible();
  await look(page, 'claims-empty');

  await button(page, 'Report Claim').click();
  await expect(radio(page, /^Home/)).toBeChecked();
  await next(page);
  await button(page, 'At 5 Test Lane').click();
  await next(page);
  await answerWhat(page, 'Water damage');
  await expect(field(page, 'What was damaged?')).toBeVisible();
  await look(page, 'report-3-home');
  await next(page);
  await expect(shown(page, /^Sample wording for New York/)).toBeVisible();

  await test.step('a report that the API refuses waits to be corrected', async () => {
    await page.route('**/api/v1/claims', (route) => {
      const report = route.request().postDataJSON();
      return route.continue({ postData: report && { ...report, policyNumber: 'NOT-THEIRS' } });
    });
    await button(page, 'Submit report').click();
    await expect(page.getByRole('alert')).toContainText('Your report was not sent');
    await look(page, 'claim-refused');
    await page.unrouteAll();
    await button(page, 'Edit report').click();
    for (const step of [1, 2, 3]) {
      await expect(shown(page, `Step ${step} of 4`)).toBeVisible();
      await next(page);
    }
  });
  await button(page, 'Submit report').click();
  await expect(shown(page, REFERENCE)).toBeVisible();

  await test.step('a file that is no photo is parked with its reason', async () => {
    await addPhotos(page, [{ name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') }]);
    await expect(shown(page, /^That file is not a photo/)).toBeVisible();
    await button(page, 'Discard').scrollIntoViewIfNeeded();
    await look(page, 'photo-parked');
    await button(page, 'Discard').click();
    await look(page, 'photo-discard');
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(shown(page, 'Not uploaded')).toHaveCount(0);
  });

  const small = await Promise.all([2, 3, 4, 5, 6, 7, 8, 9, 10].map((number) => makePhoto(number)));
  const sideways = await makePhoto(1, 3000, 4000);
  sideways.buffer = await sharp(sideways.buffer).withMetadata({ orientation: 6 }).toBuffer();
  await addPhotos(page, [sideways, ...small]);
  await expect(button(page, 'Photo 10 of 10')).toBeVisible();
  await button(page, 'Add photos').click();
  await expect(page.getByRole('alert')).toHaveText('Maximum 10 photos');
  await look(page, 'photos-full');

  await button(page, 'Photo 1 of 10').click();
  const picture = page.getByRole('dialog').getByAltText('Photo 1 of 10');
  await expect(picture).toHaveJSProperty('naturalWidth', 2048);
  await expect(picture).toHaveJSProperty('naturalHeight', 1536);
  await look(page, 'photo-viewer');

  await test.step('the viewer zooms by button, double tap and pinch, and pans', async () => {
    const box = async () => (await picture.boundingBox())!;
    const whole = await box();
    const scale = async () => (await box()).width / whole.width;
    await button(page, 'Zoom in').click();
    await expect.poll(scale).toBeCloseTo(2.5);
    const { x } = await box();
    await page.keyboard.press('ArrowRight');
    await expect.poll(async () => (await box()).x).toBeLessThan(x);

    const touchscreen = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...xs: number[]) =>
      touchscreen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x, id) => ({ x, y: 400, id })),
      });
    await touch('touchStart', 160, 240);
    await touch('touchMove', 140, 260);
    await touch('touchMove', 80, 320);
    await touch('touchEnd');
    await expect.poll(scale).toBeCloseTo(5);

    await expect(async () => {
      await page.mouse.dblclick(200, 400);
      expect(await box()).toEqual(whole);
    }).toPass();
  });
});

test('offline, a claim opens, feedback waits, and signing out warns of it', async ({
  page,
  server,
}) => {
  const { email, policy } = await server.addCustomer();
  const report = {
    policyNumber: policy.number,
    lossAt: new Date().toISOString(),
    locationText: 'Hartford, CT',
    description: 'Reported from another device.',
    injuries: false,
  };
  const claim = await server.call('POST', '/claims', report, await server.tokenOf(email));
  const fetched = page.waitForResponse(`**/api/v1/claims/${claim.id}`);
  await signIn(page, email);
  await (await fetched).finished();
  await goOffline(page);

  await test.step('a claim that was never opened on this device', async () => {
    await button(page, new RegExp(claim.number)).click();
    await expect(shown(page, report.description)).toBeVisible();
    await page.reload();
    await expect(shown(page, report.description)).toBeVisible();
    await expect(shown(page, /^Expected by /)).toBeVisible();
    await page.goto('/dashboard');
  });

  await button(page, 'Feedback').click();
  await radio(page, '4 out of 5').click();
  await radio(page, 'This app').click();
  await field(page, 'Comment (optional)').fill('Quick to use.');
  await expect(shown(page, '13 of 1000 characters')).toBeVisible();
  await look(page, 'feedback');
  await button(page, 'Send feedback').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await look(page, 'feedback-pending');

  await button(page, 'Done').click();
  await button(page, 'Settings').click();
  await button(page, /^Sign out$/i).click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not been sent yet');
  await look(page, 'sign-out-unsent');
  await page.keyboard.press('Escape');

  const delivery = page.waitForResponse('**/api/v1/feedback');
  await goOnline(page);
  expect(await (await delivery).json()).toMatchObject({
    rating: 4,
    topic: 'app',
    comment: 'Quick to use.',
  });
});
