import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, Column, Row, Text } from '../../../shared/components';

const MAX_BAR_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 4;
// A single goal does not fill the chart.
const MIN_AXIS_GOAL_COUNT = 2;

const Bar = styled.View<{ $hasGoals: boolean }>`
  align-self: stretch;
  border-radius: 4px;
  background-color: ${({ theme, $hasGoals }) => ($hasGoals ? theme.colors.primary : theme.colors.border)};
`;

export function GoalsPerMatchCard({ average, recentGoals }: { average: number; recentGoals: number[] }): ReactElement {
  const { t } = useTranslation('profile');
  const hasRecentGoals = recentGoals.some(goalCount => goalCount > 0);
  const heightPerGoal = MAX_BAR_HEIGHT / Math.max(MIN_AXIS_GOAL_COUNT, ...recentGoals);
  return (
    <Card gap="sm">
      <Row accessible justify="space-between">
        <Text variant="bodyStrong">{t('insights.goalsPerMatch')}</Text>
        <Text variant="numberMedium">{average.toFixed(2)}</Text>
      </Row>
      {hasRecentGoals && (
        <Row
          role="img"
          aria-label={t('insights.goalsChart', { goals: recentGoals.join(', ') })}
          accessible
          align="flex-end"
          gap="xs"
        >
          {recentGoals.map((goalCount, index) => (
            <Column key={index} flex align="center" gap="xxs" style={{ maxWidth: 32 }}>
              {goalCount > 0 && (
                <Text variant="captionStrong" color="textSecondary" allowFontScaling={false}>
                  {goalCount}
                </Text>
              )}
              <Bar
                $hasGoals={goalCount > 0}
                style={{ height: Math.max(EMPTY_BAR_HEIGHT, goalCount * heightPerGoal) }}
              />
            </Column>
          ))}
        </Row>
      )}
      <Text variant="caption" color="textSecondary">
        {t(hasRecentGoals ? 'insights.lastMatches' : 'insights.noRecentGoals', { count: recentGoals.length })}
      </Text>
    </Card>
  );
}
