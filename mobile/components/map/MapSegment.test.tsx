import { getMapPins } from '@petri/contract/map';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { router } from 'expo-router';
import { Platform } from 'react-native';
// Loaded ahead, because compiling the sheet library can outlast a query's wait.
import '@/components/ui/SheetPanel';
import { usePreferences } from '@/store/preferences';
import { answer, renderPart } from '@/testing/render';
import { MapSegment } from './MapSegment';

const mockMove = jest.fn();
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockMove }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

const lake = { id: 'lake-1', name: 'Müritz', type: 'lake', region: 'Mecklenburg-Vorpommern' };
const pins = [
  { lat: 53.4, lng: 12.7, count: 1, area: null, waters: [lake] },
  { lat: 48, lng: 11, count: 7, area: { south: 47.5, west: 10, north: 48.5, east: 12 }, waters: [] },
];
const centredOn = (latitude, longitude) =>
  expect.objectContaining({ latitude: expect.closeTo(latitude), longitude: expect.closeTo(longitude) });

async function showMap() {
  const asked = answer(getMapPins, () => ({ pins }));
  renderPart(<MapSegment />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  await screen.findByLabelText('Müritz');
  return asked;
}

beforeEach(() => {
  usePreferences.setState({ language: 'en' });
  Constants.expoConfig.extra.androidMaps = true;
});

it('centres on Germany when location is denied', async () => {
  await showMap();
  fireEvent.press(screen.getByLabelText('Show my surroundings'));
  await screen.findByText(/location is not available/);
  expect(mockMove).toHaveBeenLastCalledWith(centredOn(51.15, 10.45));
});

it('centres on the angler when location is allowed', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 53.5, longitude: 10 } });
  await showMap();
  await waitFor(() => expect(mockMove).toHaveBeenLastCalledWith(centredOn(53.5, 10)));
});

it('zooms into a cluster, and leads from a pin to its water', async () => {
  await showMap();
  fireEvent.press(screen.getByLabelText('7 waters'));
  expect(mockMove).toHaveBeenLastCalledWith(centredOn(48, 11));
  fireEvent.press(screen.getByLabelText('Müritz'));
  fireEvent.press(await screen.findByText('View water'));
  expect(router.push).toHaveBeenCalledWith('/water/lake-1');
});

it('asks for the chosen species and type', async () => {
  const asked = await showMap();
  fireEvent.press(screen.getByLabelText('Lake'));
  fireEvent.press(screen.getByLabelText('Species'));
  fireEvent.press(await screen.findByLabelText('Pike'));
  await waitFor(() => expect(asked.mock.lastCall[0].query).toMatchObject({ type: 'lake', species: 'pike' }));
});

it('needs a maps key on Android only', async () => {
  Constants.expoConfig.extra.androidMaps = false;
  renderPart(<MapSegment />);
  await screen.findByText(Platform.OS === 'android' ? 'No map' : 'Species');
  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});
