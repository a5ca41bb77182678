import { apiClient } from './client';
import type { QueryParams, Schema } from './types';

export async function searchSpaces(
  params: QueryParams<'/spaces'>,
  signal?: AbortSignal,
): Promise<Schema<'SearchPage'>> {
  const { data } = await apiClient.get<Schema<'SearchPage'>>('/spaces', { params, signal });
  return data;
}
