import { useEffect } from 'react';

import { usePlatformServices, type NotificationService } from '@/platform';
import { useNotificationStore } from '@/store/notification.store';

async function requestPermissionOnce(notifications: NotificationService): Promise<void> {
  if (useNotificationStore.getState().hasRequestedPermission) return;
  useNotificationStore.setState({ hasRequestedPermission: true });
  if ((await notifications.getPermission()) === 'undetermined') await notifications.requestPermission();
}

/** Shows the system prompt the first time that the calling component mounts on this phone. */
export function useInitialNotificationRequest(): void {
  const { notifications } = usePlatformServices();

  useEffect(() => {
    void requestPermissionOnce(notifications);
  }, [notifications]);
}
