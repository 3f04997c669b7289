import type { MatchOutcome } from '@rondo/football-rules/match';
import {
  computeExpectedResult,
  computeRatingChange,
  INITIAL_RATING,
  RATING_K_FACTOR,
} from '@rondo/football-rules/rating';
import { learnResult } from '../../src/prediction/learnResult';
import { createModel, type Pairing } from '../../src/prediction/model';
import { predictOutcome, type OutcomeProbabilities, type PlayerRating } from '../../src/prediction/predictOutcome';
import type { ResultRow } from './resultsFile';

/** The part of a row that is known before kick-off. */
export type FixtureRow = Pick<ResultRow, 'date' | 'home' | 'away' | 'is_neutral_venue'>;

export interface Predictor {
  predict(fixture: FixtureRow): OutcomeProbabilities;
  learn(row: ResultRow): void;
}

function toPairing(fixture: FixtureRow): Pairing {
  return {
    kickOffAt: new Date(fixture.date),
    format: 11,
    halfMinutes: 45,
    hasHomeAdvantage: !fixture.is_neutral_venue,
    homeIds: [fixture.home],
    awayIds: [fixture.away],
  };
}

function applyRatingChange(
  player: PlayerRating,
  opponent: PlayerRating,
  goals: number,
  conceded: number,
): PlayerRating {
  const decisiveOutcome: MatchOutcome = goals > conceded ? 'win' : 'loss';
  const { change } = computeRatingChange({
    outcome: goals === conceded ? 'draw' : decisiveOutcome,
    teamAverage: player.rating,
    opponentAverage: opponent.rating,
    goals,
    assists: 0,
    cleanSheet: conceded === 0,
  });
  return { rating: player.rating + change, ratedMatchCount: player.ratedMatchCount + 1 };
}

/** The production model. Each team is one player, whose rating follows the app's formula, bonuses included. */
export function createModelPredictor(): Predictor {
  const model = createModel();
  const ratings = new Map<string, PlayerRating>();
  const getRating = (team: string): PlayerRating => ratings.get(team) ?? { rating: INITIAL_RATING, ratedMatchCount: 0 };

  return {
    predict: fixture =>
      predictOutcome(model, {
        ...toPairing(fixture),
        homeRatings: [getRating(fixture.home)],
        awayRatings: [getRating(fixture.away)],
      }),
    learn(row) {
      learnResult(model, { ...toPairing(row), homeGoals: row.home_goals, awayGoals: row.away_goals });
      const home = getRating(row.home);
      const away = getRating(row.away);
      ratings.set(row.home, applyRatingChange(home, away, row.home_goals, row.away_goals));
      ratings.set(row.away, applyRatingChange(away, home, row.away_goals, row.home_goals));
    },
  };
}

/** The baseline: Elo without bonuses or home advantage, and the share of draws so far as the draw probability. */
export function createEloPredictor(): Predictor {
  const ratings = new Map<string, number>();
  const getRating = (team: string): number => ratings.get(team) ?? INITIAL_RATING;
  // One imaginary match per outcome keeps the first predictions away from 0 and 1.
  let matchCount = 3;
  let drawCount = 1;

  return {
    predict(fixture) {
      const expectedResult = computeExpectedResult(getRating(fixture.home), getRating(fixture.away));
      const draw = drawCount / matchCount;
      return { homeWin: expectedResult * (1 - draw), draw, awayWin: (1 - expectedResult) * (1 - draw) };
    },
    learn(row) {
      const result = (Math.sign(row.home_goals - row.away_goals) + 1) / 2;
      const change = RATING_K_FACTOR * (result - computeExpectedResult(getRating(row.home), getRating(row.away)));
      ratings.set(row.home, getRating(row.home) + change);
      ratings.set(row.away, getRating(row.away) - change);
      matchCount += 1;
      drawCount += row.home_goals === row.away_goals ? 1 : 0;
    },
  };
}
