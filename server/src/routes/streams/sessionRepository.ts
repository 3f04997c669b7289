import { sql, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { StreamSessions } from '../../database/tables.generated';
import { NotFoundError } from '../../http/errors';
import { lockMatch, updateMatch } from '../matches/repository';

export type SessionRow = Selectable<StreamSessions>;

// Literals, so that the planner can use the partial index.
const isActive = sql<boolean>`status IN ('ready', 'live')`;

export async function getSession(database: Database, id: string): Promise<SessionRow> {
  const session = await database.selectFrom('streamSessions').selectAll().where('id', '=', id).executeTakeFirst();
  if (!session) throw new NotFoundError('STREAM_NOT_FOUND', `No stream has the id ${id}`);
  return session;
}

export function listActiveSessions(
  database: Database,
  filter: { matchId: string } | { broadcasterId: string },
): Promise<SessionRow[]> {
  return database
    .selectFrom('streamSessions')
    .selectAll()
    .where(isActive)
    .where(eb => eb.and(filter))
    .orderBy('matchId')
    .execute();
}

export function listAbandonedSessions(database: Database, cutoff: Date): Promise<SessionRow[]> {
  return database.selectFrom('streamSessions').selectAll().where(isActive).where('lastActiveAt', '<', cutoff).execute();
}

export async function countBroadcastsSince(database: Database, broadcasterId: string, since: Date): Promise<number> {
  const { broadcastCount } = await database
    .selectFrom('streamSessions')
    .select(eb => eb.fn.count<number>('broadcastId').as('broadcastCount'))
    .where('broadcasterId', '=', broadcasterId)
    .where('createdAt', '>', since)
    .executeTakeFirstOrThrow();
  return broadcastCount;
}

export function insertSession(transaction: Database, values: Insertable<StreamSessions>): Promise<SessionRow> {
  return transaction.insertInto('streamSessions').values(values).returningAll().executeTakeFirstOrThrow();
}

/** Updates the session and notifies the match's viewers. Returns undefined when it has already ended or failed. */
export async function updateActiveSession(
  transaction: Database,
  { id, matchId }: SessionRow,
  changes: Updateable<StreamSessions>,
): Promise<SessionRow | undefined> {
  const match = matchId === null ? null : await lockMatch(transaction, matchId);
  const session = await transaction
    .updateTable('streamSessions')
    .set(changes)
    .where('id', '=', id)
    .where(isActive)
    .returningAll()
    .executeTakeFirst();
  if (session && match) await updateMatch(transaction, match);
  return session;
}

/** A broadcast that never went live has no replay, so its watchUrl is cleared. */
export function closeActiveSession(
  transaction: Database,
  session: SessionRow,
  status: 'ended' | 'failed',
): Promise<SessionRow | undefined> {
  return updateActiveSession(transaction, session, {
    status,
    watchUrl: session.status === 'live' ? session.watchUrl : null,
  });
}

export async function updateLastActiveAt(database: Database, id: string, lastActiveAt: Date): Promise<void> {
  await database.updateTable('streamSessions').set({ lastActiveAt }).where('id', '=', id).execute();
}
