import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { listMessages } from '@/api/message.api';
import type { Schema } from '@/api/types';
import { enquiryKeys } from '@/hooks/enquiries/enquiryKeys';
import { CURSOR_PAGING_OPTIONS, flattenPages, prependItem, type Pages } from '@/query/pagination';
import { queryClient } from '@/query/queryClient';

type MessagePages = Pages<Schema<'EnquiryMessage'>>;

export type MessagesQuery = UseInfiniteQueryResult<Schema<'EnquiryMessage'>[]>;

/** A sent message can be cached twice: from its own response and from a refetch that came first. */
function selectMessages(data: MessagePages): Schema<'EnquiryMessage'>[] {
  const messages = flattenPages(data);
  const messagesBySequence = new Map(messages.map((message) => [message.sequence, message]));
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** The loaded messages and status events, oldest first. The next page holds older ones. */
export function useMessages(enquiryId: string): MessagesQuery {
  return useInfiniteQuery({
    queryKey: enquiryKeys.messages(enquiryId),
    queryFn: ({ pageParam }) => listMessages(enquiryId, pageParam),
    ...CURSOR_PAGING_OPTIONS,
    select: selectMessages,
    staleTime: 0,
  });
}

export function cacheMessage(message: Schema<'EnquiryMessage'>): void {
  queryClient.setQueryData<MessagePages>(enquiryKeys.messages(message.enquiryId), (data) =>
    prependItem(data, message),
  );
}

/** Adds a message from the socket to its loaded thread, ahead of the refetch. */
export function cacheRealtimeMessage(message: Schema<'EnquiryMessage'>): void {
  const enquiry = queryClient.getQueryData<Schema<'Enquiry'>>(enquiryKeys.detail(message.enquiryId));
  const cachedPages = queryClient.getQueryData<MessagePages>(enquiryKeys.messages(message.enquiryId));
  if (!enquiry || !cachedPages) return;

  // The socket omits the idempotency key, so an own message would appear beside its pending copy.
  const isOwn = message.senderRole === enquiry.viewerRole;
  // After a gap, the read cursor would pass entries that were never displayed.
  const isNext = selectMessages(cachedPages).at(-1)?.sequence === message.sequence - 1;
  if (isNext && !isOwn) cacheMessage(message);
}
