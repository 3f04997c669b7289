import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tournamentList } from '../../../../data/tournaments/lists';
import { EmptyState, IconButton, PagedList, Screen, SegmentedControl, StackHeader } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { TournamentCard, TournamentCardSkeleton } from '../components/TournamentCard';

const SCOPES = ['mine', 'all'] as const;

export function TournamentListScreen(): ReactElement {
  const { t } = useTranslation('tournaments');
  const navigation = useAppNavigation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('mine');
  const query = tournamentList.useList({ scope });
  const createAction = {
    label: t('create'),
    icon: 'plus',
    onPress: () => navigation.navigate('TournamentForm'),
  } as const;

  return (
    <Screen header={<StackHeader title={t('title')} actions={<IconButton {...createAction} />} />}>
      <PagedList
        query={query}
        items={query.items}
        getKey={tournament => tournament.id}
        renderItem={tournament => <TournamentCard tournament={tournament} />}
        header={
          <SegmentedControl
            label={t('list.scopeLabel')}
            options={SCOPES.map(value => ({ value, label: t(`list.scope.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
        }
        skeleton={[0, 1, 2].map(index => (
          <TournamentCardSkeleton key={index} />
        ))}
        empty={
          <EmptyState
            illustration="trophy-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
