import type { ReactElement } from 'react';
import type { DeviceServices } from '../../device/deviceServices';
import { AppProviders } from './providers/AppProviders';
import { SessionRoot } from './SessionRoot';

export function App({ deviceServices }: { deviceServices: DeviceServices }): ReactElement {
  return (
    <AppProviders deviceServices={deviceServices}>
      <SessionRoot />
    </AppProviders>
  );
}
