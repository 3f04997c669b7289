import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { GameCard } from '../../../shared/weeklyGame';
import type { HomeGames } from '../hooks/useHomeGames';

export function GameSections({ games: { invitations, openGames } }: { games: HomeGames }): ReactElement {
  const { t } = useTranslation(['weeklyGame', 'common']);
  const navigation = useAppNavigation();
  return (
    <>
      {invitations.length > 0 && (
        <Section title={t('games.invitations')}>
          {invitations.map(game => (
            <GameCard key={game.match.id} game={game} />
          ))}
        </Section>
      )}
      {openGames.length > 0 && (
        <Section
          title={t('games.nearby')}
          action={{ label: t('common:seeAll'), onPress: () => navigation.navigate('OpenGames') }}
        >
          {openGames.map(game => (
            <GameCard key={game.match.id} game={game} />
          ))}
        </Section>
      )}
    </>
  );
}
