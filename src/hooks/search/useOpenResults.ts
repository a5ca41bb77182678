import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { loadCity } from '@/hooks/cities/useCities';
import {
  canApplyPriceContext,
  replaceSearch,
  useSearchStore,
  type SearchSnapshot,
} from '@/store/search.store';
import { showErrorToast } from '@/store/toast.store';

export async function applySearch(snapshot: SearchSnapshot): Promise<void> {
  if (!canApplyPriceContext(snapshot)) {
    throw new ApiError({ code: 'offline', message: 'plan, teamSize and budgetMinInr cannot change offline' });
  }

  const selectedCity = useSearchStore.getState().city;
  const city = selectedCity?.id === snapshot.cityId ? selectedCity : await loadCity(snapshot.cityId);
  replaceSearch(city, snapshot);
}

/** Returns a function that replaces the whole search with `snapshot`, then opens Results. */
export function useOpenResults(): (snapshot: SearchSnapshot) => void {
  const navigation = useNavigation();
  const { mutate } = useMutation({
    mutationFn: applySearch,
    onSuccess: () => navigation.navigate('Results'),
    onError: showErrorToast,
  });
  return mutate;
}
