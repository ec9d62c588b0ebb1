import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import type {
  ListPlansParams,
  PagePlanRead,
  PlanRead,
} from './generated/api.schemas';
import {
  getListPlansInfiniteQueryKey,
  getListPlansInfiniteQueryOptions,
  useGetPlan,
  useListPlansInfinite,
} from './generated/plans';
import {type ItemQuery, selectLatestCopy} from './latestCopy';
import {PAGED_QUERY} from './queryClient';

type PlanPages = InfiniteData<PagePlanRead>;

// A listed plan carries its items and titles, so pages are small.
const PAGE_SIZE = 20;

export const usePlanList = (
  filters: ListPlansParams = {},
): UseInfiniteQueryResult<PlanPages, unknown> =>
  useListPlansInfinite<PlanPages>(
    {limit: PAGE_SIZE, ...filters},
    {query: PAGED_QUERY},
  );

/** Caches the signed-in patient's plans for offline use. */
export const prefetchPatientPlans = (queryClient: QueryClient): Promise<void> =>
  queryClient.prefetchInfiniteQuery(
    getListPlansInfiniteQueryOptions({limit: PAGE_SIZE}, {query: PAGED_QUERY}),
  );

export const usePlan = (planId: string): ItemQuery<PlanRead> =>
  selectLatestCopy<PlanRead>(
    useQueryClient(),
    getListPlansInfiniteQueryKey(),
    planId,
    useGetPlan(planId),
  );
