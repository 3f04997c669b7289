import { hasEnded, isInProgress } from '@rondo/football-rules/match';
import { useMemo } from 'react';
import { REQUEST_TIMEOUT_MS } from '../api/baseQuery';
import type { HomeFeed, Match, MatchSummary } from '../api/endpoints.generated';
import { isQueueCancelled, type MatchQueues } from '../outbox/core';
import { useMatchQueues } from '../outbox/hooks';
import { getDisplayedMatch } from './displayedMatch';

/**
 * Applies this phone's changes to matches that were fetched at `fetchedAt`: it replaces outdated ones, removes
 * cancelled ones, and adds those that the list cannot have yet. The caller filters and sorts the result.
 */
export function mergeLocalMatches(
  matches: readonly MatchSummary[],
  queues: MatchQueues<Match>,
  fetchedAt: number | undefined,
): MatchSummary[] {
  const matchesById = new Map(matches.map(match => [match.id, match]));
  for (const [matchId, queue] of Object.entries(queues)) {
    const listedMatch = matchesById.get(matchId);
    // A list's request can have started up to one timeout before its response.
    const isListOutdated = listedMatch
      ? queue.match.matchVersion > listedMatch.matchVersion
      : queue.updatedAt > (fetchedAt ?? 0) - REQUEST_TIMEOUT_MS;
    if (isQueueCancelled(queue)) {
      matchesById.delete(matchId);
    } else if (isListOutdated || queue.entries.length > 0) {
      matchesById.set(matchId, getDisplayedMatch(queue.match, queue));
    }
  }
  return [...matchesById.values()];
}

function sortByKickOff(matches: MatchSummary[], order: 'asc' | 'desc'): MatchSummary[] {
  const direction = order === 'asc' ? 1 : -1;
  return matches.sort((first, second) => direction * (Date.parse(first.startsAt) - Date.parse(second.startsAt)));
}

interface ListOptions {
  /** The query's `fulfilledTimeStamp`. */
  fetchedAt: number | undefined;
  order: 'asc' | 'desc';
  /** The list's filter, for matches that this phone has changed. Keep its identity stable. */
  isIncluded?: (match: MatchSummary) => boolean;
}

/** Returns a list's items with this phone's unsent changes. */
export function useMatchesWithLocalChanges(
  matches: readonly MatchSummary[],
  { fetchedAt, order, isIncluded }: ListOptions,
): MatchSummary[] {
  const queues = useMatchQueues();
  return useMemo(() => {
    const mergedMatches = mergeLocalMatches(matches, queues, fetchedAt);
    if (mergedMatches.every((match, index) => match === matches[index])) {
      return mergedMatches;
    }
    return sortByKickOff(
      mergedMatches.filter(match => !isIncluded || !(match.id in queues) || isIncluded(match)),
      order,
    );
  }, [matches, queues, fetchedAt, order, isIncluded]);
}

/** Returns the feed with this phone's unsent changes. It is undefined while there is neither a feed nor a local match. */
export function useHomeFeedWithLocalChanges(
  feed: HomeFeed | undefined,
  fetchedAt: number | undefined,
): HomeFeed | undefined {
  const queues = useMatchQueues();
  return useMemo(() => {
    const matches = mergeLocalMatches(feed ? [...feed.live, ...feed.upcoming, ...feed.results] : [], queues, fetchedAt);
    if (!feed && matches.length === 0) {
      return undefined;
    }
    return {
      ...feed,
      live: matches.filter(match => isInProgress(match.status)),
      upcoming: sortByKickOff(
        matches.filter(match => match.status === 'scheduled'),
        'asc',
      ),
      results: sortByKickOff(
        matches.filter(match => hasEnded(match.status)),
        'desc',
      ),
    };
  }, [feed, queues, fetchedAt]);
}
