import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {location} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

let activeWatch;

const emitPosition = (accuracy, ageMs = 0) =>
  activeWatch.onPosition({
    coords: {latitude: -23.5, longitude: -46.6, accuracy},
    timestamp: Date.now() - ageMs,
  });

const buildResult = accuracyM => ({
  position: {lat: -23.5, lng: -46.6, accuracyM},
});

beforeEach(() => {
  Platform.OS = 'android';
  Geolocation.watchPosition.mockImplementation((onPosition, onError) => {
    activeWatch = {onPosition, onError};
    return 1000;
  });
  Geolocation.clearWatch.mockImplementation(() => (activeWatch = null));
});

it('waits for a rough first position to be refined', async () => {
  const result = location.getCurrentPosition();
  emitPosition(1400);
  emitPosition(12);

  expect(await result).toEqual(buildResult(12));
});

it('returns the rough position if no better one arrives', async () => {
  const result = location.getCurrentPosition();
  emitPosition(1400);
  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual(buildResult(1400));
});

it('times out and stops the watch if no position arrives', async () => {
  const result = location.getCurrentPosition();
  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual({failure: 'timeout'});
  expect(activeWatch).toBeNull();
});

it("ignores iOS's cached position", async () => {
  Platform.OS = 'ios';

  const result = location.getCurrentPosition();
  emitPosition(5, 60_000);
  emitPosition(30);

  expect(await result).toEqual(buildResult(30));
});

it.each([
  [1, 'User denied access to location services.', 'denied'],
  [2, 'No location provider available.', 'disabled'],
  [2, 'Location not available (FusedLocationProvider/settings).', 'disabled'],
  [2, 'Location not available (FusedLocationProvider).', 'timeout'],
  [2, 'Unable to retrieve location.', 'timeout'],
])('converts error %i "%s" to %s', async (code, message, failure) => {
  const result = location.getCurrentPosition();
  activeWatch.onError({code, message});
  jest.advanceTimersByTime(15_000);

  expect(await result).toEqual({failure});
});

it('keeps a watch running after a single request finishes', () => {
  const listener = jest.fn();
  const unsubscribe = location.watchPosition(listener);
  location.getCurrentPosition();

  emitPosition(12);
  emitPosition(8);
  unsubscribe();

  expect(listener).toHaveBeenLastCalledWith(buildResult(8));
  expect(activeWatch).toBeNull();
});
