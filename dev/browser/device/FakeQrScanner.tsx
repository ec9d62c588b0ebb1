import {type FC, useEffect, useEffectEvent} from 'react';
import type {QrScannerProps} from '../../../src/device/views';
import {getDeviceSettings} from './deviceSettings';

const FRAME_INTERVAL_MS = 100;

const FakeQrScanner: FC<QrScannerProps> = ({isActive, isTorchOn, onScan}) => {
  const scanFrame = useEffectEvent(() => {
    const {qrPayload} = getDeviceSettings();
    if (isActive && qrPayload) {
      onScan(qrPayload);
    }
  });

  useEffect(() => {
    const timer = setInterval(() => scanFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const background = `radial-gradient(${isTorchOn ? '#8a9598' : '#3d4a4e'}, #10181b)`;
  return <div style={{position: 'absolute', inset: 0, background}} />;
};

export default FakeQrScanner;
