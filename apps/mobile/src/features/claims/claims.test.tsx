import { act, cleanupAsync, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openCamera, openPicker } from 'react-native-image-crop-picker';
import * as keyValues from '../../platform/key-values';
import { forgetQueries } from '../../services/cache/persistence';
import { reportOnline } from '../../services/online';
import { keepSending, outbox } from '../../services/outbox';
import { lock, removeAccount, signOutNotices } from '../../services/session';
import { query } from '../../services/storage';
import { problem, renderScreen, signInAs, testAccount } from '../../testing';
import { ReportClaimScreen } from '../report-claim';
import { savedDraft } from '../report-claim/draft';
import { SignInScreen } from '../sign-in';
import { ClaimScreen } from '.';
import { files, Paths } from './testing/file-system';
import { createInsurer } from './testing/insurer';
import { installPhoneFetch } from './testing/phone-fetch';
import { draftInReview, message, photos, pickerGives, report } from './testing/queueing';

jest.mock('expo-file-system', () => jest.requireActual('./testing/file-system'));
jest.mock('expo-location', () => ({}));

let insurer: ReturnType<typeof createInsurer>;
let restoreFetch: () => void;

beforeEach(async () => {
  insurer = createInsurer();
  restoreFetch = installPhoneFetch(insurer.transfer);
  files.clear();
  await outbox.load();
});
afterEach(() => restoreFetch());

/** Waiting for something then moves the app's timers on, and costs no real time. */
const hurryTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
const noSignal = () => Promise.reject(new TypeError('Network request failed'));
const asUsual = (_sent, answer) => answer();
const queued = () => outbox.contents.getState().items;
const flush = () => act(outbox.flush);
const press = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));

const openClaim = (claimId: string) =>
  renderScreen('Claim', ClaimScreen, {
    params: { claimId },
    others: { ReportClaim: ReportClaimScreen },
  });

describe('photos', () => {
  test('upload from the app’s own copy, in a form that Expo’s fetch can send', async () => {
    await photos(await report(), 1);
    // The picker's file is gone, and an update has moved the app's folder.
    const [[copy, bytes]] = [...files].filter(([uri]) => uri.startsWith(Paths.document));
    files.clear();
    files.set(copy.replace('/app/', '/moved/'), bytes);
    jest.replaceProperty(Paths, 'document', 'file:///moved/documents');

    await flush();
    const [{ headers, body }] = insurer.posted('/photos');
    restoreFetch();
    const part = (await new Response(body, { headers }).formData()).get('photo');
    expect(await part.text()).toBe('bytes of /tmp/picked-0.jpg');
    expect(headers.authorization).toBe(`Bearer ${insurer.claims[0].token}`);
    expect(files.size).toBe(0);
  });

  test('a picker that ignores its limit fills the claim, and says so', async () => {
    const id = await report();
    await photos(id, 8);
    await flush();
    await openClaim(id);
    await screen.findByRole('button', { name: 'Photo 8 of 8' });

    pickerGives(5);
    press('Add photos');
    await screen.findByText('Maximum 10 photos');
    expect(openPicker).toHaveBeenLastCalledWith(expect.objectContaining({ maxFiles: 2 }));
    await flush();
    expect(insurer.claims[0].photos).toHaveLength(10);
  });

  test('canceling the picker says nothing, and a refusal offers to skip', async () => {
    const draft = await draftInReview();
    await renderScreen('ReportClaim', ReportClaimScreen);

    openPicker.mockRejectedValueOnce({ code: 'E_PICKER_CANCELLED' });
    press('Add photos');
    await waitFor(() =>
      expect(openPicker).toHaveBeenLastCalledWith(expect.objectContaining({ maxFiles: 10 })),
    );
    await waitFor(() => expect(screen.getByRole('button', { name: 'Add photos' })).not.toBeBusy());
    expect(screen.queryByText(/went wrong|No access/)).toBeNull();

    openCamera.mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
    press('Take photo');
    await screen.findByText('You can skip this and add photos later.');
    press('Submit report');
    await screen.findByText('Screen: Claim');
    expect(queued()).toMatchObject([{ id: draft.id, body: { description: 'Hail on the hood' } }]);
  });

  test('a failed upload is retried three times, and then waits for its button', async () => {
    const id = await report();
    await flush();
    await photos(id, 1);
    await message(id, 'Behind the photo');

    insurer.interfere = noSignal;
    for (let tries = 0; tries < 6; tries++) await flush();
    expect(queued()[0]).toMatchObject({ kind: 'photo', failures: 0 });

    insurer.calls = [];
    insurer.interfere = (sent, answer) => (sent.path.endsWith('/photos') ? noSignal() : answer());
    for (let tries = 0; tries < 6; tries++) await flush();
    expect(insurer.posted('/photos')).toHaveLength(4);
    expect(insurer.claims[0].messages).toHaveLength(1);

    await openClaim(id);
    await screen.findByText('Not uploaded');
    insurer.interfere = asUsual;
    press('Retry');
    await screen.findByRole('button', { name: 'Photo 1 of 1, Pending' });
    await flush();
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
  });
});

describe('the network', () => {
  test('the timer sends while the system still says offline', async () => {
    hurryTimers();
    insurer.interfere = noSignal;
    await report();
    const stop = keepSending();
    await waitFor(() => expect(insurer.posted('/claims')).not.toEqual([]));

    reportOnline(false);
    insurer.interfere = asUsual;
    await jest.advanceTimersByTimeAsync(60_000);
    await waitFor(() => expect(queued()).toEqual([]));
    stop();
    expect(insurer.claims).toHaveLength(1);
  });

  test('a Wi-Fi login page leaves the report pending, with no reference', async () => {
    insurer.interfere = () => new Response('<html>Accept our terms</html>');
    await openClaim(await report());
    await flush();
    await screen.findByText(/^We do not have your report yet/);
    expect(screen.queryByText('Reference number')).toBeNull();
    expect(queued()).toMatchObject([{ parked: false }]);
  });
});

