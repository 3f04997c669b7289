import { api } from '../api/endpoints.generated';
import { selectDeviceId } from '../auth/sessionSlice';
import type { AppThunk } from '../store/types';
import { selectCachedMatch } from './matchCacheSlice';

/** Fetches a match into the match cache. With `minVersion`, it does so only when the cached match is older. */
export function fetchMatch(matchId: string, minVersion = Infinity): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const args = { id: matchId, deviceId: selectDeviceId(getState()) };
    // A request in flight may predate the change that prompted this one.
    await dispatch(api.util.getRunningQueryThunk('getMatch', args));
    if ((selectCachedMatch(getState(), matchId)?.matchVersion ?? 0) < minVersion) {
      await dispatch(api.endpoints.getMatch.initiate(args, { subscribe: false, forceRefetch: true }));
    }
  };
}
