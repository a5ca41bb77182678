import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getEnquiryCounts, listEnquiries, listInboxSpaces } from '@/api/enquiry.api';
import type { QueryParams, Schema } from '@/api/types';
import { CURSOR_PAGING_OPTIONS, flattenPages } from '@/query/pagination';
import { useIsSignedIn } from '@/store/session.store';

import { enquiryKeys } from './enquiryKeys';

export type StatusFilter = Schema<'EnquiryStatus'> | 'all' | 'needsReply';

export interface EnquiryFilter {
  role: Schema<'Role'>;
  status: StatusFilter;
  spaceId?: string;
}

function buildListParams({ role, status, spaceId }: EnquiryFilter): QueryParams<'/enquiries'> {
  if (status === 'all') return { role, spaceId };
  if (status === 'needsReply') return { role, spaceId, needsReply: 'true' };
  return { role, spaceId, status };
}

export function useEnquiries(filter: EnquiryFilter): UseInfiniteQueryResult<Schema<'Enquiry'>[]> {
  return useInfiniteQuery({
    queryKey: [...enquiryKeys.lists, filter],
    queryFn: ({ pageParam }) => listEnquiries({ ...buildListParams(filter), cursor: pageParam }),
    ...CURSOR_PAGING_OPTIONS,
    select: flattenPages,
  });
}

export function useEnquiryCounts(spaceId?: string): Schema<'EnquirySummary'> | undefined {
  const isSignedIn = useIsSignedIn();
  const { data: counts } = useQuery({
    queryKey: [...enquiryKeys.counts, { spaceId }],
    queryFn: () => getEnquiryCounts(spaceId),
    enabled: isSignedIn,
  });
  return isSignedIn ? counts : undefined;
}

/** Unread thread entries of the signed-in user, as a seeker and as an operator. */
export function useUnreadEnquiryCount(): number {
  const counts = useEnquiryCounts();
  return counts ? counts.seekerUnreadCount + counts.operatorUnreadCount : 0;
}

export function useInboxSpaces(): UseQueryResult<Schema<'InboxSpace'>[]> {
  return useQuery({ queryKey: enquiryKeys.inboxSpaces, queryFn: () => listInboxSpaces() });
}
