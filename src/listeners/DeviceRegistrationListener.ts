import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { registerDevice } from '@/api/push.api';
import { usePlatformServices, type SecureStorage } from '@/platform';
import { useSessionToken } from '@/store/session.store';

const DEVICE_TOKEN_KEY = 'deviceToken';
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

async function registerDeviceToken(secureStorage: SecureStorage): Promise<void> {
  const token = (await secureStorage.getItem(DEVICE_TOKEN_KEY)) ?? randomUUID();
  await secureStorage.setItem(DEVICE_TOKEN_KEY, token);
  await registerDevice({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
}

/** Retries with exponential backoff until it succeeds or the returned function is called. */
function startRegistration(secureStorage: SecureStorage): () => void {
  let isCancelled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function attemptRegistration(retryDelayMs: number): void {
    registerDeviceToken(secureStorage).catch((error: unknown) => {
      if (isCancelled || hasErrorCode(error, 'unauthenticated')) return;
      const nextRetryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => attemptRegistration(nextRetryDelayMs), retryDelayMs);
    });
  }

  attemptRegistration(FIRST_RETRY_DELAY_MS);
  return (): void => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}

/** Registers this phone for pushes in each session, and schedules their collection in the background. */
export function DeviceRegistrationListener(): null {
  const { secureStorage, pushCollectionTask } = usePlatformServices();
  const sessionToken = useSessionToken();

  useEffect(() => {
    if (sessionToken === null) {
      void pushCollectionTask.unschedule();
      return;
    }
    void pushCollectionTask.schedule();
    return startRegistration(secureStorage);
  }, [sessionToken, secureStorage, pushCollectionTask]);

  return null;
}
