import fc from 'fast-check';
import { PLAYER_POSITIONS } from '../input';
import { MATCH_FORMATS, validateLineup } from '../lineup';
import { balanceSides, computeAverageRating, type BalancedPlayer, type Split } from './balanceSides';
import { buildSideLineup } from './sideLineup';

const SEED = { seed: 9, numRuns: 60 };

const buildPlayersArbitrary = (minLength: number, maxLength: number) =>
  fc
    .array(fc.record({ rating: fc.integer({ min: 700, max: 1600 }), position: fc.constantFrom(...PLAYER_POSITIONS) }), {
      minLength,
      maxLength,
      size: 'max',
    })
    .map(players =>
      players.map((player, index) => ({ ...player, id: `${index}`, userId: `${index}`, guestName: null })),
    );

const getGap = ({ home, away }: Split<BalancedPlayer>) =>
  Math.abs(computeAverageRating(home) - computeAverageRating(away));
const countGoalkeepers = (players: BalancedPlayer[]) => players.filter(({ position }) => position === 'GK').length;

function isValid({ home, away }: Split<BalancedPlayer>) {
  const [homeCount, awayCount] = [countGoalkeepers(home), countGoalkeepers(away)];
  return Math.abs(home.length - away.length) <= 1 && (homeCount + awayCount < 2 || (homeCount > 0 && awayCount > 0));
}

function findSmallestGapByBruteForce(players: BalancedPlayer[]) {
  let smallestGap = Infinity;
  for (let mask = 1; mask < 2 ** players.length - 1; mask++) {
    const isHome = (index: number) => Math.floor(mask / 2 ** index) % 2 === 1;
    const split = {
      home: players.filter((_, index) => isHome(index)),
      away: players.filter((_, index) => !isHome(index)),
    };
    smallestGap = isValid(split) ? Math.min(smallestGap, getGap(split)) : smallestGap;
  }
  return smallestGap;
}

describe('balanceSides', () => {
  it.each(Array.from({ length: 15 }, (_, index) => index + 2))('equals brute force for %i players', playerCount => {
    fc.assert(
      fc.property(buildPlayersArbitrary(playerCount, playerCount), players => {
        expect(getGap(balanceSides(players, 1)[0]!)).toBeCloseTo(findSmallestGapByBruteForce(players), 9);
      }),
      { ...SEED, numRuns: playerCount > 12 ? 3 : 15 },
    );
  });

  it('lists every player once in each split, with even sides and a goalkeeper each, up to 44 players', () => {
    fc.assert(
      fc.property(buildPlayersArbitrary(2, 44), players => {
        const splits = balanceSides(players, 2);

        expect(splits.length).toBeGreaterThan(0);
        for (const split of splits) {
          expect(new Set([...split.home, ...split.away])).toEqual(new Set(players));
          expect(isValid(split)).toBe(true);
        }
      }),
      { ...SEED, numRuns: 20 },
    );
  });

  it('offers each split once, closest first, and not its mirror image', () => {
    const players = [1000, 1100, 1200, 1300].map(rating => ({ userId: `${rating}`, rating, position: 'MID' as const }));

    expect(balanceSides(players, 5).map(getGap)).toEqual([0, 100, 200]);
  });

  it('does not offer an exchange of two guests as another split', () => {
    const players = [null, null, 'a', 'b'].map(userId => ({ userId, rating: 1000, position: 'MID' as const }));

    expect(balanceSides(players, 5)).toHaveLength(2);
  });

  it('spreads the guests between equally close splits', () => {
    const players = [null, null, 'a', 'b'].map(userId => ({ userId, rating: 1000, position: 'MID' as const }));

    expect(balanceSides(players, 1)[0]!.home.map(({ userId }) => userId)).toEqual([null, 'a']);
  });
});

describe('buildSideLineup', () => {
  it.each(MATCH_FORMATS)('builds a valid %i-a-side line-up that lists every player', format => {
    fc.assert(
      fc.property(buildPlayersArbitrary(1, 2 * format), players => {
        let participantCount = 0;
        const lineup = buildSideLineup(players, format, () => `p${participantCount++}`);

        expect(validateLineup(lineup, format, null)).toBeNull();
        expect(lineup.participants.filter(({ userId }) => userId !== null)).toHaveLength(players.length);
      }),
      SEED,
    );
  });
});
