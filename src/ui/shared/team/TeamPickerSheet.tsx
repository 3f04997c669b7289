import { skipToken } from '@reduxjs/toolkit/query';
import { normalizeSearchText, normalizeSingleLineText } from '@rondo/football-rules/input';
import { TEAM_NAME_LENGTH } from '@rondo/football-rules/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamSummary } from '../../../data/api/endpoints.generated';
import { ownTeamList, teamSearchList } from '../../../data/teams/teamLists';
import {
  Banner,
  Button,
  CardList,
  ListRow,
  ListSkeleton,
  SearchField,
  Section,
  Sheet,
  Text,
  useDebouncedValue,
} from '../components';
import { getErrorMessage } from '../i18n';
import { TeamRow } from './TeamRow';

interface TeamPickerProps {
  excludedTeamIds?: readonly (string | null)[];
  onSelect: (team: TeamSummary) => void;
  /** Offers the typed text as a side that is only a name. */
  onSelectName?: (name: string) => void;
}

interface TeamPickerSheetProps extends TeamPickerProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

interface TeamGroupProps extends Pick<TeamPickerProps, 'onSelect'> {
  title: string;
  teams: TeamSummary[];
  list: { hasNextPage: boolean; fetchNextPage: () => void };
}

function TeamGroup({ title, teams, list, onSelect }: TeamGroupProps): ReactElement | null {
  const { t } = useTranslation();
  if (teams.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <CardList>
        {teams.map(team => (
          <TeamRow key={team.id} team={team} onPress={() => onSelect(team)} />
        ))}
      </CardList>
      {list.hasNextPage && <Button variant="text" compact label={t('showMore')} onPress={list.fetchNextPage} />}
    </Section>
  );
}

function TeamPicker({ excludedTeamIds = [], onSelect, onSelectName }: TeamPickerProps): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const [text, setText] = useState('');
  const typedName = normalizeSingleLineText(text);
  const query = useDebouncedValue(typedName);
  const ownList = ownTeamList.useList({});
  const searchList = teamSearchList.useList(query === '' ? skipToken : { query });

  // Own teams are filtered here, so that they can be chosen without signal.
  const ownTeams = ownList.items.filter(
    team =>
      !excludedTeamIds.includes(team.id) && normalizeSearchText(team.name).includes(normalizeSearchText(typedName)),
  );
  const otherTeams = searchList.items.filter(
    team => typedName !== '' && !excludedTeamIds.includes(team.id) && !ownTeams.some(({ id }) => id === team.id),
  );
  const activeList = typedName === '' ? ownList : searchList;
  const isEmpty = ownTeams.length + otherTeams.length === 0;
  const isLoading = activeList.data === undefined && activeList.error === undefined;

  return (
    <>
      <SearchField
        label={t(onSelectName ? 'picker.searchOrType' : 'picker.search')}
        value={text}
        onChangeText={setText}
        maxLength={TEAM_NAME_LENGTH.max}
        autoCapitalize="words"
      />
      {onSelectName && typedName.length >= TEAM_NAME_LENGTH.min && (
        <CardList>
          <ListRow
            icon="pencil-outline"
            title={t('picker.useName', { name: typedName })}
            subtitle={t('picker.useNameHint')}
            onPress={() => onSelectName(typedName)}
          />
        </CardList>
      )}
      <TeamGroup title={t('picker.ownTeams')} teams={ownTeams} list={ownList} onSelect={onSelect} />
      <TeamGroup title={t('picker.otherTeams')} teams={otherTeams} list={searchList} onSelect={onSelect} />
      {isLoading && <ListSkeleton rowCount={2} />}
      {activeList.data === undefined && activeList.error !== undefined && (
        <Banner
          tone="warning"
          message={getErrorMessage(activeList.error)}
          actions={[{ label: t('common:retry'), onPress: () => void activeList.refetch() }]}
        />
      )}
      {isEmpty && activeList.data !== undefined && (
        <Text color="textSecondary" align="center">
          {t(typedName === '' ? 'picker.hint' : 'picker.noMatch')}
        </Text>
      )}
    </>
  );
}

/** Offers the user's own teams, and any other team by search. The caller closes it after a selection. */
export function TeamPickerSheet({ visible, title, onClose, ...pickerProps }: TeamPickerSheetProps): ReactElement {
  return (
    <Sheet fullHeight visible={visible} title={title} onClose={onClose}>
      <TeamPicker {...pickerProps} />
    </Sheet>
  );
}