describe('the outbox', () => {
  test('a report whose reply was lost is one claim, with the same reference', async () => {
    insurer.interfere = (_sent, answer) => answer() && noSignal();
    await openClaim(await report());
    await flush();
    insurer.interfere = asUsual;
    await flush();
    await screen.findByText('CL-1');
    expect(insurer.posted('/claims')).toHaveLength(2);
    expect(insurer.claims).toHaveLength(1);
  });

  test('a draft that outlives its report is neither queued again nor resumed', async () => {
    const draft = await draftInReview();
    await renderScreen('ReportClaim', ReportClaimScreen);
    jest.spyOn(keyValues, 'writeValue').mockRejectedValueOnce(new Error('Disk full'));
    press('Submit report');
    await screen.findByText(/went wrong/);
    await flush();
    press('Submit report');
    await screen.findByText('Screen: Claim');
    expect(queued()).toEqual([]);

    // As after a launch at the wizard's own address, before the outbox has been read.
    await cleanupAsync();
    await savedDraft(null).set(draft);
    outbox.contents.setState(null, true);
    await renderScreen('ReportClaim', ReportClaimScreen);
    await screen.findByLabelText('Policy number');
  });

  test('a message’s sheet closes once it is queued, even if its draft stays', async () => {
    const id = await report();
    await flush();
    await openClaim(id);
    press('Send message');
    fireEvent.changeText(await screen.findByLabelText('Your message'), 'Any news?');
    jest.spyOn(keyValues, 'writeValue').mockRejectedValueOnce(new Error('Disk full'));
    press('Send');
    await waitFor(() => expect(screen.queryByLabelText('Your message')).toBeNull());
    expect(queued()).toMatchObject([{ body: { body: 'Any news?' } }]);
  });

  test('a refused report holds up no other claim, and is corrected in place', async () => {
    const refused = await report(null, 'First');
    await message(refused, 'Any news?');
    await report(null, 'Second');
    insurer.interfere = (sent, answer) =>
      sent.headers['idempotency-key'] === refused ? problem('loss_too_old') : answer();
    await flush();
    expect(insurer.claims).toMatchObject([{ description: 'Second' }]);

    await openClaim(refused);
    await screen.findByText(/more than 3 years ago/);
    press('Edit report');
    fireEvent.press(await screen.findByRole('radio', { name: /^Mine/ }));
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Robin Marsh');
    fireEvent.changeText(screen.getByLabelText('Your phone number'), '555-0100');
    for (const step of ['When and where?', 'What happened?', 'Add photos and review']) {
      press('Next');
      await screen.findByText(step);
    }
    insurer.interfere = asUsual;
    press('Submit report');
    await screen.findByText(/^We do not have your report yet/);
    await flush();
    expect(insurer.claims[1]).toMatchObject({
      description: 'First',
      locationText: 'Hartford',
      reporterName: 'Robin Marsh',
      messages: [{ body: 'Any news?' }],
    });
  });

  test('an account’s items wait for that account, and leave only with a warning', async () => {
    await signInAs();
    await report(testAccount.id);
    lock('expired');
    await flush();
    await renderScreen('SignIn', SignInScreen);
    await screen.findByText(/has not reached us yet. Sign in to send it/);
    screen.unmount();
    await signInAs({ ...testAccount, id: 'someone-else' });
    await flush();
    expect(insurer.posted('/claims')).toEqual([]);

    await signInAs();
    await flush();
    expect(insurer.posted('/claims')).toMatchObject([
      { headers: { authorization: 'Bearer access-account-1' } },
    ]);

    await report(testAccount.id);
    const guests = await report();
    expect((await signOutNotices(testAccount.id)).warnings).toEqual([
      expect.stringMatching(/^1 item has not been sent/),
    ]);
    await removeAccount('signed-out');
    expect(outbox.contents.getState()).toMatchObject({ items: [{ id: guests }], filed: [] });
  });

  test('cache writes, a cleared cache, flushes and new messages can overlap', async () => {
    const id = await report();
    const bodies = ['1', '2', '3', '4', '5'];
    await Promise.all(
      bodies.flatMap((body) => [
        message(id, body),
        query(`INSERT INTO cached_queries VALUES ('account-1', ?, '[]', 0, '0.9.0')`, [body]),
        outbox.flush(),
        forgetQueries('account-1'),
      ]),
    );
    await flush();
    expect(insurer.posted('/messages')).toHaveLength(5);
    expect(insurer.claims[0].messages.map(({ body }) => body)).toEqual(bodies);
  });
});

test('an open claim polls with its tag, and marks a handler’s message as read', async () => {
  hurryTimers();
  const id = await report();
  await flush();
  await openClaim(id);
  await waitFor(() => expect(insurer.calls.at(-1).headers['if-none-match']).toBeDefined());

  const sentAt = new Date().toISOString();
  insurer.claims[0].messages.push({
    id: 'm1',
    fromHandler: true,
    authorName: 'Sam',
    body: 'On it',
    sentAt,
    unread: true,
  });
  await screen.findByText('On it');
  expect(screen.getByText('New')).toBeOnTheScreen();
  await waitFor(() => expect(insurer.posted('/read')).toHaveLength(1));

  insurer.interfere = () => problem('unauthorized');
  await screen.findByText('This claim is now in the policyholder’s account');
});
