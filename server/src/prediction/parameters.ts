import type { MatchFormat } from '@rondo/football-rules/lineup';

// Estimates are on the log scale: +0.1 multiplies expected goals by about 1.1. See docs/preview.md.

/** Starting point for one side's goals per hour; the model then learns each format's level from results. */
export const PRIOR_GOALS_PER_HOUR: Record<MatchFormat, number> = { 3: 8, 5: 5, 7: 3, 11: 1.1 };
export const PRIOR_GOAL_LEVEL = { mean: 0, variance: 0.05 } as const;
export const PRIOR_HOME_ADVANTAGE = { mean: 0.12, variance: 0.001 } as const;
export const PRIOR_OPENNESS = { mean: 0, variance: 0.01 } as const;

export const NEWCOMER = {
  /** Strength variance before any result is known. */
  baseVariance: 0.1,
  /** Variance added per unit of mean squared strength gap: newcomers vary more where matches are one-sided. */
  gapVarianceFactor: 2,
  /** Even matches that the mean squared gap starts with. */
  priorMatchCount: 20,
  /** Share of the opponents' strength that a newcomer starts with, since people play others of their level. */
  opponentShare: 0.5,
} as const;

/** Variance that an estimate gains per year, so that recent form outweighs old results. */
export const YEARLY_DRIFT = { strength: 0.028, openness: 0.002 } as const;

/** Variance of the strength gap that belongs to one day and says nothing about the next match. */
export const MATCH_DAY_VARIANCE = 0.05;

/** How far an uncertain strength gap is shrunk towards an even match. */
export const UNCERTAINTY_SHRINKAGE = 1;

export const RATING = {
  /** Strength per rating point gained per match. */
  weight: 0.002,
  /** Matches without any gain that every player starts with. */
  priorMatchCount: 5,
} as const;

export const MINIMUM_PROBABILITY = 0.01;
