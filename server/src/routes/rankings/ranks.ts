import { RANKING_SCOPES, type RankingScope } from '@rondo/football-rules/ranking';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { prepareQuery, type Bind } from '../../database/preparedQuery';
import { isConnectedTo } from '../circle/players';
import type { Ranks } from './schemas';

/** A point in the ranking order: rating descending, then attainment sequence ascending. */
export interface RankingPosition {
  rating: number;
  ratingSequence: number;
}

/** The player whose country, city and connections define the scopes. */
export interface ScopeOwner {
  id: string;
  country: string;
  cityKey: string;
}

/** Below every player, so its rank is one more than the number of players. */
export const BOTTOM_POSITION: RankingPosition = { rating: -1_000_000, ratingSequence: 0 };

/** The predicate of the ranking indexes. */
export const IS_RANKED = sql<SqlBool>`(users.deleted_at IS NULL AND users.suspended_at IS NULL)`;

export function buildScopeCondition(scope: RankingScope, owner: ScopeOwner): RawBuilder<SqlBool> {
  const conditions = {
    global: sql`true`,
    country: sql`users.country = ${owner.country}`,
    city: sql`users.city_key = ${owner.cityKey}`,
    friends: sql`(${isConnectedTo(owner.id)} OR users.id = ${owner.id})`,
  };
  return sql<SqlBool>`(${IS_RANKED} AND ${conditions[scope]})`;
}

export function buildPositionCondition(direction: 'above' | 'below', position: RankingPosition): RawBuilder<SqlBool> {
  const operator = direction === 'above' ? sql`<` : sql`>`;
  return sql<SqlBool>`(-users.rating, users.rating_sequence) ${operator} (${-position.rating}, ${position.ratingSequence})`;
}

function getScopeKey(scope: Exclude<RankingScope, 'friends'>, owner: ScopeOwner): string {
  return { global: 'global', country: `country:${owner.country}`, city: `city:${owner.cityKey}` }[scope];
}

/** Friends are few and are counted directly. The other scopes sum the bucket counts. */
export function buildRank(scope: RankingScope, owner: ScopeOwner, position: RankingPosition): RawBuilder<number> {
  if (scope === 'friends') {
    return sql<number>`(
      SELECT 1 + count(*) FROM users
      WHERE ${buildScopeCondition(scope, owner)} AND ${buildPositionCondition('above', position)}
    )`;
  }
  return sql<number>`get_rank(${getScopeKey(scope, owner)}, ${position.rating}, ${position.ratingSequence})`;
}

const selectBucketedRanks = prepareQuery(
  (database, bind: Bind<{ scopeKey: string; ratings: number[]; sequences: number[] }>) =>
    sql<{ rank: number }>`
      SELECT get_rank(${bind('scopeKey')}, unnest(${bind('ratings')}::integer[]), unnest(${bind('sequences')}::bigint[])) AS rank
    `.compile(database),
);

/** Returns the rank of each of `positions`, in one query. */
export async function listRanks(
  database: Database,
  scope: RankingScope,
  owner: ScopeOwner,
  positions: RankingPosition[],
): Promise<number[]> {
  if (scope === 'friends') {
    const ranks = sql<
      number[]
    >`json_build_array(${sql.join(positions.map(position => buildRank(scope, owner, position)))})`;
    return (await database.selectNoFrom(ranks.as('ranks')).executeTakeFirstOrThrow()).ranks;
  }
  const rows = await selectBucketedRanks(database, {
    scopeKey: getScopeKey(scope, owner),
    ratings: positions.map(position => position.rating),
    sequences: positions.map(position => position.ratingSequence),
  });
  return rows.map(row => row.rank);
}

export function selectRanks(
  database: Database,
  buildValue: (scope: RankingScope) => RawBuilder<number>,
): Promise<Ranks> {
  const columns = RANKING_SCOPES.map(scope => buildValue(scope).as(scope));
  return database.selectNoFrom(columns).executeTakeFirstOrThrow();
}

export function getRanks(database: Database, player: ScopeOwner & RankingPosition): Promise<Ranks> {
  return selectRanks(database, scope => buildRank(scope, player, player));
}

/** Runs `read` on one snapshot, so that a match finishing meanwhile cannot make ratings and ranks disagree. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
