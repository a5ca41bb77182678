import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { closeEnquiry, dismissReply, getEnquiry } from '@/api/enquiry.api';
import type { Schema } from '@/api/types';
import { queryClient } from '@/query/queryClient';

import { enquiryKeys, invalidateEnquiries } from './enquiryKeys';

/** Without `enquiryId` the query is disabled. */
export function useEnquiry(enquiryId = ''): UseQueryResult<Schema<'Enquiry'>> {
  return useQuery({
    queryKey: enquiryKeys.detail(enquiryId),
    queryFn: enquiryId === '' ? skipToken : () => getEnquiry(enquiryId),
    staleTime: 0,
  });
}

/** Resolves with undefined when the enquiry is neither cached nor reachable. */
export async function prefetchEnquiry(enquiryId: string): Promise<Schema<'Enquiry'> | undefined> {
  const queryKey = enquiryKeys.detail(enquiryId);
  await queryClient.prefetchQuery({ queryKey, queryFn: () => getEnquiry(enquiryId) });
  return queryClient.getQueryData(queryKey);
}

/** Lets the thread render `enquiry` before its own request resolves. */
export function cacheEnquiry(enquiry: Schema<'Enquiry'>): void {
  queryClient.setQueryData(enquiryKeys.detail(enquiry.id), enquiry);
}

export function cacheChangedEnquiry(enquiry: Schema<'Enquiry'>): void {
  cacheEnquiry(enquiry);
  void invalidateEnquiries(enquiry.id);
}

export function useCloseEnquiry(enquiryId: string): UseMutationResult<Schema<'Enquiry'>, Error, string> {
  return useMutation({
    mutationFn: (reason) => closeEnquiry(enquiryId, reason),
    onSuccess: cacheChangedEnquiry,
  });
}

export function useDismissReply(enquiryId: string): UseMutationResult<Schema<'Enquiry'>, Error, void> {
  return useMutation({ mutationFn: () => dismissReply(enquiryId), onSuccess: cacheChangedEnquiry });
}
