import type { Middleware } from '@reduxjs/toolkit';
import { hasEnded } from '@rondo/football-rules/match';
import { api, type MatchSummary, type OpenFixture } from '../api/endpoints.generated';
import { matchList } from '../matchLists/matchList';
import { notificationList } from '../notifications/notificationList';
import type { AppDispatch, RootState } from '../store/types';
import { gameList } from '../weeklyGame/gameList';
import { fetchMatch } from './fetchMatch';
import { selectFixtureMatch } from './matchCacheSlice';

type ListedMatch = Pick<MatchSummary, 'id' | 'matchVersion'>;

export function isViewersToRecord(match: MatchSummary | undefined): match is MatchSummary {
  return match?.isRecorder === true && !hasEnded(match.status);
}

function listFixtureMatches({ id, matchId, matchVersion }: OpenFixture, state: RootState): ListedMatch[] {
  // A cached match that the fixture no longer has is fetched too, which removes it or detaches it from the fixture.
  const cachedMatchId = selectFixtureMatch(state, id)?.id ?? matchId;
  return [
    ...(matchId === null ? [] : [{ id: matchId, matchVersion: matchVersion ?? 1 }]),
    ...(cachedMatchId === null || cachedMatchId === matchId ? [] : [{ id: cachedMatchId, matchVersion: Infinity }]),
  ];
}

function listMatchesToPrefetch(action: unknown, state: RootState): ListedMatch[] {
  if (api.endpoints.getHomeFeed.matchFulfilled(action)) {
    return [...action.payload.live, ...action.payload.upcoming];
  }
  if (api.endpoints.listOpenFixtures.matchFulfilled(action)) {
    return action.payload.fixtures.flatMap(fixture => listFixtureMatches(fixture, state));
  }
  return [
    ...matchList.getFetchedItems(action),
    ...gameList.getFetchedItems(action).map(game => game.match),
    ...notificationList.getFetchedItems(action).map(notification => notification.match),
  ].filter(isViewersToRecord);
}

/** Keeps Home's unfinished matches, and any listed match that the user records, in the match cache for offline use. */
export const prefetchListedMatches: Middleware = storeApi => next => action => {
  const result = next(action);
  for (const { id, matchVersion } of listMatchesToPrefetch(action, storeApi.getState() as RootState)) {
    void (storeApi.dispatch as AppDispatch)(fetchMatch(id, matchVersion));
  }
  return result;
};
