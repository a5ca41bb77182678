import type { PermissionControls } from './permission';
import type { Unsubscribe } from './subscription';

export interface EnquiryNotification {
  /** Displaying the same `id` again replaces the notification without a second alert. */
  id: string;
  enquiryId: string;
  /** Plain text. */
  title: string;
  /** Plain text. */
  body: string;
}

export type NotificationTapListener = (enquiryId: string) => void;

export interface NotificationService extends PermissionControls {
  openSettings: () => Promise<void>;
  display: (notification: EnquiryNotification) => Promise<void>;
  cancelForEnquiry: (enquiryId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /**
   * Delivers each tap once, to a single subscriber. A tap that precedes the subscription, such as the
   * one that launched the app, is delivered on subscribing.
   */
  subscribeToTaps: (listener: NotificationTapListener) => Unsubscribe;
}
