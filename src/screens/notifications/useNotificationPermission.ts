import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../../context/DeviceContext';
import type {PermissionStatus} from '../../device/permissions';
import {useDeviceQuery} from '../../hooks/useDeviceQuery';

const PROMPTED_KEY = 'hasPromptedForNotifications';

interface NotificationPermission {
  /** Undefined until the device has answered. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<PermissionStatus>;
}

export const useNotificationPermission = (): NotificationPermission => {
  const {permissions} = useDevice();
  const {data, refetch} = useDeviceQuery('notificationPermission', () =>
    permissions.checkPermission('notifications'),
  );
  return {
    status: data,
    async requestPermission() {
      const status = await permissions.requestPermission('notifications');
      await refetch();
      return status;
    },
  };
};

/** Shows the system's prompt once for each installation. After that, only the inbox asks. */
export const useInitialPermissionPrompt = (): void => {
  const {keyValueStorage} = useDevice();
  const {requestPermission} = useNotificationPermission();

  const promptOnce = useEffectEvent(async () => {
    if (!(await keyValueStorage.getItem(PROMPTED_KEY))) {
      await keyValueStorage.setItem(PROMPTED_KEY, 'true');
      await requestPermission();
    }
  });

  useEffect(() => {
    promptOnce();
  }, []);
};
