import { useEffect } from 'react';
import { api, useGetHomeFeedQuery } from '../api/endpoints.generated';
import { selectDeviceId } from '../auth/sessionSlice';
import { useAppStore } from '../store/hooks';
import { selectCachedMatch } from './matchCacheSlice';

/** Keeps Home's upcoming matches in the match cache, so that they can be opened and recorded without signal. */
export function useUpcomingMatchesPrefetch(): void {
  const store = useAppStore();
  const { data: feed, fulfilledTimeStamp } = useGetHomeFeedQuery();
  useEffect(() => {
    const state = store.getState();
    for (const { id, matchVersion } of feed?.upcoming ?? []) {
      if ((selectCachedMatch(state, id)?.matchVersion ?? 0) < matchVersion) {
        const args = { id, deviceId: selectDeviceId(state) };
        void store.dispatch(api.endpoints.getMatch.initiate(args, { subscribe: false, forceRefetch: true }));
      }
    }
  }, [feed, fulfilledTimeStamp, store]);
}
