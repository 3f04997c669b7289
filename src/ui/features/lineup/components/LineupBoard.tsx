import {
  getFormationSlots,
  GOALKEEPER_SLOT,
  type Lineup,
  type MatchFormat,
  type Participant,
} from '@rondo/football-rules/lineup';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Pressable, Row, SectionHeader, Text, useChangeAnnouncement } from '../../../shared/components';
import { formatInitials } from '../../../shared/i18n';
import {
  getParticipantName,
  Pitch,
  PitchSlot,
  PlayerToken,
  shortenPlayerName,
  type ListedPlayer,
} from '../../../shared/match';
import { useBoardDrag } from '../hooks/useBoardDrag';
import {
  countStarters,
  findOccupant,
  listSubstitutes,
  listUnassignedStarters,
  type Placement,
} from '../model/lineupEdits';
import { DraggablePlayer } from './DraggablePlayer';
import { DragGhost } from './DragGhost';
import { PlayerTile } from './PlayerTile';
import { EmptySlot, SlotHalo } from './SlotMarkers';

interface LineupBoardProps {
  lineup: Lineup;
  format: MatchFormat;
  players: readonly ListedPlayer[];
  kitColor: string;
  isDraggable: boolean;
  onMove: (participantId: string, placement: Placement) => void;
  onPlayerPress: (participantId: string) => void;
  /** Receives the slot that was tapped, or null for the "Add player" tile. */
  onAddPress: (slot: number | null) => void;
}

const BenchArea = styled(Row)<{ $isHovered: boolean }>`
  margin: -4px;
  padding: 4px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $isHovered }) => ($isHovered ? theme.colors.hero : theme.colors.transparent)};
`;

export function LineupBoard(props: LineupBoardProps): ReactElement {
  const { lineup, format, players, kitColor, isDraggable, onMove, onPlayerPress, onAddPress } = props;
  const { t } = useTranslation(['lineup', 'common']);
  const { pitch } = useTheme();
  const slots = getFormationSlots(lineup.formation);
  const drag = useBoardDrag(slots, onMove);
  const substitutes = listSubstitutes(lineup);
  const unassignedStarters = listUnassignedStarters(lineup);
  const starterCount = countStarters(lineup);
  const starterCountText = t('starterCount', { count: starterCount, format });
  useChangeAnnouncement(starterCountText);
  const draggedParticipant = lineup.participants.find(
    ({ participantId }) => participantId === drag.active?.participantId,
  );

  const renderToken = (participant: Participant): ReactElement => (
    <PlayerToken
      name={getParticipantName(participant, players)}
      shirtNumber={participant.shirtNumber}
      color={participant.slot === GOALKEEPER_SLOT ? pitch.goalkeeper : kitColor}
    />
  );

  const renderDraggable = (participant: Participant, placementName: string, content: ReactNode): ReactElement => (
    <DraggablePlayer
      key={participant.participantId}
      participantId={participant.participantId}
      label={`${getParticipantName(participant, players)}, ${placementName}`}
      drag={drag}
      isDraggable={isDraggable}
      onPress={() => onPlayerPress(participant.participantId)}
    >
      {content}
    </DraggablePlayer>
  );

  const renderTile = (participant: Participant): ReactElement => {
    const name = getParticipantName(participant, players);
    const tile = (
      <PlayerTile symbol={participant.shirtNumber ?? formatInitials(name)} caption={shortenPlayerName(name)} />
    );
    return renderDraggable(participant, t(participant.starter ? 'picker.starter' : 'bench'), tile);
  };

  return (
    <View>
      <View ref={drag.pitchRef} collapsable={false}>
        <Pitch>
          {slots.map(slot => {
            const occupant = findOccupant(lineup, slot.slot);
            return (
              <PitchSlot key={slot.slot} slot={slot} slots={slots}>
                {drag.hoveredTarget === slot.slot && <SlotHalo />}
                {occupant ? (
                  renderDraggable(occupant, t(`common:position.${slot.position}`), renderToken(occupant))
                ) : (
                  <EmptySlot position={slot.position} onPress={() => onAddPress(slot.slot)} />
                )}
              </PitchSlot>
            );
          })}
        </Pitch>
      </View>
      {unassignedStarters.length > 0 && (
        <>
          <SectionHeader title={t('unassigned')} />
          <Row wrap gap="sm">
            {unassignedStarters.map(renderTile)}
          </Row>
        </>
      )}
      <View ref={drag.benchRef} collapsable={false}>
        <SectionHeader
          title={t('benchCount', { count: substitutes.length, format })}
          trailing={
            <Text variant="label" color={starterCount > format ? 'danger' : 'primary'}>
              {starterCountText}
            </Text>
          }
        />
        <BenchArea wrap gap="sm" $isHovered={drag.hoveredTarget === 'bench'}>
          {substitutes.map(renderTile)}
          <Pressable role="button" label={t('addPlayer')} onPress={() => onAddPress(null)}>
            <PlayerTile symbol="+" caption={t('addPlayer')} />
          </Pressable>
        </BenchArea>
      </View>
      {drag.active && draggedParticipant && (
        <DragGhost pointer={drag.pointer} origin={drag.active.origin}>
          {renderToken(draggedParticipant)}
        </DragGhost>
      )}
    </View>
  );
}
