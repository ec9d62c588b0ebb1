import {RecoilRoot, useRecoilValue, useSetRecoilState} from 'recoil';
import type {AccountRead, MembershipRead} from '../api/generated/api.schemas';
import {
  activeMembershipSelector,
  type AuthState,
  authStateAtom,
  selectedMembershipIdAtom,
} from './atoms';

export const StateProvider = RecoilRoot;

export const useAuthState = (): AuthState => useRecoilValue(authStateAtom);

export const useAccount = (): AccountRead => {
  const authState = useAuthState();
  if (authState.status !== 'authenticated') {
    throw new Error(`useAccount called with status '${authState.status}'`);
  }
  return authState.account;
};

export const useOptionalMembership = (): MembershipRead | null =>
  useRecoilValue(activeMembershipSelector);

export const useMembership = (): MembershipRead => {
  const membership = useOptionalMembership();
  if (!membership) {
    throw new Error('useMembership called without an active membership');
  }
  return membership;
};

export const useSelectMembership = (): ((membershipId: string) => void) =>
  useSetRecoilState(selectedMembershipIdAtom);
