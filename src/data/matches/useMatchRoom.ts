import { hasEnded } from '@rondo/football-rules/match';
import type { ServerEvents } from '../api/endpoints.generated';
import { useRealtimeEvent, useRealtimeRoom } from '../realtime/hooks';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { matchPresenceChanged, matchUpdateReceived, selectCachedMatch } from './matchCacheSlice';

/** Applies the room's events to the cached match, and calls `refetch` when they are not enough to bring it up to date. */
export function useMatchRoom(matchId: string | undefined, refetch: () => unknown): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const refetchIfOlderThan = (matchVersion: number): void => {
    if ((selectCachedMatch(store.getState(), matchId)?.matchVersion ?? 0) < matchVersion) {
      refetch();
    }
  };

  useRealtimeRoom<{ matchVersion: number }>(matchId === undefined ? null : `match:${matchId}`, joined =>
    refetchIfOlderThan(joined.matchVersion),
  );
  useRealtimeEvent<ServerEvents['match:updated']>('match:updated', update => {
    if (update.id !== matchId) {
      return;
    }
    const previous = selectCachedMatch(store.getState(), matchId);
    dispatch(matchUpdateReceived(update));
    // A player's permissions and rating change depend on the status and the result, and no event carries them.
    if (previous?.permissions.canSeePrivateDetails && (update.status !== previous.status || hasEnded(update.status))) {
      refetch();
    } else {
      refetchIfOlderThan(update.matchVersion);
    }
  });
  useRealtimeEvent<ServerEvents['match:cancelled']>('match:cancelled', ({ id }) => id === matchId && refetch());
  useRealtimeEvent<ServerEvents['match:heartbeat']>('match:heartbeat', event => dispatch(matchPresenceChanged(event)));
  useRealtimeEvent<ServerEvents['match:viewerCount']>('match:viewerCount', event =>
    dispatch(matchPresenceChanged(event)),
  );
}
