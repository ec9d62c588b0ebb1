/** Android scans with ML Kit, whose package is not linked on iOS. */
import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output, and with it the camera session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export const useQrOutput = (onScan: (payload: string) => void): CameraOutput =>
  useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    // Called for every frame, also with no barcode.
    onBarcodeScanned: ([barcode]) => {
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    // An error concerns one frame, and the next frame is scanned anyway.
    onError: () => undefined,
  });
