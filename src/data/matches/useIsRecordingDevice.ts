import { useMatchQueue } from '../outbox/hooks';
import { useAppSelector } from '../store/hooks';
import { getServerMatch } from './displayedMatch';
import { selectCachedMatch } from './matchCacheSlice';

/** Returns whether this phone records the match, by the newest state that it has stored. It makes no request. */
export function useIsRecordingDevice(matchId: string): boolean {
  const queue = useMatchQueue(matchId);
  return useAppSelector(
    state => getServerMatch(selectCachedMatch(state, matchId), queue)?.permissions.isRecordingDevice ?? false,
  );
}
