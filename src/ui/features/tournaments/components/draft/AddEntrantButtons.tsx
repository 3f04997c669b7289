import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddEntrantsMutation, type Tournament } from '../../../../../data/api/endpoints.generated';
import { Button, Row, Sheet } from '../../../../shared/components';
import { TeamPickerSheet } from '../../../../shared/team/TeamPickerSheet';
import { useRunAction } from '../../hooks/useRunAction';
import { EntrantNamesForm } from './EntrantNamesForm';

export function AddEntrantButtons({ tournament }: { tournament: Tournament }): ReactElement {
  const { t } = useTranslation('tournaments');
  const runAction = useRunAction();
  const [addEntrants] = useAddEntrantsMutation();
  const [openSheet, setOpenSheet] = useState<'teams' | 'names' | null>(null);
  // Held here so that closing the sheet by accident does not lose the typed names.
  const [namesText, setNamesText] = useState('');
  const closeSheet = (): void => setOpenSheet(null);

  const addEntrant = (entrant: { teamId: string } | { name: string }): void => {
    closeSheet();
    void runAction(addEntrants({ id: tournament.id, body: { entrants: [entrant] } }));
  };

  const finishAddingNames = (): void => {
    closeSheet();
    setNamesText('');
  };

  return (
    <Row gap="sm">
      <Button
        flex
        compact
        variant="secondary"
        icon="magnify"
        label={t('entrants.addTeam')}
        onPress={() => setOpenSheet('teams')}
      />
      <Button
        flex
        compact
        variant="secondary"
        icon="playlist-plus"
        label={t('entrants.addNames')}
        onPress={() => setOpenSheet('names')}
      />
      <TeamPickerSheet
        visible={openSheet === 'teams'}
        title={t('entrants.addTeam')}
        excludedTeamIds={tournament.entrants.flatMap(entrant => entrant.teamId ?? [])}
        onSelect={team => addEntrant({ teamId: team.id })}
        onSelectName={name => addEntrant({ name })}
        onClose={closeSheet}
      />
      <Sheet visible={openSheet === 'names'} title={t('entrants.addNames')} onClose={closeSheet}>
        <EntrantNamesForm
          tournamentId={tournament.id}
          initialText={namesText}
          onChangeText={setNamesText}
          onAdded={finishAddingNames}
        />
      </Sheet>
    </Row>
  );
}
