import { skipToken } from '@reduxjs/toolkit/query';
import type { Game } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { gameList } from '../../../../data/weeklyGame/gameList';

const OPEN_GAME_COUNT = 2;

export interface HomeGames {
  invitations: Game[];
  openGames: Game[];
  refetch: () => Promise<unknown>;
}

export function useHomeGames(): HomeGames {
  const { lookingForGame } = useCurrentUser();
  const invited = gameList.useList({ scope: 'invited' });
  const open = gameList.useList(lookingForGame ? { scope: 'open' } : skipToken);
  return {
    invitations: invited.items,
    openGames: open.items.filter(game => game.ownStatus === null).slice(0, OPEN_GAME_COUNT),
    refetch: () => Promise.all([invited.refetch(), open.refetch()]),
  };
}
