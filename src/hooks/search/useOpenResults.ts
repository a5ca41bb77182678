import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { loadCity } from '@/hooks/cities/useCities';
import { replaceSearch, useSearchStore, type SearchSnapshot } from '@/store/search.store';
import { showErrorToast } from '@/store/toast.store';

export async function applySearch(snapshot: SearchSnapshot): Promise<void> {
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
