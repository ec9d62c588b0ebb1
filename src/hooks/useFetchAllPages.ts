import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';

/** Fetches the remaining pages of an infinite query in turn, and stops at an error. */
export const useFetchAllPages = ({
  data,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: UseInfiniteQueryResult<unknown, unknown>): void => {
  useEffect(() => {
    if (data && hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
};
