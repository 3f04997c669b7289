import type { MatchFormat } from '@rondo/football-rules/lineup';
import { getFixtureScore } from '@rondo/football-rules/tournament';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import type { Target } from './access';
import { listEntrants } from './entrantRepository';
import {
  listBracketRows,
  listFixtureRows,
  listOpenFixtureRows,
  listTeamFixtureRows,
  type FixtureListRow,
  type OpenFixtureRow,
  type TeamSelection,
} from './fixtureListRepository';
import type { FixtureListQuery, FixtureView, OpenFixture } from './fixtureSchemas';
import { getTournamentRow, type TournamentRow } from './repository';

// The column `sequence` is a smallint.
const cursorSchema = z
  .int()
  .min(0)
  .max(2 ** 15 - 1);

function toFixtureView(row: FixtureListRow, { organiserId }: TournamentRow, userId: string): FixtureView {
  const { outcome, startedMatch, recorderId } = row;
  const isPlayable =
    outcome === null && startedMatch === null && row.homeEntrantId !== null && row.awayEntrantId !== null;
  return {
    ...row,
    group: row.groupName,
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    score: getFixtureScore({ ...row, match: startedMatch }),
    shootout: outcome === 'played' ? (startedMatch?.shootout ?? null) : null,
    recorder: recorderId === null ? null : { userId: recorderId, displayName: row.recorderName },
    canOpen: isPlayable && (userId === organiserId || userId === recorderId),
  };
}

export async function listFixtures(
  database: Database,
  { id, userId }: Target,
  query: FixtureListQuery,
): Promise<Page<FixtureView>> {
  const tournament = await getTournamentRow(database, id);
  const rows = await listFixtureRows(database, id, query, decodeCursor(query.cursor, cursorSchema));
  const page = buildPage(rows, query.limit, row => row.sequence);
  return { ...page, items: page.items.map(row => toFixtureView(row, tournament, userId)) };
}

/** Returns the knockout fixtures, byes included, round by round. There are at most 63. */
export async function listBracketFixtures(database: Database, { id, userId }: Target): Promise<FixtureView[]> {
  const tournament = await getTournamentRow(database, id);
  return (await listBracketRows(database, id)).map(row => toFixtureView(row, tournament, userId));
}

async function toOpenFixtures(database: Database, rows: OpenFixtureRow[]): Promise<OpenFixture[]> {
  const entrants = await listEntrants(database, ...rows.map(row => row.tournamentId));
  return rows.flatMap(row => {
    const home = entrants.find(entrant => entrant.id === row.homeEntrantId);
    const away = entrants.find(entrant => entrant.id === row.awayEntrantId);
    const scheduledAt = row.scheduledAt?.toISOString() ?? null;
    const matchFormat = row.matchFormat as MatchFormat;
    return home && away ? [{ ...row, group: row.groupName, scheduledAt, matchFormat, home, away }] : [];
  });
}

export async function listOpenFixtures(database: Database, userId: string): Promise<OpenFixture[]> {
  return toOpenFixtures(database, await listOpenFixtureRows(database, userId));
}

/** Returns the teams' next fixtures that have no match yet. The match lists have the others. */
export async function listTeamFixtures(database: Database, teams: TeamSelection): Promise<OpenFixture[]> {
  const rows = await listTeamFixtureRows(database, teams);
  return toOpenFixtures(
    database,
    rows.filter(row => row.matchId === null),
  );
}
