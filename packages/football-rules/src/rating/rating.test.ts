import fc from 'fast-check';
import { convertToAnonymousGuest, listUserIds, mapLineupParticipants } from '../lineup';
import { buildGoal, buildLineup, buildSub, startMatch, type TestMatch } from '../match/testing/builders';
import { computePlayerResults, findUnratedReason } from './matchRatings';
import { computeRatingChange } from './ratingFormula';

const evenMatch = { teamAverage: 1000, opponentAverage: 1000, goals: 0, assists: 0, cleanSheet: false };

function getResult({ state }: TestMatch, participantId: string, ratings: Record<string, number> = {}) {
  const ratingsBefore = new Map(listUserIds(state.lineups).map(userId => [userId, ratings[userId] ?? 1000]));
  return computePlayerResults(state, ratingsBefore).find(result => result.participantId === participantId)!;
}

describe('computeRatingChange', () => {
  it.each([
    ['win', 12],
    ['draw', 0],
    ['loss', -12],
  ] as const)('gives a %s between equal sides %i', (outcome, change) => {
    expect(computeRatingChange({ ...evenMatch, outcome }).change).toBe(change);
  });

  it('adds 2 per goal, 1 per assist and 3 for a clean sheet', () => {
    expect(computeRatingChange({ ...evenMatch, outcome: 'win', goals: 2, assists: 1, cleanSheet: true })).toEqual({
      resultPoints: 12,
      goalPoints: 4,
      assistPoints: 1,
      cleanSheetPoints: 3,
      capPoints: 0,
      change: 20,
    });
  });

  it('applies the cap after the bonuses', () => {
    expect(computeRatingChange({ ...evenMatch, outcome: 'win', goals: 15 })).toMatchObject({
      capPoints: -2,
      change: 40,
    });
  });

  it('always returns parts that sum to a change within the cap', () => {
    const input = fc.record({
      outcome: fc.constantFrom('win', 'draw', 'loss'),
      teamAverage: fc.integer({ min: 0, max: 3000 }),
      opponentAverage: fc.integer({ min: 0, max: 3000 }),
      goals: fc.nat(30),
      assists: fc.nat(30),
      cleanSheet: fc.boolean(),
    });

    fc.assert(
      fc.property(input, ratingInput => {
        const { change, ...parts } = computeRatingChange(ratingInput);

        expect(Object.values(parts).reduce((sum, points) => sum + points)).toBe(change);
        expect(Math.abs(change)).toBeLessThanOrEqual(40);
      }),
      { seed: 24 },
    );
  });
});

describe('computePlayerResults', () => {
  it('gives the scorer of an own goal no goal, and the side no clean sheet', () => {
    const match = startMatch();
    match.apply(buildGoal('home', 'h2', { tags: ['own_goal'] }));

    expect(getResult(match, 'h2')).toMatchObject({ goals: 0, cleanSheet: false, breakdown: { change: -12 } });
  });

  it('gives a clean sheet only to players who appeared in a GK or DEF slot', () => {
    const match = startMatch();
    match.apply(buildSub('home', 'h2', 'h6'));

    const cleanSheetIds = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'h7'].filter(id => getResult(match, id).cleanSheet);
    expect(cleanSheetIds).toEqual(['h1', 'h2', 'h6']);
  });

  it('averages over every listed registered player, unused substitutes included', () => {
    const match = startMatch();
    match.apply(buildGoal('home', null));

    // The away average is 1100, so the expected result is 0.36.
    expect(getResult(match, 'h7', { 'user-a7': 1700 }).breakdown?.change).toBe(15);
  });

  it('rates a match decided by a shoot-out as a draw', () => {
    const match = startMatch();
    match.apply({ kind: 'recordShootout', shootout: { home: 4, away: 3 } });

    expect(getResult(match, 'h5')).toMatchObject({ outcome: 'draw', breakdown: { change: 0 } });
  });

  it('keeps the statistics of an unrated match', () => {
    const match = startMatch();
    match.apply({ kind: 'changeLineup', side: 'away', lineup: null });
    match.apply(buildGoal('home', 'h5', { golazo: true }));

    expect(getResult(match, 'h5')).toMatchObject({ goals: 1, golazos: 1, breakdown: null });
  });
});

describe('findUnratedReason', () => {
  const home = buildLineup('h');

  function buildAwayLineup(registeredCount: number) {
    return mapLineupParticipants(buildLineup('a'), player =>
      player.shirtNumber! <= registeredCount ? player : convertToAnonymousGuest(player),
    );
  }

  it.each([
    ['scheduled', buildAwayLineup(2), null],
    ['scheduled', buildAwayLineup(1), { code: 'TOO_FEW_REGISTERED_PLAYERS', sides: ['away'] }],
    ['scheduled', null, { code: 'LINEUP_MISSING', sides: ['away'] }],
    ['abandoned', buildAwayLineup(5), { code: 'MATCH_ABANDONED' }],
  ] as const)('gives the reason for case %#', (status, away, expectedReason) => {
    expect(findUnratedReason({ status, lineups: { home, away } })).toEqual(expectedReason);
  });
});
