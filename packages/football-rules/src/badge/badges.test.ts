import fc from 'fast-check';
import { BADGE_KINDS, evaluateBadges } from './badges';
import { computeRatingSeries, type PlayerMatchRecord } from './history';

function buildHistory(records: Partial<PlayerMatchRecord>[]): PlayerMatchRecord[] {
  return records.map((record, index) => ({
    matchId: `match-${index + 1}`,
    outcome: 'loss',
    goals: 0,
    cleanSheet: false,
    ratingChange: null,
    ...record,
  }));
}

function evaluateBadge(kind: string, records: Partial<PlayerMatchRecord>[], { rating = 1000, globalRank = 500 } = {}) {
  return evaluateBadges({ history: buildHistory(records), rating, globalRank }).find(badge => badge.kind === kind)!;
}

function repeatRecord(count: number, record: Partial<PlayerMatchRecord> = {}) {
  return Array.from({ length: count }, () => record);
}

describe('Goal Hunter', () => {
  it('is locked at 9 goals in 10 matches', () => {
    const badge = evaluateBadge('goal_hunter', [{}, ...repeatRecord(9, { goals: 1 })]);

    expect(badge).toMatchObject({ active: false, currentValue: 9, earningMatchId: null });
  });

  it('is earned at 10 goals in 10 matches', () => {
    const badge = evaluateBadge('goal_hunter', repeatRecord(10, { goals: 1 }));

    expect(badge).toMatchObject({ active: true, earningMatchId: 'match-10' });
  });

  it('is earned in fewer than 10 matches', () => {
    const badge = evaluateBadge('goal_hunter', [{ goals: 6 }, { goals: 4 }]);

    expect(badge).toMatchObject({ active: true, earningMatchId: 'match-2' });
  });

  it('is not earned by 10 goals spread over 11 matches', () => {
    const badge = evaluateBadge('goal_hunter', [{ goals: 5 }, ...repeatRecord(9), { goals: 5 }]);

    expect(badge).toMatchObject({ active: false, currentValue: 5, earningMatchId: null });
  });

  it('becomes inactive when the goals leave the last 10 matches', () => {
    const badge = evaluateBadge('goal_hunter', [{ goals: 10 }, ...repeatRecord(10)]);

    expect(badge).toMatchObject({ active: false, currentValue: 0, earningMatchId: 'match-1' });
  });
});

describe('Clean Sheet Guardian', () => {
  it('is locked at 4 clean sheets', () => {
    const badge = evaluateBadge('clean_sheet_guardian', repeatRecord(4, { cleanSheet: true }));

    expect(badge).toMatchObject({ active: false, currentValue: 4 });
  });

  it('is earned at 5 clean sheets, however far apart', () => {
    const records = [...repeatRecord(4, { cleanSheet: true }), ...repeatRecord(30), { cleanSheet: true }];

    expect(evaluateBadge('clean_sheet_guardian', records)).toMatchObject({ active: true, earningMatchId: 'match-35' });
  });
});

describe('Streak Master', () => {
  it('is locked at 4 consecutive wins', () => {
    const badge = evaluateBadge('streak_master', repeatRecord(4, { outcome: 'win' }));

    expect(badge).toMatchObject({ active: false, currentValue: 4 });
  });

  it('is earned at 5 consecutive wins', () => {
    const badge = evaluateBadge('streak_master', repeatRecord(5, { outcome: 'win' }));

    expect(badge).toMatchObject({ active: true, earningMatchId: 'match-5' });
  });

  it('restarts the streak after a draw', () => {
    const badge = evaluateBadge('streak_master', [
      ...repeatRecord(4, { outcome: 'win' }),
      { outcome: 'draw' },
      { outcome: 'win' },
    ]);

    expect(badge).toMatchObject({ active: false, currentValue: 1 });
  });

  it('stays active after the streak ends', () => {
    const badge = evaluateBadge('streak_master', [...repeatRecord(5, { outcome: 'win' }), { outcome: 'loss' }]);

    expect(badge).toMatchObject({ active: true, currentValue: 0 });
  });
});

describe('Elite Rating', () => {
  it('is locked at 1399', () => {
    const badge = evaluateBadge('elite_rating', [{ ratingChange: 12 }], { rating: 1399 });

    expect(badge).toMatchObject({ active: false, earningMatchId: null });
  });

  it('is earned at 1400', () => {
    const badge = evaluateBadge('elite_rating', [{ ratingChange: 12 }, { ratingChange: 1 }], { rating: 1400 });

    expect(badge).toMatchObject({ active: true, earningMatchId: 'match-2' });
  });

  it('becomes inactive below 1400', () => {
    const badge = evaluateBadge('elite_rating', [{ ratingChange: 12 }, { ratingChange: -1 }], { rating: 1399 });

    expect(badge).toMatchObject({ active: false, earningMatchId: 'match-1' });
  });
});

describe('Top 100', () => {
  it('is active at global rank 100', () => {
    expect(evaluateBadge('top_100', [], { globalRank: 100 }).active).toBe(true);
  });

  it('is inactive at global rank 101', () => {
    expect(evaluateBadge('top_100', [], { globalRank: 101 }).active).toBe(false);
  });
});

describe('any history', () => {
  const historyArbitrary = fc
    .array(
      fc.record({
        outcome: fc.constantFrom('win', 'win', 'draw', 'loss'),
        goals: fc.nat(3),
        cleanSheet: fc.boolean(),
        ratingChange: fc.option(fc.integer({ min: -40, max: 40 })),
      }),
      { maxLength: 40, size: 'max' },
    )
    .map(buildHistory);

  it('gives one evaluation for each badge kind', () => {
    const badges = evaluateBadges({ history: [], rating: 1000, globalRank: 1 });

    expect(badges.map(badge => badge.kind)).toEqual(BADGE_KINDS);
  });

  it('counts the goals of the last 10 matches towards Goal Hunter', () => {
    const property = fc.property(historyArbitrary, history => {
      const expectedGoalCount = history.slice(-10).reduce((total, record) => total + record.goals, 0);

      expect(evaluateBadge('goal_hunter', history).currentValue).toBe(expectedGoalCount);
    });

    fc.assert(property, { seed: 4 });
  });

  it('activates Streak Master exactly when the outcomes contain 5 consecutive wins', () => {
    const property = fc.property(historyArbitrary, history => {
      const outcomeInitials = history.map(record => record.outcome[0]).join('');

      expect(evaluateBadge('streak_master', history).active).toBe(outcomeInitials.includes('wwwww'));
    });

    fc.assert(property, { seed: 4 });
  });

  it('ends the rating series at the current rating', () => {
    const property = fc.property(historyArbitrary, history => {
      expect(computeRatingSeries(history, 1184).at(-1) ?? 1184).toBe(1184);
    });

    fc.assert(property, { seed: 4 });
  });
});
