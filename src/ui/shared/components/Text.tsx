import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A computed colour, such as the readable colour on a kit. It overrides `color`. */
  tint?: string;
  align?: 'left' | 'center' | 'right';
  /** React Native's `Text` ignores it. Use `useChangeAnnouncement`. */
  'aria-live'?: never;
}

const SHRINKABLE = { flexShrink: 1, minWidth: 0 };

export function Text({ variant = 'body', color = 'text', tint, align, style, ...textProps }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_VARIANTS[variant], SHRINKABLE, { color: tint ?? colors[color], textAlign: align }, style]}
    />
  );
}
