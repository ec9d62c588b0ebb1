import {useEffect} from 'react';
import {useGetAccount} from '../api/generated/accounts';
import {TRANSIENT_QUERY} from '../api/queryClient';
import {useSessionActions} from '../state/useSessionActions';

/** Loads the user's current memberships into the session, and returns a function to reload. */
export const useAccountRefresh = (): (() => Promise<unknown>) => {
  const {updateAccount} = useSessionActions();
  // A cached copy could be older than the session's.
  const {data: account, refetch} = useGetAccount({
    query: {...TRANSIENT_QUERY, gcTime: 0},
  });

  useEffect(() => {
    if (account) {
      updateAccount(account);
    }
  }, [account, updateAccount]);

  return refetch;
};
