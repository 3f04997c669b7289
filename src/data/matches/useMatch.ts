import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect, useMemo } from 'react';
import { useGetMatchQuery, type Match } from '../api/endpoints.generated';
import { selectDeviceId } from '../auth/sessionSlice';
import { isQueueCancelled } from '../outbox/core';
import { useMatchQueue, useOutbox } from '../outbox/hooks';
import { useIsRealtimeConnected } from '../realtime/hooks';
import { useAppDispatch, useAppSelector, useIsOnline } from '../store/hooks';
import { getDisplayedMatch, getServerMatch } from './displayedMatch';
import { fetchMatch } from './fetchMatch';
import { selectCachedMatch } from './matchCacheSlice';
import { useMatchRoom } from './useMatchRoom';

const RECONNECTING_POLL_INTERVAL_MS = 10_000;

export interface MatchResult {
  /** The server's state with this phone's unsent changes applied. */
  currentData: Match | undefined;
  error: unknown;
  fulfilledTimeStamp: number | undefined;
  refetch: () => Promise<unknown>;
  /** The match was cancelled, or never existed. `currentData` is undefined. */
  isMissing: boolean;
  /** The socket is down, and the match is polled instead. */
  isReconnecting: boolean;
  /** This phone has changes to the match that the server has not confirmed. */
  hasUnsentChanges: boolean;
}

/** Reads a match and keeps it live. The result can be passed to `QueryView`. */
export function useMatch(matchId: string | undefined): MatchResult {
  const dispatch = useAppDispatch();
  const outbox = useOutbox();
  const queue = useMatchQueue(matchId);
  const deviceId = useAppSelector(selectDeviceId);
  const cachedMatch = useAppSelector(state => selectCachedMatch(state, matchId));
  const isConnected = useIsRealtimeConnected();
  const isReconnecting = !(useIsOnline() && isConnected);

  const storedMatchId = queue?.match.matchVersion === 0 ? undefined : matchId;
  const { data, error, fulfilledTimeStamp } = useGetMatchQuery(
    storedMatchId === undefined ? skipToken : { id: storedMatchId, deviceId },
    {
      pollingInterval: isReconnecting ? RECONNECTING_POLL_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
      selectFromResult: result => ({
        data: result.currentData,
        error: result.error,
        fulfilledTimeStamp: result.fulfilledTimeStamp,
      }),
    },
  );

  const refetch = useCallback(async () => {
    void outbox.sync();
    if (storedMatchId !== undefined) {
      await dispatch(fetchMatch(storedMatchId));
    }
  }, [outbox, storedMatchId, dispatch]);
  useMatchRoom(storedMatchId, refetch);

  // The outbox gets the same state from its own next response, so a failed write here loses nothing.
  useEffect(() => void (cachedMatch && outbox.receiveMatch(cachedMatch).catch(() => undefined)), [outbox, cachedMatch]);

  const hasUnsentChanges = queue !== undefined && queue.entries.length > 0;
  const isNotFound = error !== undefined && 'status' in error && error.status === 404;
  const isMissing = (queue !== undefined && isQueueCancelled(queue)) || (isNotFound && !hasUnsentChanges);
  const serverMatch = isMissing ? undefined : getServerMatch(cachedMatch ?? data, queue);
  const currentData = useMemo(() => serverMatch && getDisplayedMatch(serverMatch, queue), [serverMatch, queue]);

  return { currentData, error, fulfilledTimeStamp, refetch, isMissing, isReconnecting, hasUnsentChanges };
}
