import type {
  InfiniteData,
  QueryClient,
  QueryKey,
  RefetchOptions,
} from '@tanstack/react-query';
import {getErrorCode} from './errors';

export interface ItemQuery<Item> {
  data: Item | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch(options?: RefetchOptions): Promise<unknown>;
}

/**
 * Returns an item's query with the most recent copy of the item: its own, or that of a cached list
 * under `listQueryKey`. A listed item therefore opens at once, and offline. A 404 removes `data`.
 */
export const selectLatestCopy = <Item extends {id: string}>(
  queryClient: QueryClient,
  listQueryKey: QueryKey,
  itemId: string,
  {data, dataUpdatedAt, error, refetch}: ItemQuery<Item>,
): ItemQuery<Item> => {
  if (getErrorCode(error) === 'not_found') {
    return {data: undefined, dataUpdatedAt, error, refetch};
  }
  let latestCopy = {data, dataUpdatedAt};
  const lists = queryClient.getQueriesData<InfiniteData<{items: Item[]}>>({
    queryKey: listQueryKey,
  });
  for (const [queryKey, list] of lists) {
    const listUpdatedAt =
      queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    const item = list?.pages
      .flatMap(page => page.items)
      .find(({id}) => id === itemId);
    if (item && listUpdatedAt > latestCopy.dataUpdatedAt) {
      latestCopy = {data: item, dataUpdatedAt: listUpdatedAt};
    }
  }
  return {...latestCopy, error, refetch};
};
