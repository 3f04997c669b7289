import { isStreamActive } from '@rondo/football-rules/stream';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@rondo/football-rules/time';
import type { AppContext } from '../../context';
import { StreamGatewayError } from '../../gateways/streamGateway';
import { ConflictError, ForbiddenError, TooManyRequestsError } from '../../http/errors';
import { findPermissions } from '../matches/permissions';
import { findMatch, lockMatch } from '../matches/repository';
import { closeSession, enqueueBroadcastEnd } from './cleanUp';
import { callAsAccount, requireAccount, requireGateway, toApiError } from './gatewayAccess';
import type { StartStreamInput, Stream, StreamIngest } from './schemas';
import {
  closeActiveSession,
  countBroadcastsSince,
  getSession,
  insertSession,
  listActiveSessions,
  updateActiveSession,
  updateLastActiveAt,
  type SessionRow,
} from './sessionRepository';

/** All users share one YouTube quota. */
export const MAX_BROADCASTS_PER_DAY = 10;
const LIVE_STATUS_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

export async function startStream(
  context: AppContext,
  userId: string,
  matchId: string,
  input: StartStreamInput,
): Promise<StreamIngest> {
  requireGateway(context);
  const account = await requireAccount(context, userId);
  const session = await reserveSession(context, userId, matchId);

  // YouTube requires a future start time. The broadcast goes live as soon as video arrives regardless.
  const request = { ...input, scheduledStartTime: addMilliseconds(context.clock.now(), MINUTE_MS) };
  const broadcast = await callAsAccount(context, account, (gateway, token) => gateway.createBroadcast(token, request));
  if (broadcast instanceof StreamGatewayError) {
    await closeSession(context, session, 'failed');
    throw toApiError(broadcast);
  }

  const { broadcastId, watchUrl, ingestUrl } = broadcast;
  const stream = await context.database
    .transaction()
    .execute(transaction => updateActiveSession(transaction, session, { broadcastId, watchUrl }));
  if (!stream) {
    await enqueueBroadcastEnd(context.database, account.encryptedRefreshToken, broadcastId);
    throw createEndedError(session);
  }
  return { stream, ingestUrl };
}

/** Takes the match's single stream slot before YouTube is called, so that no lock is held across that call. */
function reserveSession({ database, clock }: AppContext, userId: string, matchId: string): Promise<SessionRow> {
  const now = clock.now();
  return database.transaction().execute(async transaction => {
    const match = await lockMatch(transaction, matchId);
    if (!(await findPermissions(transaction, match, { userId }, now)).canStream) {
      throw new ForbiddenError('STREAM_FORBIDDEN', `User ${userId} cannot stream match ${matchId} (${match.status})`);
    }
    if ((await listActiveSessions(transaction, { matchId })).length > 0) {
      throw new ConflictError('STREAM_IN_PROGRESS', `Match ${matchId} already has a stream`);
    }
    if ((await countBroadcastsSince(transaction, userId, addMilliseconds(now, -DAY_MS))) >= MAX_BROADCASTS_PER_DAY) {
      const message = `User ${userId} has started ${MAX_BROADCASTS_PER_DAY} broadcasts in 24 hours`;
      throw new TooManyRequestsError('STREAM_LIMIT_REACHED', message, { maxCount: MAX_BROADCASTS_PER_DAY });
    }
    return insertSession(transaction, { matchId, broadcasterId: userId, createdAt: now, lastActiveAt: now });
  });
}

/** Returns the ingest URL again, after the app was closed or a response was lost. */
export async function resumeStream(context: AppContext, userId: string, streamId: string): Promise<StreamIngest> {
  const stream = await refreshStatus(context, await getOwnSession(context, userId, streamId));
  const { broadcastId } = stream;
  if (!isStreamActive(stream) || broadcastId === null) throw createEndedError(stream);

  const account = await requireAccount(context, userId);
  const ingestUrl = await callAsAccount(context, account, (gateway, token) => gateway.getIngestUrl(token, broadcastId));
  if (ingestUrl instanceof StreamGatewayError) throw toApiError(ingestUrl);
  return { stream, ingestUrl };
}

/**
 * Records that the phone is publishing. YouTube is asked for the status on every heartbeat until the broadcast is live,
 * and then once in each check interval. Only a live stream stays active, which bounds the first kind of call.
 */
export async function recordHeartbeat(context: AppContext, userId: string, streamId: string): Promise<Stream> {
  const now = context.clock.now();
  const session = await getOwnSession(context, userId, streamId);
  const isCheckDue = session.status === 'ready' || getIntervalIndex(now) !== getIntervalIndex(session.lastActiveAt);
  const stream = isCheckDue ? await refreshStatus(context, session) : session;
  if (stream.status === 'live') await updateLastActiveAt(context.database, streamId, now);
  return stream;
}

/** The recorder can also stop a stream, to free the match when another phone has dropped out. */
export async function stopStream(context: AppContext, userId: string, streamId: string): Promise<Stream> {
  const session = await getSession(context.database, streamId);
  const match = session.matchId === null ? undefined : await findMatch(context.database, session.matchId);
  if (session.broadcasterId !== userId && match?.recorderId !== userId)
    throw createNotBroadcasterError(userId, streamId);
  await closeSession(context, session, 'ended');
  return getSession(context.database, streamId);
}

/** A transient YouTube error changes nothing, because video may still be flowing. */
async function refreshStatus(context: AppContext, session: SessionRow): Promise<SessionRow> {
  const { broadcastId } = session;
  if (!isStreamActive(session) || broadcastId === null) return session;

  const account = await requireAccount(context, session.broadcasterId);
  const result = await callAsAccount(context, account, (gateway, token) =>
    gateway.getBroadcastStatus(token, broadcastId),
  );
  if (result instanceof StreamGatewayError && result.isTransient) return session;

  const status = result instanceof StreamGatewayError ? 'failed' : result;
  if (status === 'ready' || status === session.status) return session;
  await context.database
    .transaction()
    .execute(transaction =>
      status === 'live'
        ? updateActiveSession(transaction, session, { status })
        : closeActiveSession(transaction, session, status),
    );
  return getSession(context.database, session.id);
}

async function getOwnSession({ database }: AppContext, userId: string, streamId: string): Promise<SessionRow> {
  const session = await getSession(database, streamId);
  if (session.broadcasterId !== userId) throw createNotBroadcasterError(userId, streamId);
  return session;
}

function getIntervalIndex(time: Date): number {
  return Math.floor(time.getTime() / LIVE_STATUS_CHECK_INTERVAL_MS);
}

function createNotBroadcasterError(userId: string, streamId: string): ForbiddenError {
  return new ForbiddenError('NOT_BROADCASTER', `User ${userId} did not start stream ${streamId}`);
}

function createEndedError({ id }: SessionRow): ConflictError {
  return new ConflictError('STREAM_ENDED', `Stream ${id} has no open broadcast`);
}
