import { addMilliseconds, DAY_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ForbiddenError, UnauthorizedError } from '../../http/errors';
import { publishMessage, type Topic } from '../../realtime/topics';
import { generateToken, hashToken } from '../../tokens';
import * as sessions from './sessionRepository';

export type Session = sessions.SessionRow;

/** Without `sessionId`, every session of the user is revoked. */
export const SESSION_REVOKED_TOPIC: Topic<{ userId: string; sessionId?: string }> = { name: 'sessionRevoked' };

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database: Database, owner: sessions.SessionOwner, now: Date): Promise<string> {
  const token = generateToken();
  await sessions.insertSession(database, { ...owner, tokenHash: hashToken(token), lastUsedAt: now });
  return token;
}

export async function authenticateToken({ database, clock }: AppContext, token: string): Promise<Session | null> {
  const session = await sessions.findSessionByTokenHash(database, hashToken(token));
  if (!session) {
    return null;
  }
  const now = clock.now();
  const idleMs = now.getTime() - session.lastUsedAt.getTime();
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) {
    return null;
  }
  // One write a day is precise enough for the idle timeout.
  if (idleMs > DAY_MS) {
    await sessions.updateSessionLastUse(database, session.id, now);
  }
  return session;
}

export function requireSession(session: Session | null): Session {
  if (!session) {
    throw new UnauthorizedError('UNAUTHENTICATED', 'The session token is missing, expired or revoked');
  }
  return session;
}

export function requireUserId(session: Session | null): string {
  const { userId } = requireSession(session);
  if (userId === null) {
    throw new ForbiddenError('PROFILE_REQUIRED', 'Create the profile with POST /me first');
  }
  return userId;
}

export async function revokeSession(database: Database, session: Session): Promise<void> {
  await database.transaction().execute(async transaction => {
    await sessions.deleteSession(transaction, session.id);
    if (session.userId !== null) {
      await publishMessage(transaction, SESSION_REVOKED_TOPIC, { userId: session.userId, sessionId: session.id });
    }
  });
}

/** Signs the user out everywhere and disconnects their sockets, for suspension and account deletion. */
export async function revokeUserSessions(transaction: Database, userId: string): Promise<void> {
  await sessions.deleteUserSessions(transaction, userId);
  await publishMessage(transaction, SESSION_REVOKED_TOPIC, { userId });
}

export function deleteExpiredSessions({ database, clock }: AppContext): Promise<void> {
  return sessions.deleteSessionsUnusedSince(database, addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS));
}
