import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { api, type Match, type MatchUpdate } from '../api/endpoints.generated';
import { applyMatchUpdate } from '../outbox/core';

export const MAX_CACHED_MATCH_COUNT = 15;

interface MatchCacheState {
  /** Most recently received first. */
  matches: Match[];
}

const initialState: MatchCacheState = { matches: [] };

const { getMatch, saveLineup, saveSplit, handOverMatch, takeOverMatch, reclaimMatch } = api.endpoints;

function findMatch(state: MatchCacheState, matchId: string | undefined): Match | undefined {
  return state.matches.find(match => match.id === matchId);
}

function storeMatch(state: MatchCacheState, { payload: match }: PayloadAction<Match>): void {
  if (match.matchVersion >= (findMatch(state, match.id)?.matchVersion ?? 0)) {
    state.matches = [match, ...state.matches.filter(({ id }) => id !== match.id)].slice(0, MAX_CACHED_MATCH_COUNT);
  }
}

/** The highest version of each recently opened match, from whichever response or socket event delivered it. */
export const matchCacheSlice = createSlice({
  name: 'matchCache',
  initialState,
  reducers: {
    matchReceived: storeMatch,
    matchRemoved(state, action: PayloadAction<string>) {
      state.matches = state.matches.filter(match => match.id !== action.payload);
    },
    matchUpdateReceived(state, { payload: update }: PayloadAction<MatchUpdate>) {
      state.matches = state.matches.map(match => (match.id === update.id ? applyMatchUpdate(match, update) : match));
    },
    /** These fields change without a new version. */
    matchPresenceChanged(state, action: PayloadAction<{ id: string; viewerCount?: number; lastHeartbeatAt?: number }>) {
      Object.assign(findMatch(state, action.payload.id) ?? {}, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(
        getMatch.matchFulfilled,
        saveLineup.matchFulfilled,
        saveSplit.matchFulfilled,
        handOverMatch.matchFulfilled,
        takeOverMatch.matchFulfilled,
        reclaimMatch.matchFulfilled,
      ),
      storeMatch,
    ),
  selectors: { selectCachedMatch: findMatch },
});

export const { matchReceived, matchRemoved, matchUpdateReceived, matchPresenceChanged } = matchCacheSlice.actions;
export const { selectCachedMatch } = matchCacheSlice.selectors;
