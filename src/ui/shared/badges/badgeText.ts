import { BADGE_TARGETS, GOAL_HUNTER_MATCH_COUNT, type BadgeKind } from '@rondo/football-rules/badge';
import { INITIAL_RATING } from '@rondo/football-rules/rating';
import type { Badge } from '../../../data/api/endpoints.generated';
import { formatNumber, i18n } from '../i18n';

type BadgeValue = Pick<Badge, 'kind' | 'currentValue'>;

export function formatBadgeName(kind: BadgeKind): string {
  return i18n.t(`profile:badges.name.${kind}`);
}

/** "5 wins in a row" */
export function formatBadgeAchievement(kind: BadgeKind): string {
  const values = { target: BADGE_TARGETS[kind], matchCount: GOAL_HUNTER_MATCH_COUNT };
  return i18n.t(`profile:badges.achievement.${kind}`, values);
}

/** "3 of 5 wins in a row", for a locked badge. */
export function formatBadgeProgress({ kind, currentValue }: BadgeValue): string {
  const target = BADGE_TARGETS[kind];
  const count = Math.abs(target - currentValue);
  const values = { value: currentValue, target, matchCount: GOAL_HUNTER_MATCH_COUNT };
  return i18n.t(`profile:badges.progress.${kind}`, { ...values, count, formattedCount: formatNumber(count) });
}

/** Returns how close a locked badge is, where 1 is earned. */
export function computeBadgeProgress({ kind, currentValue }: BadgeValue): number {
  const target = BADGE_TARGETS[kind];
  if (kind === 'top_100') {
    return target / currentValue;
  }
  const startValue = kind === 'elite_rating' ? INITIAL_RATING : 0;
  return (currentValue - startValue) / (target - startValue);
}
