// Notifee is no longer maintained. Keep every import of it in this file, so that a fork can replace it.
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import escapeHtml from 'escape-html';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n';
import { colors } from '@/theme';

import type { EnquiryNotification, NotificationService, NotificationTapListener } from '../notifications';
import { createNotificationTapQueue } from '../notificationTapQueue';
import type { PermissionState } from '../permission';
import type { Unsubscribe } from '../subscription';

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

// Android 13 and later report DENIED before the first prompt, so the request is recorded locally.
async function isAndroidPromptPending(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return false;
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null;
}

async function getPermission(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionState> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

function openSettings(): Promise<void> {
  return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
}

// On Android, notifee renders the title and the body as HTML.
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function displayNotification({ id, enquiryId, title, body }: EnquiryNotification): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'enquiries',
    name: i18n.t('platform.enquiryChannelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  await notifee.displayNotification({
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { enquiryId, displayedAt: new Date().toISOString() },
    android: {
      channelId,
      // The drawable that the expo-asset plugin in app.config.ts copies into the Android project.
      smallIcon: 'notification_icon',
      color: colors.primary,
      onlyAlertOnce: true,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
    ios: { threadId: enquiryId, sound: 'default' },
  });
}

async function cancelForEnquiry(enquiryId: string): Promise<void> {
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    if (id && notification.data?.enquiryId === enquiryId) await notifee.cancelNotification(id);
  }
}

function cancelAll(): Promise<void> {
  return notifee.cancelAllNotifications();
}

/** Must run while the bundle loads, because notifee delivers background events before any component mounts. */
export function createNotificationService(): NotificationService {
  const tapQueue = createNotificationTapQueue();
  // The tap that launches the app arrives twice: as an event and as the initial notification.
  const handledTapKeys = new Set<string>();

  function handleTap({ id, data }: Notification): void {
    const tapKey = `${id}@${data?.displayedAt}`;
    if (typeof data?.enquiryId !== 'string' || handledTapKeys.has(tapKey)) return;
    handledTapKeys.add(tapKey);
    tapQueue.enqueue(data.enquiryId);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) handleTap(detail.notification);
  }

  async function handleInitialNotification(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) handleTap(initialNotification.notification);
  }

  function subscribeToTaps(listener: NotificationTapListener): Unsubscribe {
    void handleInitialNotification();
    return tapQueue.subscribe(listener);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    openSettings,
    display: displayNotification,
    cancelForEnquiry,
    cancelAll,
    subscribeToTaps,
  };
}
