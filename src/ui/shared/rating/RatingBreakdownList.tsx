import type { RatingBreakdown } from '@rondo/football-rules/rating';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Row, Text, type IconName } from '../components';
import { formatSignedNumber } from '../i18n';
import type { ColorName } from '../theme';

const RATING_PARTS = ['result', 'goal', 'assist', 'cleanSheet', 'cap'] as const;

export const RATING_PART_ICONS: Record<(typeof RATING_PARTS)[number], IconName> = {
  result: 'trophy-outline',
  goal: 'soccer',
  assist: 'shoe-cleat',
  cleanSheet: 'shield-check-outline',
  cap: 'arrow-collapse-vertical',
};

export function getChangeColor(change: number): ColorName {
  if (change === 0) {
    return 'textSecondary';
  }
  return change > 0 ? 'primary' : 'danger';
}

/** One line for the result, and one for each other part that moved the rating. */
export function RatingBreakdownList({ breakdown }: { breakdown: RatingBreakdown }): ReactElement {
  const { t } = useTranslation('rankings');
  const parts = RATING_PARTS.filter(part => part === 'result' || breakdown[`${part}Points`] !== 0);
  return (
    <Column gap="sm">
      {parts.map(part => (
        <Row key={part} accessible gap="md">
          <Icon name={RATING_PART_ICONS[part]} size={20} color="textSecondary" />
          <Text style={{ flex: 1 }}>{t(`breakdown.${part}`)}</Text>
          <Text variant="number" color={getChangeColor(breakdown[`${part}Points`])}>
            {formatSignedNumber(breakdown[`${part}Points`])}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
