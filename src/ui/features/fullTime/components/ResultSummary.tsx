import type { ReactElement } from 'react';
import { useGetFullTimeSummaryQuery, type Match } from '../../../../data/api/endpoints.generated';
import { MatchProgress } from '../../../shared/badges';
import { ListSkeleton, QueryView, Skeleton } from '../../../shared/components';
import { RADIUS } from '../../../shared/theme';
import { PlayerResults } from './PlayerResults';
import { RatingChangeCard } from './RatingChangeCard';

export function ResultSummarySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={180} radius={RADIUS.card} />
      <ListSkeleton rowCount={4} />
    </>
  );
}

/** What the server derived from the result: rating changes, rank movement and badges. */
export function ResultSummary({ match }: { match: Match }): ReactElement {
  // The version is not sent. As part of the cache key, it keeps the summary of an earlier result from being shown.
  const queryArgs = { id: match.id, matchVersion: match.matchVersion };
  const query = useGetFullTimeSummaryQuery(queryArgs);
  return (
    <QueryView query={query} skeleton={<ResultSummarySkeleton />}>
      {({ viewer, players }) => (
        <>
          {viewer && <RatingChangeCard match={match} result={viewer} />}
          {viewer && <MatchProgress matchId={match.id} matchVersion={match.matchVersion} />}
          {players.length > 0 && <PlayerResults match={match} results={players} />}
        </>
      )}
    </QueryView>
  );
}
