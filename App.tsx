import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppEnvironment } from '@/api/initializeApi';
import { AppContent } from '@/components/app/AppContent';
import { i18n } from '@/i18n';
import { PlatformServicesContext } from '@/platform';
import { clearQueryCache } from '@/query/persistence';
import { CrashScreen } from '@/screens/app/CrashScreen';

void SplashScreen.preventAutoHideAsync();

function handleCrash(): void {
  SplashScreen.hide();
  // A cached response that a screen cannot render would otherwise crash every retry and every launch.
  void clearQueryCache();
}

export function App({ services, apiUrl }: AppEnvironment): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <PlatformServicesContext value={services}>
              <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
                <AppContent services={services} apiUrl={apiUrl} />
              </ErrorBoundary>
            </PlatformServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
