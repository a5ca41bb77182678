import { randomUUID } from 'node:crypto';

import type { Schema } from '@/api/types';

export interface DiscoveryRecords {
  cities: Schema<'City'>[];
  localities: Schema<'Locality'>[];
  spaces: Schema<'SpaceDetail'>[];
}

export const BENGALURU: Schema<'City'> = {
  id: 'bengaluru',
  name: 'Bengaluru',
  state: 'Karnataka',
  lat: 12.9716,
  lon: 77.5946,
  formerNames: ['Bangalore'],
  spaceCount: 3,
};
export const MUMBAI: Schema<'City'> = {
  id: 'mumbai',
  name: 'Mumbai',
  state: 'Maharashtra',
  lat: 19.076,
  lon: 72.8777,
  formerNames: ['Bombay'],
  spaceCount: 1,
};
export const AGRA: Schema<'City'> = {
  id: 'agra',
  name: 'Agra',
  state: 'Uttar Pradesh',
  lat: 27.1767,
  lon: 78.0081,
  formerNames: [],
  spaceCount: 0,
};

export function buildPlanOption(overrides: Partial<Schema<'PlanOption'>> = {}): Schema<'PlanOption'> {
  const { priceInr = 8_500 } = overrides;
  return {
    id: randomUUID(),
    plan: 'monthly',
    label: 'Dedicated desk',
    seats: 1,
    priceInr,
    isPerSeat: true,
    gstIncluded: false,
    teamTotalInr: priceInr,
    teamTotalWithGstInr: 10_030,
    ...overrides,
  };
}

/** The mock matches the first option of `plan`, whatever the team size or the budget. */
export function findMatchedOption(
  planOptions: Schema<'PlanOption'>[],
  plan: unknown = 'monthly',
): Schema<'MatchedOption'> | null {
  const option = planOptions.find((planOption) => planOption.plan === plan);
  if (!option) return null;

  const { id, plan: _plan, ...price } = option;
  return { planOptionId: id, ...price };
}

export function buildSpace(overrides: Partial<Schema<'SpaceDetail'>> = {}): Schema<'SpaceDetail'> {
  const planOptions = overrides.planOptions ?? [
    buildPlanOption(),
    buildPlanOption({ plan: 'day', label: 'Day pass', priceInr: 500, teamTotalWithGstInr: 590 }),
  ];
  return {
    id: randomUUID(),
    name: 'Banyan Works',
    type: 'coworking',
    status: 'live',
    cityId: BENGALURU.id,
    cityName: BENGALURU.name,
    locality: 'Indiranagar',
    addressLine: '12th Main Road, Indiranagar',
    lat: 12.9719,
    lon: 77.6412,
    cardPhotoUrl: null,
    photos: [],
    capacityMax: 180,
    amenities: ['wifi', 'near_metro', 'parking'],
    hours: 'Mon to Sat, 8 am – 10 pm',
    ratingAvg: 4.8,
    ratingCount: 126,
    ratingBreakdown: [106, 16, 3, 1, 0].map((reviewCount, index) => ({ rating: 5 - index, reviewCount })),
    medianReplyHours: 3,
    distanceKm: 1.2,
    isDistanceFromCentre: false,
    planOptions,
    matchedOption: findMatchedOption(planOptions),
    viewer: null,
    ...overrides,
  };
}

export function createDiscoveryRecords(): DiscoveryRecords {
  return {
    cities: [BENGALURU, MUMBAI, AGRA],
    localities: ['Indiranagar', 'Koramangala', 'HSR Layout'].map((name) => ({ name, spaceCount: 1 })),
    spaces: [
      buildSpace(),
      buildSpace({
        name: 'Neem Court',
        type: 'private_office',
        locality: 'Koramangala',
        addressLine: '80 Feet Road, Koramangala',
        lat: 12.9352,
        lon: 77.6245,
        planOptions: [
          buildPlanOption({
            label: '6-seat cabin',
            seats: 6,
            isPerSeat: false,
            priceInr: 57_000,
            gstIncluded: true,
            teamTotalWithGstInr: 57_000,
          }),
        ],
      }),
      buildSpace({
        name: 'Monsoon Desk',
        type: 'hot_desk',
        locality: 'HSR Layout',
        addressLine: '27th Main Road, HSR Layout',
        lat: 12.9116,
        lon: 77.6474,
        planOptions: [
          buildPlanOption({ label: 'Hot desk', priceInr: 6_000, teamTotalWithGstInr: 7_080 }),
          buildPlanOption({ plan: 'day', label: 'Day pass', priceInr: 350, teamTotalWithGstInr: 413 }),
        ],
      }),
      buildSpace({
        name: 'Harbour Loft',
        cityId: MUMBAI.id,
        cityName: MUMBAI.name,
        locality: 'Lower Parel',
        addressLine: 'Senapati Bapat Marg, Lower Parel',
        lat: 18.9953,
        lon: 72.83,
      }),
    ],
  };
}
