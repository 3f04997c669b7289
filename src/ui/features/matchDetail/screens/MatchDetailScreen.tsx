import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../../shared/components';
import { MatchLoader, ScoreboardSkeleton } from '../../../shared/match';
import { useRouteParams } from '../../../shared/navigation';
import { MatchDetailView } from '../components/MatchDetailView';

export function MatchDetailScreen(): ReactElement {
  const { t } = useTranslation('matchDetail');
  const { matchId } = useRouteParams<'MatchDetail'>();
  const skeleton = (
    <>
      <ScoreboardSkeleton />
      <ListSkeleton rowCount={5} />
    </>
  );
  return (
    <MatchLoader matchId={matchId} title={t('title')} skeleton={skeleton}>
      {(match, query) => <MatchDetailView key={matchId} match={match} query={query} />}
    </MatchLoader>
  );
}
