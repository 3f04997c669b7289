import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Skeleton, StackHeader } from '../../../shared/components';
import { MatchLoader, ScoreboardSkeleton } from '../../../shared/match';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { RADIUS } from '../../../shared/theme';
import { FullTimeView } from '../components/FullTimeView';
import { ResultSummarySkeleton } from '../components/ResultSummary';

export function FullTimeScreen(): ReactElement {
  const { t } = useTranslation('fullTime');
  const navigation = useAppNavigation();
  const { matchId } = useRouteParams<'FullTime'>();
  return (
    <MatchLoader
      matchId={matchId}
      title={t('title')}
      skeleton={
        <>
          <ScoreboardSkeleton>
            <Skeleton height={44} radius={RADIUS.control} />
          </ScoreboardSkeleton>
          <ResultSummarySkeleton />
        </>
      }
    >
      {(match, query) =>
        match.status === 'finished' ? (
          <FullTimeView match={match} hasUnsentChanges={query.hasUnsentChanges} />
        ) : (
          <Screen header={<StackHeader title={t('title')} />}>
            <EmptyState
              illustration="whistle-outline"
              title={t(match.status === 'abandoned' ? 'abandonedTitle' : 'notFinishedTitle')}
              message={t(match.status === 'abandoned' ? 'abandonedMessage' : 'notFinishedMessage')}
              action={{ label: t('viewMatch'), onPress: () => navigation.popTo('MatchDetail', { matchId }) }}
            />
          </Screen>
        )
      }
    </MatchLoader>
  );
}
