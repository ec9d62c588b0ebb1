import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../../src/device/permissions';
import {getDeviceSettings, updateDeviceSettings} from './deviceSettings';

const getStatus = async (name: PermissionName): Promise<PermissionStatus> =>
  getDeviceSettings()[`${name}Permission`];

export const fakePermissions: Permissions = {
  checkPermission: getStatus,
  requestPermission: getStatus,
  isLocationPrecise: async () => getDeviceSettings().isLocationPrecise,
  // Acts as a user who grants everything in the settings and returns to the app.
  async openSettings() {
    updateDeviceSettings({
      cameraPermission: 'granted',
      locationPermission: 'granted',
      notificationsPermission: 'granted',
      isLocationPrecise: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
