import type { Predictor } from './predictors';
import type { ResultRow } from './resultsFile';
import type { Outcome, ScoredPrediction } from './scores';

function getOutcome(row: ResultRow): Outcome {
  if (row.home_goals === row.away_goals) {
    return 'draw';
  }
  return row.home_goals > row.away_goals ? 'homeWin' : 'awayWin';
}

/** Predicts one competition's date-ordered rows. The predictor learns a date's results only on a later date. */
export function predictWalkForward(rows: ResultRow[], predictor: Predictor): ScoredPrediction[] {
  const predictions: ScoredPrediction[] = [];
  let pendingRows: ResultRow[] = [];
  for (const row of rows) {
    if (pendingRows[0]?.date !== row.date) {
      pendingRows.forEach(pendingRow => predictor.learn(pendingRow));
      pendingRows = [];
    }
    if (!row.burn_in) {
      predictions.push({ probabilities: predictor.predict(row), outcome: getOutcome(row) });
    }
    pendingRows.push(row);
  }
  return predictions;
}
