/** Files live in the browser's CacheStorage, one cache for each directory. */
import type {FileLocation, FileStore} from '../../../src/device/files';
import {updateDeviceSettings} from './deviceSettings';

const findFileUri = async ({
  directory,
  fileName,
}: FileLocation): Promise<string | null> => {
  const response = await caches.match(encodeURIComponent(fileName), {
    cacheName: directory,
  });
  return response ? URL.createObjectURL(await response.blob()) : null;
};

export const fakeFiles: FileStore = {
  findFileUri,

  async downloadFile({url, headers, timeoutMs, ...location}) {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      return {status: response.status, uri: null};
    }
    const cache = await caches.open(location.directory);
    await cache.put(encodeURIComponent(location.fileName), response);
    return {status: response.status, uri: await findFileUri(location)};
  },

  async purgeFiles(retainedDirectories) {
    const directories = await caches.keys();
    await Promise.all(
      directories
        .filter(name => !retainedDirectories.includes(name))
        .map(name => caches.delete(name)),
    );
  },

  shareFile: async uri => updateDeviceSettings({lastSharedUri: uri}),

  createUploadPart: async uri => (await fetch(uri)).blob(),
};
