import type { Schema } from '@/api/types';

import { createPersistedStore } from './persistedStore';

export const MIN_COMPARE_COUNT = 2;
export const MAX_COMPARE_COUNT = 4;

/** The fields that the tray shows without a request. */
type CompareEntry = Pick<Schema<'SpaceSummary'>, 'id' | 'name' | 'cardPhotoUrl'>;

interface CompareState {
  entries: CompareEntry[];
}

export const useCompareStore = createPersistedStore<CompareState>(
  { name: 'compare', scope: 'account' },
  () => ({
    entries: [],
  }),
);

export function useCompareEntries(): CompareEntry[] {
  return useCompareStore((state) => state.entries);
}

/** Keeps the first `MAX_COMPARE_COUNT` of `spaces`. */
export function replaceCompareSet(spaces: CompareEntry[]): void {
  const entries = spaces
    .slice(0, MAX_COMPARE_COUNT)
    .map(({ id, name, cardPhotoUrl }) => ({ id, name, cardPhotoUrl }));
  useCompareStore.setState({ entries });
}

/** Returns false, and changes nothing, when the set is full. */
export function addToCompareSet(space: CompareEntry): boolean {
  const otherEntries = useCompareStore.getState().entries.filter(({ id }) => id !== space.id);
  if (otherEntries.length >= MAX_COMPARE_COUNT) return false;

  replaceCompareSet([...otherEntries, space]);
  return true;
}

export function removeFromCompareSet(spaceId: string): void {
  useCompareStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== spaceId) }));
}
