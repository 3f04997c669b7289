import fc from 'fast-check';
import { PLAYER_POSITIONS } from '../input';
import { fillWithGuests, MATCH_FORMATS, validateLineup } from '../lineup';
import { buildInitialLineup } from './initialLineup';

let participantCount = 0;
const createParticipantId = () => `participant-${(participantCount += 1)}`;

function buildRoster(...positions) {
  return positions.map((position, index) => ({
    id: `m${index}`,
    userId: `u${index}`,
    guestName: null,
    position,
    shirtNumber: index + 1,
  }));
}

function getSlotsByUserId(input) {
  const { participants } = buildInitialLineup({ format: 3, lastLineup: null, createParticipantId, ...input });
  return Object.fromEntries(participants.map(participant => [participant.userId, participant.slot]));
}

const lastLineup = {
  formation: '2-0',
  entries: [
    { memberId: 'm2', slot: 0 },
    { memberId: 'm1', slot: 1 },
    { memberId: 'm0', slot: 2 },
    { memberId: 'm4', slot: null },
  ],
};

describe('buildInitialLineup', () => {
  it('puts members on the slots of their positions', () => {
    expect(getSlotsByUserId({ roster: buildRoster('FWD', 'DEF', 'GK') })).toEqual({ u2: 0, u1: 1, u0: 2 });
  });

  it('leaves the rest of the roster off the bench', () => {
    expect(getSlotsByUserId({ roster: buildRoster('GK', 'DEF', 'FWD', 'MID') })).not.toHaveProperty('u3');
  });

  it('repeats the slots and bench of the last line-up', () => {
    const roster = buildRoster('GK', 'DEF', 'FWD', 'DEF', 'MID');

    expect(getSlotsByUserId({ roster, lastLineup })).toEqual({ u2: 0, u1: 1, u0: 2, u4: null });
  });

  it('gives the slot of a departed member to a substitute of the last line-up', () => {
    const roster = buildRoster('GK', 'DEF', 'FWD', 'DEF', 'DEF').filter(member => member.id !== 'm1');

    expect(getSlotsByUserId({ roster, lastLineup })).toEqual({ u2: 0, u4: 1, u0: 2 });
  });

  it('uses the default formation when the last line-up has another format', () => {
    expect(buildInitialLineup({ format: 5, roster: [], lastLineup, createParticipantId }).formation).toBe('1-2-1');
  });

  it('is valid for any roster once guests fill the empty slots', () => {
    const positionsArbitrary = fc.array(fc.constantFrom(...PLAYER_POSITIONS), { maxLength: 30 });
    const property = fc.property(fc.constantFrom(...MATCH_FORMATS), positionsArbitrary, (format, positions) => {
      const lineup = buildInitialLineup({ format, roster: buildRoster(...positions), lastLineup, createParticipantId });

      expect(validateLineup(fillWithGuests(lineup, createParticipantId), format, null)).toBeNull();
    });
    fc.assert(property, { seed: 5 });
  });
});
