/** What one finished match contributed to one player. */
export interface PlayerMatchRecord {
  /** Needed only for a badge's `earningMatchId`. */
  matchId?: string;
  outcome: 'win' | 'draw' | 'loss';
  goals: number;
  /** True only for a clean sheet kept as GK or DEF. */
  cleanSheet: boolean;
  /** Null for an unrated match. */
  ratingChange: number | null;
}

/**
 * Returns the rating after each match of `history`, oldest first. The values derive from `currentRating`, because
 * correcting an old match shifts every later rating without changing the later matches.
 */
export function computeRatingSeries(
  history: readonly Pick<PlayerMatchRecord, 'ratingChange'>[],
  currentRating: number,
): number[] {
  let rating = history.reduce((total, record) => total - (record.ratingChange ?? 0), currentRating);
  return history.map(record => (rating += record.ratingChange ?? 0));
}
