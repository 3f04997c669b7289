import { normalizeSingleLineText } from '@rondo/football-rules/input';
import { GUEST_NAME_LENGTH } from '@rondo/football-rules/lineup';
import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, CardList, ListRow, SearchField, SheetList, Skeleton, Text } from '../components';
import { getErrorMessage, isNetworkError } from '../i18n';
import { useCandidateSearch } from './useCandidateSearch';
import { createGuestCandidate, type Candidate } from './candidates';
import { CandidateRow } from './CandidateRow';

interface PlayerPickerProps {
  squad: readonly Candidate[];
  getUnavailableReason: (candidate: Candidate) => string | null;
  onPick: (candidate: Candidate) => void;
  /** Shown between the search field and the players. */
  children?: ReactNode;
}

/** The content of a `Sheet` that has `fullHeight` and `scroll={false}`. */
export function PlayerPicker({ squad, getUnavailableReason, onPick, children }: PlayerPickerProps): ReactElement {
  const { t } = useTranslation(['lineup', 'weeklyGame']);
  const [text, setText] = useState('');
  const query = normalizeSingleLineText(text);
  const search = useCandidateSearch(query, squad);
  const pickCandidate = (candidate: Candidate): void => {
    setText('');
    onPick(candidate);
  };
  const rows = [
    { title: t('picker.squad'), candidates: search.squad },
    { title: t('picker.known'), candidates: search.known },
    { title: t('weeklyGame:guests.ownTitle'), candidates: search.guests },
    { title: t('picker.searchResults'), candidates: search.searchResults },
  ].flatMap(({ title, candidates }) => candidates.map(candidate => ({ title, candidate })));

  const header = (Children.toArray(children).length > 0 || query !== '') && (
    <>
      {children}
      {query !== '' && (
        <CardList>
          <ListRow
            icon="account-plus-outline"
            title={t('picker.addGuest', { name: query })}
            subtitle={t('picker.guestDescription')}
            onPress={() => pickCandidate(createGuestCandidate(query))}
          />
        </CardList>
      )}
    </>
  );
  const footer = (
    <>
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
      <SheetList
        // A search starts at the top, however far the suggestions were scrolled.
        key={query === '' ? 'suggestions' : 'search'}
        query={search.searchPages}
        items={rows}
        getKey={({ candidate }, index) => candidate.userId ?? String(index)}
        getSectionTitle={({ title }) => title}
        renderItem={({ candidate }) => (
          <CandidateRow
            candidate={candidate}
            unavailableReason={getUnavailableReason(candidate)}
            onPick={pickCandidate}
          />
        )}
        header={header}
        footer={footer}
      />
    </>
  );
}
