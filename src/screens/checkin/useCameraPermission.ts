import {focusManager} from '@tanstack/react-query';
import {useCallback, useEffect, useState} from 'react';
import {useDevice} from '../../context/DeviceContext';
import type {PermissionStatus} from '../../device/permissions';

interface CameraPermission {
  /** Undefined while the system's prompt is open. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
}

/** Asks for the camera on mount, and notices a grant made in the system's settings. */
export const useCameraPermission = (): CameraPermission => {
  const {permissions} = useDevice();
  const [status, setStatus] = useState<PermissionStatus>();

  const requestPermission = useCallback(
    () => permissions.requestPermission('camera').then(setStatus),
    [permissions],
  );

  useEffect(() => {
    requestPermission();
    return focusManager.subscribe(async () => {
      // Any other result is ignored, because a check cannot report `blocked` on Android.
      if ((await permissions.checkPermission('camera')) === 'granted') {
        setStatus('granted');
      }
    });
  }, [permissions, requestPermission]);

  return {status, requestPermission};
};
