import type { MapBounds } from '@/platform';

import { apiClient } from './client';
import type { QueryParams, Schema } from './types';

type ListParamName = 'localities' | 'types' | 'amenities';

export type SearchParams = Omit<QueryParams<'/spaces'>, ListParamName | 'bounds'> &
  Pick<Schema<'FilterSnapshot'>, ListParamName> & { bounds?: MapBounds };

export async function searchSpaces(
  { bounds, ...params }: SearchParams,
  signal?: AbortSignal,
): Promise<Schema<'SearchPage'>> {
  const edges = bounds && [bounds.south, bounds.west, bounds.north, bounds.east];
  const { data } = await apiClient.get<Schema<'SearchPage'>>('/spaces', {
    params: { ...params, bounds: edges },
    signal,
  });
  return data;
}
