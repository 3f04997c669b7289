import type { RankingScope } from '@rondo/football-rules/ranking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, EmptyState, ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

interface FewPlayersStateProps {
  scope: RankingScope;
  /** A single player gets no podium, which leaves room for an illustration. */
  hasSinglePlayer: boolean;
}

/** Replaces the rows when no player is below the podium. */
export function FewPlayersState({ scope, hasSinglePlayer }: FewPlayersStateProps): ReactElement {
  const { t } = useTranslation('rankings');
  const navigation = useAppNavigation();
  const openSearch = (): void => navigation.navigate('PlayerSearch');
  if (!hasSinglePlayer) {
    return (
      <CardList>
        <ListRow
          chevron
          icon="account-plus-outline"
          title={t('findPlayers')}
          subtitle={t('fewPlayers')}
          onPress={openSearch}
        />
      </CardList>
    );
  }
  return (
    <EmptyState
      illustration="account-group-outline"
      title={t('singlePlayer.title')}
      message={t(scope === 'friends' ? 'singlePlayer.friends' : 'singlePlayer.other')}
      action={{ label: t('findPlayers'), icon: 'magnify', onPress: openSearch }}
    />
  );
}
