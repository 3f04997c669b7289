import { listUserIds } from '@rondo/football-rules/lineup';
import { isListedByStranger } from '@rondo/football-rules/social';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { MatchRecord } from '../matches/matchRecord';

interface RelationshipRow {
  userId: string;
  connectedAt: Date | null;
  joinedAt: Date | null;
  hasRepliedIn: boolean;
}

function listStartedUserIds(match: MatchRecord): string[] {
  return match.status === 'scheduled' ? [] : listUserIds(match.lineups);
}

async function findRelationships(
  database: Database,
  match: MatchRecord,
  recorderId: string,
  userIds: string[],
): Promise<RelationshipRow[]> {
  const homeUserIds = match.lineups.home?.participants.flatMap(participant => participant.userId ?? []) ?? [];
  const teamIds = userIds.map(userId => (homeUserIds.includes(userId) ? match.homeTeamId : match.awayTeamId));
  const { rows } = await sql<RelationshipRow>`
    SELECT user_id,
      (SELECT accepted_at FROM accepted_connections WHERE user_id = listed.user_id AND other_user_id = ${recorderId})
        AS connected_at,
      (SELECT joined_at FROM team_members WHERE team_id = listed.team_id AND user_id = listed.user_id) AS joined_at,
      EXISTS (
        SELECT FROM match_invitations
        WHERE match_id = ${match.id} AND user_id = listed.user_id AND status IN ('in', 'waiting') AND is_own_reply
      ) AS has_replied_in
    FROM unnest(${userIds}::uuid[], ${teamIds}::uuid[]) AS listed (user_id, team_id)`.execute(database);
  return rows;
}

/** Notes which of the players who enter the match with this change, at kick-off or later, are strangers to its author. */
export async function recordStrangerListings(
  transaction: Database,
  previousMatch: MatchRecord,
  match: MatchRecord,
  recorderId: string,
): Promise<void> {
  const previousIds = listStartedUserIds(previousMatch);
  const userIds = listStartedUserIds(match).filter(userId => userId !== recorderId && !previousIds.includes(userId));
  if (userIds.length === 0 || match.kickedOffAt === null) {
    return;
  }
  const kickedOffAt = match.kickedOffAt.getTime();
  const strangers = (await findRelationships(transaction, match, recorderId, userIds)).filter(
    ({ connectedAt, joinedAt, hasRepliedIn }) =>
      isListedByStranger({
        kickedOffAt,
        hasRepliedIn,
        connectedToRecorderAt: connectedAt?.getTime() ?? null,
        joinedSideTeamAt: joinedAt?.getTime() ?? null,
      }),
  );
  if (strangers.length > 0) {
    await transaction
      .insertInto('strangerListings')
      .values(strangers.map(({ userId }) => ({ matchId: match.id, userId, recorderId })))
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
