import type { PlayerMatchRecord } from '@rondo/football-rules/badge';
import type { Lineups, MatchFormat } from '@rondo/football-rules/lineup';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { MatchRecord } from '../matches/matchRecord';

export interface PlayerResult extends PlayerMatchRecord {
  assists: number;
  opponentTeamId: string | null;
}

export interface PlayerProfile {
  rating: number;
  /** Every finished match, newest first. */
  history: PlayerResult[];
}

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

export async function findPlayerProfiles(database: Database, userIds: string[]): Promise<Map<string, PlayerProfile>> {
  const [users, results] = await Promise.all([
    database
      .selectFrom('users')
      .select(['id', 'rating'])
      .where(sql<boolean>`id = ANY(${userIds})`)
      .execute(),
    database
      .selectFrom('matchResults')
      .innerJoin('matches', 'matches.id', 'matchResults.matchId')
      .select(['userId', 'matchId', 'outcome', 'goals', 'assists', 'cleanSheet', 'ratingChange'])
      .select(sql<string | null>`CASE side WHEN 'home' THEN away_team_id ELSE home_team_id END`.as('opponentTeamId'))
      .where(sql<boolean>`user_id = ANY(${userIds})`)
      .orderBy('playedAt', 'desc')
      .orderBy('matchId', 'desc')
      .execute(),
  ]);
  const profiles = new Map(users.map(({ id, rating }): [string, PlayerProfile] => [id, { rating, history: [] }]));
  results.forEach(result => profiles.get(result.userId)?.history.push(result));
  return profiles;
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
