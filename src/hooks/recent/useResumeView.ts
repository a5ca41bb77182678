import { useMutation } from '@tanstack/react-query';

import type { Schema } from '@/api/types';
import { applySearch } from '@/hooks/search/useOpenResults';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { usePlan } from '@/store/search.store';

/** Returns a function that restores the search of a recent view, then opens its space. */
export function useResumeView(): (view: Schema<'RecentView'>) => void {
  const plan = usePlan();
  const openSpace = useOpenSpace();
  const { mutate: restoreSearch } = useMutation({ mutationFn: applySearch });

  return (view) => {
    const snapshot = { cityId: view.cityId, plan, ...view.filterSnapshot };
    // The space also opens when its search cannot be restored, as with an uncached city while offline.
    restoreSearch(snapshot, { onSettled: () => openSpace(view) });
  };
}
