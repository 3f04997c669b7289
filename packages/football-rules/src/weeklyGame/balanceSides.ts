import { computeSum } from '../arithmetic';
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

interface ScoredSplit<Player> extends Split<Player> {
  lacksGoalkeeper: boolean;
  /** The gap between the average ratings, multiplied by both side sizes so that it stays an integer. */
  scaledRatingGap: number;
  guestGap: number;
  positionGap: number;
}

function sumRatings(players: readonly BalancedPlayer[]): number {
  return computeSum(players, player => player.rating);
}

export function computeAverageRating(players: readonly BalancedPlayer[]): number {
  return sumRatings(players) / players.length;
}

function scoreSplit<Player extends BalancedPlayer>(players: readonly Player[], home: Player[]): ScoredSplit<Player> {
  const away = players.filter(player => !home.includes(player));
  const getCountGap = (isCounted: (player: Player) => boolean): number =>
    Math.abs(home.filter(isCounted).length - away.filter(isCounted).length);
  const isGoalkeeper = (player: Player): boolean => player.position === 'GK';
  const goalkeeperCount = players.filter(isGoalkeeper).length;
  return {
    home,
    away,
    lacksGoalkeeper: goalkeeperCount >= 2 && getCountGap(isGoalkeeper) === goalkeeperCount,
    scaledRatingGap: Math.abs(sumRatings(home) * away.length - sumRatings(away) * home.length),
    guestGap: getCountGap(player => player.userId === null),
    positionGap: computeSum(PLAYER_POSITIONS, position => getCountGap(player => player.position === position)),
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
  if (size === 0) {
    return [[]];
  }
  return items
    .slice(0, items.length - size + 1)
    .flatMap((item, index) => listCombinations(items.slice(index + 1), size - 1).map(rest => [item, ...rest]));
}

/** Applies the best exchange of two players until none improves the split. */
function findLocalOptimum<Player extends BalancedPlayer>(
  players: readonly Player[],
  split: ScoredSplit<Player>,
): ScoredSplit<Player> {
  const [bestNeighbour] = split.home
    .flatMap(leaving => split.away.map(joining => split.home.map(player => (player === leaving ? joining : player))))
    .map(home => scoreSplit(players, home))
    .sort(compareSplits);
  return bestNeighbour && compareSplits(bestNeighbour, split) < 0 ? findLocalOptimum(players, bestNeighbour) : split;
}

function listCandidateSplits<Player extends BalancedPlayer>(
  players: readonly Player[],
  splitCount: number,
): ScoredSplit<Player>[] {
  const homeSize = Math.ceil(players.length / 2);
  if (players.length <= MAX_EXHAUSTIVE_PLAYER_COUNT) {
    return listCombinations(players, homeSize).map(home => scoreSplit(players, home));
  }
  return Array.from({ length: Math.min(2 * splitCount, players.length - homeSize) }, (_, offset) =>
    findLocalOptimum(players, scoreSplit(players, players.slice(offset, offset + homeSize))),
  );
}

/** Keeps the first of the splits that divide `comparedPlayers` alike, with the sides in either order. */
function listDistinctSplits<Player>(splits: Split<Player>[], comparedPlayers: readonly Player[]): Split<Player>[] {
  const splitsByKey = new Map<string, Split<Player>>();
  for (const split of splits) {
    const homeFlags = comparedPlayers.map(player => split.home.includes(player));
    const key = homeFlags.map(isHome => isHome === homeFlags[0]).join();
    splitsByKey.set(key, splitsByKey.get(key) ?? split);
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
  const distinctSplits = listDistinctSplits(candidates, registeredPlayers);
  return (distinctSplits.length > 1 ? distinctSplits : listDistinctSplits(candidates, players))
    .slice(0, splitCount)
    .map(({ home, away }) => ({ home, away }));
}
