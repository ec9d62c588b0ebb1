import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import {
  getListAnamnesesInfiniteQueryKey,
  getListAnamnesesInfiniteQueryOptions,
  useGetAnamnesis,
} from './generated/anamnesis';
import type {AnamnesisRead} from './generated/api.schemas';
import {type ItemQuery, selectLatestCopy} from './latestCopy';
import {PAGED_QUERY} from './queryClient';

/** Caches the signed-in patient's forms for offline use. */
export const prefetchPatientAnamneses = (
  queryClient: QueryClient,
): Promise<void> =>
  queryClient.prefetchInfiniteQuery(
    getListAnamnesesInfiniteQueryOptions({}, {query: PAGED_QUERY}),
  );

export const useAnamnesis = (responseId: string): ItemQuery<AnamnesisRead> =>
  selectLatestCopy<AnamnesisRead>(
    useQueryClient(),
    getListAnamnesesInfiniteQueryKey(),
    responseId,
    useGetAnamnesis(responseId),
  );
