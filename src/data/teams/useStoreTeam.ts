import { api, type Team } from '../api/endpoints.generated';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that caches the team from a mutation's response, so that screens show it before any refetch. */
export function useStoreTeam(): (team: Team) => void {
  const dispatch = useAppDispatch();
  return team =>
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getTeam', arg: { id: team.id }, value: team }]));
}
