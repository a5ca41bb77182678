import { addHours } from 'date-fns/addHours';

import { getIndiaDate, getIndiaMidnight } from '../../utils/indiaTime.js';
import { getNextBusinessDay } from './businessDays.js';

const REMINDER_HOUR = 9;

interface ReplyDeadline {
  awaitingReplySince: Date | null;
  replyDueDate: string | null;
  reminderDueAt: Date | null;
}

export const NO_REPLY_DEADLINE: ReplyDeadline = {
  awaitingReplySince: null,
  replyDueDate: null,
  reminderDueAt: null,
};

/** `sentAt` is the time of the seeker's oldest unanswered message. */
export function calculateReplyDeadline(sentAt: Date): ReplyDeadline {
  const replyDueDate = getNextBusinessDay(getIndiaDate(sentAt));
  const reminderDate = getNextBusinessDay(replyDueDate);
  return {
    awaitingReplySince: sentAt,
    replyDueDate,
    reminderDueAt: addHours(getIndiaMidnight(reminderDate), REMINDER_HOUR),
  };
}
