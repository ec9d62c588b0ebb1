import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import type {PageTitleRead, TitleRead} from './generated/api.schemas';
import {
  getGetTitleTotalsQueryOptions,
  getListTitlesInfiniteQueryKey,
  getListTitlesInfiniteQueryOptions,
} from './generated/billing';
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

/** Returns the most recent copy of a title in the cached lists. */
export const findListedTitle = (
  queryClient: QueryClient,
  titleId: string,
): {data: TitleRead; dataUpdatedAt: number} | undefined =>
  queryClient
    .getQueriesData<InfiniteData<PageTitleRead>>({
      queryKey: getListTitlesInfiniteQueryKey(),
    })
    .flatMap(([queryKey, list]) => {
      const data = list?.pages
        .flatMap(page => page.items)
        .find(title => title.id === titleId);
      const state = queryClient.getQueryState(queryKey);
      return data && state ? [{data, dataUpdatedAt: state.dataUpdatedAt}] : [];
    })
    .sort((left, right) => right.dataUpdatedAt - left.dataUpdatedAt)[0];
