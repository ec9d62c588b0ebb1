import * as Keychain from 'react-native-keychain';
import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

it.each([
  [{service: 'token', username: 'token', password: 'secret'}, 'secret'],
  [false, null],
])('reads %j as %j', async (credentials, expected) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await secureStorage.getItem('token')).toBe(expected);
});

it('stores an item for this device only', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('replaces a Keystore entry that rejects a write', async () => {
  Keychain.setGenericPassword.mockRejectedValueOnce(new Error('Invalid key'));

  await secureStorage.setItem('token', 'secret');

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'token',
  });
  expect(Keychain.setGenericPassword).toHaveBeenCalledTimes(2);
});
