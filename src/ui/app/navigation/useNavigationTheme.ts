import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

export function useNavigationTheme(): Theme {
  const { isDark, colors, fonts } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.live,
      },
      fonts: { ...DefaultTheme.fonts, medium: { fontFamily: fonts.semiBold, fontWeight: 'normal' } },
    }),
    [isDark, colors, fonts],
  );
}
