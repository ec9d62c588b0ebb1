import {type FC, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';
import type {QrScannerProps} from '../views';
import {useQrOutput} from './useQrOutput';

const QrScanner: FC<QrScannerProps> = ({
  isActive,
  isTorchOn,
  onScan,
  onError,
}) => {
  const output = useQrOutput(onScan);
  const [status, setStatus] = useState<'starting' | 'running' | 'stopped'>(
    'starting',
  );
  const torchMode = isTorchOn ? 'on' : 'off';

  // Later errors, such as a missing torch, leave the camera usable.
  const reportStartError = (): void => {
    if (status === 'starting') {
      onError();
    }
  };

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[output]}
      // Android rejects a torch command while the camera is not running.
      torchMode={status === 'running' ? torchMode : undefined}
      onStarted={() => setStatus('running')}
      onStopped={() =>
        setStatus(current => (current === 'running' ? 'stopped' : current))
      }
      onError={reportStartError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default QrScanner;
