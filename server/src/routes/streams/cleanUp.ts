import { addMilliseconds, MINUTE_MS } from '@rondo/football-rules/time';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { StreamGatewayError } from '../../gateways/streamGateway';
import { createJobHandler, defineJob, enqueueJob, type JobHandler } from '../../jobs/jobs';
import { deleteAccount, findAccount } from './accountRepository';
import { catchRefusal, requireGateway } from './gatewayAccess';
import { closeActiveSession, listAbandonedSessions, listActiveSessions, type SessionRow } from './sessionRepository';
import { decryptToken } from './tokenEncryption';

const ABANDONMENT_TIMEOUT_MS = 10 * MINUTE_MS;

// The payload carries the token because the account row may be gone when the job runs.
const payloadSchema = z.object({
  encryptedRefreshToken: z.string(),
  broadcastIds: z.array(z.string()),
  shouldRevokeGrant: z.boolean(),
});
const END_BROADCASTS_JOB = defineJob('endBroadcasts', payloadSchema);

export function enqueueBroadcastEnd(
  database: Database,
  encryptedRefreshToken: string,
  broadcastId: string,
): Promise<void> {
  const payload = { encryptedRefreshToken, broadcastIds: [broadcastId], shouldRevokeGrant: false };
  return enqueueJob(database, END_BROADCASTS_JOB, payload);
}

/** Closes the session at once. A job ends its broadcast, so that a YouTube outage cannot prevent Stop. */
export function closeSession({ database }: AppContext, session: SessionRow, status: 'ended' | 'failed'): Promise<void> {
  return database.transaction().execute(async transaction => {
    const closedSession = await closeActiveSession(transaction, session, status);
    const account = await findAccount(transaction, session.broadcasterId);
    if (closedSession?.broadcastId && account) {
      await enqueueBroadcastEnd(transaction, account.encryptedRefreshToken, closedSession.broadcastId);
    }
  });
}

/** Ends the user's streams, deletes their YouTube account, and enqueues the revocation of its grant. */
export async function removeYouTubeAccount(transaction: Database, userId: string): Promise<void> {
  const broadcastIds: string[] = [];
  for (const session of await listActiveSessions(transaction, { broadcasterId: userId })) {
    const closedSession = await closeActiveSession(transaction, session, 'ended');
    if (closedSession?.broadcastId) broadcastIds.push(closedSession.broadcastId);
  }
  const account = await deleteAccount(transaction, userId);
  if (account) {
    const { encryptedRefreshToken } = account;
    await enqueueJob(transaction, END_BROADCASTS_JOB, { encryptedRefreshToken, broadcastIds, shouldRevokeGrant: true });
  }
}

export async function closeAbandonedSessions(context: AppContext): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -ABANDONMENT_TIMEOUT_MS);
  for (const session of await listAbandonedSessions(context.database, cutoff)) {
    await closeSession(context, session, session.status === 'live' ? 'ended' : 'failed');
  }
}

async function endBroadcasts(context: AppContext, payload: z.infer<typeof payloadSchema>): Promise<void> {
  const gateway = requireGateway(context);

  // Throwing makes the worker retry, which cannot help after a permanent refusal.
  async function callGateway(operation: (refreshToken: string) => Promise<void>): Promise<void> {
    const result = await catchRefusal(context, () =>
      operation(decryptToken(context.config, payload.encryptedRefreshToken)),
    );
    if (result instanceof StreamGatewayError && result.isTransient) throw result;
  }

  for (const broadcastId of payload.broadcastIds) {
    await callGateway(refreshToken => gateway.endBroadcast(refreshToken, broadcastId));
  }
  if (payload.shouldRevokeGrant) await callGateway(refreshToken => gateway.revokeGrant(refreshToken));
}

export const streamJobHandlers: JobHandler[] = [
  createJobHandler(END_BROADCASTS_JOB, endBroadcasts),
  { name: 'closeAbandonedStreams', schedule: '* * * * *', run: closeAbandonedSessions },
];
