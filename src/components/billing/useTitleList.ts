import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {
  ListTitlesParams,
  PageTitleRead,
  TitleTotalsRead,
} from '../../api/generated/api.schemas';
import {
  useGetTitleTotals,
  useListTitlesInfinite,
} from '../../api/generated/billing';
import {PAGED_QUERY} from '../../api/queryClient';

type TitleListQuery = UseInfiniteQueryResult<
  InfiniteData<PageTitleRead>,
  unknown
>;

interface TitleList {
  /** Its `refetch` and `error` also cover the totals. */
  query: TitleListQuery;
  totals: TitleTotalsRead | undefined;
  isLoadingTotals: boolean;
}

/** The totals follow `params.patientId`, and ignore the status. */
export const useTitleList = (params?: ListTitlesParams): TitleList => {
  const query = useListTitlesInfinite(params, {query: PAGED_QUERY});
  const {refetch: refetchTitles} = query;
  const {
    data: totals,
    error: totalsError,
    isLoading: isLoadingTotals,
    refetch: refetchTotals,
  } = useGetTitleTotals(params && {patientId: params.patientId});
  const refetch = useCallback<TitleListQuery['refetch']>(
    async options => {
      const [result] = await Promise.all([
        refetchTitles(options),
        refetchTotals(options),
      ]);
      return result;
    },
    [refetchTitles, refetchTotals],
  );
  return {
    query: {
      ...query,
      refetch,
      error: query.error ?? totalsError,
    } as TitleListQuery,
    totals,
    isLoadingTotals,
  };
};
