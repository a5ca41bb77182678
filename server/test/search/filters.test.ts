import { describe, expect, it } from 'vitest';

import { createTestSpaces, requestSearch, searchSpaceNames, searchSpaces } from '../support/search.js';
import { createTestSpace } from '../support/spaces.js';

describe('search filters', () => {
  it.each([
    ['is a draft', {}, { status: 'draft' }],
    ['is paused', {}, { status: 'paused' }],
    ['is in another city', {}, { cityId: 'pune' }],
    ['has no option for the plan', {}, { planOptions: [{ plan: 'day' }] }],
    ['has only an archived option', {}, { planOptions: [{ isArchived: true }] }],
    ['is smaller than the team', { teamSize: 50 }, { capacityMax: 49 }],
    ['is in no selected locality', { localities: 'Domlur, indiranagar' }, { locality: 'Hebbal' }],
    ['has no selected type', { types: 'hot_desk,coworking' }, { type: 'private_office' }],
    ['is over the budget', { teamSize: 6, budgetMaxInr: 51_000 }, { planOptions: [{ priceInr: 8501 }] }],
    ['is under the budget', { teamSize: 6, budgetMinInr: 51_000 }, { planOptions: [{ priceInr: 8499 }] }],
    ['is outside the bounds', { bounds: '12.9,77.6,13,77.7' }, { lon: 77.71 }],
  ])('exclude a space that %s', async (_description, query, overrides) => {
    await createTestSpaces([{ name: 'Included' }, { name: 'Excluded', ...overrides }]);

    expect(await searchSpaceNames(query)).toEqual(['Included']);
  });

  it('require every selected amenity', async () => {
    await createTestSpaces([
      { name: 'Both', amenities: ['wifi', 'parking', 'gst_registration'] },
      { name: 'One', amenities: ['wifi', 'parking'] },
    ]);

    expect(await searchSpaceNames({ amenities: 'wifi,gst_registration' })).toEqual(['Both']);
  });

  it('keep a rating from minRating up', async () => {
    await createTestSpaces([
      { name: 'Equal', ratingAvg: 4.5, ratingCount: 2 },
      { name: 'Lower', ratingAvg: 4.4, ratingCount: 5 },
      { name: 'Unrated' },
    ]);

    expect(await searchSpaceNames({ minRating: 4.5 })).toEqual(['Equal']);
  });

  it('ignore the team size for a virtual office', async () => {
    await createTestSpace({ name: 'Address', type: 'virtual_office', capacityMax: 1 });

    expect(await searchSpaceNames({ teamSize: 500 })).toEqual(['Address']);
  });

  it('replace the city with the bounds', async () => {
    await createTestSpace({ name: 'Cyber City', cityId: 'gurugram', lat: 28.49, lon: 77.09 });

    expect(await searchSpaceNames({ cityId: 'delhi', bounds: '28.4,77,28.7,77.3' })).toEqual(['Cyber City']);
  });

  it.each([
    ['cityId', { cityId: undefined }],
    ['cityId', { cityId: 'atlantis' }],
    ['plan', { plan: 'weekly' }],
    ['teamSize', { teamSize: 0 }],
    ['teamSize', { teamSize: 501 }],
    ['budgetMinInr', { budgetMinInr: 2, budgetMaxInr: 1 }],
    ['budgetMaxInr', { budgetMaxInr: 1e12 }],
    ['amenities', { amenities: 'helipad' }],
    ['localities', { localities: 'a\0b' }],
    ['bounds', { bounds: '12,77,13' }],
    ['bounds', { bounds: '13,77,12,78' }],
    ['limit', { limit: 51 }],
    ['limit', { bounds: '12,77,13,78', limit: 201 }],
    ['cursor', { cursor: 'tampered' }],
  ])('name %s as invalid in %j', async (fieldName, query) => {
    const response = await requestSearch(query).expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
  });
});

describe('relaxations', () => {
  it.each([
    ['budget', { budgetMinInr: 100, budgetMaxInr: 200 }],
    ['teamSize', { teamSize: 51 }],
    ['localities', { localities: 'Hebbal' }],
    ['types', { types: 'hot_desk' }],
    ['amenities', { amenities: 'parking' }],
    ['minRating', { minRating: 4 }],
  ])('name the %s filter when it excludes every space', async (filter, query) => {
    await createTestSpace();

    const { relaxations } = await searchSpaces(query);

    expect(relaxations).toEqual([{ filter, spaceCount: 1 }]);
  });

  it('list only the removals that help, most results first', async () => {
    await createTestSpaces([
      { amenities: ['parking'] },
      { planOptions: [{ priceInr: 4000 }] },
      { planOptions: [{ priceInr: 4500 }] },
    ]);

    const { relaxations } = await searchSpaces({
      amenities: 'parking',
      budgetMaxInr: 5000,
      types: 'coworking',
    });

    expect(relaxations).toEqual([
      { filter: 'amenities', spaceCount: 2 },
      { filter: 'budget', spaceCount: 1 },
    ]);
  });

  it.each([
    ['the search has results', { teamSize: 2 }],
    ['the city has no spaces', { cityId: 'agra' }],
  ])('are empty when %s', async (_description, query) => {
    await createTestSpace();

    const { relaxations } = await searchSpaces(query);

    expect(relaxations).toEqual([]);
  });
});
