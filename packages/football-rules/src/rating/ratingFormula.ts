import { clampNumber } from '../arithmetic';
import type { MatchOutcome } from '../match';

export const INITIAL_RATING = 1000;
export const RATING_K_FACTOR = 24;
export const RATING_CHANGE_CAP = 40;
export const RATING_BONUSES = { goal: 2, assist: 1, cleanSheet: 3 } as const;

const RESULT_VALUES: Record<MatchOutcome, number> = { win: 1, draw: 0.5, loss: 0 };

export interface RatingInput {
  outcome: MatchOutcome;
  teamAverage: number;
  opponentAverage: number;
  goals: number;
  assists: number;
  cleanSheet: boolean;
}

/** The five parts sum to `change`. */
export interface RatingBreakdown {
  resultPoints: number;
  goalPoints: number;
  assistPoints: number;
  cleanSheetPoints: number;
  /** What the cap removed: zero or negative. */
  capPoints: number;
  change: number;
}

export function computeExpectedResult(teamAverage: number, opponentAverage: number): number {
  return 1 / (1 + 10 ** ((opponentAverage - teamAverage) / 400));
}

export function computeRatingChange(input: RatingInput): RatingBreakdown {
  const expectedResult = computeExpectedResult(input.teamAverage, input.opponentAverage);
  // Adding 0 turns the -0 that Math.round can return into 0.
  const resultPoints = Math.round(RATING_K_FACTOR * (RESULT_VALUES[input.outcome] - expectedResult)) + 0;
  const goalPoints = input.goals * RATING_BONUSES.goal;
  const assistPoints = input.assists * RATING_BONUSES.assist;
  const cleanSheetPoints = input.cleanSheet ? RATING_BONUSES.cleanSheet : 0;

  const uncappedChange = resultPoints + goalPoints + assistPoints + cleanSheetPoints;
  const change = clampNumber(uncappedChange, -RATING_CHANGE_CAP, RATING_CHANGE_CAP);
  return { resultPoints, goalPoints, assistPoints, cleanSheetPoints, capPoints: change - uncappedChange, change };
}
