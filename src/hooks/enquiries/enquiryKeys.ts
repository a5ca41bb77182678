import { spaceKeys } from '@/hooks/spaces/spaceKeys';
import { queryClient, restartQueries } from '@/query/queryClient';

export const enquiryKeys = {
  all: ['enquiries'],
  lists: ['enquiries', 'list'],
  counts: ['enquiries', 'counts'],
  inboxSpaces: ['enquiries', 'inboxSpaces'],
  /** Also the prefix of the enquiry's `messages` key. */
  detail: (enquiryId: string) => ['enquiries', 'detail', enquiryId] as const,
  messages: (enquiryId: string) => ['enquiries', 'detail', enquiryId, 'messages'] as const,
} as const;

/** Refetches the lists, the counts and the thread of `enquiryId`, or every thread when it is omitted. */
export async function invalidateEnquiries(enquiryId?: string): Promise<void> {
  const queryKeys =
    enquiryId === undefined
      ? [enquiryKeys.all]
      : [enquiryKeys.detail(enquiryId), enquiryKeys.lists, enquiryKeys.counts];
  await Promise.all([
    ...queryKeys.map(restartQueries),
    // A space's detail names the viewer's open enquiries, and whether they may review it.
    queryClient.invalidateQueries({ queryKey: spaceKeys.all }),
  ]);
}
