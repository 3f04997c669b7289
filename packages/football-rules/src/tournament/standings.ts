import { computeSum } from '../arithmetic';
import type { FixtureScore, PointsRule } from './types';

const FORM_LENGTH = 5;

export const FORM_RESULTS = ['win', 'draw', 'loss'] as const;
export type FormResult = (typeof FORM_RESULTS)[number];

export interface StandingsResult {
  homeEntrantId: string;
  awayEntrantId: string;
  score: FixtureScore;
  isLive: boolean;
}

interface EntrantResult {
  goalsFor: number;
  goalsAgainst: number;
  isLive: boolean;
  formResult: FormResult;
}

interface EntrantTotals {
  entrantId: string;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
  points: number;
  /** The latest finished results, oldest first. */
  form: FormResult[];
  /** Set while the entrant is playing. The totals include this score, so they are provisional. */
  liveScore: { goalsFor: number; goalsAgainst: number } | null;
}

export interface StandingsRow extends EntrantTotals {
  /** From 1. Tied rows share a position. */
  position: number;
  isTied: boolean;
}

function getFormResult(goalsFor: number, goalsAgainst: number): FormResult {
  if (goalsFor === goalsAgainst) {
    return 'draw';
  }
  return goalsFor > goalsAgainst ? 'win' : 'loss';
}

/** Returns each entrant's results in their given order. */
function groupResultsByEntrant(results: readonly StandingsResult[]): Map<string, EntrantResult[]> {
  const resultsByEntrant = new Map<string, EntrantResult[]>();
  function addResult(entrantId: string, goalsFor: number, goalsAgainst: number, isLive: boolean): void {
    const ownResults = resultsByEntrant.get(entrantId) ?? [];
    ownResults.push({ goalsFor, goalsAgainst, isLive, formResult: getFormResult(goalsFor, goalsAgainst) });
    resultsByEntrant.set(entrantId, ownResults);
  }
  for (const { homeEntrantId, awayEntrantId, score, isLive } of results) {
    addResult(homeEntrantId, score.home, score.away, isLive);
    addResult(awayEntrantId, score.away, score.home, isLive);
  }
  return resultsByEntrant;
}

function computeTotals(
  entrantId: string,
  resultsByEntrant: Map<string, EntrantResult[]>,
  rule: PointsRule,
): EntrantTotals {
  const ownResults = resultsByEntrant.get(entrantId) ?? [];
  const won = ownResults.filter(result => result.formResult === 'win').length;
  const drawn = ownResults.filter(result => result.formResult === 'draw').length;
  const goalsFor = computeSum(ownResults, result => result.goalsFor);
  const goalsAgainst = computeSum(ownResults, result => result.goalsAgainst);
  const liveResult = ownResults.find(result => result.isLive);
  return {
    entrantId,
    played: ownResults.length,
    won,
    drawn,
    lost: ownResults.length - won - drawn,
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    points: won * rule.pointsWin + drawn * rule.pointsDraw,
    form: ownResults
      .filter(result => !result.isLive)
      .slice(-FORM_LENGTH)
      .map(result => result.formResult),
    liveScore: liveResult ? { goalsFor: liveResult.goalsFor, goalsAgainst: liveResult.goalsAgainst } : null,
  };
}

type CompareTotals = (first: EntrantTotals, second: EntrantTotals) => number;

/** Sorts `rows` and splits them into runs that `compare` cannot separate. */
function partitionRows(rows: EntrantTotals[], compare: CompareTotals): EntrantTotals[][] {
  const runs: EntrantTotals[][] = [];
  for (const row of [...rows].sort(compare)) {
    const lastRun = runs.at(-1);
    if (lastRun?.[0] && compare(lastRun[0], row) === 0) {
      lastRun.push(row);
    } else {
      runs.push([row]);
    }
  }
  return runs;
}

function compareOverall(first: EntrantTotals, second: EntrantTotals): number {
  return (
    second.points - first.points || second.goalDifference - first.goalDifference || second.goalsFor - first.goalsFor
  );
}

function splitByHeadToHead(
  rows: EntrantTotals[],
  results: readonly StandingsResult[],
  rule: PointsRule,
): EntrantTotals[][] {
  const entrantIds = new Set(rows.map(row => row.entrantId));
  const mutualResults = groupResultsByEntrant(
    results.filter(result => entrantIds.has(result.homeEntrantId) && entrantIds.has(result.awayEntrantId)),
  );
  const pointsByRow = new Map(rows.map(row => [row, computeTotals(row.entrantId, mutualResults, rule).points]));
  const getPoints = (row: EntrantTotals): number => pointsByRow.get(row) ?? 0;
  return partitionRows(rows, (first, second) => getPoints(second) - getPoints(first));
}

export function haveSameEntrants(first: readonly string[], second: readonly string[]): boolean {
  return (
    first.length === second.length && first.every(id => second.includes(id)) && second.every(id => first.includes(id))
  );
}

function splitByTieOrder(rows: EntrantTotals[], tieOrders: readonly string[][]): EntrantTotals[][] {
  const entrantIds = rows.map(row => row.entrantId);
  const order = tieOrders.find(candidate => haveSameEntrants(candidate, entrantIds));
  return order
    ? partitionRows(rows, (first, second) => order.indexOf(first.entrantId) - order.indexOf(second.entrantId))
    : [rows];
}

/**
 * Orders by points, goal difference, goals scored, points among the entrants still level, then `tieOrders`.
 * Entrants level after that are tied, and keep the order of `entrantIds`.
 */
export function computeStandings(
  entrantIds: readonly string[],
  results: readonly StandingsResult[],
  rule: PointsRule,
  tieOrders: readonly string[][] = [],
): StandingsRow[] {
  const resultsByEntrant = groupResultsByEntrant(results);
  const totals = entrantIds.map(entrantId => computeTotals(entrantId, resultsByEntrant, rule));
  const runs = partitionRows(totals, compareOverall)
    .flatMap(run => (run.length === 1 ? [run] : splitByHeadToHead(run, results, rule)))
    .flatMap(run => splitByTieOrder(run, tieOrders));
  const rows: StandingsRow[] = [];
  for (const run of runs) {
    const position = rows.length + 1;
    rows.push(...run.map(row => ({ ...row, position, isTied: run.length > 1 })));
  }
  return rows;
}
