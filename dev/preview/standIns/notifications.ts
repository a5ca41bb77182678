import type { EnquiryNotification, NotificationService, PermissionState } from '@/platform';
import { createNotificationTapQueue } from '@/platform/notificationTapQueue';

interface NotificationTray {
  displayed: EnquiryNotification[];
  tapNotification: (enquiryId: string) => void;
}

declare global {
  interface Window {
    /** Replaces the system's notification tray, which Playwright can neither read nor click. */
    notificationTray: NotificationTray;
  }
}

const PERMISSION_KEY = 'preview:notificationPermission';

async function getPermission(): Promise<PermissionState> {
  const storedState = localStorage.getItem(PERMISSION_KEY);
  return storedState === 'granted' || storedState === 'denied' ? storedState : 'undetermined';
}

async function grantPermission(): Promise<void> {
  localStorage.setItem(PERMISSION_KEY, 'granted');
}

async function requestPermission(): Promise<PermissionState> {
  if ((await getPermission()) === 'undetermined') await grantPermission();
  return getPermission();
}

export function createNotificationService(): NotificationService {
  const tapQueue = createNotificationTapQueue();
  const tray: NotificationTray = { displayed: [], tapNotification: tapQueue.enqueue };
  window.notificationTray = tray;

  return {
    getPermission,
    requestPermission,
    openSettings: grantPermission,
    subscribeToTaps: tapQueue.subscribe,
    async display(notification: EnquiryNotification): Promise<void> {
      if (!tray.displayed.some(({ id }) => id === notification.id)) tray.displayed.push(notification);
    },
    async cancelForEnquiry(cancelledId: string): Promise<void> {
      tray.displayed = tray.displayed.filter(({ enquiryId }) => enquiryId !== cancelledId);
    },
    async cancelAll(): Promise<void> {
      tray.displayed = [];
    },
  };
}
