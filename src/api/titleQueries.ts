import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import type {TitleRead} from './generated/api.schemas';
import {
  getGetTitleTotalsQueryOptions,
  getListTitlesInfiniteQueryKey,
  getListTitlesInfiniteQueryOptions,
  useGetTitle,
} from './generated/billing';
import {type ItemQuery, selectLatestCopy} from './latestCopy';
import {PAGED_QUERY} from './queryClient';

/** Caches what My finances shows, so that it opens offline. */
export const prefetchPatientTitles = async (
  queryClient: QueryClient,
): Promise<void> => {
  await Promise.all([
    queryClient.prefetchInfiniteQuery(
      getListTitlesInfiniteQueryOptions(undefined, {query: PAGED_QUERY}),
    ),
    queryClient.prefetchQuery(getGetTitleTotalsQueryOptions()),
  ]);
};

export const useTitle = (titleId: string): ItemQuery<TitleRead> =>
  selectLatestCopy<TitleRead>(
    useQueryClient(),
    getListTitlesInfiniteQueryKey(),
    titleId,
    useGetTitle(titleId),
  );
