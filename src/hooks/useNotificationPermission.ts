import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePlatformServices, type PermissionState } from '@/platform';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  permission: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings once that prompt has been answered. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatformServices();
  const [permission, setPermission] = useState<PermissionState>();

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    readPermission();
    // The permission can change in the system settings while the app is in the background.
    return focusManager.subscribe(readPermission);
  }, [notifications]);

  async function enableNotifications(): Promise<void> {
    if (permission === 'undetermined') setPermission(await notifications.requestPermission());
    else await notifications.openSettings();
  }

  return { permission, enableNotifications };
}
