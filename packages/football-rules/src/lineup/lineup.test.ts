import fc from 'fast-check';
import { buildLineup } from '../match/testing/builders';
import { createEmptyLineup, fillWithGuests } from './fillWithGuests';
import { getFormationSlots, listFormations } from './formations';
import { MATCH_FORMATS, type Participant } from './types';
import { validateLineup } from './validateLineup';

function buildLineupWith(index: number, changes: Partial<Participant>) {
  const lineup = buildLineup('h');
  lineup.participants[index] = { ...lineup.participants[index]!, ...changes };
  return lineup;
}

function createIdFactory() {
  let idCount = 0;
  return () => `guest-${++idCount}`;
}

const formations = MATCH_FORMATS.flatMap(format => listFormations(format).map(name => [name, format] as const));

describe('formations', () => {
  it.each(formations)('%s has %i distinct slots on the pitch, one of them the goalkeeper', (formation, format) => {
    const slots = getFormationSlots(formation);

    expect(new Set(slots.map(({ x, y }) => `${x},${y}`)).size).toBe(format);
    expect(slots.filter(slot => slot.position === 'GK')).toHaveLength(1);
    expect(slots.every(({ x, y }) => x > 0 && x < 1 && y > 0 && y < 1)).toBe(true);
  });

  it('assigns positions from defence to attack', () => {
    expect(getFormationSlots('1-2-1').map(slot => slot.position)).toEqual(['GK', 'DEF', 'MID', 'MID', 'FWD']);
  });
});

describe('validateLineup', () => {
  it('accepts a full side with a full bench', () => {
    expect(validateLineup(buildLineup('h', 5, 5), 5, buildLineup('a'))).toBeNull();
  });

  it('reports the expected count for six starters in a 5v5', () => {
    expect(validateLineup(buildLineupWith(5, { starter: true }), 5, null)).toEqual({
      code: 'STARTER_COUNT_MISMATCH',
      expectedCount: 5,
      starterCount: 6,
    });
  });

  it.each([
    ['FORMATION_INVALID', { ...buildLineup('h'), formation: '4-4-2' }],
    ['GOALKEEPER_REQUIRED', buildLineupWith(0, { slot: null })],
    ['SLOT_INVALID', buildLineupWith(1, { slot: 0 })],
    ['SLOT_INVALID', buildLineupWith(1, { slot: 5 })],
    ['SLOT_INVALID', buildLineupWith(6, { slot: 2 })],
    ['BENCH_TOO_LARGE', buildLineup('h', 5, 6)],
    ['PLAYER_DUPLICATED', buildLineupWith(6, { userId: 'user-h1' })],
    ['PLAYER_ON_BOTH_SIDES', buildLineupWith(6, { userId: 'user-a1' })],
  ])('reports %s', (code, lineup) => {
    expect(validateLineup(lineup, 5, buildLineup('a'))).toMatchObject({ code });
  });
});

describe('fillWithGuests', () => {
  it('numbers the guests of an empty side', () => {
    const lineup = fillWithGuests(createEmptyLineup(3), createIdFactory());

    expect(lineup.participants.map(participant => participant.shirtNumber)).toEqual([1, 2, 3]);
  });

  it('assigns a waiting starter before adding a guest', () => {
    expect(fillWithGuests(buildLineupWith(2, { slot: null }), createIdFactory())).toEqual(buildLineup('h'));
  });

  it('completes any partial side to a valid one with unique shirt numbers', () => {
    const partialSide = fc
      .constantFrom(...MATCH_FORMATS)
      .chain(format => fc.tuple(fc.constant(format), fc.subarray(buildLineup('h', format).participants)));

    fc.assert(
      fc.property(partialSide, ([format, participants]) => {
        const lineup = fillWithGuests({ ...createEmptyLineup(format), participants }, createIdFactory());

        expect(validateLineup(lineup, format, null)).toBeNull();
        expect(new Set(lineup.participants.map(player => player.shirtNumber)).size).toBe(lineup.participants.length);
      }),
      { seed: 5 },
    );
  });
});
