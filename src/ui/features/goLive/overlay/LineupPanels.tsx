import { SIDES, type Side } from '@rondo/football-rules/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect, Text } from 'react-native-svg';
import type { Match } from '../../../../data/api/endpoints.generated';
import { VIDEO_SIZE } from '../../../../device/streamGateway';
import { ShieldArtwork } from '../../../shared/components';
import { fitText, SvgTextLines, truncateText } from '../../../shared/svgText';
import { FONTS, getSideColors } from '../../../shared/theme';
import { buildLineupContent } from './overlayContent';
import { OVERLAY_COLORS, OVERLAY_RADIUS } from './overlayStyle';

const WIDTH = 440;
const GAP = 20;
const PADDING = 24;
const HEADER_HEIGHT = 84;
const FOOTER_HEIGHT = 56;
const MAX_ROWS_HEIGHT = 396;
const MAX_ROW_HEIGHT = 46;
/** The panels are centred between this and the bottom of the video, clear of the score. */
const TOP = 80;
const NAME_X = 84;
const TEAM_BOX = { width: WIDTH - NAME_X - 100, height: 60 };
const TEAM_FONT = { fontFamily: FONTS.numeric, fontSize: 36 };
const NUMBER_FONT = { fontFamily: FONTS.numeric, fontSize: 28 };
const NAME_FONT = { fontFamily: FONTS.semiBold, fontSize: 23 };
const NOTE_FONT = { fontFamily: FONTS.regular, fontSize: 18 };

function LineupPanel({ match, side }: { match: Match; side: Side }): ReactElement {
  const { t } = useTranslation('goLive');
  const { background, white, textSecondary, primary } = OVERLAY_COLORS;
  const lineup = buildLineupContent(match, side);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, MAX_ROWS_HEIGHT / match.format);
  const height = HEADER_HEIGHT + match.format * rowHeight + FOOTER_HEIGHT;
  const x = VIDEO_SIZE.width / 2 + (side === 'home' ? -GAP / 2 - WIDTH : GAP / 2);
  const substitutes = lineup?.substituteNames.join(', ');

  return (
    <G transform={`translate(${x} ${(TOP + VIDEO_SIZE.height - height) / 2})`}>
      <Rect width={WIDTH} height={height} rx={OVERLAY_RADIUS} fill={background} opacity={0.94} />
      <G transform="translate(20 14) scale(0.5)">
        <ShieldArtwork team={match[side]} />
      </G>
      <SvgTextLines
        layout={fitText(match[side].name.toUpperCase(), TEAM_FONT, TEAM_BOX)}
        x={NAME_X}
        centerY={39}
        fill={white}
      />
      <Rect y={HEADER_HEIGHT - 8} width={WIDTH} height={4} fill={getSideColors(match.home, match.away)[side]} />
      {lineup ? (
        <Text x={WIDTH - PADDING} y={50} textAnchor="end" fill={textSecondary} {...NUMBER_FONT} fontSize={24}>
          {lineup.formation}
        </Text>
      ) : (
        <Text x={WIDTH / 2} y={(HEADER_HEIGHT + height) / 2} textAnchor="middle" fill={textSecondary} {...NAME_FONT}>
          {t('overlay.noLineup')}
        </Text>
      )}
      {lineup?.starters.map(({ shirtNumber, name }, index) => (
        <G key={index} transform={`translate(0 ${HEADER_HEIGHT + (index + 0.5) * rowHeight + 14})`}>
          <Text x={45} textAnchor="middle" fill={primary} {...NUMBER_FONT}>
            {String(shirtNumber ?? '–')}
          </Text>
          <Text x={NAME_X} y={-1} fill={white} {...NAME_FONT}>
            {truncateText(name, NAME_FONT, WIDTH - NAME_X - 2 * PADDING)}
          </Text>
        </G>
      ))}
      {substitutes ? (
        <Text x={PADDING} y={height - 20} fill={textSecondary} {...NOTE_FONT}>
          {truncateText(t('overlay.substitutes', { names: substitutes }), NOTE_FONT, WIDTH - 2 * PADDING)}
        </Text>
      ) : null}
    </G>
  );
}

export function LineupPanels({ match }: { match: Match }): ReactElement {
  return (
    <>
      {SIDES.map(side => (
        <LineupPanel key={side} match={match} side={side} />
      ))}
    </>
  );
}
