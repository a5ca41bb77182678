import { apiClient } from './client';
import type { QueryParams, Schema } from './types';

export async function listSavedSpaces(params: QueryParams<'/saved'>): Promise<Schema<'SavedSpacePage'>> {
  const { data } = await apiClient.get<Schema<'SavedSpacePage'>>('/saved', { params });
  return data;
}

export async function listSavedSpaceIds(): Promise<string[]> {
  const { data } = await apiClient.get<Schema<'SavedSpaceIds'>>('/saved/ids');
  return data.spaceIds;
}

export async function saveSpace(spaceId: string): Promise<void> {
  await apiClient.post('/saved', { spaceId });
}

export async function removeSavedSpace(spaceId: string): Promise<void> {
  await apiClient.delete(`/saved/${spaceId}`);
}
