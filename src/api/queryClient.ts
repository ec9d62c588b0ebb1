import {QueryClient} from '@tanstack/react-query';
import {DAY_MS, MINUTE_MS} from '../utils/calendar';

export const CACHE_MAX_AGE_MS = 7 * DAY_MS;

/** Options for a generated `use…Infinite` hook. */
export const PAGED_QUERY = {
  initialPageParam: undefined,
  getNextPageParam: (page: {nextCursor: string | null}): string | null =>
    page.nextCursor,
};

/** Options for data that is useless offline, such as slots and search results. */
export const TRANSIENT_QUERY = {gcTime: MINUTE_MS, meta: {isTransient: true}};

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // A connection error takes the app offline, and reconnecting refetches.
      queries: {gcTime: CACHE_MAX_AGE_MS, retry: false},
      // The default mode would queue a write while offline.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
