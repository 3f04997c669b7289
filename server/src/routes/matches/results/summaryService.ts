import type { AppContext } from '../../../context';
import { createMatchNotFoundError } from '../errors';
import { findMatch } from '../repository';
import { listResults, type ResultRow } from './repository';
import { ratingBreakdownSchema, type FullTimeSummary, type MatchPlayerResult } from './schemas';

function toPlayerResult(row: ResultRow): MatchPlayerResult {
  const { userId, side, goals, assists, cleanSheet, ratingBefore } = row;
  const ratingAfter = ratingBefore + (row.ratingChange ?? 0);
  const breakdown = ratingBreakdownSchema.nullable().parse(row.breakdown);
  return { userId, side, goals, assists, cleanSheet, ratingBefore, ratingAfter, breakdown };
}

export async function getFullTimeSummary(
  { database }: AppContext,
  matchId: string,
  userId: string,
): Promise<FullTimeSummary> {
  const [match, results] = await Promise.all([findMatch(database, matchId), listResults(database, matchId)]);
  if (!match) {
    throw createMatchNotFoundError(matchId);
  }
  const ownResult = results.find(result => result.userId === userId);
  return {
    players: results
      .toSorted((a, b) => (b.ratingChange ?? 0) - (a.ratingChange ?? 0) || a.userId.localeCompare(b.userId))
      .map(toPlayerResult),
    viewer: ownResult ? toPlayerResult(ownResult) : null,
  };
}
