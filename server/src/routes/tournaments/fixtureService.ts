import { deriveStatus, isInProgress } from '@rondo/football-rules/match';
import type { AppContext } from '../../context';
import { ConflictError } from '../../http/errors';
import { enterMatchResult, voidMatch } from '../matches/actionService';
import { changeRecorder } from '../matches/recorderService';
import { lockMatch } from '../matches/repository';
import { saveMatchState } from '../matches/saveMatchState';
import { enqueueNotification } from '../notifications/enqueue';
import { findUnlistableUserIds } from '../safety/blocks';
import { requireOrganiser, type Target } from './access';
import {
  changeFixture,
  createNotPlayableError,
  requireRecorder,
  requireSides,
  type FixtureChange,
} from './fixtureAccess';
import { createFixtureMatch } from './fixtureMatchService';
import { updateFixture, type FixtureWithMatch } from './fixtureRepository';
import type { FixtureResult, FixtureRulingInput } from './fixtureSchemas';
import { updateProgress } from './progressService';
import { releaseMatch } from './unplayedMatches';

function requireNotInProgress({ id, matchStatus }: FixtureWithMatch): void {
  if (matchStatus !== null && isInProgress(matchStatus)) {
    throw new ConflictError('FIXTURE_IN_PROGRESS', `The match of fixture ${id} has the status ${matchStatus}`);
  }
}

/** Enters the result of an undecided fixture. The organiser can also correct a played one, at any time. */
export function enterFixtureResult(context: AppContext, target: Target, result: FixtureResult): Promise<void> {
  return changeFixture(context, target, async change => {
    const { transaction, tournament, fixture, userId, now } = change;
    requireRecorder(change);
    requireNotInProgress(fixture);
    if (fixture.outcome === 'played') {
      requireOrganiser(tournament, userId);
    } else if (fixture.outcome !== null) {
      throw createNotPlayableError(fixture);
    }
    requireSides(fixture, result.sides ?? fixture);
    const matchId = fixture.matchId ?? (await createFixtureMatch(change)).id;
    await enterMatchResult(transaction, matchId, { ...result, actorId: userId, now });
  });
}

async function restoreVoidedMatch({ transaction, userId, now }: FixtureChange, matchId: string): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  const state = { ...match, status: deriveStatus(match.events) };
  await saveMatchState(transaction, match, { state, actorId: userId, now, changes: { voided: false } });
}

/** A ruling voids the fixture's match, so that it counts for no rating or statistic. Clearing the ruling restores it. */
export function setFixtureRuling(
  context: AppContext,
  target: Target,
  { ruling, sides }: FixtureRulingInput,
): Promise<void> {
  return changeFixture(context, target, async change => {
    const { transaction, tournament, fixture, userId, now } = change;
    const { matchId, matchStatus } = fixture;
    requireOrganiser(tournament, userId);
    if (fixture.homeEntrantId === null || fixture.awayEntrantId === null) {
      throw createNotPlayableError(fixture);
    }
    requireSides(fixture, sides ?? fixture);
    await updateFixture(transaction, fixture.id, { ruling });
    if (matchId !== null && ruling !== null) {
      await (matchStatus === 'scheduled' ? releaseMatch(transaction, matchId) : voidMatch(transaction, matchId, now));
    } else if (matchId !== null && fixture.ruling !== null) {
      await restoreVoidedMatch(change, matchId);
    }
    await updateProgress(transaction, tournament);
  });
}

/** Assigns the recorder of an undecided fixture and of its scheduled match. Null returns it to the organiser. */
export function setFixtureRecorder(context: AppContext, target: Target, recorderId: string | null): Promise<void> {
  return changeFixture(context, target, async ({ transaction, tournament, fixture, userId, now }) => {
    requireOrganiser(tournament, userId);
    requireNotInProgress(fixture);
    if (fixture.outcome !== null) {
      throw createNotPlayableError(fixture);
    }
    const newRecorderId = recorderId ?? userId;
    if ((await findUnlistableUserIds(transaction, userId, [newRecorderId])).size > 0) {
      throw new ConflictError('RECORDER_UNAVAILABLE', `userId ${newRecorderId} cannot be assigned by ${userId}`);
    }
    await updateFixture(transaction, fixture.id, { recorderId: newRecorderId === userId ? null : newRecorderId });
    const match = fixture.matchId === null ? null : await lockMatch(transaction, fixture.matchId);
    if (match?.status === 'scheduled' && match.recorderId !== newRecorderId) {
      await changeRecorder(transaction, match, { userId: newRecorderId, now, isReclaimable: true });
    }
    const payload = { kind: 'fixture_assigned', tournamentId: tournament.id, actorId: userId } as const;
    await enqueueNotification(transaction, [newRecorderId], payload, now);
  });
}
