import {act, render, renderHook} from '@testing-library/react-native';
import {Camera, useObjectOutput} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';
import QrScanner from './QrScanner';
import {useQrOutput as useAndroidQrOutput} from './useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  useObjectOutput: jest.fn(),
  isScannedCode: object => 'value' in object,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onScan = jest.fn();
const onError = jest.fn();
const getCameraProps = () => Camera.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  render(<QrScanner isActive isTorchOn onScan={onScan} onError={onError} />);
});

it('reports each iOS frame that has a readable code', () => {
  const frames = [
    [],
    [{value: 'code'}],
    [{value: undefined}],
    [{value: 'code'}],
  ];

  frames.forEach(useObjectOutput.mock.lastCall[0].onObjectsScanned);

  expect(onScan.mock.calls).toEqual([['code'], ['code']]);
});

it('reports each Android frame that has a readable code', () => {
  const frames = [[], [{rawValue: 'code'}], [{}], [{rawValue: 'code'}]];
  renderHook(() => useAndroidQrOutput(onScan));

  frames.forEach(useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned);

  expect(onScan.mock.calls).toEqual([['code'], ['code']]);
});

it('sets the torch only once the camera runs', () => {
  expect(getCameraProps().torchMode).toBeUndefined();

  act(getCameraProps().onStarted);

  expect(getCameraProps().torchMode).toBe('on');
});

it('reports a camera that fails to start', () => {
  getCameraProps().onError(new Error('No back camera'));

  expect(onError).toHaveBeenCalledTimes(1);
});

it('ignores a torch error of a running camera', () => {
  act(getCameraProps().onStarted);

  getCameraProps().onError(new Error('No flash unit'));

  expect(onError).not.toHaveBeenCalled();
});
