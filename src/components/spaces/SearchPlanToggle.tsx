import type { ReactElement } from 'react';

import { selectPlan, usePlan } from '@/store/search.store';

import { PlanToggle, type PlanToggleProps } from './PlanToggle';

export function SearchPlanToggle({ variant }: Pick<PlanToggleProps, 'variant'>): ReactElement {
  const plan = usePlan();
  return <PlanToggle variant={variant} value={plan} onChange={selectPlan} />;
}
