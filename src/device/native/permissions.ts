import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  type PermissionStatus as NativeStatus,
  openSettings,
  type Permission,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

const {ANDROID, IOS} = PERMISSIONS;

// Android grants the coarse permission with either accuracy.
const ANDROID_PERMISSIONS = {
  camera: ANDROID.CAMERA,
  location: ANDROID.ACCESS_COARSE_LOCATION,
};
const IOS_PERMISSIONS = {
  camera: IOS.CAMERA,
  location: IOS.LOCATION_WHEN_IN_USE,
};

const getNativePermission = (name: 'camera' | 'location'): Permission =>
  Platform.OS === 'android' ? ANDROID_PERMISSIONS[name] : IOS_PERMISSIONS[name];

const convertStatus = (status: NativeStatus): PermissionStatus =>
  status === 'limited' ? 'granted' : status;

const checkStatus = async (name: PermissionName): Promise<NativeStatus> =>
  name === 'notifications'
    ? (await checkNotifications()).status
    : check(getNativePermission(name));

const requestStatus = async (name: PermissionName): Promise<NativeStatus> => {
  if (name === 'notifications') {
    return (await requestNotifications(['alert', 'sound'])).status;
  }
  if (name === 'location' && Platform.OS === 'android') {
    // Android 12 and later offer precise location only if both are in one request.
    const statuses = await requestMultiple([
      ANDROID.ACCESS_COARSE_LOCATION,
      ANDROID.ACCESS_FINE_LOCATION,
    ]);
    return statuses[ANDROID.ACCESS_COARSE_LOCATION];
  }
  return request(getNativePermission(name));
};

export const permissions: Permissions = {
  checkPermission: name => checkStatus(name).then(convertStatus),
  requestPermission: name => requestStatus(name).then(convertStatus),
  async isLocationPrecise() {
    if (Platform.OS === 'android') {
      return (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted';
    }
    // iOS rejects the check while the location permission is not granted.
    return (await checkLocationAccuracy().catch(() => null)) === 'full';
  },
  openSettings: () => openSettings('application'),
};
