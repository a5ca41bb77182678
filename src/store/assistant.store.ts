import type { TurnContext } from '@/api/assistant.api';
import type { Schema } from '@/api/types';

import { createPersistedStore } from './persistedStore';
import { usePlan, useSelectedCity } from './search.store';

/** The turn that the next request refines, for as long as the app's city and plan are among those listed. */
interface ActiveSearch {
  turnId: string;
  cityIds: string[];
  plans: Schema<'Plan'>[];
}

const useAssistantStore = createPersistedStore<{ activeSearch: ActiveSearch | null }>(
  { name: 'assistant', scope: 'account' },
  () => ({ activeSearch: null }),
);

/** The turn's own city and plan are listed too, because opening a result makes them the app's. */
export function continueSearch({ id, parsedCriteria }: Schema<'AssistantTurn'>, context: TurnContext): void {
  const cityIds = [context.cityId, parsedCriteria.cityId];
  const plans = [context.plan, parsedCriteria.plan];
  useAssistantStore.setState({ activeSearch: { turnId: id, cityIds, plans } });
}

export function startNewSearch(): void {
  useAssistantStore.setState({ activeSearch: null });
}

/** Choosing another city or plan elsewhere in the app starts a new search. */
export function useTurnContext(): TurnContext {
  const cityId = useSelectedCity().id;
  const plan = usePlan();
  const search = useAssistantStore((state) => state.activeSearch);

  const isFollowUp = search && search.cityIds.includes(cityId) && search.plans.includes(plan);
  return { cityId, plan, previousTurnId: isFollowUp ? search.turnId : undefined };
}
