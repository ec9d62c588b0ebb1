import {useFocusEffect} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {useDevice} from '../../context/DeviceContext';
import type {LocationResult} from '../../device/location';
import {useRequestPosition} from '../../hooks/useRequestPosition';

interface LiveLocation {
  /** Undefined until the first result. */
  result: LocationResult | undefined;
  /** Asks for the permission if necessary, and for a fresh position. */
  refreshLocation(): Promise<LocationResult>;
}

/** Asks for the position on mount, and follows it while the screen is focused. */
export const useLiveLocation = (): LiveLocation => {
  const {location, permissions} = useDevice();
  const requestPosition = useRequestPosition();
  const [result, setResult] = useState<LocationResult>();
  const isPermitted =
    result !== undefined &&
    result.failure !== 'denied' &&
    result.failure !== 'approximate';

  const refreshLocation = useCallback(
    () =>
      requestPosition().then(freshResult => {
        setResult(freshResult);
        return freshResult;
      }),
    [requestPosition],
  );

  useEffect(() => {
    refreshLocation();
    // A prompt also takes the focus, so a request on every return would prompt in a loop.
    return focusManager.subscribe(async isFocused => {
      if (
        isFocused &&
        (await permissions.checkPermission('location')) === 'granted' &&
        (await permissions.isLocationPrecise())
      ) {
        refreshLocation();
      }
    });
  }, [permissions, refreshLocation]);

  useFocusEffect(
    useCallback(
      () => (isPermitted ? location.watchPosition(setResult) : undefined),
      [isPermitted, location],
    ),
  );

  return {result, refreshLocation};
};
