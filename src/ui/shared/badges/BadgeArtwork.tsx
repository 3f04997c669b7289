import type { BadgeKind } from '@rondo/football-rules/badge';
import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { mixColors } from '../theme';
import { BADGE_EMBLEMS } from './BadgeEmblems';

const OUTER_HEXAGON = 'M32 3l25 14.5v29L32 61 7 46.5v-29z';
const INNER_HEXAGON = 'M32 7.5l21.2 12.3v24.4L32 56.5 10.8 44.2V19.8z';
const HIGHLIGHT = 'M32 7.5l21.2 12.3-42.4 24.4V19.8z';

interface BadgeArtworkProps {
  kind: BadgeKind;
  size: number;
  locked?: boolean;
}

export function BadgeArtwork({ kind, size, locked = false }: BadgeArtworkProps): ReactElement {
  const { badgeGradients, colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = badgeGradients[locked ? 'locked' : kind];
  const fill = `url(#${gradientId})`;
  const Emblem = BADGE_EMBLEMS[kind];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={startColor} />
          <Stop offset="1" stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path d={OUTER_HEXAGON} fill={fill} stroke={fill} strokeWidth={4} strokeLinejoin="round" />
      <Path d={INNER_HEXAGON} fill={colors.black} fillOpacity={0.16} stroke={colors.white} strokeOpacity={0.45} />
      <Path d={HIGHLIGHT} fill={colors.white} fillOpacity={0.1} />
      <Emblem color={locked ? mixColors(startColor, colors.white, 0.4) : colors.white} detailColor={endColor} />
    </Svg>
  );
}
