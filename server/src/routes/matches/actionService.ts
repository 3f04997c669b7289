import { convertToAnonymousGuest, mapParticipants, type Lineup, type Side } from '@rondo/football-rules/lineup';
import { createMatchCommand, deriveStatus, getElapsedSec, type MatchAction } from '@rondo/football-rules/match';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ForbiddenError } from '../../http/errors';
import { CommandLog } from './commandLog';
import { createRuleError } from './errors';
import type { MatchRecord } from './matchRecord';
import { findPermissions } from './permissions';
import { changeRecorder } from './recorderService';
import { lockMatch, type MatchChanges } from './repository';
import { saveMatchState } from './saveMatchState';

// These functions change a match without its recording device. Those that take a transaction leave authorisation to
// the caller.

/** Applies and logs `actions` for a locked match, outside the recorder's sequence. Throws 409 when one is refused. */
export async function applyMatchActions(
  transaction: Database,
  match: MatchRecord,
  { actorId, actions, now, changes }: { actorId: string; actions: MatchAction[]; now: Date; changes?: MatchChanges },
): Promise<MatchRecord> {
  const log = new CommandLog(transaction, match, actorId);
  for (const action of actions) {
    const envelope = { id: randomUUID(), clientSeq: 0, clientTimestamp: now.getTime() };
    const error = await log.append(createMatchCommand(log.state, action, envelope));
    if (error) {
      throw error;
    }
  }
  return log.save(now, changes);
}

/**
 * Enters or corrects the result in any status. It also restores a voided match. It starts a new `recorderEpoch`, because
 * goals that the recording device has not sent yet would otherwise be added to the entered score.
 */
export async function enterMatchResult(
  transaction: Database,
  matchId: string,
  result: Omit<Extract<MatchAction, { kind: 'enterResult' }>, 'kind'> & { actorId: string; now: Date },
): Promise<MatchRecord> {
  const { score, shootout, actorId, now } = result;
  const lockedMatch = await lockMatch(transaction, matchId);
  const recorder = { userId: lockedMatch.recorderId, deviceId: lockedMatch.recorderDeviceId ?? undefined };
  const match = await changeRecorder(transaction, lockedMatch, { ...recorder, now, isReclaimable: false });
  return applyMatchActions(
    transaction,
    { ...match, status: deriveStatus(match.events) },
    { actorId, now, actions: [{ kind: 'enterResult', score, shootout }], changes: { voided: false } },
  );
}

/** Marks the match as abandoned in any status, reverses its results and closes it to its recorder. */
export async function voidMatch(transaction: Database, matchId: string, now: Date): Promise<MatchRecord> {
  const match = await lockMatch(transaction, matchId);
  const clockState = {
    ...match.clockState,
    startedAt: null,
    elapsedSec: getElapsedSec(match.clockState, now.getTime()),
  };
  const state = { ...match, status: 'abandoned', clockState } as const;
  return saveMatchState(transaction, match, { state, now, changes: { voided: true } });
}

/** Turns the user's entry into an anonymous guest, and recomputes the results without the user. */
export async function anonymizeParticipant(
  transaction: Database,
  matchId: string,
  userId: string,
  now: Date,
): Promise<MatchRecord> {
  const match = await lockMatch(transaction, matchId);
  const lineups = mapParticipants(match.lineups, participant =>
    participant.userId === userId ? convertToAnonymousGuest(participant) : participant,
  );
  return saveMatchState(transaction, match, { state: { ...match, lineups }, actorId: userId, now });
}

/** Saves one line-up before kick-off, for the side's captain or for the recorder on another device. */
export function saveLineup(
  { database, clock }: AppContext,
  { matchId, userId, side, lineup }: { matchId: string; userId: string; side: Side; lineup: Lineup },
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const now = clock.now();
    const match = await lockMatch(transaction, matchId);
    const permissions = await findPermissions(transaction, { ...match, status: 'scheduled' }, { userId }, now);
    if (!permissions.editableLineupSides.includes(side)) {
      throw new ForbiddenError('LINEUP_EDIT_FORBIDDEN', `Only the recorder or a captain can edit the ${side} line-up`);
    }
    if (match.status !== 'scheduled') {
      throw createRuleError({ code: 'MATCH_STATUS_INVALID', status: match.status });
    }
    await applyMatchActions(transaction, match, {
      actorId: userId,
      now,
      actions: [{ kind: 'changeLineup', side, lineup }],
    });
  });
}
