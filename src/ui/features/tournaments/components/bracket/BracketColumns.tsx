import { clampNumber } from '@rondo/football-rules/arithmetic';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Fixture } from '../../../../../data/api/endpoints.generated';
import { Row, Text } from '../../../../shared/components';
import { SPACING } from '../../../../shared/theme';
import { formatKnockoutRound } from '../../../../shared/tournament';
import { getCardOrigin, getConnectorLayout, type BracketCell, type BracketMetrics } from '../../model/bracketLayout';
import type { TournamentViewProps } from '../../model/overlays';
import { BracketCard, MAX_CARD_FONT_SCALE } from './BracketCard';

const CARD_HEIGHT = 94;
const COLUMN_GAP = 20;
const STROKE_WIDTH = 1.5;

function useBracketMetrics(columnCount: number): BracketMetrics {
  const { width, fontScale } = useWindowDimensions();
  return {
    cardWidth: (width - 2 * SPACING.lg - (columnCount - 1) * COLUMN_GAP) / columnCount,
    cardHeight: CARD_HEIGHT * clampNumber(fontScale, 1, MAX_CARD_FONT_SCALE),
    columnGap: COLUMN_GAP,
    rowGap: SPACING.md,
  };
}

function Connector({
  cell,
  metrics,
  isDecided,
}: {
  cell: BracketCell;
  metrics: BracketMetrics;
  isDecided: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const { x, y, width, height, path } = getConnectorLayout(cell, metrics, {
    padding: STROKE_WIDTH,
    isLastColumn: cell.column === 1,
  });
  const stroke = isDecided ? colors.primary : colors.borderStrong;
  return (
    <View aria-hidden style={{ position: 'absolute', left: x, top: y, zIndex: Number(isDecided) }}>
      <Svg width={width} height={height}>
        <Path d={path} fill="none" stroke={stroke} strokeWidth={STROKE_WIDTH} />
      </Svg>
    </View>
  );
}

interface BracketColumnsProps extends TournamentViewProps {
  fixtures: readonly Fixture[];
  firstRound: number;
}

/** Draws `firstRound` and the round after it across the screen. The later round's connectors run off the edge. */
export function BracketColumns({ fixtures, firstRound, ...viewProps }: BracketColumnsProps): ReactElement {
  const { knockoutRoundCount } = viewProps.tournament;
  const rounds = [firstRound, firstRound + 1].filter(round => round <= knockoutRoundCount);
  const metrics = useBracketMetrics(rounds.length);
  const rowCount = 2 ** (knockoutRoundCount - firstRound);
  const visibleFixtures = fixtures.filter(fixture => rounds.includes(fixture.round));
  const getCell = ({ round, indexInRound }: Fixture): BracketCell => ({
    column: round - firstRound,
    row: indexInRound,
  });

  return (
    <>
      <Row style={{ gap: COLUMN_GAP }}>
        {rounds.map(round => (
          <Text
            key={round}
            role="heading"
            variant="section"
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            style={{ flex: 1 }}
          >
            {formatKnockoutRound(round, knockoutRoundCount)}
          </Text>
        ))}
      </Row>
      <View
        style={{
          height: rowCount * (metrics.cardHeight + metrics.rowGap),
          marginRight: -SPACING.lg,
          overflow: 'hidden',
        }}
      >
        {visibleFixtures
          .filter(fixture => fixture.round < knockoutRoundCount)
          .map(fixture => (
            <Connector
              key={fixture.id}
              cell={getCell(fixture)}
              metrics={metrics}
              isDecided={fixture.winnerEntrantId !== null}
            />
          ))}
        {visibleFixtures.map(fixture => {
          const { x, y } = getCardOrigin(getCell(fixture), metrics);
          const frame = {
            position: 'absolute',
            left: x,
            top: y,
            width: metrics.cardWidth,
            height: metrics.cardHeight,
          } as const;
          return <BracketCard key={fixture.id} {...viewProps} fixture={fixture} frame={frame} />;
        })}
      </View>
    </>
  );
}
