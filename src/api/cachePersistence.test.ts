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

it("does not store a failed request's token", () => {
  const error = {config: {headers: {Authorization: 'Bearer token'}}};

  const text = serializeQueries(
    buildQuery('failed', 0, {error, fetchFailureReason: error}),
  );

  expect(text).not.toContain('Bearer');
});
