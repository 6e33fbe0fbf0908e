import Mapbox, { ShapeSource, StyleImport, SymbolLayer } from '@rnmapbox/maps';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Share } from 'react-native';
import App from '../../App';
import { packPlaces } from '../../domain/packed';
import { api } from '../../src/api/client';
import { store } from '../../src/store';
import { placeSelected } from '../../src/store/slices/mapSlice';
import { VET } from './vet';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => {}),
  openSettings: jest.fn(),
}));
jest.mock('../../src/config', () => ({
  __esModule: true,
  API_URL: 'http://127.0.0.1',
  MAPBOX_TOKEN: '',
}));

const config = jest.requireMock('../../src/config');

const HERE = { latitude: 39.812345, longitude: -98.581234, accuracy: 20 };
let requests;

function answer(url) {
  if (url.startsWith('/clusters')) return { clusters: [] };
  if (url.startsWith('/places'))
    return packPlaces(url.startsWith('/places?') ? [VET] : []);
  return {};
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  config.MAPBOX_TOKEN = 'pk.test';
  store.dispatch(placeSelected(null));
  api.defaults.adapter = async request => {
    requests.push(request.url);
    return {
      status: 200,
      data: JSON.stringify(answer(request.url)),
      headers: {},
      config: request,
    };
  };
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: HERE });
});

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const withId = (type, id) =>
  screen.UNSAFE_getAllByType(type).find(({ props }) => props.id === id);

async function openMap() {
  render(<App />);
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 800 } },
  });
  const bounds = { sw: [-98.59, 39.805], ne: [-98.57, 39.82] };
  act(() =>
    screen.UNSAFE_getByType(Mapbox.MapView).props.onCameraChanged({
      properties: {
        center: [HERE.longitude, HERE.latitude],
        zoom: 15,
        bounds,
      },
    }),
  );
  await waitFor(() =>
    expect(withId(ShapeSource, 'places').props.shape.features).toHaveLength(1),
  );
}

test('Mapbox draws a cell with telemetry and its own business labels off', async () => {
  const telemetry = jest.spyOn(Mapbox, 'setTelemetryEnabled');
  await openMap();
  expect(telemetry).toHaveBeenCalledWith(false);
  expect(
    screen.UNSAFE_getByType(StyleImport.type).props.config
      .showPointOfInterestLabels,
  ).toBe(false);
  expect(withId(SymbolLayer, 'pins').props).toMatchObject({
    minZoomLevel: 12,
    style: { iconImage: ['get', 'pin'] },
  });
  expect(withId(ShapeSource, 'clusters').props).toMatchObject({
    cluster: true,
    clusterMaxZoomLevel: 11,
  });
  expect(requests).toContain(
    '/places?bbox=-98.60,39.80,-98.56,39.84&format=packed',
  );
  expect(requests.join()).not.toMatch(/\.\d{3}/);
});

test('a tapped pin opens its card, which hands off to the system’s apps', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openMap();
  fireEvent.press(screen.getByRole('switch', { name: 'Show chains & PE' }));
  const { shape, onPress } = withId(ShapeSource, 'places').props;
  expect(shape.features[0].properties.pin).toBe('vet-pe');
  act(() => onPress({ features: shape.features, coordinates: HERE }));
  await pass(300);

  expect(screen.getByText('Now part of Acme Partners since 2021')).toBeTruthy();
  expect(screen.getByText('Source: Partner list')).toBeTruthy();
  for (const name of ['Directions', 'Call', 'Share'])
    fireEvent.press(screen.getByRole('button', { name }));
  expect(Linking.openURL.mock.calls).toEqual([
    ['maps://?daddr=39.8125,-98.5811'],
    ['tel:+17855550101'],
  ]);
  expect(share).toHaveBeenCalledWith({
    message: 'Elm Vet, 1 Elm Street, Exampleton, KS',
  });
});

test('blocked location offers the system settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  await openMap();
  fireEvent.press(await screen.findByText('Open settings'));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('with no fix in ten seconds the map centre is used, and a late fix still counts', async () => {
  let arrive;
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise(resolve => (arrive = resolve)),
  );
  await openMap();
  await pass(10_000);
  expect(
    screen.getByText('Your location could not be found. Using the map center.'),
  ).toBeTruthy();
  arrive({ coords: { ...HERE, accuracy: 3000 } });
  expect(await screen.findByText(/Your location is approximate/)).toBeTruthy();
});

test('without a Mapbox token the app explains that and still runs', async () => {
  config.MAPBOX_TOKEN = '';
  render(<App />);
  expect(await screen.findByText(/no Mapbox token/)).toBeTruthy();
  fireEvent.press(screen.getByRole('tab', { name: 'Top lists' }));
  expect(await screen.findByText('Bookstores')).toBeTruthy();
});

test('launch asks for the first view’s cells, in their fixed order, before Mapbox reports one', async () => {
  // Just north-east of a corner that four cells share.
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.0005, longitude: -99.9995, accuracy: 20 },
  });
  render(<App />);
  await pass(100);
  expect(requests.filter(url => /bbox=-100\./.test(url))).toEqual(
    [
      '-100.04,40.96,-100.00,41.00',
      '-100.04,41.00,-100.00,41.04',
      '-100.00,40.96,-99.96,41.00',
      '-100.00,41.00,-99.96,41.04',
    ].map(box => `/places?bbox=${box}&format=packed`),
  );
});
