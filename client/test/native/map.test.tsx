import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { startTranslation } from '@waste/frontend';
import Constants from 'expo-constants';
import { MapView } from '../../src/components/MapView';

// react-native-maps is a stand-in here, so this shows when we mount it and what we give it, and not that it draws.
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const pins = [
  { id: 'a', lat: 53.8, lng: -1.5, title: 'Paint shop', label: '1' },
  { id: 'b', lat: 53.9, lng: -1.6, title: 'Tannery', label: '2' },
];
const googleMap = () => screen.UNSAFE_queryByType('MapView');
const drawing = () => screen.queryByLabelText('Drawing of the places, north up');

function show({ hasMapsKey = true, isConnected = true }, props = {}) {
  Constants.expoConfig.extra = { hasMapsKey };
  useNetInfo.mockReturnValue({ isConnected });
  render(<MapView pins={pins} line={pins} {...props} />);
}

beforeAll(() => startTranslation('en'));
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test.each([{ hasMapsKey: false }, { isConnected: false }])('with %j, the stops are drawn and listed', (phone) => {
  const onPinPress = jest.fn();
  show(phone, { onPinPress });
  expect(googleMap()).toBeNull();
  expect(drawing()).not.toBeNull();
  fireEvent.press(screen.getByText('Tannery'));
  expect(onPinPress).toHaveBeenCalledWith('b');
});

test('with a key, the map gets the pins, the line and the position, and a point can be picked', () => {
  const onPick = jest.fn();
  show({}, { position: { lat: 53.85, lng: -1.55 }, onPick });
  fireEvent(googleMap(), 'mapLoaded');
  act(() => void jest.advanceTimersByTime(60_000));

  expect(drawing()).toBeNull();
  const titles = screen.UNSAFE_getAllByType('Marker').map((marker) => marker.props.title);
  expect(titles).toEqual(['Paint shop', 'Tannery', 'Your position']);
  expect(screen.UNSAFE_getByType('Polyline').props.coordinates[1]).toEqual({ latitude: 53.9, longitude: -1.6 });
  fireEvent(googleMap(), 'press', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  expect(onPick).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('a map that shows no tiles in 10 s gives way to the stop list', () => {
  show({});
  expect(googleMap()).not.toBeNull();
  act(() => void jest.advanceTimersByTime(10_000));
  expect(googleMap()).toBeNull();
  expect(screen.getByText('Paint shop')).toBeTruthy();
});
