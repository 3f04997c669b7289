import { TOURNAMENT_NAME_LENGTH } from '@rondo/football-rules/tournament';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameTournamentMutation } from '../../../../../data/api/endpoints.generated';
import { Sheet, TextField, useSheetDiscardGuard } from '../../../../shared/components';
import type { TournamentSheetProps } from '../../model/overlays';
import { validateTournamentName } from '../../model/tournamentForm';
import { SubmitButton } from '../../../../shared/tournament';

function RenameForm({ tournament, onClose }: TournamentSheetProps): ReactElement {
  const { t } = useTranslation(['tournaments', 'common']);
  const [initialName] = useState(tournament.name);
  const [name, setName] = useState(initialName);
  const [renameTournament] = useRenameTournamentMutation();
  const error = validateTournamentName(name);
  useSheetDiscardGuard(name !== initialName);
  return (
    <>
      <TextField
        label={t('form.name')}
        value={name}
        error={error}
        onChangeText={setName}
        autoCapitalize="words"
        maxLength={TOURNAMENT_NAME_LENGTH.max}
      />
      <SubmitButton
        label={t('common:save')}
        disabled={error !== undefined}
        sendRequest={() => renameTournament({ id: tournament.id, body: { name } })}
        onSuccess={onClose}
      />
    </>
  );
}

export function RenameSheet(props: TournamentSheetProps): ReactElement {
  const { t } = useTranslation('tournaments');
  return (
    <Sheet visible={props.overlay?.kind === 'rename'} title={t('menu.rename')} onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}
