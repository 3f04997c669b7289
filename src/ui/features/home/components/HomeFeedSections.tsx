import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HomeFeed, MatchSummary } from '../../../../data/api/endpoints.generated';
import { CardList, EmptyState, Section } from '../../../shared/components';
import { MatchRow } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import type { HomeGames } from '../hooks/useHomeGames';
import { GameSections } from './GameSections';
import { HomeLiveCard } from './HomeLiveCard';

interface MatchSectionProps {
  title: string;
  matches: readonly MatchSummary[];
  /** The filter of the Matches tab that lists all of them. */
  filter: 'upcoming' | 'history';
}

function MatchSection({ title, matches, filter }: MatchSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (matches.length === 0) {
    return null;
  }
  const openMatchesTab = (): void => navigation.navigate('Tabs', { screen: 'Matches', params: { filter } });
  return (
    <Section title={title} action={{ label: t('seeAll'), onPress: openMatchesTab }}>
      <CardList>
        {matches.map(match => (
          <MatchRow key={match.id} match={match} />
        ))}
      </CardList>
    </Section>
  );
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
  onOutdated: () => unknown;
}

export function HomeFeedSections({ feed, games, onOutdated }: HomeFeedSectionsProps): ReactElement {
  const { t } = useTranslation('home');
  const { results } = feed;
  // A stream can start before kick-off.
  const live = [...feed.live, ...feed.upcoming.filter(match => match.stream?.status === 'live')];
  const upcoming = feed.upcoming.filter(match => !live.includes(match));
  if (live.length + upcoming.length + results.length + games.invitations.length + games.openGames.length === 0) {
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
      <MatchSection title={t('comingUp')} matches={upcoming} filter="upcoming" />
      <MatchSection title={t('results')} matches={results} filter="history" />
    </>
  );
}
