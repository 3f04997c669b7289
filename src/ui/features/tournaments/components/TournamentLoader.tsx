import type { ReactElement } from 'react';
import { useGetTournamentQuery, type Tournament } from '../../../../data/api/endpoints.generated';
import {
  ListSkeleton,
  QueryFallback,
  Screen,
  Skeleton,
  StackHeader,
  type QueryResult,
} from '../../../shared/components';
import { getErrorCode } from '../../../shared/i18n';
import { RADIUS } from '../../../shared/theme';

interface TournamentLoaderProps {
  tournamentId: string;
  children: (tournament: Tournament, query: QueryResult<Tournament>) => ReactElement;
}

/** Renders a screen once its tournament is known, and a skeleton or error screen until then. */
export function TournamentLoader({ tournamentId, children }: TournamentLoaderProps): ReactElement {
  const query = useGetTournamentQuery({ id: tournamentId });
  if (query.currentData && getErrorCode(query.error) !== 'TOURNAMENT_NOT_FOUND') {
    return children(query.currentData, query);
  }
  const skeleton = (
    <>
      <Skeleton height={44} radius={RADIUS.control} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen scroll header={<StackHeader />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
