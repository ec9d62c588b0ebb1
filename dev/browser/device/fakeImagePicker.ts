import type {ImagePicker, ImagePickerResult} from '../../../src/device/files';
import {getDeviceSettings} from './deviceSettings';

const openFileDialog = (multiple: boolean): Promise<ImagePickerResult> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple,
    });
    input.oncancel = () => resolve({status: 'cancelled'});
    input.onchange = () =>
      resolve({
        status: 'picked',
        images: Array.from(input.files ?? [], file => ({
          uri: URL.createObjectURL(file),
          mimeType: file.type,
        })),
      });
    input.click();
  });

export const fakeImagePicker: ImagePicker = {
  async pickImages(source) {
    if (
      source === 'camera' &&
      getDeviceSettings().cameraPermission !== 'granted'
    ) {
      return {status: 'denied'};
    }
    return openFileDialog(source === 'library');
  },
  // The browser makes no temporary copies.
  deletePickedImages: async () => undefined,
};
