import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector } from '../../../data/store/hooks';
import { selectThemePreference } from '../../../data/store/preferencesSlice';
import { darkTheme, lightTheme } from '../../shared/theme';

export function PreferredThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  return <ThemeProvider theme={isDark ? darkTheme : lightTheme}>{children}</ThemeProvider>;
}
