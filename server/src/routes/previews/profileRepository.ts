import type { PlayerMatchRecord } from '@rondo/football-rules/badge';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

export interface PlayerResult extends PlayerMatchRecord {
  assists: number;
  /** Whether the match was against the team that the player meets next. */
  isAgainstOpponent: boolean;
}

export interface PlayerProfile {
  rating: number;
  /** Every finished match, newest first. */
  history: PlayerResult[];
}

/** A player's history as parallel arrays, which cost a fraction of one row per match. */
interface ProfileRow {
  id: string;
  rating: number;
  outcomes: PlayerResult['outcome'][] | null;
  goalCounts: number[];
  assistCounts: number[];
  cleanSheetFlags: boolean[];
  ratingChanges: (number | null)[];
  opponentFlags: boolean[];
}

function toProfile(row: ProfileRow): PlayerProfile {
  const history = (row.outcomes ?? []).map((outcome, index) => ({
    outcome,
    goals: row.goalCounts[index] ?? 0,
    assists: row.assistCounts[index] ?? 0,
    cleanSheet: row.cleanSheetFlags[index] ?? false,
    ratingChange: row.ratingChanges[index] ?? null,
    isAgainstOpponent: row.opponentFlags[index] ?? false,
  }));
  return { rating: row.rating, history };
}

/** Returns the profiles by user id. `opponentTeamId` is the team that these players meet next. */
export async function findPlayerProfiles(
  database: Database,
  userIds: string[],
  opponentTeamId: string | null,
): Promise<Map<string, PlayerProfile>> {
  const { rows } = await sql<ProfileRow>`
    SELECT id, rating, history.* FROM users, LATERAL (
      SELECT
        to_json(array_agg(outcome)) AS outcomes,
        to_json(array_agg(goals)) AS goal_counts,
        to_json(array_agg(assists)) AS assist_counts,
        to_json(array_agg(clean_sheet)) AS clean_sheet_flags,
        to_json(array_agg(rating_change)) AS rating_changes,
        to_json(array_agg(CASE side
          WHEN 'home' THEN match_id IN (SELECT id FROM matches WHERE away_team_id = ${opponentTeamId})
          ELSE match_id IN (SELECT id FROM matches WHERE home_team_id = ${opponentTeamId})
        END)) AS opponent_flags
      FROM (SELECT * FROM match_results WHERE user_id = users.id ORDER BY played_at DESC, match_id DESC) AS results
    ) AS history
    WHERE id = ANY(${userIds})`.execute(database);
  return new Map(rows.map(row => [row.id, toProfile(row)]));
}
