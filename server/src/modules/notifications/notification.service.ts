import type { Database } from '../../db/database.js';
import type { EnquiryNotification } from './notification.schemas.js';
import { insertNotificationJobs } from './notificationQueue.repository.js';
import { JOB_NAME_BY_CHANNEL, RULE_BY_EVENT } from './notificationRules.js';

/** Queues the event's jobs in a single statement that commits with `transaction`. */
export function enqueueEnquiryNotifications(
  transaction: Database,
  notification: EnquiryNotification,
  now: Date,
): Promise<void> {
  const { channels, isThrottled } = RULE_BY_EVENT[notification.event];
  const jobNames = channels.map((channel) => JOB_NAME_BY_CHANNEL[channel]);
  return insertNotificationJobs(transaction, { notification, jobNames, isThrottled, now });
}
