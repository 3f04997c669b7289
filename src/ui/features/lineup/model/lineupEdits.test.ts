import { createEmptyLineup, validateLineup } from '@rondo/football-rules/lineup';
import fc from 'fast-check';
import { addParticipant, listUnassignedStarters, moveParticipant } from './lineupEdits';

const GUEST = { userId: null, guestName: 'Leo' };

function buildLineup(placements) {
  return Object.entries(placements).reduce(
    (lineup, [participantId, placement]) => addParticipant(lineup, participantId, GUEST, placement),
    createEmptyLineup(3),
  );
}

function listPlacements({ participants }) {
  return Object.fromEntries(
    participants.map(({ participantId, starter, slot }) => [participantId, starter ? slot : 'bench']),
  );
}

it('exchanges two starters', () => {
  expect(listPlacements(moveParticipant(buildLineup({ a: 0, b: 1 }), 'a', 1))).toEqual({ a: 1, b: 0 });
});

it('benches the starter whose slot a substitute takes', () => {
  expect(listPlacements(moveParticipant(buildLineup({ a: 0, b: 'bench' }), 'b', 0))).toEqual({ a: 'bench', b: 0 });
});

it('leaves a player unchanged when dropped on their own slot', () => {
  expect(listPlacements(moveParticipant(buildLineup({ a: 2 }), 'a', 2))).toEqual({ a: 2 });
});

it('gives a new starter a free slot of their position', () => {
  const lineup = addParticipant(createEmptyLineup(3), 'a', { ...GUEST, position: 'FWD' }, 'starter');

  expect(listPlacements(lineup)).toEqual({ a: 2 });
});

it('leaves a starter unassigned when every slot is taken', () => {
  const lineup = buildLineup({ a: 'starter', b: 'starter', c: 'starter', d: 'starter' });

  expect(listUnassignedStarters(lineup)).toMatchObject([{ participantId: 'd' }]);
});

it('replaces a shirt number that is taken', () => {
  const lineup = addParticipant(buildLineup({ a: 0 }), 'b', { ...GUEST, shirtNumber: 1 }, 'bench');

  expect(lineup.participants.map(participant => participant.shirtNumber)).toEqual([1, 2]);
});

it('keeps a full line-up valid through any moves onto slots', () => {
  const moveArbitrary = fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.integer({ min: 0, max: 2 }));
  const property = fc.property(fc.array(moveArbitrary), moves => {
    const lineup = moves.reduce(
      (current, [participantId, slot]) => moveParticipant(current, participantId, slot),
      buildLineup({ a: 0, b: 1, c: 2, d: 'bench' }),
    );
    expect(validateLineup(lineup, 3, null)).toBeNull();
  });

  fc.assert(property, { seed: 1 });
});
