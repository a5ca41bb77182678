import { useNavigation } from '@react-navigation/native';

import { selectSort, updateFilters, type SearchSnapshot } from '@/store/search.store';

type SearchShortcut = Pick<SearchSnapshot, 'types' | 'localities' | 'sort'>;

/**
 * Returns a function that opens Results from a shortcut on Home. It replaces the previous shortcut's
 * types and localities, and keeps the other filters because they describe the team.
 */
export function useBrowseSpaces(): (shortcut: SearchShortcut) => void {
  const navigation = useNavigation();

  return ({ types = [], localities = [], sort }) => {
    updateFilters({ types, localities });
    if (sort) selectSort(sort);
    navigation.navigate('Results');
  };
}
