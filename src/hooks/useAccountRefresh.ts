import {useEffect} from 'react';
import {useGetAccount} from '../api/generated/accounts';
import {TRANSIENT_QUERY} from '../api/queryClient';
import {useSessionActions} from '../state/useSessionActions';

/** Updates the session's user and memberships from the server, and returns the refetch. */
export const useAccountRefresh = (): (() => Promise<unknown>) => {
  const {updateAccount} = useSessionActions();
  // A cached response would overwrite a newer account.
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
