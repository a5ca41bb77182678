import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Schema } from '@/api/types';
import type { PendingMessage } from '@/store/pendingMessage.store';
import { getDateInIndia } from '@/utils/date';

type Message = Schema<'EnquiryMessage'>;

/** Consecutive messages of one sender share a timestamp when they are at most this far apart. */
const MAX_GROUP_GAP_MINUTES = 5;

export type ThreadRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'unread'; count: number }
  | { type: 'event'; event: Message }
  | { type: 'message'; message: Message; isOwn: boolean; isSeen: boolean; showsTime: boolean }
  | { type: 'pending'; message: PendingMessage }
);

export interface ThreadContent {
  enquiry: Pick<Schema<'Enquiry'>, 'viewerRole' | 'counterpartReadSequence'>;
  /** Oldest first. */
  messages: Message[];
  pendingMessages: PendingMessage[];
  /** The sequences that were unread when the thread opened. */
  unreadRange: { after: number; through: number };
}

function hasText(message: Message): boolean {
  return message.kind === 'message' && message.body !== '';
}

function isSameGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage !== undefined &&
    hasText(nextMessage) &&
    nextMessage.senderRole === message.senderRole &&
    getDateInIndia(nextMessage.createdAt) === getDateInIndia(message.createdAt) &&
    differenceInMinutes(nextMessage.createdAt, message.createdAt) <= MAX_GROUP_GAP_MINUTES
  );
}

export function isConfirmed({ idempotencyKey }: PendingMessage, messages: Message[]): boolean {
  return messages.some((message) => message.idempotencyKey === idempotencyKey);
}

/** Returns none until the page that holds the first of them has loaded. */
function listUnreadMessages({ enquiry, messages, unreadRange }: ThreadContent): Message[] {
  const { after, through } = unreadRange;
  const entries = messages.filter(({ sequence }) => sequence > after && sequence <= through);
  if (entries[0]?.sequence !== after + 1) return [];
  return entries.filter((entry) => hasText(entry) && entry.senderRole !== enquiry.viewerRole);
}

/** Returns the rows of a thread, oldest first. */
export function buildThreadRows(content: ThreadContent): ThreadRow[] {
  const { enquiry, messages, pendingMessages } = content;
  const { viewerRole, counterpartReadSequence } = enquiry;
  const unreadMessages = listUnreadMessages(content);
  const isOnlyEnquiryUnread = unreadMessages.at(-1)?.sequence === 1;
  const textMessages = messages.filter(hasText);
  const lastSeenMessage = textMessages.findLast(
    ({ senderRole, sequence }) => senderRole === viewerRole && sequence <= counterpartReadSequence,
  );

  const rows: ThreadRow[] = [];
  let previousDate: string | undefined;
  for (const [index, message] of messages.entries()) {
    const date = getDateInIndia(message.createdAt);
    if (date !== previousDate) rows.push({ type: 'day', key: `day:${message.id}`, date });
    previousDate = date;

    if (message === unreadMessages[0] && !isOnlyEnquiryUnread) {
      rows.push({ type: 'unread', key: 'unread', count: unreadMessages.length });
    }

    if (hasText(message)) {
      const isOwn = message.senderRole === viewerRole;
      const isSeen = message === lastSeenMessage;
      const showsTime = isSeen || !isSameGroup(message, messages[index + 1]);
      rows.push({ type: 'message', key: message.id, message, isOwn, isSeen, showsTime });
    } else {
      rows.push({ type: 'event', key: message.id, event: message });
    }
  }

  for (const message of pendingMessages) {
    if (!isConfirmed(message, messages)) rows.push({ type: 'pending', key: message.idempotencyKey, message });
  }
  return rows;
}
