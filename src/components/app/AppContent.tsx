import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { AppEnvironment } from '@/api/initializeApi';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppStartup } from '@/hooks/app/useAppStartup';
import { AppListeners } from '@/listeners/AppListeners';
import { createLinking } from '@/navigation/linking';
import { navigationRef } from '@/navigation/navigationRef';
import { navigationTheme } from '@/navigation/navigationTheme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { QueryProvider } from '@/query/QueryProvider';

import { ConnectivityBanner } from './ConnectivityBanner';

export function AppContent({ services, apiUrl }: AppEnvironment): ReactElement | null {
  const { isReady } = useAppStartup({ services, apiUrl });

  if (!isReady) return null;
  return (
    <QueryProvider>
      <NavigationContainer
        ref={navigationRef}
        linking={createLinking(apiUrl)}
        theme={navigationTheme}
        onReady={SplashScreen.hide}
      >
        <ScreenBannerContext value={<ConnectivityBanner />}>
          <RootNavigator />
        </ScreenBannerContext>
        <AppListeners />
        <ToastHost />
      </NavigationContainer>
    </QueryProvider>
  );
}
