import { DISPLAY_NAME_LENGTH, normalizeSearchText } from '@rondo/football-rules/input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playerSearchList } from '../../../../data/circle/circleLists';
import { CirclePlayerList } from '../../../shared/circle/CirclePlayerList';
import { Column, EmptyState, Screen, SearchField, StackHeader, useDebouncedValue } from '../../../shared/components';
import { SearchFilters, type PlayerFilters } from '../components/SearchFilters';

export function PlayerSearchScreen(): ReactElement {
  const { t } = useTranslation('circle');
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
    <Screen header={<StackHeader title={t('findPlayers')} />}>
      <Column paddingX="lg">
        <SearchField
          label={t('search.label')}
          value={text}
          onChangeText={setText}
          maxLength={DISPLAY_NAME_LENGTH.max}
          autoCapitalize="words"
        />
      </Column>
      <CirclePlayerList
        query={results}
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
