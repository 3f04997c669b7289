import { useState } from 'react';
import { useOnResume } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';

interface CameraAccess {
  status: 'closed' | 'blocked' | 'open';
  open: () => Promise<void>;
  close: () => void;
}

/** Opens the camera once both permissions are granted, also when that happens in the phone's settings. */
export function useCameraAccess(): CameraAccess {
  const { permissions } = useDeviceServices();
  const [status, setStatus] = useState<CameraAccess['status']>('closed');

  async function updateStatus(method: 'request' | 'check'): Promise<void> {
    // The system shows one prompt at a time.
    const statuses = [await permissions[method]('camera'), await permissions[method]('microphone')];
    setStatus(statuses.every(permissionStatus => permissionStatus === 'granted') ? 'open' : 'blocked');
  }

  useOnResume(() => void (status === 'blocked' && updateStatus('check')));

  return { status, open: () => updateStatus('request'), close: () => setStatus('closed') };
}
