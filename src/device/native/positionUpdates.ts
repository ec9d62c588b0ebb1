/**
 * One native watch, shared by all listeners. The library reuses the id of a live watch after
 * another is cleared. With Play services, its getCurrentPosition also ignores `timeout` and
 * keeps a single callback for overlapping requests, so it is not used.
 */
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationResult} from '../location';
import type {Unsubscribe} from '../system';

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1_000,
};
const MAX_POSITION_AGE_MS = 5_000;
const PERMISSION_DENIED_CODE = 1;
// Android's other POSITION_UNAVAILABLE errors, and all of iOS's, are transient.
const LOCATION_DISABLED_PATTERN = /No location provider|Provider\/settings/;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Android's own provider uses only GPS for high accuracy, which rarely works indoors.
  locationProvider: 'playServices',
});

const listeners = new Set<(result: LocationResult) => void>();
let watchId: number | null = null;

const emitResult = (result: LocationResult): void =>
  listeners.forEach(listener => listener(result));

const handlePosition = ({coords, timestamp}: GeolocationResponse): void => {
  // iOS starts a watch with its cached position, whatever `maximumAge` is.
  if (Platform.OS === 'ios' && Date.now() - timestamp > MAX_POSITION_AGE_MS) {
    return;
  }
  const {latitude, longitude, accuracy} = coords;
  emitResult({position: {lat: latitude, lng: longitude, accuracyM: accuracy}});
};

const handleError = ({code, message}: GeolocationError): void => {
  if (code === PERMISSION_DENIED_CODE) {
    emitResult({failure: 'denied'});
  } else if (LOCATION_DISABLED_PATTERN.test(message)) {
    emitResult({failure: 'disabled'});
  }
};

const stopWatch = (): void => {
  if (watchId !== null) {
    Geolocation.clearWatch(watchId);
    watchId = null;
  }
};

export const subscribeToPositions = (
  listener: (result: LocationResult) => void,
): Unsubscribe => {
  listeners.add(listener);
  // A restart makes a stationary phone report its position, or its error, again.
  stopWatch();
  watchId = Geolocation.watchPosition(
    handlePosition,
    handleError,
    WATCH_OPTIONS,
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopWatch();
    }
  };
};
