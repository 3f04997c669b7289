import type { MatchFormat } from '@rondo/football-rules/lineup';
import { deriveStatus, isInProgress } from '@rondo/football-rules/match';
import type { FixtureRuling } from '@rondo/football-rules/tournament';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ConflictError, ForbiddenError } from '../../http/errors';
import { enterMatchResult, voidMatch } from '../matches/actionService';
import { changeRecorder } from '../matches/recorderService';
import { lockMatch, updateMatch } from '../matches/repository';
import { saveMatchState } from '../matches/saveMatchState';
import { createMatch } from '../matches/service';
import { enqueueNotification } from '../notifications/enqueue';
import { findUnlistableUserIds } from '../safety/blocks';
import { changeTournament, requireOrganiser, type Target } from './access';
import { listEntrants } from './entrantRepository';
import { getFixture, updateFixture, type FixtureWithMatch } from './fixtureRepository';
import type { FixtureMatchDetails, FixtureResult } from './fixtureSchemas';
import { updateProgress } from './progressService';
import type { TournamentRow } from './repository';
import { releaseMatch } from './unplayedMatches';

interface FixtureChange {
  transaction: Database;
  tournament: TournamentRow;
  fixture: FixtureWithMatch;
  userId: string;
  now: Date;
}

async function changeFixture<Result>(
  context: AppContext,
  { id, userId }: Target,
  apply: (change: FixtureChange) => Promise<Result>,
): Promise<Result> {
  const { tournamentId } = await getFixture(context.database, id);
  return changeTournament(context, tournamentId, async (transaction, tournament) => {
    // Read again, because the fixture may have changed before the lock was granted.
    const fixture = await getFixture(transaction, id);
    return apply({ transaction, tournament, fixture, userId, now: context.clock.now() });
  });
}

function requireRecorder({ tournament, fixture, userId }: FixtureChange): void {
  if (userId !== tournament.organiserId && userId !== fixture.recorderId) {
    throw new ForbiddenError('NOT_FIXTURE_RECORDER', `userId ${userId} does not record fixture ${fixture.id}`);
  }
}

function createNotPlayableError({ id, outcome }: FixtureWithMatch): ConflictError {
  return new ConflictError('FIXTURE_NOT_PLAYABLE', `Fixture ${id} has the outcome ${outcome} or an unknown side`);
}

function requireNotInProgress({ id, matchStatus }: FixtureWithMatch): void {
  if (matchStatus !== null && isInProgress(matchStatus)) {
    throw new ConflictError('FIXTURE_IN_PROGRESS', `The match of fixture ${id} has the status ${matchStatus}`);
  }
}

/** Creates the match of a fixture that has none, or only an abandoned one, and returns its id. */
async function createFixtureMatch({ transaction, tournament, fixture, userId, now }: FixtureChange): Promise<string> {
  const entrants = await listEntrants(transaction, tournament.id);
  const home = entrants.find(entrant => entrant.id === fixture.homeEntrantId);
  const away = entrants.find(entrant => entrant.id === fixture.awayEntrantId);
  if (!home || !away) {
    throw createNotPlayableError(fixture);
  }
  if (fixture.matchId !== null) {
    await releaseMatch(transaction, fixture.matchId);
  }
  const newMatch = {
    id: randomUUID(),
    creatorId: userId,
    recorderId: fixture.recorderId ?? userId,
    format: tournament.matchFormat as MatchFormat,
    halfMinutes: tournament.halfMinutes,
    scheduledAt: (fixture.scheduledAt ?? now).toISOString(),
    venue: null,
    home,
    away,
    fixture: { id: fixture.id, organiserId: tournament.organiserId, requiresWinner: fixture.stage === 'knockout' },
  };
  return (await createMatch(transaction, newMatch, now)).id;
}

/** Returns the id of the fixture's match, which it creates on first use. `details` apply until kick-off. */
export function openFixture(context: AppContext, target: Target, details: FixtureMatchDetails): Promise<string> {
  return changeFixture(context, target, async change => {
    const { transaction, fixture } = change;
    requireRecorder(change);
    if (fixture.outcome !== null) {
      throw createNotPlayableError(fixture);
    }
    const activeMatchId = fixture.matchStatus === 'abandoned' ? null : fixture.matchId;
    const match = await lockMatch(transaction, activeMatchId ?? (await createFixtureMatch(change)));
    const scheduledAt = fixture.pitch === null ? details.scheduledAt : undefined;
    if (match.status === 'scheduled' && (scheduledAt ?? details.venue) !== undefined) {
      await updateMatch(transaction, match, { scheduledAt, venue: details.venue });
      await updateFixture(transaction, fixture.id, { scheduledAt: scheduledAt ?? fixture.scheduledAt });
    }
    return match.id;
  });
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
    const matchId = fixture.matchId ?? (await createFixtureMatch(change));
    await enterMatchResult(transaction, matchId, { ...result, actorId: userId, now });
  });
}

async function restoreVoidedMatch({ transaction, userId, now }: FixtureChange, matchId: string): Promise<void> {
  const match = await lockMatch(transaction, matchId);
  const state = { ...match, status: deriveStatus(match.events) };
  await saveMatchState(transaction, match, { state, actorId: userId, now, changes: { voided: false } });
}

/** A ruling voids the fixture's match, so that it counts for no rating or statistic. Clearing the ruling restores it. */
export function setFixtureRuling(context: AppContext, target: Target, ruling: FixtureRuling | null): Promise<void> {
  return changeFixture(context, target, async change => {
    const { transaction, tournament, fixture, userId, now } = change;
    const { matchId, matchStatus } = fixture;
    requireOrganiser(tournament, userId);
    if (fixture.homeEntrantId === null || fixture.awayEntrantId === null) {
      throw createNotPlayableError(fixture);
    }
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
