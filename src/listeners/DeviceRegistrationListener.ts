import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { registerDevice } from '@/api/push.api';
import { usePlatformServices, type SecureStorage } from '@/platform';
import { useSessionStore } from '@/store/session.store';

const DEVICE_TOKEN_KEY = 'deviceToken';

async function registerDeviceToken(secureStorage: SecureStorage): Promise<void> {
  const token = (await secureStorage.getItem(DEVICE_TOKEN_KEY)) ?? randomUUID();
  await secureStorage.setItem(DEVICE_TOKEN_KEY, token);
  await registerDevice({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
}

function shouldRetry(_failureCount: number, error: Error): boolean {
  return useSessionStore.getState().token !== null && !hasErrorCode(error, 'unauthenticated');
}

/** Registers this phone for pushes in each session, and schedules their collection in the background. */
export function DeviceRegistrationListener(): null {
  const { secureStorage, pushCollectionTask } = usePlatformServices();
  const sessionToken = useSessionStore((state) => state.token);
  const { mutate: startRegistration } = useMutation({
    mutationFn: () => registerDeviceToken(secureStorage),
    retry: shouldRetry,
  });

  useEffect(() => {
    if (sessionToken === null) {
      void pushCollectionTask.unschedule();
      return;
    }
    startRegistration();
    void pushCollectionTask.schedule();
  }, [sessionToken, startRegistration, pushCollectionTask]);

  return null;
}
