import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

/** `pitch` draws a pitch in perspective; any icon name draws that icon on a centre circle. */
export type IllustrationName = 'pitch' | IconName;

function PitchIllustration(): ReactElement {
  const { colors, pitch } = useTheme();
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: 260, height: 156 }}>
      <Svg viewBox="0 0 260 156" style={StyleSheet.absoluteFill}>
        <Ellipse cx={130} cy={138} rx={126} ry={17} fill={colors.primary} opacity={0.08} />
        <Ellipse cx={130} cy={137} rx={104} ry={11} fill={colors.primary} opacity={0.12} />
        <Path
          d="M34 20H226Q236 20 238 29L254 124Q256 136 243 136H17Q4 136 6 124L22 29Q24 20 34 20Z"
          fill={pitch.grass}
        />
        <Path d="M20.8 36H239.2L242 53H18ZM15 71H245L248.3 90H11.7ZM8.4 110H251.6L253.7 122H6.3Z" fill={pitch.stripe} />
        <G fill="none" stroke={colors.white} strokeOpacity={0.55} strokeWidth={2} strokeLinejoin="round">
          <Path d="M33 28H227L243 127H17ZM130 28V52M130 102V127M29.5 50H62L56 103H21M230.5 50H198L204 103H239" />
          <Ellipse cx={130} cy={77} rx={29} ry={25} />
        </G>
      </Svg>
      <Icon name="soccer" size={32} color="white" />
    </Column>
  );
}

const TONES = {
  primary: { line: 'primary', background: 'primarySoft', content: 'onPrimarySoft' },
  warning: { line: 'warning', background: 'warningSoft', content: 'warning' },
  error: { line: 'danger', background: 'dangerSoft', content: 'onDangerSoft' },
} as const;

export type IllustrationTone = keyof typeof TONES;

interface IllustrationProps {
  name: IllustrationName;
  tone?: IllustrationTone;
}

export function Illustration({ name, tone = 'primary' }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { line, background, content } = TONES[tone];
  if (name === 'pitch') {
    return <PitchIllustration />;
  }
  return (
    <Column aria-hidden align="center" justify="center" style={{ width: 200, height: 128 }}>
      <Svg viewBox="0 0 200 128" style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors[line]} strokeOpacity={0.3} strokeWidth={2} strokeLinecap="round">
          <Circle cx={100} cy={64} r={60} />
          <Path d="M40 64H8M160 64H192" />
        </G>
        <Circle cx={100} cy={64} r={46} fill={colors[background]} />
        <G fill={colors[line]}>
          <Circle cx={147} cy={27} r={6} />
          <Circle cx={49} cy={96} r={4} opacity={0.6} />
          <Circle cx={24} cy={30} r={3} opacity={0.3} />
          <Circle cx={178} cy={102} r={3} opacity={0.3} />
        </G>
      </Svg>
      <Icon name={name} size={44} color={content} />
    </Column>
  );
}
