import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {
  type PropsWithChildren,
  type ReactNode,
  useLayoutEffect,
  useState,
} from 'react';
import {createCachePersistence} from '../api/cachePersistence';
import {createQueryClient} from '../api/queryClient';
import {type RequestScope, setRequestScope} from '../api/sendRequest';
import {useDevice} from '../context/DeviceContext';
import {getCacheKey} from './localData';

/** Gives one membership its request headers and its own cache. Key it by `membershipId`. */
const MembershipProvider = ({
  clinicId,
  membershipId,
  children,
}: PropsWithChildren<RequestScope>): ReactNode => {
  const {keyValueStorage} = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(() =>
    createCachePersistence(keyValueStorage, getCacheKey(membershipId)),
  );

  // A layout effect runs before the children's queries start.
  useLayoutEffect(() => {
    setRequestScope({clinicId, membershipId});
    persistence.setWritable(true);
    return () => {
      setRequestScope(null);
      persistence.setWritable(false);
      queryClient.clear();
    };
  }, [clinicId, membershipId, persistence, queryClient]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistence.options}>
      {children}
    </PersistQueryClientProvider>
  );
};

export default MembershipProvider;
