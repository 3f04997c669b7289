import { useCallback, useSyncExternalStore } from 'react';
import { useServerClock } from '../../../data/store/hooks';

// Polling faster than once a second keeps a displayed second from being skipped or repeated.
const POLL_INTERVAL_MS = 250;

/** Derives a value from server time. The caller renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  deriveValue: (now: number) => Value,
  isRunning = true,
): Value {
  const clock = useServerClock();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const intervalId = isRunning ? setInterval(onTick, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.now()));
}
