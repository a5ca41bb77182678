import { describe, expect, it } from 'vitest';

import { createCabin, listResultNames, runTurns } from '../support/assistant.js';
import { createTestSpace } from '../support/spaces.js';
import { guest, llmClient } from '../support/testServer.js';

const CABIN_CRITERIA = { types: ['private_office'], teamSize: 4, budgetMaxInr: 25_000 };

describe('search', () => {
  it('lists the first five spaces of the same search as Results', async () => {
    for (const ratingAvg of [4.1, 4.9, 4.3, 4.7, 4.5, 4.2]) await createCabin({ ratingAvg });

    const turn = await runTurns(CABIN_CRITERIA);

    const { body } = await guest.get('/spaces?cityId=bengaluru&teamSize=4&budgetMaxInr=25000&limit=5');
    expect(turn.results.map(({ space }) => space)).toEqual(body.items);
  });

  it.each([
    [{ types: ['private_office'] }, { type: 'managed_office' }],
    [{ teamSize: 4 }, { seats: 2, capacityMax: 3 }],
    [{ budgetMaxInr: 25_000 }, { priceInr: 25_001 }],
    [{ budgetMinInr: 15_000 }, { priceInr: 14_999 }],
    [{ amenities: ['wifi'] }, { amenities: [] }],
    [{ localities: ['indira nagar'] }, { locality: 'Domlur' }],
    [{ minRating: 4.5 }, { ratingAvg: 4.2 }],
  ])('applies %j as a hard filter', async (criteria, excludedSpace) => {
    await createCabin({ name: 'Included' });
    await createCabin({ name: 'Excluded', ...excludedSpace });

    expect(listResultNames(await runTurns(criteria))).toEqual(['Included']);
  });

  it('prices a card with the option that meets the minimum budget', async () => {
    const planOptions = [
      { label: 'Small cabin', seats: 4, priceInr: 15_000 },
      { label: 'Large cabin', seats: 6, priceInr: 22_000 },
    ];
    await createCabin({ planOptions });

    const { results } = await runTurns({ teamSize: 4, budgetMinInr: 20_000 });

    expect(results[0].space.matchedOption.priceInr).toBe(22_000);
  });

  it.each([
    [[], ['Desk']],
    [['virtual_office'], ['Address']],
  ])('lists a virtual office only on request: types %j', async (types, expectedNames) => {
    await createTestSpace({ name: 'Desk' });
    await createTestSpace({ name: 'Address', type: 'virtual_office' });

    expect(listResultNames(await runTurns({ types }))).toEqual(expectedNames);
  });

  it.each([
    [[], ['coworking', 'hot_desk', 'private_office', 'managed_office']],
    [['virtual_office'], ['virtual_office']],
  ])('reports the searched types for the stated types %j', async (types, expectedTypes) => {
    expect((await runTurns({ types })).searchedTypes).toEqual(expectedTypes);
  });

  it.each([
    [1, 'One cabin in Bengaluru fits your budget.'],
    [3, '3 cabins in Bengaluru fit your budget.'],
    [6, '6 cabins in Bengaluru fit your budget. Here are the top 5.'],
  ])('summarises %i matches', async (spaceCount, expectedSummary) => {
    await Promise.all(Array.from({ length: spaceCount }, () => createCabin()));

    expect((await runTurns(CABIN_CRITERIA)).summary).toBe(expectedSummary);
  });
});

describe('verdicts', () => {
  it('gives best to the top result that is not a stretch', async () => {
    await createCabin({ name: 'Sandstone', ratingAvg: 4.9, priceInr: 24_000 });
    await createCabin({ name: 'Amber', ratingAvg: 4.8 });
    await createCabin({ name: 'Jharokha', ratingAvg: 4.4 });

    const { results } = await runTurns(CABIN_CRITERIA);

    expect(results.map(({ space, verdict }) => `${space.name}: ${verdict}`)).toEqual([
      'Amber: best',
      'Jharokha: good',
      'Sandstone: stretch',
    ]);
  });

  it.each([
    [{ priceInr: 24_000 }, 25_000, 'GST takes it to ₹28,320 a month.'],
    [{ seats: 3 }, null, 'Its largest office seats 3, so a team of 4 needs more than one.'],
    [{ ratingAvg: 3.4 }, null, 'It fits your search, but is rated only 3.4.'],
  ])('marks %j as a stretch', async (cabin, budgetMaxInr, reason) => {
    await createCabin(cabin);

    const { results } = await runTurns({ teamSize: 4, budgetMaxInr });

    expect(results).toMatchObject([{ verdict: 'stretch', reason }]);
  });

  it.each([
    { priceInr: 20_000 },
    { priceInr: 23_600, gstIncluded: true },
    { ratingAvg: 3.5 },
    { ratingAvg: 0, ratingCount: 0 },
  ])('does not mark %j as a stretch for a budget of 23,600', async (cabin) => {
    await createCabin(cabin);

    const { results } = await runTurns({ teamSize: 4, budgetMaxInr: 23_600 });

    expect(results).toMatchObject([{ verdict: 'best' }]);
  });
});

describe('reasons', () => {
  async function getFinalReason(reason) {
    const cabin = await createCabin({ name: 'Desks from ₹999', locality: 'Sector 44' });
    llmClient.reasons = [{ spaceId: cabin.id, reason }];
    const { results } = await runTurns(CABIN_CRITERIA);
    return results[0].reason;
  }

  it.each([
    'A private cabin with fast Wi-Fi.',
    'Rated 4.8, at ₹19,500 a month.',
    'Rs. 23,010 with GST is within your 25k budget.',
    'Seats 4 in Sector 44 and saves you 5,500 rupees.',
  ])('keeps the grounded reason %j', async (reason) => {
    expect(await getFinalReason(reason)).toBe(reason);
  });

  it.each([
    ['is blank', ' '],
    ['invents a price', 'Only ₹18,000 a month.'],
    ['invents an abbreviated price', 'Only 20k a month.'],
    ['invents an unmarked price', 'Only 18000 a month.'],
    ['spells out a price', 'Only eighteen thousand a month.'],
    ['quotes a price from the listing name', 'Just ₹999.'],
    ['invents a rating', 'Rated 4.9.'],
    ['exceeds one line', 'A lovely cabin. '.repeat(20)],
    ['contains NUL', 'A lovely\0 cabin.'],
  ])('replaces a reason that %s', async (_name, reason) => {
    expect(await getFinalReason(reason)).toBe('Rated 4.8 and ₹5,500 under your budget.');
  });
});
