import { createBatchedLookup } from '../../database/batchedLookup';
import type { Database } from '../../database/database';
import { prepareQuery, type Bind } from '../../database/preparedQuery';

export interface SessionRow {
  id: string;
  userId: string | null;
  signUpEmail: string | null;
  lastUsedAt: Date;
}

export type SessionOwner = { userId: string } | { signUpEmail: string };

export async function insertSession(
  database: Database,
  session: SessionOwner & { tokenHash: Buffer; lastUsedAt: Date },
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

const selectSessions = prepareQuery((database, bind: Bind<{ tokenHashes: Buffer[] }>) =>
  database
    .selectFrom('sessions')
    .select(['id', 'userId', 'signUpEmail', 'lastUsedAt', 'tokenHash'])
    .where(eb => eb('tokenHash', '=', eb.fn.any(bind('tokenHashes'))))
    .compile(),
);

// Every request looks up its session, so under load most round trips would be these.
const findSessionByHexHash = createBatchedLookup<SessionRow>(async (database, hexHashes) => {
  const rows = await selectSessions(database, { tokenHashes: hexHashes.map(hash => Buffer.from(hash, 'hex')) });
  return new Map(rows.map(({ tokenHash, ...session }) => [tokenHash.toString('hex'), session]));
});

export function findSessionByTokenHash(database: Database, tokenHash: Buffer): Promise<SessionRow | undefined> {
  return findSessionByHexHash(database, tokenHash.toString('hex'));
}

export async function findExistingSessionIds(database: Database, sessionIds: string[]): Promise<Set<string>> {
  const rows = await database
    .selectFrom('sessions')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(sessionIds))))
    .execute();
  return new Set(rows.map(row => row.id));
}

export async function updateSessionLastUse(database: Database, sessionId: string, lastUsedAt: Date): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', sessionId).execute();
}

export async function assignSignUpSessions(database: Database, email: string, userId: string): Promise<void> {
  await database.updateTable('sessions').set({ userId, signUpEmail: null }).where('signUpEmail', '=', email).execute();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionsUnusedSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<', cutoff).execute();
}
