import type { Sms } from '../../gateways/smsGateway.js';
import { formatInr } from '../../utils/currency.js';
import type { NotificationContext } from './notification.repository.js';
import type { NotificationEvent } from './notification.schemas.js';
import { formatStartDate } from './notificationText.js';

// Carriers limit the length of each variable of a registered template.
const MAX_VARIABLE_LENGTH = 30;

function truncateVariable(text: string): string {
  return Array.from(text.replace(/\s+/g, ' ')).slice(0, MAX_VARIABLE_LENGTH).join('').trimEnd();
}

/** The fixed text must match the registered templates, which docs/notifications.md lists. */
export function buildNotificationSms(to: string, context: NotificationContext, threadUrl: string): Sms {
  const spaceName = truncateVariable(context.spaceName);
  const contactName = truncateVariable(context.contactName);
  const price = formatInr(context.optionPriceInr).replace('₹', 'Rs ');
  const request = `Team of ${context.teamSize} from ${formatStartDate(context.startDate)}, listed at ${price}`;

  const contentByEvent: Record<NotificationEvent, Omit<Sms, 'to'>> = {
    created: {
      template: 'newEnquiry',
      text: `Deskari: new enquiry for ${spaceName} from ${contactName}, ${context.contactPhone}. ${request}. Reply: ${threadUrl}`,
    },
    message: {
      template: 'newMessage',
      text: `Deskari: new message in the enquiry for ${spaceName}. Read it: ${threadUrl}`,
    },
    closed: {
      template: 'enquiryClosed',
      text: `Deskari: the enquiry for ${spaceName} was closed. View it: ${threadUrl}`,
    },
    overdue: {
      template: 'enquiryOverdue',
      text: `Deskari: your reply to ${contactName} about ${spaceName} is overdue. Reply: ${threadUrl}`,
    },
    expired: {
      template: 'enquiryExpired',
      text: `Deskari: your enquiry to ${spaceName} expired with no reply. View it: ${threadUrl}`,
    },
  };
  return { to, ...contentByEvent[context.event] };
}
