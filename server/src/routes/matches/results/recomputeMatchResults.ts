import { findParticipant, listUserIds } from '@rondo/football-rules/lineup';
import { computePlayerResults, type PlayerResult } from '@rondo/football-rules/rating';
import type { Insertable } from 'kysely';
import type { Database } from '../../../database/database';
import type { MatchResults } from '../../../database/tables.generated';
import { updateBadges } from '../../badges/service';
import { publishRankingChange } from '../../rankings/changes';
import type { MatchRecord } from '../matchRecord';
import { resolveAttainment } from './attainment';
import * as repository from './repository';

function listAssistPartnerIds({ events, lineups }: MatchRecord, participantId: string): string[] {
  return events.flatMap(event => {
    if (
      event.type !== 'goal' ||
      event.undone ||
      (event.playerId !== participantId && event.assistId !== participantId)
    ) {
      return [];
    }
    return findParticipant(lineups, event.playerId === participantId ? event.assistId : event.playerId)?.userId ?? [];
  });
}

function toResultRow(
  match: MatchRecord,
  result: PlayerResult,
  sequences: Pick<repository.ResultRow, 'ratingSequenceBefore' | 'ratingSequenceAfter'>,
): Insertable<MatchResults> {
  const { userId, side, outcome, appeared, goals, assists, golazos, cleanSheet, ratingBefore, breakdown } = result;
  return {
    matchId: match.id,
    userId,
    playedAt: match.startsAt,
    side,
    outcome,
    appeared,
    goals,
    assists,
    golazos,
    cleanSheet,
    assistPartnerIds: listAssistPartnerIds(match, result.participantId),
    ratingBefore,
    ratingChange: breakdown?.change ?? null,
    breakdown: breakdown && JSON.stringify(breakdown),
    ...sequences,
  };
}

async function replaceContribution(
  transaction: Database,
  match: MatchRecord,
  users: repository.UserRating[],
  previousResults: repository.ResultRow[],
): Promise<void> {
  const baselines = await repository.listBaselines(transaction, match.id);
  const ratingsBefore = new Map(baselines.map(baseline => [baseline.userId, baseline.ratingBefore]));
  const results = match.status === 'finished' ? computePlayerResults(match, ratingsBefore) : [];
  const nextSequences = await repository.allocateRatingSequences(transaction, users.length);

  const resultRows: Insertable<MatchResults>[] = [];
  const ratings = users.map(({ userId, rating, ratingSequence: currentSequence }, index) => {
    const result = results.find(row => row.userId === userId);
    const previousResult = previousResults.find(row => row.userId === userId);
    const baselineSequence = baselines.find(row => row.userId === userId)?.ratingSequenceBefore ?? currentSequence;
    const ratingChange = result?.breakdown?.change ?? 0;
    const { ratingSequence, ratingSequenceAfter } = resolveAttainment({
      currentSequence,
      baselineSequence,
      nextSequence: nextSequences[index] ?? currentSequence,
      previousResult,
      ratingChange,
    });
    if (result) {
      resultRows.push(toResultRow(match, result, { ratingSequenceBefore: baselineSequence, ratingSequenceAfter }));
    }
    return { userId, rating: rating + ratingChange - (previousResult?.ratingChange ?? 0), ratingSequence };
  });

  await repository.replaceResults(transaction, match.id, resultRows);
  await repository.updateUserRatings(transaction, ratings);
}

/**
 * Derives the players' statistics and rating changes from a locked match, and applies the difference from what the
 * match contributed before. A match that is not finished contributes nothing. Idempotent, and the only writer of ratings.
 */
export async function recomputeMatchResults(transaction: Database, match: MatchRecord, now: Date): Promise<void> {
  const previousResults = await repository.listResults(transaction, match.id);
  const listedIds = match.status === 'finished' ? listUserIds(match.lineups) : [];
  const userIds = [...new Set([...listedIds, ...previousResults.map(result => result.userId)])];

  if (userIds.length > 0) {
    const users = await repository.lockUserRatings(transaction, userIds);
    await repository.insertMissingBaselines(transaction, match.id, listedIds);
    await replaceContribution(transaction, match, users, previousResults);
    await updateBadges(transaction, match.id, userIds, now);
    await publishRankingChange(transaction);
  }
  if (match.status === 'scheduled') {
    await repository.deleteBaselines(transaction, match.id);
  }
}
