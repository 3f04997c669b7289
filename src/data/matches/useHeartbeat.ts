import { HEARTBEAT_INTERVAL_MS } from '@rondo/football-rules/match';
import { useCallback, useEffect } from 'react';
import { api } from '../api/endpoints.generated';
import { selectDeviceId } from '../auth/sessionSlice';
import { useAppDispatch, useAppSelector, useOnResume } from '../store/hooks';

/** Tells viewers that the recorder is in contact. A missed heartbeat is not retried. */
export function useHeartbeat(matchId: string | null): void {
  const dispatch = useAppDispatch();
  const deviceId = useAppSelector(selectDeviceId);
  const sendHeartbeat = useCallback(() => {
    if (matchId !== null) {
      void dispatch(api.endpoints.sendMatchHeartbeat.initiate({ id: matchId, body: { deviceId } }, { track: false }));
    }
  }, [dispatch, matchId, deviceId]);

  useEffect(() => {
    sendHeartbeat();
    const intervalId = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [sendHeartbeat]);
  useOnResume(sendHeartbeat);
}
