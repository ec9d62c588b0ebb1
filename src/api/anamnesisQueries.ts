import {
  type InfiniteData,
  type QueryClient,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  getListAnamnesesInfiniteQueryKey,
  getListAnamnesesInfiniteQueryOptions,
  useGetAnamnesis,
} from './generated/anamnesis';
import type {AnamnesisRead, PageAnamnesisRead} from './generated/api.schemas';
import {PAGED_QUERY} from './queryClient';

/** Caches the signed-in patient's forms for offline use. */
export const prefetchPatientAnamneses = (
  queryClient: QueryClient,
): Promise<void> =>
  queryClient.prefetchInfiniteQuery(
    getListAnamnesesInfiniteQueryOptions({}, {query: PAGED_QUERY}),
  );

/** Starts from a list's copy, so that a listed form opens at once, and offline. */
export const useAnamnesis = (
  responseId: string,
): UseQueryResult<AnamnesisRead, unknown> => {
  const queryClient = useQueryClient();
  const [initialOptions] = queryClient
    .getQueriesData<InfiniteData<PageAnamnesisRead>>({
      queryKey: getListAnamnesesInfiniteQueryKey(),
    })
    .flatMap(([queryKey, data]) =>
      (data?.pages ?? [])
        .flatMap(page => page.items)
        .filter(({id}) => id === responseId)
        .map(response => ({
          initialData: response,
          initialDataUpdatedAt:
            queryClient.getQueryState(queryKey)?.dataUpdatedAt,
        })),
    );
  return useGetAnamnesis<AnamnesisRead>(responseId, {query: initialOptions});
};
