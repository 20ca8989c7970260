import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { http } from 'msw';
import { Linking } from 'react-native';
import { apiUrl, json, problem, renderScreen, server } from '../../testing';
import { useReducedMotion } from '../../ui';
import { FinderScreen } from '.';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(),
}));

jest.mock('@maplibre/maplibre-react-native', () => {
  const { View } = jest.requireActual('react-native');
  const part = (testID: string) => (props) => <View testID={testID} {...props} />;
  return {
    Map: part('map'),
    Camera: part('camera'),
    GeoJSONSource: part('pins'),
    Layer: part('layer'),
  };
});

const shop = { kind: 'repair', phone: '555-0100', addressText: '1 Test Way' };
const places = [
  { ...shop, id: 'near', name: 'Near Shop', lat: 41.8, lng: -72.7, distanceMi: 1.04 },
  { ...shop, id: 'far', name: 'Far Shop', lat: 41.9, lng: -72.8, distanceMi: 9.5 },
];

const open = () => renderScreen('Finder', FinderScreen, { params: { kind: 'repair' } });

async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByLabelText('ZIP code or address'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
}

beforeEach(() => server.use(http.get(apiUrl('/places'), () => json(places))));

test('with no position and no geocoding, the finder asks again', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are off'));
  server.use(http.get(apiUrl('/geocode'), () => problem('internal_error')));
  await open();
  await screen.findByText('We could not get your position');
  await searchFor('06103');

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(screen.getByLabelText('ZIP code or address')).toHaveDisplayValue('06103');
  expect(screen.queryByTestId('map')).toBeNull();
});

test("the phone's map and the list follow each other, motion can be reduced, and the list outlives the map", async () => {
  const coords = { latitude: 41.77, longitude: -72.66, accuracy: 8 };
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValue({ coords });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open();

  const pins = await screen.findByTestId('pins');
  const far = pins.props.data.features.find((pin) => pin.properties.id === 'far');
  fireEvent(pins, 'press', { nativeEvent: { features: [far] } });
  fireEvent.press(screen.getByRole('link', { name: 'Directions to Far Shop' }));
  expect(openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=41.9,-72.8');

  fireEvent.press(screen.getByRole('button', { name: /^Near Shop/ }));
  expect(screen.getByTestId('camera').props.center).toEqual([-72.7, 41.8]);

  const motion = () => ({
    map: screen.getByTestId('camera').props.duration,
    screens: screen.UNSAFE_getByType('RNSScreen' as never).props.stackAnimation,
  });
  expect(motion()).toEqual({ map: 300, screens: 'default' });
  act(() => useReducedMotion.setState(true, true));
  expect(motion()).toEqual({ map: 0, screens: 'none' });

  fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByRole('button', { name: 'Call Near Shop' })).toBeOnTheScreen();
});
