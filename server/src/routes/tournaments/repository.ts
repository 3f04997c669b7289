import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Tournaments } from '../../database/tables.generated';
import { NotFoundError } from '../../http/errors';
import { publishRoomEvent } from '../../realtime/topics';
import type { TournamentListQuery } from './schemas';

export type TournamentRow = Selectable<Tournaments>;

export const TOURNAMENT_CHANGED_EVENT = 'tournament:changed';

export function getTournamentRoom(tournamentId: string): string {
  return `tournament:${tournamentId}`;
}

/** Tells everyone who is watching the tournament to refetch it, when `transaction` commits. */
export function publishTournamentChanged(transaction: Database, tournamentId: string): Promise<void> {
  const rooms = [getTournamentRoom(tournamentId)];
  return publishRoomEvent(transaction, { rooms, event: TOURNAMENT_CHANGED_EVENT, payload: { tournamentId } });
}

function createNotFoundError(id: string): NotFoundError {
  return new NotFoundError('TOURNAMENT_NOT_FOUND', `No tournament has the id ${id}`);
}

/** Throws 404 when the tournament does not exist. */
export function getTournamentRow(database: Database, id: string): Promise<TournamentRow> {
  return database
    .selectFrom('tournaments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

/** Every change starts here, before it locks any match. Throws 404 when the tournament does not exist. */
export function lockTournament(transaction: Database, id: string): Promise<TournamentRow> {
  return transaction
    .selectFrom('tournaments')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
}

export async function lockMatchTournament(transaction: Database, matchId: string): Promise<void> {
  const tournamentId = transaction
    .selectFrom('matches')
    .innerJoin('fixtures', 'fixtures.id', 'matches.tournamentFixtureId')
    .select('tournamentId')
    .where('matches.id', '=', matchId);
  await transaction.selectFrom('tournaments').select('id').where('id', '=', tournamentId).forNoKeyUpdate().execute();
}

export function insertTournament(database: Database, values: Insertable<Tournaments>): Promise<TournamentRow> {
  return database.insertInto('tournaments').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateTournament(
  transaction: Database,
  id: string,
  changes: Updateable<Tournaments>,
): Promise<TournamentRow> {
  return transaction
    .updateTable('tournaments')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteTournament(transaction: Database, id: string): Promise<void> {
  await transaction.deleteFrom('tournaments').where('id', '=', id).execute();
}

export async function listOrganisedIds(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('tournaments')
    .select('id')
    .where('organiserId', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map(row => row.id);
}

export async function findOrganiserName(database: Database, { organiserId }: TournamentRow): Promise<string | null> {
  const user = await database
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', organiserId)
    .executeTakeFirst();
  return user?.displayName ?? null;
}

/** Returns up to `limit + 1` rows, newest first. A user's tournaments are those they organise, play or record in. */
export function listTournamentRows(
  database: Database,
  userId: string,
  { scope, limit }: TournamentListQuery,
  before: [createdAt: string, id: string] | undefined,
): Promise<(TournamentRow & { championName: string | null })[]> {
  const ownIds = database
    .selectFrom('tournaments')
    .select('id')
    .where('organiserId', '=', userId)
    .union(
      database
        .selectFrom('teamMembers')
        .innerJoin('entrants', 'entrants.teamId', 'teamMembers.teamId')
        .select('entrants.tournamentId as id')
        .where('teamMembers.userId', '=', userId),
    )
    .union(database.selectFrom('fixtures').select('tournamentId as id').where('recorderId', '=', userId));

  let query = database
    .selectFrom('tournaments')
    .selectAll('tournaments')
    .select(eb =>
      eb
        .selectFrom('entrants')
        .leftJoin('teams', 'teams.id', 'entrants.teamId')
        .select(inner => inner.fn.coalesce('teams.name', 'entrants.name').as('name'))
        .whereRef('entrants.tournamentId', '=', 'tournaments.id')
        .whereRef('entrants.id', '=', 'tournaments.championEntrantId')
        .as('championName'),
    )
    .where(eb => (scope === 'mine' ? eb('id', 'in', ownIds) : eb('status', '<>', 'draft')));
  if (before) {
    query = query.where(eb => eb(eb.refTuple('createdAt', 'id'), '<', eb.tuple(new Date(before[0]), before[1])));
  }
  return query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}
