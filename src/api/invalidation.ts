import type {Query, QueryClient} from '@tanstack/react-query';
import type {Unsubscribe} from '../device/system';

type Refetch = () => unknown;

const focusChecks = new Map<Refetch, () => boolean>();

/** Declares that a screen calls its query's `refetch` whenever `isFocused` becomes true. */
export const registerFocusRefetch = (
  refetch: Refetch,
  isFocused: () => boolean,
): Unsubscribe => {
  focusChecks.set(refetch, isFocused);
  return () => {
    focusChecks.delete(refetch);
  };
};

// A response that is in flight may predate the change, and a focus would not restart it.
const canWaitForFocus = ({state, observers}: Query): boolean =>
  state.fetchStatus === 'idle' &&
  observers.every(({refetch}) => focusChecks.get(refetch)?.() === false);

/** Marks every query as stale, and refetches the mounted ones that cannot wait for a focus. */
export const invalidateAllQueries = (
  queryClient: QueryClient,
): Promise<void> => {
  queryClient.invalidateQueries({refetchType: 'none'});
  return queryClient.refetchQueries({
    type: 'active',
    predicate: query => !canWaitForFocus(query),
  });
};
