import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { NotificationContext } from './notification.repository.js';

interface NotificationText {
  title: string;
  summary: string;
}

/** Formats YYYY-MM-DD as "Mon, 1 Feb 2027". */
export function formatStartDate(startDate: string): string {
  return format(parseISO(startDate), 'EEE, d MMM yyyy');
}

/** The wording that a push and an e-mail share. */
export function buildNotificationText(context: NotificationContext): NotificationText {
  const { spaceName, contactName } = context;
  const isForSeeker = context.recipientRole === 'seeker';
  const request = `${context.optionLabel} for ${context.teamSize}, from ${formatStartDate(context.startDate)}`;

  switch (context.event) {
    case 'created':
      return { title: `New enquiry for ${spaceName}`, summary: `${contactName} asks about ${request}.` };
    case 'message':
      return {
        title: isForSeeker ? `${spaceName} replied` : `${contactName} wrote about ${spaceName}`,
        summary: request,
      };
    case 'closed':
      return {
        title: isForSeeker
          ? `${spaceName} closed your enquiry`
          : `${contactName} closed their enquiry for ${spaceName}`,
        summary: isForSeeker ? 'Still interested? Send a message to reopen it.' : 'No reply is needed.',
      };
    case 'overdue':
      return {
        title: `${contactName} is waiting for your reply`,
        summary: `Your reply to their enquiry for ${spaceName} is overdue.`,
      };
    case 'expired':
      return {
        title: `Your enquiry to ${spaceName} expired`,
        summary: 'They did not reply in time. You can enquire again or see similar spaces.',
      };
  }
}
