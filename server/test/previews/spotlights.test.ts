import { describe, expect, it } from 'vitest';
import { listPlayerReasons } from '../../src/routes/previews/spotlightReasons';
import { selectSpotlights } from '../../src/routes/previews/spotlights';

/** `results` are newest first. */
function buildProfile(results, rating = 1000) {
  const defaults = {
    outcome: 'loss',
    goals: 0,
    assists: 0,
    cleanSheet: false,
    ratingChange: null,
    isAgainstOpponent: false,
  };
  return { rating, history: results.map(result => ({ ...defaults, ...result })) };
}

function buildGoalResults(...goalCounts) {
  return goalCounts.map(goals => ({ goals }));
}

function findReason(kind, profile) {
  return listPlayerReasons(profile).find(reason => reason.kind === kind);
}

describe('listPlayerReasons', () => {
  it('says only that a new player has no history', () => {
    expect(listPlayerReasons(buildProfile([]))).toMatchObject([{ kind: 'noHistory' }]);
  });

  it('counts goals in the last ten matches only', () => {
    const profile = buildProfile(buildGoalResults(2, 0, 0, 0, 0, 0, 0, 0, 0, 1, 5));

    expect(findReason('recentGoals', profile)).toMatchObject({ count: 3, matchCount: 10 });
  });

  it('ends a scoring streak at the latest match without a goal', () => {
    expect(findReason('scoringStreak', buildProfile(buildGoalResults(1, 2, 1, 0, 1)))).toMatchObject({ count: 3 });
  });

  it('counts head-to-head goals against the coming opponent only', () => {
    const profile = buildProfile([{ goals: 4 }, { goals: 2, isAgainstOpponent: true }]);

    expect(findReason('headToHeadGoals', profile)).toMatchObject({ count: 2, matchCount: 1 });
  });

  it.each([
    ['recentAssists', [{ assists: 2 }, {}, { assists: 1 }], { count: 3, matchCount: 3 }],
    ['recentCleanSheets', [{}, { cleanSheet: true }], { count: 1, matchCount: 2 }],
    ['recentWins', [{ outcome: 'draw' }, { outcome: 'win' }], { count: 1, matchCount: 2 }],
    ['winStreak', ['win', 'win', 'win', 'draw', 'win'].map(outcome => ({ outcome })), { count: 3 }],
    ['ratingGain', [20, -5, null, 6, 4, 40].map(ratingChange => ({ ratingChange })), { count: 25, matchCount: 5 }],
    ['nearCleanSheetGuardian', Array(4).fill({ cleanSheet: true }), { count: 1 }],
    ['matchesPlayed', Array(12).fill({}), { count: 12 }],
  ])('states the figure of %s', (kind, results, expected) => {
    expect(findReason(kind, buildProfile(results))).toMatchObject(expected);
  });

  it.each([
    [1379, undefined],
    [1380, 20],
    [1400, undefined],
  ])('at rating %i gives the distance to Elite Rating as %s', (rating, expectedCount) => {
    expect(findReason('nearEliteRating', buildProfile([{}], rating))?.count).toBe(expectedCount);
  });

  it('claims no form for a player who has only lost without scoring', () => {
    expect(listPlayerReasons(buildProfile([{}, {}, {}]))).toMatchObject([{ kind: 'matchesPlayed' }]);
  });

  it('leaves the goals that are about to expire out of the distance to Goal Hunter', () => {
    const profile = buildProfile(buildGoalResults(4, 4, 0, 0, 0, 0, 0, 0, 0, 1));

    expect(findReason('nearGoalHunter', profile)).toMatchObject({ count: 2 });
  });

  it.each([
    ['four wins', 'WWWW', true],
    ['four wins by a player who has the badge', 'WWWWLWWWWW', false],
  ])('decides whether Streak Master is within reach after %s', (_description, outcomes, expected) => {
    const profile = buildProfile([...outcomes].map(letter => ({ outcome: letter === 'W' ? 'win' : 'loss' })));

    expect(findReason('nearStreakMaster', profile) !== undefined).toBe(expected);
  });
});

describe('selectSpotlights', () => {
  function selectHomeSpotlights(profiles, guests = []) {
    const players = Object.keys(profiles).map(userId => ({ playerId: userId, userId, guestName: null }));
    const input = { home: { teamId: null, players: [...guests, ...players] }, away: { teamId: null, players: [] } };
    return selectSpotlights(input, new Map(Object.entries(profiles)));
  }

  it('selects two different players with the best reasons', () => {
    const spotlights = selectHomeSpotlights({
      newcomer: buildProfile([]),
      keeper: buildProfile([{ cleanSheet: true }, { cleanSheet: true }]),
      striker: buildProfile(buildGoalResults(5, 5, 5)),
    });

    expect(spotlights).toMatchObject([
      { userId: 'striker', reason: { kind: 'recentGoals' } },
      { userId: 'keeper', reason: { kind: 'cleanSheetStreak' } },
    ]);
  });

  it('prefers a named guest to an anonymous one', () => {
    const guests = [null, 'Leo'].map(guestName => ({ playerId: `guest-${guestName}`, userId: null, guestName }));

    const spotlights = selectHomeSpotlights({ newcomer: buildProfile([]) }, guests);

    expect(spotlights.map(spotlight => spotlight.playerId)).toEqual(['newcomer', 'guest-Leo']);
  });
});
