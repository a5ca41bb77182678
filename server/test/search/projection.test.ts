import { describe, expect, it } from 'vitest';

import { amenitySchema } from '../../src/modules/spaces/space.schemas.js';
import { buildOffice, createTestSpaces, searchSpaceNames, searchSpaces } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';
import { database } from '../support/testServer.js';

describe('search projection', () => {
  it.each([
    [{ cityId: 'pune' }, { cityId: 'pune' }],
    [{ locality: 'Hebbal' }, { localities: 'Hebbal' }],
    [{ type: 'virtual_office' }, { teamSize: 60, budgetMaxInr: 8500 }],
    [{ amenities: amenitySchema.options }, { amenities: amenitySchema.options.join() }],
    [{ capacityMax: 80 }, { teamSize: 80 }],
    [{ ratingAvg: 4.5 }, { minRating: 4.5 }],
    [{ lat: 14.5 }, { bounds: '14,77,15,78' }],
    [{ lon: 78.5 }, { bounds: '12,78,13,79' }],
  ])('follows the space update %j', async (changes, query) => {
    await createTestSpace();

    await database.updateTable('spaces').set(changes).execute();

    expect(await searchSpaceNames(query)).toEqual(['Banyan Works']);
  });

  it.each([
    ['draft', 'live', 2],
    ['live', 'paused', 0],
  ])('follows a bulk status update from %s to %s', async (initialStatus, status, expectedCount) => {
    await createTestSpaces([{ status: initialStatus }, { status: initialStatus }]);

    await database.updateTable('spaces').set({ status }).execute();

    expect((await searchSpaces()).totalCount).toBe(expectedCount);
  });

  it.each([{ priceInr: 9001 }, { seats: 2 }, { plan: 'day' }, { isArchived: true }])(
    'follows the option update %j',
    async (changes) => {
      await createTestSpace();

      await database.updateTable('planOptions').set(changes).execute();

      expect(await searchSpaceNames({ teamSize: 3, budgetMaxInr: 27_000 })).toEqual([]);
    },
  );

  it('follows the deletion of an option', async () => {
    await createTestSpace();

    await database.deleteFrom('planOptions').execute();

    expect(await searchSpaceNames()).toEqual([]);
  });

  it('includes every one of concurrently inserted options', async () => {
    const space = await createTestSpace({ planOptions: [] });
    const offices = [2, 3, 4, 5, 6, 7].map((seats) => buildOffice(seats, seats * 1000));

    await Promise.all(
      offices.map((office) =>
        database
          .insertInto('planOptions')
          .values({ ...office, spaceId: space.id, plan: 'monthly', gstIncluded: false })
          .execute(),
      ),
    );

    const pages = await Promise.all(
      offices.map(({ seats, priceInr }) => searchSpaces({ teamSize: seats, budgetMaxInr: priceInr })),
    );
    expect(pages.map((page) => page.totalCount)).toEqual([1, 1, 1, 1, 1, 1]);
  });
});
