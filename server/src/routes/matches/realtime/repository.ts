import { sql } from 'kysely';
import type { Database } from '../../../database/database';
import { prepareQuery, type Bind } from '../../../database/preparedQuery';
import { toShootout } from '../matchRecord';
import { toSnapshot, type MatchSnapshot } from './snapshot';

export interface ViewerCount {
  id: string;
  viewerCount: number;
}

const selectSnapshotRow = prepareQuery((database, bind: Bind<{ matchId: string }>) =>
  database
    .selectFrom('matches')
    .select(['matchVersion', 'detailsVersion', 'status', 'clockState', 'events', 'lastClientSeq', 'lastHeartbeatAt'])
    .select(['homeScore', 'awayScore', 'homeShootout', 'awayShootout'])
    .where('id', '=', bind('matchId'))
    .compile(),
);

export async function findSnapshot(database: Database, matchId: string): Promise<MatchSnapshot | undefined> {
  const [row] = await selectSnapshotRow(database, { matchId });
  return row && toSnapshot({ ...row, id: matchId, shootout: toShootout(row) });
}

/** Serialises the processes, so that each count includes every set that was stored before it. */
export async function lockViewerSets(transaction: Database): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtext('match_viewer_sets'))`.execute(transaction);
}

export async function upsertViewerSets(
  transaction: Database,
  processId: string,
  viewerSets: { matchId: string; userIds: string[] }[],
  lifetimeMs: number,
): Promise<void> {
  await sql`
    INSERT INTO match_viewer_sets (match_id, process_id, user_ids, expires_at)
    SELECT "matchId", ${processId}, "userIds", now() + ${lifetimeMs} * interval '1 millisecond'
    FROM json_to_recordset(${JSON.stringify(viewerSets)}) AS sets ("matchId" uuid, "userIds" uuid[])
    ON CONFLICT (match_id, process_id) DO UPDATE SET user_ids = excluded.user_ids, expires_at = excluded.expires_at
  `.execute(transaction);
}

/** Deletes the empty sets and those of stopped processes, and returns their match ids. */
export async function deleteUnusedViewerSets(transaction: Database): Promise<string[]> {
  const { rows } = await sql<{ matchId: string }>`
    DELETE FROM match_viewer_sets WHERE user_ids = '{}' OR expires_at < now() RETURNING match_id`.execute(transaction);
  return rows.map(row => row.matchId);
}

/** Counts and stores each match's distinct viewers over all processes. The recorder is not a viewer. */
export async function recountViewers(transaction: Database, matchIds: string[]): Promise<ViewerCount[]> {
  const { rows } = await sql<ViewerCount>`
    WITH counts AS (
      SELECT id, (
        SELECT count(DISTINCT user_id) FROM match_viewer_sets, unnest(user_ids) AS user_id
        WHERE match_id = matches.id AND user_id <> matches.recorder_id
      ) AS viewer_count
      FROM matches WHERE id = ANY(${matchIds})
    ), stored AS (
      INSERT INTO match_viewer_counts SELECT id, viewer_count FROM counts WHERE viewer_count > 0
      ON CONFLICT (match_id) DO UPDATE SET viewer_count = excluded.viewer_count
    ), deleted AS (
      DELETE FROM match_viewer_counts
      WHERE match_id = ANY(${matchIds}) AND match_id NOT IN (SELECT id FROM counts WHERE viewer_count > 0)
    )
    SELECT id, viewer_count FROM counts`.execute(transaction);
  return rows;
}
