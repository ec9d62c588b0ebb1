import {atom, selector} from 'recoil';
import type {
  AccountRead,
  ErrorCode,
  MembershipRead,
} from '../api/generated/api.schemas';
import type {BiometricOptIns} from './localData';

export type AuthState =
  | {status: 'restoring'}
  /** `expiryCode` and the user's `login` are set if the server ended the AuthSession. */
  | {status: 'unauthenticated'; expiryCode?: ErrorCode; login?: string}
  /** After a launch, until biometrics release the stored refresh token. */
  | {status: 'locked'; account: AccountRead}
  /** While `isRelocked`, the open screens stay mounted behind the login screen. */
  | {status: 'authenticated'; account: AccountRead; isRelocked?: boolean};

export const authStateAtom = atom<AuthState>({
  key: 'authState',
  default: {status: 'restoring'},
});

export const selectedMembershipIdAtom = atom<string | null>({
  key: 'selectedMembershipId',
  default: null,
});

export const biometricOptInsAtom = atom<BiometricOptIns>({
  key: 'biometricOptIns',
  default: {},
});

export const isAppActiveAtom = atom({key: 'isAppActive', default: true});

/** The selected membership, or the only one. */
export const activeMembershipSelector = selector<MembershipRead | null>({
  key: 'activeMembership',
  cachePolicy_UNSTABLE: {eviction: 'most-recent'},
  get: ({get}) => {
    const authState = get(authStateAtom);
    if (authState.status !== 'authenticated') {
      return null;
    }
    const {memberships} = authState.account;
    const selectedId = get(selectedMembershipIdAtom);
    return (
      memberships.find(
        ({id}) => id === selectedId || memberships.length === 1,
      ) ?? null
    );
  },
});
