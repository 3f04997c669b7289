import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const PASSES =
  'M63.38 31.91A24 24 0 0 1 72.11 38.25M77.91 56.09A24 24 0 0 1 74.57 66.36M59.4 77.38A24 24 0 0 1 48.6 77.38' +
  'M33.43 66.36A24 24 0 0 1 30.09 56.09M35.89 38.25A24 24 0 0 1 44.62 31.91';
const BALL = 'M54 44.5L63.04 51.06L59.58 61.69H48.42L44.96 51.06Z';
const PLAYERS = [
  { cx: 76.83, cy: 46.58 },
  { cx: 68.11, cy: 73.42 },
  { cx: 39.89, cy: 73.42 },
  { cx: 31.17, cy: 46.58 },
];

/** The app icon: five players passing around a ball. */
export function RondoMark({ size }: { size: number }): ReactElement {
  const { colors, medal, pitch } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="14 14 80 80">
      <Rect x={14} y={14} width={80} height={80} rx={20} fill={pitch.grass} />
      <Path d={PASSES} fill="none" stroke={colors.white} strokeWidth={3} strokeLinecap="round" />
      <Path d={BALL} fill={colors.white} stroke={colors.white} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={54} cy={30} r={5.4} fill={medal.gold} />
      {PLAYERS.map(center => (
        <Circle key={center.cx} {...center} r={5.4} fill={colors.white} />
      ))}
    </Svg>
  );
}
