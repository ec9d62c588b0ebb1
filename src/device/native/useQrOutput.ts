/** iOS scans with AVFoundation. Metro picks useQrOutput.android.ts for Android. */
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would recreate the output, and with it the camera session.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export const useQrOutput = (onScan: (payload: string) => void): CameraOutput =>
  useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => {
      const payload = objects.find(isScannedCode)?.value;
      if (payload) {
        onScan(payload);
      }
    },
  });
