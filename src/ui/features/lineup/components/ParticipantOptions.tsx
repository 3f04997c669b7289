import {
  getFormationSlots,
  parseShirtNumber,
  SHIRT_NUMBER_RANGE,
  type Lineup,
  type Participant,
} from '@rondo/football-rules/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, Field, TextField, type Option } from '../../../shared/components';
import { getParticipantName, shortenPlayerName, type ListedPlayer } from '../../../shared/match';
import { findOccupant, type Placement } from '../model/lineupEdits';

interface PlacementChipsProps {
  participant: Participant;
  lineup: Lineup;
  players: readonly ListedPlayer[];
  onChange: (placement: Placement) => void;
}

/** Moves a player by tapping, as the alternative to dragging. */
export function PlacementChips({ participant, lineup, players, onChange }: PlacementChipsProps): ReactElement {
  const { t } = useTranslation('lineup');
  const slotOptions = getFormationSlots(lineup.formation).map(({ slot, position }): Option<Placement> => {
    const occupant = findOccupant(lineup, slot);
    const label = occupant
      ? t('player.slotOption', { position, name: shortenPlayerName(getParticipantName(occupant, players)) })
      : t('player.freeSlotOption', { position });
    return { value: slot, label };
  });
  return (
    <Field label={t('player.position')}>
      <ChipGroup<Placement>
        label={t('player.position')}
        options={[...slotOptions, { value: 'bench', label: t('bench') }]}
        value={participant.starter ? participant.slot : 'bench'}
        onChange={onChange}
      />
    </Field>
  );
}

interface ShirtNumberFieldProps {
  initialValue: number | null;
  /** The name of a teammate who has the same number. */
  duplicateName: string | undefined;
  onChange: (shirtNumber: number) => void;
}

export function ShirtNumberField({ initialValue, duplicateName, onChange }: ShirtNumberFieldProps): ReactElement {
  const { t } = useTranslation('lineup');
  const [text, setText] = useState(String(initialValue ?? ''));
  const isInvalid = parseShirtNumber(text) === 'invalid';
  const handleChangeText = (newText: string): void => {
    setText(newText);
    const shirtNumber = parseShirtNumber(newText);
    if (typeof shirtNumber === 'number') {
      onChange(shirtNumber);
    }
  };
  return (
    <TextField
      label={t('player.shirtNumber')}
      placeholder={t('player.shirtNumberPlaceholder', SHIRT_NUMBER_RANGE)}
      hint={duplicateName && t('player.shirtNumberTaken', { name: duplicateName })}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      value={text}
      error={isInvalid ? t('player.shirtNumberInvalid', SHIRT_NUMBER_RANGE) : undefined}
      onChangeText={handleChangeText}
    />
  );
}
