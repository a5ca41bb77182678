import { apiClient } from './client';
import type { QueryParams, RequestBody, Schema } from './types';

export async function listRecentViews(params: QueryParams<'/recent'>): Promise<Schema<'RecentView'>[]> {
  const { data } = await apiClient.get<Schema<'RecentViewList'>>('/recent', { params });
  return data.items;
}

export async function mergeRecentViews(views: RequestBody<'/recent', 'put'>['views']): Promise<void> {
  await apiClient.put('/recent', { views }, { skipSignInPrompt: true });
}
