import { isInProgress } from '@rondo/football-rules/match';
import { useMemo, useState } from 'react';
import type { MatchSummary, MatchUpdate, ServerEvents } from '../api/endpoints.generated';
import { useMatchQueue } from '../outbox/hooks';
import { useRealtimeEvent, useRealtimeRoom } from '../realtime/hooks';

type Presence = Pick<MatchSummary, 'id'> & Partial<Pick<MatchSummary, 'viewerCount' | 'lastHeartbeatAt'>>;

/**
 * Keeps the score, clock and viewer count of a listed match live, without counting as a viewer. `refetchList` is called
 * for a change that the events do not carry, or that moves the match to another list.
 */
export function useLiveMatchSummary(summary: MatchSummary, refetchList: () => unknown): MatchSummary {
  const hasUnsentChanges = Boolean(useMatchQueue(summary.id)?.entries.length);
  const [update, setUpdate] = useState<MatchUpdate | null>(null);
  const [presence, setPresence] = useState<Presence | null>(null);

  const room = isInProgress(summary.status) && summary.matchVersion > 0 ? `score:${summary.id}` : null;
  useRealtimeRoom<{ matchVersion: number }>(
    room,
    joined => joined.matchVersion > summary.matchVersion && refetchList(),
  );
  useRealtimeEvent<MatchUpdate>('match:updated', event => {
    if (event.id === summary.id) {
      setUpdate(event);
      changePresence({ id: event.id, lastHeartbeatAt: event.lastHeartbeatAt });
      if (event.detailsVersion > summary.matchVersion || !isInProgress(event.status)) {
        refetchList();
      }
    }
  });

  function changePresence(change: Presence): void {
    if (change.id === summary.id) {
      setPresence(previous => (previous?.id === change.id ? { ...previous, ...change } : change));
    }
  }
  useRealtimeEvent<ServerEvents['match:heartbeat']>('match:heartbeat', changePresence);
  useRealtimeEvent<ServerEvents['match:viewerCount']>('match:viewerCount', changePresence);

  return useMemo(() => {
    if (hasUnsentChanges) {
      return summary;
    }
    const match = presence?.id === summary.id ? { ...summary, ...presence } : summary;
    const lastHeartbeatAt = Math.max(match.lastHeartbeatAt ?? 0, summary.lastHeartbeatAt ?? 0) || null;
    if (update?.id !== summary.id || update.matchVersion <= summary.matchVersion) {
      return { ...match, lastHeartbeatAt };
    }
    const { matchVersion, status, score, shootout, clockState } = update;
    return { ...match, lastHeartbeatAt, matchVersion, status, score, shootout, clockState };
  }, [summary, update, presence, hasUnsentChanges]);
}
