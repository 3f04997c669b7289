import { computeMean, computeSum } from '../arithmetic';
import { PLAYER_POSITIONS, type PlayerPosition } from '../input';
import type { Side } from '../lineup';

const MAX_EXHAUSTIVE_PLAYER_COUNT = 16;

export interface BalancedPlayer {
  /** Null for a guest. */
  userId: string | null;
  rating: number;
  position: PlayerPosition;
}

export type Split<Player> = Record<Side, Player[]>;

interface Totals {
  playerCount: number;
  ratingSum: number;
  guestCount: number;
  positionCounts: Record<PlayerPosition, number>;
}

/** The away side is everyone else. It is left out because a search scores thousands of splits. */
interface ScoredSplit<Player> {
  home: Player[];
  lacksGoalkeeper: boolean;
  /** The gap between the average ratings, multiplied by both side sizes so that it stays an integer. */
  scaledRatingGap: number;
  guestGap: number;
  positionGap: number;
}

export function computeAverageRating(players: readonly BalancedPlayer[]): number {
  return computeMean(players.map(player => player.rating));
}

function computeTotals(players: readonly BalancedPlayer[]): Totals {
  const positionCounts = { GK: 0, DEF: 0, MID: 0, FWD: 0 };
  const totals = { playerCount: players.length, ratingSum: 0, guestCount: 0, positionCounts };
  for (const { userId, rating, position } of players) {
    totals.ratingSum += rating;
    totals.guestCount += userId === null ? 1 : 0;
    positionCounts[position] += 1;
  }
  return totals;
}

function listAwayPlayers<Player>(players: readonly Player[], home: readonly Player[]): Player[] {
  return players.filter(player => !home.includes(player));
}

function getCountGap(homeCount: number, overallCount: number): number {
  return Math.abs(homeCount - (overallCount - homeCount));
}

/** `overall` holds the totals of both sides. */
function scoreSplit<Player extends BalancedPlayer>(home: Player[], overall: Totals): ScoredSplit<Player> {
  const { playerCount, ratingSum, guestCount, positionCounts } = computeTotals(home);
  const getPositionGap = (position: PlayerPosition): number =>
    getCountGap(positionCounts[position], overall.positionCounts[position]);
  return {
    home,
    lacksGoalkeeper: overall.positionCounts.GK >= 2 && getPositionGap('GK') === overall.positionCounts.GK,
    scaledRatingGap: Math.abs(
      ratingSum * (overall.playerCount - playerCount) - (overall.ratingSum - ratingSum) * playerCount,
    ),
    guestGap: getCountGap(guestCount, overall.guestCount),
    positionGap: computeSum(PLAYER_POSITIONS, getPositionGap),
  };
}

function compareSplits<Player>(first: ScoredSplit<Player>, second: ScoredSplit<Player>): number {
  return (
    Number(first.lacksGoalkeeper) - Number(second.lacksGoalkeeper) ||
    first.scaledRatingGap - second.scaledRatingGap ||
    first.guestGap - second.guestGap ||
    first.positionGap - second.positionGap
  );
}

function listCombinations<Item>(items: readonly Item[], size: number): Item[][] {
  const combinations: Item[][] = [];
  const chosenItems: Item[] = [];
  function extendCombination(startIndex: number): void {
    if (chosenItems.length === size) {
      combinations.push([...chosenItems]);
      return;
    }
    items.slice(startIndex, items.length - (size - chosenItems.length) + 1).forEach((item, offset) => {
      chosenItems.push(item);
      extendCombination(startIndex + offset + 1);
      chosenItems.pop();
    });
  }
  extendCombination(0);
  return combinations;
}

/** Applies the best exchange of two players until none improves the split. */
function findLocalOptimum<Player extends BalancedPlayer>(
  players: readonly Player[],
  split: ScoredSplit<Player>,
): ScoredSplit<Player> {
  const overall = computeTotals(players);
  const away = listAwayPlayers(players, split.home);
  const [bestNeighbor] = split.home
    .flatMap(outgoingPlayer =>
      away.map(incomingPlayer => split.home.map(player => (player === outgoingPlayer ? incomingPlayer : player))),
    )
    .map(home => scoreSplit(home, overall))
    .sort(compareSplits);
  return bestNeighbor && compareSplits(bestNeighbor, split) < 0 ? findLocalOptimum(players, bestNeighbor) : split;
}

function listCandidateSplits<Player extends BalancedPlayer>(
  players: readonly Player[],
  splitCount: number,
): ScoredSplit<Player>[] {
  const overall = computeTotals(players);
  const homeSize = Math.ceil(players.length / 2);
  if (players.length <= MAX_EXHAUSTIVE_PLAYER_COUNT) {
    return listCombinations(players, homeSize).map(home => scoreSplit(home, overall));
  }
  return Array.from({ length: Math.min(2 * splitCount, players.length - homeSize) }, (_, offset) =>
    findLocalOptimum(players, scoreSplit(players.slice(offset, offset + homeSize), overall)),
  );
}

/** Keeps the first of the splits that divide `comparedPlayers` alike, with the sides in either order. */
function listDistinctSplits<Player>(
  splits: ScoredSplit<Player>[],
  comparedPlayers: readonly Player[],
  maxCount: number,
): ScoredSplit<Player>[] {
  const splitsByKey = new Map<string, ScoredSplit<Player>>();
  for (const split of splits) {
    const homeFlags = comparedPlayers.map(player => split.home.includes(player));
    const key = homeFlags.map(isHome => isHome === homeFlags[0]).join();
    splitsByKey.set(key, splitsByKey.get(key) ?? split);
    if (splitsByKey.size === maxCount) {
      break;
    }
  }
  return [...splitsByKey.values()];
}

/**
 * Returns up to `splitCount` different splits of two or more players, closest average ratings first. Each side has a
 * goalkeeper where there are two, and home takes the odd player. Equal gaps are ordered by the spread of guests, then
 * of positions. The result is optimal up to MAX_EXHAUSTIVE_PLAYER_COUNT players, and a local optimum above.
 */
export function balanceSides<Player extends BalancedPlayer>(
  players: readonly Player[],
  splitCount: number,
): Split<Player>[] {
  const candidates = listCandidateSplits(players, splitCount)
    .filter(split => !split.lacksGoalkeeper)
    .sort(compareSplits);
  // Guests have one rating, so an exchange of two is no real alternative while registered players can move instead.
  const registeredPlayers = players.filter(player => player.userId !== null);
  const distinctSplits = listDistinctSplits(candidates, registeredPlayers, Math.max(splitCount, 2));
  return (distinctSplits.length > 1 ? distinctSplits : listDistinctSplits(candidates, players, splitCount))
    .slice(0, splitCount)
    .map(({ home }) => ({ home, away: listAwayPlayers(players, home) }));
}
