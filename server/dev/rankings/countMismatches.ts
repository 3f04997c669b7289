import { sql } from 'kysely';
import type { Database } from '../../src/database/database';

/** Returns the number of buckets whose stored count, deltas included, differs from a full recount of `users`. */
export async function countMismatchedBuckets(database: Database): Promise<number> {
  const { rows } = await sql<{ bucketCount: number }>`
    SELECT count(*) AS bucket_count FROM (
      SELECT FROM (
        SELECT * FROM ranking_buckets
        UNION ALL
        SELECT bucket.*, -1
        FROM users, unnest(ARRAY['global', 'country:' || country, 'city:' || city_key]) AS scope,
          LATERAL (VALUES
            (scope, rating, CASE WHEN rating = 1000 THEN rating_sequence / 16384 ELSE 0 END),
            ('bands:' || scope, rating - ((rating - 1000) % 32 + 32) % 32, 0)
          ) AS bucket
        WHERE deleted_at IS NULL AND suspended_at IS NULL
        UNION ALL
        SELECT 'slices:global', rating, rating_sequence / CASE WHEN rating = 1000 THEN 512 ELSE 32768 END, -1
        FROM users WHERE deleted_at IS NULL AND suspended_at IS NULL
      ) AS differences
      GROUP BY ranking_scope, rating, sequence_bucket HAVING sum(player_count) <> 0
    ) AS mismatches`.execute(database);
  return rows[0]?.bucketCount ?? 0;
}
