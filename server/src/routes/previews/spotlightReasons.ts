import { computeSum } from '@rondo/football-rules/arithmetic';
import { BADGE_TARGETS, evaluateBadges, GOAL_HUNTER_MATCH_COUNT, type BadgeKind } from '@rondo/football-rules/badge';
import { RATING_CHANGE_CAP } from '@rondo/football-rules/rating';
import type { PlayerProfile, PlayerResult } from './profileRepository';
import type { SpotlightReason } from './schemas';
import { countStreak } from './streak';

const RECENT_MATCH_COUNT = 10;
const RATING_GAIN_MATCH_COUNT = 5;
const REACHABLE_GOAL_COUNT = 2;

export interface ScoredReason extends SpotlightReason {
  /** How remarkable the reason is. Comparable between kinds: about 3 for a hat-trick's worth of news. */
  score: number;
}

interface ReasonRule extends SpotlightReason {
  minCount: number;
  scorePerCount: number;
}

function listFormReasons({ history }: PlayerProfile): ScoredReason[] {
  const recent = history.slice(0, RECENT_MATCH_COUNT);
  const meetings = history.filter(result => result.isAgainstOpponent);
  const getTotal = (results: PlayerResult[], getValue: (result: PlayerResult) => number | boolean | null) => ({
    count: computeSum(results, result => Number(getValue(result))),
    matchCount: results.length,
  });
  const getStreak = (predicate: (result: PlayerResult) => boolean) => {
    const count = countStreak(history, predicate);
    return { count, matchCount: count };
  };
  const ratingGain = getTotal(history.slice(0, RATING_GAIN_MATCH_COUNT), result => result.ratingChange);

  const rules: ReasonRule[] = [
    { kind: 'recentGoals', ...getTotal(recent, result => result.goals), minCount: 1, scorePerCount: 0.6 },
    { kind: 'recentAssists', ...getTotal(recent, result => result.assists), minCount: 1, scorePerCount: 0.45 },
    { kind: 'recentCleanSheets', ...getTotal(recent, result => result.cleanSheet), minCount: 1, scorePerCount: 0.8 },
    { kind: 'recentWins', ...getTotal(recent, result => result.outcome === 'win'), minCount: 1, scorePerCount: 0.2 },
    { kind: 'scoringStreak', ...getStreak(result => result.goals > 0), minCount: 3, scorePerCount: 1.3 },
    { kind: 'cleanSheetStreak', ...getStreak(result => result.cleanSheet), minCount: 2, scorePerCount: 1.8 },
    { kind: 'winStreak', ...getStreak(result => result.outcome === 'win'), minCount: 3, scorePerCount: 0.6 },
    {
      kind: 'headToHeadGoals',
      ...getTotal(meetings.slice(0, 3), result => result.goals),
      minCount: 2,
      scorePerCount: 1.3,
    },
    { kind: 'ratingGain', ...ratingGain, minCount: 25, scorePerCount: 0.035 },
  ];
  return rules
    .filter(rule => rule.count >= rule.minCount)
    .map(({ kind, count, matchCount, scorePerCount }) => ({ kind, count, matchCount, score: count * scorePerCount }));
}

/** Lists the badges that the player lacks and could earn in the next match. */
function listBadgeReasons({ history, rating }: PlayerProfile): ScoredReason[] {
  const badges = evaluateBadges({ history: history.toReversed(), rating, globalRank: Infinity });
  const getShortfall = (kind: BadgeKind, value?: number): number => {
    const badge = badges.find(candidate => candidate.kind === kind && !candidate.active);
    return badge ? BADGE_TARGETS[kind] - (value ?? badge.currentValue) : Infinity;
  };
  // The next match pushes the oldest one out of Goal Hunter's window.
  const carriedGoalCount = computeSum(history.slice(0, GOAL_HUNTER_MATCH_COUNT - 1), result => result.goals);

  const shortfalls = [
    { kind: 'nearGoalHunter', count: getShortfall('goal_hunter', carriedGoalCount), maxCount: REACHABLE_GOAL_COUNT },
    { kind: 'nearCleanSheetGuardian', count: getShortfall('clean_sheet_guardian'), maxCount: 1 },
    { kind: 'nearStreakMaster', count: getShortfall('streak_master'), maxCount: 1 },
    { kind: 'nearEliteRating', count: getShortfall('elite_rating'), maxCount: RATING_CHANGE_CAP / 2 },
  ] as const;
  return shortfalls
    .filter(({ count, maxCount }) => count <= maxCount)
    .map(({ kind, count }) => ({ kind, count, matchCount: 1, score: 6 }));
}

/** Lists every true statement about a registered player. The list is never empty. */
export function listPlayerReasons(profile: PlayerProfile): ScoredReason[] {
  const matchCount = profile.history.length;
  if (matchCount === 0) {
    return [{ kind: 'noHistory', count: 0, matchCount, score: 0.05 }];
  }
  return [
    ...listFormReasons(profile),
    ...listBadgeReasons(profile),
    { kind: 'matchesPlayed', count: matchCount, matchCount, score: 0.1 },
  ];
}
