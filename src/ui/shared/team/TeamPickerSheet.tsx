import { skipToken } from '@reduxjs/toolkit/query';
import { normalizeSearchText, normalizeSingleLineText } from '@rondo/football-rules/input';
import { TEAM_NAME_LENGTH } from '@rondo/football-rules/team';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamSummary } from '../../../data/api/endpoints.generated';
import { ownTeamList, teamSearchList } from '../../../data/teams/teamLists';
import {
  Banner,
  CardList,
  EmptyState,
  ListRow,
  ListSkeleton,
  SearchField,
  Sheet,
  SheetList,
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

  const header = onSelectName && typedName.length >= TEAM_NAME_LENGTH.min && (
    <CardList>
      <ListRow
        icon="pencil-outline"
        title={t('picker.useName', { name: typedName })}
        subtitle={t('picker.useNameHint')}
        onPress={() => onSelectName(typedName)}
      />
    </CardList>
  );
  const footer = (
    <>
      {isLoading && <ListSkeleton rowCount={2} />}
      {activeList.data === undefined && activeList.error !== undefined && (
        <Banner
          tone="warning"
          message={getErrorMessage(activeList.error)}
          actions={[{ label: t('common:retry'), onPress: () => void activeList.refetch() }]}
        />
      )}
      {isEmpty && activeList.data !== undefined && (
        <EmptyState
          illustration={typedName === '' ? 'shield-search' : 'magnify'}
          title={t(typedName === '' ? 'picker.hintTitle' : 'list.noMatchTitle')}
          message={t(typedName === '' ? 'picker.hint' : 'picker.noMatch')}
        />
      )}
    </>
  );
  return (
    <>
      <SearchField
        label={t(onSelectName ? 'picker.searchOrType' : 'picker.search')}
        value={text}
        onChangeText={setText}
        maxLength={TEAM_NAME_LENGTH.max}
        autoCapitalize="words"
      />
      <SheetList
        // A search starts at the top, however far the user's teams were scrolled.
        key={typedName === '' ? 'own' : 'search'}
        query={activeList}
        items={[...ownTeams, ...otherTeams]}
        getKey={team => team.id}
        getSectionTitle={team => t(otherTeams.includes(team) ? 'picker.otherTeams' : 'picker.ownTeams')}
        renderItem={team => <TeamRow team={team} onPress={() => onSelect(team)} />}
        header={header}
        footer={footer}
      />
    </>
  );
}

/** Offers the user's own teams, and any other team by search. The caller closes it after a selection. */
export function TeamPickerSheet({ visible, title, onClose, ...pickerProps }: TeamPickerSheetProps): ReactElement {
  return (
    <Sheet fullHeight scroll={false} visible={visible} title={title} onClose={onClose}>
      <TeamPicker {...pickerProps} />
    </Sheet>
  );
}
