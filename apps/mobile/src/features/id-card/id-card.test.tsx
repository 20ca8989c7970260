import { addDays, dateIn } from '@insurance/domain/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { http, HttpResponse } from 'msw';
import { currentQueryClient } from '../../services/cache';
import { chooseLanguage } from '../../services/i18n';
import { finishDepartures, onSignOut, removeAccount, useSession } from '../../services/session';
import {
  API_MARK,
  apiUrl,
  json,
  problem,
  renderScreen,
  server,
  signInAs,
  testAccount,
} from '../../testing';
import { HomeScreen } from '../home';
import {
  FullScreenCardScreen,
  refreshSavedCards,
  saveCards,
  SavedCardsScreen,
  type IdCard,
} from '../saved-cards';
import { IdCardScreen, SavedCardsSync } from '.';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(async () => {}),
}));

const policy = { id: 'p1', number: 'PA-1', type: 'auto', status: 'active', idCardEligible: true };
const card: IdCard = {
  id: 'c1',
  policyId: 'p1',
  vehicleId: 'v1',
  effective: addDays(dateIn(), -30),
  expires: addDays(dateIn(), 30),
  pdfUrl: '/api/v1/card.pdf',
  version: 'one',
  form: 'standard',
  stateName: 'Connecticut',
  policyNumber: 'PA-1',
  insurer: { legalName: 'Example Mutual', naic: '00000', claimsPhone: '800-555-0111' },
  insured: { name: 'Dana Whitfield', address: '5 Test Lane' },
  vehicle: { name: '2019 Honda Accord', vin: '1HGCV1F30KA000001' },
  notice: { en: 'Keep this card.', es: 'Guarde esta tarjeta.' },
};

