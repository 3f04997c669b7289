import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientViewProps } from '../gradientView';

export function NativeGradientView({ angle = 180, ...props }: GradientViewProps): ReactElement {
  return <LinearGradient useAngle angle={angle} pointerEvents="none" {...props} />;
}
