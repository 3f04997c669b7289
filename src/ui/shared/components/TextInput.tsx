import { createContext, useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { Platform, TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A sheet provides its own input component, which moves the sheet above the keyboard. */
export const TextInputComponentContext = createContext<ComponentType<TextInputProps>>(NativeTextInput);

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: 0,
  paddingVertical: 12,
  fontFamily: FONTS.regular,
  fontSize: 16,
  // The enclosing box shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

/** A themed input without a box or a visible label. It fills the row that contains it. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const Input = useContext(TextInputComponentContext);
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      // Android would paint this colour opaquely behind selected text, so it keeps the native theme's accent.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[INPUT_STYLE, { color: colors.text }, style]}
    />
  );
}
