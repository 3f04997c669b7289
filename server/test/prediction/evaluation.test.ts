import { describe, expect, it } from 'vitest';
import { createModelPredictor } from '../../scripts/evaluation/predictors';
import { parseResultsFile } from '../../scripts/evaluation/resultsFile';
import {
  computeCalibrationError,
  computeLogLoss,
  computeRankedProbabilityScore,
} from '../../scripts/evaluation/scores';
import { predictWalkForward } from '../../scripts/evaluation/walkForward';

const HEADER = 'date,competition,season,home,away,home_goals,away_goals,is_neutral_venue,burn_in';

function predictLines(...lines) {
  return predictWalkForward(parseResultsFile([HEADER, ...lines].join('\n')), createModelPredictor());
}

describe('parseResultsFile', () => {
  it('reads columns by name, with a byte order mark, CRLF line ends and an extra column', () => {
    const text = `\uFEFFreferee,${HEADER}\r\nSmith,2020-01-04,cup,2020,Ayr,Elgin,2,1,1,0\r\n`;

    expect(parseResultsFile(text)).toMatchObject([{ home: 'Ayr', home_goals: 2, is_neutral_venue: true }]);
  });

  it('sorts rows by date', () => {
    const text = `${HEADER}\n2020-02-01,cup,2020,A,B,0,0,0,0\n2020-01-01,cup,2020,A,B,0,0,0,0`;

    expect(parseResultsFile(text).map(row => row.date)).toEqual(['2020-01-01', '2020-02-01']);
  });

  it('names the line and column of an empty score', () => {
    expect(() => parseResultsFile(`${HEADER}\n2020-01-04,cup,2020,A,B,,1,0,0`)).toThrow(/line 2: home_goals/);
  });

  it('names missing columns', () => {
    expect(() => parseResultsFile(HEADER.replace(',burn_in', ''))).toThrow('missing columns: burn_in');
  });
});

describe('predictWalkForward', () => {
  it('does not use a result of the same date', () => {
    const [first, second] = predictLines('2020-01-04,cup,2020,A,B,9,0,0,0', '2020-01-04,cup,2020,A,B,0,0,0,0');

    expect(second.probabilities).toEqual(first.probabilities);
  });

  it('learns from burn-in rows without scoring them', () => {
    const predictions = predictLines('2020-01-04,cup,2020,A,B,4,0,1,1', '2020-01-11,cup,2020,A,B,0,0,1,0');

    expect(predictions).toHaveLength(1);
    expect(predictions[0].probabilities.homeWin).toBeGreaterThan(predictions[0].probabilities.awayWin);
  });
});

describe('scores', () => {
  const probabilities = { homeWin: 0.5, draw: 0.25, awayWin: 0.25 };

  it('computes the ranked probability score from cumulative errors', () => {
    expect(computeRankedProbabilityScore([{ probabilities, outcome: 'awayWin' }])).toBe((0.5 ** 2 + 0.75 ** 2) / 2);
  });

  it('computes the log loss in nats', () => {
    expect(computeLogLoss([{ probabilities, outcome: 'homeWin' }])).toBeCloseTo(Math.LN2);
  });

  it('finds no calibration error when frequencies equal the probabilities', () => {
    const predictions = ['homeWin', 'homeWin', 'draw', 'awayWin'].map(outcome => ({ probabilities, outcome }));

    expect(computeCalibrationError(predictions)).toBe(0);
  });
});
