import { addDays } from '@insurance/domain/dates';
import { todayIn } from '@insurance/domain/local-day';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { apiUrl, json, problem, renderScreen, server } from '../../testing';
import { ChangeRequestScreen, NewChangeScreen, PolicyChangesScreen } from '.';

const today = todayIn('CT');
const accord = { id: 'v1', vin: '1HGCV1F30KA000001', year: 2019, make: 'Honda', model: 'Accord' };
const policy = {
  id: 'p1',
  number: 'A-1',
  type: 'auto',
  status: 'active',
  state: 'CT',
  amountDue: '120.00',
  vehicles: [{ ...accord, addedOn: null, removedOn: null }],
  drivers: [],
};
const quoteOf = (id: string, price: string) => ({
  id,
  premiumDelta: price,
  dueNow: price,
  periodStart: today,
  periodEnd: addDays(today, 90),
  goodThrough: addDays(today, 7),
});
const quoted = {
  id: 'r1',
  policyId: 'p1',
  policyNumber: 'A-1',
  kind: 'addVehicle',
  payload: accord,
  effectiveDate: today,
  status: 'quoted',
  quote: quoteOf('q1', '50.00'),
};

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const addVehicle = () =>
  renderScreen('NewChange', NewChangeScreen, {
    params: { policyId: 'p1', kind: 'addVehicle' },
    signedIn: true,
  });

beforeEach(() =>
  server.use(
    http.get(apiUrl('/policies'), () => json([policy])),
    http.get(apiUrl('/policies/p1'), () => json(policy)),
    http.get(apiUrl('/change-requests'), () => json({ items: [], nextCursor: null })),
  ),
);

test('a slow decode leaves a correction alone, a bad check digit only warns, and a retry is the same request', async () => {
  const sent = [];
  let answerDecode;
  const decoded = new Promise((resolve) => (answerDecode = resolve));
  server.use(
    http.get(apiUrl('/vehicles/decode'), async () => json(await decoded)),
    http.post(apiUrl('/change-requests'), async ({ request }) => {
      sent.push({ key: request.headers.get('Idempotency-Key'), body: await request.json() });
      return sent.length === 1 ? HttpResponse.error() : json(quoted, 201);
    }),
  );
  await addVehicle();

  await type('VIN', 'wvwzzz1kz-6w000001');
  await type('Model', 'Golf R');
  answerDecode({ year: 2006, make: 'Volkswagen', model: 'Golf' });
  await screen.findByDisplayValue('Volkswagen');
  expect(screen.getByText(/may have a typo/)).toBeOnTheScreen();

  await press('Request a quote');
  await screen.findByText('You are offline');
  await press('Request a quote');
  await screen.findByText('Screen: ChangeRequest');
  expect(sent[1]).toEqual(sent[0]);
  expect(sent[0].body).toEqual({
    policyId: 'p1',
    kind: 'addVehicle',
    effectiveDate: today,
    payload: { vin: 'WVWZZZ1KZ6W000001', year: 2006, make: 'Volkswagen', model: 'Golf R' },
  });
});

test('a corrected VIN takes away what the first one filled in, and not what was typed', async () => {
  server.use(http.get(apiUrl('/vehicles/decode'), () => json(accord)));
  await addVehicle();
  await type('VIN', accord.vin);
  await screen.findByDisplayValue('Accord');
  await type('Year', '2020');

  server.use(http.get(apiUrl('/vehicles/decode'), () => json({ make: 'Ford', model: null })));
  await type('VIN', '1FTFW1E50NF000001');
  await screen.findByDisplayValue('Ford');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Year')).toHaveDisplayValue('2020');
});

test('a VIN that is on the policy is refused with a number to call', async () => {
  server.use(http.get(apiUrl('/vehicles/decode'), () => json(accord)));
  await addVehicle();
  await type('VIN', accord.vin);
  await screen.findByDisplayValue('Accord');
  await press('Request a quote');
  await screen.findByText(/already on this policy.*800-555-0100/);
});

test('what was typed is still there after going back', async () => {
  await renderScreen('PolicyChanges', PolicyChangesScreen, {
    signedIn: true,
    others: { NewChange: NewChangeScreen },
  });
  await press('Add a driver');
  await type('Full name', 'Test Teen');
  await press('Back');
  await waitFor(() => expect(screen.queryByLabelText('Full name')).toBeNull());
  await press('Add a driver');
  await screen.findByDisplayValue('Test Teen');
});

test('a quote that was replaced is shown afresh, not accepted unseen', async () => {
  let current = quoted;
  server.use(
    http.get(apiUrl('/change-requests/r1'), () => json(current)),
    http.post(apiUrl('/change-requests/r1/accept'), ({ request }) => {
      if (request.url.endsWith('quoteId=q2')) {
        return json((current = { ...current, status: 'accepted' }));
      }
      current = { ...quoted, quote: quoteOf('q2', '75.00') };
      return problem('quote_replaced');
    }),
  );
  await renderScreen('ChangeRequest', ChangeRequestScreen, {
    params: { requestId: 'r1' },
    signedIn: true,
  });

  await press('Accept quote');
  await press('Accept');
  await screen.findByText(/There is a newer quote/);
  await screen.findByText('+$75.00');
  await press('Accept quote');
  await press('Accept');
  await screen.findByText('Your policy is updated');
  await screen.findByText('$120.00');
});
