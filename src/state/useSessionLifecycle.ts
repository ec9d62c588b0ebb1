import {useEffect, useLayoutEffect} from 'react';
import {useRecoilState, useSetRecoilState} from 'recoil';
import {subscribeToAuthEvents} from '../api/tokenRefresh';
import {restoreTokens} from '../api/tokenStore';
import {useDevice} from '../context/DeviceContext';
import {i18n} from '../i18n/i18n';
import {findSupportedLocale} from '../i18n/locales';
import {isLockEnabled, useLockedUser} from './appLock';
import {
  type AuthState,
  authStateAtom,
  biometricOptInsAtom,
  selectedMembershipIdAtom,
} from './atoms';
import {
  type BiometricOptIns,
  loadBiometricOptIns,
  loadSession,
  purgeLocalData,
  saveSession,
  type StoredSession,
} from './localData';
import {useOptionalMembership} from './session';
import {useSessionActions} from './useSessionActions';

const restoreAuthState = async (
  session: StoredSession | null,
  optIns: BiometricOptIns,
): Promise<AuthState> => {
  if (session && isLockEnabled(session.account.user, optIns)) {
    return {status: 'locked', account: session.account};
  }
  // The iOS Keychain outlives an uninstall, so a token without a stored session is ignored.
  return session && (await restoreTokens())
    ? {status: 'authenticated', account: session.account}
    : {status: 'unauthenticated'};
};

/** Keeps the session in step with the device's storage and the server. Mounted once. */
export const useSessionLifecycle = (): void => {
  const device = useDevice();
  const [authState, setAuthState] = useRecoilState(authStateAtom);
  const setMembershipId = useSetRecoilState(selectedMembershipIdAtom);
  const setOptIns = useSetRecoilState(biometricOptInsAtom);
  const membershipId = useOptionalMembership()?.id ?? null;
  const {updateAccount} = useSessionActions();
  const isRestoring =
    authState.status === 'restoring' || authState.status === 'locked';
  const account =
    authState.status === 'authenticated' ? authState.account : null;
  const lockedUser = useLockedUser();
  const userLocale = (lockedUser ?? account?.user)?.locale;

  useEffect(() => {
    const restoreState = async (): Promise<void> => {
      const session = await loadSession(device.keyValueStorage);
      const optIns = await loadBiometricOptIns(device.keyValueStorage);
      setMembershipId(session?.membershipId ?? null);
      setOptIns(optIns);
      setAuthState(await restoreAuthState(session, optIns));
    };
    // Unreadable storage must lead to the password, not to a stuck splash.
    restoreState().catch(() => setAuthState({status: 'unauthenticated'}));
  }, [device, setAuthState, setMembershipId, setOptIns]);

  useEffect(
    () =>
      subscribeToAuthEvents(event => {
        if (event.type === 'refreshed') {
          updateAccount(event.account);
        } else {
          setAuthState(state => ({
            status: 'unauthenticated',
            expiryCode: event.code,
            login: 'account' in state ? state.account.user.login : undefined,
          }));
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

  // A layout effect sets the language before the login screen opens the biometric prompt.
  useLayoutEffect(() => {
    i18n.changeLanguage(
      userLocale ?? findSupportedLocale(device.locale.getLanguageCodes()),
    );
  }, [device, userLocale]);
};
