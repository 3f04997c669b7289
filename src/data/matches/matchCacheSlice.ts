import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { hasEnded } from '@rondo/football-rules/match';
import { api, type Match, type MatchUpdate } from '../api/endpoints.generated';
import { applyMatchUpdate } from '../outbox/core';

/** The matches that this phone has yet to record have a limit of their own, so that browsing never evicts them. */
export const MAX_MATCH_TO_RECORD_COUNT = 40;
/** Home's 15 live and upcoming matches, and 10 more. */
export const MAX_OTHER_MATCH_COUNT = 25;

type MatchAction = PayloadAction<Match, string, { fulfilledTimeStamp: number }>;

interface MatchCacheState {
  /** The most recently received first. */
  matches: Match[];
}

const initialState: MatchCacheState = { matches: [] };

// This slice holds the data. The query only fetches it.
api.enhanceEndpoints({ endpoints: { getMatch: { keepUnusedDataFor: 0 } } });

const { getMatch, saveLineup, saveSplit, handOverMatch, takeOverMatch, reclaimMatch } = api.endpoints;

function findMatch(state: MatchCacheState, matchId: string | undefined): Match | undefined {
  return state.matches.find(match => match.id === matchId);
}

function isToBeRecorded({ permissions, status }: Match): boolean {
  return permissions.isRecordingDevice && !hasEnded(status);
}

/** Keeps the matches to record whose kick-off is nearest to `now`, and the most recently received of all others. */
function evictMatches(matches: Match[], now: number): Match[] {
  const getDistanceMs = (match: Match): number => Math.abs(Date.parse(match.startsAt) - now);
  const matchesToRecord = matches
    .filter(isToBeRecorded)
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, MAX_MATCH_TO_RECORD_COUNT);
  const evictedMatches = matches.filter(match => !matchesToRecord.includes(match)).slice(MAX_OTHER_MATCH_COUNT);
  return matches.filter(match => !evictedMatches.includes(match));
}

function storeMatch(state: MatchCacheState, { payload: match, meta }: MatchAction): void {
  if (match.matchVersion >= (findMatch(state, match.id)?.matchVersion ?? 0)) {
    const matches = [match, ...state.matches.filter(({ id }) => id !== match.id)];
    state.matches = evictMatches(matches, meta.fulfilledTimeStamp);
  }
}

function removeMatch(state: MatchCacheState, matchId: string): void {
  state.matches = state.matches.filter(match => match.id !== matchId);
}

/** The highest version of each recently opened or prefetched match, from whichever response or socket event delivered it. */
export const matchCacheSlice = createSlice({
  name: 'matchCache',
  initialState,
  reducers: {
    matchReceived: {
      prepare: (match: Match) => ({ payload: match, meta: { fulfilledTimeStamp: Date.now() } }),
      reducer: storeMatch,
    },
    matchRemoved: (state, action: PayloadAction<string>) => removeMatch(state, action.payload),
    matchUpdateReceived(state, { payload: update }: PayloadAction<MatchUpdate>) {
      state.matches = state.matches.map(match => (match.id === update.id ? applyMatchUpdate(match, update) : match));
    },
    /** These fields change without a new version. */
    matchPresenceChanged(state, action: PayloadAction<{ id: string; viewerCount?: number; lastHeartbeatAt?: number }>) {
      Object.assign(findMatch(state, action.payload.id) ?? {}, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        isAnyOf(
          getMatch.matchFulfilled,
          saveLineup.matchFulfilled,
          saveSplit.matchFulfilled,
          handOverMatch.matchFulfilled,
          takeOverMatch.matchFulfilled,
          reclaimMatch.matchFulfilled,
        ),
        storeMatch,
      )
      .addMatcher(getMatch.matchRejected, (state, { payload: error, meta }) => {
        if (error?.status === 404) {
          removeMatch(state, meta.arg.originalArgs.id);
        }
      }),
  selectors: {
    selectCachedMatch: findMatch,
    selectFixtureMatch: (state, fixtureId: string) =>
      state.matches.find(match => match.fixture?.id === fixtureId && match.status !== 'abandoned'),
  },
});

export const { matchReceived, matchRemoved, matchUpdateReceived, matchPresenceChanged } = matchCacheSlice.actions;
export const { selectCachedMatch, selectFixtureMatch } = matchCacheSlice.selectors;
