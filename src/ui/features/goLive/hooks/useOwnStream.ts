import { isStreamActive } from '@rondo/football-rules/stream';
import type { Match, StreamSession } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';

/** Returns the match's stream if this user started it and it is still open. */
export function useOwnStream({ stream }: Match): StreamSession | null {
  const { id } = useCurrentUser();
  return isStreamActive(stream) && stream?.broadcasterId === id ? stream : null;
}
