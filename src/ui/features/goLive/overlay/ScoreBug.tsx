import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipPath, Defs, G, Rect, Text } from 'react-native-svg';
import type { Match } from '../../../../data/api/endpoints.generated';
import { estimateTextWidth } from '../../../shared/svgText';
import { FONTS, getSideColors } from '../../../shared/theme';
import { OVERLAY_COLORS, OVERLAY_MARGIN, OVERLAY_RADIUS } from './overlayStyle';

const TOP = 36;
const HEIGHT = 60;
const KIT_WIDTH = 11;
const CELL_PADDING = 19;
const FONT = { fontFamily: FONTS.numeric, fontSize: 38 };

interface Cell {
  background: string;
  text?: string;
  color?: string;
}

export function ScoreBug({ match, clock }: { match: Match; clock: string }): ReactElement {
  const { t } = useTranslation('goLive');
  const clipId = useId();
  const { home, away, score } = match;
  const { background, white, primary, onPrimary } = OVERLAY_COLORS;
  const kitColors = getSideColors(home, away);
  const scoreText = match.status === 'scheduled' ? t('overlay.versus') : `${score.home} – ${score.away}`;
  const cells: Cell[] = [
    { background: kitColors.home },
    { background, text: home.shortName, color: white },
    { background: white, text: scoreText, color: background },
    { background, text: away.shortName, color: white },
    { background: kitColors.away },
    { background: primary, text: clock, color: onPrimary },
  ];

  let totalWidth = 0;
  const positionedCells = cells.map(cell => {
    const width = cell.text ? Math.round(estimateTextWidth(cell.text, FONT)) + 2 * CELL_PADDING : KIT_WIDTH;
    totalWidth += width;
    return { ...cell, x: totalWidth - width, width };
  });

  return (
    <G transform={`translate(${OVERLAY_MARGIN} ${TOP})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={totalWidth} height={HEIGHT} rx={OVERLAY_RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {positionedCells.map((cell, index) => (
          <G key={index}>
            {/* The next cell covers the extra pixel, which prevents a seam when the SVG is scaled. */}
            <Rect x={cell.x} width={cell.width + 1} height={HEIGHT} fill={cell.background} />
            {cell.text ? (
              <Text x={cell.x + cell.width / 2} y={43} textAnchor="middle" fill={cell.color} {...FONT}>
                {cell.text}
              </Text>
            ) : null}
          </G>
        ))}
      </G>
    </G>
  );
}
