import { computeSum } from '@rondo/football-rules/arithmetic';
import { computeRatingSeries } from '@rondo/football-rules/badge';
import type { Database } from '../../database/database';
import { readSnapshot } from '../rankings/ranks';
import { getRankedPlayer } from '../rankings/service';
import { findBestAssistPartner, listMatchRecords, type PlayerHistoryEntry } from './repository';
import type { PlayerInsights } from './schemas';

const RATING_HISTORY_MATCH_COUNT = 20;
const RECENT_GOALS_MATCH_COUNT = 12;

function buildRatingHistory(history: PlayerHistoryEntry[], currentRating: number): PlayerInsights['ratingHistory'] {
  const ratedRecords = history.filter(record => record.ratingChange !== null).slice(-RATING_HISTORY_MATCH_COUNT);
  const ratings = computeRatingSeries(ratedRecords, currentRating);
  return ratedRecords.map((record, index) => ({
    playedAt: record.playedAt.toISOString(),
    rating: ratings[index] ?? currentRating,
    change: record.ratingChange ?? 0,
  }));
}

export function getPlayerInsights(database: Database, userId: string): Promise<PlayerInsights> {
  return readSnapshot(database, async snapshot => {
    const { rating } = await getRankedPlayer(snapshot, userId);
    const history = await listMatchRecords(snapshot, [userId]);
    const sumValues = (getValue: (record: PlayerHistoryEntry) => number | boolean): number =>
      computeSum(history, record => Number(getValue(record)));
    return {
      matchCount: history.length,
      winCount: sumValues(record => record.outcome === 'win'),
      drawCount: sumValues(record => record.outcome === 'draw'),
      lossCount: sumValues(record => record.outcome === 'loss'),
      goals: sumValues(record => record.goals),
      assists: sumValues(record => record.assists),
      cleanSheets: sumValues(record => record.cleanSheet),
      golazos: sumValues(record => record.golazos),
      ratingHistory: buildRatingHistory(history, rating),
      recentGoals: history.slice(-RECENT_GOALS_MATCH_COUNT).map(record => record.goals),
      bestAssistPartner: await findBestAssistPartner(snapshot, userId),
    };
  });
}
