import { StackActions } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getCurrentThreadEnquiryId } from '@/navigation/currentThread';
import { navigationRef } from '@/navigation/navigationRef';
import { usePlatformServices } from '@/platform';

function openThread(enquiryId: string): void {
  if (getCurrentThreadEnquiryId() === enquiryId) return;
  // `navigate` would reuse the screen of another open thread, along with its state.
  navigationRef.dispatch(StackActions.push('EnquiryThread', { enquiryId }));
}

/** Opens the thread of a tapped notification, and clears the notifications of the visible thread. */
export function NotificationTrayListener(): null {
  const { notifications } = usePlatformServices();

  useEffect(() => notifications.subscribeToTaps(openThread), [notifications]);

  useEffect(() => {
    function cancelVisibleThreadNotifications(): void {
      const enquiryId = getCurrentThreadEnquiryId();
      if (enquiryId !== null && focusManager.isFocused()) void notifications.cancelForEnquiry(enquiryId);
    }

    const unsubscribeFromNavigation = navigationRef.addListener('state', cancelVisibleThreadNotifications);
    const unsubscribeFromFocus = focusManager.subscribe(cancelVisibleThreadNotifications);
    return (): void => {
      unsubscribeFromNavigation();
      unsubscribeFromFocus();
    };
  }, [notifications]);

  return null;
}
