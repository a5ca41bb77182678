import type { Schema } from '@/api/types';
import { usePlan, useSearchStore, useTeamSize } from '@/store/search.store';

/** The inputs from which the server derives a space's matched option and team totals. */
export interface PriceContext {
  plan: Schema<'Plan'>;
  teamSize: number;
  budgetMinInr?: number;
}

export function usePriceContext(): PriceContext {
  const plan = usePlan();
  const teamSize = useTeamSize();
  const budgetMinInr = useSearchStore((state) => state.filters.budgetMinInr);
  return { plan, teamSize, budgetMinInr };
}
