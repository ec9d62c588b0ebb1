import {AxiosError, type AxiosAdapter} from 'axios';
import type {FileLocation, FileStore} from '../device/files';
import {httpClient, REQUEST_TIMEOUT_MS} from './httpClient';
import {sendRequest} from './sendRequest';

// The FileStore discards an error's body, so its code is derived from the status.
const ERROR_CODES: Record<number, string> = {
  401: 'unauthenticated',
  404: 'not_found',
};

/**
 * Downloads an API `path` to `location` and returns the file's URI. The transfer is an axios
 * adapter, so token refresh and connection errors work as in any other request.
 */
export const downloadFile = (
  files: FileStore,
  path: string,
  location: FileLocation,
): Promise<string> => {
  const transferFile: AxiosAdapter = async config => {
    const {status, uri} = await files
      .downloadFile({
        ...location,
        url: httpClient.getUri(config),
        headers: config.headers.toJSON(true) as Record<string, string>,
        timeoutMs: REQUEST_TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      });
    const response = {status, statusText: '', headers: {}, config, data: uri};
    if (uri === null) {
      throw new AxiosError(
        `GET ${path} returned ${status}`,
        undefined,
        config,
        null,
        {
          ...response,
          data: {code: ERROR_CODES[status]},
        },
      );
    }
    return response;
  };
  return sendRequest<string>({url: path, adapter: transferFile});
};
