import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Column, Row, Text } from '../components';
import { ShareBar } from '../team/ShareBar';
import { getSideColors } from '../theme';
import type { MatchSides } from './types';

// The three percentages share one line, which larger text would overflow on a small phone.
const MAX_FONT_SCALE = 1.1;

interface OddsBarProps {
  match: MatchSides;
  odds: { homeWinPct: number; drawPct: number; awayWinPct: number };
}

export function OddsBar({ match, odds: { homeWinPct, drawPct, awayWinPct } }: OddsBarProps): ReactElement {
  const { t } = useTranslation('preview');
  const theme = useTheme();
  const sideColors = getSideColors(match.home, match.away);
  const label = t('oddsLabel', { home: match.home.name, away: match.away.name, homeWinPct, drawPct, awayWinPct });
  return (
    <Column role="img" aria-label={label} accessible gap="xs">
      <Row align="baseline">
        <Text variant="numberLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ flex: 1 }}>
          {t('percentage', { value: homeWinPct })}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('draw')}{' '}
          <Text variant="number" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('percentage', { value: drawPct })}
          </Text>
        </Text>
        <Text variant="numberLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} align="right" style={{ flex: 1 }}>
          {t('percentage', { value: awayWinPct })}
        </Text>
      </Row>
      <ShareBar
        shares={[
          { value: homeWinPct, color: sideColors.home },
          { value: drawPct, color: theme.colors.borderStrong },
          { value: awayWinPct, color: sideColors.away },
        ]}
      />
    </Column>
  );
}
