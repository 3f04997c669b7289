import type { BadgeKind } from '@rondo/football-rules/badge';
import type { ComponentType, ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

/** Emblems are drawn in a 64 by 64 view box, around its centre. */
interface EmblemProps {
  color: string;
  /** The colour of details on top of `color`. */
  detailColor: string;
}

function BallInCrosshairs({ color, detailColor }: EmblemProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M32 14v4M32 46v4M14.5 32H18M46 32h3.5" stroke={color} strokeWidth={2.4} />
      <Circle cx={32} cy={32} r={12} fill={color} />
      <Path d="M32 27l4.8 3.5-1.9 5.5h-5.8l-1.9-5.5z" fill={detailColor} />
      <Path
        d="M32 27v-4l-3.5-2M32 23l3.5-2M36.8 30.5l3.8-1.3.8-3.9M40.6 29.2l3 2.7M34.9 36l2.4 3.3 4-.4M37.3 39.3l-1.7 3.7M29.1 36l-2.4 3.3-4-.4M26.7 39.3l1.7 3.7M27.2 30.5l-3.8-1.3-.8-3.9M23.4 29.2l-3 2.7"
        fill="none"
        stroke={detailColor}
        strokeWidth={1.1}
      />
      <Circle cx={32} cy={32} r={12} fill="none" stroke={color} strokeWidth={2.2} />
    </G>
  );
}

function Shield({ color, detailColor }: EmblemProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M32 18l12 4.5v9c0 7.3-5 13-12 15.5-7-2.5-12-8.2-12-15.5v-9z" fill={color} />
      <Path d="M26 32l4.2 4.2 8-8.4" fill="none" stroke={detailColor} strokeWidth={3} />
    </G>
  );
}

function Flame({ color, detailColor }: EmblemProps): ReactElement {
  return (
    <G>
      <Path
        d="M33 16c-.5 7 10 10.5 10 20a11 11 0 0 1-22 0c0-4 1.8-7 4-9 .3 2.3 1.2 3.7 2.5 4.4C27 25 28.5 19.5 33 16z"
        fill={color}
      />
      <Path d="M32.5 33c1 3 4.5 4.3 4.5 7.5a5 4.5 0 0 1-10 0c0-3 3.5-4.5 5.5-7.5z" fill={detailColor} />
    </G>
  );
}

function Diamond({ color, detailColor }: EmblemProps): ReactElement {
  return (
    <G strokeLinejoin="round">
      <Path d="M24.5 22h15l6.5 8-14 16.5L18 30z" fill={color} />
      <Path
        d="M18 30h28M24.5 22l2 8 5.5-8 5.5 8 2-8M26.5 30L32 46.5 37.5 30"
        fill="none"
        stroke={detailColor}
        strokeWidth={1.2}
      />
    </G>
  );
}

function Crown({ color, detailColor }: EmblemProps): ReactElement {
  return (
    <G>
      <Path d="M18.5 24l7.5 6 6-10.5L38 30l7.5-6-3 14.5h-21zM21.5 40.5h21V44h-21z" fill={color} />
      <Circle cx={32} cy={33} r={2.2} fill={detailColor} />
    </G>
  );
}

export const BADGE_EMBLEMS: Record<BadgeKind, ComponentType<EmblemProps>> = {
  goal_hunter: BallInCrosshairs,
  clean_sheet_guardian: Shield,
  streak_master: Flame,
  elite_rating: Diamond,
  top_100: Crown,
};
