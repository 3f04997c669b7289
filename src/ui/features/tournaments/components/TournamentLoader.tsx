import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetTournamentQuery, type Tournament } from '../../../../data/api/endpoints.generated';
import {
  EmptyState,
  ListSkeleton,
  QueryFallback,
  Screen,
  Skeleton,
  StackHeader,
  type QueryResult,
} from '../../../shared/components';
import { getErrorCode } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { RADIUS } from '../../../shared/theme';

interface TournamentLoaderProps {
  tournamentId: string;
  children: (tournament: Tournament, query: QueryResult<Tournament>) => ReactElement;
}

function DeletedState(): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="trophy-broken"
      title={t('deleted.title')}
      message={t('deleted.message')}
      action={{ label: t('deleted.action'), onPress: () => navigation.popTo('Tournaments') }}
    />
  );
}

/** Renders a screen once its tournament is known, and a skeleton or error screen until then. */
export function TournamentLoader({ tournamentId, children }: TournamentLoaderProps): ReactElement {
  const query = useGetTournamentQuery({ id: tournamentId });
  const isDeleted = getErrorCode(query.error) === 'TOURNAMENT_NOT_FOUND';
  if (query.currentData && !isDeleted) {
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
      {isDeleted ? <DeletedState /> : <QueryFallback query={query} skeleton={skeleton} />}
    </Screen>
  );
}
