/** The fake device's state. It is in localStorage, which the panel and its iframe share. */
import {useSyncExternalStore} from 'react';
import type {LocationFailure} from '../../../src/device/location';
import type {PermissionStatus} from '../../../src/device/permissions';
import type {Unsubscribe} from '../../../src/device/system';

export interface DeviceSettings {
  isAirplaneMode: boolean;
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

const STORAGE_KEY = 'deviceSettings';

const DEFAULT_SETTINGS: DeviceSettings = {
  isAirplaneMode: false,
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

const loadSettings = (): DeviceSettings => ({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

const listeners = new Set<() => void>();
let settings = loadSettings();

const reloadSettings = (): void => {
  settings = loadSettings();
  listeners.forEach(listener => listener());
};

window.addEventListener(
  'storage',
  event => event.key === STORAGE_KEY && reloadSettings(),
);

export const getDeviceSettings = (): DeviceSettings => settings;

export const updateDeviceSettings = (
  changes: Partial<DeviceSettings>,
): void => {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({...settings, ...changes}));
  reloadSettings();
};

export const subscribeToDeviceSettings = (
  listener: () => void,
): Unsubscribe => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Calls `listener` now, and after each change. */
export const watchDeviceSettings = (
  listener: (current: DeviceSettings) => void,
): Unsubscribe => {
  listener(settings);
  return subscribeToDeviceSettings(() => listener(settings));
};

export const useDeviceSettings = (): DeviceSettings =>
  useSyncExternalStore(subscribeToDeviceSettings, getDeviceSettings);
