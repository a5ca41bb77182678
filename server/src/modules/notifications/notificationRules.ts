import type { NotificationEvent } from './notification.schemas.js';

/** Each channel is a job of its own, so that retrying one repeats no other. */
export const JOB_NAME_BY_CHANNEL = {
  push: 'send_push',
  sms: 'send_sms',
  email: 'send_email',
  /** SMS only for a recipient without an e-mail address. */
  emailOrSms: 'send_email_or_sms',
} as const;

interface NotificationRule {
  channels: (keyof typeof JOB_NAME_BY_CHANNEL)[];
  /** Whether an e-mail to this recipient about this thread within the window suppresses `emailOrSms`. */
  isThrottled: boolean;
}

export const EMAIL_WINDOW_MINUTES = 10;

export const RULE_BY_EVENT: Record<NotificationEvent, NotificationRule> = {
  created: { channels: ['push', 'sms', 'email'], isThrottled: false },
  message: { channels: ['push', 'emailOrSms'], isThrottled: true },
  closed: { channels: ['push', 'emailOrSms'], isThrottled: false },
  overdue: { channels: ['push', 'emailOrSms'], isThrottled: false },
  expired: { channels: ['push', 'emailOrSms'], isThrottled: false },
};
