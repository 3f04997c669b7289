import { computeMean } from '@rondo/football-rules/arithmetic';
import { INITIAL_RATING } from '@rondo/football-rules/rating';
import { forecastMatch } from './model';
import type { Model, Pairing } from './model';
import { MINIMUM_PROBABILITY, RATING, UNCERTAINTY_SHRINKAGE } from './parameters';

const MAXIMUM_EXPECTED_GOALS = 40;
// The Poisson tail beyond this count is below 1e-15 at MAXIMUM_EXPECTED_GOALS.
const MAXIMUM_GOAL_COUNT = 110;

export interface PlayerRating {
  rating: number;
  ratedMatchCount: number;
}

export interface UpcomingMatch extends Pairing {
  homeRatings: readonly PlayerRating[];
  awayRatings: readonly PlayerRating[];
}

export interface OutcomeProbabilities {
  homeWin: number;
  draw: number;
  awayWin: number;
}

// Bonuses raise a rating with every match played, so the gain per match is the part that reflects ability.
function computeRatingStrength(ratings: readonly PlayerRating[]): number {
  const gainsPerMatch = ratings.map(
    ({ rating, ratedMatchCount }) => (rating - INITIAL_RATING) / (ratedMatchCount + RATING.priorMatchCount),
  );
  return RATING.weight * computeMean(gainsPerMatch);
}

/** Returns the probability that a Poisson count with mean `rate` exceeds an independent one with `opponentRate`. */
function computeWinProbability(rate: number, opponentRate: number): number {
  let goalProbability = Math.exp(-rate);
  let opponentGoalProbability = Math.exp(-opponentRate);
  let opponentFewerProbability = 0;
  let winProbability = 0;
  for (let goalCount = 1; goalCount <= MAXIMUM_GOAL_COUNT; goalCount += 1) {
    opponentFewerProbability += opponentGoalProbability;
    goalProbability *= rate / goalCount;
    opponentGoalProbability *= opponentRate / goalCount;
    winProbability += goalProbability * opponentFewerProbability;
  }
  return winProbability;
}

function applyMinimumProbability(probability: number): number {
  return MINIMUM_PROBABILITY + (1 - 3 * MINIMUM_PROBABILITY) * probability;
}

export function predictOutcome(model: Model, match: UpcomingMatch): OutcomeProbabilities {
  const { strengthGap, homeAdvantage, level } = forecastMatch(model, match);
  const ratingGap = computeRatingStrength(match.homeRatings) - computeRatingStrength(match.awayRatings);
  const shrinkage = Math.sqrt(1 + UNCERTAINTY_SHRINKAGE * strengthGap.variance);
  const gap = (strengthGap.mean + ratingGap) / shrinkage + homeAdvantage.mean;

  const homeRate = Math.min(MAXIMUM_EXPECTED_GOALS, Math.exp(level.mean + gap));
  const awayRate = Math.min(MAXIMUM_EXPECTED_GOALS, Math.exp(level.mean - gap));
  const homeWin = computeWinProbability(homeRate, awayRate);
  const awayWin = computeWinProbability(awayRate, homeRate);
  return {
    homeWin: applyMinimumProbability(homeWin),
    draw: applyMinimumProbability(Math.max(0, 1 - (homeWin + awayWin))),
    awayWin: applyMinimumProbability(awayWin),
  };
}
