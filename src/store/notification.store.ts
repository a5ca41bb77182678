import { createPersistedStore } from './persistedStore';

interface NotificationState {
  /** Whether the app has shown the system prompt without the user asking for it. */
  hasRequestedPermission: boolean;
  /** The server returns this push again if its acknowledgement was lost. */
  lastDisplayedPushId: string | null;
}

export const useNotificationStore = createPersistedStore<NotificationState>(
  { name: 'notification', scope: 'device' },
  () => ({ hasRequestedPermission: false, lastDisplayedPushId: null }),
);
