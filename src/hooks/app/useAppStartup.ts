import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { initializeApi, type AppEnvironment } from '@/api/initializeApi';
import { restoreQueryCache } from '@/query/persistence';
import { useSessionStore } from '@/store/session.store';
import { fontAssets } from '@/theme/fonts';

async function restoreAppState(environment: AppEnvironment): Promise<void> {
  await initializeApi(environment);
  await restoreQueryCache(useSessionStore.getState().user?.id ?? null);
}

/** Loads the fonts and the stored state. It sends no request, so the app also starts offline. */
export function useAppStartup({ services, apiUrl }: AppEnvironment): { isReady: boolean } {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    restoreAppState({ services, apiUrl }).then(() => setIsRestored(true), showBoundary);
  }, [services, apiUrl, showBoundary]);

  // After a font error, text renders in the system font.
  return { isReady: isRestored && (areFontsLoaded || fontError !== null) };
}
