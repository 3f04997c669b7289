import { computeMean } from '@rondo/football-rules/arithmetic';
import type { OutcomeProbabilities } from '../../src/prediction/predictOutcome';

const OUTCOMES = ['homeWin', 'draw', 'awayWin'] as const;
const CALIBRATION_BIN_COUNT = 10;

export type Outcome = (typeof OUTCOMES)[number];

export interface ScoredPrediction {
  probabilities: OutcomeProbabilities;
  outcome: Outcome;
}

function computeError({ probabilities, outcome }: ScoredPrediction, candidate: Outcome): number {
  return probabilities[candidate] - (outcome === candidate ? 1 : 0);
}

export function computeRankedProbabilityScore(predictions: ScoredPrediction[]): number {
  return computeMean(
    predictions.map(
      prediction => (computeError(prediction, 'homeWin') ** 2 + computeError(prediction, 'awayWin') ** 2) / 2,
    ),
  );
}

export function computeLogLoss(predictions: ScoredPrediction[]): number {
  return computeMean(predictions.map(({ probabilities, outcome }) => -Math.log(probabilities[outcome])));
}

function computeOutcomeCalibrationError(predictions: ScoredPrediction[], candidate: Outcome): number {
  const errorSums = new Map<number, number>();
  for (const prediction of predictions) {
    const binIndex = Math.floor(prediction.probabilities[candidate] * CALIBRATION_BIN_COUNT);
    errorSums.set(binIndex, (errorSums.get(binIndex) ?? 0) + computeError(prediction, candidate));
  }
  return [...errorSums.values()].reduce((sum, errorSum) => sum + Math.abs(errorSum), 0) / predictions.length;
}

/** Expected calibration error in ten bins of equal width, averaged over the three outcomes. */
export function computeCalibrationError(predictions: ScoredPrediction[]): number {
  return computeMean(OUTCOMES.map(candidate => computeOutcomeCalibrationError(predictions, candidate)));
}
