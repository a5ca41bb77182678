import type { EnquiryNotification } from '../modules/notifications/notification.schemas.js';

export interface PushGateway {
  /** Addresses every device that `userId` has registered. */
  sendPush(userId: string, notification: EnquiryNotification): Promise<void>;
}
