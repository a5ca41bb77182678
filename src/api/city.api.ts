import { apiClient } from './client';
import { hasErrorCode } from './errors';
import type { QueryParams, Schema } from './types';

export async function listCities(): Promise<Schema<'City'>[]> {
  const { data } = await apiClient.get<Schema<'CityList'>>('/cities');
  return data.items;
}

/** Resolves to null when no city is within the server's maximum distance. */
export async function findNearestCity(
  params: QueryParams<'/cities/nearest'>,
): Promise<Schema<'City'> | null> {
  try {
    const { data } = await apiClient.get<Schema<'City'>>('/cities/nearest', { params });
    return data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export async function listLocalities(cityId: string, signal?: AbortSignal): Promise<Schema<'Locality'>[]> {
  const { data } = await apiClient.get<Schema<'LocalityList'>>(`/cities/${cityId}/localities`, { signal });
  return data.items;
}
