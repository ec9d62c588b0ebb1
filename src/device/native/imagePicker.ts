import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import CropPicker, {type Image} from 'react-native-image-crop-picker';
import type {ImagePicker, PickedImage} from '../files';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // Converts iOS's HEIC photos. On Android, the compression writes a JPEG.
  forceJpg: true,
  compressImageMaxWidth: 2560,
  compressImageMaxHeight: 2560,
  compressImageQuality: 0.85,
} as const;

/** iOS only. Android's photo picker has its own limit. */
const MAX_IMAGE_COUNT = 20;

const ERROR_STATUSES: Record<string, 'cancelled' | 'denied'> = {
  E_PICKER_CANCELLED: 'cancelled',
  E_NO_CAMERA_PERMISSION: 'denied',
  E_NO_LIBRARY_PERMISSION: 'denied',
};

let hasTemporaryFiles = false;

/** Android's `path` is a URI, and iOS's is a plain path. */
const convertImage = ({path, mime}: Image): PickedImage => ({
  uri: path.startsWith('/') ? `file://${path}` : path,
  mimeType: mime,
});

const openSource = async (source: 'camera' | 'library'): Promise<Image[]> =>
  source === 'camera'
    ? [await CropPicker.openCamera(PHOTO_OPTIONS)]
    : CropPicker.openPicker({
        ...PHOTO_OPTIONS,
        multiple: true,
        maxFiles: MAX_IMAGE_COUNT,
      });

export const imagePicker: ImagePicker = {
  async pickImages(source) {
    try {
      const images = await openSource(source);
      hasTemporaryFiles = true;
      return {status: 'picked', images: images.map(convertImage)};
    } catch (error) {
      const {code} = error as {code: string};
      return {status: ERROR_STATUSES[code] ?? 'failed'};
    }
  },

  async deletePickedImages() {
    // Before Android 11, clean() would prompt for the storage permission.
    if (!hasTemporaryFiles) {
      return;
    }
    hasTemporaryFiles = false;
    await Promise.allSettled([
      CropPicker.clean(),
      // Android writes photos to the app's private Pictures directory, which clean() skips.
      Platform.OS === 'android' &&
        BlobUtil.fs.unlink(BlobUtil.fs.dirs.PictureDir),
    ]);
  },
};
