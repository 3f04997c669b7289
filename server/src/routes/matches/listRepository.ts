import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { MatchPhase } from './schemas';

export interface ListPosition {
  startsAt: Date;
  matchId: string;
}

export interface ListingFilter {
  subjectIds: string[];
  phases: readonly MatchPhase[];
  from?: Date;
  to?: Date;
  /** Leaves out live matches whose last heartbeat is older. */
  minHeartbeatAt?: Date;
  order: 'asc' | 'desc';
  after?: ListPosition;
  limit: number;
}

function buildConditions({
  from,
  to,
  after,
  order,
}: Omit<ListingFilter, 'subjectIds' | 'phases'>): RawBuilder<unknown> {
  const conditions = [
    sql`true`,
    from && sql`starts_at >= ${from}`,
    to && sql`starts_at < ${to}`,
    after && sql`(starts_at, match_id) ${sql.raw(order === 'asc' ? '>' : '<')} (${after.startsAt}, ${after.matchId})`,
  ];
  return sql.join(
    conditions.filter(condition => condition !== undefined),
    sql` AND `,
  );
}

function buildOrdering({ order, limit }: Pick<ListingFilter, 'order' | 'limit'>): RawBuilder<unknown> {
  const direction = sql.raw(order === 'asc' ? 'ASC' : 'DESC');
  return sql`ORDER BY starts_at ${direction}, match_id ${direction} LIMIT ${limit}`;
}

/** Reads at most `limit` index entries per subject and phase, so the cost does not grow with anyone's history. */
export async function listSubjectMatches(database: Database, filter: ListingFilter): Promise<ListPosition[]> {
  const heartbeatCondition = filter.minHeartbeatAt
    ? sql`(SELECT last_heartbeat_at FROM matches WHERE id = match_id) >= ${filter.minHeartbeatAt}`
    : sql`true`;
  const { rows } = await sql<ListPosition>`
    SELECT DISTINCT starts_at, match_id
    FROM unnest(${filter.subjectIds}::uuid[]) AS subjects (id), unnest(${filter.phases}::match_phase[]) AS phases (name),
    LATERAL (
      SELECT starts_at, match_id FROM match_listings
      WHERE subject_id = subjects.id AND phase = phases.name AND ${buildConditions(filter)} AND ${heartbeatCondition}
      ${buildOrdering(filter)}
    ) AS listings
    ${buildOrdering(filter)}`.execute(database);
  return rows;
}

export async function listMatchesInProgress(
  database: Database,
  filter: Omit<ListingFilter, 'subjectIds' | 'phases'> & { minHeartbeatAt: Date },
): Promise<ListPosition[]> {
  const { rows } = await sql<ListPosition>`
    SELECT starts_at, match_id FROM (
      SELECT starts_at, id AS match_id FROM matches
      WHERE status IN ('live', 'halftime') AND last_heartbeat_at >= ${filter.minHeartbeatAt}
    ) AS live_matches
    WHERE ${buildConditions(filter)}
    ${buildOrdering(filter)}`.execute(database);
  return rows;
}

/** Returns the ids of the user, the user's teams and the user's connections. */
export async function listCircleSubjectIds(database: Database, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT team_id AS id FROM team_members WHERE user_id = ${userId}
    UNION ALL
    SELECT other_user_id FROM accepted_connections WHERE user_id = ${userId}`.execute(database);
  return [userId, ...rows.map(row => row.id)];
}
