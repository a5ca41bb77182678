import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { usePriceContext } from '@/hooks/search/usePriceContext';
import { cacheSpaceSummary } from '@/hooks/spaces/spaceKeys';
import {
  addToCompareSet,
  MAX_COMPARE_COUNT,
  removeFromCompareSet,
  useCompareStore,
} from '@/store/compare.store';
import { showToast } from '@/store/toast.store';

interface CompareToggle {
  isCompared: boolean;
  toggleCompared: () => void;
}

export function useCompareToggle(space: Schema<'SpaceSummary'>): CompareToggle {
  const { t } = useTranslation();
  const context = usePriceContext();
  const isCompared = useCompareStore((state) => state.entries.some(({ id }) => id === space.id));

  function toggleCompared(): void {
    if (isCompared) {
      removeFromCompareSet(space.id);
      return;
    }

    const isAdded = addToCompareSet(space);
    if (isAdded) cacheSpaceSummary(space, context);
    else showToast({ message: t('compare.limitReached', { maxCount: MAX_COMPARE_COUNT }) });
  }

  return { isCompared, toggleCompared };
}
