import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Badge } from '../../../../data/api/endpoints.generated';
import {
  BadgeArtwork,
  computeBadgeProgress,
  formatBadgeAchievement,
  formatBadgeName,
  formatBadgeProgress,
} from '../../../shared/badges';
import { CardList, Column, ProgressBar, Row, Tag, Text, useCurrentTime } from '../../../shared/components';
import { formatShortDate } from '../../../shared/i18n';

function BadgeRow({ badge, now }: { badge: Badge; now: number }): ReactElement {
  const { t } = useTranslation('profile');
  const { kind, active, earnedAt } = badge;
  return (
    <Row accessible gap="md" padding="md">
      <BadgeArtwork kind={kind} size={60} locked={!active} />
      <Column flex gap="xs">
        <Row wrap justify="space-between">
          <Text variant="bodyStrong">{formatBadgeName(kind)}</Text>
          {!active && earnedAt !== null && <Tag label={t('badges.lost')} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {active ? formatBadgeAchievement(kind) : formatBadgeProgress(badge)}
        </Text>
        {active && earnedAt !== null && (
          <Text variant="captionStrong" color="primary">
            {t('badges.earned', { date: formatShortDate(earnedAt, now) })}
          </Text>
        )}
        {!active && <ProgressBar progress={computeBadgeProgress(badge)} label={formatBadgeName(kind)} />}
      </Column>
    </Row>
  );
}

/** Active badges come first. */
export function BadgeList({ badges }: { badges: Badge[] }): ReactElement {
  const now = useCurrentTime();
  const sortedBadges = [...badges.filter(badge => badge.active), ...badges.filter(badge => !badge.active)];
  return (
    <CardList>
      {sortedBadges.map(badge => (
        <BadgeRow key={badge.kind} badge={badge} now={now} />
      ))}
    </CardList>
  );
}
