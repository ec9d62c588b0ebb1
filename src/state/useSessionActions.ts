import {useMemo} from 'react';
import {useSetRecoilState} from 'recoil';
import {logOut} from '../api/generated/accounts';
import type {AccountRead, AuthResponse} from '../api/generated/api.schemas';
import {clearTokens, getTokens, saveTokens} from '../api/tokenStore';
import {useDevice} from '../context/DeviceContext';
import {authStateAtom, selectedMembershipIdAtom} from './atoms';
import {listDraftKeys} from './localData';

interface SessionActions {
  startSession(response: AuthResponse): Promise<void>;
  updateAccount(account: AccountRead): void;
  endSession(userId: string): Promise<void>;
}

export const useSessionActions = (): SessionActions => {
  const {keyValueStorage} = useDevice();
  const setAuthState = useSetRecoilState(authStateAtom);
  const setMembershipId = useSetRecoilState(selectedMembershipIdAtom);

  return useMemo(
    () => ({
      async startSession({user, memberships, ...tokens}) {
        await saveTokens(tokens);
        setAuthState({status: 'authenticated', account: {user, memberships}});
      },

      updateAccount(account) {
        // A response can arrive after its user's AuthSession has ended.
        setAuthState(state =>
          state.status === 'authenticated' &&
          state.account.user.id === account.user.id
            ? {...state, account}
            : state,
        );
      },

      async endSession(userId) {
        const tokens = getTokens();
        setAuthState({status: 'unauthenticated'});
        setMembershipId(null);
        await clearTokens();
        await keyValueStorage.removeMany(
          await listDraftKeys(keyValueStorage, userId),
        );
        if (tokens) {
          // Offline, the AuthSession expires on the server; its only token is already erased.
          await logOut({refreshToken: tokens.refreshToken}).catch(
            () => undefined,
          );
        }
      },
    }),
    [keyValueStorage, setAuthState, setMembershipId],
  );
};
