import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { connectRealtime } from '@/api/realtime';
import { invalidateEnquiries } from '@/hooks/enquiries/enquiryKeys';
import { invalidateCurrentUser } from '@/hooks/profile/useProfile';
import { cacheRealtimeMessage } from '@/hooks/thread/useMessages';
import { usePlatformServices } from '@/platform';
import { useSessionToken } from '@/store/session.store';

import { collectPushes } from './collectPushes';

/** Keeps enquiries and pushes current over a socket while a user is signed in. */
export function RealtimeListener(): null {
  const { notifications } = usePlatformServices();
  const token = useSessionToken();

  useEffect(() => {
    if (token === null) return;

    // The server does not replay the events that a disconnected or suspended app has missed.
    function fetchMissedChanges(): void {
      void invalidateEnquiries();
      void collectPushes(notifications);
    }

    // The 401 response to the refetch of the user opens Sign in.
    const { socket, disconnect } = connectRealtime(token, invalidateCurrentUser);
    socket.on('connect', fetchMissedChanges);
    socket.on('enquiry:changed', ({ enquiryId, message }) => {
      if (message) cacheRealtimeMessage(message);
      void invalidateEnquiries(enquiryId);
    });
    socket.on('push:pending', () => collectPushes(notifications));
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) fetchMissedChanges();
    });

    return (): void => {
      unsubscribeFromFocus();
      disconnect();
    };
  }, [token, notifications]);

  return null;
}
