import type { EnquiryNotification, NotificationService } from '@/platform';
import { createNotificationTapQueue } from '@/platform/notificationTapQueue';

import { FakePermission } from './FakePermission';

export class FakeNotifications extends FakePermission implements NotificationService {
  displayed: EnquiryNotification[] = [];
  openSettingsCount = 0;
  private readonly tapQueue = createNotificationTapQueue();

  subscribeToTaps = this.tapQueue.subscribe;

  openSettings = async () => {
    this.openSettingsCount += 1;
  };

  display = async (notification: EnquiryNotification) => {
    this.displayed = [...this.displayed.filter(({ id }) => id !== notification.id), notification];
  };

  cancelForEnquiry = async (enquiryId: string) => {
    this.displayed = this.displayed.filter((notification) => notification.enquiryId !== enquiryId);
  };

  cancelAll = async () => {
    this.displayed = [];
  };

  /** Call it before rendering to simulate a cold start. */
  tapNotification(enquiryId: string) {
    this.tapQueue.enqueue(enquiryId);
  }
}
