import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme';

export interface PressableProps extends Omit<NativePressableProps, 'role' | 'style'> {
  role: 'button' | 'link' | 'tab' | 'radio' | 'checkbox' | 'switch';
  label: string;
  style?: StyleProp<ViewStyle>;
}

const TOUCH_TARGET: ViewStyle = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' };
const PRESSED: ViewStyle = { opacity: 0.6 };
const DISABLED: ViewStyle = { opacity: 0.45 };

/** The base of every control: it has a role, a label, a 44 dp target and a pressed state. */
export function Pressable({ label, style, disabled, ...pressableProps }: PressableProps): ReactElement {
  // A busy control ignores presses too, but its spinner must stay legible.
  const isDimmed = disabled && !pressableProps['aria-busy'];
  return (
    <NativePressable
      {...pressableProps}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [TOUCH_TARGET, style, pressed && PRESSED, isDimmed && DISABLED]}
    />
  );
}
