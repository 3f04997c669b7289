import type { Database } from '../../database/database';
import { findUnreadTexts } from '../chats/repository';
import { findCirclePlayers } from '../circle/players';
import { findMatchSummaries } from '../matches/summaries';
import { findTeamSummaries } from '../teams/summaries';
import type { NotificationPayload } from './payload';
import type { NotificationRow } from './repository';
import type { Notification } from './schemas';

async function findTournaments(database: Database, ids: string[]): Promise<Map<string, { id: string; name: string }>> {
  const tournaments = await database
    .selectFrom('tournaments')
    .select(['id', 'name'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(ids))))
    .execute();
  return new Map(tournaments.map(tournament => [tournament.id, tournament]));
}

/** False when a subject has been deleted, or the event has been undone. */
function isCurrent({ kind, matchId, teamId, tournamentId }: NotificationPayload, notification: Notification): boolean {
  const { actor, match, team, tournament, messageText } = notification;
  if ((matchId && !match) || (teamId && !team) || (tournamentId && !tournament)) {
    return false;
  }
  switch (kind) {
    case 'message':
      return messageText !== undefined;
    case 'match_invitation':
    case 'spot_opened':
      return match?.status === 'scheduled' && actor !== undefined;
    case 'guest_claim_requested':
    case 'connection_accepted':
      return actor !== undefined;
    case 'kick_off':
      return match?.status !== 'scheduled';
    case 'result':
      return match?.status === 'finished';
    default:
      return true;
  }
}

/** Replaces the ids in one user's notifications with current names, in five queries, and omits the outdated ones. */
export async function resolveNotifications(
  database: Database,
  userId: string,
  rows: NotificationRow[],
): Promise<Notification[]> {
  const listIds = (subject: 'actorId' | 'matchId' | 'teamId' | 'tournamentId'): string[] =>
    rows.flatMap(row => row.payload[subject] ?? []);
  const actors = await findCirclePlayers(database, userId, listIds('actorId'));
  const matches = await findMatchSummaries(database, listIds('matchId'), userId);
  const teams = await findTeamSummaries(database, listIds('teamId'));
  const tournaments = await findTournaments(database, listIds('tournamentId'));
  const messageTexts = await findUnreadTexts(database, userId, listIds('actorId'));

  return rows.flatMap(({ id, payload, createdAt, readAt }) => {
    const { kind, badgeKind, kickOffAt, actorId = '', matchId = '', teamId = '', tournamentId = '' } = payload;
    const notification: Notification = {
      id,
      kind,
      badgeKind,
      kickOffAt,
      createdAt: createdAt.toISOString(),
      isRead: readAt !== null,
      actor: actors.get(actorId),
      match: matches.get(matchId),
      team: teams.get(teamId),
      tournament: tournaments.get(tournamentId),
      messageText: kind === 'message' ? messageTexts.get(actorId) : undefined,
    };
    return isCurrent(payload, notification) ? [notification] : [];
  });
}
