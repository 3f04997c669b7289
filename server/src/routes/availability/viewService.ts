import { getFirstName } from '@rondo/football-rules/team';
import { addMilliseconds, HOUR_MS } from '@rondo/football-rules/time';
import { sql } from 'kysely';
import { z } from 'zod';
import type { AppContext } from '../../context';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor, type Page } from '../../database/pagination';
import { idSchema } from '../../http/schemas';
import { findMatch } from '../matches/repository';
import { matchTimeSchema } from '../matches/schemas';
import { findMatchSummaries } from '../matches/summaries';
import { createNotInvitedError, listInviteeIds } from './invitationList';
import { findAvailability, listInvitations } from './repository';
import type { Availability, Game, GameListQuery } from './schemas';
import { hasVisibleAvailability, isOpenTo } from './visibility';

// A match stays listed for this long after a kick-off time that has passed without a kick-off.
const LATE_KICK_OFF_MS = HOUR_MS;

const cursorSchema = z.tuple([matchTimeSchema, idSchema]);

type GameRow = Omit<Game, 'match'> & { id: string; scheduledAt: Date };

export async function canSeeAvailability(database: Database, matchId: string, userId: string): Promise<boolean> {
  const query = database.selectFrom('matches').select('id').where('id', '=', matchId);
  return (await query.where(hasVisibleAvailability(userId)).executeTakeFirst()) !== undefined;
}

/** Someone who is only considering an open spot sees just the players who are in or waiting, and guests' first names. */
export async function getAvailability(
  { database }: AppContext,
  matchId: string,
  userId: string,
): Promise<Availability> {
  const availability = await findAvailability(database, matchId);
  if (!availability || !(await canSeeAvailability(database, matchId, userId))) {
    throw createNotInvitedError(matchId);
  }
  const match = await findMatch(database, matchId);
  const invitations = await listInvitations(database, matchId);
  const isInvolved = match?.recorderId === userId || listInviteeIds(invitations).includes(userId);
  return {
    playerLimit: availability.playerLimit,
    isOpen: availability.openCityKey !== null,
    invitations: isInvolved
      ? invitations
      : invitations
          .filter(({ status }) => status === 'in' || status === 'waiting')
          .map(row => (row.guestName === null ? row : { ...row, name: getFirstName(row.guestName) })),
  };
}

/**
 * Lists upcoming matches, soonest first, in two queries. `invited` leaves out those that the user has answered and
 * already has among their matches. `open` leaves out those that are full, unless the user has joined.
 */
export async function listGames(
  { database, clock }: AppContext,
  userId: string,
  { scope, cursor, limit }: GameListQuery,
): Promise<Page<Game>> {
  const after = decodeCursor(cursor, cursorSchema);
  const scopeCondition =
    scope === 'open'
      ? sql`${isOpenTo(userId)} AND recorder_id <> ${userId}`
      : sql`matches.id = ANY(ARRAY(
          SELECT match_id FROM match_invitations AS own WHERE user_id = ${userId} AND (
            status = 'invited'
            OR NOT EXISTS (SELECT FROM match_listings WHERE match_id = own.match_id AND subject_id = ${userId})
          )
        ))`;
  // The games are sorted first, so that the invitations of only one page are read.
  const { rows } = await sql<GameRow>`
    SELECT id, scheduled_at, venue, player_limit, in_count, own_status,
      (SELECT display_name FROM users WHERE id = recorder_id) AS organiser_name
    FROM (
      SELECT matches.id, scheduled_at, venue, recorder_id, player_limit
      FROM match_availability
      JOIN matches ON matches.id = match_availability.match_id
      WHERE matches.status = 'scheduled' AND scheduled_at > ${addMilliseconds(clock.now(), -LATE_KICK_OFF_MS)}
        AND ${scopeCondition}
        AND ${after ? sql`(scheduled_at, matches.id) > (${after[0]}, ${after[1]})` : sql`true`}
      ORDER BY scheduled_at, matches.id
    ) AS games
    CROSS JOIN LATERAL (
      SELECT count(*) FILTER (WHERE status = 'in') AS in_count, min(status) FILTER (WHERE user_id = ${userId}) AS own_status
      FROM match_invitations WHERE match_id = games.id
    ) AS counts
    WHERE in_count < player_limit OR own_status IS NOT NULL
    ORDER BY scheduled_at, id
    LIMIT ${limit + 1}`.execute(database);

  const { items, nextCursor } = buildPage(rows, limit, row => [row.scheduledAt, row.id]);
  const matchIds = items.map(row => row.id);
  const summaries = await findMatchSummaries(database, matchIds, userId);
  const games = items.flatMap(row => {
    const match = summaries.get(row.id);
    return match ? [{ ...row, match }] : [];
  });
  return { items: games, nextCursor };
}
