import { apiClient } from './client';
import type { QueryParams, Schema } from './types';

export async function getSpace(
  spaceId: string,
  params: QueryParams<'/spaces/{id}'>,
): Promise<Schema<'SpaceDetail'>> {
  // `spaceId` can come from a link, so it must not be able to add path segments.
  const { data } = await apiClient.get<Schema<'SpaceDetail'>>(`/spaces/${encodeURIComponent(spaceId)}`, {
    params,
  });
  return data;
}

export async function listSpaceSummaries(
  ids: string[],
  params: Omit<QueryParams<'/space-summaries'>, 'ids'>,
): Promise<Schema<'SpaceSummary'>[]> {
  const { data } = await apiClient.get<Schema<'SpaceSummaryList'>>('/space-summaries', {
    params: { ...params, ids },
  });
  return data.items;
}

export function getSpaceLink(spaceId: string): string {
  return apiClient.getUri({ url: `/app/spaces/${spaceId}` });
}
