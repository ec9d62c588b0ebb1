import {createContext, use} from 'react';
import type {Device} from '../device/Device';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => {
  const device = use(DeviceContext);
  if (!device) {
    throw new Error('useDevice requires a DeviceContext provider');
  }
  return device;
};
