import { findParticipant } from '@rondo/football-rules/lineup';
import { computePlayerStatistics, type MatchState } from '@rondo/football-rules/match';
import { getPersonKey } from '@rondo/football-rules/team';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Scorer } from './schemas';

const SCORER_LIMIT = 50;

/** Stores who has scored or assisted in `match`. An anonymous guest is not the same person twice, so is left out. */
export async function replaceScorers(transaction: Database, fixtureId: string, match: MatchState): Promise<void> {
  await transaction.deleteFrom('fixtureScorers').where('fixtureId', '=', fixtureId).execute();
  if (match.status === 'abandoned') {
    return;
  }
  const rows = computePlayerStatistics(match).flatMap(({ participantId, userId, side, goals, assists }) => {
    const guestName = userId === null ? (findParticipant(match.lineups, participantId)?.guestName ?? null) : null;
    const isNamed = userId !== null || guestName !== null;
    return isNamed && goals + assists > 0 ? [{ fixtureId, side, userId, guestName, goals, assists }] : [];
  });
  if (rows.length > 0) {
    await transaction.insertInto('fixtureScorers').values(rows).execute();
  }
}

/** Adds up the rows of a guest whose name is spelt in several ways, under the first spelling. */
function mergeGuestRows(rows: Scorer[]): Scorer[] {
  const scorers = new Map<string, Scorer>();
  for (const row of rows) {
    const key = `${row.entrantId}:${getPersonKey({ userId: row.userId, guestName: row.name })}`;
    const scorer = scorers.get(key) ?? { ...row, goals: 0, assists: 0 };
    scorers.set(key, { ...scorer, goals: scorer.goals + row.goals, assists: scorer.assists + row.assists });
  }
  return [...scorers.values()];
}

/** Returns the leading scorers of live and played fixtures. A guest is identified by team and name. */
export async function listScorerRows(database: Database, tournamentId: string): Promise<Scorer[]> {
  const { rows } = await sql<Scorer>`
    SELECT
      CASE side WHEN 'home' THEN home_entrant_id ELSE away_entrant_id END AS entrant_id,
      users.id AS user_id,
      coalesce(guest_name, CASE WHEN users.deleted_at IS NULL THEN users.display_name END) AS name,
      users.photo_url, sum(goals) AS goals, sum(assists) AS assists
    FROM fixtures
    -- OFFSET keeps the planner from scanning every tournament's scorers.
    CROSS JOIN LATERAL (SELECT * FROM fixture_scorers WHERE fixture_id = fixtures.id OFFSET 0) AS fixture_scorers
    LEFT JOIN users ON users.id = fixture_scorers.user_id
    WHERE tournament_id = ${tournamentId} AND (outcome IS NULL OR outcome = 'played')
    GROUP BY entrant_id, users.id, guest_name
    ORDER BY name`.execute(database);
  return mergeGuestRows(rows)
    .filter(scorer => scorer.goals > 0)
    .sort((first, second) => second.goals - first.goals || second.assists - first.assists)
    .slice(0, SCORER_LIMIT);
}
