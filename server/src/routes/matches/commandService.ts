import { createPlayStateUpdate, hasEnded, type MatchCommand } from '@rondo/football-rules/match';
import pg from 'pg';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ApiError, ConflictError } from '../../http/errors';
import { CommandLog } from './commandLog';
import type { CommandBatch, CommandRejection } from './commandSchemas';
import type { MatchRecord } from './matchRecord';
import { isCorrectionAllowed, isRecordingDevice } from './permissions';
import type { MatchUpdate } from './realtime/schemas';
import { toSnapshot } from './realtime/snapshot';
import { findStoredCommandIds, lockMatch } from './repository';

export interface BatchOutcome {
  rejection: CommandRejection | null;
  /** Set when it alone brings a client from `batch.baseVersion` to the stored match. */
  update: MatchUpdate | null;
}

interface Submission {
  matchId: string;
  userId: string;
  batch: CommandBatch;
  now: Date;
}

/** Something that derives from the match, such as its fixture, has refused the new state. */
class StateRefusedError extends Error {
  constructor(readonly refusal: ApiError) {
    super(refusal.message);
  }
}

function validateSequence(match: MatchRecord, { userId, batch }: Submission, storedIds: Set<string>): ApiError | null {
  const { deviceId, recorderEpoch, commands } = batch;
  const details = { storedCommandIds: [...storedIds] };
  if (!isRecordingDevice(match, { userId, deviceId }) || recorderEpoch !== match.recorderEpoch) {
    const message = `deviceId ${deviceId} with recorderEpoch ${recorderEpoch} is not the recorder`;
    return new ConflictError('NOT_RECORDER', message, details);
  }

  const seenIds = new Set(storedIds);
  let { lastClientSeq } = match;
  for (const { id, clientSeq } of commands.filter(command => !storedIds.has(command.id))) {
    if (clientSeq !== lastClientSeq + 1 || seenIds.has(id)) {
      const message = `clientSeq ${clientSeq} of command ${id} does not follow lastClientSeq ${lastClientSeq}`;
      return new ConflictError('CLIENT_SEQ_GAP', message, details);
    }
    seenIds.add(id);
    lastClientSeq = clientSeq;
  }
  return null;
}

/** Returns the commands that are not stored yet. Throws 409 unless they continue the recorder's sequence. */
async function listNewCommands(
  transaction: Database,
  match: MatchRecord,
  submission: Submission,
): Promise<MatchCommand[]> {
  const { commands } = submission.batch;
  // A resent command repeats its clientSeq, so a batch that continues the sequence needs no lookup.
  if (validateSequence(match, submission, new Set()) === null) {
    return commands;
  }
  const storedIds = await findStoredCommandIds(
    transaction,
    match.id,
    commands.map(command => command.id),
  );
  const error = validateSequence(match, submission, storedIds);
  if (error) {
    throw error;
  }
  return commands.filter(command => !storedIds.has(command.id));
}

function validateCorrection(match: MatchRecord, { userId, now }: Submission, command: MatchCommand): ApiError | null {
  if (command.kind === 'noop' || !hasEnded(match.status) || isCorrectionAllowed(match, userId, now)) {
    return null;
  }
  return match.voided
    ? new ConflictError('MATCH_VOIDED', `Match ${match.id} is void`)
    : new ConflictError('CORRECTION_WINDOW_EXPIRED', `Match ${match.id} ended at ${match.endedAt?.toISOString()}`);
}

function translateSaveError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'match_commands_pkey') {
    throw new ConflictError('COMMAND_ID_REUSED', 'A command has the id of a stored command, and a new clientSeq');
  }
  throw error instanceof ApiError ? new StateRefusedError(error) : error;
}

async function storeValidPrefix(transaction: Database, submission: Submission): Promise<BatchOutcome> {
  const { matchId, userId, batch, now } = submission;
  const match = await lockMatch(transaction, matchId);
  const log = new CommandLog(transaction, match, userId);

  let rejection: CommandRejection | null = null;
  for (const command of await listNewCommands(transaction, match, submission)) {
    const error = validateCorrection(match, submission, command) ?? (await log.append(command));
    if (error) {
      rejection = { commandId: command.id, error: error.toBody() };
      break;
    }
  }
  if (log.commandCount === 0) {
    return { rejection, update: null };
  }

  const hasRecordedEvent = log.state.events !== match.events;
  const savedMatch = await log
    .saveAsRecorder(now, {
      recorderDeviceId: batch.deviceId,
      lastClientSeq: match.lastClientSeq + log.commandCount,
      lastHeartbeatAt: now,
      previousRecorderId: hasRecordedEvent ? null : match.previousRecorderId,
      previousDeviceId: hasRecordedEvent ? null : match.previousDeviceId,
    })
    .catch(translateSaveError);

  const isUpdateSufficient = log.isPlayOnly && batch.baseVersion === match.matchVersion;
  return {
    rejection,
    update: isUpdateSufficient ? createPlayStateUpdate(toSnapshot(match), toSnapshot(savedMatch)) : null,
  };
}

/** Stores the batch's valid prefix, skipping commands that are already stored, and returns the first refusal. */
export async function submitCommands(
  context: AppContext,
  matchId: string,
  userId: string,
  batch: CommandBatch,
): Promise<BatchOutcome> {
  try {
    return await context.database
      .transaction()
      .execute(transaction => storeValidPrefix(transaction, { matchId, userId, batch, now: context.clock.now() }));
  } catch (error) {
    if (!(error instanceof StateRefusedError)) {
      throw error;
    }
    // The refusal concerns the state after the whole batch, so the commands are stored singly to find its cause.
    const [firstCommand] = batch.commands;
    if (firstCommand && batch.commands.length === 1) {
      return { rejection: { commandId: firstCommand.id, error: error.refusal.toBody() }, update: null };
    }
    for (const command of batch.commands) {
      const { rejection } = await submitCommands(context, matchId, userId, { ...batch, commands: [command] });
      if (rejection) {
        return { rejection, update: null };
      }
    }
    return { rejection: null, update: null };
  }
}
