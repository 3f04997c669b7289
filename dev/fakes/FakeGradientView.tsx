import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientViewProps } from '../../src/device/gradientView';

export function FakeGradientView({ colors, locations, angle = 180, style }: GradientViewProps): ReactElement {
  const stops = colors.map((color, index) => `${color} ${(locations?.[index] ?? index / (colors.length - 1)) * 100}%`);
  const gradientStyle = { backgroundImage: `linear-gradient(${angle}deg, ${stops.join(', ')})`, pointerEvents: 'none' };
  return <View style={[style, gradientStyle as ViewStyle]} />;
}
