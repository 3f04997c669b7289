import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useSearchPlayersQuery,
  useSetFixtureRecorderMutation,
  type Fixture,
} from '../../../../../data/api/endpoints.generated';
import {
  Avatar,
  CardList,
  EmptyState,
  ListRow,
  ListSkeleton,
  QueryView,
  SearchField,
  Sheet,
  useDebouncedValue,
} from '../../../../shared/components';
import { useRunAction } from '../../hooks/useRunAction';
import type { TournamentSheetProps } from '../../model/overlays';

function RecorderPicker({ fixture, onClose }: { fixture: Fixture; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tournaments');
  const runAction = useRunAction();
  const [searchText, setSearchText] = useState('');
  const query = useSearchPlayersQuery({ query: useDebouncedValue(searchText.trim()) });
  const [setRecorder] = useSetFixtureRecorderMutation();

  const assignRecorder = (userId: string | null, successMessage: string): void => {
    onClose();
    void runAction(setRecorder({ id: fixture.id, body: { userId } }), successMessage);
  };

  return (
    <>
      <SearchField label={t('recorder.search')} value={searchText} onChangeText={setSearchText} />
      {fixture.recorder && (
        <CardList>
          <ListRow
            icon="whistle-outline"
            title={t('recorder.myself')}
            onPress={() => assignRecorder(null, t('recorder.assignedMyself'))}
          />
        </CardList>
      )}
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="account-search-outline"
              title={t('recorder.emptyTitle')}
              message={t('recorder.emptyMessage')}
            />
          ) : (
            <CardList>
              {items.map(({ id, displayName, photoUrl, city }) => (
                <ListRow
                  key={id}
                  title={displayName}
                  subtitle={city}
                  leading={<Avatar name={displayName} photoUrl={photoUrl} size={40} />}
                  onPress={() => assignRecorder(id, t('recorder.assigned', { name: displayName }))}
                />
              ))}
            </CardList>
          )
        }
      </QueryView>
    </>
  );
}

export function RecorderSheet({ overlay, onClose }: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const fixture = overlay?.kind === 'recorder' ? overlay.fixture : undefined;
  return (
    <Sheet fullHeight visible={fixture !== undefined} title={t('fixtures.assignRecorder')} onClose={onClose}>
      {fixture && <RecorderPicker fixture={fixture} onClose={onClose} />}
    </Sheet>
  );
}
