import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetTeamStatisticsQuery,
  useListTeamFixturesQuery,
  type Team,
} from '../../../../data/api/endpoints.generated';
import { Banner, Button, EmptyState, QueryView, Row } from '../../../shared/components';
import { MatchListSkeleton, MatchSection } from '../../../shared/match';
import { ImageUploadStatus } from '../../../shared/media';
import { useAppNavigation } from '../../../shared/navigation';
import { TournamentFixtures } from '../../../shared/tournament';
import { useTeamMatchList } from '../hooks/useTeamMatchList';
import { RecordCard, RecordCardSkeleton } from './RecordCard';
import { TabScrollView } from './TabScrollView';
import { TopScorers } from './TopScorers';

const LATEST_RESULT_COUNT = 3;

/** The primary action is the next step: players first for a team of one, then a match. */
function MemberActions({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const needsPlayers = team.members.length === 1;
  return (
    <Row gap="sm" align="stretch">
      <Button
        flex
        compact
        variant={needsPlayers ? 'secondary' : 'primary'}
        label={t('createMatch')}
        onPress={() => navigation.navigate('MatchForm', { homeTeamId: team.id })}
      />
      {team.viewerRole === 'captain' && (
        <Button
          flex
          compact
          variant={needsPlayers ? 'primary' : 'secondary'}
          label={t(needsPlayers ? 'addPlayers' : 'manageRoster')}
          onPress={() => navigation.navigate('TeamRoster', { teamId: team.id })}
        />
      )}
    </Row>
  );
}

export function TeamOverviewSkeleton(): ReactElement {
  return (
    <>
      <RecordCardSkeleton />
      <MatchListSkeleton rowCount={3} />
    </>
  );
}

interface OverviewTabProps {
  team: Team;
  refetchTeam: () => unknown;
  onSelectTab: (tab: 'fixtures' | 'results') => void;
}

export function OverviewTab({ team, refetchTeam, onSelectTab }: OverviewTabProps): ReactElement {
  const { t } = useTranslation('teams');
  const statisticsQuery = useGetTeamStatisticsQuery({ id: team.id });
  const live = useTeamMatchList(team.id, 'live');
  const fixtures = useTeamMatchList(team.id, 'fixtures');
  const tournamentQuery = useListTeamFixturesQuery({ id: team.id });
  const results = useTeamMatchList(team.id, 'results');
  const refetchAll = (): Promise<unknown> =>
    Promise.all([
      refetchTeam(),
      statisticsQuery.refetch(),
      live.refetch(),
      fixtures.refetch(),
      tournamentQuery.refetch(),
      results.refetch(),
    ]);

  return (
    <TabScrollView onRefresh={refetchAll}>
      <ImageUploadStatus target={{ kind: 'teamBadge', teamId: team.id }} />
      {team.ownerId === null && <Banner message={t('detail.readOnly')} />}
      {team.viewerRole && <MemberActions team={team} />}
      <QueryView query={statisticsQuery} skeleton={<TeamOverviewSkeleton />}>
        {statistics => (
          <>
            {statistics.matchCount > 0 && <RecordCard statistics={statistics} />}
            <MatchSection showDate title={t('detail.liveNow')} matches={live.items} />
            <MatchSection
              showDate
              title={t('detail.nextMatch')}
              matches={fixtures.items.slice(0, 1)}
              onSeeAll={() => onSelectTab('fixtures')}
            />
            <TournamentFixtures fixtures={tournamentQuery.currentData?.fixtures.slice(0, 1) ?? []} />
            <MatchSection
              showDate
              title={t('detail.latestResults')}
              matches={results.items.slice(0, LATEST_RESULT_COUNT)}
              onSeeAll={() => onSelectTab('results')}
            />
            <TopScorers team={team} statistics={statistics} />
            {statistics.matchCount === 0 && (
              <EmptyState
                illustration="pitch"
                title={t('detail.empty.results.title')}
                message={t('detail.noResultsMessage')}
              />
            )}
          </>
        )}
      </QueryView>
    </TabScrollView>
  );
}
