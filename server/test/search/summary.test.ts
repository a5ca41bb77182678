import { describe, expect, it } from 'vitest';

import { buildOffice, searchSpaceNames, searchSpaces } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';

describe('search result', () => {
  it("has the card's fields", async () => {
    const space = await createTestSpace({ ratingAvg: 4.8, ratingCount: 126 });

    const { items } = await searchSpaces({ teamSize: 6 });

    expect(items).toEqual([
      {
        id: space.id,
        name: 'Banyan Works',
        type: 'coworking',
        status: 'live',
        cityId: 'bengaluru',
        locality: 'Indiranagar',
        lat: 12.9719,
        lon: 77.6412,
        cardPhotoUrl: '/photos/banyan-card.webp',
        capacityMax: 50,
        amenities: ['wifi'],
        ratingAvg: 4.8,
        ratingCount: 126,
        distanceKm: 5.05,
        isDistanceFromCentre: true,
        matchedOption: {
          planOptionId: space.planOptions[0].id,
          label: 'Dedicated desk',
          seats: 1,
          priceInr: 8500,
          isPerSeat: true,
          gstIncluded: false,
          teamTotalInr: 51_000,
          teamTotalWithGstInr: 60_180,
        },
      },
    ]);
  });

  it('has a null cardPhotoUrl without photos', async () => {
    await createTestSpace({ photos: [] });

    const { items } = await searchSpaces();

    expect(items[0].cardPhotoUrl).toBeNull();
  });

  it.each([
    ['a device in the city', { lat: 12.9819, lon: 77.6412 }, 1.11, false],
    ['the centre for a distant device', { lat: 19.07, lon: 72.87 }, 5.05, true],
    ['the centre of cityId within bounds', { cityId: 'mysuru', bounds: '12.9,77.6,13,77.7' }, 132.16, true],
    ['the nearest centre for bounds alone', { cityId: undefined, bounds: '12.9,77.6,13,77.7' }, 5.05, true],
  ])('measures distance from %s', async (_description, query, distanceKm, isDistanceFromCentre) => {
    await createTestSpace();

    const { items } = await searchSpaces(query);

    expect(items).toMatchObject([{ distanceKm, isDistanceFromCentre }]);
  });
});

describe('matched option', () => {
  const mixedOptions = [
    { priceInr: 8000 },
    buildOffice(4, 30_000),
    buildOffice(8, 56_000),
    { plan: 'day', priceInr: 500 },
  ];

  it.each([
    [{}, { seats: 1, teamTotalInr: 8000 }],
    [{ teamSize: 4 }, { seats: 4, teamTotalInr: 30_000 }],
    [{ teamSize: 5 }, { seats: 1, teamTotalInr: 40_000 }],
    [
      { teamSize: 4, budgetMinInr: 30_001 },
      { seats: 1, teamTotalInr: 32_000 },
    ],
    [
      { teamSize: 4, budgetMinInr: 32_001 },
      { seats: 8, teamTotalInr: 56_000 },
    ],
    [
      { teamSize: 4, plan: 'day' },
      { seats: 1, teamTotalInr: 2000 },
    ],
  ])('for %j is %j', async (query, expectedOption) => {
    await createTestSpace({ planOptions: mixedOptions });

    const { items } = await searchSpaces(query);

    expect(items[0].matchedOption).toMatchObject(expectedOption);
  });

  it('must meet both budget bounds by itself', async () => {
    await createTestSpace({ planOptions: mixedOptions });

    expect(await searchSpaceNames({ budgetMinInr: 10_000, budgetMaxInr: 20_000 })).toEqual([]);
  });

  it('is not multiplied for a virtual office', async () => {
    await createTestSpace({ type: 'virtual_office', planOptions: [{ priceInr: 1200 }] });

    const { items } = await searchSpaces({ teamSize: 6, budgetMaxInr: 1200 });

    expect(items[0].matchedOption).toMatchObject({ isPerSeat: false, teamTotalInr: 1200 });
  });

  it('is the largest office, without a total, when none seats the team', async () => {
    await createTestSpace({ planOptions: [buildOffice(2, 15_000), buildOffice(4, 30_000)] });

    const { items } = await searchSpaces({ teamSize: 6 });

    expect(items[0].matchedOption).toMatchObject({ seats: 4, teamTotalInr: null, teamTotalWithGstInr: null });
  });

  it.each([{ budgetMaxInr: 90_000 }, { budgetMinInr: 1 }])(
    'is never a smaller office with %j',
    async (budget) => {
      await createTestSpace({ planOptions: [buildOffice(4, 30_000)] });

      expect(await searchSpaceNames({ teamSize: 6, ...budget })).toEqual([]);
    },
  );
});
