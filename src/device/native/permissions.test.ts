import {Platform} from 'react-native';
import * as NativePermissions from 'react-native-permissions';
import {permissions} from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';

it.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'location', 'ios.permission.LOCATION_WHEN_IN_USE'],
])('on %s, requests %s as %s', async (platform, name, expected) => {
  Platform.OS = platform;
  NativePermissions.request.mockResolvedValue('blocked');

  expect(await permissions.requestPermission(name)).toBe('blocked');
  expect(NativePermissions.request).toHaveBeenLastCalledWith(expected);
});

it('requests both location accuracies together on Android', async () => {
  Platform.OS = 'android';

  await permissions.requestPermission('location');

  expect(NativePermissions.requestMultiple).toHaveBeenLastCalledWith([
    COARSE,
    FINE,
  ]);
});

it("reports Android's approximate location as granted but imprecise", async () => {
  Platform.OS = 'android';
  const statuses = {[COARSE]: 'granted', [FINE]: 'denied'};
  NativePermissions.requestMultiple.mockResolvedValue(statuses);
  NativePermissions.check.mockImplementation(async name => statuses[name]);

  expect(await permissions.requestPermission('location')).toBe('granted');
  expect(await permissions.isLocationPrecise()).toBe(false);
});

it.each([
  ['full', true],
  ['reduced', false],
])("converts iOS's %s accuracy to %s", async (accuracy, expected) => {
  Platform.OS = 'ios';
  NativePermissions.checkLocationAccuracy.mockResolvedValue(accuracy);

  expect(await permissions.isLocationPrecise()).toBe(expected);
});

it('reports an imprecise location on iOS before the permission is granted', async () => {
  Platform.OS = 'ios';
  NativePermissions.checkLocationAccuracy.mockRejectedValue({
    code: 'cannot_check_location_accuracy',
  });

  expect(await permissions.isLocationPrecise()).toBe(false);
});

it('unwraps the status of the notification permission', async () => {
  NativePermissions.checkNotifications.mockResolvedValue({
    status: 'denied',
    settings: {},
  });

  expect(await permissions.checkPermission('notifications')).toBe('denied');
});
