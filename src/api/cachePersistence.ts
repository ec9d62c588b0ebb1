/** The persisted part of the query cache, which is the app's offline mode. */
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {InfiniteData, Query} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type {KeyValueStorage} from '../device/storage';
import {getErrorCode} from './errors';
import {CACHE_MAX_AGE_MS} from './queryClient';

/** Android cannot read a stored value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 600_000;

/** A longer list would evict the others, and a launch would refetch each of its pages. */
const MAX_PAGE_COUNT = 10;

/** Increment when a response changes so that an older copy would render incorrectly. */
const CACHE_VERSION = '1';

type StoredQuery = PersistedClient['clientState']['queries'][number];

const shouldPersistQuery = ({state, meta}: Query): boolean =>
  state.data !== undefined &&
  !meta?.isTransient &&
  getErrorCode(state.error) !== 'not_found';

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  data instanceof Object && 'pageParams' in data;

const limitPages = (data: unknown): unknown =>
  isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;

const prepareQuery = (query: StoredQuery): StoredQuery => ({
  ...query,
  state: {
    ...query.state,
    data: limitPages(query.state.data),
    // The error of a failed refetch holds the request's headers, so it is not stored.
    status: 'success',
    error: null,
    fetchFailureReason: null,
  },
});

// The cache is written up to once a second, and unchanged data keeps its identity.
const queryLengths = new WeakMap<object, number>();

const measureQuery = (query: StoredQuery): number => {
  const data: object = Object(query.state.data);
  const length =
    queryLengths.get(data) ?? JSON.stringify(prepareQuery(query)).length;
  queryLengths.set(data, length);
  return length;
};

/** Keeps the most recently updated queries that fit in MAX_CACHE_LENGTH. */
export const serializeCache = (client: PersistedClient): string => {
  const newestFirst = [...client.clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const length = measureQuery(query);
    if (length <= remainingLength) {
      queries.push(prepareQuery(query));
      remainingLength -= length;
    }
  }
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
};

/** Expires each query by its own age. The library's `maxAge` covers only the whole cache. */
export const deserializeCache = (text: string): PersistedClient => {
  const client: PersistedClient = JSON.parse(text);
  const queries = client.clientState.queries.filter(
    ({state}) => Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS,
  );
  return {...client, clientState: {mutations: [], queries}};
};

interface CachePersistence {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Writes are throttled, so one could otherwise land after the cache was erased. */
  setWritable(isWritable: boolean): void;
}

export const createCachePersistence = (
  storage: KeyValueStorage,
  key: string,
): CachePersistence => {
  let isWritable = true;
  const persister = createAsyncStoragePersister({
    key,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: () => storage.getItem(key),
      removeItem: () => storage.removeItem(key),
      setItem: (_key, value) => isWritable && storage.setItem(key, value),
    },
  });
  return {
    options: {
      persister,
      maxAge: CACHE_MAX_AGE_MS,
      buster: CACHE_VERSION,
      dehydrateOptions: {shouldDehydrateQuery: shouldPersistQuery},
    },
    setWritable: value => {
      isWritable = value;
    },
  };
};
