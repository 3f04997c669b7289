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
    opponentTeamId: null,
  };
  return { rating, history: results.map((result, index) => ({ ...defaults, matchId: `m${index}`, ...result })) };
}

function buildGoalResults(...goalCounts) {
  return goalCounts.map(goals => ({ goals }));
}

function findReason(kind, profile, opponentTeamId = null) {
  return listPlayerReasons(profile, opponentTeamId).find(reason => reason.kind === kind);
}

describe('listPlayerReasons', () => {
  it('says only that a new player has no history', () => {
    expect(listPlayerReasons(buildProfile([]), null)).toMatchObject([{ kind: 'noHistory' }]);
  });

  it('counts goals in the last ten matches only', () => {
    const profile = buildProfile(buildGoalResults(2, 0, 0, 0, 0, 0, 0, 0, 0, 1, 5));

    expect(findReason('recentGoals', profile)).toMatchObject({ count: 3, matchCount: 10 });
  });

  it('ends a scoring streak at the latest match without a goal', () => {
    expect(findReason('scoringStreak', buildProfile(buildGoalResults(1, 2, 1, 0, 1)))).toMatchObject({ count: 3 });
  });

  it('counts head-to-head goals against the coming opponent only', () => {
    const profile = buildProfile([
      { goals: 4, opponentTeamId: 'other' },
      { goals: 2, opponentTeamId: 'rival' },
    ]);

    expect(findReason('headToHeadGoals', profile, 'rival')).toMatchObject({ count: 2, matchCount: 1 });
  });

  it('claims no head-to-head goals against an ad-hoc side', () => {
    expect(findReason('headToHeadGoals', buildProfile([{ goals: 4 }]))).toBeUndefined();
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
