import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { EmptyState, Screen } from '../shared/components';
import { darkTheme, lightTheme } from '../shared/theme';

/** Renders outside the store, which may be what failed, so it follows the system theme. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation('app');
  return (
    <ThemeProvider theme={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <Screen>
        <EmptyState
          illustration="whistle"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), icon: 'refresh', onPress: resetErrorBoundary }}
        />
      </Screen>
    </ThemeProvider>
  );
}
