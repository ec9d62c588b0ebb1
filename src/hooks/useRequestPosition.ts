import {useCallback} from 'react';
import {useDevice} from '../context/DeviceContext';
import type {LocationResult} from '../device/location';

/** Returns a function that asks for the location permission, then for a fresh position. */
export const useRequestPosition = (): (() => Promise<LocationResult>) => {
  const {permissions, location} = useDevice();

  return useCallback(async () => {
    const status = await permissions.requestPermission('location');
    if (status !== 'granted') {
      return {failure: status === 'unavailable' ? 'disabled' : 'denied'};
    }
    if (!(await permissions.isLocationPrecise())) {
      return {failure: 'approximate'};
    }
    return location.getCurrentPosition();
  }, [permissions, location]);
};
