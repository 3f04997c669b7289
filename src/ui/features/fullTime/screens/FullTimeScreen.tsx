import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSkeleton, Screen, StackHeader } from '../../../shared/components';
import { MatchLoader, ScoreboardSkeleton } from '../../../shared/match';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { FullTimeView } from '../components/FullTimeView';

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
          <ScoreboardSkeleton />
          <ListSkeleton rowCount={5} />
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
              title={t('notFinishedTitle')}
              message={t('notFinishedMessage')}
              action={{ label: t('viewMatch'), onPress: () => navigation.popTo('MatchDetail', { matchId }) }}
            />
          </Screen>
        )
      }
    </MatchLoader>
  );
}
