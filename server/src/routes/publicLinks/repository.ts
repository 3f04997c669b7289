import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { LinkTarget } from './schemas';

export interface LinkRow extends LinkTarget {
  token: string;
  /** A link reveals its match's venue. */
  venue: string | null;
}

const TARGET_COLUMNS = { matches: 'matchId', tournaments: 'tournamentId' } as const;

/** Stores `token` unless the target already has a link, and returns the target's token. */
export async function upsertLink(
  database: Database,
  { kind, id }: LinkTarget,
  values: { token: string; creatorId: string },
): Promise<string> {
  const column = TARGET_COLUMNS[kind];
  const row = await database
    .insertInto('publicLinks')
    .values({ ...values, [column]: id })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflict(conflict => conflict.column(column).doUpdateSet(eb => ({ token: eb.ref('publicLinks.token') })))
    .returning('token')
    .executeTakeFirstOrThrow();
  return row.token;
}

export function findLink(database: Database, token: string): Promise<LinkRow | undefined> {
  return database
    .selectFrom('publicLinks')
    .leftJoin('matches', 'matches.id', 'publicLinks.matchId')
    .select([
      'token',
      'matches.venue',
      sql<LinkTarget['kind']>`CASE WHEN match_id IS NULL THEN 'tournaments' ELSE 'matches' END`.as('kind'),
      sql<string>`coalesce(match_id, tournament_id)`.as('id'),
    ])
    .where('token', '=', token)
    .executeTakeFirst();
}

export async function deleteLink(database: Database, { kind, id }: LinkTarget): Promise<void> {
  await database.deleteFrom('publicLinks').where(TARGET_COLUMNS[kind], '=', id).execute();
}

export async function deleteLinksOfCreator(transaction: Database, creatorId: string): Promise<void> {
  await transaction.deleteFrom('publicLinks').where('creatorId', '=', creatorId).execute();
}
