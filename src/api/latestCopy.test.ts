import {QueryClient} from '@tanstack/react-query';
import {selectLatestCopy} from './latestCopy';

const selectPlan = (planId: string, queryFields: object = {}) => {
  const queryClient = new QueryClient({
    defaultOptions: {queries: {gcTime: Infinity}},
  });
  const cacheList = (source: string, updatedAt: number) =>
    queryClient.setQueryData(
      ['plans', source],
      {pages: [{items: [{id: 'listed', source}]}]},
      {updatedAt},
    );
  cacheList('newer list', 20);
  cacheList('older list', 10);

  return selectLatestCopy(queryClient, ['plans'], planId, {
    data: undefined,
    dataUpdatedAt: 0,
    error: null,
    refetch: jest.fn(),
    ...queryFields,
  });
};

it.each([
  [15, 'newer list'],
  [25, 'query'],
])(
  'with a query updated at %i, selects the copy of the %s',
  (dataUpdatedAt, expected) => {
    const data = {id: 'listed', source: 'query'};

    expect(selectPlan('listed', {data, dataUpdatedAt}).data).toMatchObject({
      source: expected,
    });
  },
);

it("reports the time of the list's copy", () => {
  expect(selectPlan('listed').dataUpdatedAt).toBe(20);
});

it('has no data for an item that no list contains', () => {
  expect(selectPlan('unlisted').data).toBeUndefined();
});

it('has no data after a 404, although a list contains the item', () => {
  const error = {isAxiosError: true, response: {data: {code: 'not_found'}}};

  expect(selectPlan('listed', {error}).data).toBeUndefined();
});
