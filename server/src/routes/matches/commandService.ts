import { hasEnded, type MatchCommand } from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ApiError, ConflictError } from '../../http/errors';
import { CommandLog } from './commandLog';
import type { CommandBatch, CommandRejection } from './commandSchemas';
import type { MatchRecord } from './matchRecord';
import { isCorrectionAllowed, isRecordingDevice } from './permissions';
import { findStoredCommandIds, lockMatch } from './repository';

/** Something that derives from the match, such as its fixture, has refused the new state. */
class StateRefusedError extends Error {
  constructor(readonly refusal: ApiError) {
    super(refusal.message);
  }
}

function validateSequence(match: MatchRecord, userId: string, batch: CommandBatch, storedIds: Set<string>): void {
  const details = { storedCommandIds: [...storedIds] };
  if (!isRecordingDevice(match, { userId, ...batch }) || batch.recorderEpoch !== match.recorderEpoch) {
    const message = `deviceId ${batch.deviceId} with recorderEpoch ${batch.recorderEpoch} is not the recorder`;
    throw new ConflictError('NOT_RECORDER', message, details);
  }

  const seenIds = new Set(storedIds);
  let { lastClientSeq } = match;
  for (const { id, clientSeq } of batch.commands.filter(command => !storedIds.has(command.id))) {
    if (clientSeq !== lastClientSeq + 1 || seenIds.has(id)) {
      const message = `clientSeq ${clientSeq} of command ${id} does not follow lastClientSeq ${lastClientSeq}`;
      throw new ConflictError('CLIENT_SEQ_GAP', message, details);
    }
    seenIds.add(id);
    lastClientSeq = clientSeq;
  }
}

function validateCorrection(match: MatchRecord, userId: string, command: MatchCommand, now: Date): ApiError | null {
  if (command.kind === 'noop' || !hasEnded(match.status) || isCorrectionAllowed(match, userId, now)) {
    return null;
  }
  return match.voided
    ? new ConflictError('MATCH_VOIDED', `Match ${match.id} is void`)
    : new ConflictError('CORRECTION_WINDOW_EXPIRED', `Match ${match.id} ended at ${match.endedAt?.toISOString()}`);
}

async function storeValidPrefix(
  transaction: Database,
  matchId: string,
  userId: string,
  batch: CommandBatch,
  now: Date,
): Promise<CommandRejection | null> {
  const match = await lockMatch(transaction, matchId);
  const commandIds = batch.commands.map(command => command.id);
  const storedIds = await findStoredCommandIds(transaction, matchId, commandIds);
  validateSequence(match, userId, batch, storedIds);

  const log = new CommandLog(transaction, match, userId);
  let rejection: CommandRejection | null = null;
  for (const command of batch.commands.filter(({ id }) => !storedIds.has(id))) {
    const error = validateCorrection(match, userId, command, now) ?? (await log.append(command));
    if (error) {
      rejection = { commandId: command.id, error: error.toBody() };
      break;
    }
  }

  if (log.commandCount > 0) {
    const hasRecordedEvent = log.state.events !== match.events;
    const changes = {
      recorderDeviceId: batch.deviceId,
      lastClientSeq: match.lastClientSeq + log.commandCount,
      lastHeartbeatAt: now,
      ...(hasRecordedEvent && { previousRecorderId: null, previousDeviceId: null }),
    };
    await log.save(now, changes).catch((error: unknown) => {
      throw error instanceof ApiError ? new StateRefusedError(error) : error;
    });
  }
  return rejection;
}

/** Stores the batch's valid prefix, skipping commands that are already stored, and returns the first refusal. */
export async function submitCommands(
  context: AppContext,
  matchId: string,
  userId: string,
  batch: CommandBatch,
): Promise<CommandRejection | null> {
  try {
    return await context.database
      .transaction()
      .execute(transaction => storeValidPrefix(transaction, matchId, userId, batch, context.clock.now()));
  } catch (error) {
    const [firstCommand, ...laterCommands] = batch.commands;
    if (!(error instanceof StateRefusedError) || !firstCommand) {
      throw error;
    }
    if (laterCommands.length === 0) {
      return { commandId: firstCommand.id, error: error.refusal.toBody() };
    }
    // The refusal concerns the whole batch's result, so the batch is split to find the command that causes it.
    return (
      (await submitCommands(context, matchId, userId, { ...batch, commands: [firstCommand] })) ??
      (await submitCommands(context, matchId, userId, { ...batch, commands: laterCommands }))
    );
  }
}
