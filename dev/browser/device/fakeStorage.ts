import type {KeyValueStorage} from '../../../src/device/storage';

export const createFakeStorage = (prefix: string): KeyValueStorage => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
  removeMany: async keys =>
    keys.forEach(key => localStorage.removeItem(prefix + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
});
