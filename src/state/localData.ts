/** What the app stores on the device for a user, and when that is erased. */
import type {AccountRead, MembershipRead} from '../api/generated/api.schemas';
import {CACHE_MAX_AGE_MS} from '../api/queryClient';
import type {Device} from '../device/Device';
import type {KeyValueStorage} from '../device/storage';

const SESSION_KEY = 'session';
const BIOMETRIC_OPT_INS_KEY = 'biometricOptIns';
const CACHE_PREFIX = 'cache/';

export interface StoredSession {
  account: AccountRead;
  membershipId: string | null;
}

/** Each user's answer on this device, by user id. A user who was never asked is absent. */
export type BiometricOptIns = Record<string, boolean>;

const getDraftPrefix = (userId: string): string => `draft/${userId}/`;

export const getCacheKey = (membershipId: string): string =>
  CACHE_PREFIX + membershipId;

export const getDraftKey = (membership: MembershipRead, name: string): string =>
  `${getDraftPrefix(membership.userId)}${membership.id}/${name}`;

export const getNotificationId = (membershipId: string, name: string): string =>
  `${membershipId}/${name}`;

const listKeys = async (
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

export const listDraftKeys = (
  storage: KeyValueStorage,
  userId: string,
): Promise<string[]> => listKeys(storage, getDraftPrefix(userId));

export const loadSession = async (
  storage: KeyValueStorage,
): Promise<StoredSession | null> =>
  JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');

export const saveSession = (
  storage: KeyValueStorage,
  session: StoredSession | null,
): Promise<void> => storage.setItem(SESSION_KEY, JSON.stringify(session));

export const loadBiometricOptIns = async (
  storage: KeyValueStorage,
): Promise<BiometricOptIns> =>
  JSON.parse((await storage.getItem(BIOMETRIC_OPT_INS_KEY)) ?? '{}');

export const saveBiometricOptIns = (
  storage: KeyValueStorage,
  optIns: BiometricOptIns,
): Promise<void> =>
  storage.setItem(BIOMETRIC_OPT_INS_KEY, JSON.stringify(optIns));

export const eraseCaches = async (storage: KeyValueStorage): Promise<void> =>
  storage.removeMany(await listKeys(storage, CACHE_PREFIX));

/**
 * Erases the caches, files and notifications of every membership outside `account`, and the
 * drafts of its user's ended memberships. Other users' drafts stay, because they outlive an expiry.
 */
export const purgeLocalData = async (
  {
    keyValueStorage,
    files,
    notifications,
  }: Pick<Device, 'keyValueStorage' | 'files' | 'notifications'>,
  account: AccountRead | null,
): Promise<void> => {
  const membershipIds = account?.memberships.map(({id}) => id) ?? [];
  const isOrphaned = (key: string): boolean =>
    !membershipIds.some(id => key.includes(id));
  const cacheKeys = await listKeys(keyValueStorage, CACHE_PREFIX);
  const draftKeys = account
    ? await listDraftKeys(keyValueStorage, account.user.id)
    : [];
  await keyValueStorage.removeMany(
    [...cacheKeys, ...draftKeys].filter(isOrphaned),
  );
  const notificationIds = await notifications.listNotificationIds();
  await notifications.cancelNotifications(notificationIds.filter(isOrphaned));
  await files.purgeFiles(membershipIds, CACHE_MAX_AGE_MS);
};
