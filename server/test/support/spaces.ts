import { database } from './testServer.js';
import { createTestOperator } from './users.js';

const DEFAULT_SPACE = {
  cityId: 'bengaluru',
  locality: 'Indiranagar',
  name: 'Banyan Works',
  type: 'coworking',
  addressLine: '12th Main Road',
  lat: 12.9719,
  lon: 77.6412,
  photos: ['/photos/banyan-gallery.webp'],
  amenities: ['wifi'],
  capacityMax: 50,
  hours: '8 am – 10 pm, Mon to Sat',
  status: 'live',
};

const DEFAULT_PLAN_OPTION = {
  plan: 'monthly',
  label: 'Dedicated desk',
  seats: 1,
  priceInr: 8500,
  gstIncluded: false,
};

function insertPlanOption(space, overrides) {
  return database
    .insertInto('planOptions')
    .values({ ...DEFAULT_PLAN_OPTION, spaceId: space.id, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Creates a live space with one monthly per-seat option, and an operator unless `operatorId` is given. */
export async function createTestSpace({ planOptions = [{}], ...overrides } = {}) {
  const operatorId = overrides.operatorId ?? (await createTestOperator()).id;
  const space = await database
    .insertInto('spaces')
    .values({ ...DEFAULT_SPACE, operatorId, ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    ...space,
    planOptions: await Promise.all(planOptions.map((option) => insertPlanOption(space, option))),
  };
}
