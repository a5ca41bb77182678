import { useState } from 'react';

import type { Schema } from '@/api/types';
import { usePlan } from '@/store/search.store';
import { filterOptionsByPlan, findDefaultOption } from '@/utils/spaces/planOptions';

export interface PlanSelection {
  plan: Schema<'Plan'>;
  options: Schema<'PlanOption'>[];
  selectedOption: Schema<'PlanOption'> | undefined;
  selectPlan: (plan: Schema<'Plan'>) => void;
  selectOption: (planOptionId: string) => void;
}

function listSummaryOptions(
  { matchedOption }: Schema<'SpaceSummary'>,
  plan: Schema<'Plan'>,
): Schema<'PlanOption'>[] {
  if (!matchedOption) return [];
  const { planOptionId, ...price } = matchedOption;
  return [{ id: planOptionId, plan, ...price }];
}

/** The plan is local to the detail, because changing the search's plan would clear its budget. */
export function usePlanSelection(
  space: Schema<'SpaceSummary'>,
  planOptions: Schema<'PlanOption'>[] | undefined,
): PlanSelection {
  const searchPlan = usePlan();
  const [selectedPlan, selectPlan] = useState<Schema<'Plan'>>();
  const [selectedOptionId, selectOption] = useState(space.matchedOption?.planOptionId);

  const allOptions = planOptions ?? listSummaryOptions(space, searchPlan);
  const initialOption = allOptions.find((option) => option.plan === searchPlan) ?? allOptions[0];
  const plan = selectedPlan ?? initialOption?.plan ?? searchPlan;
  const options = filterOptionsByPlan(allOptions, plan);
  const selectedOption = options.find(({ id }) => id === selectedOptionId) ?? findDefaultOption(options);

  return { plan, options, selectedOption, selectPlan, selectOption };
}
