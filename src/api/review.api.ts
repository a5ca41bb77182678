import { apiClient } from './client';
import type { QueryParams, Schema } from './types';

export async function listReviews(
  spaceId: string,
  params: QueryParams<'/spaces/{id}/reviews'>,
): Promise<Schema<'ReviewPage'>> {
  const { data } = await apiClient.get<Schema<'ReviewPage'>>(`/spaces/${spaceId}/reviews`, { params });
  return data;
}

export async function createReview(spaceId: string, review: Schema<'ReviewInput'>): Promise<void> {
  await apiClient.post(`/spaces/${spaceId}/reviews`, review);
}
