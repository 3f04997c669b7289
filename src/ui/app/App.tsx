import type { ReactElement } from 'react';
import type { DeviceServices } from '../../device/deviceServices';
import { useConsumeLaunchUrl } from './navigation/useDeepLinks';
import { AppProviders } from './providers/AppProviders';
import { SessionRoot } from './SessionRoot';

export function App({ deviceServices }: { deviceServices: DeviceServices }): ReactElement {
  // Outside the error boundary, so that Restart does not reopen a link whose screen has crashed.
  const consumeLaunchUrl = useConsumeLaunchUrl();
  return (
    <AppProviders deviceServices={deviceServices}>
      <SessionRoot consumeLaunchUrl={consumeLaunchUrl} />
    </AppProviders>
  );
}
