import { getOutcome } from '@rondo/football-rules/match';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, MatchPlayerResult } from '../../../../data/api/endpoints.generated';
import { Card, Column, Divider, Icon, Row, Text } from '../../../shared/components';
import { formatSignedNumber } from '../../../shared/i18n';
import { getChangeColor, RatingBreakdownList } from '../../../shared/rating';

export function RatingChangeCard({ match, result }: { match: Match; result: MatchPlayerResult }): ReactElement | null {
  const { t } = useTranslation('fullTime');
  const { side, ratingBefore: before, ratingAfter: after, breakdown } = result;
  if (!breakdown) {
    return null;
  }
  const change = formatSignedNumber(breakdown.change);
  return (
    <Card gap="md">
      <Row role="group" accessible aria-label={t('ratingLabel', { before, after, change })} gap="md">
        <Column flex>
          <Text variant="label" color="textSecondary">
            {`${t(`outcome.${getOutcome(match.score, side)}`)} · ${t('yourRating')}`}
          </Text>
          <Row gap="xs">
            <Text variant="numberMedium" color="textSecondary">
              {before}
            </Text>
            <Icon name="arrow-right" size={20} color="textSecondary" />
            <Text variant="numberLarge">{after}</Text>
          </Row>
        </Column>
        <Text variant="score" color={getChangeColor(breakdown.change)} maxFontSizeMultiplier={1.1}>
          {change}
        </Text>
      </Row>
      <Divider />
      <RatingBreakdownList breakdown={breakdown} />
    </Card>
  );
}
