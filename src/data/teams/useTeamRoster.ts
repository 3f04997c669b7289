import { skipToken } from '@reduxjs/toolkit/query';
import { useGetTeamQuery, type Team } from '../api/endpoints.generated';

interface TeamRoster {
  /** Undefined for an ad-hoc side, and until the team has been loaded or restored from the cache. */
  team: Team | undefined;
  isFetching: boolean;
}

export function useTeamRoster(teamId: string | null | undefined): TeamRoster {
  const { currentData: team, isFetching } = useGetTeamQuery(teamId ? { id: teamId } : skipToken);
  return { team, isFetching };
}
