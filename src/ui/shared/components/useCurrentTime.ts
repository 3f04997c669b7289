import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../../device/useDeviceServices';

/** Returns the phone's time in epoch milliseconds, and renders the caller again every `intervalMs`. */
export function useCurrentTime(intervalMs = 30_000): number {
  const { clock } = useDeviceServices();
  const [currentTime, setCurrentTime] = useState(() => clock.now());
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(clock.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);
  return currentTime;
}
