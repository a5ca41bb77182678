import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCities, listLocalities } from '@/api/city.api';
import type { Schema } from '@/api/types';
import { queryClient } from '@/query/queryClient';

function getCitiesKey(query: string): string[] {
  return ['cities', query];
}

/** Cities with spaces come first. `query` also matches former names. */
export function useCities(query = ''): UseQueryResult<Schema<'City'>[]> {
  return useQuery({
    queryKey: getCitiesKey(query),
    queryFn: ({ signal }) => listCities({ query }, signal),
    placeholderData: keepPreviousData,
  });
}

export async function loadCity(cityId: string): Promise<Schema<'City'>> {
  const cities = await queryClient.ensureQueryData({
    queryKey: getCitiesKey(''),
    queryFn: () => listCities({}),
  });
  const city = cities.find(({ id }) => id === cityId);
  if (!city) throw new Error(`cityId must identify a listed city, received ${cityId}`);
  return city;
}

/** The localities with the most spaces come first. */
export function useLocalities(cityId: string): UseQueryResult<Schema<'Locality'>[]> {
  return useQuery({
    queryKey: ['localities', cityId],
    queryFn: ({ signal }) => listLocalities(cityId, signal),
  });
}
