import { createContext, use } from 'react';
import type { Device } from '../device/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice was called outside App.');
  return device;
}
