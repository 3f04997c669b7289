import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useDeviceServices } from '../../../device/useDeviceServices';
import { getContrastRatio, getSideColors, mixColors, type Theme } from '../theme';
import type { MatchSides } from './types';

const RATIO_STEP = 0.02;
const GRADIENT_STOPS = [0, 0.44, 0.56, 1];

/** Tints the surface with `kitColor`, as strongly as secondary text on it allows. */
export function getBackdropColor({ colors, isDark }: Theme, kitColor: string): string {
  let ratio = isDark ? 0.38 : 0.18;
  while (getContrastRatio(mixColors(colors.surface, kitColor, ratio), colors.textSecondary) < 4.5) {
    ratio -= RATIO_STEP;
  }
  return mixColors(colors.surface, kitColor, ratio);
}

/** Fills its parent with a blend of the two sides' colours. */
export function MatchBackdrop({ match }: { match: MatchSides }): ReactElement {
  const theme = useTheme();
  const { GradientView } = useDeviceServices();
  const { home, away } = getSideColors(match.home, match.away);
  const { surface } = theme.colors;
  const colors = [getBackdropColor(theme, home), surface, surface, getBackdropColor(theme, away)];
  return <GradientView colors={colors} locations={GRADIENT_STOPS} angle={90} style={StyleSheet.absoluteFill} />;
}
