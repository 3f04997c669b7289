import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../../../data/api/endpoints.generated';
import { useCurrentUser } from '../../../../data/auth/useCurrentUser';
import { gameList } from '../../../../data/weeklyGame/gameList';
import { Column, EmptyState, PagedList, Screen, StackHeader, useToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/i18n';
import { useFocusedPolling } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { SPACING } from '../../../shared/theme';
import { GameCard, GameCardSkeleton } from '../../../shared/weeklyGame';

const SKELETON = (
  <Column gap="md">
    <GameCardSkeleton />
    <GameCardSkeleton />
  </Column>
);

function OpenGameList({ city }: { city: string }): ReactElement {
  const { t } = useTranslation(['weeklyGame', 'home']);
  const navigation = useAppNavigation();
  const list = gameList.useList({ scope: 'open' });
  useFocusedPolling(list.refetch);
  return (
    <PagedList
      query={list}
      items={list.items}
      skeleton={SKELETON}
      getKey={game => game.match.id}
      renderItem={game => (
        <Column style={{ paddingBottom: SPACING.md }}>
          <GameCard game={game} />
        </Column>
      )}
      empty={
        <EmptyState
          illustration="pitch"
          title={t('games.emptyTitle')}
          message={t('games.emptyMessage', { city })}
          action={{ label: t('home:createMatch'), icon: 'plus', onPress: () => navigation.navigate('MatchForm') }}
        />
      }
    />
  );
}

function LookingPrompt({ city }: { city: string }): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const showToast = useToast();
  const [updateAccount] = useUpdateAccountMutation();

  async function enableLookingForGame(): Promise<void> {
    const { error } = await updateAccount({ body: { lookingForGame: true } });
    if (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <EmptyState
      illustration="pitch"
      title={t('games.notLookingTitle')}
      message={t('games.notLookingMessage', { city })}
      action={{ label: t('games.startLooking'), icon: 'hand-wave', onPress: () => void enableLookingForGame() }}
    />
  );
}

export function OpenGamesScreen(): ReactElement {
  const { t } = useTranslation('weeklyGame');
  const { city, lookingForGame } = useCurrentUser();
  return (
    <Screen scroll={!lookingForGame} header={<StackHeader title={t('games.title')} subtitle={city} />}>
      {lookingForGame ? <OpenGameList city={city} /> : <LookingPrompt city={city} />}
    </Screen>
  );
}
