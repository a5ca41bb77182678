import { onlineManager } from '@tanstack/react-query';

import type { Schema } from '@/api/types';
import { i18n } from '@/i18n';
import type { Coordinates } from '@/platform';
import { queryClient } from '@/query/queryClient';
import {
  CLEARED_FILTER_VALUES,
  DEFAULT_FILTERS,
  MIN_TEAM_SIZE,
  type SearchFilters,
} from '@/utils/search/searchFilters';

import { createPersistedStore } from './persistedStore';
import { showToast } from './toast.store';

/** About 110 m, which matches the precision of a displayed distance. */
const POSITION_DECIMAL_COUNT = 3;

/** A whole search, under the names of the API's query parameters. An omitted filter is off. */
export interface SearchSnapshot extends Partial<SearchFilters> {
  cityId: string;
  plan: Schema<'Plan'>;
  sort?: Schema<'SearchSort'>;
}

interface SearchState {
  /** Null until onboarding is complete. */
  city: Schema<'City'> | null;
  plan: Schema<'Plan'>;
  filters: SearchFilters;
  sort: Schema<'SearchSort'>;
  devicePosition: Coordinates | null;
}

export const useSearchStore = createPersistedStore<SearchState>({ name: 'search', scope: 'device' }, () => ({
  city: null,
  plan: 'monthly',
  filters: DEFAULT_FILTERS,
  sort: 'relevance',
  devicePosition: null,
}));

/** For the tabs and Results. A screen that a link can open before onboarding must handle a null city. */
export function useSelectedCity(): Schema<'City'> {
  const city = useSearchStore((state) => state.city);
  if (!city) throw new Error('useSelectedCity requires a city in the search store, received null');
  return city;
}

export function usePlan(): Schema<'Plan'> {
  return useSearchStore((state) => state.plan);
}

export function useFilters(): SearchFilters {
  return useSearchStore((state) => state.filters);
}

export function useTeamSize(): number {
  return useSearchStore((state) => state.filters.teamSize);
}

export function selectCity(city: Schema<'City'>): void {
  useSearchStore.setState(({ city: previousCity, filters }) => ({
    city,
    filters: city.id === previousCity?.id ? filters : { ...filters, ...CLEARED_FILTER_VALUES.localities },
  }));
}

type PriceCriteria = Pick<SearchSnapshot, 'plan' | 'teamSize' | 'budgetMinInr'>;

export function isCurrentPriceContext({
  plan,
  teamSize = MIN_TEAM_SIZE,
  budgetMinInr,
}: PriceCriteria): boolean {
  const { plan: currentPlan, filters } = useSearchStore.getState();
  return plan === currentPlan && teamSize === filters.teamSize && budgetMinInr === filters.budgetMinInr;
}

/** Every cached list, detail and comparison is keyed by the `PriceContext`, so it is fixed while offline. */
export function canApplyPriceContext(criteria: PriceCriteria): boolean {
  return onlineManager.isOnline() || isCurrentPriceContext(criteria);
}

/** Returns false, after a toast, when the change needs a connection. */
export function selectPlan(plan: Schema<'Plan'>): boolean {
  const { plan: previousPlan, filters } = useSearchStore.getState();
  if (!canApplyPriceContext({ ...filters, plan })) {
    showToast({ message: i18n.t(`discovery.planOffline.${plan}`) });
    return false;
  }

  // A budget is an amount per day or per month, so it does not carry over to the other plan.
  useSearchStore.setState({
    plan,
    filters: plan === previousPlan ? filters : { ...filters, ...CLEARED_FILTER_VALUES.budget },
  });
  return true;
}

export function selectSort(sort: Schema<'SearchSort'>): void {
  useSearchStore.setState({ sort });
}

/** Returns false, after a toast, when the change needs a connection. */
export function replaceFilters(filters: SearchFilters): boolean {
  if (!canApplyPriceContext({ ...filters, plan: useSearchStore.getState().plan })) {
    showToast({ message: i18n.t('discovery.filtersOffline') });
    return false;
  }

  useSearchStore.setState({ filters });
  return true;
}

export function updateFilters(changes: Partial<SearchFilters>): boolean {
  return replaceFilters({ ...useSearchStore.getState().filters, ...changes });
}

export function replaceSearch(city: Schema<'City'>, snapshot: SearchSnapshot): void {
  const { plan, sort = 'relevance', budgetMinInr, budgetMaxInr, minRating } = snapshot;
  const { teamSize = MIN_TEAM_SIZE, localities = [], types = [], amenities = [] } = snapshot;
  const filters = { teamSize, budgetMinInr, budgetMaxInr, localities, types, amenities, minRating };
  useSearchStore.setState({ city, plan, sort, filters });
}

export function getSearchSnapshot(): SearchSnapshot | null {
  const { city, plan, sort, filters } = useSearchStore.getState();
  return city && { cityId: city.id, plan, sort, ...filters };
}

/** Read this when sending a request. In a query key it would make the offline cache miss after a move. */
export function getDevicePosition(): Coordinates | null {
  return useSearchStore.getState().devicePosition;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(POSITION_DECIMAL_COUNT));
}

/** Refetches cached distances when the device has moved. */
export function setDevicePosition(position: Coordinates | null): void {
  const devicePosition = position && { lat: roundDegrees(position.lat), lon: roundDegrees(position.lon) };
  const previousPosition = getDevicePosition();
  if (devicePosition?.lat === previousPosition?.lat && devicePosition?.lon === previousPosition?.lon) return;

  useSearchStore.setState({ devicePosition });
  void queryClient.invalidateQueries();
}
