import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Column, Row, Text } from '../components';
import { ShareBar } from '../team/ShareBar';
import { getSideColors } from '../theme';
import type { MatchSides } from './types';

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
        <Text variant="numberLarge" style={{ flex: 1 }}>
          {t('percentage', { value: homeWinPct })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('draw')}{' '}
          <Text variant="number" color="textSecondary">
            {t('percentage', { value: drawPct })}
          </Text>
        </Text>
        <Text variant="numberLarge" align="right" style={{ flex: 1 }}>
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
