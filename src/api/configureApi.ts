import {focusManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import type {Device} from '../device/Device';
import type {Unsubscribe} from '../device/system';
import {monitorConnectivity} from './connectivity';
import {httpClient} from './httpClient';
import {setTokenStorage} from './tokenStore';

export const configureApi = (
  apiUrl: string,
  device: Pick<Device, 'connectivity' | 'secureStorage'>,
): Unsubscribe => {
  httpClient.defaults.baseURL = apiUrl;
  setTokenStorage(device.secureStorage);
  const stopMonitoring = monitorConnectivity(device.connectivity);
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopMonitoring();
    appStateSubscription.remove();
  };
};
