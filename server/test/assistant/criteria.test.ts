import { describe, expect, it } from 'vitest';

import { createCabin, listResultNames, postTurn, runTurns } from '../support/assistant.js';
import { createTestSpace } from '../support/spaces.js';
import { llmClient } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

describe('new search', () => {
  it('starts from the request’s context, not from an earlier turn', async () => {
    const user = await createTestUser();
    llmClient.criteria = { teamSize: 4, amenities: ['parking'] };
    await postTurn(user);
    llmClient.criteria = {};

    const response = await postTurn(user, { cityId: 'pune', plan: 'day' });

    expect(response.body.parsedCriteria).toEqual({
      cityId: 'pune',
      plan: 'day',
      teamSize: 1,
      localities: [],
      type: [],
      amenities: [],
      nearTransit: false,
    });
  });

  it.each([
    [{ city: 'bombay' }, { cityId: 'mumbai' }],
    [{ localities: ['Baner, Pune'] }, { cityId: 'pune', localities: ['Baner'] }],
    [{ amenities: ['near_metro'] }, { nearTransit: true }],
    [{ teamSize: 6, budgetMaxInr: 8000, isBudgetPerSeat: true }, { budgetMaxInr: 48_000 }],
    [{ teamSize: 1e12, budgetMaxInr: 1e15 }, { teamSize: 500 }],
  ])('resolves %j to %j', async (criteria, expectedCriteria) => {
    expect((await runTurns(criteria)).parsedCriteria).toMatchObject(expectedCriteria);
  });

  it.each([
    ['BKC', ['Bandra Kurla Complex']],
    ['bandra', ['Bandra Kurla Complex', 'Bandra West']],
    ['Sector 1', ['Sector 1']],
  ])('resolves the area %j to %j', async (name, expectedLocalities) => {
    for (const locality of ['Bandra Kurla Complex', 'Bandra West', 'Sector 18'])
      await createCabin({ locality });

    const turn = await runTurns({ localities: [name] });

    expect(turn.parsedCriteria.localities).toEqual(expectedLocalities);
  });

  it.each([
    [
      { city: 'Atlantis' },
      'We couldn’t find “Atlantis” among our cities or the areas we cover in Bengaluru.',
    ],
    [{ localities: ['Indiranagar', 'Narnia'] }, 'We couldn’t find “Narnia”'],
    [{ city: 'Agra' }, 'We have no spaces in Agra yet.'],
    [{ localities: ['Bengaluru', 'Pune'] }, 'ask again for Pune.'],
    [{ teamSize: 800 }, 'We searched for 500 people'],
  ])('says what it could not search for in %j', async (criteria, expectedText) => {
    await createCabin();

    expect((await runTurns(criteria)).summary).toContain(expectedText);
  });

  it.each([{ city: 'Atlantis' }, { localities: ['Narnia'] }])(
    'lists no space elsewhere for %j',
    async (criteria) => {
      await createCabin();

      expect((await runTurns(criteria)).results).toEqual([]);
    },
  );
});

describe('follow-up', () => {
  const FIRST_CRITERIA = {
    types: ['private_office'],
    teamSize: 4,
    budgetMaxInr: 25_000,
    localities: ['Indiranagar'],
    amenities: ['wifi'],
  };

  it.each([
    [{ amenities: ['parking'] }, { amenities: ['wifi', 'parking'] }],
    [{ removedAmenities: ['wifi'] }, { amenities: [] }],
    [{ types: ['hot_desk'] }, { type: ['hot_desk'] }],
    [{ teamSize: 6 }, { teamSize: 6 }],
    [{ city: 'Pune' }, { cityId: 'pune', localities: [] }],
    [{ plan: 'day' }, { plan: 'day', budgetMaxInr: undefined }],
    [{ plan: 'monthly', city: 'Bangalore' }, {}],
    [{ removedFilters: ['budget'] }, { budgetMaxInr: undefined }],
  ])('refines the previous criteria with %j', async (criteria, expectedChanges) => {
    const turn = await runTurns(FIRST_CRITERIA, criteria);

    expect(turn.parsedCriteria).toEqual({
      cityId: 'bengaluru',
      plan: 'monthly',
      type: ['private_office'],
      teamSize: 4,
      budgetMaxInr: 25_000,
      localities: ['Indiranagar'],
      amenities: ['wifi'],
      nearTransit: false,
      ...expectedChanges,
    });
  });

  it('returns 404 for the turn of another user', async () => {
    const { body: turn } = await postTurn(await createTestUser());

    const response = await postTurn(await createTestUser(), { previousTurnId: turn.id });

    expect(response.status).toBe(404);
  });
});

describe('relaxation', () => {
  it('names the criterion whose removal gives results', async () => {
    await createCabin();

    const turn = await runTurns({ types: ['private_office'], budgetMaxInr: 5000 });

    expect(turn).toMatchObject({
      summary: 'No cabins in Bengaluru match all of that. Try a different budget.',
      relaxations: [{ filter: 'budget', spaceCount: 1 }],
    });
  });

  it('counts no virtual office for the removal of the type', async () => {
    await createTestSpace();
    await createTestSpace({ type: 'virtual_office' });

    const turn = await runTurns({ types: ['private_office'] });

    expect(turn.relaxations).toEqual([{ filter: 'types', spaceCount: 1 }]);
  });

  it('removes the criterion while the model is unavailable', async () => {
    await createCabin({ name: 'Amber' });
    const user = await createTestUser();
    llmClient.criteria = { budgetMaxInr: 5000 };
    const { body: turn } = await postTurn(user);
    llmClient.isAvailable = false;

    const response = await postTurn(user, { previousTurnId: turn.id, relaxedFilter: 'budget' });

    expect(listResultNames(response.body)).toEqual(['Amber']);
  });
});
