import { computeMean } from '../arithmetic';
import { findParticipant, getOpposingSide, SIDES, type Side } from '../lineup';
import { computePlayerStatistics, type MatchState, type PlayerStatistics } from '../match';
import { computeRatingChange, type RatingBreakdown } from './ratingFormula';

export const MIN_REGISTERED_PLAYER_COUNT = 2;

export type UnratedReason =
  { code: 'MATCH_ABANDONED' } | { code: 'LINEUP_MISSING' | 'TOO_FEW_REGISTERED_PLAYERS'; sides: Side[] };

export interface PlayerResult extends PlayerStatistics {
  userId: string;
  ratingBefore: number;
  /** Null when the match is unrated, or the entry was claimed. */
  breakdown: RatingBreakdown | null;
}

/** Returns why the match is not, or will not be, rated. Null means that it is rated. */
export function findUnratedReason({ status, lineups }: Pick<MatchState, 'status' | 'lineups'>): UnratedReason | null {
  if (status === 'abandoned') {
    return { code: 'MATCH_ABANDONED' };
  }
  const missingSides = SIDES.filter(side => lineups[side] === null);
  if (missingSides.length > 0) {
    return { code: 'LINEUP_MISSING', sides: missingSides };
  }
  const shortSides = SIDES.filter(side => {
    const registeredPlayers =
      lineups[side]?.participants.filter(({ userId, claimed }) => userId !== null && !claimed) ?? [];
    return registeredPlayers.length < MIN_REGISTERED_PLAYER_COUNT;
  });
  return shortSides.length > 0 ? { code: 'TOO_FEW_REGISTERED_PLAYERS', sides: shortSides } : null;
}

/** Returns one result per listed registered player. `ratingsBefore` maps each user id to the pre-match rating. */
export function computePlayerResults(state: MatchState, ratingsBefore: ReadonlyMap<string, number>): PlayerResult[] {
  const players = computePlayerStatistics(state).flatMap(({ userId, ...statistics }) => {
    if (userId === null) {
      return [];
    }
    const ratingBefore = ratingsBefore.get(userId);
    if (ratingBefore === undefined) {
      throw new Error(`ratingsBefore has no entry for userId ${userId}`);
    }
    return [{ ...statistics, userId, ratingBefore }];
  });

  const ratedPlayers = players.filter(player => !findParticipant(state.lineups, player.participantId)?.claimed);

  function getAverageRating(side: Side): number {
    const sidePlayers = ratedPlayers.filter(player => player.side === side);
    return computeMean(sidePlayers.map(player => player.ratingBefore));
  }

  const isRated = findUnratedReason(state) === null;
  return players.map(player => ({
    ...player,
    breakdown:
      isRated && ratedPlayers.includes(player)
        ? computeRatingChange({
            ...player,
            teamAverage: getAverageRating(player.side),
            opponentAverage: getAverageRating(getOpposingSide(player.side)),
          })
        : null,
  }));
}
