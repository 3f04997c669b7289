import type { Lineup, Lineups, Side } from '@rondo/football-rules/lineup';
import type { MatchEvent } from '@rondo/football-rules/match';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { listSubjectMatches } from '../matches/listRepository';

/** A finished match from one team's point of view. */
export interface TeamResult {
  matchId: string;
  side: Side;
  opponentTeamId: string | null;
  goalsFor: number;
  goalsAgainst: number;
}

export interface DetailedTeamResult extends TeamResult {
  lineups: Lineups;
  events: MatchEvent[];
}

const LINEUP_LOOKBACK_MATCH_COUNT = 20;

function selectBySide<Value>(homeValue: string, awayValue: string) {
  return sql<Value>`CASE WHEN home_team_id = subject_id THEN ${sql.raw(homeValue)} ELSE ${sql.raw(awayValue)} END`;
}

function selectTeamMatches(database: Database, teamId: string) {
  return database
    .selectFrom('matchListings as listing')
    .innerJoin('matches', 'matches.id', 'listing.matchId')
    .where('subjectId', '=', teamId)
    .orderBy('listing.startsAt', 'desc')
    .orderBy('listing.matchId', 'desc');
}

function selectTeamResults(database: Database, teamId: string) {
  return selectTeamMatches(database, teamId)
    .select([
      'matchId',
      selectBySide<Side>("'home'", "'away'").as('side'),
      selectBySide<string | null>('away_team_id', 'home_team_id').as('opponentTeamId'),
      selectBySide<number>('home_score', 'away_score').as('goalsFor'),
      selectBySide<number>('away_score', 'home_score').as('goalsAgainst'),
    ])
    .where('phase', '=', 'ended')
    .where('status', '=', 'finished');
}

/** Returns all of the team's finished matches, newest first. */
export function listTeamResults(database: Database, teamId: string): Promise<TeamResult[]> {
  return selectTeamResults(database, teamId).execute();
}

export function listDetailedTeamResults(
  database: Database,
  teamId: string,
  limit: number,
): Promise<DetailedTeamResult[]> {
  return selectTeamResults(database, teamId)
    .select([sql<Lineups>`lineups`.as('lineups'), sql<MatchEvent[]>`events`.as('events')])
    .limit(limit)
    .execute();
}

/** Returns the team's latest line-up among its last `LINEUP_LOOKBACK_MATCH_COUNT` matches that have kicked off. */
export async function findLastPlayedLineup(database: Database, teamId: string): Promise<Lineup | undefined> {
  const positions = await listSubjectMatches(database, {
    subjectIds: [teamId],
    phases: ['live', 'ended'],
    order: 'desc',
    limit: LINEUP_LOOKBACK_MATCH_COUNT,
  });
  const lineup = selectBySide<Lineup>("lineups -> 'home'", "lineups -> 'away'");
  const row = await selectTeamMatches(database, teamId)
    .select(lineup.as('lineup'))
    .where(sql<boolean>`match_id = ANY(${positions.map(position => position.matchId)})`)
    .where(sql<boolean>`json_typeof(${lineup}) = 'object'`)
    .limit(1)
    .executeTakeFirst();
  return row?.lineup;
}
