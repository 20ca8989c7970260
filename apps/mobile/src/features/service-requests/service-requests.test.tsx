import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { http, HttpResponse } from 'msw';
import { Linking } from 'react-native';
import { apiUrl, json, problem, renderScreen, server } from '../../testing';
import { draftOf } from './draft';
import { RequestScreen, RoadsideScreen } from '.';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('../notifications', () => ({ PushOffer: () => null }));

const fix = { coords: { latitude: 41.77, longitude: -72.66, accuracy: 8 } };
const request = {
  id: 'request-1',
  reference: 'R-100001',
  kind: 'roadside',
  subtype: 'tow',
  status: 'sent',
  outcome: null,
  lat: null,
  lng: null,
  reporterPhone: '860-555-0123',
  createdAt: '2020-01-01T12:00:00Z',
};

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

function locationIs(granted: boolean, position: Promise<unknown> = Promise.resolve(fix)) {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(position);
}

/** Records what is sent. The first `lost` requests get no reply. */
function acceptRequests({ lost = 0, token = undefined } = {}) {
  const sent = [];
  server.use(
    http.get(apiUrl('/geocode/reverse'), () => json({ city: 'Hartford', state: 'CT' })),
    http.get(apiUrl('/service-requests'), () => json({ items: [], nextCursor: null })),
    http.get(apiUrl('/service-requests/request-1'), ({ request: { headers } }) =>
      !token || headers.get('Authorization') === `Bearer ${token}`
        ? json(request)
        : problem('not_found'),
    ),
    http.post(apiUrl('/service-requests'), async ({ request: call }) => {
      sent.push({ key: call.headers.get('Idempotency-Key'), body: await call.json() });
      return sent.length > lost ? json({ ...request, token }) : HttpResponse.error();
    }),
  );
  return sent;
}

async function openTowForm(signedIn = false) {
  await renderScreen('Roadside', RoadsideScreen, {
    signedIn,
    others: { ServiceRequest: RequestScreen },
  });
  await press('Yes, everyone is safe');
  const tow = await screen.findByRole('button', { name: /^Tow/ });
  await act(async () => fireEvent.press(tow));
}

function fillGuest() {
  type('Address or ZIP code', 'Route 44, 06103');
  fillCaller();
}

function fillCaller() {
  type('Vehicle', 'Red sedan');
  type('Your name', 'Pat Guest');
  type('Callback number', '860-555-0123');
}

test("a customer's request has the phone's position, and the car and number on file", async () => {
  const policy = { id: 'policy-1', number: 'T-1', type: 'auto', status: 'active' };
  const vehicles = [
    { id: 'car-1', year: 2019, make: 'Honda', model: 'Accord' },
    { id: 'car-2', year: 2022, make: 'Ford', model: 'Maverick' },
  ];
  server.use(
    http.get(apiUrl('/policies'), () => json([policy, { ...policy, id: 'old', status: 'lapsed' }])),
    http.get(apiUrl('/policies/policy-1'), () =>
      json({ ...policy, vehicles, holderPhone: '860-555-0199' }),
    ),
  );
  const sent = acceptRequests();
  locationIs(true);
  await openTowForm(true);
  await screen.findByText('Near Hartford, CT');
  fireEvent.press(screen.getByRole('radio', { name: '2022 Ford Maverick' }));
  await press('Request help');

  await screen.findByText('R-100001');
  expect(sent[0].body).toMatchObject({
    subtype: 'tow',
    lat: 41.77,
    lng: -72.66,
    vehicle: '2022 Ford Maverick',
    policyNumber: 'T-1',
    reporterPhone: '860-555-0199',
  });
});

test('after a lost reply the call is offered, and trying again uses the same key', async () => {
  const sent = acceptRequests({ lost: 1, token: 'guest-token' });
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  locationIs(false);
  await openTowForm();
  await screen.findByText('Location is off for this app');
  fillGuest();
  await press('Request help');

  await screen.findByText('You are offline');
  await press('Call roadside assistance');
  expect(dial).toHaveBeenCalledWith(expect.stringMatching(/^tel:\d{10}$/));

  await press('Request help');
  await screen.findByText('R-100001');
  expect(sent).toEqual([sent[0], sent[0]]);
  expect(draftOf(null, 'roadside').answers()).toBeUndefined();
});

test('asking again after a restart, from the same spot, orders no second truck', async () => {
  const sent = acceptRequests({ lost: 3 });
  for (const latitude of [41.77, 41.7701, 41.78]) {
    locationIs(true, Promise.resolve({ coords: { ...fix.coords, latitude } }));
    await openTowForm();
    await screen.findByText('Near Hartford, CT');
    fillCaller();
    await press('Request help');
    await screen.findByText('You are offline');
    screen.unmount();
  }

  const [first, sameSpot, downTheRoad] = sent;
  expect(sameSpot).toEqual(first);
  expect(downTheRoad.body.lat).toBe(41.78);
  expect(downTheRoad.key).not.toBe(first.key);
});

test('a position that comes late does not replace a typed address', async () => {
  const sent = acceptRequests({ token: 'guest-token' });
  let arrive;
  locationIs(true, new Promise((resolve) => (arrive = resolve)));
  await openTowForm();
  await screen.findByText('Finding your position…');
  fillGuest();
  await act(async () => arrive(fix));
  await press('Request help');

  await screen.findByText('R-100001');
  expect(sent[0].body.locationText).toBe('Route 44, 06103');
  expect(sent[0].body.lat).toBeUndefined();
});

test('a draft keeps no position, and is forgotten after an hour', () => {
  const draft = draftOf(null, 'roadside');
  draft.save({ vehicle: 'Red sedan', whereabouts: { position: { lat: 1, lng: 2 }, address: '' } });
  expect(draft.answers()).toEqual({
    vehicle: 'Red sedan',
    whereabouts: { position: null, address: '' },
  });

  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61 * 60_000);
  expect(draft.answers()).toBeUndefined();
  later.mockRestore();
});
