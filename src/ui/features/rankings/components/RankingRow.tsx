import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle, ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { RankingEntry } from '../../../../data/api/endpoints.generated';
import { Avatar, Column, Pressable, RatingTrend, Row, Text, useIsNarrow } from '../../../shared/components';
import { formatNumber, formatOrdinal, i18n } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { SPACING } from '../../../shared/theme';

// Digits of equal width keep the avatars of neighbouring rows aligned.
const RANK_STYLE: TextStyle = { minWidth: 24, flexShrink: 0, fontVariant: ['tabular-nums'] };
const INLINE_RATING_STYLE: ViewStyle = { gap: SPACING.sm };
const STACKED_RATING_STYLE: ViewStyle = { flexDirection: 'column-reverse', alignItems: 'flex-end' };

export function formatEntryLabel({ rank, displayName, rating, trend }: RankingEntry): string {
  const label = i18n.t('rankings:rowLabel', { rank: formatOrdinal(rank), name: displayName, rating });
  return trend === 0
    ? label
    : `${label}, ${i18n.t(trend > 0 ? 'trend.up' : 'trend.down', { points: Math.abs(trend) })}`;
}

interface RankingRowContentProps {
  entry: RankingEntry;
  subtitle: string;
  subtitleLineCount?: number;
}

export function RankingRowContent({ entry, subtitle, subtitleLineCount = 1 }: RankingRowContentProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" paddingX="md" paddingY="sm" style={{ minHeight: 58 }}>
      <Text variant="numberSmall" color="textSecondary" align="center" maxFontSizeMultiplier={1.1} style={RANK_STYLE}>
        {formatNumber(entry.rank)}
      </Text>
      <Avatar name={entry.displayName} photoUrl={entry.photoUrl} size={isNarrow ? 32 : 38} />
      <Column flex paddingX="xxs">
        <Text variant="bodyStrong" numberOfLines={1}>
          {entry.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      </Column>
      <Row style={isNarrow ? STACKED_RATING_STYLE : INLINE_RATING_STYLE}>
        <RatingTrend change={entry.trend} />
        <Text variant="number" align="right" maxFontSizeMultiplier={1.2} style={{ minWidth: 40, flexShrink: 0 }}>
          {entry.rating}
        </Text>
      </Row>
    </Row>
  );
}

interface RankingRowProps {
  entry: RankingEntry;
  isOwn: boolean;
}

export const RankingRow = memo(function RankingRow({ entry, isOwn }: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const subtitle = entry.teamName ? `${entry.position} · ${entry.teamName}` : t(`position.${entry.position}`);
  return (
    <Pressable
      role="button"
      label={formatEntryLabel(entry)}
      onPress={() => navigation.navigate('PlayerProfile', { userId: entry.userId })}
      style={isOwn && { backgroundColor: colors.primarySoft }}
    >
      <RankingRowContent entry={entry} subtitle={subtitle} />
    </Pressable>
  );
});
