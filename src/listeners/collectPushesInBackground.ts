import { initializeApi } from '@/api/initializeApi';
import type { PlatformServices } from '@/platform';

import { collectPushes } from './collectPushes';

/** The system can run this without mounting the app, so it restores the session itself. */
export async function collectPushesInBackground(services: PlatformServices, apiUrl: string): Promise<void> {
  await initializeApi({ services, apiUrl });
  await collectPushes(services.notifications);
}
