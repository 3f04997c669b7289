import type { FormationSlot } from '@rondo/football-rules/lineup';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const WIDTH = 358;
const HEIGHT = 410;
const STRIPE_HEIGHT = HEIGHT / 8;
// The touchlines, the halfway line's centre circle, the penalty area and arc, and the goal area.
const MARKINGS_PATH =
  'M11 11H347V399H11ZM127 11A52 52 0 0 0 231 11M89 399V322H269V399M145 322A60 60 0 0 1 213 322M137 399V369H221V399';

export const PITCH_TOKEN_SIZE = 44;

/** One side's half of the pitch, with its goal at the bottom. Position children with `PitchSlot`. */
export function Pitch({ children }: { children: ReactNode }): ReactElement {
  const { pitch, radius } = useTheme();
  return (
    <View style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }}>
      <View style={[StyleSheet.absoluteFill, { overflow: 'hidden', borderRadius: radius.card }]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Rect width={WIDTH} height={HEIGHT} fill={pitch.grass} />
          <G fill={pitch.stripe}>
            {[1, 3, 5, 7].map(index => (
              <Rect key={index} y={index * STRIPE_HEIGHT} width={WIDTH} height={STRIPE_HEIGHT} />
            ))}
          </G>
          <Path d={MARKINGS_PATH} fill="none" stroke={pitch.line} strokeWidth={2} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

interface PitchSlotProps {
  slot: FormationSlot;
  /** All slots of the formation. The fullest line limits the width of a name. */
  slots: readonly FormationSlot[];
  children: ReactNode;
}

/** Centres the circle of a `PlayerToken` on the slot's coordinates. */
export function PitchSlot({ slot, slots, children }: PitchSlotProps): ReactElement {
  const lineSize = slots.filter(other => other.y === slot.y).length;
  const widthRatio = Math.min(0.3, 1 / lineSize);
  return (
    <View
      style={{
        position: 'absolute',
        left: `${(slot.x - widthRatio / 2) * 100}%`,
        top: `${slot.y * 100}%`,
        width: `${widthRatio * 100}%`,
        paddingHorizontal: 3,
        marginTop: -PITCH_TOKEN_SIZE / 2 - 2,
      }}
    >
      {children}
    </View>
  );
}
