import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { learnResult } from '../../src/prediction/learnResult';
import { createModel } from '../../src/prediction/model';
import { roundToPercentages } from '../../src/prediction/percentages';
import { predictOutcome } from '../../src/prediction/predictOutcome';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const HOME_IDS = ['a', 'b', 'c'];
const AWAY_IDS = ['x', 'y', 'z'];
const KICK_OFF_AT = new Date('2026-06-01');

function buildMatch(overrides = {}) {
  return {
    kickOffAt: KICK_OFF_AT,
    format: 5,
    halfMinutes: 20,
    hasHomeAdvantage: false,
    homeIds: HOME_IDS,
    awayIds: AWAY_IDS,
    homeRatings: [],
    awayRatings: [],
    ...overrides,
  };
}

function trainModel(results) {
  const model = createModel();
  results.forEach(result => learnResult(model, buildMatch(result)));
  return model;
}

function predictPercentages(results, overrides) {
  return roundToPercentages(predictOutcome(trainModel(results), buildMatch(overrides)));
}

function repeatResult(count, result) {
  return Array.from({ length: count }, () => result);
}

const formatArbitrary = fc.constantFrom(3, 5, 7, 11);
const halfMinutesArbitrary = fc.integer({ min: 5, max: 45 });
const goalsArbitrary = fc.oneof({ arbitrary: fc.nat(6), weight: 9 }, { arbitrary: fc.nat(99), weight: 1 });
const historyArbitrary = fc.array(
  fc
    .record({
      ids: fc.shuffledSubarray([...HOME_IDS, ...AWAY_IDS, null, null]),
      format: formatArbitrary,
      halfMinutes: halfMinutesArbitrary,
      hasHomeAdvantage: fc.boolean(),
      homeGoals: goalsArbitrary,
      awayGoals: goalsArbitrary,
    })
    .map(({ ids, ...result }) => ({ ...result, homeIds: ids.slice(0, 3), awayIds: ids.slice(3) })),
  { maxLength: 40 },
);
const ratingsArbitrary = fc.array(
  fc.record({ rating: fc.integer({ min: 400, max: 2500 }), ratedMatchCount: fc.nat(300) }),
  { minLength: 1, maxLength: 3 },
);
const matchArbitrary = fc
  .record({
    format: formatArbitrary,
    halfMinutes: halfMinutesArbitrary,
    hasHomeAdvantage: fc.boolean(),
    homeRatings: ratingsArbitrary,
    awayRatings: ratingsArbitrary,
  })
  .map(buildMatch);

