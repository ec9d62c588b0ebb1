import {
  type InfiniteData,
  keepPreviousData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import type {PagePatientRead} from '../../api/generated/api.schemas';
import {useListPatientsInfinite} from '../../api/generated/patients';
import {PAGED_QUERY, TRANSIENT_QUERY} from '../../api/queryClient';
import {useIsOnline} from '../../hooks/useIsOnline';

const DEBOUNCE_MS = 200;
const PAGE_SIZE = 30;

/** Lists the patients who match `searchText`, and keeps the last result while the next loads. */
export const usePatientSearch = (
  searchText: string,
  isArchived = false,
): UseInfiniteQueryResult<InfiniteData<PagePatientRead>, unknown> => {
  const isOnline = useIsOnline();
  const [query] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  return useListPatientsInfinite<InfiniteData<PagePatientRead>>(
    {query, isArchived, limit: PAGE_SIZE},
    {
      query: {
        ...PAGED_QUERY,
        ...(query ? TRANSIENT_QUERY : {}),
        // Offline, the last result would pass for the result of the new search.
        placeholderData: isOnline ? keepPreviousData : undefined,
      },
    },
  );
};
