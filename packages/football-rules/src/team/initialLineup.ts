import type { PlayerPosition } from '../input';
import {
  getDefaultFormation,
  getFormationSlots,
  listFormations,
  type FormationSlot,
  type Lineup,
  type MatchFormat,
  type Participant,
} from '../lineup';

export interface RosterMember {
  /** The roster entry's id. */
  id: string;
  userId: string | null;
  guestName: string | null;
  position: PlayerPosition;
  shirtNumber: number | null;
}

/** A team's most recent line-up, reduced to the members who are still on its roster. */
export interface LastLineup {
  formation: string;
  entries: readonly { memberId: string; slot: number | null }[];
}

export interface InitialLineupInput {
  format: MatchFormat;
  /** Members who can be listed, in order of preference. */
  roster: readonly RosterMember[];
  lastLineup: LastLineup | null;
  createParticipantId: () => string;
}

/**
 * Proposes a line-up for a team. A last line-up of the same format is repeated. Empty slots then take its substitutes
 * or other members: first those of the slot's position, then anyone.
 */
export function buildInitialLineup({ format, roster, lastLineup, createParticipantId }: InitialLineupInput): Lineup {
  const repeatedLineup = lastLineup && listFormations(format).includes(lastLineup.formation) ? lastLineup : null;
  const formation = repeatedLineup?.formation ?? getDefaultFormation(format);
  const slots = getFormationSlots(formation);

  const lastMembers = roster.filter(member => lastLineup?.entries.some(entry => entry.memberId === member.id));
  const unassignedMembers = new Set([...lastMembers, ...roster]);
  const startersBySlot = new Map<number, RosterMember>();

  function fillEmptySlots(isSuitable: (member: RosterMember, slot: FormationSlot) => boolean): void {
    for (const slot of slots.filter(({ slot: slotIndex }) => !startersBySlot.has(slotIndex))) {
      const member = [...unassignedMembers].find(candidate => isSuitable(candidate, slot));
      if (member) {
        startersBySlot.set(slot.slot, member);
        unassignedMembers.delete(member);
      }
    }
  }
  fillEmptySlots((member, { slot }) =>
    (repeatedLineup?.entries ?? []).some(entry => entry.memberId === member.id && entry.slot === slot),
  );
  fillEmptySlots((member, { position }) => member.position === position);
  fillEmptySlots(() => true);

  // Everyone listed is rated, so the bench takes only last match's players and never the rest of the roster.
  const substitutes = lastMembers.filter(member => repeatedLineup && unassignedMembers.has(member)).slice(0, format);

  function toParticipant({ userId, guestName, shirtNumber }: RosterMember, slot: number | null): Participant {
    return { participantId: createParticipantId(), userId, guestName, shirtNumber, starter: slot !== null, slot };
  }
  return {
    formation,
    participants: [
      ...[...startersBySlot].map(([slot, member]) => toParticipant(member, slot)),
      ...substitutes.map(member => toParticipant(member, null)),
    ],
  };
}
