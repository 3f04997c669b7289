import { DISPLAY_NAME_LENGTH, normalizeSearchText } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playerSearchList } from '../../../../data/circle/circleLists';
import { CirclePlayerRow } from '../../../shared/circle/CirclePlayerRow';
import {
  Column,
  EmptyState,
  PagedList,
  Screen,
  SearchField,
  StackHeader,
  useDebouncedValue,
} from '../../../shared/components';
import { useRouteParams } from '../../../shared/navigation';
import { RecipientRow } from '../components/RecipientRow';
import { SearchFilters, type PlayerFilters } from '../components/SearchFilters';

export function PlayerSearchScreen(): ReactElement {
  const { t } = useTranslation(['circle', 'chat']);
  const isNewChat = useRouteParams<'PlayerSearch'>()?.purpose === 'newChat';
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<PlayerFilters>({});
  const { location, position, isLookingForGame } = filters;
  const results = playerSearchList.useList({
    query: useDebouncedValue(normalizeSearchText(text).slice(0, DISPLAY_NAME_LENGTH.max)),
    country: location?.country,
    city: location?.city,
    cityId: location?.cityId ?? undefined,
    position,
    lookingForGame: isLookingForGame ? 'true' : undefined,
  });

  function resetSearch(): void {
    setText('');
    setFilters({});
  }

  return (
    <Screen header={<StackHeader title={t(isNewChat ? 'chat:newChat' : 'findPlayers')} />}>
      <Column paddingX="lg">
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          maxLength={DISPLAY_NAME_LENGTH.max}
          autoCapitalize="words"
        />
      </Column>
      <PagedList
        grouped
        query={results}
        items={isNewChat ? results.items.filter(player => player.relationship !== 'self') : results.items}
        getKey={player => player.id}
        renderItem={player => (isNewChat ? <RecipientRow player={player} /> : <CirclePlayerRow player={player} />)}
        header={<SearchFilters filters={filters} onChange={setFilters} />}
        empty={
          <EmptyState
            illustration="account-search-outline"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            secondaryAction={{ label: t('search.reset'), onPress: resetSearch }}
          />
        }
      />
    </Screen>
  );
}
