import type { RankingScope } from '@rondo/football-rules/ranking';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import { listBadgeRows } from '../badges/repository';
import {
  buildPositionCondition,
  buildRank,
  buildScopeCondition,
  getRanks,
  readSnapshot,
  selectRanks,
  type ScopeOwner,
} from '../rankings/ranks';
import { getRankedPlayer } from '../rankings/service';
import { findMatchResult, type MatchResultRow } from './repository';
import type { MatchProgress } from './schemas';

/** The rank that the player would have now if everyone in the match stood where they did before it. */
function buildRankBefore(scope: RankingScope, player: ScopeOwner, result: MatchResultRow): RawBuilder<number> {
  const position = { rating: result.ratingBefore, ratingSequence: result.ratingSequenceBefore };
  return sql<number>`${buildRank(scope, player, position)} + (
    SELECT
      count(*) FILTER (WHERE (-rating_before, rating_sequence_before) < (${-position.rating}, ${position.ratingSequence}))
      - count(*) FILTER (WHERE ${buildPositionCondition('above', position)})
    FROM match_results JOIN users ON users.id = match_results.user_id
    WHERE match_id = ${result.matchId} AND ${buildScopeCondition(scope, player)}
  )`;
}

/** Returns what one match did to the ranks and badges of `userId`. A match without their result did nothing. */
export function getMatchProgress(database: Database, matchId: string, userId: string): Promise<MatchProgress> {
  return readSnapshot(database, async snapshot => {
    const player = await getRankedPlayer(snapshot, userId);
    const result = await findMatchResult(snapshot, matchId, userId);
    const badges = await listBadgeRows(snapshot, [userId]);
    const earnedBadgeKinds = badges.filter(badge => badge.matchId === matchId).map(badge => badge.kind);

    if (!result || result.ratingChange === null || result.ratingBefore + result.ratingChange !== player.rating) {
      return { ranks: null, earnedBadgeKinds };
    }
    const before = await selectRanks(snapshot, scope => buildRankBefore(scope, player, result));
    return { ranks: { before, after: await getRanks(snapshot, player) }, earnedBadgeKinds };
  });
}
