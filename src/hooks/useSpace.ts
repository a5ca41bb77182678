import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSpace } from '@/api/space.api';
import type { Schema } from '@/api/types';
import { getDevicePosition } from '@/store/search.store';

import { spaceKeys } from './spaceKeys';
import { usePriceContext } from './usePriceContext';

export function useSpace(spaceId: string): UseQueryResult<Schema<'SpaceDetail'>> {
  const context = usePriceContext();

  return useQuery({
    queryKey: spaceKeys.detail(spaceId, context),
    queryFn: () => getSpace(spaceId, { ...context, ...getDevicePosition() }),
  });
}
