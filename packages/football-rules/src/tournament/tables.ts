import { listTableGroups } from './draw';
import { QUALIFIERS_PER_GROUP } from './groups';
import { getFixtureScore, type ScoredFixture } from './outcome';
import { computeStandings, type StandingsResult, type StandingsRow } from './standings';
import type { Entrant, Fixture, TournamentState } from './types';

export interface TableRow extends StandingsRow {
  /** Whether the entrant would qualify, or win the league, as the table stands. */
  isQualifying: boolean;
}

export interface TableTie {
  entrantIds: string[];
  /** A decisive tie blocks qualification until the organiser orders it. */
  isDecisive: boolean;
}

export interface Table {
  group: string | null;
  rows: TableRow[];
  isComplete: boolean;
  /** The ties of a complete table. */
  ties: TableTie[];
}

export type TableFixture = ScoredFixture & Pick<Fixture, 'stage' | 'group' | 'awayEntrantId'>;

/** The part of a `TournamentState` that its tables depend on. */
export interface TableState extends Omit<TournamentState, 'fixtures'> {
  /** Of a group's fixtures that have neither an outcome nor a match, one is enough to mark its table incomplete. */
  fixtures: TableFixture[];
}

function listResults(fixtures: TableFixture[]): StandingsResult[] {
  return fixtures.flatMap(fixture => {
    const { homeEntrantId, awayEntrantId } = fixture;
    const score = getFixtureScore(fixture);
    return score && homeEntrantId && awayEntrantId
      ? [{ homeEntrantId, awayEntrantId, score, isLive: fixture.outcome === null }]
      : [];
  });
}

/** An entrant that withdraws after the knockout draw keeps its slot, and forfeits there. */
function canQualify(entrant: Entrant): boolean {
  return entrant.withdrawal === null || entrant.knockoutSeed !== null;
}

function findTies(rows: TableRow[], eligibleIds: Set<string>): TableTie[] {
  const tiedPositions = new Set(rows.filter(row => row.isTied).map(row => row.position));
  return [...tiedPositions].map(position => {
    const tiedRows = rows.filter(row => row.position === position);
    const eligibleRows = tiedRows.filter(row => eligibleIds.has(row.entrantId));
    return {
      entrantIds: tiedRows.map(row => row.entrantId),
      isDecisive: eligibleRows.some(row => row.isQualifying) && eligibleRows.some(row => !row.isQualifying),
    };
  });
}

function computeTable(state: TableState, group: string | null): Table {
  const entrants = state.entrants.filter(
    entrant => entrant.group === group && entrant.withdrawal?.policy !== 'remove_results',
  );
  const fixtures = state.fixtures.filter(fixture => fixture.stage === 'round_robin' && fixture.group === group);
  const entrantIds = entrants.map(entrant => entrant.id);
  const standings = computeStandings(entrantIds, listResults(fixtures), state, state.tieOrders);

  const eligibleIds = new Set(entrants.filter(canQualify).map(entrant => entrant.id));
  const qualifyingRows = standings
    .filter(row => eligibleIds.has(row.entrantId))
    .slice(0, state.format === 'mixed' ? QUALIFIERS_PER_GROUP : 1);
  const rows = standings.map(row => ({ ...row, isQualifying: qualifyingRows.includes(row) }));
  const isComplete = fixtures.every(fixture => fixture.outcome !== null);
  return { group, rows, isComplete, ties: isComplete ? findTies(rows, eligibleIds) : [] };
}

/** Computes each group's table, live matches included, from fixtures whose outcomes are resolved. */
export function computeTables(state: TableState): Table[] {
  return listTableGroups(state).map(group => computeTable(state, group));
}

/** A settled table has no fixture left, so no live match counts in it, and no decisive tie. */
export function isTableSettled(table: Table): boolean {
  return table.isComplete && !table.ties.some(tie => tie.isDecisive);
}
