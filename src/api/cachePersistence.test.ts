import {DAY_MS} from '../utils/calendar';
import {
  deserializeCache,
  MAX_CACHE_LENGTH,
  serializeCache,
} from './cachePersistence';

const buildQuery = (queryHash, ageMs, state = {}) => ({
  queryHash,
  state: {data: 'rows', dataUpdatedAt: Date.now() - ageMs, ...state},
});

const serializeQueries = (...queries) =>
  serializeCache({clientState: {queries}});

const listRestoredHashes = (...queries) =>
  deserializeCache(serializeQueries(...queries)).clientState.queries.map(
    ({queryHash}) => queryHash,
  );

it('drops data older than 7 days', () => {
  const hashes = listRestoredHashes(
    buildQuery('recent', 6 * DAY_MS),
    buildQuery('old', 7 * DAY_MS),
  );

  expect(hashes).toEqual(['recent']);
});

it('evicts the oldest data when the cache is full', () => {
  const state = {data: 'x'.repeat(MAX_CACHE_LENGTH * 0.6)};

  const hashes = listRestoredHashes(
    buildQuery('old', 2000, state),
    buildQuery('recent', 1000, state),
  );

  expect(hashes).toEqual(['recent']);
});

it('stays within its limit with 10 MB of data', () => {
  const queries = Array.from({length: 100}, (_, index) =>
    buildQuery(`day ${index}`, index, {data: {notes: 'x'.repeat(100_000)}}),
  );

  expect(serializeQueries(...queries).length).toBeLessThan(600_000);
});

it('stores the first 10 pages of a list that is too long to fit', () => {
  const pages = Array(100).fill('x'.repeat(10_000));
  const data = {pages, pageParams: [...pages.keys()]};

  const text = serializeQueries(buildQuery('list', 0, {data}));

  expect(deserializeCache(text).clientState.queries[0].state.data).toEqual({
    pages: pages.slice(0, 10),
    pageParams: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
  });
});

it("does not store a failed request's token", () => {
  const error = {config: {headers: {Authorization: 'Bearer token'}}};

  const text = serializeQueries(
    buildQuery('failed', 0, {error, fetchFailureReason: error}),
  );

  expect(text).not.toContain('Bearer');
});
