import type { Schema } from '@/api/types';

type PlanOption = Schema<'PlanOption'>;

export function findPlanOption(
  space: Schema<'SpaceDetail'>,
  planOptionId: string | undefined,
): PlanOption | undefined {
  return space.planOptions.find((option) => option.id === planOptionId);
}

export function filterOptionsByPlan(options: PlanOption[], plan: Schema<'Plan'>): PlanOption[] {
  return options.filter((option) => option.plan === plan);
}

/** The first of `options` that seats the team, or else the first one. */
export function findDefaultOption(options: PlanOption[]): PlanOption | undefined {
  return options.find(({ teamTotalInr }) => teamTotalInr !== null) ?? options[0];
}
