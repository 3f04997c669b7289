import { useId, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { darkTheme } from '../../../shared/theme';

const STRIPES_PATH =
  'M80 230H240L-60 720H-410ZM400 230H560L470 720H200ZM720 230H880L1080 720H810ZM1040 230H1200L1690 720H1340Z';
const FLOODLIGHT_OFFSETS = [700, 1010];

/** A floodlit pitch seen from the touchline, which stands in for the camera's picture. */
export function PitchBackdrop({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors, pitch } = darkTheme;
  const skyId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 1280 720" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.surface} />
            <Stop offset={1} stopColor={colors.borderStrong} />
          </LinearGradient>
        </Defs>
        <Rect width={1280} height={230} fill={`url(#${skyId})`} />
        {FLOODLIGHT_OFFSETS.map(offset => (
          <G key={offset} transform={`translate(${offset} 112)`}>
            <Path d="M0 10L-150 118H150Z" fill={colors.white} opacity={0.06} />
            <Rect x={-2} width={4} height={118} fill={colors.surface} />
            <Rect x={-22} width={44} height={12} rx={4} fill={colors.text} />
          </G>
        ))}
        <Rect y={208} width={1280} height={22} fill={colors.surface} />
        <Rect y={230} width={1280} height={490} fill={pitch.grass} />
        <Path d={STRIPES_PATH} fill={pitch.stripe} />
        <G fill="none" stroke={pitch.line} strokeWidth={5}>
          <Path d="M0 262H1280M640 262V720" />
          <Ellipse cx={640} cy={450} rx={240} ry={74} />
        </G>
      </Svg>
    </View>
  );
}
