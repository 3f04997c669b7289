import { RANKING_SCOPES } from '@rondo/football-rules/ranking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlayerRanks } from '../../../data/api/endpoints.generated';
import { Column, RatingTrend, Row, Text, useIsNarrow } from '../components';
import { formatNumber, formatOrdinal } from '../i18n';

const MAX_LARGE_RANK = 99_999;

interface RankTilesProps {
  ranks: PlayerRanks;
  /** Adds the movement since these ranks. */
  previousRanks?: PlayerRanks;
}

export function RankTiles({ ranks, previousRanks }: RankTilesProps): ReactElement {
  const { t } = useTranslation('rankings');
  const longRankVariant = useIsNarrow() ? 'numberSmall' : 'number';
  const variant = ranks.global > MAX_LARGE_RANK ? longRankVariant : 'numberMedium';
  return (
    <Row align="flex-start">
      {RANKING_SCOPES.map(scope => (
        <Column key={scope} flex align="center" gap="xxs">
          <Column
            role="img"
            aria-label={t('rankLabel', { scope: t(`scope.${scope}`), rank: formatOrdinal(ranks[scope]) })}
            accessible
            align="center"
          >
            <Text variant={variant} maxFontSizeMultiplier={1.1}>
              {formatNumber(ranks[scope])}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {t(`scope.${scope}`)}
            </Text>
          </Column>
          {previousRanks && <RatingTrend change={previousRanks[scope] - ranks[scope]} />}
        </Column>
      ))}
    </Row>
  );
}
