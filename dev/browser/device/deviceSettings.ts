/** The fake device's state, which the panel and the e2e tests control. */
import {useSyncExternalStore} from 'react';
import type {BiometricResult} from '../../../src/device/biometrics';
import type {LocationFailure} from '../../../src/device/location';
import type {PermissionStatus} from '../../../src/device/permissions';
import type {Unsubscribe} from '../../../src/device/system';
import {createSharedStore} from './sharedStore';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  isInBackground: boolean;
  biometricResult: BiometricResult;
  notificationsPermission: PermissionStatus;
  /** Read at launch. 'inbox' is the gateway of release builds. */
  pushGateway: 'fake' | 'inbox';
  cameraPermission: PermissionStatus;
  locationPermission: PermissionStatus;
  isLocationPrecise: boolean;
  locationFailure: Extract<LocationFailure, 'disabled' | 'timeout'> | 'none';
  lat: number;
  lng: number;
  accuracyM: number;
  /** The content of the QR code in front of the camera, or '' if there is none. */
  qrPayload: string;
  clipboardText: string;
  lastSharedUri: string;
}

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
  isInBackground: false,
  biometricResult: 'unavailable',
  notificationsPermission: 'granted',
  pushGateway: 'fake',
  cameraPermission: 'granted',
  locationPermission: 'granted',
  isLocationPrecise: true,
  locationFailure: 'none',
  // 50 m north of the demo dental clinic.
  lat: -23.56095,
  lng: -46.6559,
  accuracyM: 12,
  qrPayload: '',
  clipboardText: '',
  lastSharedUri: '',
};

const store = createSharedStore('deviceSettings', DEFAULT_SETTINGS);

export const getDeviceSettings = store.getState;
export const updateDeviceSettings = store.updateState;

/** Calls `listener` now, and after each change. */
export const watchDeviceSettings = (
  listener: (current: DeviceSettings) => void,
): Unsubscribe => {
  listener(store.getState());
  return store.subscribe(() => listener(store.getState()));
};

export const useDeviceSettings = (): DeviceSettings =>
  useSyncExternalStore(store.subscribe, store.getState);
