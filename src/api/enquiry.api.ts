import { apiClient, MAX_PAGE_SIZE } from './client';
import type { QueryParams, RequestBody, ResponseBody, Schema } from './types';

export type NewEnquiry = RequestBody<'/enquiries', 'post'>;

export async function createEnquiry(
  newEnquiry: NewEnquiry,
  idempotencyKey: string,
): Promise<Schema<'Enquiry'>> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const { data } = await apiClient.post<Schema<'Enquiry'>>('/enquiries', newEnquiry, { headers });
  return data;
}

export async function listEnquiries(params: QueryParams<'/enquiries'>): Promise<Schema<'EnquiryPage'>> {
  const { data } = await apiClient.get<Schema<'EnquiryPage'>>('/enquiries', { params });
  return data;
}

export async function getEnquiry(enquiryId: string): Promise<Schema<'Enquiry'>> {
  const { data } = await apiClient.get<Schema<'Enquiry'>>(`/enquiries/${encodeURIComponent(enquiryId)}`);
  return data;
}

export async function getEnquiryCounts(spaceId?: string): Promise<Schema<'EnquirySummary'>> {
  // The tab badge loads on every screen, and must not interrupt browsing with Sign in.
  const config = { params: { spaceId }, skipSignInPrompt: true };
  const { data } = await apiClient.get<Schema<'EnquirySummary'>>('/enquiries/summary', config);
  return data;
}

/** Follows the cursor through every page. */
export async function listInboxSpaces(cursor?: string): Promise<Schema<'InboxSpace'>[]> {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  const { data } = await apiClient.get<ResponseBody<'/enquiries/spaces'>>('/enquiries/spaces', { params });
  const { items, nextCursor } = data;
  return nextCursor === null ? items : [...items, ...(await listInboxSpaces(nextCursor))];
}

export async function getEstimate(
  spaceId: string,
  params: QueryParams<'/spaces/{id}/estimate'>,
): Promise<Schema<'Estimate'>> {
  const { data } = await apiClient.get<Schema<'Estimate'>>(`/spaces/${spaceId}/estimate`, { params });
  return data;
}

export async function closeEnquiry(enquiryId: string, reason: string): Promise<Schema<'Enquiry'>> {
  const { data } = await apiClient.post<Schema<'Enquiry'>>(`/enquiries/${enquiryId}/close`, { reason });
  return data;
}

export async function dismissReply(enquiryId: string): Promise<Schema<'Enquiry'>> {
  const { data } = await apiClient.post<Schema<'Enquiry'>>(`/enquiries/${enquiryId}/dismiss-reply`);
  return data;
}
