import { normalizeSingleLineText } from '@rondo/football-rules/input';
import { GUEST_NAME_LENGTH } from '@rondo/football-rules/lineup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListRow, SearchField, Skeleton, Text } from '../components';
import { getErrorMessage, isNetworkError } from '../i18n';
import { useCandidateSearch } from './useCandidateSearch';
import { createGuestCandidate, type Candidate } from './candidates';
import { CandidateList, PickerGroup } from './CandidateList';

interface PlayerPickerProps {
  squad: readonly Candidate[];
  getUnavailableReason: (candidate: Candidate) => string | null;
  onPick: (candidate: Candidate) => void;
  /** Shown between the search field and the players. */
  children?: ReactNode;
}

export function PlayerPicker({ squad, getUnavailableReason, onPick, children }: PlayerPickerProps): ReactElement {
  const { t } = useTranslation(['lineup', 'weeklyGame']);
  const [text, setText] = useState('');
  const query = normalizeSingleLineText(text);
  const search = useCandidateSearch(query, squad);
  const pickCandidate = (candidate: Candidate): void => {
    setText('');
    onPick(candidate);
  };
  const listProps = { getUnavailableReason, onPick: pickCandidate };
  return (
    <>
      <SearchField
        label={t('picker.search')}
        placeholder={t('picker.searchPlaceholder')}
        autoCapitalize="words"
        maxLength={GUEST_NAME_LENGTH.max}
        value={text}
        onChangeText={setText}
      />
      {children}
      {query !== '' && (
        <PickerGroup>
          <ListRow
            icon="account-plus-outline"
            title={t('picker.addGuest', { name: query })}
            subtitle={t('picker.guestDescription')}
            onPress={() => pickCandidate(createGuestCandidate(query))}
          />
        </PickerGroup>
      )}
      <CandidateList title={t('picker.squad')} candidates={search.squad} {...listProps} />
      <CandidateList title={t('picker.known')} candidates={search.known} {...listProps} />
      <CandidateList title={t('weeklyGame:guests.pickerTitle')} candidates={search.guests} {...listProps} />
      <CandidateList title={t('picker.searchResults')} candidates={search.searchResults} {...listProps} />
      {search.isSearching && search.searchResults.length === 0 && <Skeleton height={40} />}
      {!search.isSearching && search.searchError !== undefined && (
        <Banner
          tone="warning"
          message={isNetworkError(search.searchError) ? t('picker.searchOffline') : getErrorMessage(search.searchError)}
        />
      )}
      {query === '' && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('picker.emptyHint')}
        </Text>
      )}
    </>
  );
}
