import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {downloadFile} from '../api/downloadFile';
import {TRANSIENT_QUERY} from '../api/queryClient';
import {useDevice} from '../context/DeviceContext';
import {useMembership} from '../state/session';

/** Returns the local URI of the image at an API `path`, downloading it on first use. */
export const useImageFile = (
  path: string,
  extension: 'jpg' | 'png',
): UseQueryResult<string> => {
  const {files} = useDevice();
  const location = {
    directory: useMembership().id,
    fileName: `${path.slice(1).replace(/\//g, '-')}.${extension}`,
  };
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: [path],
    queryFn: async () =>
      (await files.findFileUri(location)) ??
      downloadFile(files, path, location),
    // A stored file opens offline. An image never changes, so only a failure is fetched again.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: ({state}) => (state.data ? 'static' : 0),
  });
};
