import { shortenGuestNames, type TeamRole } from '@rondo/football-rules/team';
import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { hasVisibleAvailability } from '../availability/visibility';
import { createMatchNotFoundError } from './errors';
import { toMatchRecord } from './matchRecord';
import { getPermissions, type Requester } from './permissions';
import type { Match, MatchPlayer } from './schemas';
import { selectJoinedValues, toMatchSummary } from './summaries';

const selectPlayers = sql<MatchPlayer[]>`(
  SELECT json_agg(json_build_object(
    'userId', users.id,
    'displayName', CASE WHEN users.deleted_at IS NULL THEN users.display_name END,
    'photoUrl', users.photo_url
  ))
  FROM match_listings JOIN users ON users.id = match_listings.subject_id
  WHERE match_listings.match_id = matches.id
)`;

/** Returns the match as `requester` may see it, in one query. */
export async function getMatch({ database, clock }: AppContext, matchId: string, requester: Requester): Promise<Match> {
  const row = await database
    .selectFrom('matches')
    .selectAll()
    .select([
      selectJoinedValues(requester.userId).as('joined'),
      selectPlayers.as('players'),
      hasVisibleAvailability(requester.userId).as('hasAvailability'),
      sql<Record<string, TeamRole> | null>`(
        SELECT json_object_agg(team_id, role) FROM team_members
        WHERE user_id = ${requester.userId} AND team_id IN (matches.home_team_id, matches.away_team_id)
      )`.as('teamRoles'),
    ])
    .where('id', '=', matchId)
    .executeTakeFirst();
  if (!row) {
    throw createMatchNotFoundError(matchId);
  }

  const match = toMatchRecord(row);
  const permissions = getPermissions(match, requester, new Map(Object.entries(row.teamRoles ?? {})), clock.now());
  return {
    ...toMatchSummary(row, row.joined),
    detailsVersion: match.detailsVersion,
    requiresWinner: match.requiresWinner,
    hasAvailability: row.hasAvailability,
    venue: permissions.canSeePrivateDetails || row.hasAvailability ? match.venue : null,
    lineups: permissions.canSeePrivateDetails ? match.lineups : shortenGuestNames(match.lineups),
    events: match.events,
    players: row.players,
    recorder: {
      userId: match.recorderId,
      displayName: row.players.find(player => player.userId === match.recorderId)?.displayName ?? null,
      recorderEpoch: match.recorderEpoch,
      lastClientSeq: match.lastClientSeq,
    },
    permissions,
  };
}
