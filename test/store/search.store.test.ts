import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/query/queryClient';
import {
  getDevicePosition,
  getSearchSnapshot,
  replaceFilters,
  replaceSearch,
  selectCity,
  selectPlan,
  setDevicePosition,
  updateFilters,
  useSearchStore,
} from '@/store/search.store';
import { useToastStore } from '@/store/toast.store';
import { DEFAULT_FILTERS } from '@/utils/search/searchFilters';

import { BENGALURU, MUMBAI } from '../../dev/mock-api/records/discovery';

function getFilters() {
  return useSearchStore.getState().filters;
}

beforeEach(() => {
  selectCity(BENGALURU);
  updateFilters({ teamSize: 6, budgetMinInr: 10_000, budgetMaxInr: 60_000, localities: ['Indiranagar'] });
});

it('starts on the monthly plan', () => {
  expect(useSearchStore.getInitialState().plan).toBe('monthly');
});

it('clears only the budget when the plan changes', () => {
  selectPlan('day');

  expect(getFilters()).toEqual({ teamSize: 6, localities: ['Indiranagar'], types: [], amenities: [] });
});

it('keeps the budget when the same plan is selected', () => {
  selectPlan('monthly');

  expect(getFilters().budgetMaxInr).toBe(60_000);
});

it('clears the localities when the city changes', () => {
  selectCity(MUMBAI);

  expect(getFilters().localities).toEqual([]);
});

it('keeps the localities when the same city is selected', () => {
  selectCity(BENGALURU);

  expect(getFilters().localities).toEqual(['Indiranagar']);
});

it('switches off every filter that a replacement search omits', () => {
  replaceSearch(MUMBAI, { cityId: 'mumbai', plan: 'day', types: ['hot_desk'] });

  expect(getSearchSnapshot()).toEqual({
    cityId: 'mumbai',
    plan: 'day',
    sort: 'relevance',
    teamSize: 1,
    localities: [],
    types: ['hot_desk'],
    amenities: [],
  });
});

describe('offline', () => {
  beforeEach(() => onlineManager.setOnline(false));

  it.each([
    ['another plan', () => selectPlan('day')],
    ['another team size', () => updateFilters({ teamSize: 4 })],
    ['another minimum budget', () => updateFilters({ budgetMinInr: 20_000 })],
    ['a reset of the filters', () => replaceFilters(DEFAULT_FILTERS)],
  ])('rejects %s', (_title, changeSearch) => {
    changeSearch();

    expect(getSearchSnapshot()).toMatchObject({ plan: 'monthly', teamSize: 6, budgetMinInr: 10_000 });
  });

  it('explains a rejected team size', () => {
    updateFilters({ teamSize: 4 });

    expect(useToastStore.getState().toast?.message).toBe(
      'Go online to see prices for another team size or budget.',
    );
  });

  it('accepts a filter that affects no price', () => {
    updateFilters({ types: ['hot_desk'] });

    expect(getFilters().types).toEqual(['hot_desk']);
  });
});

it('rounds the device position to three decimals', () => {
  setDevicePosition({ lat: 12.97164, lon: 77.59461 });

  expect(getDevicePosition()).toEqual({ lat: 12.972, lon: 77.595 });
});

it.each([
  { movement: '10 m', lat: 12.9721, isInvalidated: false },
  { movement: '2 km', lat: 12.99, isInvalidated: true },
])(
  'sets isInvalidated to $isInvalidated on cached results after a move of $movement',
  ({ lat, isInvalidated }) => {
    setDevicePosition({ lat: 12.972, lon: 77.595 });
    queryClient.setQueryData(['search'], []);

    setDevicePosition({ lat, lon: 77.595 });

    expect(queryClient.getQueryState(['search'])?.isInvalidated).toBe(isInvalidated);
  },
);
