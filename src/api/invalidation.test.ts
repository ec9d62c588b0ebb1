import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {invalidateAllQueries, registerFocusRefetch} from './invalidation';

const queryFn = jest.fn(async () => 'rows');
let queryClient;

const mountQuery = () => {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['rows'],
    queryFn,
    initialData: 'rows',
    refetchOnMount: false,
  });
  observer.subscribe(() => undefined);
  return observer.getCurrentResult();
};

beforeEach(() => {
  queryFn.mockClear();
  queryClient = new QueryClient();
});

afterEach(() => queryClient.clear());

it.each([
  ['a focused screen', [true], 1],
  ['a hidden screen', [false], 0],
  ['a hidden and a focused screen', [false, true], 1],
])(
  'refetches the query of %s (%j) %i times',
  async (_name, focusStates, expectedCount) => {
    focusStates.forEach(isFocused =>
      registerFocusRefetch(mountQuery().refetch, () => isFocused),
    );

    await invalidateAllQueries(queryClient);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);

it('refetches a query that no focus will refetch', async () => {
  const unregister = registerFocusRefetch(mountQuery().refetch, () => false);
  unregister();

  await invalidateAllQueries(queryClient);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it("restarts a hidden screen's request that is in flight", async () => {
  const {refetch} = mountQuery();
  registerFocusRefetch(refetch, () => false);
  refetch();

  await invalidateAllQueries(queryClient);

  expect(queryFn).toHaveBeenCalledTimes(2);
});
