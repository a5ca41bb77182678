import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCities, listLocalities } from '@/api/city.api';
import type { Schema } from '@/api/types';
import { queryClient } from '@/query/queryClient';

const citiesQueryOptions = queryOptions({ queryKey: ['cities'], queryFn: listCities });

/** Cities with spaces come first. */
export function useCities(): UseQueryResult<Schema<'City'>[]> {
  return useQuery(citiesQueryOptions);
}

export async function loadCity(cityId: string): Promise<Schema<'City'>> {
  const cities = await queryClient.ensureQueryData(citiesQueryOptions);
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
