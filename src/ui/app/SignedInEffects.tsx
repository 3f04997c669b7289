import { useGetAccountQuery } from '../../data/api/endpoints.generated';
import { useKnownPlayers } from '../../data/knownPlayers/useKnownPlayers';
import { useImageQueueSender } from '../../data/media/useImageQueueSender';
import { useOwnTeamsPrefetch } from '../../data/teams/useOwnTeamsPrefetch';

/** Runs the hooks that must stay active on every screen while a user is signed in. */
export function SignedInEffects(): null {
  useGetAccountQuery();
  useImageQueueSender();
  useKnownPlayers();
  useOwnTeamsPrefetch();
  return null;
}
