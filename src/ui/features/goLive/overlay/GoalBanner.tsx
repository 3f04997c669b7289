import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClipPath, Defs, G, Rect, Text } from 'react-native-svg';
import { VIDEO_SIZE } from '../../../../device/streamGateway';
import { ShieldArtwork, type TeamAppearance } from '../../../shared/components';
import { estimateTextWidth, fitText, SvgTextLines, truncateText } from '../../../shared/svgText';
import { FONTS } from '../../../shared/theme';
import type { GoalBannerContent } from './overlayContent';
import { OVERLAY_COLORS, OVERLAY_MARGIN, OVERLAY_RADIUS } from './overlayStyle';

const HEIGHT = 104;
const PADDING = 28;
const SHIELD_COLUMN_WIDTH = 90;
const MAX_TEXT_WIDTH = 540;
const TITLE_BOX = { width: MAX_TEXT_WIDTH, height: 47 };
const LABEL_FONT = { fontFamily: FONTS.numeric, fontSize: 60 };
const TITLE_FONT = { fontFamily: FONTS.numeric, fontSize: 40 };
const DETAIL_FONT = { fontFamily: FONTS.regular, fontSize: 20 };

export function GoalBanner({ goal, team }: { goal: GoalBannerContent; team: TeamAppearance }): ReactElement {
  const { t } = useTranslation('goLive');
  const clipId = useId();
  const { background, golazo, primary, white, textSecondary } = OVERLAY_COLORS;
  const label = t(goal.isGolazo ? 'overlay.golazo' : 'overlay.goal');
  const title = fitText(goal.title.toUpperCase(), TITLE_FONT, TITLE_BOX);
  const detail = truncateText(goal.detail, DETAIL_FONT, MAX_TEXT_WIDTH);
  const labelWidth = estimateTextWidth(label, LABEL_FONT) + 2 * PADDING;
  const textX = labelWidth + SHIELD_COLUMN_WIDTH;
  const titleWidths = title.lines.map(line => estimateTextWidth(line, title.font));
  const width = textX + Math.max(...titleWidths, estimateTextWidth(detail, DETAIL_FONT)) + PADDING;

  return (
    <G transform={`translate(${OVERLAY_MARGIN} ${VIDEO_SIZE.height - OVERLAY_MARGIN - HEIGHT})`}>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={HEIGHT} rx={OVERLAY_RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect x={labelWidth - 1} width={width} height={HEIGHT} fill={background} />
        <Rect width={labelWidth} height={HEIGHT} fill={goal.isGolazo ? golazo : primary} />
      </G>
      <Text x={labelWidth / 2} y={73} textAnchor="middle" fill={background} {...LABEL_FONT}>
        {label}
      </Text>
      <G transform={`translate(${labelWidth + 18} 24) scale(0.56)`}>
        <ShieldArtwork team={team} />
      </G>
      <SvgTextLines layout={title} x={textX} centerY={38} fill={white} />
      <Text x={textX} y={81} fill={textSecondary} {...DETAIL_FONT}>
        {detail}
      </Text>
    </G>
  );
}
