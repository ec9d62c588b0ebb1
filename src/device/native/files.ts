import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import uuid from 'react-native-uuid';
import type {DownloadRequest, FileLocation, FileStore} from '../files';

const {fs} = BlobUtil;
// Backups skip the cache directory, and react-native-share's FileProvider can serve it.
const ROOT_PATH = `${fs.dirs.CacheDir}/downloads`;

const getDirectoryPath = (directory: string): string =>
  `${ROOT_PATH}/${directory}`;

const getFilePath = ({directory, fileName}: FileLocation): string =>
  `${getDirectoryPath(directory)}/${fileName.replaceAll('/', '-')}`;

const convertToUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Android rejects if `path` does not exist. */
const deletePath = (path: string): Promise<void> =>
  fs.unlink(path).catch(() => undefined);

/** Writes the response body to `path`, whatever the status, and returns the status. */
const fetchToPath = async (
  {url, headers, timeoutMs}: DownloadRequest,
  path: string,
): Promise<number> => {
  const task = BlobUtil.config({path}).fetch('GET', url, headers);
  // On Android, the library's own `timeout` covers only the connection of a download.
  const startTimer = () => setTimeout(() => task.cancel(), timeoutMs);
  let timer = startTimer();
  task.progress(() => {
    clearTimeout(timer);
    timer = startTimer();
  });
  try {
    return (await task).info().status;
  } finally {
    clearTimeout(timer);
  }
};

const deleteExpiredFiles = async (
  directoryPath: string,
  maxAgeMs: number,
): Promise<void> => {
  const entries = await fs.lstat(directoryPath).catch(() => []);
  await Promise.all(
    entries
      // Android returns `lastModified` as a string.
      .filter(({lastModified}) => Date.now() - Number(lastModified) > maxAgeMs)
      .map(({filename}) => deletePath(`${directoryPath}/${filename}`)),
  );
};

export const files: FileStore = {
  async downloadFile(request) {
    const directoryPath = getDirectoryPath(request.directory);
    const temporaryPath = `${directoryPath}/${uuid.v4()}.part`;
    const filePath = getFilePath(request);
    // mkdir rejects if the directory exists.
    await fs.mkdir(directoryPath).catch(() => undefined);
    try {
      const status = await fetchToPath(request, temporaryPath);
      if (status !== 200) {
        return {status, uri: null};
      }
      // iOS does not move a file over an existing one.
      await deletePath(filePath);
      await fs.mv(temporaryPath, filePath);
      return {status, uri: convertToUri(filePath)};
    } finally {
      await deletePath(temporaryPath);
    }
  },

  async findFileUri(location) {
    const filePath = getFilePath(location);
    return (await fs.exists(filePath)) ? convertToUri(filePath) : null;
  },

  async purgeFiles(retainedDirectories, maxAgeMs) {
    // ROOT_PATH does not exist before the first download.
    const directories = await fs.ls(ROOT_PATH).catch(() => []);
    await Promise.all(
      directories.map(directory =>
        retainedDirectories.includes(directory)
          ? deleteExpiredFiles(getDirectoryPath(directory), maxAgeMs)
          : deletePath(getDirectoryPath(directory)),
      ),
    );
  },

  async shareFile(uri, mimeType) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },

  // React Native's FormData reads `file:` and `data:` URIs itself. Android requires `type`,
  // and a part without `name` reaches the server as a text field.
  createUploadPart: async (uri, mimeType) =>
    ({
      uri,
      type: mimeType,
      name: mimeType.replace('/', '.'),
    }) as unknown as Blob,
};
