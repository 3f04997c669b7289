import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetStandingsQuery, useGetTournamentQuery, type MatchFixture } from '../../../data/api/endpoints.generated';
import { useTournamentUpdates } from '../../../data/tournaments/useTournamentUpdates';
import { Button, Column, ListSkeleton, QueryFallback } from '../components';
import { useAppNavigation } from '../navigation';
import { StandingsCard, StandingsLegend } from './StandingsCard';

/** The live table that a round-robin fixture counts in, with its two sides highlighted. */
export function FixtureTable({ fixture }: { fixture: MatchFixture }): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const { tournamentId } = fixture;
  const tournamentQuery = useGetTournamentQuery({ id: tournamentId });
  const standingsQuery = useGetStandingsQuery({ id: tournamentId });
  useTournamentUpdates(tournamentId);

  const tournament = tournamentQuery.currentData;
  const table = standingsQuery.currentData?.tables.find(({ group }) => group === fixture.group);
  if (!tournament || !table) {
    return <QueryFallback query={tournament ? standingsQuery : tournamentQuery} skeleton={<ListSkeleton />} />;
  }
  const openTournament = (): void => navigation.push('TournamentDetail', { tournamentId });
  return (
    <Column gap="md">
      <StandingsCard
        tournament={tournament}
        table={table}
        mode="short"
        highlightedEntrantIds={[fixture.homeEntrantId, fixture.awayEntrantId]}
        getPressHandler={({ teamId }) => (teamId ? () => navigation.push('TeamDetail', { teamId }) : undefined)}
      />
      <StandingsLegend tables={[table]} />
      <Button variant="secondary" icon="trophy-outline" label={t('table.viewTournament')} onPress={openTournament} />
    </Column>
  );
}
