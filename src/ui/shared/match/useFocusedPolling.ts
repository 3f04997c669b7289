import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsForeground } from '../../../data/store/hooks';

const POLL_INTERVAL_MS = 60_000;

/** No socket event says that a match has joined a list, so a list refetches on regaining focus and while it has it. */
export function useFocusedPolling(refetch: () => unknown, isPollingEnabled = true): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const runRefetch = useEffectEvent(refetch);
  const wasFocused = useRef(isFocused);

  useEffect(() => {
    if (isFocused && !wasFocused.current) {
      runRefetch();
    }
    wasFocused.current = isFocused;
    const intervalId =
      isFocused && isForeground && isPollingEnabled ? setInterval(() => runRefetch(), POLL_INTERVAL_MS) : undefined;
    return () => clearInterval(intervalId);
  }, [isFocused, isForeground, isPollingEnabled]);
}
