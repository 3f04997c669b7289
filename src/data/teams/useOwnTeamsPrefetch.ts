import { useEffect } from 'react';
import { api } from '../api/endpoints.generated';
import { ownTeamList } from './teamLists';

const MAX_PREFETCHED_TEAM_COUNT = 8;
const MAX_ROSTER_AGE_SECONDS = 15 * 60;

/** Keeps the user's teams and their rosters in the persisted cache, so that a match can be set up without signal. */
export function useOwnTeamsPrefetch(): void {
  const { items: teams, fulfilledTimeStamp } = ownTeamList.useList({});
  const prefetchTeam = api.usePrefetch('getTeam', { ifOlderThan: MAX_ROSTER_AGE_SECONDS });
  useEffect(() => {
    teams.slice(0, MAX_PREFETCHED_TEAM_COUNT).forEach(team => void prefetchTeam({ id: team.id }));
  }, [teams, fulfilledTimeStamp, prefetchTeam]);
}
