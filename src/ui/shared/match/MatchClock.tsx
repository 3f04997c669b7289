import { formatClockMinute, formatClockTime, getMinutesOutOfContact, isInProgress } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, LivePill, Tag, Text } from '../components';
import { formatTimeAgo } from '../i18n';
import type { MatchOverview } from './types';
import { useClockValue } from './useClockValue';

type ClockSource = Pick<MatchOverview, 'status' | 'clockState' | 'halfMinutes'>;

/** The minute of a match in progress, as a live pill. */
export function MatchClock({ match, compact }: { match: ClockSource; compact?: boolean }): ReactElement {
  const { t } = useTranslation('match');
  const isRunning = match.clockState.startedAt !== null;
  const minute = useClockValue(now => formatClockMinute(match, now), isRunning);
  if (match.status === 'halftime') {
    return <LivePill compact={compact} label={t('halfTimeShort')} />;
  }
  return isRunning ? <LivePill compact={compact} label={minute} /> : <Tag tone="warning" icon="pause" label={minute} />;
}

/** Minutes and seconds, with the period below, for the recorder. */
export function MatchStopwatch({ match }: { match: ClockSource }): ReactElement {
  const { t } = useTranslation('match');
  const { startedAt, period } = match.clockState;
  const time = useClockValue(now => formatClockTime(match, now), startedAt !== null);
  const liveCaption = startedAt === null ? t('paused') : t(period === 1 ? 'firstHalf' : 'secondHalf');
  return (
    <Column align="center">
      <Text role="timer" variant="number" style={{ fontVariant: ['tabular-nums'] }}>
        {time}
      </Text>
      <Text variant="captionStrong" color="textSecondary">
        {match.status === 'live' ? liveCaption : t(`status.${match.status}`)}
      </Text>
    </Column>
  );
}

/** Says how long the recorder has been out of contact, once the heartbeat has timed out. */
export function LastUpdateNotice({ match }: { match: MatchOverview }): ReactElement | null {
  const { t } = useTranslation('match');
  const lastHeartbeatAt = isInProgress(match.status) ? (match.lastHeartbeatAt ?? null) : null;
  const age = useClockValue(
    now =>
      lastHeartbeatAt === null || getMinutesOutOfContact(lastHeartbeatAt, now) === null
        ? null
        : formatTimeAgo(lastHeartbeatAt, now),
    lastHeartbeatAt !== null,
  );
  if (age === null) {
    return null;
  }
  return (
    <Column align="center">
      <Tag tone="warning" icon="clock-alert-outline" label={t('lastUpdate', { age })} />
    </Column>
  );
}
