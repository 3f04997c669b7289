import { isInProgress, type MatchState } from '@rondo/football-rules/match';
import pg from 'pg';
import { ConflictError, type ApiError } from '../../http/errors';
import type { CommandBatch, CommandRejection } from './commandSchemas';
import { isRecordingDevice } from './permissions';
import type { PlayRecord, RecorderColumns } from './playRepository';
import type { MatchUpdate } from './realtime/schemas';

export interface Submission {
  matchId: string;
  userId: string;
  batch: CommandBatch;
  now: Date;
}

export interface BatchOutcome {
  rejection: CommandRejection | null;
  /** Set when it alone brings a client from `batch.baseVersion` to the stored match. */
  update: MatchUpdate | null;
}

/** True when a match in progress has kept its status and line-ups, so results, lists and notifications are unaffected. */
export function isPlayOnly(previousState: MatchState, state: MatchState): boolean {
  return isInProgress(state.status) && state.status === previousState.status && state.lineups === previousState.lineups;
}

/** Returns a 409 error unless the commands that are not in `storedIds` continue the recorder's sequence. */
export function validateSequence(
  match: PlayRecord,
  { userId, batch }: Submission,
  storedIds: ReadonlySet<string> = new Set(),
): ApiError | null {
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

export function translateReusedIdError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'match_commands_pkey') {
    throw new ConflictError('COMMAND_ID_REUSED', 'A command has the id of a stored command, and a new clientSeq');
  }
  throw error;
}

/** The recorder's columns after `commandCount` commands have led from `match` to `state`. */
export function getRecorderColumns(
  match: PlayRecord,
  { batch, now }: Submission,
  { state, commandCount }: { state: MatchState; commandCount: number },
): RecorderColumns {
  const hasRecordedEvent = state.events !== match.events;
  return {
    recorderDeviceId: batch.deviceId,
    lastClientSeq: match.lastClientSeq + commandCount,
    lastHeartbeatAt: now,
    previousRecorderId: hasRecordedEvent ? null : match.previousRecorderId,
    previousDeviceId: hasRecordedEvent ? null : match.previousDeviceId,
  };
}

/** Returns `update`, or null when the recorder does not hold the version that it applies to. */
export function selectApplicableUpdate(update: MatchUpdate, batch: CommandBatch): MatchUpdate | null {
  return batch.baseVersion === update.previousVersion ? update : null;
}
