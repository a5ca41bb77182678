import { describe, expect, it } from 'vitest';

import { buildOffice, createTestSpaces, searchSpaceNames, searchSpaces } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { database } from '../support/testServer.js';

const RATED_SPACES = [
  { name: 'One at 5', ratingAvg: 5, ratingCount: 1 },
  { name: 'Hundred at 4.8', ratingAvg: 4.8, ratingCount: 100 },
  { name: 'Unrated' },
];

describe('search order', () => {
  it('weights the rating by its count for relevance', async () => {
    await createTestSpaces(RATED_SPACES);

    expect(await searchSpaceNames()).toEqual(['Hundred at 4.8', 'One at 5', 'Unrated']);
  });

  it('ranks a virtual office last for relevance', async () => {
    await createTestSpaces([
      { name: 'Address', type: 'virtual_office', ratingAvg: 5, ratingCount: 900 },
      { name: 'Desk', ratingAvg: 1, ratingCount: 900 },
    ]);

    expect(await searchSpaceNames()).toEqual(['Desk', 'Address']);
  });

  it('descends by the average for rating', async () => {
    await createTestSpaces(RATED_SPACES);

    expect(await searchSpaceNames({ sort: 'rating' })).toEqual(['One at 5', 'Hundred at 4.8', 'Unrated']);
  });

  it('ascends by team total for price, with unpriced spaces last', async () => {
    await createTestSpaces([
      { name: 'Small cabin', planOptions: [buildOffice(4, 1000)] },
      { name: 'Desks', planOptions: [{ priceInr: 8000 }] },
      { name: 'Cabin', planOptions: [buildOffice(6, 45_000)] },
    ]);

    expect(await searchSpaceNames({ sort: 'price', teamSize: 6 })).toEqual(['Cabin', 'Desks', 'Small cabin']);
  });

  it.each([
    ['the centre', {}, ['MG Road', 'Whitefield']],
    ['the device', { lat: 12.97, lon: 77.74 }, ['Whitefield', 'MG Road']],
    [
      'a subnormal position',
      { cityId: undefined, bounds: '12,77,13,78', lat: 3e-322, lon: 3e-322 },
      ['MG Road', 'Whitefield'],
    ],
  ])('ascends by distance from %s', async (_description, query, expectedNames) => {
    await createTestSpaces([
      { name: 'Whitefield', lon: 77.75 },
      { name: 'MG Road', lon: 77.61 },
    ]);

    expect(await searchSpaceNames({ sort: 'distance', ...query })).toEqual(expectedNames);
  });
});

describe('search paging', () => {
  it('repeats no space when one is added before the cursor', async () => {
    await createTestSpaces(RATED_SPACES);
    const { nextCursor } = await searchSpaces({ limit: 2 });
    await createTestSpace({ ratingAvg: 5, ratingCount: 500 });

    expect(await searchSpaceNames({ cursor: nextCursor })).toEqual(['Unrated']);
  });

  it('keeps totalCount on a page that became empty', async () => {
    await createTestSpaces(RATED_SPACES);
    const { nextCursor } = await searchSpaces({ limit: 2 });
    await database.updateTable('spaces').set({ status: 'paused' }).where('name', '=', 'Unrated').execute();

    const page = await searchSpaces({ cursor: nextCursor });

    expect(page).toEqual({ items: [], nextCursor: null, totalCount: 2, relaxations: [] });
  });

  it('returns 200 of the 201 pins within bounds', async () => {
    await createTestSpaces(Array(201).fill({}));

    const { items, totalCount } = await searchSpaces({ bounds: '12,77,13,78', limit: 200 });

    expect({ pinCount: items.length, totalCount }).toEqual({ pinCount: 200, totalCount: 201 });
  });
});
