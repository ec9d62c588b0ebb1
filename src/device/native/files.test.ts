import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {files} from './files';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-blob-util', () => ({fs: {dirs: {CacheDir: '/cache'}}}));
jest.useFakeTimers();

const FILE_PATH = '/cache/downloads/member/Orçamento #1.pdf';
const FILE_URI = 'file:///cache/downloads/member/Or%C3%A7amento%20%231.pdf';
const REQUEST = {
  directory: 'member',
  fileName: 'Orçamento #1.pdf',
  url: 'https://api.example.com/documents/1/pdf',
  headers: {Authorization: 'Bearer token'},
  timeoutMs: 10_000,
};

const fetchFile = jest.fn();
let disk;

/** Like the library, writes the body to the configured path whatever the status. */
const mockResponse = (body, status?) => {
  BlobUtil.config = ({path}) => {
    disk[path] = body;
    let cancel;
    const task = new Promise((resolve, reject) => {
      cancel = () => reject(new Error('canceled'));
      if (status) {
        resolve({info: () => ({status})});
      }
    });
    return {
      fetch: fetchFile.mockReturnValue(
        Object.assign(task, {cancel, progress: jest.fn()}),
      ),
    };
  };
};

beforeEach(() => {
  disk = {[FILE_PATH]: 'old'};
  Object.assign(BlobUtil.fs, {
    mkdir: jest.fn().mockRejectedValue({code: 'EEXIST'}),
    exists: async path => path in disk,
    unlink: jest.fn(async path => Reflect.deleteProperty(disk, path)),
    async mv(sourcePath, targetPath) {
      if (targetPath in disk) {
        throw new Error('An item with the same name already exists.');
      }
      disk[targetPath] = disk[sourcePath];
      Reflect.deleteProperty(disk, sourcePath);
    },
  });
});

it('replaces an existing file with an authenticated download', async () => {
  mockResponse('new', 200);

  expect(await files.downloadFile(REQUEST)).toEqual({
    status: 200,
    uri: FILE_URI,
  });
  expect(fetchFile).toHaveBeenLastCalledWith('GET', REQUEST.url, {
    Authorization: 'Bearer token',
  });
  expect(disk).toEqual({[FILE_PATH]: 'new'});
});

it('keeps an existing file if the server rejects the download', async () => {
  mockResponse('{"code": "unauthenticated"}', 401);

  expect(await files.downloadFile(REQUEST)).toEqual({status: 401, uri: null});
  expect(disk).toEqual({[FILE_PATH]: 'old'});
});

it('keeps an existing file if the download stalls', async () => {
  mockResponse('partial');

  const outcome = files.downloadFile(REQUEST).catch(error => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await outcome).toBe('canceled');
  expect(disk).toEqual({[FILE_PATH]: 'old'});
});

it.each([
  ['Orçamento #1.pdf', FILE_URI],
  ['missing.pdf', null],
])('finds %s at %s', async (fileName, expected) => {
  expect(await files.findFileUri({directory: 'member', fileName})).toBe(
    expected,
  );
});

it('purges other directories and expired files', async () => {
  BlobUtil.fs.ls = async () => ['member', 'ended'];
  BlobUtil.fs.lstat = async () => [
    {filename: 'expired.pdf', lastModified: String(Date.now() - 1001)},
    {filename: 'recent.pdf', lastModified: String(Date.now() - 999)},
  ];

  await files.purgeFiles(['member'], 1000);

  expect(BlobUtil.fs.unlink.mock.calls.flat().sort()).toEqual([
    '/cache/downloads/ended',
    '/cache/downloads/member/expired.pdf',
  ]);
});

it('does not treat a dismissed share sheet as an error', async () => {
  await files.shareFile(FILE_URI, 'application/pdf');

  expect(Share.open).toHaveBeenCalledWith({
    url: FILE_URI,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it("gives React Native's FormData a data URI as a file part", async () => {
  const {default: NativeFormData} = jest.requireActual(
    'react-native/Libraries/Network/FormData',
  );
  const formData = new NativeFormData();

  formData.append(
    'image',
    await files.createUploadPart('data:image/png;base64,AAAA', 'image/png'),
  );

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'data:image/png;base64,AAAA',
      headers: {
        'content-disposition': 'form-data; name="image"; filename="image.png"',
        'content-type': 'image/png',
      },
    },
  ]);
});
