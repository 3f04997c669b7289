import { getDefaultFormation, getFormationSlots } from './formations';
import { SHIRT_NUMBER_RANGE, type Lineup, type MatchFormat, type Participant } from './types';

export function createEmptyLineup(format: MatchFormat): Lineup {
  return { formation: getDefaultFormation(format), participants: [] };
}

/** Returns the lowest shirt number that no participant has. */
export function findFreeShirtNumber(participants: readonly Participant[]): number {
  const usedNumbers = new Set(participants.map(participant => participant.shirtNumber));
  let shirtNumber: number = SHIRT_NUMBER_RANGE.min;
  while (usedNumbers.has(shirtNumber)) {
    shirtNumber++;
  }
  return shirtNumber;
}

/** Fills each empty slot: first with the starters that have no slot, then with numbered anonymous guests. */
export function fillWithGuests(lineup: Lineup, createParticipantId: () => string): Lineup {
  const participants = [...lineup.participants];
  for (const { slot } of getFormationSlots(lineup.formation)) {
    if (participants.some(participant => participant.slot === slot)) {
      continue;
    }
    const unassignedIndex = participants.findIndex(participant => participant.starter && participant.slot === null);
    const unassignedStarter = participants[unassignedIndex];
    if (unassignedStarter) {
      participants[unassignedIndex] = { ...unassignedStarter, slot };
    } else {
      participants.push({
        participantId: createParticipantId(),
        userId: null,
        guestName: null,
        shirtNumber: findFreeShirtNumber(participants),
        starter: true,
        slot,
      });
    }
  }
  return { ...lineup, participants };
}
