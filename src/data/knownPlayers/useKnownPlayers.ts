import { useMemo } from 'react';
import { useSearchPlayersQuery } from '../api/endpoints.generated';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useAppSelector } from '../store/hooks';
import type { KnownPlayer } from './recentPlayersSlice';

// A search without a query lists the user's connections first.
const SUGGESTION_QUERY = { limit: 50 };

/** Returns the players that can be picked without a network: the user, recent picks, then connections. */
export function useKnownPlayers(): KnownPlayer[] {
  const currentUser = useCurrentUser();
  const recentPlayers = useAppSelector(state => state.recentPlayers.players);
  const suggestions = useSearchPlayersQuery(SUGGESTION_QUERY).data?.items;
  return useMemo(() => {
    const connections = suggestions?.filter(player => player.relationship === 'connected') ?? [];
    // A repeated key keeps its first position and takes its last value, which is the most recently fetched.
    const players = [currentUser, ...recentPlayers, ...connections, currentUser];
    return [...new Map(players.map(player => [player.id, player])).values()];
  }, [currentUser, recentPlayers, suggestions]);
}
