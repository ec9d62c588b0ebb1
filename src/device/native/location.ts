import type {LocationProvider, LocationResult} from '../location';
import {subscribeToPositions} from './positionUpdates';

const TIMEOUT_MS = 15_000;
/** The first position is often a cell-tower estimate, which Wi-Fi or GPS then refines. */
const SETTLED_ACCURACY_M = 100;

export const location: LocationProvider = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      let latestResult: LocationResult = {failure: 'timeout'};
      const finishRequest = (): void => {
        clearTimeout(timer);
        unsubscribe();
        resolve(latestResult);
      };
      const timer = setTimeout(finishRequest, TIMEOUT_MS);
      const unsubscribe = subscribeToPositions(result => {
        latestResult = result;
        if (result.failure || result.position.accuracyM <= SETTLED_ACCURACY_M) {
          finishRequest();
        }
      });
    }),

  watchPosition(listener) {
    const timer = setTimeout(() => listener({failure: 'timeout'}), TIMEOUT_MS);
    const unsubscribe = subscribeToPositions(result => {
      clearTimeout(timer);
      listener(result);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
};
