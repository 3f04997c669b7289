import { formatClockMinute, hasEnded } from '@rondo/football-rules/match';
import { useEffect } from 'react';
import type { MatchSummary } from '../../../../data/api/endpoints.generated';
import {
  scoreReceived,
  scoreUnpinned,
  type PinnedMatch,
  type ScorePin,
} from '../../../../data/notifications/scorePinSlice';
import { useIsRealtimeConnected, useRealtimeRoom } from '../../../../data/realtime/hooks';
import { useAppDispatch } from '../../../../data/store/hooks';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { formatTime, i18n } from '../../../shared/i18n';
import { useClockValue } from '../../../shared/match';
import { formatScoreline } from '../model/describeNotification';

function formatStatus(match: PinnedMatch, now: number): string {
  if (match.status !== 'live') {
    return i18n.t(`match:status.${match.status}`);
  }
  const minute = formatClockMinute(match, now);
  return i18n.t(match.clockState.startedAt === null ? 'notifications:pin.paused' : 'notifications:pin.live', {
    minute,
  });
}

/** Keeps the phone's pinned notification in step with `pin` for as long as it is mounted. */
export function PinnedScoreNotification({ pin: { match, expiresAt } }: { pin: ScorePin }): null {
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceServices();
  const isConnected = useIsRealtimeConnected();
  const isExpired = useClockValue(now => now >= expiresAt);
  const isEnded = hasEnded(match.status);
  const title = formatScoreline(match);
  const path = `/matches/${match.id}`;
  const body = useClockValue(now => {
    const status = formatStatus(match, now);
    if (!isConnected && !isEnded) {
      return i18n.t('notifications:pin.reconnecting', { status });
    }
    return notifications.updatesPinInBackground
      ? status
      : i18n.t('notifications:pin.updatedAt', { status, time: formatTime(now) });
  });

  useRealtimeRoom<MatchSummary>(`pin:${match.id}`, summary => dispatch(scoreReceived(summary)));

  useEffect(() => {
    if (!isEnded && !isExpired) {
      void notifications.showPinnedScore({
        title,
        body,
        path,
        channelName: i18n.t('notifications:channels.pinnedScore'),
      });
      return;
    }
    dispatch(scoreUnpinned());
    if (!isExpired) {
      // Stopping the foreground service removes its notification, so an ordinary one carries the final score.
      const channelName = i18n.t('notifications:channels.activity');
      void notifications.showNotification({ id: match.id, title, body, path, channelId: 'activity', channelName });
    }
  }, [title, body, path, isEnded, isExpired, match.id, notifications, dispatch]);

  useEffect(() => {
    const unsubscribe = notifications.subscribeToPinDismissal(() => dispatch(scoreUnpinned()));
    return () => {
      unsubscribe();
      void notifications.removePinnedScore();
    };
  }, [notifications, dispatch]);

  return null;
}
