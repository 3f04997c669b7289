import { sql, type RawBuilder } from 'kysely';
import { hasBlockWith } from '../safety/blocks';

/** SQL condition over `matches` and `match_availability`: the user can take one of the match's open spots. */
export function isOpenTo(userId: string): RawBuilder<boolean> {
  return sql<boolean>`(
    matches.status = 'scheduled'
    AND match_availability.open_city_key = (SELECT city_key FROM users WHERE id = ${userId} AND looking_for_game)
    AND NOT ${hasBlockWith(userId, 'matches.recorder_id')}
    AND NOT EXISTS (SELECT FROM listing_bans WHERE recorder_id = matches.recorder_id AND user_id = ${userId})
  )`;
}

/** SQL condition over `matches`: the match has an invitation list that the user can see, and with it the venue. */
export function hasVisibleAvailability(userId: string): RawBuilder<boolean> {
  return sql<boolean>`EXISTS (
    SELECT FROM match_availability
    WHERE match_id = matches.id AND (
      matches.recorder_id = ${userId}
      OR EXISTS (SELECT FROM match_invitations WHERE match_id = matches.id AND user_id = ${userId})
      OR ${isOpenTo(userId)}
    )
  )`;
}
