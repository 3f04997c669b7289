import type { Lineups, MatchFormat } from '@rondo/football-rules/lineup';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { PlayerRating } from '../../prediction/predictOutcome';
import type { MatchRecord } from '../matches/matchRecord';

export type FinishedMatchRow = Pick<
  MatchRecord,
  | 'startsAt'
  | 'format'
  | 'halfMinutes'
  | 'homeTeamId'
  | 'awayTeamId'
  | 'tournamentFixtureId'
  | 'lineups'
  | 'homeScore'
  | 'awayScore'
>;

const MATCH_COUNT_PER_SUBJECT = 60;
const MAX_MATCH_COUNT = 1000;

export async function findPlayerRatings(database: Database, userIds: string[]): Promise<Map<string, PlayerRating>> {
  const { rows } = await sql<PlayerRating & { id: string }>`
    SELECT id, rating, (SELECT count(rating_change) FROM match_results WHERE user_id = users.id) AS rated_match_count
    FROM users WHERE id = ANY(${userIds})`.execute(database);
  return new Map(rows.map(row => [row.id, row]));
}

function isRecentMatchOf(subjectIds: string[]): RawBuilder<boolean> {
  return sql`status = 'finished' AND id IN (
    SELECT listing.match_id
    FROM unnest(${subjectIds}::uuid[]) AS subject (id), LATERAL (
      SELECT match_id FROM match_listings
      WHERE subject_id = subject.id AND phase = 'ended'
      ORDER BY starts_at DESC LIMIT ${MATCH_COUNT_PER_SUBJECT}
    ) AS listing
  )`;
}

/** Returns the teams in the latest finished matches of the players and teams in `subjectIds`. */
export async function listRecentTeamIds(database: Database, subjectIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ teamId: string }>`
    SELECT DISTINCT team_id FROM matches, unnest(ARRAY[home_team_id, away_team_id]) AS team_id
    WHERE team_id IS NOT NULL AND ${isRecentMatchOf(subjectIds)}`.execute(database);
  return rows.map(row => row.teamId);
}

/** Returns the latest finished matches of each of the players and teams in `subjectIds`, oldest first. */
export async function listRecentMatches(database: Database, subjectIds: string[]): Promise<FinishedMatchRow[]> {
  const matches = await database
    .selectFrom('matches')
    .select(['startsAt', 'halfMinutes', 'homeTeamId', 'awayTeamId', 'tournamentFixtureId', 'homeScore', 'awayScore'])
    .select([sql<MatchFormat>`format`.as('format'), sql<Lineups>`lineups`.as('lineups')])
    .where(isRecentMatchOf(subjectIds))
    .orderBy('startsAt', 'desc')
    .orderBy('id', 'desc')
    .limit(MAX_MATCH_COUNT)
    .execute();
  return matches.reverse();
}
