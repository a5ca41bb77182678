import { apiClient, MAX_PAGE_SIZE } from './client';
import type { Schema } from './types';

export async function listMessages(enquiryId: string, cursor: string): Promise<Schema<'EnquiryMessagePage'>> {
  const params = { cursor, limit: MAX_PAGE_SIZE };
  const path = `/enquiries/${enquiryId}/messages`;
  const { data } = await apiClient.get<Schema<'EnquiryMessagePage'>>(path, { params });
  return data;
}

export async function createMessage(
  enquiryId: string,
  body: string,
  idempotencyKey: string,
): Promise<Schema<'EnquiryMessage'>> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const path = `/enquiries/${enquiryId}/messages`;
  const { data } = await apiClient.post<Schema<'EnquiryMessage'>>(path, { body }, { headers });
  return data;
}

export async function markThreadRead(enquiryId: string, sequence: number): Promise<void> {
  await apiClient.post(`/enquiries/${enquiryId}/read`, { sequence });
}
