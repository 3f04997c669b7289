import type { PlayerPosition } from '@rondo/football-rules/input';
import {
  findFreeShirtNumber,
  getFormationSlots,
  mapLineupParticipants,
  type Lineup,
  type Participant,
} from '@rondo/football-rules/lineup';
import type { NewPlayer } from '../../../shared/playerPicker';

/** A slot index, or the bench. */
export type Placement = number | 'bench';

export function countStarters(lineup: Lineup): number {
  return lineup.participants.filter(participant => participant.starter).length;
}

export function listSubstitutes(lineup: Lineup): Participant[] {
  return lineup.participants.filter(participant => !participant.starter);
}

export function listUnassignedStarters(lineup: Lineup): Participant[] {
  return lineup.participants.filter(participant => participant.starter && participant.slot === null);
}

export function findOccupant(lineup: Lineup, slot: number): Participant | undefined {
  return lineup.participants.find(participant => participant.slot === slot);
}

export function updateParticipant(lineup: Lineup, participantId: string, changes: Partial<Participant>): Lineup {
  return mapLineupParticipants(lineup, participant =>
    participant.participantId === participantId ? { ...participant, ...changes } : participant,
  );
}

export function deleteParticipant(lineup: Lineup, participantId: string): Lineup {
  return { ...lineup, participants: lineup.participants.filter(other => other.participantId !== participantId) };
}

/** Moves a participant. The occupant of the target slot takes the participant's previous placement. */
export function moveParticipant(lineup: Lineup, participantId: string, placement: Placement): Lineup {
  if (placement === 'bench') {
    return updateParticipant(lineup, participantId, { starter: false, slot: null });
  }
  const source = lineup.participants.find(participant => participant.participantId === participantId);
  const occupant = findOccupant(lineup, placement);
  const swappedLineup =
    source && occupant
      ? updateParticipant(lineup, occupant.participantId, { starter: source.starter, slot: source.slot })
      : lineup;
  return updateParticipant(swappedLineup, participantId, { starter: true, slot: placement });
}

/** Prefers a free slot of `position`, then an outfield slot, then the goal. Returns null when every slot is taken. */
function findFreeSlot(lineup: Lineup, position: PlayerPosition | undefined): number | null {
  const freeSlots = getFormationSlots(lineup.formation).filter(({ slot }) => !findOccupant(lineup, slot));
  const freeSlot =
    freeSlots.find(slot => slot.position === position) ??
    freeSlots.find(slot => slot.position !== 'GK') ??
    freeSlots[0];
  return freeSlot?.slot ?? null;
}

/** Adds a player. With `starter`, the player takes a free slot, or stays unassigned when there is none. */
export function addParticipant(
  lineup: Lineup,
  participantId: string,
  player: NewPlayer,
  placement: Placement | 'starter',
): Lineup {
  const { userId, guestName, position, shirtNumber } = player;
  const isNumberTaken = lineup.participants.some(participant => participant.shirtNumber === shirtNumber);
  const slot = placement === 'starter' ? findFreeSlot(lineup, position) : placement;
  const participant: Participant = {
    participantId,
    userId,
    guestName,
    shirtNumber: shirtNumber && !isNumberTaken ? shirtNumber : findFreeShirtNumber(lineup.participants),
    starter: slot !== 'bench',
    slot: slot === 'bench' ? null : slot,
  };
  return { ...lineup, participants: [...lineup.participants, participant] };
}