describe('prediction properties', () => {
  it('returns integer percentages from 0 to 100 that sum to 100', () => {
    const property = fc.property(historyArbitrary, matchArbitrary, (history, match) => {
      const percentages = Object.values(predictPercentages(history, match));

      expect(percentages.every(percentage => Number.isInteger(percentage) && percentage >= 0)).toBe(true);
      expect(percentages.reduce((sum, percentage) => sum + percentage)).toBe(100);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('mirrors the percentages when the sides are exchanged on neutral ground', () => {
    const property = fc.property(historyArbitrary, matchArbitrary, (history, match) => {
      const neutralMatch = { ...match, hasHomeAdvantage: false };
      const { homeWinPct, drawPct, awayWinPct } = predictPercentages(history, neutralMatch);

      const exchanged = predictPercentages(history, {
        ...neutralMatch,
        homeIds: match.awayIds,
        awayIds: match.homeIds,
        homeRatings: match.awayRatings,
        awayRatings: match.homeRatings,
      });

      expect(exchanged).toEqual({ homeWinPct: awayWinPct, drawPct, awayWinPct: homeWinPct });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("never lowers a side's chance when one player's rating rises", () => {
    const property = fc.property(historyArbitrary, matchArbitrary, fc.nat(500), (history, match, ratingGain) => {
      const model = trainModel(history);
      const [player, ...teammates] = match.homeRatings;
      const homeRatings = [{ ...player, rating: player.rating + ratingGain }, ...teammates];

      const { homeWin } = predictOutcome(model, { ...match, homeRatings });

      expect(homeWin).toBeGreaterThanOrEqual(predictOutcome(model, match).homeWin - 1e-12);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it("never lowers a side's chance when one player's learned strength rises", () => {
    const gainArbitrary = fc.double({ min: 0, max: 2, noNaN: true });
    const property = fc.property(historyArbitrary, matchArbitrary, gainArbitrary, (history, match, strengthGain) => {
      const model = trainModel([...history, { homeIds: ['a'], awayIds: [null], homeGoals: 1, awayGoals: 1 }]);
      const previousHomeWin = predictOutcome(model, match).homeWin;
      const skill = model.skills.get('a');

      model.skills.set('a', { ...skill, strength: { ...skill.strength, mean: skill.strength.mean + strengthGain } });

      expect(predictOutcome(model, match).homeWin).toBeGreaterThanOrEqual(previousHomeWin - 1e-12);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('predictOutcome', () => {
  it('gives two sides of guests equal chances', () => {
    const { homeWinPct, awayWinPct } = predictPercentages([], { homeIds: [null, null], awayIds: [] });

    expect(homeWinPct).toBe(awayWinPct);
  });

  it('expects fewer draws in 5v5 than in 11v11', () => {
    const elevenASide = predictPercentages([], { format: 11, halfMinutes: 45 });

    expect(predictPercentages([], { format: 5, halfMinutes: 20 }).drawPct).toBeLessThan(elevenASide.drawPct);
  });

  it('favours the side with home advantage', () => {
    const { homeWinPct, awayWinPct } = predictPercentages([], { hasHomeAdvantage: true });

    expect(homeWinPct).toBeGreaterThan(awayWinPct);
  });

  it('stays below 70% after a single 5–2 win', () => {
    const { homeWinPct } = predictPercentages([{ homeGoals: 5, awayGoals: 2 }]);

    expect(homeWinPct).toBeGreaterThan(50);
    expect(homeWinPct).toBeLessThan(70);
  });

  it('grows more confident as the same result repeats', () => {
    const result = { homeGoals: 5, awayGoals: 2 };

    const { homeWinPct } = predictPercentages(repeatResult(10, result));

    expect(homeWinPct).toBeGreaterThan(predictPercentages([result]).homeWinPct);
  });

  it('weighs recent results above old ones', () => {
    const oldWins = repeatResult(5, { homeGoals: 4, awayGoals: 2, kickOffAt: new Date('2023-06-01') });
    const recentLosses = repeatResult(5, { homeGoals: 2, awayGoals: 4 });

    const { homeWinPct, awayWinPct } = predictPercentages([...oldWins, ...recentLosses]);

    expect(awayWinPct).toBeGreaterThan(homeWinPct);
  });

  it('expects more draws between sides that neither score nor concede', () => {
    const { drawPct } = predictPercentages(repeatResult(10, { homeGoals: 0, awayGoals: 0 }));

    expect(drawPct).toBeGreaterThan(predictPercentages(repeatResult(10, { homeGoals: 6, awayGoals: 6 })).drawPct);
  });

  it('values a rating reached in few matches above the same rating reached by attendance', () => {
    const { homeWinPct, awayWinPct } = predictPercentages([], {
      homeRatings: [{ rating: 1300, ratedMatchCount: 15 }],
      awayRatings: [{ rating: 1300, ratedMatchCount: 200 }],
    });

    expect(homeWinPct).toBeGreaterThan(awayWinPct);
  });

  it('leaves every outcome a chance after repeated 30–0 results', () => {
    const percentages = predictPercentages(repeatResult(20, { homeGoals: 30, awayGoals: 0 }));

    expect(percentages).toEqual({ homeWinPct: 98, drawPct: 1, awayWinPct: 1 });
  });
});

describe('roundToPercentages', () => {
  it.each([
    [{ homeWin: 0.524, draw: 0.187, awayWin: 0.289 }, [52, 19, 29]],
    [{ homeWin: 0.504, draw: 0.203, awayWin: 0.293 }, [51, 20, 29]],
    [{ homeWin: 0.374, draw: 0.252, awayWin: 0.374 }, [37, 26, 37]],
    [{ homeWin: 0.376, draw: 0.248, awayWin: 0.376 }, [38, 24, 38]],
  ])('rounds %o to %o', (probabilities, expected) => {
    expect(Object.values(roundToPercentages(probabilities))).toEqual(expected);
  });
});