async function press(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const answerPdf = (answer: () => Response) => server.use(http.get(apiUrl('/card.pdf'), answer));
const body = (text: string) => () => new HttpResponse(text, { headers: API_MARK });
const answerCards = (cards: IdCard[]) =>
  server.use(
    http.get(apiUrl('/policies'), () => json([policy])),
    http.get(apiUrl('/policies/p1/idcards'), () => json(cards)),
  );

function filesOnDevice() {
  const folder = new Directory(Paths.document, 'id-cards');
  return folder.exists ? folder.list().map((file) => (file as File).textSync()) : [];
}

async function withSavedCard(saved = card) {
  await signInAs();
  answerPdf(body('%PDF-good'));
  await saveCards('p1', [saved]);
}

async function sharedPdf() {
  jest.mocked(shareAsync).mockClear();
  await press('Print/Share PDF');
  await press('Share');
  await waitFor(() => expect(screen.queryByText('Your PDF is ready')).toBeNull());
  return new File(jest.mocked(shareAsync).mock.calls[0][0]).textSync();
}

test.each([
  ['a refusal', () => problem('forbidden')],
  ['an error page from the API’s host', body('<html>Bad gateway</html>')],
  ['a Wi-Fi login page', () => HttpResponse.html('<html>Log in</html>')],
  ['a 401', () => problem('unauthorized')],
])('%s never replaces a good saved PDF', async (_name, bad) => {
  await withSavedCard();
  answerPdf(bad);
  await refreshSavedCards('p1', [{ ...card, version: 'two' }]);
  expect(filesOnDevice()).toEqual(['%PDF-good']);

  await renderScreen('SavedCards', SavedCardsScreen);
  expect(await sharedPdf()).toBe('%PDF-good');
});

test('the card still opens after iOS has moved the app’s folder', async () => {
  await withSavedCard();
  const moved = new Directory('file:///moved/document');
  const [file] = new Directory(Paths.document, 'id-cards').list() as File[];
  const movedFile = new File(moved, 'id-cards', file.name);
  movedFile.create({ intermediates: true });
  movedFile.write(file.textSync());
  file.delete();
  const folder = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  answerPdf(() => HttpResponse.error());

  await renderScreen('SavedCards', SavedCardsScreen);
  expect(await sharedPdf()).toBe('%PDF-good');
  folder.mockRestore();
});

test('a sync renews the saved card and its PDF, and withdraws them with the cover', async () => {
  await withSavedCard();
  answerCards([{ ...card, version: 'two', insured: { ...card.insured, address: '9 New Road' } }]);
  answerPdf(body('%PDF-new'));
  const Synced = () => (
    <>
      <SavedCardsSync />
      <SavedCardsScreen />
    </>
  );
  await renderScreen('SavedCards', Synced);
  await screen.findByText('9 New Road');
  await waitFor(() => expect(filesOnDevice()).toEqual(['%PDF-new']));

  answerCards([]);
  await act(() => currentQueryClient().invalidateQueries({ queryKey: ['policies'] }));
  await screen.findByText(/was withdrawn/);
  await waitFor(() => expect(filesOnDevice()).toEqual([]));
});

test('after a switch to Spanish, the next sync saves the PDF that has both languages', async () => {
  await withSavedCard();
  answerPdf(body('%PDF-both'));
  await refreshSavedCards('p1', [card]);
  expect(filesOnDevice()).toEqual(['%PDF-good']);

  await chooseLanguage('es');
  await refreshSavedCards('p1', [card]);
  await chooseLanguage(null);
  expect(filesOnDevice()).toEqual(['%PDF-both']);
});

test('cards kept at sign-out open from the guest home, until someone else signs in', async () => {
  await withSavedCard({ ...card, expires: addDays(dateIn(), -1) });
  await removeAccount('signed-out', true);
  await renderScreen('Home', HomeScreen, { others: { SavedCards: SavedCardsScreen } });
  await press('Show saved ID card');
  await screen.findByText(/^Saved copy, last updated/);
  expect(screen.getByText('Expired')).toBeOnTheScreen();

  await act(() => signInAs({ ...testAccount, id: 'someone-else' }));
  await screen.findByText('No saved ID card');
  await waitFor(() => expect(filesOnDevice()).toEqual([]));
});

test('signing out without keeping them removes the cards', async () => {
  await withSavedCard();
  await removeAccount('signed-out', false);
  expect(filesOnDevice()).toEqual([]);
});

test("a sign-out that is finished late leaves the next account's cards alone", async () => {
  const wipe = jest.fn().mockRejectedValue(new Error('The database is in another tab'));
  onSignOut({ wipe });
  await withSavedCard();
  await removeAccount('signed-out', false);
  await signInAs({ ...testAccount, id: 'someone-else' });
  await saveCards('p1', [card]);

  wipe.mockResolvedValue(undefined);
  await finishDepartures();
  expect(filesOnDevice()).toEqual(['%PDF-good']);
});

test('full screen locks the account and brightens the screen until it is closed', async () => {
  answerCards([card]);
  await renderScreen('IdCard', IdCardScreen, {
    signedIn: true,
    others: { FullScreenCard: FullScreenCardScreen },
  });
  await press('Full-screen view');
  await screen.findByText('Proof of insurance');
  expect(useSession.getState().status).toBe('locked');
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1));

  await press('Close full screen');
  await screen.findByText('Screen: SignIn');
  await waitFor(() => expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3));
});

test('a state’s own form is shown as a PDF, and is not called saved without it', async () => {
  answerCards([{ ...card, form: 'state' }]);
  answerPdf(body('%PDF-state'));
  await renderScreen('IdCard', IdCardScreen, { signedIn: true });
  const viewer = await waitFor(() => screen.UNSAFE_getByType('Pdf' as never));
  expect(new File(viewer.props.source.uri).textSync()).toBe('%PDF-state');
  expect(screen.queryByText(/^VIN/)).toBeNull();

  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await press('Print/Share PDF');
  await press('Print');
  await waitFor(() => expect(screen.queryByText('Your PDF is ready')).toBeNull());

  answerPdf(() => problem('internal_error'));
  await press('Save to device');
  await screen.findByText(/Something went wrong on our side/);
  expect(screen.queryByText('Saved on this device')).toBeNull();
});
