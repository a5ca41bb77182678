import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentViews } from '@/hooks/recent/useRecentViews';
import { useResumeView } from '@/hooks/recent/useResumeView';

import { HomeSection } from './HomeSection';
import { SpaceStrip } from './SpaceStrip';

export function RecentViewsSection(): ReactElement | null {
  const { t } = useTranslation();
  const { data: views = [] } = useRecentViews();
  const resumeView = useResumeView();

  if (views.length === 0) return null;
  return (
    <HomeSection title={t('discovery.home.recent')}>
      <SpaceStrip spaces={views} onPress={resumeView} />
    </HomeSection>
  );
}
