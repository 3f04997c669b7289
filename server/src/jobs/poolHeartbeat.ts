import { SECOND_MS } from '@rondo/football-rules/time';
import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../context';
import type { Database } from '../database/database';

// graphile-worker keeps the jobs of a dead worker pool locked for 4 hours, unless `force_unlock_workers` names the pool.

const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const HEARTBEAT_TIMEOUT_SECONDS = 30;

export async function recordHeartbeat(database: Database, poolId: string): Promise<void> {
  await sql`
    INSERT INTO job_worker_pools (id, last_heartbeat_at) VALUES (${poolId}, now())
    ON CONFLICT (id) DO UPDATE SET last_heartbeat_at = now()`.execute(database);
}

/** Makes the jobs and queues of every pool whose heartbeat has timed out available again. */
export async function unlockExpiredPools(database: Database): Promise<void> {
  await sql`
    WITH expired_pools AS (
      DELETE FROM job_worker_pools
      WHERE last_heartbeat_at < now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})
      RETURNING id
    )
    SELECT graphile_worker.force_unlock_workers(array_agg(id)) FROM expired_pools HAVING count(*) > 0`.execute(
    database,
  );
}

/** Marks the pool as alive, and recovers the jobs of dead pools, until `signal` aborts. Never rejects. */
export async function runHeartbeat(
  { database, logger }: AppContext,
  poolId: string,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await recordHeartbeat(database, poolId);
      await unlockExpiredPools(database);
    } catch (err) {
      logger.warn({ err, poolId }, 'Job worker heartbeat failed');
    }
    // The timer rejects only when `signal` aborts.
    await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal }).catch(() => undefined);
  }
}
