import { createTestSpace } from './spaces.js';
import { guest } from './testServer.js';
import { createTestOperator } from './users.js';

export function requestSearch(query = {}) {
  return guest.get('/spaces').query({ cityId: 'bengaluru', plan: 'monthly', ...query });
}

export async function searchSpaces(query) {
  const response = await requestSearch(query).expect(200);
  return response.body;
}

export async function searchSpaceNames(query) {
  const { items } = await searchSpaces(query);
  return items.map((space) => space.name);
}

export function buildOffice(seats, priceInr) {
  return { label: `${seats}-seat cabin at ${priceInr}`, seats, priceInr };
}

/** Creates one space for each element of `overridesList`, all with the same operator. */
export async function createTestSpaces(overridesList) {
  const operator = await createTestOperator();
  return Promise.all(
    overridesList.map((overrides) => createTestSpace({ operatorId: operator.id, ...overrides })),
  );
}

/** Follows `nextCursor` to the end. Returns the body of each page. */
export async function fetchAllPages(client, path, query) {
  const pages = [];
  let cursor;
  do {
    const response = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    pages.push(response.body);
    cursor = response.body.nextCursor;
  } while (cursor);
  return pages;
}
