import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  useQueryClient,
  type UseQueryResult,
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

/** Returns the most recently fetched copy of a plan in any cached list. */
const findListedPlan = (
  queryClient: QueryClient,
  planId: string,
): {plan: PlanRead; updatedAt: number} | undefined =>
  queryClient
    .getQueriesData<PlanPages>({queryKey: getListPlansInfiniteQueryKey()})
    .flatMap(([queryKey, data]) => {
      const plans = data?.pages.flatMap(page => page.items);
      const plan = plans?.find(({id}) => id === planId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return plan ? [{plan, updatedAt}] : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];

/** Starts from a list's copy, so that a listed plan opens at once, and offline. */
export const usePlan = (planId: string): UseQueryResult<PlanRead, unknown> => {
  const listed = findListedPlan(useQueryClient(), planId);
  return useGetPlan<PlanRead>(planId, {
    query: {initialData: listed?.plan, initialDataUpdatedAt: listed?.updatedAt},
  });
};
