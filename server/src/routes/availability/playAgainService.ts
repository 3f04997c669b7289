import { getFormationSlots, listParticipants } from '@rondo/football-rules/lineup';
import { getPersonKey } from '@rondo/football-rules/team';
import { getPlayerLimitRange, MAX_INVITATION_COUNT } from '@rondo/football-rules/weeklyGame';
import { randomUUID } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { ForbiddenError } from '../../http/errors';
import type { MatchRecord } from '../matches/matchRecord';
import { findPermissions } from '../matches/permissions';
import { lockMatch } from '../matches/repository';
import { createMatch } from '../matches/service';
import { enqueueNotification } from '../notifications/enqueue';
import { findUnlistableUserIds } from '../safety/blocks';
import { listInviteeIds, settleInvitations } from './invitationList';
import * as repository from './repository';
import type { NextMatch } from './schemas';
import { hasVisibleAvailability } from './visibility';

async function findNextMatchId(database: Database, matchId: string, userId: string): Promise<string | undefined> {
  const nextMatch = await database
    .selectFrom('matchAvailability as next')
    .innerJoin('matches', 'matches.id', 'next.matchId')
    .select('matches.id')
    .where('next.previousMatchId', '=', matchId)
    .where('matches.status', 'not in', ['finished', 'abandoned'])
    .where(hasVisibleAvailability(userId))
    .executeTakeFirst();
  return nextMatch?.id;
}

/** Those who played, then the rest of the invitation list. The organiser and the guests who played queue for a spot. */
async function listRegulars(
  database: Database,
  match: MatchRecord,
  organiserId: string,
): Promise<repository.NewInvitation[]> {
  const players = listParticipants(match.lineups).map(({ userId, guestName, side, slot }): repository.NewInvitation => {
    const formationSlot = getFormationSlots(match.lineups[side]?.formation ?? '').find(other => other.slot === slot);
    return userId === null
      ? { guestName, guestPosition: formationSlot?.position, status: 'waiting' }
      : { userId, status: userId === organiserId ? 'waiting' : 'invited' };
  });
  const invitees = (await repository.listInvitations(database, match.id)).map(({ userId, guestName, position }) =>
    userId === null ? { guestName, guestPosition: position } : { userId },
  );
  const candidates: repository.NewInvitation[] = [...players, ...invitees];
  const unlistableIds = await findUnlistableUserIds(database, organiserId, listInviteeIds(candidates));

  const regulars = new Map<string, repository.NewInvitation>();
  for (const candidate of candidates) {
    const key = getPersonKey({ userId: candidate.userId ?? null, guestName: candidate.guestName ?? null });
    if (key && !regulars.has(key) && !unlistableIds.has(key)) {
      regulars.set(key, candidate);
    }
  }
  return [...regulars.values()].slice(0, MAX_INVITATION_COUNT);
}

/**
 * Schedules a match with the same format, venue, sides and people, which the user organises. When one of its players
 * has already done so, it returns that match instead.
 */
export function playAgain(
  { database, clock }: AppContext,
  previousMatchId: string,
  actorId: string,
  scheduledAt: string,
): Promise<NextMatch> {
  return database.transaction().execute(async transaction => {
    const now = clock.now();
    const previous = await lockMatch(transaction, previousMatchId);
    if (!(await findPermissions(transaction, previous, { userId: actorId }, now)).canSeePrivateDetails) {
      throw new ForbiddenError('PLAY_AGAIN_FORBIDDEN', `User ${actorId} took no part in match ${previousMatchId}`);
    }
    const existingId = await findNextMatchId(transaction, previousMatchId, actorId);
    if (existingId) {
      return { matchId: existingId, isNew: false };
    }

    const { format, halfMinutes, venue, lineups } = previous;
    const matchId = randomUUID();
    const home = { teamId: previous.homeTeamId, name: previous.homeName, colours: previous.homeColours };
    const away = { teamId: previous.awayTeamId, name: previous.awayName, colours: previous.awayColours };
    const details = { format, halfMinutes, venue, scheduledAt, home, away };
    const match = await createMatch(transaction, { ...details, id: matchId, creatorId: actorId }, now);

    const previousLimit = (await repository.findAvailability(transaction, previousMatchId))?.playerLimit;
    const defaultLimit = Math.max(2 * format, listParticipants(lineups).length);
    const playerLimit = Math.min(previousLimit ?? defaultLimit, getPlayerLimitRange(format).max);
    const regulars = await listRegulars(transaction, previous, actorId);
    await repository.insertMissingAvailability(transaction, { matchId, previousMatchId, playerLimit });
    await repository.insertInvitations(transaction, matchId, regulars);
    await settleInvitations(transaction, match, now);
    const invitation = { kind: 'match_invitation', matchId, actorId } as const;
    await enqueueNotification(transaction, listInviteeIds(regulars), invitation, now);
    return { matchId, isNew: true };
  });
}
