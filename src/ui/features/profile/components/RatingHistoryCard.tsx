import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RatingPoint } from '../../../../data/api/endpoints.generated';
import { Card, RatingTrend, Row, Text, useCurrentTime } from '../../../shared/components';
import { formatShortDate } from '../../../shared/i18n';
import { RatingChart } from './RatingChart';

export function RatingHistoryCard({ history }: { history: RatingPoint[] }): ReactElement {
  const { t } = useTranslation('profile');
  const now = useCurrentTime();
  // Index 0 is the rating before the first match of `history`.
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const firstPoint = history[0];
  if (!firstPoint) {
    return (
      <Card gap="xs">
        <Text variant="bodyStrong">{t('insights.rating')}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('insights.noRatedMatches')}
        </Text>
      </Card>
    );
  }

  const ratings = [firstPoint.rating - firstPoint.change, ...history.map(point => point.rating)];
  const index = Math.min(selectedIndex ?? Infinity, history.length);
  const point = history[index - 1];
  const dateText = point
    ? formatShortDate(point.playedAt, now)
    : t('insights.ratingStart', { date: formatShortDate(firstPoint.playedAt, now) });
  return (
    <Card gap="sm">
      <Row gap="sm" style={{ minHeight: 26 }}>
        <Text variant="bodyStrong" style={{ flex: 1 }}>
          {t('insights.rating')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {selectedIndex === null ? t('insights.lastMatches', { count: history.length }) : dateText}
        </Text>
        {selectedIndex !== null && (
          <>
            <RatingTrend change={point?.change} />
            <Text variant="number">{ratings[index]}</Text>
          </>
        )}
      </Row>
      <RatingChart
        ratings={ratings}
        selectedIndex={index}
        valueText={`${dateText}: ${ratings[index]}`}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}
