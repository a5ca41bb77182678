import type { EmailDetail } from '../../email/emailContent.js';
import { renderEmail } from '../../email/renderEmail.js';
import type { Email } from '../../gateways/mailer.js';
import { formatInr } from '../../utils/currency.js';
import { formatPhoneNumber } from '../../utils/phone.js';
import type { NotificationContext } from './notification.repository.js';
import type { NotificationEvent } from './notification.schemas.js';
import { buildNotificationText, formatStartDate } from './notificationText.js';

const ACTION_LABEL_BY_EVENT: Record<NotificationEvent, string> = {
  created: 'Reply in Deskari',
  message: 'Reply in Deskari',
  closed: 'View the enquiry',
  overdue: 'Reply in Deskari',
  expired: 'View the enquiry',
};

function formatDuration({ plan, duration }: NotificationContext): string {
  const unit = plan === 'day' ? 'day' : 'month';
  return duration === 1 ? `1 ${unit}` : `${duration} ${unit}s`;
}

function listEnquiryDetails(context: NotificationContext): EmailDetail[] {
  const { estimatedTotalInr, contactPhone } = context;
  const details: EmailDetail[] = [
    { label: 'Option', value: context.optionLabel },
    { label: 'Team size', value: String(context.teamSize) },
    { label: 'Start date', value: formatStartDate(context.startDate) },
    { label: 'Duration', value: formatDuration(context) },
  ];
  if (estimatedTotalInr !== null) {
    details.push({ label: 'Estimate', value: `${formatInr(estimatedTotalInr)} with GST` });
  }
  if (contactPhone !== null) {
    details.push({ label: 'Phone', value: formatPhoneNumber(contactPhone), url: `tel:${contactPhone}` });
  }
  return details;
}

export function buildNotificationEmail(to: string, context: NotificationContext, threadUrl: string): Email {
  const { title, summary } = buildNotificationText(context);
  return renderEmail(to, {
    subject: title,
    heading: title,
    paragraphs: [summary],
    quote: context.body,
    details: context.recipientRole === 'operator' ? listEnquiryDetails(context) : undefined,
    action: { label: ACTION_LABEL_BY_EVENT[context.event], url: threadUrl },
    footer: 'Replies to this e-mail do not reach the enquiry, so please write in the app.',
  });
}
