import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StoreProvider } from '../../../data/store/StoreProvider';
import type { DeviceServices } from '../../../device/deviceServices';
import { DeviceServicesContext } from '../../../device/useDeviceServices';
import { i18n } from '../../shared/i18n';
import { CrashScreen } from '../CrashScreen';
import { PreferredThemeProvider } from './PreferredThemeProvider';

export function AppProviders({
  deviceServices,
  children,
}: PropsWithChildren<{ deviceServices: DeviceServices }>): ReactElement {
  return (
    <DeviceServicesContext value={deviceServices}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={error => deviceServices.errorReporter.captureError(error)}
            >
              <StoreProvider>
                <PreferredThemeProvider>{children}</PreferredThemeProvider>
              </StoreProvider>
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </DeviceServicesContext>
  );
}
