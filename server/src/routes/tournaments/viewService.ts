import type { MatchFormat } from '@rondo/football-rules/lineup';
import { getFirstName } from '@rondo/football-rules/team';
import {
  computeTables,
  getKnockoutRoundCount,
  getKnockoutTeamCount,
  type Table,
} from '@rondo/football-rules/tournament';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import { idSchema } from '../../http/schemas';
import { matchTimeSchema } from '../matches/schemas';
import { findTeamRoles } from '../teams/membership';
import type { Target } from './access';
import { getSchedule } from './drawService';
import { listEntrants } from './entrantRepository';
import { getStartedState } from './fixtureRepository';
import { findOrganiserName, getTournamentRow, listTournamentRows } from './repository';
import type { Scorer, Tournament, TournamentListQuery, TournamentSummary } from './schemas';
import { listScorerRows } from './scorerRepository';
import { loadTableState } from './stateRepository';

const listCursorSchema = z.tuple([matchTimeSchema, idSchema]);

export async function listTournaments(
  database: Database,
  userId: string,
  query: TournamentListQuery,
): Promise<Page<TournamentSummary>> {
  const rows = await listTournamentRows(database, userId, query, decodeCursor(query.cursor, listCursorSchema));
  const page = buildPage(rows, query.limit, row => [row.createdAt, row.id]);
  const items = page.items.map(row => ({
    ...row,
    matchFormat: row.matchFormat as MatchFormat,
    startsAt: row.startsAt?.toISOString() ?? null,
    isOrganiser: row.organiserId === userId,
  }));
  return { ...page, items };
}

export async function getTournament(database: Database, { id, userId }: Target): Promise<Tournament> {
  const tournament = await getTournamentRow(database, id);
  const entrants = await listEntrants(database, id);
  const { hasStarted, playedEntrantIds } = await getStartedState(database, id);
  const roles = await findTeamRoles(
    database,
    userId,
    entrants.map(entrant => entrant.teamId),
  );
  const schedule = getSchedule(tournament);
  return {
    ...tournament,
    matchFormat: tournament.matchFormat as MatchFormat,
    schedule: schedule && { ...schedule, startsAt: schedule.startsAt.toISOString() },
    isOrganiser: tournament.organiserId === userId,
    organiserName: await findOrganiserName(database, tournament),
    hasStarted,
    knockoutRoundCount: getKnockoutRoundCount(getKnockoutTeamCount(tournament, entrants.length)),
    entrants: entrants.map(entrant => ({
      ...entrant,
      group: entrant.groupName,
      canDetach: roles.get(entrant.teamId ?? '') === 'captain' && !playedEntrantIds.includes(entrant.id),
    })),
  };
}

export async function getTables(database: Database, id: string): Promise<Table[]> {
  const tournament = await getTournamentRow(database, id);
  if (tournament.status === 'draft') {
    return [];
  }
  return computeTables(await loadTableState(database, tournament));
}

/** Only the organiser and a guest's team-mates see the guest's full name. */
export async function listScorers(database: Database, { id, userId }: Target): Promise<Scorer[]> {
  const { organiserId } = await getTournamentRow(database, id);
  const entrants = await listEntrants(database, id);
  const roles = await findTeamRoles(
    database,
    userId,
    entrants.map(entrant => entrant.teamId),
  );
  const ownEntrantIds = entrants.filter(entrant => roles.has(entrant.teamId ?? '')).map(entrant => entrant.id);
  return (await listScorerRows(database, id)).map(scorer => {
    const isPrivate = scorer.userId === null && organiserId !== userId && !ownEntrantIds.includes(scorer.entrantId);
    return isPrivate ? { ...scorer, name: scorer.name && getFirstName(scorer.name) } : scorer;
  });
}
