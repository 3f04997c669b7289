import type { MatchFormat } from '@rondo/football-rules/lineup';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import { ConflictError } from '../../http/errors';
import { toStateColumns, type MatchRecord } from '../matches/matchRecord';
import { findMatch, lockMatch, updateMatch } from '../matches/repository';
import { createMatch, type NewMatch } from '../matches/service';
import type { Target } from './access';
import { listEntrants } from './entrantRepository';
import {
  changeFixture,
  createNotPlayableError,
  requireRecorder,
  requireSides,
  type FixtureChange,
} from './fixtureAccess';
import { updateFixture } from './fixtureRepository';
import type { FixtureMatchDetails, OfflineFixtureMatch } from './fixtureSchemas';
import { releaseMatch } from './unplayedMatches';

/** Creates a fixture's match, and releases any unplayed one that the fixture has. */
export async function createFixtureMatch(
  { transaction, tournament, fixture, userId, now }: FixtureChange,
  overrides: Partial<Pick<NewMatch, 'id' | 'recorderId' | 'deviceId'>> = {},
): Promise<MatchRecord> {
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
  return createMatch(transaction, { ...newMatch, ...overrides }, now);
}

/** Returns the fixture's match unless it is abandoned. Throws unless the user can open the fixture. */
async function lockOpenedMatch(change: FixtureChange): Promise<MatchRecord | undefined> {
  const { transaction, fixture } = change;
  requireRecorder(change);
  if (fixture.outcome !== null) {
    throw createNotPlayableError(fixture);
  }
  return fixture.matchId === null || fixture.matchStatus === 'abandoned'
    ? undefined
    : lockMatch(transaction, fixture.matchId);
}

async function applyMatchDetails(
  { transaction, fixture }: FixtureChange,
  match: MatchRecord,
  details: FixtureMatchDetails,
): Promise<void> {
  const scheduledAt = fixture.pitch === null ? details.scheduledAt : undefined;
  if (match.status === 'scheduled' && (scheduledAt ?? details.venue) !== undefined) {
    await updateMatch(transaction, match, { scheduledAt, venue: details.venue });
    await updateFixture(transaction, fixture.id, { scheduledAt: scheduledAt ?? fixture.scheduledAt });
  }
}

/** Returns the id of the fixture's match, which it creates on first use. `details` apply until kick-off. */
export function openFixture(context: AppContext, target: Target, details: FixtureMatchDetails): Promise<string> {
  return changeFixture(context, target, async change => {
    const match = (await lockOpenedMatch(change)) ?? (await createFixtureMatch(change));
    await applyMatchDetails(change, match, details);
    return match.id;
  });
}

/**
 * Stores a match that a phone opened without a connection. It replaces a match that was opened for the same user
 * meanwhile and has no recording device, and keeps that match's line-ups and venue. Idempotent by `input.id`.
 */
export function storeOfflineMatch(context: AppContext, target: Target, input: OfflineFixtureMatch): Promise<void> {
  return changeFixture(context, target, async change => {
    const { transaction, fixture, userId } = change;
    if ((await findMatch(transaction, input.id))?.creatorId === userId) {
      return;
    }
    const openedMatch = await lockOpenedMatch(change);
    requireSides(fixture, input);
    const isReplaceable =
      openedMatch?.status === 'scheduled' && openedMatch.recorderId === userId && openedMatch.recorderDeviceId === null;
    if (openedMatch && !isReplaceable) {
      throw new ConflictError('FIXTURE_ALREADY_OPENED', `Another device records fixture ${fixture.id}`);
    }
    let match = await createFixtureMatch(change, { id: input.id, deviceId: input.deviceId, recorderId: userId });
    if (openedMatch) {
      const { lineups, venue } = openedMatch;
      match = await updateMatch(transaction, match, { ...toStateColumns({ ...match, lineups }), venue });
    }
    await applyMatchDetails(change, match, input);
  });
}
