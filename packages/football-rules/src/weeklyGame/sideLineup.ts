import { fillWithGuests, type Lineup, type MatchFormat } from '../lineup';
import { buildInitialLineup, type RosterMember } from '../team';

export type SidePlayer = Omit<RosterMember, 'shirtNumber'>;

/** Lists all of `players`: by position in the default formation, then on the bench. Guests complete a short side. */
export function buildSideLineup(
  players: readonly SidePlayer[],
  format: MatchFormat,
  createParticipantId: () => string,
): Lineup {
  const roster = players.map(player => ({ ...player, shirtNumber: null }));
  const lineup = buildInitialLineup({ format, roster, lastLineup: null, createParticipantId });
  const substitutes = players
    .filter(
      player =>
        !lineup.participants.some(
          ({ userId, guestName }) => userId === player.userId && guestName === player.guestName,
        ),
    )
    .map(({ userId, guestName }) => ({
      participantId: createParticipantId(),
      userId,
      guestName,
      shirtNumber: null,
      starter: false,
      slot: null,
    }));
  return fillWithGuests({ ...lineup, participants: [...lineup.participants, ...substitutes] }, createParticipantId);
}
