import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTeamFixturesQuery, type Team } from '../../../../data/api/endpoints.generated';
import { EmptyState, PagedList } from '../../../shared/components';
import { MatchListSkeleton, MatchRow } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { TournamentFixtures } from '../../../shared/tournament';
import { useTeamMatchList } from '../hooks/useTeamMatchList';

export function TeamMatchList({ team, scope }: { team: Team; scope: 'fixtures' | 'results' }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const list = useTeamMatchList(team.id, scope);
  const fixturesQuery = useListTeamFixturesQuery(scope === 'fixtures' ? { id: team.id } : skipToken);
  const fixtures = fixturesQuery.currentData?.fixtures ?? [];
  const createMatch = (): void => navigation.navigate('MatchForm', { homeTeamId: team.id });
  return (
    <PagedList
      grouped
      query={list}
      items={list.items}
      getKey={match => match.id}
      renderItem={match => <MatchRow match={match} showDate />}
      skeleton={<MatchListSkeleton />}
      header={fixtures.length > 0 && <TournamentFixtures fixtures={fixtures} />}
      empty={
        fixtures.length === 0 && (
          <EmptyState
            illustration={scope === 'fixtures' ? 'calendar-blank-outline' : 'scoreboard-outline'}
            title={t(`detail.empty.${scope}.title`)}
            message={t(`detail.empty.${scope}.message`)}
            action={team.viewerRole ? { label: t('createMatch'), icon: 'plus', onPress: createMatch } : undefined}
          />
        )
      }
    />
  );
}
