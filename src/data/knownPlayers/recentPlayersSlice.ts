import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CirclePlayer } from '../api/endpoints.generated';

export type KnownPlayer = Pick<CirclePlayer, 'id' | 'displayName' | 'photoUrl' | 'position'>;

const MAX_RECENT_PLAYER_COUNT = 100;

/** The players whom the user has put in a line-up, most recent first, so that they can be picked again offline. */
export const recentPlayersSlice = createSlice({
  name: 'recentPlayers',
  initialState: { players: [] as KnownPlayer[] },
  reducers: {
    playerPicked(state, { payload: { id, displayName, photoUrl, position } }: PayloadAction<KnownPlayer>) {
      const otherPlayers = state.players.filter(player => player.id !== id);
      state.players = [{ id, displayName, photoUrl, position }, ...otherPlayers].slice(0, MAX_RECENT_PLAYER_COUNT);
    },
  },
});

export const { playerPicked } = recentPlayersSlice.actions;
