import * as Keychain from 'react-native-keychain';
import type {SecureStorage} from '../storage';

const writeItem = (key: string, value: string): Promise<unknown> =>
  Keychain.setGenericPassword(key, value, {
    service: key,
    // Not WHEN_UNLOCKED: a token refresh can finish just after the phone locks.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

const removeItem = async (key: string): Promise<void> => {
  await Keychain.resetGenericPassword({service: key});
};

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    try {
      await writeItem(key, value);
    } catch {
      // A corrupted Keystore key fails every write until the reset deletes it.
      await removeItem(key);
      await writeItem(key, value);
    }
  },
  removeItem,
};
