import type {
  LocationProvider,
  LocationResult,
} from '../../../src/device/location';
import {
  type DeviceSettings,
  getDeviceSettings,
  watchDeviceSettings,
} from './deviceSettings';

const getResult = ({
  locationPermission,
  locationFailure,
  lat,
  lng,
  accuracyM,
}: DeviceSettings): LocationResult => {
  if (locationPermission !== 'granted') {
    return {failure: 'denied'};
  }
  return locationFailure === 'none'
    ? {position: {lat, lng, accuracyM}}
    : {failure: locationFailure};
};

export const fakeLocation: LocationProvider = {
  getCurrentPosition: async () => getResult(getDeviceSettings()),
  watchPosition: listener =>
    watchDeviceSettings(settings => listener(getResult(settings))),
};
