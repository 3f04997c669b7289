import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchLoader } from '../../../shared/match';
import { useRouteParams } from '../../../shared/navigation';
import { MatchDetailSkeleton } from '../components/MatchDetailSkeleton';
import { MatchDetailView } from '../components/MatchDetailView';

export function MatchDetailScreen(): ReactElement {
  const { t } = useTranslation('matchDetail');
  const { matchId } = useRouteParams<'MatchDetail'>();
  return (
    <MatchLoader matchId={matchId} title={t('title')} skeleton={<MatchDetailSkeleton />}>
      {(match, query) => <MatchDetailView key={matchId} match={match} query={query} />}
    </MatchLoader>
  );
}
