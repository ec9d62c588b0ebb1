import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import CropPicker from 'react-native-image-crop-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-crop-picker', () => ({
  openCamera: jest.fn(),
  openPicker: jest.fn(),
  clean: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {PictureDir: '/app/Pictures'}, unlink: jest.fn()},
}));

beforeEach(() => jest.resetAllMocks());

it.each(['/app/photo.jpg', 'file:///app/photo.jpg'])(
  'converts the path %s to a URI',
  async path => {
    CropPicker.openPicker.mockResolvedValue([{path, mime: 'image/jpeg'}]);

    expect(await imagePicker.pickImages('library')).toEqual({
      status: 'picked',
      images: [{uri: 'file:///app/photo.jpg', mimeType: 'image/jpeg'}],
    });
  },
);

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'failed'],
])('converts %s to %s', async (code, status) => {
  CropPicker.openCamera.mockRejectedValue({code});

  expect(await imagePicker.pickImages('camera')).toEqual({status});
});

it.each([
  ['android', ['/app/Pictures']],
  ['ios', []],
])('deletes the temporary copies on %s', async (platform, expectedPaths) => {
  Platform.OS = platform;
  CropPicker.openCamera.mockResolvedValue({path: '/a.jpg', mime: 'image/jpeg'});
  await imagePicker.pickImages('camera');

  await imagePicker.deletePickedImages();

  expect(CropPicker.clean).toHaveBeenCalledTimes(1);
  expect(BlobUtil.fs.unlink.mock.calls.flat()).toEqual(expectedPaths);
});
