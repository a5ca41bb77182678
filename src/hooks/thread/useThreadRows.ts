import { useEffect, useState } from 'react';

import type { Schema } from '@/api/types';
import { removePendingMessage, usePendingMessages } from '@/store/pendingMessage.store';
import {
  buildThreadRows,
  isConfirmed,
  type ThreadContent,
  type ThreadRow,
} from '@/utils/enquiries/threadRows';

import type { MessagesQuery } from './useMessages';

/** Fixed by the first fetch, so that neither reading nor a live message moves the unread divider. */
function useUnreadRange(readSequence: number, messagesQuery: MessagesQuery): ThreadContent['unreadRange'] {
  const [range, setRange] = useState({ after: readSequence, through: Infinity });
  const newestMessage = messagesQuery.data?.at(-1);

  if (range.through === Infinity && messagesQuery.isFetchedAfterMount && newestMessage) {
    setRange({ ...range, through: newestMessage.sequence });
  }
  return range;
}

/** The rows of a thread, newest first, as an inverted list takes them. */
export function useThreadRows(enquiry: Schema<'Enquiry'>, messagesQuery: MessagesQuery): ThreadRow[] {
  const pendingMessages = usePendingMessages(enquiry.id);
  const unreadRange = useUnreadRange(enquiry.readSequence, messagesQuery);
  const messages = messagesQuery.data;

  // A message whose response was lost is still pending here, although the server has stored it.
  useEffect(() => {
    for (const message of pendingMessages) {
      if (messages && isConfirmed(message, messages)) removePendingMessage(message.idempotencyKey);
    }
  }, [pendingMessages, messages]);

  return buildThreadRows({ enquiry, messages: messages ?? [], pendingMessages, unreadRange }).reverse();
}
