import { getFixtureScore } from '@rondo/football-rules/tournament';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import type { Target } from './access';
import { listEntrants } from './entrantRepository';
import { listBracketRows, listFixtureRows, listOpenFixtureRows, type FixtureListRow } from './fixtureListRepository';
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

export async function listOpenFixtures(database: Database, userId: string): Promise<OpenFixture[]> {
  const rows = await listOpenFixtureRows(database, userId);
  const entrants = await listEntrants(database, ...rows.map(row => row.tournamentId));
  return rows.flatMap(row => {
    const home = entrants.find(entrant => entrant.id === row.homeEntrantId);
    const away = entrants.find(entrant => entrant.id === row.awayEntrantId);
    return home && away ? [{ ...row, scheduledAt: row.scheduledAt?.toISOString() ?? null, home, away }] : [];
  });
}
