import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTournamentScorersQuery, type Entrant, type Tournament } from '../../../../data/api/endpoints.generated';
import { fixtureList } from '../../../../data/tournaments/lists';
import {
  CardList,
  Column,
  EmptyState,
  QueryView,
  Screen,
  Section,
  StackHeader,
  Text,
} from '../../../shared/components';
import { MatchListSkeleton } from '../../../shared/match';
import { useAppNavigation, useRouteParams } from '../../../shared/navigation';
import { SPACING } from '../../../shared/theme';
import { findEntrant, formatRound } from '../../../shared/tournament';
import { ChampionHero } from '../components/ChampionHero';
import { FixtureRow } from '../components/FixtureRow';
import { ScorerRow } from '../components/ScorerRow';
import { TournamentLoader } from '../components/TournamentLoader';
import { getMatchPressHandler } from '../hooks/useFixturePressHandler';

const RESULT_COUNT = 6;

function ChampionDetails({ tournament, champion }: { tournament: Tournament; champion: Entrant }): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const { id } = tournament;
  const resultsQuery = fixtureList.useList({ id, filter: 'decided', entrantId: champion.id, limit: RESULT_COUNT });
  const scorers = useListTournamentScorersQuery({ id }).currentData?.scorers ?? [];
  const topScorers = scorers.filter(scorer => scorer.goals === scorers[0]?.goals);
  return (
    <>
      <ChampionHero champion={champion} />
      <Section title={t('champion.results')}>
        <QueryView query={resultsQuery} skeleton={<MatchListSkeleton rowCount={3} />}>
          {({ items }) => (
            <CardList>
              {items.map(fixture => (
                <Column key={fixture.id} style={{ paddingTop: SPACING.md }}>
                  <Text variant="captionStrong" color="textSecondary" align="center">
                    {formatRound(fixture, tournament.knockoutRoundCount)}
                  </Text>
                  <FixtureRow
                    tournament={tournament}
                    fixture={fixture}
                    onPress={getMatchPressHandler(navigation, fixture)}
                  />
                </Column>
              ))}
            </CardList>
          )}
        </QueryView>
      </Section>
      {topScorers.length > 0 && (
        <Section title={t('champion.topScorer', { count: topScorers.length })}>
          <CardList>
            {topScorers.map((scorer, index) => (
              <ScorerRow key={index} tournament={tournament} scorer={scorer} />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

export function ChampionScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  const { tournamentId } = useRouteParams<'TournamentChampion'>();
  return (
    <TournamentLoader tournamentId={tournamentId}>
      {tournament => {
        const champion = findEntrant(tournament, tournament.championEntrantId);
        return (
          <Screen scroll header={<StackHeader title={tournament.name} />}>
            {champion ? (
              <ChampionDetails tournament={tournament} champion={champion} />
            ) : (
              <EmptyState illustration="trophy-outline" title={t('champion.undecided')} />
            )}
          </Screen>
        );
      }}
    </TournamentLoader>
  );
}
