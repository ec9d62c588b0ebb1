import {useEffect} from 'react';
import {useRecoilState, useSetRecoilState} from 'recoil';
import {subscribeToAuthEvents} from '../api/tokenRefresh';
import {restoreTokens} from '../api/tokenStore';
import {useDevice} from '../context/DeviceContext';
import type {KeyValueStorage} from '../device/storage';
import {i18n} from '../i18n/i18n';
import {findSupportedLocale} from '../i18n/locales';
import {authStateAtom, selectedMembershipIdAtom} from './atoms';
import {
  loadSession,
  purgeLocalData,
  saveSession,
  type StoredSession,
} from './localData';
import {useOptionalMembership} from './session';
import {useSessionActions} from './useSessionActions';

// The iOS Keychain outlives an uninstall, so a token without a stored session is ignored.
const restoreSession = async (
  storage: KeyValueStorage,
): Promise<StoredSession | null> => {
  const session = await loadSession(storage);
  return session && (await restoreTokens()) ? session : null;
};

/** Keeps the session in step with the device's storage and the server. Mounted once. */
export const useSessionLifecycle = (): void => {
  const device = useDevice();
  const [authState, setAuthState] = useRecoilState(authStateAtom);
  const setMembershipId = useSetRecoilState(selectedMembershipIdAtom);
  const membershipId = useOptionalMembership()?.id ?? null;
  const {updateAccount} = useSessionActions();
  const isRestoring = authState.status === 'restoring';
  const account =
    authState.status === 'authenticated' ? authState.account : null;
  const userLocale = account?.user.locale;

  useEffect(() => {
    restoreSession(device.keyValueStorage)
      // An unreadable Keystore entry must lead to the password, not to a stuck splash.
      .catch(() => null)
      .then(session => {
        setMembershipId(session?.membershipId ?? null);
        setAuthState(
          session
            ? {status: 'authenticated', account: session.account}
            : {status: 'unauthenticated'},
        );
      });
  }, [device, setAuthState, setMembershipId]);

  useEffect(
    () =>
      subscribeToAuthEvents(event => {
        if (event.type === 'refreshed') {
          updateAccount(event.account);
        } else {
          setAuthState({status: 'unauthenticated', expiryCode: event.code});
        }
      }),
    [setAuthState, updateAccount],
  );

  useEffect(() => {
    if (!isRestoring) {
      saveSession(device.keyValueStorage, account && {account, membershipId});
      purgeLocalData(device, account);
    }
  }, [device, isRestoring, account, membershipId]);

  // An only membership stays active when the account gains a second one.
  useEffect(() => {
    if (membershipId) {
      setMembershipId(membershipId);
    }
  }, [membershipId, setMembershipId]);

  useEffect(() => {
    i18n.changeLanguage(
      userLocale ?? findSupportedLocale(device.locale.getLanguageCodes()),
    );
  }, [device, userLocale]);
};
