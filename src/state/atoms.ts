import {atom, selector} from 'recoil';
import type {
  AccountRead,
  ErrorCode,
  MembershipRead,
} from '../api/generated/api.schemas';

export type AuthState =
  | {status: 'restoring'}
  /** `expiryCode` is set if the server ended the AuthSession. */
  | {status: 'unauthenticated'; expiryCode?: ErrorCode}
  | {status: 'authenticated'; account: AccountRead};

export const authStateAtom = atom<AuthState>({
  key: 'authState',
  default: {status: 'restoring'},
});

export const selectedMembershipIdAtom = atom<string | null>({
  key: 'selectedMembershipId',
  default: null,
});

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
