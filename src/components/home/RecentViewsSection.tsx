import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { applySearch } from '@/hooks/useOpenResults';
import { useOpenSpace } from '@/hooks/useOpenSpace';
import { useRecentViews } from '@/hooks/useRecentViews';
import { usePlan } from '@/store/search.store';

import { HomeSection } from './HomeSection';
import { SpaceStrip } from './SpaceStrip';

export function RecentViewsSection(): ReactElement | null {
  const { t } = useTranslation();
  const plan = usePlan();
  const { data: views = [] } = useRecentViews();
  const openSpace = useOpenSpace();
  const { mutate: restoreSearch } = useMutation({ mutationFn: applySearch });

  // The space also opens when its search cannot be restored, as with an uncached city while offline.
  function resumeView(view: Schema<'RecentView'>): void {
    const snapshot = { cityId: view.cityId, plan, ...view.filterSnapshot };
    restoreSearch(snapshot, { onSettled: () => openSpace(view) });
  }

  if (views.length === 0) return null;
  return (
    <HomeSection title={t('discovery.home.recent')}>
      <SpaceStrip spaces={views} onPress={resumeView} />
    </HomeSection>
  );
}
