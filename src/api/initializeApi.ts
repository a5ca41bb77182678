import { onlineManager } from '@tanstack/react-query';

import type { PlatformServices } from '@/platform';
import { hydrateStores } from '@/store/persistedStore';
import { restoreSession, useSessionStore } from '@/store/session.store';

import { apiClient } from './client';

export interface AppEnvironment {
  services: PlatformServices;
  apiUrl: string;
}

/** Prepares `apiClient`, the session and the persisted stores, for the app or for a background task. */
export async function initializeApi({ services, apiUrl }: AppEnvironment): Promise<void> {
  apiClient.defaults.baseURL = apiUrl;
  onlineManager.setOnline(await services.network.getIsOnline());

  // A background task can run in the process of an open app, whose state is newer than storage.
  if (useSessionStore.getState().isRestored) return;
  await hydrateStores();
  await restoreSession(services);
}
