import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, TabHeader } from '../../../shared/components';
import { NewMatchButton } from '../../../shared/match';
import { useAppNavigation } from '../../../shared/navigation';
import { FilteredMatchList } from '../components/FilteredMatchList';
import { MatchFilterBar } from '../components/MatchFilterBar';
import { useMatchFilter } from '../hooks/useMatchFilter';

export function MatchesScreen(): ReactElement {
  const { t } = useTranslation('matches');
  const navigation = useAppNavigation();
  const [filter, setFilter] = useMatchFilter();
  const actions = (
    <>
      <IconButton
        variant="outlined"
        icon="trophy-outline"
        label={t('tournaments')}
        onPress={() => navigation.navigate('Tournaments')}
      />
      <NewMatchButton day={filter instanceof Date ? filter : undefined} />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('title')} actions={actions} />}>
      <MatchFilterBar filter={filter} onChange={setFilter} />
      <FilteredMatchList key={String(filter)} filter={filter} />
    </Screen>
  );
}
