import { computeSum } from '@rondo/football-rules/arithmetic';
import type { OutcomeProbabilities } from './predictOutcome';

export interface OutcomePercentages {
  homeWinPct: number;
  drawPct: number;
  awayWinPct: number;
}

/** Rounds to integers that sum to 100, by largest remainder. */
export function roundToPercentages({ homeWin, draw, awayWin }: OutcomeProbabilities): OutcomePercentages {
  const exactValues = [homeWin * 100, draw * 100, awayWin * 100];
  const missingPoints = 100 - computeSum(exactValues, Math.floor);

  const roundWinPercentage = (value: number): number => {
    const largerRemainderCount = exactValues.filter(other => other % 1 > value % 1).length;
    return Math.floor(value) + (largerRemainderCount < missingPoints ? 1 : 0);
  };
  // A tie between the sides' remainders must not favour either, so both round alike and the draw takes the difference.
  const round = (homeWin * 100) % 1 === (awayWin * 100) % 1 ? Math.round : roundWinPercentage;

  const homeWinPct = round(homeWin * 100);
  const awayWinPct = round(awayWin * 100);
  return { homeWinPct, drawPct: 100 - homeWinPct - awayWinPct, awayWinPct };
}
