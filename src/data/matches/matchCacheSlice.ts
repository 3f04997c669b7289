import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { hasEnded } from '@rondo/football-rules/match';
import { api, type Match, type MatchUpdate } from '../api/endpoints.generated';
import { applyMatchUpdate } from '../outbox/core';

/** Applies separately to the matches that this phone has yet to record, so that browsing never evicts those. */
export const MAX_CACHED_MATCH_COUNT = 15;

interface MatchCacheState {
  /** The matches to record, then the others. Each group has the most recently received first. */
  matches: Match[];
}

const initialState: MatchCacheState = { matches: [] };

const { getMatch, saveLineup, saveSplit, handOverMatch, takeOverMatch, reclaimMatch } = api.endpoints;

function findMatch(state: MatchCacheState, matchId: string | undefined): Match | undefined {
  return state.matches.find(match => match.id === matchId);
}

function isToBeRecorded({ permissions, status }: Match): boolean {
  return permissions.isRecordingDevice && !hasEnded(status);
}

function storeMatch(state: MatchCacheState, { payload: match }: PayloadAction<Match>): void {
  if (match.matchVersion >= (findMatch(state, match.id)?.matchVersion ?? 0)) {
    const matches = [match, ...state.matches.filter(({ id }) => id !== match.id)];
    state.matches = [
      ...matches.filter(isToBeRecorded).slice(0, MAX_CACHED_MATCH_COUNT),
      ...matches.filter(cachedMatch => !isToBeRecorded(cachedMatch)).slice(0, MAX_CACHED_MATCH_COUNT),
    ];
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
