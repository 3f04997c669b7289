import { getMinutesOutOfContact, hasEnded } from '@rondo/football-rules/match';
import { useEffect, useEffectEvent } from 'react';
import type { Match } from '../../../data/api/endpoints.generated';
import { useClockValue } from './useClockValue';

// The refetch at the timeout can be early on the server's clock, so one more follows a minute later.
const LAST_REFETCH_MINUTE = 4;

/** No heartbeat is due from a scheduled match before its kick-off time. */
function getLastContactTime({ status, scheduledAt, lastHeartbeatAt }: Match): number {
  return Math.max(lastHeartbeatAt ?? 0, status === 'scheduled' ? Date.parse(scheduledAt) : 0);
}

/** A captain may take over once the recorder's heartbeat times out. No event announces that, so this refetches. */
export function useTakeOverRefetch(match: Match | undefined, refetch: () => unknown): void {
  const runRefetch = useEffectEvent(refetch);
  const { canSeePrivateDetails, isRecordingDevice, canTakeOver } = match?.permissions ?? {};
  const isWaiting =
    match !== undefined && !hasEnded(match.status) && canSeePrivateDetails && !isRecordingDevice && !canTakeOver;
  const minuteCount = useClockValue(now => {
    const minutes = isWaiting ? getMinutesOutOfContact(getLastContactTime(match), now) : null;
    return minutes && Math.min(minutes, LAST_REFETCH_MINUTE);
  }, isWaiting === true);

  useEffect(() => {
    if (minuteCount !== null) {
      runRefetch();
    }
  }, [minuteCount]);
}
