import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { PlayerMatch } from '../../../../data/api/endpoints.generated';
import { Column, FormStrip, Icon, Pressable, Row, Tag, Text } from '../../../shared/components';
import { formatSignedNumber, i18n, joinDetails } from '../../../shared/i18n';
import { formatMatchFormat, MatchRow } from '../../../shared/match';
import { getChangeColor, RatingBreakdownList } from '../../../shared/rating';
import { MIN_TOUCH_SIZE, SPACING } from '../../../shared/theme';

const BreakdownPanel = styled(Column)`
  margin: 0 ${SPACING.md}px ${SPACING.md}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

/** "5v5 · 2 goals · 1 assist" */
function formatContribution({ match, goals, assists, cleanSheet }: PlayerMatch): string {
  return joinDetails(
    formatMatchFormat(match.format),
    goals > 0 && i18n.t('profile:matches.goals', { count: goals }),
    assists > 0 && i18n.t('profile:matches.assists', { count: assists }),
    cleanSheet && i18n.t('profile:matches.cleanSheet'),
  );
}

export function PlayerMatchRow({ playerMatch }: { playerMatch: PlayerMatch }): ReactElement {
  const { t } = useTranslation('profile');
  const { match, outcome, breakdown } = playerMatch;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [match.id]);
  return (
    <Column>
      {/* The summary's ratingChange is the viewer's, not this player's. */}
      <MatchRow match={{ ...match, ratingChange: null }} showDate />
      <Row gap="sm" paddingX="md" style={{ minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.md }}>
        <FormStrip outcomes={[outcome]} />
        <Text variant="caption" color="textSecondary" numberOfLines={2} style={{ flex: 1 }}>
          {formatContribution(playerMatch)}
        </Text>
        {breakdown ? (
          <Pressable
            role="button"
            label={t('matches.showBreakdown', { change: formatSignedNumber(breakdown.change) })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Row gap="xxs" justify="flex-end">
              <Text variant="number" color={getChangeColor(breakdown.change)}>
                {formatSignedNumber(breakdown.change)}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
            </Row>
          </Pressable>
        ) : (
          <Tag label={t('matches.unrated')} />
        )}
      </Row>
      {breakdown && isExpanded && (
        <BreakdownPanel padding="md">
          <RatingBreakdownList breakdown={breakdown} />
        </BreakdownPanel>
      )}
    </Column>
  );
}
