import { TEAM_NAME_LENGTH } from '@rondo/football-rules/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ownTeamList, teamSearchList } from '../../../../data/teams/teamLists';
import {
  Column,
  EmptyState,
  IconButton,
  ListSkeleton,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
  StackHeader,
  useDebouncedValue,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { TeamRow } from '../../../shared/team';
import { OwnTeamCard, OwnTeamCardSkeleton } from '../components/OwnTeamCard';

const OWN_TEAMS_SKELETON = (
  <Column gap="md">
    <OwnTeamCardSkeleton />
    <OwnTeamCardSkeleton />
  </Column>
);

function OwnTeams(): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const list = ownTeamList.useList({});
  return (
    <PagedList
      query={list}
      items={list.items}
      getKey={team => team.id}
      skeleton={OWN_TEAMS_SKELETON}
      header={list.items.length > 0 && <SectionHeader title={t('picker.ownTeams')} />}
      renderItem={team => <OwnTeamCard team={team} />}
      empty={
        <EmptyState
          illustration="shield-half-full"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{ label: t('createTeam'), icon: 'plus', onPress: () => navigation.navigate('TeamForm') }}
        />
      }
    />
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const list = teamSearchList.useList({ query });
  return (
    <PagedList
      grouped
      query={list}
      items={list.items}
      getKey={team => team.id}
      skeleton={<ListSkeleton rowCount={3} />}
      renderItem={team => (
        <TeamRow chevron team={team} onPress={() => navigation.push('TeamDetail', { teamId: team.id })} />
      )}
      empty={<EmptyState illustration="magnify" title={t('list.noMatchTitle')} message={t('list.noMatchMessage')} />}
    />
  );
}

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation('teams');
  const navigation = useAppNavigation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const createButton = (
    <IconButton icon="plus" label={t('form.createTitle')} onPress={() => navigation.navigate('TeamForm')} />
  );
  return (
    <Screen header={<StackHeader title={t('list.title')} actions={createButton} />}>
      <Column paddingX="lg" paddingY="xs">
        <SearchField label={t('list.search')} value={text} onChangeText={setText} maxLength={TEAM_NAME_LENGTH.max} />
      </Column>
      {query === '' ? <OwnTeams /> : <SearchResults query={query} />}
    </Screen>
  );
}
