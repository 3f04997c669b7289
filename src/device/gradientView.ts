import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface GradientViewProps {
  colors: string[];
  /** The stop of each colour, from 0 to 1. Stops are evenly spaced by default. */
  locations?: number[];
  /** Degrees, as in CSS: 90 runs left to right and 180, the default, top to bottom. */
  angle?: number;
  style?: StyleProp<ViewStyle>;
}

/** A childless linear gradient that ignores touches. Use it as an absolutely positioned background. */
export type GradientView = ComponentType<GradientViewProps>;
