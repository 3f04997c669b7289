import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomeFeed, MatchSummary, OpenFixture } from '../../../../data/api/endpoints.generated';
import { EmptyState, Section } from '../../../shared/components';
import { MatchSection } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { TournamentFixtures } from '../../../shared/tournament';
import type { HomeGames } from '../hooks/useHomeGames';
import { GameSections } from './GameSections';
import { HomeLiveCard } from './HomeLiveCard';

interface FeedSectionProps {
  title: string;
  matches: readonly MatchSummary[];
  /** The filter of the Matches tab that lists all of them. */
  filter: 'upcoming' | 'history';
}

function FeedSection({ title, matches, filter }: FeedSectionProps): ReactElement {
  const navigation = useAppNavigation();
  const openMatchesTab = (): void => navigation.navigate('Tabs', { screen: 'Matches', params: { filter } });
  return <MatchSection title={title} matches={matches} onSeeAll={openMatchesTab} />;
}

function EmptyHome(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration="pitch"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('createMatch'), icon: 'plus', onPress: () => navigation.navigate('MatchForm') }}
      secondaryAction={{ label: t('findPlayers'), onPress: () => navigation.navigate('PlayerSearch') }}
    />
  );
}

interface HomeFeedSectionsProps {
  feed: HomeFeed;
  games: HomeGames;
  /** Tournament fixtures of the user's teams that have no match yet. */
  fixtures: OpenFixture[];
  onOutdated: () => unknown;
}

export function HomeFeedSections({ feed, games, fixtures, onOutdated }: HomeFeedSectionsProps): ReactElement {
  const { t } = useTranslation('home');
  const { results } = feed;
  // A stream can start before kick-off.
  const live = [...feed.live, ...feed.upcoming.filter(match => match.stream?.status === 'live')];
  const upcoming = feed.upcoming.filter(match => !live.includes(match));
  if ([live, upcoming, results, fixtures, games.invitations, games.openGames].every(items => items.length === 0)) {
    return <EmptyHome />;
  }
  return (
    <>
      {live.length > 0 && (
        <Section title={t('liveNow')}>
          {live.map(summary => (
            <HomeLiveCard key={summary.id} summary={summary} onOutdated={onOutdated} />
          ))}
        </Section>
      )}
      <GameSections games={games} />
      <FeedSection title={t('comingUp')} matches={upcoming} filter="upcoming" />
      <TournamentFixtures fixtures={fixtures} />
      <FeedSection title={t('results')} matches={results} filter="history" />
    </>
  );
}
