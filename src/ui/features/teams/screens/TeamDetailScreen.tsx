import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '../../../../data/api/endpoints.generated';
import {
  Button,
  Column,
  EmptyState,
  FreshnessBanner,
  Screen,
  TabBar,
  type QueryResult,
} from '../../../shared/components';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { SPACING } from '../../../shared/theme';
import { SquadList } from '../components/SquadList';
import { TabScrollView } from '../components/TabScrollView';
import { TeamHero, TeamHeroSkeleton } from '../components/TeamHero';
import { TeamLoader } from '../components/TeamLoader';
import { TeamMatchList } from '../components/TeamMatchList';
import { TeamOverviewSkeleton, OverviewTab } from '../components/OverviewTab';

const TABS = ['overview', 'fixtures', 'results', 'squad'] as const;

interface TeamPageProps {
  team: Team;
  query: QueryResult<Team>;
}

function SquadTab({ team, query }: TeamPageProps): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  return (
    <TabScrollView onRefresh={query.refetch}>
      <FreshnessBanner query={query} />
      {team.viewerRole === 'captain' && (
        <Button
          compact
          variant="secondary"
          icon="account-group-outline"
          label={t('manageRoster')}
          onPress={() => navigation.navigate('TeamRoster', { teamId: team.id })}
        />
      )}
      <SquadList team={team} />
      {team.members.length === 0 && <EmptyState illustration="account-group-outline" title={t('detail.emptySquad')} />}
    </TabScrollView>
  );
}

function TeamPage({ team, query }: TeamPageProps): ReactElement {
  const { t } = useTranslation('teams');
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const options = TABS.map(value => ({ value, label: t(`detail.tab.${value}`) }));
  return (
    <Screen
      header={
        <TeamHero team={team}>
          <TabBar label={t('detail.sections')} options={options} value={tab} onChange={setTab} />
        </TeamHero>
      }
    >
      {tab === 'overview' && <OverviewTab team={team} refetchTeam={query.refetch} onSelectTab={setTab} />}
      {(tab === 'fixtures' || tab === 'results') && (
        <Column flex style={{ paddingTop: SPACING.sm }}>
          <TeamMatchList key={tab} team={team} scope={tab} />
        </Column>
      )}
      {tab === 'squad' && <SquadTab team={team} query={query} />}
    </Screen>
  );
}

export function TeamDetailScreen(): ReactElement {
  const { teamId } = useRouteParams<'TeamDetail'>();
  const skeleton = (
    <>
      <TeamHeroSkeleton />
      <TeamOverviewSkeleton />
    </>
  );
  return (
    <TeamLoader teamId={teamId} skeleton={skeleton}>
      {(team, query) => <TeamPage team={team} query={query} />}
    </TeamLoader>
  );
}
