import { z } from 'zod';

import { idSchema, roleSchema } from '../../http/common.schemas.js';

/** The payload of every notification job. Names, addresses and message text are read at delivery. */
export const enquiryNotificationSchema = z.object({
  enquiryId: idSchema,
  event: z.enum(['created', 'message', 'closed', 'overdue', 'expired']),
  recipientRole: roleSchema,
  /** The thread entry that the notification is about. */
  sequence: z.int(),
});

export type EnquiryNotification = z.output<typeof enquiryNotificationSchema>;
export type NotificationEvent = EnquiryNotification['event'];
