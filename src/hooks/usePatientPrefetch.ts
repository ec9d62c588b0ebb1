import {useIsRestoring, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {prefetchPatientLists} from '../api/patientPrefetch';
import {useMembership} from '../state/session';
import {useIsOnline} from './useIsOnline';

/** Fills a patient's offline cache when their membership opens, and after each reconnection. */
export const usePatientPrefetch = (): void => {
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const isOnline = useIsOnline();
  const {role} = useMembership();

  useEffect(() => {
    if (role === 'patient' && isOnline && !isRestoringCache) {
      prefetchPatientLists(queryClient);
    }
  }, [queryClient, role, isOnline, isRestoringCache]);
};
