import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createEloPredictor, createModelPredictor } from './evaluation/predictors';
import { parseResultsFile, type ResultRow } from './evaluation/resultsFile';
import {
  computeCalibrationError,
  computeLogLoss,
  computeRankedProbabilityScore,
  type ScoredPrediction,
} from './evaluation/scores';
import { predictWalkForward } from './evaluation/walkForward';

const COLUMN_TITLES = ['matches', 'rps', 'elo_rps', 'log_loss', 'elo_log_loss', 'calibration', 'elo_calibration'];

interface Evaluation {
  name: string;
  model: ScoredPrediction[];
  elo: ScoredPrediction[];
}

function evaluateCompetitions(rows: ResultRow[]): Evaluation[] {
  const names = [...new Set(rows.filter(row => !row.burn_in).map(row => row.competition))].sort();
  return names.map(name => {
    const competitionRows = rows.filter(row => row.competition === name);
    return {
      name,
      model: predictWalkForward(competitionRows, createModelPredictor()),
      elo: predictWalkForward(competitionRows, createEloPredictor()),
    };
  });
}

function printTable(evaluations: Evaluation[]): void {
  const nameWidth = Math.max('competition'.length, ...evaluations.map(({ name }) => name.length));
  const printRow = (name: string, cells: string[]): void => {
    const paddedCells = COLUMN_TITLES.map((title, index) => cells[index]?.padStart(Math.max(title.length, 6)));
    console.log([name.padEnd(nameWidth), ...paddedCells].join('  '));
  };

  printRow('competition', COLUMN_TITLES);
  for (const { name, model, elo } of evaluations) {
    const scores = [computeRankedProbabilityScore, computeLogLoss, computeCalibrationError].flatMap(computeScore => [
      computeScore(model).toFixed(4),
      computeScore(elo).toFixed(4),
    ]);
    printRow(name, [String(model.length), ...scores]);
  }
}

function evaluateFile(filePath: string | undefined): void {
  if (filePath === undefined) {
    throw new Error('usage: npm run evaluate:preview -- <results.csv>');
  }
  // npm runs scripts from the package directory, and passes the caller's directory as INIT_CWD.
  const rows = parseResultsFile(readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8'));
  const evaluations = evaluateCompetitions(rows);
  if (evaluations.length === 0) {
    throw new Error(`${filePath} has no row with burn_in 0`);
  }

  const model = evaluations.flatMap(evaluation => evaluation.model);
  printTable([...evaluations, { name: 'all', model, elo: evaluations.flatMap(evaluation => evaluation.elo) }]);
  console.log(`rps=${computeRankedProbabilityScore(model).toFixed(5)}`);
}

try {
  evaluateFile(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
