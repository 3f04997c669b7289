import type { PlayerPosition } from '@rondo/football-rules/input';
import type { RankingScope } from '@rondo/football-rules/ranking';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import {
  BOTTOM_POSITION,
  buildPositionCondition,
  buildScopeCondition,
  IS_RANKED,
  listRanks,
  type RankingPosition,
  type ScopeOwner,
} from './ranks';

export interface RankedPlayer extends RankingPosition, ScopeOwner {
  displayName: string;
  photoUrl: string | null;
  position: PlayerPosition;
  cityName: string;
  lookingForGame: boolean;
  ratingTrend: number;
  team: { id: string; name: string } | null;
}

export interface RankingSlice {
  direction: 'above' | 'below';
  /** Exclusive. Without it, the slice starts at rank 1. */
  position?: RankingPosition;
  limit: number;
}

// A player in several teams is shown with the one that they joined first.
const MAIN_TEAM: RawBuilder<RankedPlayer['team']> = sql`(
  SELECT json_build_object('id', teams.id, 'name', teams.name)
  FROM team_members JOIN teams ON teams.id = team_members.team_id
  WHERE team_members.user_id = users.id ORDER BY team_members.joined_at, team_members.id LIMIT 1
)`;

const PLAYER_COLUMNS = [
  'id',
  'displayName',
  'photoUrl',
  'position',
  'country',
  'cityKey',
  'cityName',
  'lookingForGame',
  'rating',
  'ratingSequence',
  'ratingTrend',
  MAIN_TEAM.as('team'),
] as const;

/** Returns undefined for an unknown, deleted or suspended user. */
export function findRankedPlayer(database: Database, userId: string): Promise<RankedPlayer | undefined> {
  return database
    .selectFrom('users')
    .select(PLAYER_COLUMNS)
    .where('id', '=', userId)
    .where(IS_RANKED)
    .executeTakeFirst();
}

/** Returns the players next to `slice.position`, best first. */
export async function listRankedPlayers(
  database: Database,
  scope: RankingScope,
  owner: ScopeOwner,
  { direction, position, limit }: RankingSlice,
): Promise<RankedPlayer[]> {
  const order = direction === 'below' ? 'asc' : 'desc';
  const players = await database
    .selectFrom('users')
    .select(PLAYER_COLUMNS)
    .where(buildScopeCondition(scope, owner))
    .where(position ? buildPositionCondition(direction, position) : sql.lit(true))
    .orderBy(sql`-rating`, order)
    .orderBy('ratingSequence', order)
    .limit(limit)
    .execute();
  return direction === 'below' ? players : players.reverse();
}

export async function getPageRanks(
  database: Database,
  scope: RankingScope,
  viewer: RankedPlayer,
  firstPlayer: RankingPosition,
): Promise<{ ownRank: number; firstRank: number; playerCount: number }> {
  const positions = [viewer, firstPlayer, BOTTOM_POSITION];
  const [ownRank = 1, firstRank = 1, bottomRank = 1] = await listRanks(database, scope, viewer, positions);
  return { ownRank, firstRank, playerCount: bottomRank - 1 };
}
