import type { Match } from '../api/endpoints.generated';
import { useMatchQueue } from '../outbox/hooks';
import { useAppSelector } from '../store/hooks';
import { selectClockOffsetMs } from '../store/serverClockSlice';

/** Returns the offset from the phone's time that this phone's commands for `match` use. */
export function useRecorderClockOffset(match: Match): number {
  const currentOffsetMs = useAppSelector(selectClockOffsetMs);
  return useMatchQueue(match.id)?.clockOffsetMs ?? currentOffsetMs;
}

/** Returns `match` with a clock that, read at server time, shows the elapsed time that a command would record. */
export function useMatchWithRecorderClock(match: Match): Match {
  const driftMs = useAppSelector(selectClockOffsetMs) - useRecorderClockOffset(match);
  const { startedAt } = match.clockState;
  return startedAt === null ? match : { ...match, clockState: { ...match.clockState, startedAt: startedAt + driftMs } };
}
