import { createContext, useContext } from 'react';
import type { DeviceServices } from './deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = useContext(DeviceServicesContext);
  if (deviceServices === null) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return deviceServices;
}
