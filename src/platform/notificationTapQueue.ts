import type { NotificationTapListener } from './notifications';
import type { Unsubscribe } from './subscription';

interface NotificationTapQueue {
  enqueue: (enquiryId: string) => void;
  subscribe: (listener: NotificationTapListener) => Unsubscribe;
}

/** Buffers taps while there is no subscriber, because a tap can precede the first render. */
export function createNotificationTapQueue(): NotificationTapQueue {
  const pendingEnquiryIds: string[] = [];
  let subscriber: NotificationTapListener | null = null;

  return {
    enqueue(enquiryId: string): void {
      if (subscriber) subscriber(enquiryId);
      else pendingEnquiryIds.push(enquiryId);
    },

    subscribe(listener: NotificationTapListener): Unsubscribe {
      subscriber = listener;
      for (const enquiryId of pendingEnquiryIds.splice(0)) listener(enquiryId);

      return () => {
        if (subscriber === listener) subscriber = null;
      };
    },
  };
}
