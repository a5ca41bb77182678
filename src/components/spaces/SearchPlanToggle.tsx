import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schema } from '@/api/types';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { selectPlan, usePlan } from '@/store/search.store';
import { showToast } from '@/store/toast.store';

import { PlanToggle, type PlanToggleProps } from './PlanToggle';

/** Keeps the plan while offline, because every cached list, detail and comparison is keyed by it. */
export function SearchPlanToggle({ variant }: Pick<PlanToggleProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const selectedPlan = usePlan();
  const isOffline = useIsOffline();

  function changePlan(plan: Schema<'Plan'>): void {
    if (plan === selectedPlan) return;
    if (isOffline) showToast({ message: t(`discovery.planOffline.${plan}`) });
    else selectPlan(plan);
  }

  return <PlanToggle variant={variant} value={selectedPlan} onChange={changePlan} />;
}
