import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listMessages } from '@/api/message.api';
import type { Schema } from '@/api/types';
import { enquiryKeys } from '@/hooks/enquiries/enquiryKeys';
import { CURSOR_PAGING_OPTIONS, flattenPages, prependItem, type Pages } from '@/query/pagination';
import { queryClient, restartQueries } from '@/query/queryClient';

type MessagePage = Schema<'EnquiryMessagePage'>;
type MessagePages = Pages<Schema<'EnquiryMessage'>>;

export type MessagesQuery = UseInfiniteQueryResult<Schema<'EnquiryMessage'>[]>;

function getCachedPages(enquiryId: string): MessagePages | undefined {
  return queryClient.getQueryData(enquiryKeys.messages(enquiryId));
}

/** A sent message can be cached twice: from its own response and from a refetch that came first. */
function selectMessages(data: MessagePages): Schema<'EnquiryMessage'>[] {
  const messages = flattenPages(data);
  const messagesBySequence = new Map(messages.map((message) => [message.sequence, message]));
  return [...messagesBySequence.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Appends the older entries of `cachedPage`, which keeps its cursor. After a gap, returns `page` unchanged. */
function extendPage(page: MessagePage, cachedPage: MessagePage): MessagePage {
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  const olderItems = cachedPage.items.filter(({ sequence }) => sequence < oldestSequence);
  const hasGap = olderItems.some(({ sequence }, index) => sequence !== oldestSequence - index - 1);
  if (olderItems.length === 0 || hasGap) return page;
  return { items: [...page.items, ...olderItems], nextCursor: cachedPage.nextCursor };
}

/** A thread is append-only, so a refetch requests the newest page and reuses the cached older ones. */
async function loadMessagePage(enquiryId: string, cursor: string): Promise<MessagePage> {
  const cachedPages = getCachedPages(enquiryId);
  const pageIndex = cachedPages?.pageParams.indexOf(cursor) ?? -1;
  const cachedPage = cachedPages?.pages[pageIndex];
  if (cachedPage && pageIndex > 0) return cachedPage;

  const page = await listMessages(enquiryId, cursor);
  return cachedPage ? extendPage(page, cachedPage) : page;
}

/** The loaded messages and status events, oldest first. The next page holds older ones. */
export function useMessages({ id, isSeekerDeleted }: Schema<'Enquiry'>): MessagesQuery {
  // Deleting the seeker erases text on every page, so no cached page can be reused.
  const loadPage = isSeekerDeleted ? listMessages : loadMessagePage;
  const messagesQuery = useInfiniteQuery({
    queryKey: enquiryKeys.messages(id),
    queryFn: ({ pageParam }) => loadPage(id, pageParam),
    ...CURSOR_PAGING_OPTIONS,
    select: selectMessages,
    staleTime: 0,
  });

  useEffect(() => {
    if (isSeekerDeleted) void restartQueries(enquiryKeys.messages(id));
  }, [id, isSeekerDeleted]);

  return messagesQuery;
}

export function cacheMessage(message: Schema<'EnquiryMessage'>): void {
  queryClient.setQueryData<MessagePages>(enquiryKeys.messages(message.enquiryId), (data) =>
    prependItem(data, message),
  );
}

/** Adds a message from the socket to its loaded thread, ahead of the refetch. */
export function cacheRealtimeMessage(message: Schema<'EnquiryMessage'>): void {
  const enquiry = queryClient.getQueryData<Schema<'Enquiry'>>(enquiryKeys.detail(message.enquiryId));
  const cachedPages = getCachedPages(message.enquiryId);
  if (!enquiry || !cachedPages) return;

  // The socket omits the idempotency key, so an own message would appear beside its pending copy.
  const isOwn = message.senderRole === enquiry.viewerRole;
  // After a gap, the read cursor would pass entries that were never displayed.
  const isNext = selectMessages(cachedPages).at(-1)?.sequence === message.sequence - 1;
  if (isNext && !isOwn) cacheMessage(message);
}
