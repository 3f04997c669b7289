import { sql, type Insertable, type Selectable } from 'kysely';
import type { Database } from '../../../database/database';
import type { MatchRatingBaselines, MatchResults } from '../../../database/tables.generated';

export type ResultRow = Selectable<MatchResults>;
export type Baseline = Selectable<MatchRatingBaselines>;

export interface UserRating {
  userId: string;
  rating: number;
  ratingSequence: number;
}

export function listResults(database: Database, matchId: string): Promise<ResultRow[]> {
  return database.selectFrom('matchResults').selectAll().where('matchId', '=', matchId).execute();
}

export async function replaceResults(
  transaction: Database,
  matchId: string,
  rows: Insertable<MatchResults>[],
): Promise<void> {
  await transaction.deleteFrom('matchResults').where('matchId', '=', matchId).execute();
  if (rows.length > 0) {
    await transaction.insertInto('matchResults').values(rows).execute();
  }
}

/** Locks in id order, so that concurrent transactions with shared players cannot deadlock. */
export function lockUserRatings(transaction: Database, userIds: string[]): Promise<UserRating[]> {
  return transaction
    .selectFrom('users')
    .select(['id as userId', 'rating', 'ratingSequence'])
    .where(eb => eb('id', '=', eb.fn.any(eb.val(userIds))))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Stores the current rating of each locked user who has no baseline for the match yet. */
export async function insertMissingBaselines(transaction: Database, matchId: string, userIds: string[]): Promise<void> {
  await sql`
    INSERT INTO match_rating_baselines (match_id, user_id, rating_before, rating_sequence_before)
    SELECT ${matchId}, id, rating, rating_sequence FROM users WHERE id = ANY(${userIds})
    ON CONFLICT DO NOTHING`.execute(transaction);
}

export function listBaselines(database: Database, matchId: string): Promise<Baseline[]> {
  return database.selectFrom('matchRatingBaselines').selectAll().where('matchId', '=', matchId).execute();
}

export async function deleteBaselines(transaction: Database, matchId: string): Promise<void> {
  await transaction.deleteFrom('matchRatingBaselines').where('matchId', '=', matchId).execute();
}

export async function allocateRatingSequences(transaction: Database, count: number): Promise<number[]> {
  const { rows } = await sql<{ sequence: number }>`
    SELECT nextval('rating_attainment_sequence') AS sequence FROM generate_series(1, ${count})`.execute(transaction);
  return rows.map(row => row.sequence);
}

/** Call after `replaceResults`, because the trend is read from the stored results. */
export async function updateUserRatings(transaction: Database, ratings: UserRating[]): Promise<void> {
  await sql`
    UPDATE users SET
      rating = ratings.rating,
      rating_sequence = ratings.sequence,
      rating_trend = coalesce((
        SELECT rating_change FROM match_results
        WHERE user_id = users.id AND rating_change IS NOT NULL
        ORDER BY played_at DESC, match_id DESC LIMIT 1
      ), 0)
    FROM unnest(
      ${ratings.map(user => user.userId)}::uuid[],
      ${ratings.map(user => user.rating)}::integer[],
      ${ratings.map(user => user.ratingSequence)}::bigint[]
    ) AS ratings (user_id, rating, sequence)
    WHERE users.id = ratings.user_id`.execute(transaction);
}
