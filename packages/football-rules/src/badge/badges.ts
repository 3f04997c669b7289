import { computeRatingSeries, type PlayerMatchRecord } from './history';

export const BADGE_KINDS = ['goal_hunter', 'clean_sheet_guardian', 'streak_master', 'elite_rating', 'top_100'] as const;
export type BadgeKind = (typeof BADGE_KINDS)[number];

/** The value that earns each badge: goals, clean sheets, consecutive wins, rating and global rank. */
export const BADGE_TARGETS: Record<BadgeKind, number> = {
  goal_hunter: 10,
  clean_sheet_guardian: 5,
  streak_master: 5,
  elite_rating: 1400,
  top_100: 100,
};

export const GOAL_HUNTER_MATCH_COUNT = 10;

export interface BadgeEvaluation {
  kind: BadgeKind;
  active: boolean;
  /** The player's present value of the measure in `BADGE_TARGETS`. */
  currentValue: number;
  /** The first match after which the player met the target. Always null for `top_100`: past ranks are not known. */
  earningMatchId: string | null;
}

export interface BadgeInput {
  /** Every finished match of the player, rated or not, oldest first. */
  history: readonly PlayerMatchRecord[];
  rating: number;
  globalRank: number;
}

type History = BadgeInput['history'];

function computeRecentGoalSeries(history: History): number[] {
  let goalCount = 0;
  return history.map(
    (record, index) => (goalCount += record.goals - (history[index - GOAL_HUNTER_MATCH_COUNT]?.goals ?? 0)),
  );
}

function computeCleanSheetSeries(history: History): number[] {
  let cleanSheetCount = 0;
  return history.map(record => (cleanSheetCount += record.cleanSheet ? 1 : 0));
}

function computeWinStreakSeries(history: History): number[] {
  let streakLength = 0;
  return history.map(record => (streakLength = record.outcome === 'win' ? streakLength + 1 : 0));
}

/** Returns the state of every badge, in the order of `BADGE_KINDS`. */
export function evaluateBadges({ history, rating, globalRank }: BadgeInput): BadgeEvaluation[] {
  function evaluateSeries(kind: BadgeKind, series: number[], currentValue = series.at(-1) ?? 0): BadgeEvaluation {
    const earningMatch = history[series.findIndex(value => value >= BADGE_TARGETS[kind])];
    return {
      kind,
      active: currentValue >= BADGE_TARGETS[kind],
      currentValue,
      earningMatchId: earningMatch?.matchId ?? null,
    };
  }

  const winStreaks = computeWinStreakSeries(history);
  return [
    evaluateSeries('goal_hunter', computeRecentGoalSeries(history)),
    evaluateSeries('clean_sheet_guardian', computeCleanSheetSeries(history)),
    // Streak Master stays active after the streak ends.
    {
      ...evaluateSeries('streak_master', winStreaks),
      active: winStreaks.some(length => length >= BADGE_TARGETS.streak_master),
    },
    evaluateSeries('elite_rating', computeRatingSeries(history, rating), rating),
    { kind: 'top_100', active: globalRank <= BADGE_TARGETS.top_100, currentValue: globalRank, earningMatchId: null },
  ];
}
