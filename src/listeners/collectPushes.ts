import { focusManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { acknowledgePush, listPushes } from '@/api/push.api';
import type { Schema } from '@/api/types';
import { getCurrentThreadEnquiryId } from '@/navigation/currentThread';
import type { NotificationService } from '@/platform';
import { useNotificationStore } from '@/store/notification.store';
import { useSessionStore } from '@/store/session.store';

let latestCollection = Promise.resolve();

async function displayPush(notifications: NotificationService, push: Schema<'Push'>): Promise<void> {
  const isThreadVisible = focusManager.isFocused() && getCurrentThreadEnquiryId() === push.enquiryId;
  if (isThreadVisible || push.id === useNotificationStore.getState().lastDisplayedPushId) return;

  await notifications.display(push);
  useNotificationStore.setState({ lastDisplayedPushId: push.id });
}

async function processPendingPushes(notifications: NotificationService): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) return;

  const isPermitted = (await notifications.getPermission()) === 'granted';
  const { items, nextCursor } = await listPushes();
  for (const push of items) {
    // The account can sign out while a request is in flight.
    if (useSessionStore.getState().token !== token) return;
    if (isPermitted) await displayPush(notifications, push);
    await acknowledgePush(push.id);
  }
  // Acknowledged pushes leave the list, so the next page needs no cursor.
  if (nextCursor !== null) await processPendingPushes(notifications);
}

/** After a failed request, the server keeps the remaining pushes for the next collection. */
function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

/** Displays and acknowledges the pending pushes. Calls run in sequence, so that none displays a push twice. */
export function collectPushes(notifications: NotificationService): Promise<void> {
  const runCollection = (): Promise<void> => processPendingPushes(notifications).catch(ignoreApiError);
  latestCollection = latestCollection.then(runCollection, runCollection);
  return latestCollection;
}
