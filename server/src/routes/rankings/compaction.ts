import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Moves the committed deltas into the counts, unless another run is doing so. A rank sums both, so none changes. */
export async function compactRankingCounts(database: Database): Promise<void> {
  await database.transaction().execute(async transaction => {
    // Concurrent runs would lock the same rows in different orders, and waiting would occupy the job worker.
    const { rows } = await sql<{ isLocked: boolean }>`
      SELECT pg_try_advisory_xact_lock(hashtext('compactRankingCounts')) AS is_locked`.execute(transaction);
    if (!rows[0]?.isLocked) {
      return;
    }
    await sql`
      WITH deltas AS (DELETE FROM ranking_count_deltas RETURNING *),
      totals AS (
        SELECT ranking_scope, rating, sequence_bucket, sum(player_count) AS player_count FROM deltas
        GROUP BY 1, 2, 3 HAVING sum(player_count) <> 0
      ),
      emptied AS (
        DELETE FROM ranking_counts AS counts USING totals
        WHERE (counts.ranking_scope, counts.rating, counts.sequence_bucket, -counts.player_count)
          = (totals.ranking_scope, totals.rating, totals.sequence_bucket, totals.player_count)
        RETURNING totals.*
      )
      INSERT INTO ranking_counts (SELECT * FROM totals EXCEPT SELECT * FROM emptied) ORDER BY 1, 2, 3
      ON CONFLICT (ranking_scope, rating, sequence_bucket)
      DO UPDATE SET player_count = ranking_counts.player_count + excluded.player_count`.execute(transaction);
  });
}
