/** The app is online when the device has a network and the server answers. */
import {onlineManager} from '@tanstack/react-query';
import type {Connectivity, Unsubscribe} from '../device/system';
import {isConnectionError} from './errors';
import {httpClient} from './httpClient';

export const HEALTH_CHECK_INTERVAL_MS = 3_000;

export const monitorConnectivity = (
  connectivity: Connectivity,
): Unsubscribe => {
  let hasNetwork = true;
  let healthCheckTimer: ReturnType<typeof setInterval> | undefined;

  // The interceptor below handles both outcomes.
  const checkHealth = (): Promise<unknown> =>
    httpClient.get('/health').catch(() => undefined);

  const setServerReachable = (isReachable: boolean): void => {
    onlineManager.setOnline(hasNetwork && isReachable);
    clearInterval(healthCheckTimer);
    if (hasNetwork && !isReachable) {
      healthCheckTimer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    }
  };

  const interceptorId = httpClient.interceptors.response.use(
    response => {
      setServerReachable(true);
      return response;
    },
    (error: unknown) => {
      if (isConnectionError(error)) {
        setServerReachable(false);
      }
      throw error;
    },
  );

  const unsubscribe = connectivity.subscribe(isConnected => {
    hasNetwork = isConnected !== false;
    setServerReachable(true);
  });

  return () => {
    unsubscribe();
    httpClient.interceptors.response.eject(interceptorId);
    clearInterval(healthCheckTimer);
  };
};
