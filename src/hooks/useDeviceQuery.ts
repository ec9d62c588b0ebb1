import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {TRANSIENT_QUERY} from '../api/queryClient';

/** Reads a device setting, and reads it again whenever the app returns to the foreground. */
export const useDeviceQuery = <Value>(
  name: string,
  readValue: () => Promise<Value>,
): UseQueryResult<Value> =>
  useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['device', name],
    queryFn: readValue,
    networkMode: 'always',
  });
