import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetFixtureRecorderMutation, type Fixture } from '../../../../../data/api/endpoints.generated';
import { Avatar, CardList, EmptyState, Icon, ListRow, Sheet } from '../../../../shared/components';
import { PlayerSearch } from '../../../../shared/playerPicker';
import { useRunAction } from '../../hooks/useRunAction';
import type { TournamentSheetProps } from '../../model/overlays';

function RecorderPicker({ fixture, onClose }: { fixture: Fixture; onClose: () => void }): ReactElement {
  const { t } = useTranslation('tournaments');
  const runAction = useRunAction();
  const [setRecorder] = useSetFixtureRecorderMutation();

  const assignRecorder = (userId: string | null, successMessage: string): void => {
    onClose();
    void runAction(setRecorder({ id: fixture.id, body: { userId } }), successMessage);
  };

  return (
    <PlayerSearch
      label={t('recorder.search')}
      header={
        fixture.recorder && (
          <CardList>
            <ListRow
              icon="whistle-outline"
              title={t('recorder.myself')}
              onPress={() => assignRecorder(null, t('recorder.assignedMyself'))}
            />
          </CardList>
        )
      }
      renderPlayer={({ id, displayName, photoUrl, city }) => (
        <ListRow
          title={displayName}
          subtitle={city}
          leading={<Avatar name={displayName} photoUrl={photoUrl} size={40} />}
          trailing={id === fixture.recorder?.userId && <Icon name="check" color="primary" />}
          onPress={() => assignRecorder(id, t('recorder.assigned', { name: displayName }))}
        />
      )}
      empty={
        <EmptyState
          illustration="account-search-outline"
          title={t('recorder.emptyTitle')}
          message={t('recorder.emptyMessage')}
        />
      }
    />
  );
}

export function RecorderSheet({ overlay, onClose }: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  const fixture = overlay?.kind === 'recorder' ? overlay.fixture : undefined;
  return (
    <Sheet
      fullHeight
      scroll={false}
      visible={fixture !== undefined}
      title={t('fixtures.assignRecorder')}
      onClose={onClose}
    >
      {fixture && <RecorderPicker fixture={fixture} onClose={onClose} />}
    </Sheet>
  );
}
