import { addEstimates, forecastMatch, getGoalLevel } from './model';
import type { CompetitorId, Estimate, Model, Pairing, Skill } from './model';
import { MATCH_DAY_VARIANCE } from './parameters';

const NEWTON_STEP_COUNT = 8;

export interface MatchResult extends Pairing {
  homeGoals: number;
  awayGoals: number;
}

/** What a result says about a sum of estimates, per unit of variance. Each term takes the share of its own variance. */
interface Evidence {
  shift: number;
  information: number;
}

/** Finds the most probable gap and level for the score by Newton's method (a Laplace approximation). */
function computeEvidence(gap: Estimate, level: Estimate, result: MatchResult): { gap: Evidence; level: Evidence } {
  let gapShift = 0;
  let levelShift = 0;
  let gapVariance = gap.variance;
  let levelVariance = level.variance;

  for (let stepIndex = 0; stepIndex < NEWTON_STEP_COUNT; stepIndex += 1) {
    const homeRate = Math.exp(level.mean + levelShift + gap.mean + gapShift);
    const awayRate = Math.exp(level.mean + levelShift - gap.mean - gapShift);
    const homeResidual = result.homeGoals - homeRate;
    const awayResidual = result.awayGoals - awayRate;
    const gapGradient = homeResidual - awayResidual - gapShift / gap.variance;
    const levelGradient = homeResidual + awayResidual - levelShift / level.variance;

    const gapPrecision = homeRate + awayRate + 1 / gap.variance;
    const levelPrecision = homeRate + awayRate + 1 / level.variance;
    const determinant = gapPrecision * levelPrecision - (homeRate - awayRate) ** 2;
    const covariance = (awayRate - homeRate) / determinant;
    gapVariance = levelPrecision / determinant;
    levelVariance = gapPrecision / determinant;

    const gapStep = gapVariance * gapGradient + covariance * levelGradient;
    const levelStep = covariance * gapGradient + levelVariance * levelGradient;
    // An undamped step overshoots after a freak score such as 30-0.
    const damping = Math.max(1, Math.abs(gapStep) + Math.abs(levelStep));
    gapShift += gapStep / damping;
    levelShift += levelStep / damping;
  }

  return {
    gap: { shift: gapShift / gap.variance, information: (gap.variance - gapVariance) / gap.variance ** 2 },
    level: { shift: levelShift / level.variance, information: (level.variance - levelVariance) / level.variance ** 2 },
  };
}

function applyEvidence({ mean, variance }: Estimate, evidence: Evidence, sumVariance: number): Estimate {
  // One member can be less certain than the whole sum, because a side averages its members.
  const gainVariance = Math.min(variance, sumVariance);
  return {
    mean: mean + gainVariance * evidence.shift,
    variance: variance * (1 - gainVariance * evidence.information),
  };
}

/** Updates `model` in place with one result. Results must arrive in the order in which they were played. */
export function learnResult(model: Model, result: MatchResult): void {
  const { homeSkills, awaySkills, strengthGap, homeAdvantage, level } = forecastMatch(model, result);
  const gap = addEstimates(addEstimates(strengthGap, homeAdvantage), { mean: 0, variance: MATCH_DAY_VARIANCE });
  const evidence = computeEvidence(gap, level, result);

  const updateSide = (ids: readonly CompetitorId[], skills: Skill[], gapEvidence: Evidence): void => {
    skills.forEach((skill, index) => {
      const id = ids[index];
      if (typeof id === 'string') {
        model.skills.set(id, {
          strength: applyEvidence(skill.strength, gapEvidence, gap.variance),
          openness: applyEvidence(skill.openness, evidence.level, level.variance),
          updatedAt: result.kickOffAt,
        });
      }
    });
  };
  updateSide(result.homeIds, homeSkills, evidence.gap);
  updateSide(result.awayIds, awaySkills, { ...evidence.gap, shift: -evidence.gap.shift });

  model.goalLevels.set(
    result.format,
    applyEvidence(getGoalLevel(model, result.format), evidence.level, level.variance),
  );
  if (result.hasHomeAdvantage) {
    model.homeAdvantage = applyEvidence(homeAdvantage, evidence.gap, gap.variance);
  }
  model.squaredGapSum += strengthGap.mean ** 2;
  model.matchCount += 1;
}
