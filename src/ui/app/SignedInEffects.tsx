import { useGetAccountQuery } from '../../data/api/endpoints.generated';
import { useKnownPlayers } from '../../data/knownPlayers/useKnownPlayers';
import { useImageQueueSender } from '../../data/media/useImageQueueSender';

/** Runs the hooks that must stay active on every screen while a user is signed in. */
export function SignedInEffects(): null {
  useGetAccountQuery();
  useImageQueueSender();
  useKnownPlayers();
  return null;
}
