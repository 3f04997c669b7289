import { createPlayStateUpdate, hasEnded, type MatchCommand } from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ApiError, ConflictError } from '../../http/errors';
import { CommandLog } from './commandLog';
import type { CommandBatch, CommandRejection } from './commandSchemas';
import { createSidesChangedError, haveSidesChanged } from './formerSides';
import type { MatchRecord } from './matchRecord';
import { isCorrectionAllowed } from './permissions';
import { toSnapshot } from './realtime/snapshot';
import { findStoredCommandIds, lockMatch } from './repository';
import {
  getRecorderColumns,
  isPlayOnly,
  selectApplicableUpdate,
  translateReusedIdError,
  validateSequence,
  type BatchOutcome,
  type Submission,
} from './submission';

/** Something that derives from the match, such as its fixture, has refused the new state. */
class StateRefusedError extends Error {
  constructor(readonly refusal: ApiError) {
    super(refusal.message);
  }
}

/** Returns the commands that are not stored yet. Throws 409 unless they continue the recorder's sequence. */
async function listNewCommands(
  transaction: Database,
  match: MatchRecord,
  submission: Submission,
): Promise<MatchCommand[]> {
  const { commands, recorderEpoch } = submission.batch;
  // A resent command repeats its clientSeq, so a batch that continues the sequence needs no lookup.
  if (validateSequence(match, submission) === null) {
    return commands;
  }
  const storedIds = await findStoredCommandIds(
    transaction,
    match.id,
    commands.map(command => command.id),
  );
  if (await haveSidesChanged(transaction, match, recorderEpoch)) {
    // App 0.1.0 discards a refused command by sending a no-op instead, so its queue empties only if no-ops are acknowledged.
    const acknowledgedCommands = commands.filter(({ id, kind }) => storedIds.has(id) || kind === 'noop');
    const storedCommandIds = acknowledgedCommands.map(command => command.id);
    throw createSidesChangedError(match.id, recorderEpoch, { storedCommandIds });
  }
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
  if (error instanceof ApiError) {
    throw new StateRefusedError(error);
  }
  return translateReusedIdError(error);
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

  const savedMatch = await log.save(now, getRecorderColumns(match, submission, log)).catch(translateSaveError);
  const update = isPlayOnly(match, log.state) ? createPlayStateUpdate(match, toSnapshot(savedMatch)) : null;
  return { rejection, update: update && selectApplicableUpdate(update, batch) };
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
