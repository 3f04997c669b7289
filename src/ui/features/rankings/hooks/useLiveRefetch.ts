import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useRealtimeEvent, useRealtimeRoom } from '../../../../data/realtime/hooks';

interface RefetchableQuery {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Refetches `query`, after `delayMs`, when the rankings change while its screen is focused. */
export function useLiveRefetch({ isFetching, refetch }: RefetchableQuery, delayMs: number): void {
  const isFocused = useIsFocused();
  const [isOutdated, setIsOutdated] = useState(false);

  // Changes made before the join were not delivered.
  useRealtimeRoom(isFocused ? 'rankings' : null, () => setIsOutdated(true));
  useRealtimeEvent('rankings:changed', () => setIsOutdated(true));

  useEffect(() => {
    // RTK Query ignores a refetch during a request, whose response can predate the change.
    if (!isOutdated || isFetching) {
      return undefined;
    }
    const timer = setTimeout(() => {
      setIsOutdated(false);
      refetch();
    }, delayMs);
    return () => clearTimeout(timer);
  }, [isOutdated, isFetching, refetch, delayMs]);
}
