import { computeMean } from '@rondo/football-rules/arithmetic';
import type { MatchFormat } from '@rondo/football-rules/lineup';
import { DAY_MS } from '@rondo/football-rules/time';
import {
  NEWCOMER,
  PRIOR_GOAL_LEVEL,
  PRIOR_GOALS_PER_HOUR,
  PRIOR_HOME_ADVANTAGE,
  PRIOR_OPENNESS,
  YEARLY_DRIFT,
} from './parameters';

const YEAR_MS = 365 * DAY_MS;

/** A normally distributed belief about one quantity. */
export interface Estimate {
  readonly mean: number;
  readonly variance: number;
}

/**
 * Attack is `strength + openness` and defence is `strength - openness`. This form of the pair is stored because its
 * two parts are nearly independent, whereas good attacks tend to come with good defences.
 */
export interface Skill {
  strength: Estimate;
  openness: Estimate;
}

/** A player's or team's id, or null for a player whom no other match can identify. */
export type CompetitorId = string | null;

export interface Pairing {
  kickOffAt: Date;
  format: MatchFormat;
  halfMinutes: number;
  hasHomeAdvantage: boolean;
  homeIds: readonly CompetitorId[];
  awayIds: readonly CompetitorId[];
}

export interface Model {
  skills: Map<string, Skill & { updatedAt: Date }>;
  goalLevels: Map<MatchFormat, Estimate>;
  homeAdvantage: Estimate;
  squaredGapSum: number;
  matchCount: number;
}

/** The model's beliefs before a match. Expected goals are `exp(level + gap)` at home and `exp(level - gap)` away. */
export interface Forecast {
  homeSkills: Skill[];
  awaySkills: Skill[];
  strengthGap: Estimate;
  homeAdvantage: Estimate;
  level: Estimate;
}

export function createModel(): Model {
  return {
    skills: new Map(),
    goalLevels: new Map(),
    homeAdvantage: PRIOR_HOME_ADVANTAGE,
    squaredGapSum: 0,
    matchCount: 0,
  };
}

export function getGoalLevel(model: Model, format: MatchFormat): Estimate {
  return model.goalLevels.get(format) ?? PRIOR_GOAL_LEVEL;
}

function findSkill(model: Model, id: CompetitorId, date: Date): Skill | null {
  const skill = id === null ? undefined : model.skills.get(id);
  if (!skill) {
    return null;
  }
  const years = Math.max(0, date.getTime() - skill.updatedAt.getTime()) / YEAR_MS;
  return {
    strength: { mean: skill.strength.mean, variance: skill.strength.variance + YEARLY_DRIFT.strength * years },
    openness: { mean: skill.openness.mean, variance: skill.openness.variance + YEARLY_DRIFT.openness * years },
  };
}

function fillNewcomerSkills(model: Model, skills: (Skill | null)[], opponentSkills: (Skill | null)[]): Skill[] {
  const meanSquaredGap = model.squaredGapSum / (model.matchCount + NEWCOMER.priorMatchCount);
  const newcomerSkill: Skill = {
    strength: {
      mean: NEWCOMER.opponentShare * computeMean(opponentSkills.map(skill => skill?.strength.mean ?? 0)),
      variance: NEWCOMER.baseVariance + NEWCOMER.gapVarianceFactor * meanSquaredGap,
    },
    openness: PRIOR_OPENNESS,
  };
  return skills.length === 0 ? [newcomerSkill] : skills.map(skill => skill ?? newcomerSkill);
}

// Teammates share their results and therefore their errors, so a side is no more certain than its average member.
function averageEstimates(skills: Skill[], part: keyof Skill): Estimate {
  return {
    mean: computeMean(skills.map(skill => skill[part].mean)),
    variance: computeMean(skills.map(skill => skill[part].variance)),
  };
}

export function addEstimates(first: Estimate, second: Estimate): Estimate {
  return { mean: first.mean + second.mean, variance: first.variance + second.variance };
}

export function forecastMatch(model: Model, pairing: Pairing): Forecast {
  const knownHomeSkills = pairing.homeIds.map(id => findSkill(model, id, pairing.kickOffAt));
  const knownAwaySkills = pairing.awayIds.map(id => findSkill(model, id, pairing.kickOffAt));
  const homeSkills = fillNewcomerSkills(model, knownHomeSkills, knownAwaySkills);
  const awaySkills = fillNewcomerSkills(model, knownAwaySkills, knownHomeSkills);

  const awayStrength = averageEstimates(awaySkills, 'strength');
  const openness = addEstimates(averageEstimates(homeSkills, 'openness'), averageEstimates(awaySkills, 'openness'));
  const level = addEstimates(getGoalLevel(model, pairing.format), openness);
  const priorGoals = (PRIOR_GOALS_PER_HOUR[pairing.format] * 2 * pairing.halfMinutes) / 60;

  return {
    homeSkills,
    awaySkills,
    strengthGap: addEstimates(averageEstimates(homeSkills, 'strength'), {
      mean: -awayStrength.mean,
      variance: awayStrength.variance,
    }),
    homeAdvantage: pairing.hasHomeAdvantage ? model.homeAdvantage : { mean: 0, variance: 0 },
    level: { mean: level.mean + Math.log(priorGoals), variance: level.variance },
  };
}
