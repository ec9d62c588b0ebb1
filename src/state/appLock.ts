/** The biometric lock, at launch and after a period in the background. */
import {useEffect, useEffectEvent, useRef} from 'react';
import {AppState, type AppStateStatus, Keyboard} from 'react-native';
import {useRecoilState, useRecoilValue, useSetRecoilState} from 'recoil';
import type {UserRead} from '../api/generated/api.schemas';
import {getTokens, restoreTokens} from '../api/tokenStore';
import {useDevice} from '../context/DeviceContext';
import {MINUTE_MS} from '../utils/calendar';
import {authStateAtom, biometricOptInsAtom, isAppActiveAtom} from './atoms';
import {type BiometricOptIns, saveBiometricOptIns} from './localData';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

export const isLockEnabled = (
  user: UserRead,
  optIns: BiometricOptIns,
): boolean => user.biometricEnabled && optIns[user.id] === true;

/** Returns the user whose session is waiting to be unlocked. */
export const useLockedUser = (): UserRead | null => {
  const authState = useRecoilValue(authStateAtom);
  return authState.status === 'locked' ||
    (authState.status === 'authenticated' && authState.isRelocked)
    ? authState.account.user
    : null;
};

export const useIsAppActive = (): boolean => useRecoilValue(isAppActiveAtom);

export const useBiometricOptIns = (): {
  optIns: BiometricOptIns;
  saveOptIn(userId: string, isOptedIn: boolean): Promise<void>;
} => {
  const {keyValueStorage} = useDevice();
  const [optIns, setOptIns] = useRecoilState(biometricOptInsAtom);
  return {
    optIns,
    saveOptIn(userId, isOptedIn) {
      const updatedOptIns = {...optIns, [userId]: isOptedIn};
      setOptIns(updatedOptIns);
      return saveBiometricOptIns(keyValueStorage, updatedOptIns);
    },
  };
};

/** Returns a function that releases the stored refresh token and opens its session. */
export const useUnlockSession = (): (() => Promise<void>) => {
  const setAuthState = useSetRecoilState(authStateAtom);
  return async () => {
    const hasTokens = getTokens() !== null || (await restoreTokens());
    setAuthState(state => {
      // The AuthSession can expire while the prompt is open.
      if (!('account' in state)) {
        return state;
      }
      return hasTokens
        ? {status: 'authenticated', account: state.account}
        : {status: 'unauthenticated', expiryCode: 'unauthenticated'};
    });
  };
};

/** Relocks a session that returns after LOCK_TIMEOUT_MS in the background. Mounted once. */
export const useBackgroundLock = (): void => {
  const optIns = useRecoilValue(biometricOptInsAtom);
  const setAuthState = useSetRecoilState(authStateAtom);
  const setIsAppActive = useSetRecoilState(isAppActiveAtom);
  const backgroundedAt = useRef<number | null>(null);

  const relockSession = (): void =>
    setAuthState(state =>
      state.status === 'authenticated' &&
      isLockEnabled(state.account.user, optIns)
        ? {...state, isRelocked: true}
        : state,
    );

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background') {
      backgroundedAt.current ??= Date.now();
    } else if (appState === 'active' && backgroundedAt.current !== null) {
      const elapsedMs = Date.now() - backgroundedAt.current;
      backgroundedAt.current = null;
      // A negative value means that the device's clock was set back.
      if (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0) {
        Keyboard.dismiss();
        relockSession();
      }
    }
    // Set in the same Recoil batch as the lock, so no frame shows the screens in between.
    setIsAppActive(appState === 'active');
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);
};
