import { usePermission } from '@/hooks/app/usePermission';
import { usePlatformServices, type PermissionState } from '@/platform';

interface NotificationPermission {
  /** Undefined until `getPermission` has resolved. */
  permission: PermissionState | undefined;
  /** Shows the system prompt, or opens the system settings once that prompt has been answered. */
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = usePlatformServices();
  const { permission, requestPermission } = usePermission(notifications);

  async function enableNotifications(): Promise<void> {
    if (permission === 'undetermined') await requestPermission();
    else await notifications.openSettings();
  }

  return { permission, enableNotifications };
}
