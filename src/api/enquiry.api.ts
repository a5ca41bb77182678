import { apiClient } from './client';
import type { QueryParams, RequestBody, ResponseBody, Schema } from './types';

const MAX_PAGE_SIZE = 50;

export type NewEnquiry = RequestBody<'/enquiries', 'post'>;

export async function createEnquiry(
  newEnquiry: NewEnquiry,
  idempotencyKey: string,
): Promise<Schema<'Enquiry'>> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const response = await apiClient.post<Schema<'Enquiry'>>('/enquiries', newEnquiry, { headers });
  return response.data;
}

export async function listEnquiries(params: QueryParams<'/enquiries'>): Promise<Schema<'EnquiryPage'>> {
  const response = await apiClient.get<Schema<'EnquiryPage'>>('/enquiries', { params });
  return response.data;
}

export async function getEnquiry(enquiryId: string): Promise<Schema<'Enquiry'>> {
  const response = await apiClient.get<Schema<'Enquiry'>>(`/enquiries/${encodeURIComponent(enquiryId)}`);
  return response.data;
}

export async function getEnquiryCounts(spaceId?: string): Promise<Schema<'EnquirySummary'>> {
  // The tab badge loads on every screen, and must not interrupt browsing with Sign in.
  const config = { params: { spaceId }, skipSignInPrompt: true };
  const response = await apiClient.get<Schema<'EnquirySummary'>>('/enquiries/summary', config);
  return response.data;
}

/** Follows the cursor through every page. */
export async function listInboxSpaces(cursor?: string): Promise<Schema<'InboxSpace'>[]> {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  const response = await apiClient.get<ResponseBody<'/enquiries/spaces'>>('/enquiries/spaces', { params });
  const { items, nextCursor } = response.data;
  return nextCursor === null ? items : [...items, ...(await listInboxSpaces(nextCursor))];
}

export async function getEstimate(
  spaceId: string,
  params: QueryParams<'/spaces/{id}/estimate'>,
): Promise<Schema<'Estimate'>> {
  const response = await apiClient.get<Schema<'Estimate'>>(`/spaces/${spaceId}/estimate`, { params });
  return response.data;
}

export async function closeEnquiry(enquiryId: string, reason: string): Promise<Schema<'Enquiry'>> {
  const response = await apiClient.post<Schema<'Enquiry'>>(`/enquiries/${enquiryId}/close`, { reason });
  return response.data;
}

export async function dismissReply(enquiryId: string): Promise<Schema<'Enquiry'>> {
  const response = await apiClient.post<Schema<'Enquiry'>>(`/enquiries/${enquiryId}/dismiss-reply`);
  return response.data;
}

export async function listMessages(enquiryId: string, cursor: string): Promise<Schema<'EnquiryMessagePage'>> {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  const path = `/enquiries/${enquiryId}/messages`;
  const response = await apiClient.get<Schema<'EnquiryMessagePage'>>(path, { params });
  return response.data;
}

export async function createMessage(
  enquiryId: string,
  body: string,
  idempotencyKey: string,
): Promise<Schema<'EnquiryMessage'>> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const path = `/enquiries/${enquiryId}/messages`;
  const response = await apiClient.post<Schema<'EnquiryMessage'>>(path, { body }, { headers });
  return response.data;
}

export async function markThreadRead(enquiryId: string, sequence: number): Promise<void> {
  await apiClient.post(`/enquiries/${enquiryId}/read`, { sequence });
}
