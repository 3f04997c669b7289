import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FreshnessBanner, Screen, StackHeader } from '../../../shared/components';
import { useRouteParams } from '../../../shared/navigation';
import { RosterEditor } from '../components/RosterEditor';
import { SquadList } from '../components/SquadList';
import { TeamLoader } from '../components/TeamLoader';

export function TeamRosterScreen(): ReactElement {
  const { t } = useTranslation('teams');
  const { teamId } = useRouteParams<'TeamRoster'>();
  return (
    <TeamLoader teamId={teamId} title={t('roster.title')}>
      {(team, query) => {
        const subtitle = `${team.name} · ${t('playerCount', { count: team.members.length })}`;
        return (
          <Screen
            scroll
            onRefresh={query.refetch}
            header={<StackHeader title={t('roster.title')} subtitle={subtitle} />}
          >
            <FreshnessBanner query={query} />
            {team.viewerRole === 'captain' ? <RosterEditor team={team} /> : <SquadList team={team} />}
          </Screen>
        );
      }}
    </TeamLoader>
  );
}
