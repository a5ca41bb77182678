import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Schema } from '@/api/types';
import { loadCity } from '@/hooks/cities/useCities';
import { selectCity, useSearchStore } from '@/store/search.store';

/** The tabs need a city, which an install opened by a link lacks: it takes `fallbackCityId`. */
export function useOpenMyEnquiries(
  role: Schema<'Role'>,
  fallbackCityId?: string,
): UseMutationResult<void, Error, void> {
  const navigation = useNavigation();

  async function ensureCity(): Promise<void> {
    if (useSearchStore.getState().city === null && fallbackCityId) selectCity(await loadCity(fallbackCityId));
  }

  return useMutation({
    mutationFn: ensureCity,
    // After a failure, onboarding asks for the city and then opens the list.
    onSettled: () => navigation.navigate('Tabs', { screen: 'Enquiries', params: { role } }, { pop: true }),
  });
}
