import { fillWithGuests, getOpposingSide, listFormations, type Lineup, type Side } from '@rondo/football-rules/lineup';
import { listInvolvedIds } from '@rondo/football-rules/match';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { useDeviceServices } from '../../../../device/useDeviceServices';
import { Button, ChipGroup, Column, Row, Text } from '../../../shared/components';
import { RatedNotice } from '../../../shared/match';
import { getSideColors } from '../../../shared/theme';
import { isListedIn, toListedPlayers, useSquad } from '../../../shared/playerPicker';
import type { LineupDraft } from '../hooks/useLineupDraft';
import { moveParticipant } from '../model/lineupEdits';
import { ClearLineupButton } from './ClearLineupButton';
import { LineupBoard } from './LineupBoard';
import { ParticipantSheet } from './ParticipantSheet';
import { PlayerPickerSheet, type PickerTarget } from './PlayerPickerSheet';

interface SideEditorProps {
  match: Match;
  side: Side;
  draft: LineupDraft;
}

export function SideEditor({ match, side, draft }: SideEditorProps): ReactElement {
  const { t } = useTranslation('lineup');
  const { randomSource } = useDeviceServices();
  const squad = useSquad(match[side].teamId);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget | null>(null);
  const [lineupBeforePicking, setLineupBeforePicking] = useState<Lineup | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const lineup = draft.getLineup(side);
  const setLineup = (newLineup: Lineup): void => draft.setLineup(side, newLineup);
  const arePositionsLocked = match.status !== 'scheduled' && match.lineups[side] !== null;
  const isEmpty = lineup.participants.length === 0;
  const editingHint = isEmpty ? 'emptyHint' : 'dragHint';
  const hasFreeSlot = lineup.participants.filter(participant => participant.slot !== null).length < match.format;
  const applySquad = (): void =>
    draft.setLineup(
      side,
      squad.proposeLineup(match.format, draft.lineups[getOpposingSide(side)]),
      toListedPlayers(squad.candidates),
    );

  const openPicker = (target: PickerTarget): void => {
    setLineupBeforePicking(lineup);
    setPickerTarget(target);
  };
  // Players who can be added come first. The order is fixed while the picker is open, so that no row moves on a tap.
  const orderedSquad = [
    ...squad.candidates.filter(candidate => !isListedIn(lineupBeforePicking, candidate)),
    ...squad.candidates.filter(candidate => isListedIn(lineupBeforePicking, candidate)),
  ];

  const isUnset = match.status === 'scheduled' && match.lineups[side] === null && !draft.edits[side];
  const startsFromSquad = isUnset && squad.candidates.length > 0 && !squad.isFetching;
  const applyInitialSquad = useEffectEvent(applySquad);
  useEffect(() => void (startsFromSquad && applyInitialSquad()), [startsFromSquad]);
  const fillButtons = (
    <Row gap="sm">
      {isEmpty && squad.candidates.length > 0 && (
        <Button flex compact icon="account-group" label={t('useSquad')} onPress={applySquad} />
      )}
      <Button
        flex
        compact
        variant="secondary"
        icon="account-multiple-plus-outline"
        label={t('fillWithGuests')}
        onPress={() => setLineup(fillWithGuests(lineup, () => randomSource.createUuid()))}
      />
    </Row>
  );

  return (
    <Column gap="md">
      {!arePositionsLocked && (
        <ChipGroup
          scroll
          label={t('formation')}
          options={listFormations(match.format).map(formation => ({ value: formation, label: formation }))}
          value={lineup.formation}
          onChange={formation => setLineup({ ...lineup, formation })}
        />
      )}
      {isEmpty && fillButtons}
      <LineupBoard
        lineup={lineup}
        format={match.format}
        players={draft.players}
        kitColor={getSideColors(match.home, match.away)[side]}
        isDraggable={!arePositionsLocked}
        onMove={(participantId, placement) => setLineup(moveParticipant(lineup, participantId, placement))}
        onPlayerPress={setSelectedId}
        onAddPress={slot => openPicker(slot === null ? { kind: 'add' } : { kind: 'slot', slot })}
      />
      {hasFreeSlot && !isEmpty && fillButtons}
      <RatedNotice match={{ ...match, lineups: draft.lineups }} />
      <Text variant="caption" color="textSecondary" align="center">
        {t(arePositionsLocked ? 'liveHint' : editingHint)}
      </Text>
      {!isEmpty && !arePositionsLocked && (
        <ClearLineupButton sideName={match[side].name} onClear={() => setLineup({ ...lineup, participants: [] })} />
      )}
      <ParticipantSheet
        participantId={selectedId}
        lineup={lineup}
        players={draft.players}
        arePositionsLocked={arePositionsLocked}
        hasEvents={match.events.flatMap(listInvolvedIds).some(participantId => participantId === selectedId)}
        onChange={setLineup}
        onReplace={participantId => openPicker({ kind: 'replace', participantId })}
        onClose={() => setSelectedId(null)}
      />
      <PlayerPickerSheet
        target={pickerTarget}
        match={match}
        side={side}
        draft={draft}
        squad={orderedSquad}
        isBenchOnly={arePositionsLocked}
        onClose={() => setPickerTarget(null)}
      />
    </Column>
  );
}
