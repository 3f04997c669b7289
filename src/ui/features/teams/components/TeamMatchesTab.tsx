import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../data/api/endpoints.generated';
import { EmptyState, PagedList } from '../../../shared/components';
import { MatchListSkeleton, MatchRow } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { useTeamMatches } from '../hooks/useTeamMatches';

export function TeamMatchesTab({ team, scope }: { team: Team; scope: 'fixtures' | 'results' }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const list = useTeamMatches(team.id, scope);
  const createMatch = (): void => navigation.navigate('MatchForm', { homeTeamId: team.id });
  return (
    <PagedList
      grouped
      query={list}
      items={list.items}
      getKey={match => match.id}
      renderItem={match => <MatchRow match={match} showDate />}
      skeleton={<MatchListSkeleton />}
      empty={
        <EmptyState
          illustration={scope === 'fixtures' ? 'calendar-blank-outline' : 'scoreboard-outline'}
          title={t(`detail.empty.${scope}.title`)}
          message={t(`detail.empty.${scope}.message`)}
          action={team.viewerRole ? { label: t('createMatch'), icon: 'plus', onPress: createMatch } : undefined}
        />
      }
    />
  );
}
